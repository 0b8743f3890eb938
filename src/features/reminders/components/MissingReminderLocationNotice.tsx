import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useReminderLocation } from "@/features/reminders/hooks/useReminders";
import { useAreReminderSettingsDamaged } from "@/features/settings/hooks/useAreReminderSettingsDamaged";
import { useSetting } from "@/features/settings/hooks/useSettings";

/** The Reminders screen omits `onOpenReminders`. */
type Props = { onOpenReminders?(): void };

export function MissingReminderLocationNotice({ onOpenReminders }: Props): ReactElement | null {
  const isEnabled = useSetting("remindersEnabled");
  const location = useReminderLocation();
  // DamagedSettingsNotice reports a damaged `reminderLocationId`.
  const areSettingsDamaged = useAreReminderSettingsDamaged();
  if (!isEnabled || location !== null || areSettingsDamaged) return null;
  return (
    <Notice
      isError
      icon="alert-circle-outline"
      title="Reminders need a place"
      message="Moonwake couldn’t read theirs. Those already set still arrive; choose a place to get new ones."
    >
      {onOpenReminders !== undefined && (
        <Button variant="secondary" label="Set up reminders" onPress={onOpenReminders} />
      )}
    </Notice>
  );
}
