import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";

type Props = { label: string; value: string; note?: string };

/** A label and its value, which a screen reader reads as one item. The value wraps if both do not fit a line. */
export function DetailRow({ label, value, note }: Props): ReactElement {
  return (
    <View accessible aria-label={note === undefined ? `${label}: ${value}` : `${label}: ${value}. ${note}`}>
      <View style={styles.row}>
        <AppText color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" style={styles.value}>
          {value}
        </AppText>
      </View>
      {note !== undefined && (
        <AppText variant="footnote" color="textSecondary">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xs },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
});
