import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { HourlyRow } from "@/features/weather/WeatherSnapshot";
import { isKnownTimeZone } from "@/utils/timeZone";

import { createHostClient, type HostClientDependencies } from "./createHostClient";
import { hasHttpStatus } from "./fetchJson";
import { FORECAST_VARIABLES, type GlobalForecast, parseOpenMeteoForecast } from "./parseOpenMeteoForecast";
import { roundCoordinatesForRequest } from "./roundCoordinatesForRequest";

const FORECAST_URL = "https://api.open-meteo.com/v1/forecast";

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

/** Ignores `isDay`, which the provider computes without a weather model. */
function hasMeasurement({ tempC, code, windKph, pressureHpa, precipProb }: HourlyRow): boolean {
  return [tempC, code, windKph, pressureHpa, precipProb].some((value) => value !== null);
}

/** The client rejects a response whose hourly values are all null, like any other failure. */
export function createOpenMeteoClient(services: HostClientDependencies): OpenMeteoClient {
  const { requestJson } = createHostClient(services);

  async function requestForecast(url: string, signal: AbortSignal): Promise<GlobalForecast> {
    const forecast = parseOpenMeteoForecast(await requestJson(url, signal));
    if (!forecast.hourly.some(hasMeasurement)) throw new RangeError("hourly must have a value other than null");
    return forecast;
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
