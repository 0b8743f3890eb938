import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { BrandMark } from "@/components/BrandMark";
import { Card } from "@/components/Card";
import { useServices } from "@/hooks/useServices";
import { SPACING } from "@/theme/metrics";

export function VersionCard(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Card isHighlighted style={styles.card}>
      <BrandMark size={72} />
      <AppText variant="title" color="accent">
        MOONWAKE
      </AppText>
      <AppText variant="caption" color="textSecondary">
        Version {appVersion}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: SPACING.lg },
});
