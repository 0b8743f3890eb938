import type { LocationStore } from "@/features/locations/createLocationStore";
import type { Location } from "@/features/locations/Location";
import { findLocation, resolveTimeZone } from "@/features/locations/LocationsState";
import { needsTimeZoneRequest } from "@/features/locations/providerTimeZone";
import { REQUEST_TIMEOUT_MS } from "@/features/weather/clients/fetchJson";
import { roundCoordinatesForRequest } from "@/features/weather/clients/roundCoordinatesForRequest";
import { isFreshAt } from "@/features/weather/WeatherSnapshot";
import type { Services } from "@/services/Services";
import { createEmitter } from "@/utils/createEmitter";
import { createStore, type ReadableStore, type Unsubscribe } from "@/utils/createStore";
import { getLocalDate } from "@/utils/timeZone";

import { findSnapshot, type SnapshotStore } from "./createSnapshotStore";
import { createWeatherFetcher, type WeatherRequest } from "./createWeatherFetcher";
import { isNearby } from "./snapshotIndex";

export type RefreshStatus = "idle" | "refreshing" | "failed" | "cancelled";

type StatusesById = ReadonlyMap<string, RefreshStatus>;
type Refresh = { request: WeatherRequest; result: Promise<boolean> };

/** Holds the status of each location's last refresh, by location id. */
export type RefreshCoordinator = ReadableStore<StatusesById> & {
  /**
   * Fetches the weather of each location if it is stale and the device is connected, or in any case with `isForced`.
   * Nearby locations share a request, and the requests of the latest call start first. Resolves, without waiting for US
   * wind, to the number of locations whose global forecast is up to date, or to null after `cancelRefreshes`.
   */
  refreshWeather(locationIds: readonly string[], options?: { isForced?: boolean }): Promise<number | null>;
  /** Aborts every pending request at the user's request. Forecasts that have arrived are kept. */
  cancelRefreshes(): void;
  /** Observes resumes and connectivity. The returned function also aborts every request. */
  startUpdates(): Unsubscribe;
  /** Calls `listener` on resume and on reconnect, after the requests that can only time out have been aborted. */
  subscribeToRetries(listener: () => void): Unsubscribe;
};

export function createRefreshCoordinator(
  services: Services,
  locationStore: LocationStore,
  snapshotStore: SnapshotStore,
): RefreshCoordinator {
  const { clock, connectivity, lifecycle, localization } = services;
  const { getState, setState, subscribe } = createStore<StatusesById>(new Map());
  const { fetchWeather } = createWeatherFetcher(services, locationStore, snapshotStore);
  const retryEmitter = createEmitter();
  /** The pending refresh that each location waits for. */
  const refreshesById = new Map<string, Refresh>();
  let controller = new AbortController();
  let callCount = 0;

  function setStatus(locationId: string, status: RefreshStatus): void {
    if (getState().get(locationId) !== status) setState(new Map(getState()).set(locationId, status));
  }

  function findLocations(locationIds: readonly string[]): Location[] {
    return locationIds
      .flatMap((locationId) => findLocation(locationStore.getState(), locationId) ?? [])
      .map((location) => resolveTimeZone(location, localization.getTimeZone()));
  }

  function isStale(location: Location): boolean {
    const snapshot = findSnapshot(snapshotStore.getState(), location);
    if (snapshot === null || needsTimeZoneRequest(location)) return true;
    const nowMs = clock.getNowMs();
    // A snapshot from before midnight lacks the last date of the forecast range.
    const isFromToday =
      getLocalDate(Date.parse(snapshot.fetchedAt), snapshot.timeZone) === getLocalDate(nowMs, snapshot.timeZone);
    return !isFromToday || !isFreshAt(snapshot, nowMs) || !isNearby(snapshot, location);
  }

  function settleRefresh(request: WeatherRequest, status: RefreshStatus): void {
    for (const [locationId, refresh] of refreshesById) {
      // After an abort or a move, the location can be waiting for a later refresh.
      if (refresh.request !== request) continue;
      refreshesById.delete(locationId);
      setStatus(locationId, status);
    }
  }

  function startRefresh(location: Location): Refresh {
    const request = { location, signal: controller.signal, priority: callCount };
    const result = fetchWeather(request);
    void result.then((hasSucceeded) => settleRefresh(request, hasSucceeded ? "idle" : "failed"));
    return { request, result };
  }

  async function refreshLocation(location: Location, isForced: boolean): Promise<boolean> {
    const isUpToDate = !isStale(location);
    if (!isForced && (isUpToDate || !connectivity.getState())) {
      if (!refreshesById.has(location.id)) setStatus(location.id, isUpToDate ? "idle" : "failed");
      return isUpToDate;
    }
    const sharedRefresh = [...refreshesById.values()].find(({ request }) => canShareRequest(request, location));
    const refresh = sharedRefresh ?? startRefresh(location);
    refresh.request.priority = callCount;
    refreshesById.set(location.id, refresh);
    setStatus(location.id, "refreshing");
    return refresh.result;
  }

  async function refreshWeather(locationIds: readonly string[], { isForced = false } = {}): Promise<number | null> {
    await snapshotStore.loadSnapshots(findLocations(locationIds));
    callCount += 1;
    // The locations are read again, because one can move or be deleted during the load.
    const locations = findLocations(locationIds);
    const results = await Promise.all(locations.map((location) => refreshLocation(location, isForced)));
    if (locations.some(({ id }) => getState().get(id) === "cancelled")) return null;
    return results.filter((isUpToDate) => isUpToDate).length;
  }

  function abortRefreshes(status: RefreshStatus): void {
    controller.abort();
    controller = new AbortController();
    for (const { request } of refreshesById.values()) settleRefresh(request, status);
  }

  function startUpdates(): Unsubscribe {
    const unsubscribeFromResume = lifecycle.subscribeToResume((backgroundDurationMs) => {
      // Suspension stops the timers, so the timeouts of these requests are overdue.
      if (backgroundDurationMs > REQUEST_TIMEOUT_MS) abortRefreshes("failed");
      retryEmitter.emit();
    });
    const unsubscribeFromConnectivity = connectivity.subscribe(() => {
      if (connectivity.getState()) retryEmitter.emit();
      else abortRefreshes("failed");
    });
    return () => {
      unsubscribeFromResume();
      unsubscribeFromConnectivity();
      abortRefreshes("failed");
    };
  }

  return {
    getState,
    subscribe,
    refreshWeather,
    cancelRefreshes: () => abortRefreshes("cancelled"),
    startUpdates,
    subscribeToRetries: retryEmitter.subscribe,
  };
}

/** A zone boundary can lie between nearby locations, so one that needs its zone shares only its own request. */
function canShareRequest({ location: requestedLocation }: WeatherRequest, location: Location): boolean {
  if (needsTimeZoneRequest(location) && requestedLocation.id !== location.id) return false;
  return isNearby(roundCoordinatesForRequest(requestedLocation), location);
}
