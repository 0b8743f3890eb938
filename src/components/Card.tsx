import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { SectionLabel } from "./SectionLabel";
import { TranslucentFill } from "./TranslucentFill";

type Props = ViewProps & {
  title?: string;
  /** Draws the accent border that marks the main card of a screen. */
  isHighlighted?: boolean;
};

export function Card({ title, isHighlighted = false, style, children, ...viewProps }: Props): ReactElement {
  const { colors } = useTheme();
  const borderColor = isHighlighted ? colors.accentBorder : colors.border;
  return (
    <View style={[styles.card, { borderColor }, style]} {...viewProps}>
      <TranslucentFill color="surface" />
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACING.md, gap: SPACING.sm, overflow: "hidden" },
});
