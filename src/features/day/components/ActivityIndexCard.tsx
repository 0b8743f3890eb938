import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { findTopPeriod } from "@/features/hunting/findTopPeriod";
import type { Location } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { ActivityIndexStars } from "@/features/solunar/components/ActivityIndexStars";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { getPeriodCountdown } from "@/features/solunar/getPeriodCountdown";
import {
  formatCountdownLabel,
  getActivityIndexLabel,
  PERIOD_KIND_LABELS,
  getTriggerLabel,
} from "@/features/solunar/labels";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { useNowMs } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";
import { formatDuration } from "@/utils/formatDuration";
import { formatTimeRange } from "@/utils/formatTime";

type DayProps = { location: Location; day: SolunarDay };

type Props = DayProps & {
  isToday: boolean;
  /** A row below the activity index. */
  children?: ReactNode;
};

export function ActivityIndexCard({ location, day, isToday, children }: Props): ReactElement {
  return (
    <Card isHighlighted style={styles.card}>
      <View style={styles.row}>
        <View>
          <AppText role="heading" variant="headline" color="textHighlight">
            {getActivityIndexLabel(day.index)}
          </AppText>
          <ActivityIndexStars activityIndex={day.index} starSize={19} />
        </View>
        {isToday ? <LiveCountdown location={location} /> : <TopPeriod location={location} day={day} />}
      </View>
      {children}
    </Card>
  );
}

function LiveCountdown({ location }: { location: Location }): ReactElement | null {
  const countdown = getPeriodCountdown(location, useNowMs());
  if (countdown === null) return null;
  const { period, hasStarted, remainingMs } = countdown;
  return (
    <View accessible role="timer" style={styles.period}>
      <AppText variant="label" color={PERIOD_COLORS[period.kind]} style={styles.periodText}>
        {formatCountdownLabel(period.kind, hasStarted)}
      </AppText>
      <AppText variant="largeValue" color="textHighlight">
        {formatDuration(remainingMs)}
      </AppText>
    </View>
  );
}

function TopPeriod({ location, day }: DayProps): ReactElement | null {
  const timeFormat = useTimeFormat(location.timeZone);
  const period = findTopPeriod(location, day);
  if (period === null) return null;
  return (
    <View accessible style={styles.period}>
      <AppText variant="label" color={PERIOD_COLORS[period.kind]}>
        Top period
      </AppText>
      <AppText variant="value" color="textHighlight" style={styles.periodText}>
        {formatTimeRange(period, timeFormat)}
      </AppText>
      <AppText variant="footnote" color="textSecondary" style={styles.periodText}>
        {PERIOD_KIND_LABELS[period.kind]} · {getTriggerLabel(period, location)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACING.sm,
    minHeight: 70,
    paddingVertical: SPACING.sm,
  },
  period: { flexGrow: 1, flexShrink: 1, alignItems: "flex-end" },
  periodText: { textAlign: "right" },
});
