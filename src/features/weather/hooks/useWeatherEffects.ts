import { useEffect } from "react";

import { useActiveLocation, useLocationStore } from "@/features/locations/hooks/useLocations";
import type { RefreshCoordinator } from "@/features/weather/cache/createRefreshCoordinator";
import { useServices } from "@/hooks/useServices";

import { useWeatherStores } from "./useWeatherStores";

/** Keeps the active location's weather fresh, and discards the weather of moved and deleted locations. */
export function useWeatherEffects(): void {
  const locationStore = useLocationStore();
  const { snapshotStore, refreshCoordinator } = useWeatherStores();

  useEffect(
    () =>
      locationStore.subscribe(() => {
        refreshCoordinator.cancelObsoleteRefreshes();
        void snapshotStore.dropObsoleteSnapshots();
      }),
    [locationStore, snapshotStore, refreshCoordinator],
  );
  useEffect(() => refreshCoordinator.cancelAllRefreshes, [refreshCoordinator]);
  useActiveLocationRefresh(refreshCoordinator);
}

/** Refreshes stale weather when a location becomes active or moves, on resume and on reconnect. No timer retries. */
function useActiveLocationRefresh({ refreshWeather, cancelAllRefreshes }: RefreshCoordinator): void {
  const { lifecycle, connectivity } = useServices();
  const { id, lat, lon } = useActiveLocation() ?? {};

  useEffect(() => {
    if (id === undefined) return;
    const refreshIfStale = (): void => void refreshWeather(id);
    refreshIfStale();
    const unsubscribeFromResume = lifecycle.subscribeToResume(refreshIfStale);
    const unsubscribeFromConnectivity = connectivity.subscribe(() => {
      // Without the cancellation, the reconnect would join a request that can only time out.
      if (connectivity.getState()) refreshIfStale();
      else cancelAllRefreshes();
    });
    return () => {
      unsubscribeFromResume();
      unsubscribeFromConnectivity();
    };
  }, [id, lat, lon, refreshWeather, cancelAllRefreshes, lifecycle, connectivity]);
}
