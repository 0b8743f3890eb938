import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { useReminderLocation, useUpcomingReminders } from "@/features/reminders/hooks/useReminders";
import { useAreReminderSettingsDamaged } from "@/features/settings/hooks/useAreReminderSettingsDamaged";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { formatDate } from "@/utils/formatDate";

function useStatusText(): string {
  const isEnabled = useSetting("remindersEnabled");
  const areSettingsDamaged = useAreReminderSettingsDamaged();
  const location = useReminderLocation();
  const lastReminder = useUpcomingReminders().at(-1);
  if (areSettingsDamaged) return "Set up again";
  if (!isEnabled) return "Off";
  if (location === null) return "Choose a place";
  return lastReminder === undefined ? "None set" : `Through ${formatDate(lastReminder.date, "monthDay")}`;
}

export function RemindersRow({ onPress }: { onPress(): void }): ReactElement {
  return <ListRow icon="notifications-outline" label="Reminders" value={useStatusText()} onPress={onPress} />;
}
