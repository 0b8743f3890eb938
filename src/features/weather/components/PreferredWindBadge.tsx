import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SPACING } from "@/theme/metrics";

export const PREFERRED_WIND_LABEL = "Good wind";

export function PreferredWindBadge({ text = PREFERRED_WIND_LABEL }: { text?: string }): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name="checkmark-circle" size={14} color="wind" />
      <AppText variant="footnote" color="wind" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flexShrink: 1, fontWeight: "700" },
});
