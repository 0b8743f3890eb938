import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, type Ref, useEffect, useEffectEvent, useState } from "react";
import { Keyboard, type ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { DiscardChangesGuard } from "@/components/DiscardChangesGuard";
import { ErrorText } from "@/components/ErrorText";
import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { getSaveErrorMessage } from "@/features/log/editing/errorMessages";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { SPACING } from "@/theme/metrics";

type Props<Fields> = {
  overline: string;
  title: string;
  hasChanges: boolean;
  /** Null while the form has an error. */
  fields: Fields | null;
  onSave(fields: Fields): Promise<unknown>;
  /** Called instead of `onSave` while `fields` is null. */
  onInvalidSave(): void;
  onDelete?(): Promise<unknown>;
  /** Leaves the screen after a successful save or deletion. */
  onFinish(): void;
  scrollViewRef: Ref<ScrollView>;
  children: ReactNode;
};

/** The scaffold of a form: Save, the reason for a failed save, and the question before changes are discarded. */
export function EditorLayout<Fields>(props: Props<Fields>): ReactElement {
  const { overline, title, hasChanges, fields, onSave, onInvalidSave, onDelete, onFinish, children } = props;
  const navigation = useNavigation();
  const { reportError } = useServices();
  const { dismissMessage } = useSnackbar();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isFinished, setIsFinished] = useState(false);

  // A snackbar would cover Save, and its Undo would change the data that this form is editing.
  useEffect(dismissMessage, [dismissMessage]);

  // An effect runs after the render that turns the guard off.
  const leaveScreen = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  const { isRunning, runAction: commitChange } = useExclusiveAction(async (writeChange: () => Promise<unknown>) => {
    try {
      await writeChange();
      setIsFinished(true);
    } catch (error) {
      reportError(error);
      setFailureMessage(getSaveErrorMessage(error));
    }
  });

  async function saveFields(): Promise<void> {
    Keyboard.dismiss();
    setHasTriedToSave(true);
    setFailureMessage(null);
    if (fields === null) onInvalidSave();
    else await commitChange(() => onSave(fields));
  }

  const deleteButton = onDelete && (
    <IconButton icon="trash-outline" label="Delete" onPress={() => commitChange(onDelete)} />
  );
  const footer = (
    <View style={styles.footer}>
      {hasTriedToSave && fields === null && <ErrorText>Not saved yet. Check the marked fields.</ErrorText>}
      {failureMessage !== null && <ErrorText>{failureMessage}</ErrorText>}
      <Button label="Save" disabled={isRunning || isFinished} onPress={saveFields} />
    </View>
  );
  return (
    <ScreenLayout
      header={<ScreenHeader overline={overline} title={title} onBack={navigation.goBack} actions={deleteButton} />}
      footer={footer}
      scrollViewRef={props.scrollViewRef}
    >
      {children}
      <DiscardChangesGuard hasChanges={hasChanges && !isFinished} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
});
