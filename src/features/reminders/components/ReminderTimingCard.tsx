import type { ReactElement } from "react";

import { ChoiceRow } from "@/components/ChoiceRow";
import { RowCard } from "@/components/RowCard";
import { SwitchRow } from "@/components/SwitchRow";
import { useReminderOptions } from "@/features/reminders/hooks/useReminders";
import { SHOOTING_KINDS, TIDE_KINDS } from "@/features/reminders/reminderKinds";
import { LEAD_MINUTES_VALUES, MIN_ACTIVITY_INDEX_VALUES } from "@/features/settings/ReminderOptions";

const LEAD_CHOICES = LEAD_MINUTES_VALUES.map((value) => ({
  value,
  name: value === 0 ? "At the time" : `${value} minutes`,
}));

const MIN_INDEX_CHOICES = MIN_ACTIVITY_INDEX_VALUES.map((value) => ({
  value,
  name: value === 1 ? "Any" : `${value} or more`,
}));

export function ReminderTimingCard(): ReactElement {
  const [options, updateOptions] = useReminderOptions();
  const hasShootingKind = options.kinds.some((kind) => SHOOTING_KINDS.includes(kind));
  const hasTideKind = options.kinds.some((kind) => TIDE_KINDS.includes(kind));
  return (
    <RowCard title="When">
      <ChoiceRow
        icon="timer-outline"
        label="How long before"
        choices={LEAD_CHOICES}
        value={options.leadMinutes}
        onChange={(leadMinutes) => updateOptions({ leadMinutes })}
      />
      <ChoiceRow
        icon="star-outline"
        label="Minimum stars"
        description={hasShootingKind ? "Never skips shooting hours" : undefined}
        choices={MIN_INDEX_CHOICES}
        value={options.minActivityIndex}
        onChange={(minActivityIndex) => updateOptions({ minActivityIndex })}
      />
      <SwitchRow
        icon="contrast-outline"
        label="Daylight only"
        description={`Skips ${hasTideKind ? "periods and tides" : "periods"} in the dark`}
        value={options.isDaylightOnly}
        onChange={(isDaylightOnly) => updateOptions({ isDaylightOnly })}
      />
    </RowCard>
  );
}
