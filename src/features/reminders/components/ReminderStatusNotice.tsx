import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ExactAlarmNotice } from "@/components/ExactAlarmNotice";
import { Notice } from "@/components/Notice";
import { useReminderLocation, useReminderScheduler } from "@/features/reminders/hooks/useReminders";
import { useOpenSystemSettings } from "@/hooks/useOpenSystemSettings";
import { useStoreValue } from "@/hooks/useStoreValue";

import { EXACT_ALARM_EXPLANATION } from "./ExactAlarmDialog";
import { MissingReminderLocationNotice } from "./MissingReminderLocationNotice";
import { ReminderScheduleCard } from "./ReminderScheduleCard";
import { UnavailableKindsNotice } from "./UnavailableKindsNotice";

export function ReminderStatusNotice(): ReactElement | null {
  const location = useReminderLocation();
  const scheduler = useReminderScheduler();
  const status = useStoreValue(scheduler, (state) => state);
  const openSystemSettings = useOpenSystemSettings();

  if (location === null) return <MissingReminderLocationNotice />;
  switch (status.state) {
    case "idle":
      return null;
    case "scheduled":
      return (
        <>
          <UnavailableKindsNotice />
          <ExactAlarmNotice title="Reminders may arrive late" message={EXACT_ALARM_EXPLANATION} />
          <ReminderScheduleCard timeZone={location.timeZone} />
        </>
      );
    case "permissionMissing":
      return (
        <Notice
          isError
          icon="notifications-off-outline"
          title="Notifications are off"
          message="You won’t get reminders until you allow notifications for Moonwake."
        >
          {status.canPrompt ? (
            <Button variant="secondary" label="Allow" onPress={scheduler.activateReminders} />
          ) : (
            <Button variant="secondary" label="Open settings" onPress={openSystemSettings} />
          )}
        </Notice>
      );
    case "failed":
      return (
        <Notice
          isError
          icon="alert-circle-outline"
          title="Reminders aren’t set"
          message="Your phone didn’t accept all of them. Try again."
        >
          <Button variant="secondary" label="Retry" onPress={scheduler.activateReminders} />
        </Notice>
      );
  }
}
