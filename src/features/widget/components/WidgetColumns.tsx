import moment from "moment";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ActivityIndexStars } from "@/features/solunar/components/ActivityIndexStars";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { getPhaseAppearance } from "@/features/widget/phaseIndex";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import type { WidgetDay, WidgetPeriod } from "@/services/WidgetEntry";
import { SPACING } from "@/theme/metrics";
import { HOUR_MS } from "@/utils/durations";

type Props = { day: WidgetDay; nextPeriod: WidgetPeriod; remainingMs: number };

/** Returns "38:00" or "2:05:00", as the system timers do. */
function formatTimer(remainingMs: number): string {
  return moment.utc(remainingMs).format(remainingMs < HOUR_MS ? "m:ss" : "H:mm:ss");
}

export function WidgetColumns({ day, nextPeriod, remainingMs }: Props): ReactElement {
  const isMedium = !useIsNarrowWindow();
  return (
    <View style={styles.columns}>
      <View style={styles.summary}>
        <View style={styles.row}>
          <FixedText variant="bodyStrong" style={styles.fill}>
            {day.locationName}
          </FixedText>
          <MoonIcon size={20} {...getPhaseAppearance(day.phaseIndex)} />
        </View>
        <ActivityIndexStars activityIndex={day.activityIndex} starSize={14} />
        <View>
          <FixedText variant="captionStrong" color={PERIOD_COLORS[nextPeriod.kind]}>
            {nextPeriod.label}
          </FixedText>
          <FixedText variant="largeValue">{formatTimer(remainingMs)}</FixedText>
          <FixedText>{nextPeriod.timeText}</FixedText>
        </View>
        <View style={styles.row}>
          <Icon name="sunny-outline" size={14} />
          <FixedText color="textSecondary" numberOfLines={2} style={styles.fill}>
            {day.sunText}
          </FixedText>
        </View>
      </View>
      {isMedium && <PeriodList day={day} />}
    </View>
  );
}

function PeriodList({ day }: { day: WidgetDay }): ReactElement {
  return (
    <View style={styles.periods}>
      <FixedText variant="captionStrong" color="textSecondary">
        {day.dateText}
      </FixedText>
      {day.periods.map((period, index) => (
        <View key={index} style={styles.row}>
          <FixedText variant="captionStrong" color={PERIOD_COLORS[period.kind]} style={styles.fill}>
            {period.label}
          </FixedText>
          <FixedText>{period.timeText}</FixedText>
        </View>
      ))}
    </View>
  );
}

/** Text that ignores the font scale, because a widget has a fixed size. */
function FixedText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="footnote" allowFontScaling={false} numberOfLines={1} {...props} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: SPACING.md },
  summary: { flex: 1, gap: SPACING.xs },
  periods: { flex: 1, justifyContent: "space-between" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  fill: { flex: 1 },
});
