import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CurrentWindStatus } from "@/features/hunting/components/CurrentWindStatus";
import type { Location } from "@/features/locations/Location";
import { ActivityIndexStars } from "@/features/solunar/components/ActivityIndexStars";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { getPeriodCountdown, type PeriodCountdown } from "@/features/solunar/getPeriodCountdown";
import { PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { hasPreferredWinds } from "@/features/weather/forecast/preferredWinds";
import { useNowMs, useToday } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";
import { clampDate } from "@/utils/calendarDate";
import { formatDuration } from "@/utils/formatDuration";
import { getZoneAbbreviation } from "@/utils/timeZone";

function formatPeriodCountdown({ period, hasStarted, remainingMs }: PeriodCountdown): string {
  const kindLabel = PERIOD_KIND_LABELS[period.kind];
  const duration = formatDuration(remainingMs);
  return hasStarted ? `${kindLabel} now, ${duration} left` : `${kindLabel} in ${duration}`;
}

type Props = { location: Location };

/** Today's activity index, the current or next period and the wind. A countdown is comparable across time zones. */
export function LocationSummary({ location }: Props): ReactElement {
  const today = useToday(location.timeZone);
  const nowMs = useNowMs();
  // The list bypasses the solunar cache, because scrolling it would evict every other entry.
  const day = useMemo(() => computeSolunarDay(location, clampDate(today)), [location, today]);
  const countdown = useMemo(() => getPeriodCountdown(location, nowMs), [location, nowMs]);
  return (
    <>
      <View style={styles.row}>
        <ActivityIndexStars activityIndex={day.index} />
        {countdown !== null && (
          <AppText variant="captionStrong" color={PERIOD_COLORS[countdown.period.kind]} style={styles.countdown}>
            {formatPeriodCountdown(countdown)}
          </AppText>
        )}
      </View>
      {location.needsTimeZoneRefresh && (
        <AppText variant="caption" color="textSecondary">
          Times in {getZoneAbbreviation(nowMs, location.timeZone)} (phone’s time zone)
        </AppText>
      )}
      {hasPreferredWinds(location) && <CurrentWindStatus location={location} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  countdown: { flexShrink: 1 },
});
