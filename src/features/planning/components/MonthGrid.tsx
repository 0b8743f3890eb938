import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { buildMonthGrid } from "@/features/planning/buildMonthGrid";
import { useSetting } from "@/features/settings/hooks/useSettings";
import type { SolunarLocation } from "@/features/solunar/SolunarDay";
import { useToday } from "@/hooks/useClock";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";
import { type CalendarDate, getMonthRange } from "@/utils/calendarDate";

import { CalendarCell } from "./CalendarCell";

const CELL_GAP = 2;

type Props = {
  location: SolunarLocation;
  /** Any date of the month to show. */
  visibleDate: CalendarDate;
  selectedDate: CalendarDate;
  onSelectDate(date: CalendarDate): void;
};

export function MonthGrid({ location, visibleDate, selectedDate, onSelectDate }: Props): ReactElement {
  const weekStart = useSetting("weekStart");
  const today = useToday(location.timeZone);
  const { startDate } = getMonthRange(visibleDate);
  const grid = useMemo(() => buildMonthGrid(location, startDate, weekStart), [location, startDate, weekStart]);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        {grid.weekdayLabels.map((label) => (
          <AppText
            key={label}
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.weekdayLabel}
          >
            {label}
          </AppText>
        ))}
      </View>
      {/* Index keys let a month change update the native views instead of recreating them. */}
      {grid.weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((day, columnIndex) =>
            day === null ? (
              <View key={columnIndex} style={styles.emptyCell} />
            ) : (
              <CalendarCell
                key={columnIndex}
                day={day}
                lat={location.lat}
                isSelected={day.date === selectedDate}
                isToday={day.date === today}
                onSelectDate={onSelectDate}
              />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, gap: CELL_GAP },
  row: { flexDirection: "row", gap: CELL_GAP },
  weekdayLabel: { flex: 1, textAlign: "center", paddingVertical: SPACING.sm },
  emptyCell: { flex: 1 },
});
