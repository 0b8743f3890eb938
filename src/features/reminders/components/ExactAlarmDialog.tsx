import type { ReactElement } from "react";

import { AppDialog } from "@/components/AppDialog";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useReminderScheduler } from "@/features/reminders/hooks/useReminders";
import { useExactAlarmPermission } from "@/hooks/useExactAlarmPermission";
import { useStoreValue } from "@/hooks/useStoreValue";
import { CONTROL_MAX_FONT_SCALE } from "@/theme/metrics";

export const EXACT_ALARM_EXPLANATION =
  "Android can hold a reminder for up to an hour unless you allow “Alarms & reminders” for Moonwake.";

/** Opens once the notification prompt has been accepted, if the permission for exact alarms is missing. */
export function ExactAlarmDialog({ onClose }: { onClose(): void }): ReactElement | null {
  const { isMissing, openSettings } = useExactAlarmPermission();
  const isScheduled = useStoreValue(useReminderScheduler(), ({ state }) => state === "scheduled");
  if (!isMissing || !isScheduled) return null;

  function continueToSettings(): void {
    onClose();
    openSettings();
  }

  return (
    <AppDialog
      title="Get reminders on time"
      onDismiss={onClose}
      actions={
        <>
          <Button variant="text" label="Not now" onPress={onClose} />
          <Button label="Continue" onPress={continueToSettings} />
        </>
      }
    >
      <AppText color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {EXACT_ALARM_EXPLANATION}
      </AppText>
    </AppDialog>
  );
}
