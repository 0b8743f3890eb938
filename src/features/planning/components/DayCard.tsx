import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import { TimelineBar } from "@/features/solunar/components/TimelineBar";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";

type Props = {
  day: SolunarDay;
  timeZone: string;
  spokenLabel: string;
  isHighlighted: boolean;
  heading: ReactNode;
  /** Follows `heading` on its line, or wraps below it. */
  accessory: ReactNode;
  children: ReactNode;
  onSelectDate(date: CalendarDate): void;
};

/** A pressable card for one day of a list: a heading, the day's timeline, then `children`. */
export function DayCard(props: Props): ReactElement {
  const { day, timeZone, spokenLabel, isHighlighted, heading, accessory, children, onSelectDate } = props;
  return (
    <Touchable aria-label={spokenLabel} onPress={() => onSelectDate(day.date)}>
      <Card isHighlighted={isHighlighted}>
        <View style={styles.headingRow}>
          <View style={styles.group}>{heading}</View>
          <View style={styles.group}>{accessory}</View>
        </View>
        <TimelineBar day={day} timeZone={timeZone} height={13} />
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headingRow: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: SPACING.xs },
  group: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: SPACING.sm },
});
