import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { buildCalendarEvents } from "@/features/sharing/buildCalendarEvents";
import { formatEventInterval } from "@/features/sharing/formatEventInterval";
import type { SharedDay } from "@/features/sharing/SharedDay";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

export function CalendarPreview({ sharedDay }: { sharedDay: SharedDay }): ReactElement {
  const { colors } = useTheme();
  const timeFormat = { timeZone: sharedDay.location.timeZone, clockFormat: sharedDay.clockFormat };
  return (
    <Card title="Calendar events" style={styles.card}>
      {buildCalendarEvents(sharedDay).map((event) => (
        <View key={event.uid} accessible style={[styles.event, { borderColor: colors[PERIOD_COLORS[event.kind]] }]}>
          <AppText variant="bodyStrong">{event.title}</AppText>
          <AppText variant="caption">{formatEventInterval(event, timeFormat)}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {event.description}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="textSecondary">
        These are sent as one .ics file. Open it with a calendar app to add them.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  event: { borderLeftWidth: 3, paddingLeft: SPACING.sm },
});
