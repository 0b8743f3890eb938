import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { COMPACT_MAX_FONT_SCALE } from "@/theme/metrics";

type Props = {
  timeText: string;
  zoneText: string | null;
  stepIndex: number;
  stepCount: number;
  onChange(stepIndex: number): void;
};

export function HourStepper({ timeText, zoneText, stepIndex, stepCount, onChange }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous hour"
        disabled={stepIndex === 0}
        onPress={() => onChange(stepIndex - 1)}
      />
      <View style={styles.label}>
        <AppText variant="value" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {timeText}
        </AppText>
        {zoneText !== null && (
          <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {zoneText}
          </AppText>
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next hour"
        disabled={stepIndex === stepCount - 1}
        onPress={() => onChange(stepIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1, alignItems: "center" },
});
