import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeContext";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";

type Props = {
  label: string;
  /** The completed part of the work, from 0 to 1. */
  fraction: number;
  onCancel(): void;
};

export function ProgressCard({ label, fraction, onCancel }: Props): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(100 * fraction);
  return (
    <Card>
      <AppText variant="bodyStrong">{label}</AppText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.border }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
