import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { RADIUS, SCREEN_PADDING, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { AppText } from "./AppText";
import { useDialogRegistration } from "./DialogUnderlay";
import { TapShield, useBlockTaps } from "./TapShield";

type Props = { title: string; onDismiss(): void; actions: ReactNode; children: ReactNode };

/** A dialog that is open while it is mounted and stays above the keyboard. Android Back dismisses it. */
export function AppDialog({ title, onDismiss, actions, children }: Props): ReactElement {
  const { colors } = useTheme();
  const blockTaps = useBlockTaps();
  useDialogRegistration();
  // The cleanup runs in the commit that removes the dialog.
  useLayoutEffect(() => blockTaps, [blockTaps]);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <TapShield isInitiallyShielded>
            <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { borderColor: colors.controlBorder }]}>
              <View style={styles.body}>
                <AppText role="heading" variant="headline" color="textHighlight">
                  {title}
                </AppText>
                {children}
              </View>
              <View style={styles.actions}>{actions}</View>
            </Dialog>
          </TapShield>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { borderRadius: RADIUS.card, borderWidth: 1, marginHorizontal: SCREEN_PADDING },
  body: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACING.sm, padding: SPACING.md },
});
