import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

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
  /** Set inside `SegmentedControl`, whose track draws the outline of the unselected segments. */
  isInTrack?: boolean;
  /** Content above the label. */
  children?: ReactNode;
};

const TRACK_INSET = 3;

/** One selectable tile. */
export function Segment({
  role,
  label,
  spokenLabel,
  isSelected,
  onPress,
  style,
  isInTrack,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.selectedBackground, borderColor: colors.accent };
  const tileStyle = { backgroundColor: colors.controlBackground, borderColor: colors.controlBorder };
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-selected={role === "tab" ? isSelected : undefined}
      aria-checked={role === "tab" ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.segment, style]}
    >
      {(isSelected || !isInTrack) && (
        <View style={[styles.fill, isInTrack && styles.insetFill, isSelected ? selectedStyle : tileStyle]} />
      )}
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
    alignItems: "center",
    justifyContent: "center",
  },
  fill: { position: "absolute", inset: 0, borderRadius: RADIUS.control, borderWidth: 1 },
  insetFill: { inset: TRACK_INSET, borderRadius: RADIUS.control - TRACK_INSET },
  label: { textAlign: "center", fontSize: 14 },
});
