import { MAX_WIND_REFRESH_COUNT, refreshPreferredWinds } from "@/features/hunting/refreshPreferredWinds";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { hasPreferredWinds } from "@/features/weather/forecast/preferredWinds";
import { useWeatherStores } from "@/features/weather/hooks/useWeatherStores";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useStoreValue } from "@/hooks/useStoreValue";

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
