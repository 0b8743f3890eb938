import type { Settings } from "@/features/settings/Settings";
import { type ChosenSettings, SETTING_NAMES } from "@/features/settings/settingsStorage";
import type { ChangeTimes } from "@/utils/ChangeTimes";

import type { UserData } from "./Backup";
import { type FieldMerge, mergeFields, NEVER_SET_TIME_MS, pickChangeTimes, pickFields } from "./mergeFields";

export type SettingsMerge = FieldMerge<keyof Settings> & { changes: ChosenSettings };

/** Without a saved location the user had no choice of active location, so those settings count as never set. */
function getChoiceTimes({ chosenSettings: { changeTimesMs }, savedLocations }: UserData): ChangeTimes {
  if (savedLocations.length > 0) return changeTimesMs;
  return { ...changeTimesMs, activeLocationId: NEVER_SET_TIME_MS, useCurrentLocation: NEVER_SET_TIME_MS };
}

/** A setting that `backup` lacks stays as it is. */
export function mergeSettings(local: UserData, backup: ChosenSettings): SettingsMerge {
  const merge = mergeFields(
    SETTING_NAMES.filter((name) => name in backup.settings),
    { values: local.chosenSettings.settings, changeTimesMs: getChoiceTimes(local) },
    { values: backup.settings, changeTimesMs: backup.changeTimesMs },
  );
  const changes = {
    settings: pickFields(backup.settings, merge.restoredNames),
    changeTimesMs: pickChangeTimes(backup.changeTimesMs, merge.restoredNames),
  };
  return { ...merge, changes };
}
