import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CARD_GAP, SCREEN_PADDING } from "@/theme/metrics";

type Props = {
  /** The share of the screen's content width that each child needs, in dp at a font scale of 1. */
  minColumnWidth: number;
  children: [ReactElement, ReactElement];
};

/** Two equal columns, which stack on a narrow screen or with large text. */
export function Columns({ minColumnWidth, children: [firstChild, secondChild] }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = (width - 2 * SCREEN_PADDING - CARD_GAP) / 2 >= minColumnWidth * fontScale;
  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      <View style={isSideBySide && styles.column}>{firstChild}</View>
      <View style={isSideBySide && styles.column}>{secondChild}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: CARD_GAP },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
