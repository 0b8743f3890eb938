import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { type Choice, ChoiceDialog } from "@/components/ChoiceDialog";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

/** A null `value` selects everything. */
export type FilterChoice = Choice<string | null>;

type Props = {
  title: string;
  choices: readonly FilterChoice[];
  selectedChoice: FilterChoice;
  onSelect(choice: FilterChoice): void;
};

export function FilterButton({ title, choices, selectedChoice, onSelect }: Props): ReactElement {
  const { colors } = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const borderColor = selectedChoice.value === null ? colors.border : colors.accentBorder;
  return (
    <>
      <Touchable
        aria-label={`${title}: ${selectedChoice.name}`}
        onPress={() => setIsDialogOpen(true)}
        style={[styles.button, { backgroundColor: colors.inputBackground, borderColor }]}
      >
        <AppText style={styles.label}>{selectedChoice.name}</AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isDialogOpen && (
        <ChoiceDialog
          title={title}
          choices={choices}
          selectedValue={selectedChoice.value}
          onSelect={(value) => onSelect(choices.find((choice) => choice.value === value) ?? selectedChoice)}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flex: 1 },
});
