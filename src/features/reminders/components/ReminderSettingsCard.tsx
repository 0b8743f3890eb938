import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { SwitchRow } from "@/components/SwitchRow";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import { useReminderLocation, useReminderScheduler } from "@/features/reminders/hooks/useReminders";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useSnackbar } from "@/hooks/useSnackbar";

import { ReminderLocationRow } from "./ReminderLocationRow";
import { ReminderOptionControls } from "./ReminderOptionControls";
import { ReminderStatusNotice } from "./ReminderStatusNotice";

export function ReminderSettingsCard(): ReactElement {
  const isEnabled = useSetting("remindersEnabled");
  const reminderLocation = useReminderLocation();
  const activeLocation = useActiveLocation();
  const scheduler = useReminderScheduler();
  const updateSettings = useUpdateSettings();
  const { showMessage } = useSnackbar();

  function enableReminders(): void {
    const location = reminderLocation ?? activeLocation;
    if (location === null) {
      showMessage("Add a place first, then turn on reminders.");
      return;
    }
    void scheduler.activateReminders();
    updateSettings({ remindersEnabled: true, reminderLocationId: location.id });
  }

  function disableReminders(): void {
    // useReminderEffects does not synchronize after a failed load of the locations, and this switch must still work then.
    void scheduler.synchronizeReminders(null);
    updateSettings({ remindersEnabled: false });
  }

  return (
    <Card>
      <SwitchRow
        label="Reminders"
        description="A heads-up before the best times"
        value={isEnabled}
        onChange={isEnabled ? disableReminders : enableReminders}
      />
      {isEnabled && (
        <>
          <ReminderStatusNotice />
          <ReminderLocationRow />
          <ReminderOptionControls />
        </>
      )}
    </Card>
  );
}
