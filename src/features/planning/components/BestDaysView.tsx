import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Card } from "@/components/Card";
import { ErrorText } from "@/components/ErrorText";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import type { Location } from "@/features/locations/Location";
import { getRangeErrorCode, RANGE_ERROR_MESSAGES } from "@/features/planning/dateRanges";
import { useBestDaysSearch } from "@/features/planning/hooks/useBestDaysSearch";
import type { BestDaysSearch } from "@/features/settings/BestDaysSearch";
import { SPACING } from "@/theme/metrics";
import type { CalendarDate, DateRange } from "@/utils/calendarDate";

import { BestDayList } from "./BestDayList";
import { RangeBoundRows } from "./RangeBoundRows";

const DAY_COUNT_OPTIONS: SegmentOption<BestDaysSearch["dayCount"]>[] = [
  { value: 30, label: "30 days" },
  { value: 90, label: "90 days" },
  { value: 365, label: "1 year" },
  { value: "custom", label: "Custom" },
];
const MIN_WINDOW_WIDTH_FOR_ONE_ROW = 375;

type Props = {
  location: Location;
  onPickBound(bound: keyof DateRange): void;
  onSelectDate(date: CalendarDate): void;
};

export function BestDaysView({ location, onPickBound, onSelectDate }: Props): ReactElement {
  const { query, dayCount, setDayCount, setWeekendsOnly } = useBestDaysSearch(location.timeZone);
  const { width, fontScale } = useWindowDimensions();
  const errorCode = getRangeErrorCode(query);

  return (
    <>
      <Card style={styles.card}>
        <SegmentedControl
          label="Days to search"
          options={DAY_COUNT_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
          minSegmentWidth={width / fontScale >= MIN_WINDOW_WIDTH_FOR_ONE_ROW ? "20%" : "40%"}
        />
        {dayCount === "custom" && <RangeBoundRows range={query} onPickBound={onPickBound} />}
        {errorCode !== null && <ErrorText>{RANGE_ERROR_MESSAGES[errorCode]}</ErrorText>}
        <SwitchRow label="Weekends only" value={query.weekendsOnly} onChange={setWeekendsOnly} />
      </Card>
      {errorCode === null && <BestDayList location={location} query={query} onSelectDate={onSelectDate} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
});
