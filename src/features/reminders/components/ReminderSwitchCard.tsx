import { type ReactElement, useState } from "react";

import { RowCard } from "@/components/RowCard";
import { SwitchRow } from "@/components/SwitchRow";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import { useReminderLocation, useReminderScheduler } from "@/features/reminders/hooks/useReminders";
import { useSetting, useSettingsStore, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useSnackbar } from "@/hooks/useSnackbar";

import { ExactAlarmDialog } from "./ExactAlarmDialog";
import { ReminderLocationRow } from "./ReminderLocationRow";

export function ReminderSwitchCard(): ReactElement {
  const isEnabled = useSetting("remindersEnabled");
  const reminderOptions = useSetting("reminderOptions");
  const { damagedNamesStore } = useSettingsStore();
  const reminderLocation = useReminderLocation();
  const activeLocation = useActiveLocation();
  const scheduler = useReminderScheduler();
  const updateSettings = useUpdateSettings();
  const { showMessage } = useSnackbar();
  const [shouldRequestExactAlarms, setShouldRequestExactAlarms] = useState(false);

  function enableReminders(): void {
    const location = reminderLocation ?? activeLocation;
    if (location === null) {
      showMessage("Add a place first, then turn on reminders.");
      return;
    }
    void scheduler.activateReminders();
    // The default options, which the screen now shows, replace damaged ones.
    if (damagedNamesStore.getState().includes("reminderOptions")) updateSettings({ reminderOptions });
    updateSettings({ remindersEnabled: true, reminderLocationId: location.id });
    setShouldRequestExactAlarms(true);
  }

  function disableReminders(): void {
    // useReminderEffects does not synchronize after a failed load of the locations, and this switch must still work then.
    void scheduler.synchronizeReminders(null);
    updateSettings({ remindersEnabled: false });
  }

  return (
    <>
      <RowCard>
        <SwitchRow
          icon="notifications-outline"
          label="Reminders"
          description={isEnabled ? undefined : "A heads-up before the best times"}
          value={isEnabled}
          onChange={isEnabled ? disableReminders : enableReminders}
        />
        {isEnabled && <ReminderLocationRow />}
      </RowCard>
      {shouldRequestExactAlarms && <ExactAlarmDialog onClose={() => setShouldRequestExactAlarms(false)} />}
    </>
  );
}
