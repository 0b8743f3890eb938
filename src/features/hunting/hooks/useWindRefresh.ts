import { hasPreferredWinds } from "@/features/hunting/preferredWinds";
import { MAX_WIND_REFRESH_COUNT, refreshPreferredWinds } from "@/features/hunting/refreshPreferredWinds";
import { useLocationStore } from "@/state/LocationsProvider";
import { useSnackbar } from "@/state/SnackbarProvider";
import { useExclusiveAction } from "@/state/useExclusiveAction";
import { useStoreValue } from "@/state/useStoreValue";
import { useWeatherStores } from "@/state/WeatherProvider";

type WindRefresh = {
  /** False while no location has preferred winds. */
  isAvailable: boolean;
  isRefreshing: boolean;
  refreshWinds(): Promise<void>;
};

export function useWindRefresh(): WindRefresh {
  const stores = useWeatherStores();
  const { showMessage } = useSnackbar();
  const { savedLocations, currentLocation } = useStoreValue(useLocationStore(), (state) => state);
  const locations = savedLocations.concat(currentLocation ?? []).filter(hasPreferredWinds);

  async function refreshWinds(): Promise<void> {
    const hasSucceeded = await refreshPreferredWinds(locations, stores);
    if (!hasSucceeded) showMessage("Couldn’t update the wind. Check your signal or try again later.");
    else if (locations.length > MAX_WIND_REFRESH_COUNT) {
      showMessage(`Updated ${MAX_WIND_REFRESH_COUNT} of ${locations.length} places. Refresh again for more.`);
    }
  }

  const { isRunning, runAction } = useExclusiveAction(refreshWinds);
  return { isAvailable: locations.length > 0, isRefreshing: isRunning, refreshWinds: runAction };
}
