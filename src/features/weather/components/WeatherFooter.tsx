import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { formatSnapshotLabel } from "@/features/weather/forecast/snapshotLabels";
import { useWeatherSnapshots } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";

import { WeatherAttribution } from "./WeatherAttribution";

type Props = { locations: readonly Location[] };

/** The age, distance and attribution of the weather of `locations`. It renders nothing if none has a snapshot. */
export function WeatherFooter({ locations }: Props): ReactElement | null {
  const snapshotsById = useWeatherSnapshots(locations);
  const nowMs = useNowMs();
  const lengthUnit = useSetting("lengthUnit");
  const items = locations.flatMap((location) => {
    const snapshot = snapshotsById.get(location.id);
    return snapshot === undefined ? [] : { snapshot, position: location };
  });
  if (items.length === 0) return null;

  return (
    <View style={styles.footer}>
      <AppText variant="footnote" color="textSecondary" style={styles.label}>
        {formatSnapshotLabel(items, nowMs, lengthUnit)}
      </AppText>
      <WeatherAttribution />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1, marginTop: SPACING.sm },
});
