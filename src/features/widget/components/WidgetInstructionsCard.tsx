import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SPACING } from "@/theme/metrics";

const STEPS = Platform.select({
  ios: ["Touch and hold the Home Screen.", "Tap Edit (or +), then Add Widget.", "Choose Moonwake and a size."],
  default: ["Touch and hold the home screen.", "Tap Widgets.", "Choose Moonwake and a size."],
});

export function WidgetInstructionsCard(): ReactElement {
  return (
    <Card title="How to add it">
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="bodyStrong" color="accent">
            {index + 1}
          </AppText>
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
      <AppText variant="caption" color="textSecondary">
        It works without a signal for 30 days after you last open Moonwake.
        {Platform.OS === "ios" && " After about 6 days it shows each day’s periods without the countdown."}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: SPACING.md },
  stepText: { flex: 1 },
});
