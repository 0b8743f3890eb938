export type FetchOptions = { headers?: Record<string, string>; signal: AbortSignal };

export type FetchResponse = {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
};

/** The subset of the standard `fetch` that the weather clients use. */
export type Fetch = (url: string, options: FetchOptions) => Promise<FetchResponse>;
