import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Segment } from "@/components/Segment";
import { TextField } from "@/components/TextField";
import type { FieldErrorProps } from "@/features/log/hooks/useFieldErrors";
import { useRecentSpecies } from "@/features/log/hooks/useRecentSpecies";
import { getSpeciesKey } from "@/features/log/species";
import { SPACING } from "@/theme/metrics";

const MAX_SUGGESTION_COUNT = 10;

type Props = FieldErrorProps & { value: string; onChange(species: string): void };

/** A free text field, followed by the recent species that contain the text. */
export function SpeciesField({ value, onChange, ...errorProps }: Props): ReactElement {
  const recentSpecies = useRecentSpecies();
  const typedKey = getSpeciesKey(value);
  const suggestions = recentSpecies.filter((species) => getSpeciesKey(species).includes(typedKey));
  return (
    <>
      <TextField
        label="Species"
        value={value}
        onChangeText={onChange}
        autoFocus={value === "" && recentSpecies.length === 0}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        {...errorProps}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Recent species"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((species) => (
            <Segment
              key={species}
              role="radio"
              label={species}
              isSelected={getSpeciesKey(species) === typedKey}
              onPress={() => onChange(species)}
              style={styles.suggestion}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: SPACING.sm },
  suggestion: { paddingHorizontal: SPACING.md },
});
