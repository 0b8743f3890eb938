import { type ReactElement, type RefObject, useEffect, useState } from "react";
import { Keyboard, type ScrollView } from "react-native";

import { TextField } from "@/components/TextField";
import type { FieldErrorProps } from "@/features/log/hooks/useFieldErrors";

type Props = FieldErrorProps & {
  value: string;
  /** The scroll view that this field ends. */
  scrollViewRef: RefObject<ScrollView | null>;
  onChange(note: string): void;
};

/** Scrolls itself above the keyboard, which iOS does only for a single-line field. */
export function NoteField({ value, scrollViewRef, errorMessage, onChange, onBlur }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    const scrollToField = (): void => scrollViewRef.current?.scrollToEnd();
    // The keyboard can already be open for another field.
    scrollToField();
    const subscription = Keyboard.addListener("keyboardDidShow", scrollToField);
    return () => subscription.remove();
  }, [isFocused, scrollViewRef]);

  return (
    <TextField
      label="Note"
      multiline
      value={value}
      errorMessage={errorMessage}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        onBlur();
      }}
    />
  );
}
