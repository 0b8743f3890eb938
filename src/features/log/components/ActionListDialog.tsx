import type { ComponentProps, ReactElement } from "react";
import { ScrollView, useWindowDimensions } from "react-native";

import { AppDialog } from "@/components/AppDialog";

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
      <ScrollView style={{ maxHeight }}>{children}</ScrollView>
      {lastRow}
    </AppDialog>
  );
}
