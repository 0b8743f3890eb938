import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useSnackbar, useSnackbarMessage } from "@/hooks/useSnackbar";
import { RADIUS, TAB_BAR_HEIGHT } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

/** Shows the current snackbar message over every screen, above the tab bar. */
export function SnackbarHost(): ReactElement | null {
  const { colors } = useTheme();
  const message = useSnackbarMessage();
  const { dismissMessage } = useSnackbar();
  // On Android the snackbar is a live region.
  useAnnouncement(Platform.OS === "ios" && message !== null ? message.text : null);
  if (message === null) return null;
  return (
    <Snackbar
      key={message.text}
      visible
      onDismiss={dismissMessage}
      action={message.button ?? { label: "OK" }}
      wrapperStyle={styles.wrapper}
      style={[styles.snackbar, { borderColor: colors.accentBorder }]}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT },
  snackbar: { borderRadius: RADIUS.control, borderWidth: 1 },
});
