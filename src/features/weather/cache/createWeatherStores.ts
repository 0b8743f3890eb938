import type { LocationStore } from "@/features/locations/createLocationStore";
import type { Services } from "@/services/Services";

import { createRefreshCoordinator, type RefreshCoordinator } from "./createRefreshCoordinator";
import { createSnapshotStore, type SnapshotStore } from "./createSnapshotStore";

export type WeatherStores = { snapshotStore: SnapshotStore; refreshCoordinator: RefreshCoordinator };

export function createWeatherStores(services: Services, locationStore: LocationStore): WeatherStores {
  const snapshotStore = createSnapshotStore(services, locationStore);
  return { snapshotStore, refreshCoordinator: createRefreshCoordinator(services, locationStore, snapshotStore) };
}
