import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

export function GpsSearchingCard(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card aria-live="polite" style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="bodyStrong" style={styles.text}>
        Finding your position…
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.md },
  text: { flexShrink: 1 },
});
