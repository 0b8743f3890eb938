import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { Card } from "./Card";

type Props = { title?: string; children: ReactNode };

/** A card that draws a divider between its children. */
export function RowCard({ title, children }: Props): ReactElement {
  const { colors } = useTheme();
  const dividerStyle = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border };
  return (
    <Card title={title} style={[styles.card, title === undefined && styles.untitledCard]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={[styles.row, index > 0 && dividerStyle]}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  untitledCard: { paddingTop: SPACING.xs },
  row: { paddingVertical: 3 },
});
