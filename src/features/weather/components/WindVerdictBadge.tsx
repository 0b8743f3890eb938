import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { WIND_VERDICT_LABELS, type WindVerdict } from "@/features/weather/forecast/preferredWinds";
import { SPACING } from "@/theme/metrics";

const ICONS: Record<WindVerdict, IconName> = {
  good: "checkmark-circle",
  wrong: "close-circle-outline",
  calm: "remove-circle-outline",
  unknown: "help-circle-outline",
  noPreference: "ellipse-outline",
};

type Props = { verdict: WindVerdict; text?: string };

export function WindVerdictBadge({ verdict, text = WIND_VERDICT_LABELS[verdict] }: Props): ReactElement {
  const isGood = verdict === "good";
  const color = isGood ? "wind" : "textSecondary";
  return (
    <View style={styles.badge}>
      <Icon name={ICONS[verdict]} size={14} color={color} />
      <AppText variant="footnote" color={color} style={[styles.text, isGood && styles.goodText]}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flexShrink: 1 },
  goodText: { fontWeight: "700" },
});
