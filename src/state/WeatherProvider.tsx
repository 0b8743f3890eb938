import { createContext, type PropsWithChildren, type ReactElement, useEffect, useState } from "react";

import { useRequiredContext } from "@/components/useRequiredContext";
import { createRefreshCoordinator, type RefreshCoordinator } from "@/features/weather/createRefreshCoordinator";
import { createSnapshotStore, type SnapshotStore } from "@/features/weather/createSnapshotStore";
import { useServices } from "@/services/ServicesContext";

import { useActiveLocation, useLocationStore } from "./LocationsProvider";

type WeatherStores = { snapshotStore: SnapshotStore; refreshCoordinator: RefreshCoordinator };

const WeatherContext = createContext<WeatherStores | null>(null);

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

export function WeatherProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const locationStore = useLocationStore();
  const [stores] = useState(() => {
    const snapshotStore = createSnapshotStore(services, locationStore);
    return { snapshotStore, refreshCoordinator: createRefreshCoordinator(services, locationStore, snapshotStore) };
  });

  useEffect(
    () =>
      locationStore.subscribe(() => {
        stores.refreshCoordinator.cancelObsoleteRefreshes();
        void stores.snapshotStore.dropObsoleteSnapshots();
      }),
    [locationStore, stores],
  );
  useEffect(() => stores.refreshCoordinator.cancelAllRefreshes, [stores]);
  useActiveLocationRefresh(stores.refreshCoordinator);

  return <WeatherContext value={stores}>{children}</WeatherContext>;
}

export function useWeatherStores(): WeatherStores {
  return useRequiredContext(WeatherContext, "WeatherProvider");
}
