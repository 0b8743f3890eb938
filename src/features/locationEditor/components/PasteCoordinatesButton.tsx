import { type ReactElement, useState } from "react";

import { AppDialog } from "@/components/AppDialog";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import type { ParsedPosition } from "@/features/coordinates/CoordinatesResult";
import { parseCoordinates } from "@/features/coordinates/parseCoordinates";
import { PASTE_ERROR_MESSAGES } from "@/features/locationEditor/inputErrorMessages";
import { useServices } from "@/hooks/useServices";
import { CONTROL_MAX_FONT_SCALE } from "@/theme/metrics";

type Props = { onPaste(position: ParsedPosition): void };

/** An error opens a dialog, because text below the last control of a form can be outside the viewport. */
export function PasteCoordinatesButton({ onPaste }: Props): ReactElement {
  const { clipboard, haptics, reportError } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const dismissError = (): void => setErrorMessage(null);

  async function pasteCoordinates(): Promise<void> {
    try {
      const result = parseCoordinates(await clipboard.readText());
      if (!result.ok) return setErrorMessage(PASTE_ERROR_MESSAGES[result.errorCode]);
      haptics.playSelection();
      onPaste(result);
    } catch (error) {
      reportError(error);
      setErrorMessage("Moonwake couldn’t read the clipboard. Try again, or type the coordinates.");
    }
  }

  return (
    <>
      <Button variant="secondary" icon="clipboard-outline" label="Paste coordinates" onPress={pasteCoordinates} />
      {errorMessage !== null && (
        <AppDialog
          title="Couldn’t paste"
          onDismiss={dismissError}
          actions={<Button variant="text" label="OK" onPress={dismissError} />}
        >
          <AppText color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {errorMessage}
          </AppText>
        </AppDialog>
      )}
    </>
  );
}
