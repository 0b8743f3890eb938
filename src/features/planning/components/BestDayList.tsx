import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { SectionLabel } from "@/components/SectionLabel";
import type { Location } from "@/features/locations/Location";
import { type BestDaysQuery, rankBestDays } from "@/features/planning/findBestDays";
import { useBestDays } from "@/features/planning/hooks/useBestDays";
import { CARD_GAP } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatDateRange } from "@/utils/formatDate";

import { BestDayRow } from "./BestDayRow";

type Props = { location: Location; query: BestDaysQuery; onSelectDate(date: CalendarDate): void };

/** Keeps the previous results, under their own date range, until the next search completes. */
export function BestDayList({ location, query, onSelectDate }: Props): ReactElement | null {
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
      {rankBestDays(result.days).map((rankedDay, rowIndex) => (
        <BestDayRow key={rowIndex} location={result.location} {...rankedDay} onSelectDate={onSelectDate} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP },
});
