import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Columns } from "@/components/Columns";
import { SectionLabel } from "@/components/SectionLabel";
import type { Location } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { PERIOD_KIND_LABELS, getTriggerLabel } from "@/features/solunar/labels";
import { listClippedPeriods } from "@/features/solunar/periods";
import type { Period, SolunarDay } from "@/features/solunar/SolunarDay";
import { SPACING } from "@/theme/metrics";
import { formatTimeRange } from "@/utils/formatTime";

import { PeriodWeather } from "./PeriodWeather";

const MIN_COLUMN_WIDTH = 156;

type Props = { location: Location; day: SolunarDay };

export const PeriodList = memo(function PeriodList(props: Props): ReactElement {
  return (
    <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
      <PeriodColumn kind="major" {...props} />
      <PeriodColumn kind="minor" {...props} />
    </Columns>
  );
});

function PeriodColumn({ kind, location, day }: Props & { kind: Period["kind"] }): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const periods = listClippedPeriods(day, location.timeZone).filter((period) => period.kind === kind);
  return (
    <View style={styles.column}>
      <SectionLabel color={PERIOD_COLORS[kind]}>{PERIOD_KIND_LABELS[kind]}</SectionLabel>
      {periods.length === 0 && <AppText color="textSecondary">None on this date</AppText>}
      {periods.map((period, index) => (
        <View key={index} accessible>
          <AppText variant="bodyStrong">{formatTimeRange(period, timeFormat)}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {getTriggerLabel(period, location)}
          </AppText>
          <PeriodWeather location={location} interval={period} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
