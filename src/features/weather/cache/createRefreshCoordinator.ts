import { areCoordinatesEqual } from "@/features/coordinates/Coordinates";
import type { LocationStore } from "@/features/locations/createLocationStore";
import type { Location } from "@/features/locations/Location";
import { findLocation, resolveTimeZone } from "@/features/locations/LocationsState";
import { createNwsClient } from "@/features/weather/clients/createNwsClient";
import { createOpenMeteoClient } from "@/features/weather/clients/createOpenMeteoClient";
import { REQUEST_TIMEOUT_MS } from "@/features/weather/clients/fetchJson";
import { isFreshAt, type WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import type { Services } from "@/services/Services";
import { createStore, type ReadableStore } from "@/utils/createStore";
import { getLocalDate } from "@/utils/timeZone";

import type { SnapshotStore } from "./createSnapshotStore";

/** Open-Meteo's limit on concurrent requests. */
const MAX_IN_FLIGHT_COUNT = 5;
/** A refresh sends at most four requests. It lasts longer only if the app was suspended, which stops its timers. */
const MAX_REFRESH_DURATION_MS = 4 * REQUEST_TIMEOUT_MS;

export type RefreshStatus = "idle" | "refreshing" | "failed";

type StatusesById = ReadonlyMap<string, RefreshStatus>;
type InFlightRefresh = {
  location: Location;
  startedAtMs: number;
  controller: AbortController;
  result: Promise<boolean>;
};

/** Holds the status of each location's last refresh, by location id. */
export type RefreshCoordinator = ReadableStore<StatusesById> & {
  /**
   * Fetches the location's weather if it is stale and the device is connected, or in any case with `isForced`. Joins a
   * refresh that is in flight. Resolves, without waiting for US wind, to whether the global forecast is up to date.
   */
  refreshWeather(locationId: string, options?: { isForced?: boolean }): Promise<boolean>;
  /** Cancels the refreshes of moved and deleted locations. */
  cancelObsoleteRefreshes(): void;
  cancelAllRefreshes(): void;
};

type Dependencies = Pick<Services, "fetch" | "userAgent" | "clock" | "connectivity" | "localization" | "reportError">;

export function createRefreshCoordinator(
  services: Dependencies,
  locationStore: LocationStore,
  snapshotStore: SnapshotStore,
): RefreshCoordinator {
  const { clock, connectivity, localization, reportError } = services;
  const { getState, setState, subscribe } = createStore<StatusesById>(new Map());
  const openMeteoClient = createOpenMeteoClient(services);
  const nwsClient = createNwsClient(services);
  const inFlightById = new Map<string, InFlightRefresh>();

  function setStatus(locationId: string, status: RefreshStatus): void {
    setState(new Map(getState()).set(locationId, status));
  }

  function isStale(location: Location): boolean {
    const snapshot = snapshotStore.getState().get(location.id);
    if (snapshot === undefined || location.needsTimeZoneRefresh) return true;
    const nowMs = clock.getNowMs();
    // A snapshot from before midnight lacks the last date of the forecast range.
    const isFromToday =
      getLocalDate(Date.parse(snapshot.fetchedAt), snapshot.timeZone) === getLocalDate(nowMs, snapshot.timeZone);
    return !isFromToday || !isFreshAt(snapshot, nowMs) || !areCoordinatesEqual(snapshot, location);
  }

  /** Resolves to the new snapshot, or to null after a failure or a cancellation. */
  async function refreshGlobalForecast(location: Location, signal: AbortSignal): Promise<WeatherSnapshot | null> {
    try {
      const { timeZone, ...forecast } = await openMeteoClient.fetchForecast(location, signal);
      if (signal.aborted) return null;
      const snapshot: WeatherSnapshot = {
        ...forecast,
        locationId: location.id,
        lat: location.lat,
        lon: location.lon,
        timeZone: timeZone ?? resolveTimeZone(location, localization.getTimeZone()).timeZone,
        fetchedAt: new Date(clock.getNowMs()).toISOString(),
        source: "global",
      };
      // The previous US rows stay on screen until the US lookup settles, so the layout does not shift twice.
      snapshotStore.publishSnapshot(addUsWind(snapshot, snapshotStore.getState().get(location.id)?.usWind));
      setStatus(location.id, "idle");
      await Promise.all([
        locationStore.applyLookupResult(location, { timeZone }).catch(reportError),
        snapshotStore.persistSnapshot(snapshot),
      ]);
      return snapshot;
    } catch (error) {
      if (signal.aborted) return null;
      reportError(error);
      setStatus(location.id, "failed");
      return null;
    }
  }

  async function refreshUsWind(
    location: Location,
    globalSnapshot: WeatherSnapshot,
    signal: AbortSignal,
  ): Promise<void> {
    const { isUS, rows } = await nwsClient.fetchWind(location, signal);
    if (signal.aborted) return;
    const snapshot = addUsWind(globalSnapshot, rows);
    snapshotStore.publishSnapshot(snapshot);
    if (snapshot !== globalSnapshot) await snapshotStore.persistSnapshot(snapshot);
    await locationStore.applyLookupResult(location, { isUS });
  }

  function startRefresh(location: Location): Promise<boolean> {
    const [oldestRefresh] = inFlightById.values();
    if (oldestRefresh !== undefined && inFlightById.size >= MAX_IN_FLIGHT_COUNT) cancelRefresh(oldestRefresh);

    const controller = new AbortController();
    const { signal } = controller;
    const globalRefresh = refreshGlobalForecast(location, signal);
    void globalRefresh.then(async (snapshot) => {
      if (snapshot !== null) await refreshUsWind(location, snapshot, signal).catch(reportError);
      // After a cancellation the entry can belong to a later refresh.
      if (!signal.aborted) inFlightById.delete(location.id);
    });
    const result = globalRefresh.then((snapshot) => snapshot !== null);
    inFlightById.set(location.id, { location, startedAtMs: clock.getNowMs(), controller, result });
    setStatus(location.id, "refreshing");
    return result;
  }

  async function refreshWeather(locationId: string, { isForced = false } = {}): Promise<boolean> {
    await snapshotStore.loadSnapshot(locationId);
    const location = findLocation(locationStore.getState(), locationId);
    if (location === null) return false;
    const inFlightRefresh = inFlightById.get(locationId);
    if (inFlightRefresh !== undefined) {
      if (clock.getNowMs() - inFlightRefresh.startedAtMs <= MAX_REFRESH_DURATION_MS) return inFlightRefresh.result;
      cancelRefresh(inFlightRefresh);
    }

    const isUpToDate = !isStale(location);
    if (isForced || (!isUpToDate && connectivity.getState())) return startRefresh(location);
    setStatus(locationId, isUpToDate ? "idle" : "failed");
    return isUpToDate;
  }

  function cancelRefresh({ location, controller }: InFlightRefresh): void {
    controller.abort();
    inFlightById.delete(location.id);
    if (getState().get(location.id) === "refreshing") setStatus(location.id, "failed");
  }

  function cancelObsoleteRefreshes(): void {
    for (const refresh of inFlightById.values()) {
      const location = findLocation(locationStore.getState(), refresh.location.id);
      if (location === null || !areCoordinatesEqual(location, refresh.location)) cancelRefresh(refresh);
    }
  }

  function cancelAllRefreshes(): void {
    for (const refresh of inFlightById.values()) cancelRefresh(refresh);
  }

  return { getState, subscribe, refreshWeather, cancelObsoleteRefreshes, cancelAllRefreshes };
}

function addUsWind(snapshot: WeatherSnapshot, usWind: WeatherSnapshot["usWind"] = []): WeatherSnapshot {
  return usWind.length === 0 ? snapshot : { ...snapshot, source: "us", usWind };
}
