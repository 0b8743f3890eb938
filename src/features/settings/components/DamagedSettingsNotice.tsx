import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useAreReminderSettingsDamaged } from "@/features/settings/hooks/useAreReminderSettingsDamaged";
import { useSettingsStore } from "@/features/settings/hooks/useSettings";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useStoreValue } from "@/hooks/useStoreValue";

/** The Reminders screen omits `onOpenReminders`. */
type Props = { onOpenReminders?(): void };

export function DamagedSettingsNotice({ onOpenReminders }: Props): ReactElement | null {
  const store = useSettingsStore();
  const { showFailure } = useSnackbar();
  const damagedNames = useStoreValue(store.damagedNamesStore, (names) => names);
  const affectsReminders = useAreReminderSettingsDamaged();
  if (damagedNames.length === 0) return null;

  function acceptDefaults(): void {
    store.discardDamagedSettings().catch((error: unknown) => {
      showFailure("Couldn’t save your settings. Check your phone’s storage and try again.", error);
    });
  }

  const widgetText = damagedNames.includes("widgetLocationId") ? ", also for the widget’s place" : "";
  const adviceText = affectsReminders
    ? "Reminders that were already set still arrive, until you set them up again or keep the defaults."
    : "Check your choices in Settings.";
  return (
    <Notice
      isError
      icon="alert-circle-outline"
      title="Couldn’t read some settings"
      message={`Moonwake is using its defaults${widgetText}. ${adviceText}`}
    >
      {affectsReminders && onOpenReminders !== undefined && (
        <Button variant="secondary" label="Set up reminders" onPress={onOpenReminders} />
      )}
      <Button variant="text" label="Keep defaults" onPress={acceptDefaults} />
    </Notice>
  );
}
