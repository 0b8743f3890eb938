import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import type { NewLocation } from "@/features/locations/createLocationStore";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { formatCount } from "@/utils/formatCount";

type Props = { newLocations: readonly NewLocation[]; onSaved(): void; onDismiss(): void };

export function ImportFooter({ newLocations, onSaved, onDismiss }: Props): ReactElement {
  const { reportError } = useServices();
  const { showMessage } = useSnackbar();
  const store = useLocationStore();
  const [hasFailed, setHasFailed] = useState(false);
  const countText = formatCount(newLocations.length, "place");

  const { isRunning, runAction: saveLocations } = useExclusiveAction(async () => {
    setHasFailed(false);
    try {
      await store.addLocations(newLocations);
      showMessage(`Added ${countText}`);
      onSaved();
    } catch (error) {
      reportError(error);
      setHasFailed(true);
    }
  });

  if (newLocations.length === 0) return <Button variant="secondary" label="Close" onPress={onDismiss} />;
  return (
    <>
      {hasFailed && <ErrorText>Couldn’t save, so nothing was added. Free up some space and try again.</ErrorText>}
      <Button label={`Add ${countText}`} disabled={isRunning} onPress={saveLocations} />
    </>
  );
}
