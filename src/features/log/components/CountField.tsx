import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorText } from "@/components/ErrorText";
import { IconButton } from "@/components/IconButton";
import { TextField } from "@/components/TextField";
import { parseCount } from "@/features/log/editing/entryDraft";
import type { FieldErrorProps } from "@/features/log/hooks/useFieldErrors";
import { MAX_ANIMAL_COUNT } from "@/features/log/Trip";
import { SPACING } from "@/theme/metrics";

type Props = FieldErrorProps & { text: string; onChange(text: string): void };

export function CountField({ text, errorMessage, onChange, onBlur }: Props): ReactElement {
  const count = parseCount(text) ?? 0;
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <TextField
          label="Count"
          value={text}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={errorMessage !== undefined}
          keyboardType="number-pad"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton icon="remove" label="One fewer" disabled={count <= 1} onPress={() => onChange(String(count - 1))} />
        <IconButton
          icon="add"
          label="One more"
          disabled={count >= MAX_ANIMAL_COUNT}
          onPress={() => onChange(String(count + 1))}
        />
      </View>
      {errorMessage !== undefined && <ErrorText>{errorMessage}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.xs },
  input: { flex: 1 },
});
