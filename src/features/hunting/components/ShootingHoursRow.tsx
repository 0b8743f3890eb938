import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { formatShootingOffsets, formatShootingWindow } from "@/features/hunting/formatShootingWindow";
import { computeShootingWindow, getShootingCountdown } from "@/features/hunting/shootingWindow";
import type { ShootingHours } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import type { SolunarLocation } from "@/features/solunar/SolunarDay";
import { useNowMs } from "@/hooks/useClock";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatTime } from "@/utils/formatTime";
import { getLocalDate } from "@/utils/timeZone";

type CountdownProps = { location: SolunarLocation; offsets: ShootingHours };
type Props = CountdownProps & { date: CalendarDate; isToday: boolean; onPress(): void };

export function ShootingHoursRow({ location, offsets, date, isToday, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const timeFormat = useTimeFormat(location.timeZone);
  return (
    <Touchable
      accessibilityHint={`Opens your setting: ${formatShootingOffsets(offsets)}`}
      onPress={() => onPress()}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <View style={styles.line}>
        <AppText variant="label" color="accent">
          Shooting hours
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          Local rules decide
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="bodyStrong">
          {formatShootingWindow(computeShootingWindow(location, date, offsets), date, timeFormat)}
        </AppText>
        {isToday && <ShootingCountdown location={location} offsets={offsets} />}
      </View>
    </Touchable>
  );
}

function ShootingCountdown({ location, offsets }: CountdownProps): ReactElement | null {
  const timeFormat = useTimeFormat(location.timeZone);
  const nowMs = useNowMs();
  const countdown = getShootingCountdown(location, offsets, nowMs);
  if (countdown === null) return null;
  const { date, hasStarted, remainingMs } = countdown;
  // The row prints today's window, so the window of an adjacent date gives its own clock time.
  const text =
    date === getLocalDate(nowMs, location.timeZone)
      ? `${hasStarted ? "Ends" : "Starts"} in ${formatDuration(remainingMs)}`
      : `${hasStarted ? "Yesterday’s end" : "Tomorrow from"} ${formatTime(nowMs + remainingMs, timeFormat)}`;
  return (
    <AppText variant="captionStrong" color="textHighlight">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingVertical: SPACING.xs, borderTopWidth: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
