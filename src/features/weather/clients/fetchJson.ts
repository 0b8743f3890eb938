import type { Fetch, FetchOptions, FetchResponse } from "@/services/Fetch";
import { SECOND_MS } from "@/utils/durations";

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export class HttpError extends Error {
  readonly response: FetchResponse;
  readonly bodyText: string;

  constructor(url: string, response: FetchResponse, bodyText: string) {
    // The message goes to the device log, so it omits the path and query, which hold coordinates.
    super(`${new URL(url).host} responded with status ${response.status}`);
    this.response = response;
    this.bodyText = bodyText;
  }
}

export function hasHttpStatus(error: unknown, status: number): error is HttpError {
  return error instanceof HttpError && error.response.status === status;
}

async function readJson(fetch: Fetch, url: string, options: FetchOptions): Promise<unknown> {
  const response = await fetch(url, options);
  const bodyText = await response.text();
  if (response.status !== 200) throw new HttpError(url, response, bodyText);
  return JSON.parse(bodyText);
}

/** Rejects with `HttpError` for a status other than 200. `REQUEST_TIMEOUT_MS` covers the headers and the body together. */
export function fetchJson(fetch: Fetch, url: string, { headers, signal }: FetchOptions): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();

    function abortRequest(message: string): void {
      reject(new Error(message));
      controller.abort();
    }
    const cancelRequest = (): void => abortRequest("The request was cancelled through its signal");
    if (signal.aborted) return cancelRequest();

    signal.addEventListener("abort", cancelRequest);
    const timer = setTimeout(
      () => abortRequest(`The request exceeded the timeout of ${REQUEST_TIMEOUT_MS} ms`),
      REQUEST_TIMEOUT_MS,
    );
    void readJson(fetch, url, { headers, signal: controller.signal })
      .then(resolve, reject)
      .finally(() => {
        clearTimeout(timer);
        signal.removeEventListener("abort", cancelRequest);
      });
  });
}
