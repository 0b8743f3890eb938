import { useStoreValue } from "@/hooks/useStoreValue";

import { useSetting, useSettingsStore } from "./useSettings";

/** Returns true if a damaged setting makes it unknown which reminders the user has chosen. */
export function useAreReminderSettingsDamaged(): boolean {
  const isEnabled = useSetting("remindersEnabled");
  return useStoreValue(useSettingsStore().damagedNamesStore, (names) => {
    if (names.includes("remindersEnabled")) return true;
    return isEnabled && (names.includes("reminderLocationId") || names.includes("reminderOptions"));
  });
}
