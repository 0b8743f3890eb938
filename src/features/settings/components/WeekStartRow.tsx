import { type ReactElement, useState } from "react";

import { ChoiceDialog } from "@/components/ChoiceDialog";
import { ListRow } from "@/components/ListRow";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";

const LABEL = "Week starts on";
const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

export function WeekStartRow(): ReactElement {
  const weekStart = useSetting("weekStart");
  const updateSettings = useUpdateSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-outline"
        label={LABEL}
        value={WEEKDAY_NAMES[weekStart]}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ChoiceDialog
          title={LABEL}
          choices={WEEKDAY_NAMES.map((name, weekday) => ({ value: weekday, name }))}
          selectedValue={weekStart}
          onSelect={(weekday) => updateSettings({ weekStart: weekday })}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
