import moment from "moment";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ActivityIndexStars } from "@/features/solunar/components/ActivityIndexStars";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { getPhaseAppearance } from "@/features/widget/phaseIndex";
import type { WidgetDay, WidgetPeriod } from "@/services/WidgetEntry";
import { SPACING } from "@/theme/metrics";
import { HOUR_MS } from "@/utils/durations";

type Props = { day: WidgetDay; nextPeriod: WidgetPeriod; remainingMs: number; isMedium: boolean };

/** Returns "38:00" or "2:05:00", as the system timers do. */
function formatTimer(remainingMs: number): string {
  return moment.utc(remainingMs).format(remainingMs < HOUR_MS ? "m:ss" : "H:mm:ss");
}

export function WidgetColumns({ day, nextPeriod, remainingMs, isMedium }: Props): ReactElement {
  return (
    <View style={styles.columns}>
      <View style={styles.summary}>
        <View style={styles.row}>
          <FixedText variant="bodyStrong" style={styles.fill}>
            {day.locationName}
          </FixedText>
          <MoonIcon size={20} {...getPhaseAppearance(day.phaseIndex)} />
        </View>
        <View style={[styles.row, styles.wrapping]}>
          <ActivityIndexStars activityIndex={day.activityIndex} starSize={13} />
          {day.timeZoneText !== undefined && <FixedText color="textSecondary">{day.timeZoneText}</FixedText>}
        </View>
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
      {day.shootingText !== undefined && (
        <View style={styles.row}>
          <FixedText variant="captionStrong" style={styles.fill}>
            Shooting
          </FixedText>
          <FixedText>{day.shootingText}</FixedText>
        </View>
      )}
    </View>
  );
}

/** Text that ignores the font scale, because a widget has a fixed size. */
function FixedText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="footnote" allowFontScaling={false} numberOfLines={1} {...props} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: SPACING.sm },
  summary: { flex: 1, gap: SPACING.xs },
  periods: { flex: 1.15, justifyContent: "space-between" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  wrapping: { flexWrap: "wrap" },
  fill: { flex: 1 },
});
