import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { corner: "topLeft" | "topRight" | "bottomLeft"; children: ReactNode };

/** A group of controls in a corner of the map. */
export function MapOverlay({ corner, children }: Props): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return <View style={[styles.overlay, styles[corner], surfaceStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", alignItems: "center", borderRadius: RADIUS.control, borderWidth: 1 },
  topLeft: { top: SPACING.sm, left: SPACING.sm, flexDirection: "row" },
  topRight: { top: SPACING.sm, right: SPACING.sm },
  bottomLeft: { bottom: SPACING.sm, left: SPACING.sm, flexDirection: "row" },
});
