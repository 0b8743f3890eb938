import { useMemo, useRef } from "react";

import { sortByDistance } from "@/features/coordinates/sortByDistance";
import { useActiveLocation, useLocationStore } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { hasPreferredWinds } from "@/features/weather/forecast/preferredWinds";
import { formatRefreshCount, formatRefreshFailure } from "@/features/weather/forecast/snapshotLabels";
import { useForecastRefresh } from "@/features/weather/hooks/useForecastRefresh";
import { useWeatherStores } from "@/features/weather/hooks/useWeatherStores";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useStoreValue } from "@/hooks/useStoreValue";

/** The snapshots of one batch fit the cache, and its requests fit Open-Meteo's limit for a minute. */
const BATCH_SIZE = 100;

type WindRefresh = {
  /** The locations that refresh automatically. Empty while no location has preferred winds. */
  firstBatch: readonly Location[];
  isRefreshing: boolean;
  /** Fetches the weather of one batch whatever its age. Each call continues with the next batch. */
  refreshWinds(): Promise<void>;
};

/** Returns the locations that have preferred winds, nearest to the active location first. */
function useWindLocations(): Location[] {
  const { savedLocations, currentLocation } = useStoreValue(useLocationStore(), (state) => state);
  const activeLocation = useActiveLocation();
  return useMemo(() => {
    const locations = savedLocations.concat(currentLocation ?? []).filter(hasPreferredWinds);
    return activeLocation === null ? locations : sortByDistance(locations, activeLocation);
  }, [savedLocations, currentLocation, activeLocation]);
}

/** Refreshes the stale weather of the first batch of locations with preferred winds while the screen has focus. */
export function useWindRefresh(): WindRefresh {
  const { refreshCoordinator } = useWeatherStores();
  const { showMessage } = useSnackbar();
  const locations = useWindLocations();
  const nextIndexRef = useRef(0);
  const firstBatch = useMemo(() => locations.slice(0, BATCH_SIZE), [locations]);
  useForecastRefresh(firstBatch);

  async function refreshWinds(): Promise<void> {
    const startIndex = nextIndexRef.current < locations.length ? nextIndexRef.current : 0;
    const endIndex = startIndex + BATCH_SIZE;
    const locationIds = locations.slice(startIndex, endIndex).map(({ id }) => id);
    const updatedCount = await refreshCoordinator.refreshWeather(locationIds, { isForced: true });
    if (updatedCount === null) return;
    nextIndexRef.current = endIndex;

    const countText = formatRefreshCount(updatedCount, locations.length);
    if (updatedCount < locationIds.length) showMessage(formatRefreshFailure(updatedCount, locations.length));
    else if (endIndex < locations.length) showMessage(`${countText} Refresh again for more.`);
    else if (startIndex > 0) showMessage(`${countText} That was the last of them.`);
  }

  const { isRunning, runAction } = useExclusiveAction(refreshWinds);
  return { firstBatch, isRefreshing: isRunning, refreshWinds: runAction };
}
