import { type ReactElement, useState } from "react";

import { TextField } from "@/components/TextField";
import { MAX_NAME_LENGTH, type NameErrorCode, parseLocationName } from "@/features/locations/parseLocationName";

const NAME_ERROR_MESSAGES: Record<NameErrorCode, string> = {
  nameRequired: "Enter a name.",
  nameTooLong: `A name can have up to ${MAX_NAME_LENGTH} characters.`,
};

type Props = { initialValue: string; onChange(value: string): void; autoFocus?: boolean; onSubmit?(): void };

/** Holds its own text, because a value that passes through a dialog's portal arrives late and moves the cursor. */
export function NameField({ initialValue, onChange, autoFocus, onSubmit }: Props): ReactElement {
  const [editedValue, setEditedValue] = useState<string | null>(null);
  const value = editedValue ?? initialValue;
  const result = parseLocationName(value);
  const showsError = !result.ok && (editedValue !== null || value !== "");
  // There is no maxLength: it counts UTF-16 code units, and truncates pasted text without a message.
  return (
    <TextField
      label="Name"
      value={value}
      onChangeText={(text) => {
        setEditedValue(text);
        onChange(text);
      }}
      errorMessage={showsError ? NAME_ERROR_MESSAGES[result.errorCode] : undefined}
      autoFocus={autoFocus}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
