import type { LocationStore } from "@/features/locations/createLocationStore";
import type { Location } from "@/features/locations/Location";
import { createNwsClient } from "@/features/weather/clients/createNwsClient";
import { createOpenMeteoClient } from "@/features/weather/clients/createOpenMeteoClient";
import { roundCoordinatesForRequest } from "@/features/weather/clients/roundCoordinatesForRequest";
import { listUsWindRows } from "@/features/weather/forecast/forecastRows";
import type { Services } from "@/services/Services";

import { createRequestQueue } from "./createRequestQueue";
import type { SnapshotStore } from "./createSnapshotStore";

/** `priority` can be raised while the request waits. */
export type WeatherRequest = { location: Location; signal: AbortSignal; priority: number };

type WeatherFetcher = {
  /**
   * Fetches and stores the global forecast and the zone of the location, and resolves to whether that succeeded. The US
   * lookup then continues in the background. A failure or a cancellation changes nothing that is stored.
   */
  fetchWeather(request: WeatherRequest): Promise<boolean>;
};

export function createWeatherFetcher(
  services: Pick<Services, "fetch" | "userAgent" | "clock" | "reportError">,
  locationStore: LocationStore,
  snapshotStore: SnapshotStore,
): WeatherFetcher {
  const { clock, reportError } = services;
  const openMeteoClient = createOpenMeteoClient(services);
  const nwsClient = createNwsClient(services);
  // Each provider has a queue, so a slow US lookup delays no global forecast.
  const openMeteoQueue = createRequestQueue();
  const nwsQueue = createRequestQueue();

  async function fetchGlobalForecast(request: WeatherRequest): Promise<void> {
    const { location, signal } = request;
    const { timeZone, ...forecast } = await openMeteoQueue.enqueue(
      () => openMeteoClient.fetchForecast(location, signal),
      () => request.priority,
    );
    await snapshotStore.saveGlobalForecast({
      ...forecast,
      ...roundCoordinatesForRequest(location),
      timeZone: timeZone ?? location.timeZone,
      fetchedAt: new Date(clock.getNowMs()).toISOString(),
      source: "global",
    });
    await locationStore.applyLookupResult(location, { timeZone }).catch(reportError);
  }

  async function fetchUsWind(request: WeatherRequest): Promise<void> {
    const { location, signal } = request;
    const { isUS, rows } = await nwsQueue.enqueue(
      () => nwsClient.fetchWind(location, signal),
      () => request.priority,
    );
    const nowMs = clock.getNowMs();
    const hasWind = listUsWindRows({ usWind: rows }, nowMs).some(({ speedText }) => speedText !== null);
    if (hasWind || isUS === false) {
      await snapshotStore.saveUsWind(roundCoordinatesForRequest(location), rows, new Date(nowMs).toISOString());
    }
    await locationStore.applyLookupResult(location, { isUS });
  }

  async function fetchWeather(request: WeatherRequest): Promise<boolean> {
    try {
      await fetchGlobalForecast(request);
    } catch (error) {
      if (!request.signal.aborted) reportError(error);
      return false;
    }
    fetchUsWind(request).catch(reportError);
    return true;
  }

  return { fetchWeather };
}
