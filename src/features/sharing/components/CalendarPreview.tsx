import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { CalendarEvent, CalendarEventKind } from "@/features/sharing/calendar/CalendarEvent";
import { formatEventInterval } from "@/features/sharing/calendar/formatEventInterval";
import type { SharedContent } from "@/features/sharing/SharedContent";
import { formatZones } from "@/features/sharing/sharedNotes";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";
import { formatInteger } from "@/utils/formatCount";

const MAX_LISTED_EVENT_COUNT = 10;
const EVENT_COLORS: Record<CalendarEventKind, ColorName> = {
  ...PERIOD_COLORS,
  shootingHours: "textSecondary",
  tide: "tide",
};

type Props = { content: SharedContent; events: readonly CalendarEvent[] };

export function CalendarPreview({ content: { location, rows, timeFormat }, events }: Props): ReactElement | null {
  const { colors } = useTheme();
  const unlistedCount = events.length - MAX_LISTED_EVENT_COUNT;
  if (events.length === 0) return null;
  return (
    <Card title="Calendar events" style={styles.card}>
      {events.slice(0, MAX_LISTED_EVENT_COUNT).map((event) => (
        <View key={event.uid} accessible style={[styles.event, { borderColor: colors[EVENT_COLORS[event.kind]] }]}>
          <AppText variant="bodyStrong">{event.title}</AppText>
          <AppText variant="caption">{formatEventInterval(event, timeFormat)}</AppText>
        </View>
      ))}
      {unlistedCount > 0 && <AppText>{`And ${formatInteger(unlistedCount)} more`}</AppText>}
      <AppText variant="caption" color="textSecondary">{`Times in ${formatZones(location, rows)}`}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  event: { borderLeftWidth: 3, paddingLeft: SPACING.sm },
});
