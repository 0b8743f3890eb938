import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";

import { AppDialog } from "@/components/AppDialog";
import { Button } from "@/components/Button";

const LIST_HEIGHT_FRACTION = 0.38;

type Props = {
  title: string;
  dismissLabel: string;
  onDismiss(): void;
  /** Stays visible below the scrolling `children`. */
  lastRow: ReactElement;
  children: ReactNode;
};

/** A dialog whose rows each act on one tap. */
export function ActionListDialog({ title, dismissLabel, onDismiss, lastRow, children }: Props): ReactElement {
  const maxHeight = useWindowDimensions().height * LIST_HEIGHT_FRACTION;
  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={<Button variant="text" label={dismissLabel} onPress={onDismiss} />}
    >
      <ScrollView style={{ maxHeight }}>{children}</ScrollView>
      {lastRow}
    </AppDialog>
  );
}
