import type { ReactElement } from "react";

import { Icon, type IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { RowCard } from "@/components/RowCard";
import { useReminderOptions } from "@/features/reminders/hooks/useReminders";
import { isKindAvailable, type ReminderLocation } from "@/features/reminders/reminderKinds";
import { REMINDER_KINDS, type ReminderKind } from "@/features/settings/ReminderOptions";

const KIND_ROWS: Record<ReminderKind, { icon: IconName; label: string }> = {
  major: { icon: "moon", label: "Majors" },
  minor: { icon: "moon-outline", label: "Minors" },
  civilDawn: { icon: "sunny-outline", label: "First light" },
  shootingStart: { icon: "play-circle-outline", label: "Shooting hours start" },
  shootingEnd: { icon: "stop-circle-outline", label: "Shooting hours end" },
  highTide: { icon: "water", label: "High tide" },
  lowTide: { icon: "water-outline", label: "Low tide" },
};

/** Offers the kinds that `location` has. A chosen kind stays listed, so that it can always be turned off. */
export function ReminderKindsCard({ location }: { location: ReminderLocation }): ReactElement {
  const [{ kinds }, updateOptions] = useReminderOptions();
  const listedKinds = REMINDER_KINDS.filter((kind) => kinds.includes(kind) || isKindAvailable(kind, location));

  function toggleKind(kind: ReminderKind): void {
    updateOptions({ kinds: kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind] });
  }

  return (
    <RowCard title="Remind me of">
      {listedKinds.map((kind) => (
        <ListRow
          key={kind}
          {...KIND_ROWS[kind]}
          role="checkbox"
          aria-checked={kinds.includes(kind)}
          description={isKindAvailable(kind, location) ? undefined : "Not set up for this place"}
          accessory={
            kinds.includes(kind) ? (
              <Icon name="checkbox" size={24} />
            ) : (
              <Icon name="square-outline" size={24} color="textSecondary" />
            )
          }
          onPress={() => toggleKind(kind)}
        />
      ))}
    </RowCard>
  );
}
