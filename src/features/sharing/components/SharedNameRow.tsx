import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { AppDialog } from "@/components/AppDialog";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { NameField } from "@/features/locations/components/NameField";
import { parseLocationName } from "@/features/locations/parseLocationName";

type NameProps = { name: string; onChange(name: string): void };

/** `sharedName` is what the recipient reads. It differs from `name` if that would disclose the position. */
export function SharedNameRow({ name, sharedName, onChange }: NameProps & { sharedName: string }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        label="Name"
        description={sharedName === name ? name : `Sent as “${sharedName}”, because it gives away the position.`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NameDialog name={name} onChange={onChange} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function NameDialog({ name, onChange, onClose }: NameProps & { onClose(): void }): ReactElement {
  const [text, setText] = useState(name);
  const result = parseLocationName(text);

  function submitName(): void {
    if (!result.ok) return;
    onChange(result.name);
    onClose();
  }

  return (
    <AppDialog
      title="Name to share"
      // Only Cancel discards an edited name; a tap outside the dialog does not.
      onDismiss={text === name ? onClose : Keyboard.dismiss}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onClose} />
          <Button variant="text" label="Use name" disabled={!result.ok} onPress={submitName} />
        </>
      }
    >
      <NameField autoFocus initialValue={name} onChange={setText} onSubmit={submitName} />
      <AppText variant="caption" color="textSecondary">
        Your place isn’t renamed.
      </AppText>
    </AppDialog>
  );
}
