import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Card } from "@/components/Card";
import { ErrorText } from "@/components/ErrorText";
import { ListRow } from "@/components/ListRow";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { type DateRangeErrorCode, getRangeErrorCode, MAX_SEARCH_DAY_COUNT } from "@/features/planning/dateRanges";
import type { SolunarLocation } from "@/features/solunar/SolunarDay";
import { SPACING } from "@/theme/metrics";
import { type CalendarDate, createDateRange } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";

import { BestDayList } from "./BestDayList";

type SearchOptions = { dayCount: number | "custom"; weekendsOnly: boolean };

const DEFAULT_DAY_COUNT = 30;
export const DEFAULT_SEARCH_OPTIONS: SearchOptions = { dayCount: DEFAULT_DAY_COUNT, weekendsOnly: false };

const DAY_COUNT_OPTIONS: SegmentOption<SearchOptions["dayCount"]>[] = [
  { value: 30, label: "30 days" },
  { value: 90, label: "90 days" },
  { value: 365, label: "1 year" },
  { value: "custom", label: "Custom" },
];
const MIN_WINDOW_WIDTH_FOR_ONE_ROW = 375;

const RANGE_ERROR_MESSAGES: Record<DateRangeErrorCode, string> = {
  rangeReversed: "The last day comes before the first. Pick a later last day.",
  rangeTooLong: `That is more than ${MAX_SEARCH_DAY_COUNT} days. Pick a shorter range.`,
};

type Props = {
  location: SolunarLocation;
  startDate: CalendarDate;
  /** Undefined until the user picks one. */
  customEndDate: CalendarDate | undefined;
  options: SearchOptions;
  onChangeOptions(options: SearchOptions): void;
  onPickStartDate(): void;
  onPickEndDate(currentEndDate: CalendarDate): void;
  onSelectDate(date: CalendarDate): void;
};

export function BestDaysView(props: Props): ReactElement {
  const { location, startDate, customEndDate, options, onChangeOptions, onPickStartDate, onPickEndDate, onSelectDate } =
    props;
  const { dayCount, weekendsOnly } = options;
  const { width, fontScale } = useWindowDimensions();
  const endDate =
    dayCount === "custom"
      ? (customEndDate ?? createDateRange(startDate, DEFAULT_DAY_COUNT).endDate)
      : createDateRange(startDate, dayCount).endDate;
  const errorCode = getRangeErrorCode({ startDate, endDate });

  return (
    <>
      <Card style={styles.card}>
        <SegmentedControl
          label="Days to search"
          options={DAY_COUNT_OPTIONS}
          value={dayCount}
          onChange={(value) => onChangeOptions({ ...options, dayCount: value })}
          minSegmentWidth={width / fontScale >= MIN_WINDOW_WIDTH_FOR_ONE_ROW ? "20%" : "40%"}
        />
        {dayCount === "custom" && (
          <>
            <ListRow
              icon="calendar-outline"
              label="First day"
              description={formatDate(startDate, "full")}
              onPress={onPickStartDate}
            />
            <ListRow
              icon="calendar-outline"
              label="Last day"
              description={formatDate(endDate, "full")}
              onPress={() => onPickEndDate(endDate)}
            />
          </>
        )}
        {errorCode !== null && <ErrorText>{RANGE_ERROR_MESSAGES[errorCode]}</ErrorText>}
        <SwitchRow
          label="Weekends only"
          value={weekendsOnly}
          onChange={(value) => onChangeOptions({ ...options, weekendsOnly: value })}
        />
      </Card>
      {errorCode === null && (
        <BestDayList
          location={location}
          startDate={startDate}
          endDate={endDate}
          weekendsOnly={weekendsOnly}
          onSelectDate={onSelectDate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
});
