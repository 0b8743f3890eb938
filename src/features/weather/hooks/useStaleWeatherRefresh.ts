import { useEffect, useEffectEvent, useRef } from "react";

import type { Location } from "@/features/locations/Location";
import { needsTimeZoneRequest } from "@/features/locations/providerTimeZone";
import type { RefreshCoordinator } from "@/features/weather/cache/createRefreshCoordinator";

import { useWeatherStores } from "./useWeatherStores";

/** Returns the values whose change can make the weather of `location` stale. */
function getRefreshKey(location: Location): string {
  return [location.id, location.lat, location.lon, needsTimeZoneRequest(location)].join();
}

function refreshLocations(refreshCoordinator: RefreshCoordinator, locations: readonly Location[]): void {
  if (locations.length > 0) void refreshCoordinator.refreshWeather(locations.map(({ id }) => id));
}

/**
 * Refreshes the stale weather of a location when it is added to `locations` or moves, and of all of them on resume and
 * on reconnect. Nothing else repeats a failed or cancelled request: neither a timer nor a change to another location.
 */
export function useStaleWeatherRefresh(locations: readonly Location[]): void {
  const { refreshCoordinator } = useWeatherStores();
  const previousKeysRef = useRef(new Set<string>());

  useEffect(() => {
    const changedLocations = locations.filter((location) => !previousKeysRef.current.has(getRefreshKey(location)));
    previousKeysRef.current = new Set(locations.map(getRefreshKey));
    refreshLocations(refreshCoordinator, changedLocations);
  }, [refreshCoordinator, locations]);

  const retryRefresh = useEffectEvent(() => refreshLocations(refreshCoordinator, locations));
  useEffect(() => refreshCoordinator.subscribeToRetries(() => retryRefresh()), [refreshCoordinator]);
}
