import type { Fetch, FetchResponse } from "@/services/Fetch";

import { buildNwsBody } from "./buildNwsBody";
import { buildOpenMeteoBody } from "./buildOpenMeteoBody";
import { getCalmConditions, getSampleConditions, type SampleOptions } from "./getSampleConditions";

export const WEATHER_BEHAVIORS = [
  "normal",
  "calm",
  "nulls",
  "nullWind",
  "notFound",
  "rateLimited",
  "serverError",
  "networkError",
  "timeout",
  "truncated",
] as const;

type WeatherBehavior = (typeof WEATHER_BEHAVIORS)[number];

const NULL_VALUES: Partial<Record<WeatherBehavior, SampleOptions["nullValues"]>> = { nulls: "all", nullWind: "wind" };

export type FakeWeather = {
  fetch: Fetch;
  requests: { url: string; headers: Record<string, string> }[];
  /** How api.open-meteo.com responds. */
  behavior: WeatherBehavior;
  /** How api.weather.gov responds. */
  usBehavior: WeatherBehavior;
  /** The delay before each response. An abort does not end it. */
  latencyMs: number;
};

type FakeHost = {
  behaviorField: "behavior" | "usBehavior";
  /** Returns null for a 404. */
  buildBody(url: URL, options: SampleOptions): object | null;
  buildErrorBody(status: number, reason: string): object;
};

const HOSTS: Record<string, FakeHost> = {
  "api.open-meteo.com": {
    behaviorField: "behavior",
    buildBody: (url, options) => buildOpenMeteoBody(url.searchParams, options),
    buildErrorBody: (_status, reason) => ({ error: true, reason }),
  },
  "api.weather.gov": {
    behaviorField: "usBehavior",
    buildBody: (url, options) => buildNwsBody(url.pathname, options),
    buildErrorBody: (status, reason) => ({ title: reason, status, detail: reason }),
  },
};

export function createFakeResponse(status: number, text: string, headers: Record<string, string> = {}): FetchResponse {
  return { status, headers: new Headers(headers), text: async () => text };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("The request was aborted")));
  });
}

/** Creates a `fetch` that serves both weather APIs, in their response formats, for any coordinates. */
export function createFakeWeather(getNowMs: () => number): FakeWeather {
  const weather: FakeWeather = {
    requests: [],
    behavior: "normal",
    usBehavior: "normal",
    latencyMs: 0,
    async fetch(urlText, { headers = {}, signal }) {
      weather.requests.push({ url: urlText, headers });
      const url = new URL(urlText);
      const host = HOSTS[url.host];
      if (host === undefined) throw new RangeError(`url must have a weather API host, received ${urlText}`);

      const createErrorResponse = (status: number, reason: string, errorHeaders = {}): FetchResponse =>
        createFakeResponse(status, JSON.stringify(host.buildErrorBody(status, reason)), errorHeaders);

      const behavior = weather[host.behaviorField];
      if (behavior === "timeout") return rejectOnAbort(signal);
      if (weather.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, weather.latencyMs));
      if (behavior === "networkError") throw new TypeError("Network request failed");
      if (behavior === "serverError") return createErrorResponse(500, "Internal server error");
      if (behavior === "rateLimited")
        return createErrorResponse(429, "Request limit exceeded", { "Retry-After": "60" });

      const body = host.buildBody(url, {
        nowMs: getNowMs(),
        sampleConditions: behavior === "calm" ? getCalmConditions : getSampleConditions,
        nullValues: NULL_VALUES[behavior] ?? "none",
      });
      if (body === null || behavior === "notFound") return createErrorResponse(404, "Not found");
      const text = JSON.stringify(body);
      return createFakeResponse(200, behavior === "truncated" ? text.slice(0, text.length / 2) : text);
    },
  };
  return weather;
}
