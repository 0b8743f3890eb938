import { useCallback, useEffect } from "react";

import { useLocationDeletionEffect } from "@/features/locations/hooks/useLocationDeletionEffect";
import { useUserDataSynchronization } from "@/features/locations/hooks/useUserDataSynchronization";
import { useAreReminderSettingsDamaged } from "@/features/settings/hooks/useAreReminderSettingsDamaged";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useSnackbar } from "@/hooks/useSnackbar";

import { useReminderLocation, useReminderScheduler } from "./useReminders";

/** Keeps the pending reminders in step with the user data, and turns them off when their location is deleted. */
export function useReminderEffects(): void {
  const scheduler = useReminderScheduler();
  const updateSettings = useUpdateSettings();
  const { showMessage } = useSnackbar();
  const isEnabled = useSetting("remindersEnabled");
  const options = useSetting("reminderOptions");
  const clockFormat = useSetting("clock");
  const lengthUnit = useSetting("lengthUnit");
  const areSettingsDamaged = useAreReminderSettingsDamaged();
  const location = useReminderLocation();

  const synchronizeReminders = useCallback(() => {
    // While the settings or the location are unreadable, the pending reminders stay and a notice is shown.
    if (areSettingsDamaged) return;
    if (!isEnabled) void scheduler.synchronizeReminders(null);
    else if (location !== null) void scheduler.synchronizeReminders({ location, options, clockFormat, lengthUnit });
  }, [scheduler, areSettingsDamaged, isEnabled, location, options, clockFormat, lengthUnit]);
  useUserDataSynchronization(synchronizeReminders);

  useEffect(
    () =>
      scheduler.subscribe(() => {
        if (scheduler.getState().state !== "failed") return;
        showMessage("Couldn’t update your reminders. Reopen Moonwake to try again.");
      }),
    [scheduler, showMessage],
  );

  useLocationDeletionEffect(({ locationId }, { reminderLocationId, remindersEnabled }) => {
    if (reminderLocationId !== locationId) return;
    updateSettings({ remindersEnabled: false, reminderLocationId: null });
    if (remindersEnabled) showMessage("Reminders were for that place, so they’re now off.");
  });
}
