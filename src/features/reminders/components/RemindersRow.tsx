import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { useLastReminderDate } from "@/features/reminders/hooks/useReminders";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { formatDate } from "@/utils/formatDate";

export function RemindersRow({ onPress }: { onPress(): void }): ReactElement {
  const isEnabled = useSetting("remindersEnabled");
  const lastDate = useLastReminderDate();
  const scheduleText = lastDate === null ? "None set" : `Through ${formatDate(lastDate, "monthDay")}`;
  return (
    <ListRow
      icon="notifications-outline"
      label="Reminders"
      value={isEnabled ? scheduleText : "Off"}
      onPress={onPress}
    />
  );
}
