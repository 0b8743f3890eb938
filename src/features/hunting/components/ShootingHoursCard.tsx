import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { computeShootingWindow, getShootingCountdown, type ShootingWindow } from "@/features/hunting/shootingWindow";
import type { ShootingHours } from "@/features/locations/Location";
import type { SolunarLocation } from "@/features/solunar/SolunarDay";
import { useNowMs } from "@/state/ClockProvider";
import { useTimeFormat } from "@/state/SettingsProvider";
import { SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatTime, type TimeFormat } from "@/utils/formatTime";
import { getLocalDate } from "@/utils/timeZone";

const ERROR_MESSAGES = { noSunrise: "No sunrise on this date", noSunset: "No sunset within 24 hours of sunrise" };

function formatWindow(window: ShootingWindow, date: CalendarDate, timeFormat: TimeFormat): string {
  if (!window.ok) return ERROR_MESSAGES[window.errorCode];
  const startSuffix = getLocalDate(window.startMs, timeFormat.timeZone) < date ? " (day before)" : "";
  const endSuffix = getLocalDate(window.endMs, timeFormat.timeZone) > date ? " (next day)" : "";
  return `${formatTime(window.startMs, timeFormat)}${startSuffix}–${formatTime(window.endMs, timeFormat)}${endSuffix}`;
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
  const countdown = getShootingCountdown(location, offsets, useNowMs());
  if (countdown === null) return null;
  return (
    <AppText variant="bodyStrong" color="accent">
      {countdown.hasStarted ? "Ends" : "Starts"} in {formatDuration(countdown.remainingMs)}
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
