import type { Location } from "@/features/locations/Location";
import { getOptions, OPTION_NAMES } from "@/features/locations/locationOptions";

import { mergeFields, pickChangeTimes, pickFields } from "./mergeFields";
import type { RecordMerge } from "./mergeRecords";

const EMPTY_MERGE: RecordMerge<Location> = {
  addedRecords: [],
  updatedRecords: [],
  retainedCount: 0,
  unchangedCount: 0,
};

/**
 * Keeps the fix of `local` and takes the later change of each option. `updatedAt` does not decide, because each fix
 * changes it. If `local` is null, the backup's last fix stands in until the device gets one.
 */
export function mergeCurrentLocation(local: Location | null, backup: Location | null): RecordMerge<Location> {
  if (backup === null) return EMPTY_MERGE;
  if (local === null) return { ...EMPTY_MERGE, addedRecords: [backup] };

  const localTimesMs = local.optionChangeTimesMs ?? {};
  const backupTimesMs = backup.optionChangeTimesMs ?? {};
  const { restoredNames, retainedNames } = mergeFields(
    OPTION_NAMES,
    { values: getOptions(local), changeTimesMs: localTimesMs },
    { values: getOptions(backup), changeTimesMs: backupTimesMs },
  );
  if (restoredNames.length === 0) {
    return retainedNames.length > 0 ? { ...EMPTY_MERGE, retainedCount: 1 } : { ...EMPTY_MERGE, unchangedCount: 1 };
  }
  const mergedLocation = {
    ...local,
    ...pickFields(backup, restoredNames),
    tideAnchor: restoredNames.includes("tideStationId") ? backup.tideAnchor : local.tideAnchor,
    optionChangeTimesMs: { ...localTimesMs, ...pickChangeTimes(backupTimesMs, restoredNames) },
  };
  return { ...EMPTY_MERGE, updatedRecords: [mergedLocation] };
}
