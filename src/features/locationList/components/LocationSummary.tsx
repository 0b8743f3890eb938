import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CurrentWindStatus } from "@/features/hunting/components/CurrentWindStatus";
import { formatZoneLabel } from "@/features/locations/formatZoneLabel";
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

function formatPeriodCountdown({ period, hasStarted, remainingMs }: PeriodCountdown): string {
  const kindLabel = PERIOD_KIND_LABELS[period.kind];
  const duration = formatDuration(remainingMs);
  return hasStarted ? `${kindLabel} now, ${duration} left` : `${kindLabel} in ${duration}`;
}

type Props = {
  location: Location;
  /** The second line, if neither the wind nor the zone needs it. */
  fallbackNote?: string;
};

/** Today's activity index, the current or next period and the wind. A countdown is comparable across time zones. */
export function LocationSummary({ location, fallbackNote }: Props): ReactElement {
  const today = useToday(location.timeZone);
  const nowMs = useNowMs();
  // The list bypasses the solunar cache, because scrolling it would evict every other entry.
  const day = useMemo(() => computeSolunarDay(location, clampDate(today)), [location, today]);
  const countdown = useMemo(() => getPeriodCountdown(location, nowMs), [location, nowMs]);
  const showsWind = hasPreferredWinds(location);
  const showsZone = location.needsTimeZoneRefresh;
  return (
    <>
      <View style={styles.line}>
        <ActivityIndexStars activityIndex={day.index} starSize={13} />
        {countdown !== null && (
          <AppText variant="footnote" color={PERIOD_COLORS[countdown.period.kind]} style={styles.text}>
            {formatPeriodCountdown(countdown)}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        {showsWind && <CurrentWindStatus location={location} />}
        {showsZone && (
          <AppText variant="footnote" color="textSecondary" style={styles.text}>
            Times in {formatZoneLabel(location, nowMs)}
          </AppText>
        )}
        {!showsWind && !showsZone && fallbackNote !== undefined && (
          <AppText variant="footnote" color="textSecondary" style={styles.text}>
            {fallbackNote}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  text: { flexShrink: 1 },
});
