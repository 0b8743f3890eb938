import type { Location } from "@/features/locations/Location";
import type { RefreshStatus } from "@/features/weather/cache/createRefreshCoordinator";
import { formatRefreshFailure } from "@/features/weather/forecast/snapshotLabels";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useStoreValue } from "@/hooks/useStoreValue";

import { useWeatherStores } from "./useWeatherStores";

const STATUS_PRECEDENCE: RefreshStatus[] = ["refreshing", "failed", "cancelled"];

export type WeatherRefresh = {
  /** The first of `STATUS_PRECEDENCE` that any location has, or else "idle". */
  status: RefreshStatus;
  isConnected: boolean;
  /** Fetches the weather whatever its age, and shows a message if that fails. */
  forceRefresh(): Promise<void>;
};

/** Observes the refreshes of `locations`, and starts none by itself. */
export function useWeatherRefresh(locations: readonly Location[]): WeatherRefresh {
  const { refreshCoordinator } = useWeatherStores();
  const { showMessage } = useSnackbar();
  const locationIds = locations.map(({ id }) => id);
  const isConnected = useStoreValue(useServices().connectivity, (state) => state);
  const status = useStoreValue(refreshCoordinator, (statusesById): RefreshStatus => {
    const statuses = locationIds.map((locationId) => statusesById.get(locationId));
    return STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? "idle";
  });

  async function forceRefresh(): Promise<void> {
    const updatedCount = await refreshCoordinator.refreshWeather(locationIds, { isForced: true });
    if (updatedCount === null) return;
    if (updatedCount < locationIds.length) showMessage(formatRefreshFailure(updatedCount, locationIds.length));
  }
  return { status, isConnected, forceRefresh };
}
