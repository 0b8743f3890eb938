import { type Location, MAX_LOCATION_COUNT } from "@/features/locations/Location";
import { MAX_TRIP_COUNT } from "@/features/log/Trip";

import type { Backup } from "./Backup";
import { mergeCurrentLocation } from "./mergeCurrentLocation";
import { type LogMerge, mergeLog } from "./mergeLog";
import { listChangedRecords, mergeRecords, type RecordMerge } from "./mergeRecords";
import { mergeSettings, type SettingsMerge } from "./mergeSettings";
import type { LocalData } from "./readUserData";

/** `excessCount` is the number of records by which the merged data exceeds the limit. */
export type RestoreBlocker =
  { errorCode: "localDataNewer" } | { errorCode: "tooManyLocations" | "tooManyTrips"; excessCount: number };

export type RestorePlan = {
  backup: Backup;
  savedLocations: RecordMerge<Location>;
  currentLocation: RecordMerge<Location>;
  log: LogMerge;
  settings: SettingsMerge;
  /** The plan can be applied only if this is empty. */
  blockers: RestoreBlocker[];
};

/** Data that is already past `maxCount` accepts a merge that adds nothing. */
function getExcessCount(localCount: number, { addedRecords }: RecordMerge<unknown>, maxCount: number): number {
  return addedRecords.length === 0 ? 0 : Math.max(0, localCount + addedRecords.length - maxCount);
}

export function planRestore(local: LocalData, backup: Backup): RestorePlan {
  const savedLocations = mergeRecords(local.savedLocations, backup.savedLocations);
  const currentLocation = mergeCurrentLocation(local.currentLocation, backup.currentLocation);
  const log = mergeLog(local.trips, backup.trips);
  const settings = mergeSettings(local, backup.chosenSettings);

  const excessLocationCount = getExcessCount(local.savedLocations.length, savedLocations, MAX_LOCATION_COUNT);
  const excessTripCount = getExcessCount(local.trips.length, log, MAX_TRIP_COUNT);
  const blockers: RestoreBlocker[] = [];
  if (local.hasNewerVersionRecords) blockers.push({ errorCode: "localDataNewer" });
  if (excessLocationCount > 0) blockers.push({ errorCode: "tooManyLocations", excessCount: excessLocationCount });
  if (excessTripCount > 0) blockers.push({ errorCode: "tooManyTrips", excessCount: excessTripCount });
  return { backup, savedLocations, currentLocation, log, settings, blockers };
}

export function hasChanges({ savedLocations, currentLocation, log, settings }: RestorePlan): boolean {
  const merges: RecordMerge<unknown>[] = [savedLocations, currentLocation, log];
  return settings.restoredNames.length > 0 || merges.some((merge) => listChangedRecords(merge).length > 0);
}
