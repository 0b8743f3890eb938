import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { AppDialog } from "@/components/AppDialog";
import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import { NameField } from "@/features/locations/components/NameField";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { parseLocationName } from "@/features/locations/parseLocationName";
import { useServices } from "@/hooks/useServices";

type Props = { location: Location; onClose(): void };

export function RenameLocationDialog({ location, onClose }: Props): ReactElement {
  const { reportError } = useServices();
  const store = useLocationStore();
  const [text, setText] = useState(location.name);
  const [hasFailed, setHasFailed] = useState(false);
  const result = parseLocationName(text);

  async function saveName(): Promise<void> {
    if (!result.ok) return;
    try {
      await store.updateLocation(location.id, { name: result.name });
      onClose();
    } catch (error) {
      reportError(error);
      setHasFailed(true);
    }
  }

  return (
    <AppDialog
      title="Rename place"
      // Only Cancel discards an edited name; a tap outside the dialog does not.
      onDismiss={text === location.name ? onClose : Keyboard.dismiss}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onClose} />
          <Button variant="text" label="Save" disabled={!result.ok} onPress={saveName} />
        </>
      }
    >
      <NameField autoFocus initialValue={location.name} onChange={setText} onSubmit={saveName} />
      {hasFailed && <ErrorText>Couldn’t save the name. Check your phone’s storage and try again.</ErrorText>}
    </AppDialog>
  );
}
