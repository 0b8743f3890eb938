import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Segment } from "@/components/Segment";
import { SwitchRow } from "@/components/SwitchRow";
import type { Location } from "@/features/locations/Location";
import { CALENDAR_EVENT_KINDS, type CalendarEventKind } from "@/features/sharing/calendar/CalendarEvent";
import type { CalendarOptions } from "@/features/sharing/calendar/selectCalendarEvents";
import { findLocationTideStation } from "@/features/tides/findLocationTideStation";
import { SPACING } from "@/theme/metrics";
import { formatCount } from "@/utils/formatCount";

const KIND_LABELS: Record<CalendarEventKind, string> = {
  major: "Majors",
  minor: "Minors",
  shootingHours: "Shooting hours",
  tide: "Tides",
};

type Props = {
  location: Location;
  eventCount: number;
  options: CalendarOptions;
  onChange(options: CalendarOptions): void;
};

function isKindAvailable(kind: CalendarEventKind, location: Location): boolean {
  if (kind === "shootingHours") return location.shootingHours !== undefined;
  if (kind === "tide") return findLocationTideStation(location) !== null;
  return true;
}

export function CalendarOptionsCard({ location, eventCount, options, onChange }: Props): ReactElement {
  const { kinds } = options;

  function toggleKind(kind: CalendarEventKind): void {
    onChange({ ...options, kinds: kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind] });
  }

  return (
    <Card isHighlighted>
      <AppText role="heading" variant="headline" color="textHighlight">
        {formatCount(eventCount, "event")}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {eventCount === 0
          ? "Choose more kinds of event, or turn off Daylight only."
          : "Sent as one .ics file. Open it with a calendar app."}
      </AppText>
      <View role="group" aria-label="Kinds of event" style={styles.kinds}>
        {CALENDAR_EVENT_KINDS.filter((kind) => isKindAvailable(kind, location)).map((kind) => (
          <Segment
            key={kind}
            role="checkbox"
            label={KIND_LABELS[kind]}
            isSelected={kinds.includes(kind)}
            onPress={() => toggleKind(kind)}
            style={styles.kind}
          >
            <Icon name={kinds.includes(kind) ? "checkbox" : "square-outline"} size={18} />
          </Segment>
        ))}
      </View>
      <SwitchRow
        label="Daylight only"
        description="First light to last light."
        value={options.isDaylightOnly}
        onChange={(isDaylightOnly) => onChange({ ...options, isDaylightOnly })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  kind: { flexGrow: 1, minWidth: "48%", flexDirection: "row", gap: SPACING.xs },
});
