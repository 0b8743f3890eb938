import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { WrappingColumn } from "@/components/WrappingColumn";
import { SPACING } from "@/theme/metrics";

const DEFAULT_MIN_TEXT_WIDTH = 140;

type Props = { trailing: ReactNode; minTextWidth?: number; children: ReactNode };

/** A text column with a value at the end of the row. With large text, the value moves to its own line. */
export function SplitRow({ trailing, minTextWidth = DEFAULT_MIN_TEXT_WIDTH, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <WrappingColumn minWidth={minTextWidth}>{children}</WrappingColumn>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
});
