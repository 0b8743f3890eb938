import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { formatSnapshotAge } from "@/features/weather/forecast/snapshotLabels";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";

import { WeatherAttribution } from "./WeatherAttribution";

export function ForecastFooter({ snapshot }: { snapshot: WeatherSnapshot }): ReactElement {
  const nowMs = useNowMs();
  return (
    <View style={styles.footer}>
      <AppText variant="footnote" color="textSecondary">
        {formatSnapshotAge(snapshot, nowMs)}
      </AppText>
      <WeatherAttribution />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.md,
  },
});
