import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";

type Props = { label: string; children: ReactNode };

export function LabeledControl({ label, children }: Props): ReactElement {
  return (
    <View style={styles.control}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.xs },
});
