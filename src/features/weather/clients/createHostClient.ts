import type { Services } from "@/services/Services";
import { HOUR_MS, SECOND_MS } from "@/utils/durations";
import { containsInstant, type TimeInterval } from "@/utils/timeInterval";

import { fetchJson, HttpError } from "./fetchJson";

const MAX_BACKOFF_MS = HOUR_MS;

export type HostClientDependencies = Pick<Services, "fetch" | "clock" | "userAgent">;

type HostClient = { requestJson(url: string, signal: AbortSignal): Promise<unknown> };

/** `retryAfter` is a number of seconds or an HTTP date. Returns 0 if it is invalid. */
function parseRetryAfterMs(retryAfter: string, nowMs: number): number {
  const delayMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - nowMs;
  return Number.isNaN(delayMs) ? 0 : Math.min(delayMs, MAX_BACKOFF_MS);
}

/** After an error response with `Retry-After`, the client rejects without a request until that delay has elapsed. */
export function createHostClient(
  { fetch, clock, userAgent }: HostClientDependencies,
  extraHeaders: Record<string, string> = {},
): HostClient {
  const headers = { "User-Agent": userAgent, ...extraHeaders };
  let backoff: TimeInterval | null = null;

  async function requestJson(url: string, signal: AbortSignal): Promise<unknown> {
    if (backoff !== null && containsInstant(backoff, clock.getNowMs())) {
      throw new Error(`${new URL(url).host} is rate limited until ${new Date(backoff.endMs).toISOString()}`);
    }
    try {
      return await fetchJson(fetch, url, { headers, signal });
    } catch (error) {
      const retryAfter = error instanceof HttpError ? error.response.headers.get("Retry-After") : null;
      const startMs = clock.getNowMs();
      if (retryAfter !== null) backoff = { startMs, endMs: startMs + parseRetryAfterMs(retryAfter, startMs) };
      throw error;
    }
  }

  return { requestJson };
}
