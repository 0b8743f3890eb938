import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { CONTROL_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props = {
  role: "radio" | "tab" | "checkbox";
  label: string;
  /** The accessibility label, if `label` is an abbreviation. */
  spokenLabel?: string;
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** Content above the label. */
  children?: ReactNode;
};

/** One selectable tile. */
export function Segment({ role, label, spokenLabel, isSelected, onPress, style, children }: Props): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.selectedBackground, borderColor: colors.textHighlight }
    : { backgroundColor: colors.controlBackground, borderColor: colors.controlBorder };
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-selected={role === "tab" ? isSelected : undefined}
      aria-checked={role === "tab" ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.segment, colorStyle, style]}
    >
      {children}
      <AppText
        variant="bodyStrong"
        color={isSelected ? "textHighlight" : "textSecondary"}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segment: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { textAlign: "center" },
});
