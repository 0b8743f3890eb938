import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import {
  useLastReminderDate,
  useReminderLocation,
  useReminderScheduler,
} from "@/features/reminders/hooks/useReminders";
import { PLAN_DAY_COUNT } from "@/features/reminders/planReminders";
import { useOpenSystemSettings } from "@/hooks/useOpenSystemSettings";
import { useStoreValue } from "@/hooks/useStoreValue";
import { formatDate } from "@/utils/formatDate";

export function ReminderStatusNotice(): ReactElement | null {
  const location = useReminderLocation();
  const scheduler = useReminderScheduler();
  const status = useStoreValue(scheduler, (state) => state);
  const openSystemSettings = useOpenSystemSettings();

  if (location === null) {
    return <Notice isError icon="alert-circle-outline" title="Reminders need a place" message="Choose one below." />;
  }
  switch (status.state) {
    case "idle":
      return null;
    case "scheduled":
      return <ScheduleNotice />;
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

function ScheduleNotice(): ReactElement {
  const lastDate = useLastReminderDate();
  if (lastDate === null) {
    return (
      <Notice
        icon="notifications-off-outline"
        title={`None in the next ${PLAN_DAY_COUNT} days`}
        message="Nothing matches. Change the choices below to get reminders."
      />
    );
  }
  return (
    <Notice
      icon="notifications-outline"
      title={`Set through ${formatDate(lastDate, "weekdayMonthDay")}`}
      message="Open Moonwake before then to keep them coming. No signal needed."
    />
  );
}
