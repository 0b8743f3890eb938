import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { isNearby } from "@/features/weather/cache/snapshotIndex";
import { WindVerdictBadge } from "@/features/weather/components/WindVerdictBadge";
import { getConditionsAt } from "@/features/weather/forecast/getConditionsAt";
import { getWindVerdict, WIND_VERDICT_LABELS } from "@/features/weather/forecast/preferredWinds";
import { formatSnapshotAge } from "@/features/weather/forecast/snapshotLabels";
import { formatWind } from "@/features/weather/forecast/wind";
import { useSnapshotLabel } from "@/features/weather/hooks/useSnapshotLabel";
import { useWeatherRefresh } from "@/features/weather/hooks/useWeatherRefresh";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { isFreshAt } from "@/features/weather/WeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";

/** Whether the current wind, in the cached snapshot, is one of the location's preferred winds. */
export function CurrentWindStatus({ location }: { location: Location }): ReactElement {
  const snapshot = useWeatherSnapshot(location);
  const snapshotLabel = useSnapshotLabel(snapshot, location);
  const { status } = useWeatherRefresh([location]);
  const windUnit = useSetting("windUnit");
  const nowMs = useNowMs();
  const conditions = getConditionsAt(snapshot, nowMs, nowMs);
  const verdict = getWindVerdict(location, conditions);

  if (snapshot === null || conditions === null || verdict === "unknown") {
    return <WindVerdictBadge verdict="unknown" text={status === "refreshing" ? "Getting the wind…" : undefined} />;
  }
  const label = WIND_VERDICT_LABELS[verdict];
  const text = verdict === "calm" ? label : `${label} · ${formatWind(conditions, windUnit)}`;
  const isNearbySnapshot = isNearby(snapshot, location);
  const isUpToDate = isNearbySnapshot && isFreshAt(snapshot, nowMs);
  return (
    <View style={styles.status}>
      <View style={styles.item}>
        <WindVerdictBadge verdict={verdict} text={text} />
      </View>
      {!isUpToDate && (
        <AppText variant="footnote" color="textSecondary" style={styles.item}>
          {isNearbySnapshot ? formatSnapshotAge(snapshot, nowMs) : snapshotLabel}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  item: { flexShrink: 1 },
});
