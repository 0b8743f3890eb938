import type { LocationStore } from "@/features/locations/createLocationStore";
import type { TripStore } from "@/features/log/createTripStore";
import type { SettingsStore } from "@/features/settings/createSettingsStore";
import type { TaskOptions } from "@/utils/TaskOptions";

import type { UserData } from "./Backup";

export type UserDataStores = { locationStore: LocationStore; settingsStore: SettingsStore; tripStore: TripStore };

export type LocalData = UserData & {
  /** True if storage also holds locations or trips in a newer format version, which must not be replaced. */
  hasNewerVersionRecords: boolean;
};

/** Returns the readable user data of this device. Rejects if a read from storage fails or has failed. */
export async function readUserData(stores: UserDataStores, taskOptions?: TaskOptions): Promise<LocalData> {
  const trips = await stores.tripStore.loadTrips(taskOptions);
  const chosenSettings = await stores.settingsStore.readChosenSettings();
  const { savedLocations, currentLocation, hasLoadFailed, newerVersionRecordCount } = stores.locationStore.getState();
  if (hasLoadFailed) throw new Error("locationStore must be loaded, but hasLoadFailed is true");
  const hasNewerVersionRecords = newerVersionRecordCount + stores.tripStore.getState().newerVersionRecordCount > 0;
  return { savedLocations, currentLocation, chosenSettings, trips, hasNewerVersionRecords };
}
