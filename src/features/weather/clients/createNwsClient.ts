import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { UsWindRow } from "@/features/weather/WeatherSnapshot";
import type { Services } from "@/services/Services";

import { createHostClient, type HostClientDependencies } from "./createHostClient";
import { hasHttpStatus } from "./fetchJson";
import { parseNwsForecastUrl, parseNwsWindRows } from "./parseNwsResponse";
import { roundCoordinatesForRequest } from "./roundCoordinatesForRequest";

const BASE_URL = "https://api.weather.gov/";

/** `isUS` is absent if the point lookup failed for a reason other than 404. */
type UsWindResult = { isUS?: boolean; rows: UsWindRow[] };

type NwsClient = {
  /** Never rejects: US wind is optional, so a failure is logged and gives no rows. */
  fetchWind(coordinates: Coordinates, signal: AbortSignal): Promise<UsWindResult>;
};

/** Creates the client of the US National Weather Service. Grid cells change, so it never stores a forecast link. */
export function createNwsClient(services: HostClientDependencies & Pick<Services, "reportError">): NwsClient {
  const hostClient = createHostClient(services, { Accept: "application/geo+json" });

  function requestJson(url: string, signal: AbortSignal): Promise<unknown> {
    if (!url.startsWith(BASE_URL)) throw new RangeError(`url must start with ${BASE_URL}, received ${url}`);
    return hostClient.requestJson(url, signal);
  }

  async function fetchRows(forecastUrl: string, signal: AbortSignal): Promise<UsWindRow[]> {
    try {
      return parseNwsWindRows(await requestJson(forecastUrl, signal));
    } catch (error) {
      if (!signal.aborted) services.reportError(error);
      return [];
    }
  }

  async function fetchWind(coordinates: Coordinates, signal: AbortSignal): Promise<UsWindResult> {
    const { lat, lon } = roundCoordinatesForRequest(coordinates);
    try {
      const forecastUrl = parseNwsForecastUrl(await requestJson(`${BASE_URL}points/${lat},${lon}`, signal));
      return { isUS: true, rows: forecastUrl === null ? [] : await fetchRows(forecastUrl, signal) };
    } catch (error) {
      if (hasHttpStatus(error, 404)) return { isUS: false, rows: [] };
      if (!signal.aborted) services.reportError(error);
      return { rows: [] };
    }
  }

  return { fetchWind };
}
