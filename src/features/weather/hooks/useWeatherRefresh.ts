import type { RefreshStatus } from "@/features/weather/createRefreshCoordinator";
import { useServices } from "@/services/ServicesContext";
import { useSnackbar } from "@/state/SnackbarProvider";
import { useStoreValue } from "@/state/useStoreValue";
import { useWeatherStores } from "@/state/WeatherProvider";

type WeatherRefresh = {
  status: RefreshStatus;
  isConnected: boolean;
  /** Fetches the weather whatever its age, and tells the user if that fails. */
  forceRefresh(): Promise<void>;
};

export function useWeatherRefresh(locationId: string): WeatherRefresh {
  const { refreshCoordinator } = useWeatherStores();
  const { showMessage } = useSnackbar();
  const status = useStoreValue(refreshCoordinator, (statuses) => statuses.get(locationId) ?? "idle");
  const isConnected = useStoreValue(useServices().connectivity, (state) => state);

  async function forceRefresh(): Promise<void> {
    const isUpToDate = await refreshCoordinator.refreshWeather(locationId, { isForced: true });
    if (!isUpToDate) showMessage("Couldn’t update the weather. Check your signal or try again later.");
  }
  return { status, isConnected, forceRefresh };
}
