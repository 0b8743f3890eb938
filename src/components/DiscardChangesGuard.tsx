import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { ConfirmDialog } from "./ConfirmDialog";

type Props = { hasChanges: boolean };

/** Asks before any navigation removes the screen: the Back button, Android Back, the iOS swipe or a link. */
export function DiscardChangesGuard({ hasChanges }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  if (pendingAction === null) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={() => setPendingAction(null)}
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
    />
  );
}
