import type { ReactElement } from "react";

import { CONTROL_MAX_FONT_SCALE } from "@/theme/metrics";

import { AppDialog } from "./AppDialog";
import { AppText } from "./AppText";
import { Button } from "./Button";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
};

/** Asks before a destructive action. It is open while it is mounted. */
export function ConfirmDialog(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = "Cancel", onConfirm, onCancel } = props;
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="text" label={cancelLabel} onPress={onCancel} />
          <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      <AppText color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {message}
      </AppText>
    </AppDialog>
  );
}
