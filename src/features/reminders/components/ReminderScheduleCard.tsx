import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { useUpcomingReminders } from "@/features/reminders/hooks/useReminders";
import { PLAN_DAY_COUNT } from "@/features/reminders/planReminders";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { formatDate } from "@/utils/formatDate";
import { formatDateTime } from "@/utils/formatDateTime";

export function ReminderScheduleCard({ timeZone }: { timeZone: string }): ReactElement {
  const timeFormat = useTimeFormat(timeZone);
  const reminders = useUpcomingReminders();
  const nextReminder = reminders.at(0);
  const lastReminder = reminders.at(-1);
  if (nextReminder === undefined || lastReminder === undefined) {
    return (
      <Notice
        icon="notifications-off-outline"
        title={`None in the next ${PLAN_DAY_COUNT} days`}
        message="Nothing matches. Change the choices below to get reminders."
      />
    );
  }
  return (
    <Card isHighlighted title={`Next · ${formatDateTime(nextReminder.triggerMs, timeFormat)}`}>
      <View>
        <AppText variant="headline" color="textHighlight">
          {nextReminder.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {nextReminder.body}
        </AppText>
      </View>
      <View>
        <AppText variant="bodyStrong">Set through {formatDate(lastReminder.date, "weekdayMonthDay")}</AppText>
        <AppText variant="caption" color="textSecondary">
          Open Moonwake before then to keep them coming. No signal needed.
        </AppText>
      </View>
    </Card>
  );
}
