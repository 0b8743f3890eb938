import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { AppDialog } from "@/components/AppDialog";
import { SPACING } from "@/theme/metrics";

const LIST_HEIGHT_FRACTION = 0.42;

type Props = ComponentProps<typeof AppDialog> & {
  /** Stays visible below the scrolling `children`. */
  lastRow: ReactElement;
};

/** A dialog whose rows each act on one tap. */
export function ActionListDialog({ lastRow, children, ...dialogProps }: Props): ReactElement {
  const maxHeight = useWindowDimensions().height * LIST_HEIGHT_FRACTION;
  return (
    <AppDialog {...dialogProps}>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.rows}>
        {children}
      </ScrollView>
      {lastRow}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs },
});
