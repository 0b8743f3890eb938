import type { Location } from "@/features/locations/Location";
import type { RefreshCoordinator } from "@/features/weather/cache/createRefreshCoordinator";
import type { SnapshotStore } from "@/features/weather/cache/createSnapshotStore";

export const MAX_WIND_REFRESH_COUNT = 20;

type Stores = { snapshotStore: SnapshotStore; refreshCoordinator: RefreshCoordinator };

/**
 * Fetches the weather of at most `MAX_WIND_REFRESH_COUNT` of `locations` in sequence, oldest snapshot first, so that
 * another call continues with the rest. Stops and resolves to false at the first failure.
 */
export async function refreshPreferredWinds(
  locations: readonly Location[],
  { snapshotStore, refreshCoordinator }: Stores,
): Promise<boolean> {
  const locationIds = locations.map(({ id }) => id);
  await Promise.all(locationIds.map(snapshotStore.loadSnapshot));

  function getFetchTimeMs(locationId: string): number {
    const snapshot = snapshotStore.getState().get(locationId);
    return snapshot === undefined ? 0 : Date.parse(snapshot.fetchedAt);
  }

  locationIds.sort((firstId, secondId) => getFetchTimeMs(firstId) - getFetchTimeMs(secondId));
  for (const locationId of locationIds.slice(0, MAX_WIND_REFRESH_COUNT)) {
    if (!(await refreshCoordinator.refreshWeather(locationId, { isForced: true }))) return false;
  }
  return true;
}
