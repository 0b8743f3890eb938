import { useEffect, useEffectEvent } from "react";

import type { Location } from "@/features/locations/Location";
import { needsTimeZoneRequest } from "@/features/locations/providerTimeZone";

import { useWeatherStores } from "./useWeatherStores";

/** Returns the values whose change can make the weather of `location` stale. */
function getRefreshKey(location: Location): string {
  return [location.id, location.lat, location.lon, needsTimeZoneRequest(location)].join();
}

/** Refreshes the stale weather of `locations` when one is added or moves, on resume and on reconnect. No timer retries. */
export function useStaleWeatherRefresh(locations: readonly Location[]): void {
  const { refreshCoordinator } = useWeatherStores();
  const refreshKey = locations.map(getRefreshKey).join();
  const refreshWeather = useEffectEvent(() => void refreshCoordinator.refreshWeather(locations.map(({ id }) => id)));

  useEffect(() => {
    if (refreshKey === "") return;
    refreshWeather();
    return refreshCoordinator.subscribeToRetries(() => refreshWeather());
  }, [refreshCoordinator, refreshKey]);
}
