import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Columns } from "@/components/Columns";
import { SectionLabel } from "@/components/SectionLabel";
import type { Location } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { PERIOD_KIND_LABELS, PERIOD_TRIGGER_LABELS } from "@/features/solunar/labels";
import { clipPeriod } from "@/features/solunar/periods";
import type { Period, SolunarDay } from "@/features/solunar/SolunarDay";
import { SPACING } from "@/theme/metrics";
import { formatTimeRange } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";

import { PeriodWeather } from "./PeriodWeather";

const MIN_COLUMN_WIDTH = 156;

type Props = { location: Location; day: SolunarDay; dateInterval: TimeInterval };

export const PeriodList = memo(function PeriodList(props: Props): ReactElement {
  return (
    <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
      <PeriodColumn kind="major" {...props} />
      <PeriodColumn kind="minor" {...props} />
    </Columns>
  );
});

function PeriodColumn({ kind, location, day, dateInterval }: Props & { kind: Period["kind"] }): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const periods = kind === "major" ? day.majors : day.minors;
  return (
    <View style={styles.column}>
      <SectionLabel color={PERIOD_COLORS[kind]}>{PERIOD_KIND_LABELS[kind]}</SectionLabel>
      {periods.length === 0 && <AppText color="textSecondary">None on this date</AppText>}
      {periods.map((period, index) => (
        <View key={index} accessible>
          <AppText variant="bodyStrong">{formatTimeRange(clipPeriod(period, dateInterval), timeFormat)}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {PERIOD_TRIGGER_LABELS[period.trigger]}
          </AppText>
          <PeriodWeather location={location} interval={clipPeriod(period, dateInterval)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
