import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { computeShootingWindow, getShootingCountdown, type ShootingWindow } from "@/features/hunting/shootingWindow";
import type { ShootingHours } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import type { SolunarLocation } from "@/features/solunar/SolunarDay";
import { useNowMs } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatTime, type TimeFormat } from "@/utils/formatTime";
import { getLocalDate } from "@/utils/timeZone";

const ERROR_MESSAGES = { noSunrise: "No sunrise on this date", noSunset: "No sunset within 24 hours of sunrise" };

function formatWindow(shootingWindow: ShootingWindow, date: CalendarDate, timeFormat: TimeFormat): string {
  if (!shootingWindow.ok) return ERROR_MESSAGES[shootingWindow.errorCode];
  const startSuffix = getLocalDate(shootingWindow.startMs, timeFormat.timeZone) < date ? " (day before)" : "";
  const endSuffix = getLocalDate(shootingWindow.endMs, timeFormat.timeZone) > date ? " (next day)" : "";
  return `${formatTime(shootingWindow.startMs, timeFormat)}${startSuffix}–${formatTime(shootingWindow.endMs, timeFormat)}${endSuffix}`;
}

function formatOffsets({ minutesBeforeSunrise, minutesAfterSunset }: ShootingHours): string {
  const startText = minutesBeforeSunrise === 0 ? "sunrise" : `${minutesBeforeSunrise} min before sunrise`;
  const endText = minutesAfterSunset === 0 ? "sunset" : `${minutesAfterSunset} min after sunset`;
  return `${startText} to ${endText}`;
}

type CountdownProps = { location: SolunarLocation; offsets: ShootingHours };
type Props = CountdownProps & { date: CalendarDate; isToday: boolean };

export function ShootingHoursCard({ location, offsets, date, isToday }: Props): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  return (
    <Card title="Shooting hours" style={styles.card}>
      <View style={styles.row}>
        <AppText variant="value">
          {formatWindow(computeShootingWindow(location, date, offsets), date, timeFormat)}
        </AppText>
        {isToday && <ShootingCountdown location={location} offsets={offsets} />}
      </View>
      <AppText variant="footnote" color="textSecondary">
        Your setting: {formatOffsets(offsets)}. Local regulations decide.
      </AppText>
    </Card>
  );
}

function ShootingCountdown({ location, offsets }: CountdownProps): ReactElement | null {
  const timeFormat = useTimeFormat(location.timeZone);
  const nowMs = useNowMs();
  const countdown = getShootingCountdown(location, offsets, nowMs);
  if (countdown === null) return null;
  const { date, hasStarted, remainingMs } = countdown;
  const targetText = formatTime(nowMs + remainingMs, timeFormat);
  // The card prints today's window, so a countdown for an adjacent date states its own clock time.
  const [startText, endText] =
    date === getLocalDate(nowMs, location.timeZone)
      ? ["Starts", "Ends"]
      : [`Tomorrow’s start: ${targetText},`, `Yesterday’s end: ${targetText},`];
  return (
    <AppText variant="bodyStrong" color="accent">
      {hasStarted ? endText : startText} in {formatDuration(remainingMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
