import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { WindVerdictBadge } from "@/features/weather/components/WindVerdictBadge";
import { getConditionsAt } from "@/features/weather/forecast/getConditionsAt";
import { getWindVerdict, WIND_VERDICT_LABELS } from "@/features/weather/forecast/preferredWinds";
import { formatWind } from "@/features/weather/forecast/wind";
import { useSnapshotLabel } from "@/features/weather/hooks/useSnapshotLabel";
import { useWeatherRefresh } from "@/features/weather/hooks/useWeatherRefresh";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";

/** Whether the current wind, in the cached snapshot, is one of the location's preferred winds. */
export function CurrentWindStatus({ location }: { location: Location }): ReactElement {
  const snapshot = useWeatherSnapshot(location);
  const snapshotLabel = useSnapshotLabel(snapshot, location);
  const { status } = useWeatherRefresh([location]);
  const windUnit = useSetting("windUnit");
  const nowMs = useNowMs();
  const conditions = getConditionsAt(snapshot, nowMs, nowMs);
  const verdict = getWindVerdict(location, conditions);

  if (conditions === null || verdict === "unknown") {
    return <WindVerdictBadge verdict="unknown" text={status === "refreshing" ? "Getting the wind…" : undefined} />;
  }
  const label = WIND_VERDICT_LABELS[verdict];
  const text = verdict === "calm" ? label : `${label} · ${formatWind(conditions, windUnit)}`;
  return (
    <View>
      <WindVerdictBadge verdict={verdict} text={text} />
      <AppText variant="footnote" color="textSecondary">
        {snapshotLabel}
      </AppText>
    </View>
  );
}
