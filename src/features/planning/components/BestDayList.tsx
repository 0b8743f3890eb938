import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { SectionLabel } from "@/components/SectionLabel";
import { useBestDays } from "@/features/planning/hooks/useBestDays";
import type { SolunarLocation } from "@/features/solunar/SolunarDay";
import { CARD_GAP } from "@/theme/metrics";
import type { CalendarDate, DateRange } from "@/utils/calendarDate";
import { formatDateRange } from "@/utils/formatDate";

import { BestDayRow } from "./BestDayRow";

const MAX_RESULT_COUNT = 10;

type Props = DateRange & { location: SolunarLocation; weekendsOnly: boolean; onSelectDate(date: CalendarDate): void };

/** Keeps the previous results, under their own date range, until the next search completes. */
export function BestDayList({ location, startDate, endDate, weekendsOnly, onSelectDate }: Props): ReactElement | null {
  const query = useMemo(
    () => ({ startDate, endDate, weekendsOnly, maxResultCount: MAX_RESULT_COUNT }),
    [startDate, endDate, weekendsOnly],
  );
  const result = useBestDays(location, query);
  if (result === null) return null;
  if (result.days.length === 0) {
    return (
      <Notice
        icon="calendar-outline"
        title="No matching days"
        message="Pick a longer range, or turn off Weekends only."
      />
    );
  }
  return (
    <View style={styles.list}>
      <SectionLabel>{`Best of ${formatDateRange(result.query)}`}</SectionLabel>
      {result.days.map((day, rowIndex) => (
        <BestDayRow
          key={rowIndex}
          location={result.location}
          day={day}
          rank={rowIndex + 1}
          onSelectDate={onSelectDate}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP },
});
