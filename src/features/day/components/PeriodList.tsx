import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Columns } from "@/components/Columns";
import { Icon } from "@/components/Icon";
import { SectionLabel } from "@/components/SectionLabel";
import type { Location } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { useUnits } from "@/features/settings/hooks/useUnits";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { getTriggerLabel, PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import type { PeriodInterval } from "@/features/solunar/periodIntervals";
import { listClippedPeriods } from "@/features/solunar/periods";
import type { Period, SolunarDay } from "@/features/solunar/SolunarDay";
import { getConditionsAt } from "@/features/weather/forecast/getConditionsAt";
import { isPreferredWind, WIND_VERDICT_LABELS } from "@/features/weather/forecast/preferredWinds";
import { formatCompactWind } from "@/features/weather/forecast/wind";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";
import { formatTimeRange } from "@/utils/formatTime";
import { formatTemperature } from "@/utils/formatUnits";
import { getMidpointMs } from "@/utils/timeInterval";

const MIN_COLUMN_WIDTH = 136;

type Props = { location: Location; day: SolunarDay };

/** The periods of the date, each with the weather at its midpoint if the forecast covers that. */
export const PeriodList = memo(function PeriodList({ location, day }: Props): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const { tempUnit, windUnit } = useUnits();
  const snapshot = useWeatherSnapshot(location);
  const nowMs = useNowMs();
  const periods = listClippedPeriods(day, location.timeZone);

  function renderPeriod(period: PeriodInterval, index: number): ReactElement {
    const conditions = getConditionsAt(snapshot, getMidpointMs(period), nowMs);
    const hasPreferredWind = conditions !== null && isPreferredWind(location, conditions);
    const details = [getTriggerLabel(period, location, "short")];
    if (conditions !== null) {
      details.push(formatTemperature(conditions.tempC, tempUnit), formatCompactWind(conditions, windUnit));
    }
    const rangeText = formatTimeRange(period, timeFormat);
    return (
      <View
        key={index}
        accessible
        aria-label={`${rangeText}, ${details.join(", ")}${hasPreferredWind ? `, ${WIND_VERDICT_LABELS.good}` : ""}`}
      >
        <AppText variant="captionStrong" style={styles.range}>
          {rangeText}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {details.join(" · ")}
          {hasPreferredWind && (
            <>
              {"\u00A0"}
              <Icon name="checkmark-circle" size={12} color="wind" />
            </>
          )}
        </AppText>
      </View>
    );
  }

  function renderColumn(kind: Period["kind"]): ReactElement {
    const periodsOfKind = periods.filter((period) => period.kind === kind);
    return (
      <View style={styles.column}>
        <SectionLabel color={PERIOD_COLORS[kind]}>{PERIOD_KIND_LABELS[kind]}</SectionLabel>
        {periodsOfKind.length === 0 && (
          <AppText variant="caption" color="textSecondary">
            None on this date
          </AppText>
        )}
        {periodsOfKind.map(renderPeriod)}
      </View>
    );
  }

  return (
    <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
      {renderColumn("major")}
      {renderColumn("minor")}
    </Columns>
  );
});

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
  range: { fontSize: 14 },
});
