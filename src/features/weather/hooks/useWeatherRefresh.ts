import type { RefreshStatus } from "@/features/weather/cache/createRefreshCoordinator";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useStoreValue } from "@/hooks/useStoreValue";

import { useWeatherStores } from "./useWeatherStores";

type WeatherRefresh = {
  status: RefreshStatus;
  isConnected: boolean;
  /** Fetches the weather whatever its age, and shows a message if that fails. */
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
