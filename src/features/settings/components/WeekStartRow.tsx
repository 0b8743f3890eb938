import type { ReactElement } from "react";

import { ChoiceRow } from "@/components/ChoiceRow";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";

const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
const CHOICES = WEEKDAY_NAMES.map((name, weekday) => ({ value: weekday, name }));

export function WeekStartRow(): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceRow
      icon="calendar-outline"
      label="Week starts on"
      choices={CHOICES}
      value={useSetting("weekStart")}
      onChange={(weekStart) => updateSettings({ weekStart })}
    />
  );
}
