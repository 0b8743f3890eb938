import { type ReactElement, useRef } from "react";

import { DateControl } from "@/components/DateControl";
import { getWeekRange, WEEK_DAY_COUNT } from "@/features/planning/dateRanges";
import { addDays, addMonths, type CalendarDate, getMonthRange, MAX_DATE, MIN_DATE } from "@/utils/calendarDate";
import { formatDate, formatDateRange } from "@/utils/formatDate";

export type PlanningSegment = "week" | "month" | "bestDays";

type Props = {
  segment: PlanningSegment;
  date: CalendarDate;
  today: CalendarDate;
  onSelectDate(date: CalendarDate): void;
  onOpenPicker(): void;
};

/** Steps `date` by a week in the week segment, and by a month in the others. */
export function PlanningDateControl({ segment, date, today, onSelectDate, onOpenPicker }: Props): ReactElement {
  const isWeek = segment === "week";
  const range = isWeek ? getWeekRange(date) : getMonthRange(date);
  const labels: Record<PlanningSegment, string> = {
    week: formatDateRange(range),
    month: formatDate(date, "monthYear"),
    bestDays: `From ${formatDate(date, "monthDayYear")}`,
  };

  // Consecutive month steps count from the same origin, so that a short month does not change the day of the month.
  const monthStepsRef = useRef({ originDate: date, monthCount: 0 });
  function stepMonth(direction: -1 | 1): void {
    const { originDate, monthCount } = monthStepsRef.current;
    const steps =
      addMonths(originDate, monthCount) === date
        ? { originDate, monthCount: monthCount + direction }
        : { originDate: date, monthCount: direction };
    monthStepsRef.current = steps;
    onSelectDate(addMonths(steps.originDate, steps.monthCount));
  }

  function stepWeek(direction: -1 | 1): void {
    onSelectDate(addDays(date, direction * WEEK_DAY_COUNT));
  }

  return (
    <DateControl
      label={labels[segment]}
      stepUnit={isWeek ? "week" : "month"}
      hasPrevious={range.startDate > MIN_DATE}
      hasNext={range.endDate < MAX_DATE}
      isToday={date === today}
      onStep={isWeek ? stepWeek : stepMonth}
      onOpenPicker={onOpenPicker}
      onSelectToday={() => onSelectDate(today)}
    />
  );
}
