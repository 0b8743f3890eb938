import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** Draws one row's part of the border of a card, because the rows of a virtualized list have no common parent. */
export function RowFrame({ isFirst, isLast, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last, { borderColor: colors.border }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderTopWidth: 0, overflow: "hidden" },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.control, borderTopRightRadius: RADIUS.control },
  last: { borderBottomLeftRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
});
