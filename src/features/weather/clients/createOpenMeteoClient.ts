import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { Services } from "@/services/Services";
import { HOUR_MS, SECOND_MS } from "@/utils/durations";
import type { TimeInterval } from "@/utils/timeInterval";
import { isKnownTimeZone } from "@/utils/timeZone";

import { fetchJson, hasHttpStatus } from "./fetchJson";
import { FORECAST_VARIABLES, type GlobalForecast, parseOpenMeteoForecast } from "./parseOpenMeteoForecast";
import { roundCoordinatesForRequest } from "./roundCoordinatesForRequest";

const FORECAST_URL = "https://api.open-meteo.com/v1/forecast";
const MAX_BACKOFF_MS = HOUR_MS;

/** Includes today. */
export const FORECAST_DAY_COUNT = 7;

/** `timeZone` is absent unless the provider resolved the coordinates to a known zone. */
type ForecastResult = Omit<GlobalForecast, "timeZone"> & { timeZone?: string };

type OpenMeteoClient = { fetchForecast(coordinates: Coordinates, signal: AbortSignal): Promise<ForecastResult> };

function buildForecastUrl(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinatesForRequest(coordinates);
  const parameters = [
    `latitude=${lat}`,
    `longitude=${lon}`,
    ...Object.entries(FORECAST_VARIABLES).map(([blockName, names]) => `${blockName}=${names.join(",")}`),
    `forecast_days=${FORECAST_DAY_COUNT}`,
    "past_days=1",
  ];
  return `${FORECAST_URL}?${parameters.join("&")}`;
}

/** `retryAfter` is a number of seconds or an HTTP date. Returns 0 if it is absent or invalid. */
function parseRetryAfterMs(retryAfter: string | null, nowMs: number): number {
  if (retryAfter === null) return 0;
  const delayMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - nowMs;
  return Number.isNaN(delayMs) ? 0 : Math.min(delayMs, MAX_BACKOFF_MS);
}

/** After a 429 response, the client rejects without sending a request until `Retry-After` has elapsed. */
export function createOpenMeteoClient(services: Pick<Services, "fetch" | "clock" | "userAgent">): OpenMeteoClient {
  const { fetch, clock, userAgent } = services;
  let backoff: TimeInterval | null = null;

  async function requestForecast(url: string, signal: AbortSignal): Promise<GlobalForecast> {
    if (backoff !== null && backoff.startMs <= clock.getNowMs() && clock.getNowMs() < backoff.endMs) {
      throw new Error(`Open-Meteo requests are rate limited until ${new Date(backoff.endMs).toISOString()}`);
    }
    try {
      return parseOpenMeteoForecast(await fetchJson(fetch, url, { headers: { "User-Agent": userAgent }, signal }));
    } catch (error) {
      if (hasHttpStatus(error, 429)) {
        const startMs = clock.getNowMs();
        backoff = { startMs, endMs: startMs + parseRetryAfterMs(error.response.headers.get("Retry-After"), startMs) };
      }
      throw error;
    }
  }

  async function fetchForecast(coordinates: Coordinates, signal: AbortSignal): Promise<ForecastResult> {
    const url = buildForecastUrl(coordinates);
    try {
      const forecast = await requestForecast(`${url}&timezone=auto`, signal);
      return isKnownTimeZone(forecast.timeZone) ? forecast : { ...forecast, timeZone: undefined };
    } catch (error) {
      if (!hasHttpStatus(error, 400) || !error.bodyText.includes("Invalid timezone")) throw error;
      // Without the parameter the response reports "GMT", which is not the zone of the coordinates.
      return { ...(await requestForecast(url, signal)), timeZone: undefined };
    }
  }

  return { fetchForecast };
}
