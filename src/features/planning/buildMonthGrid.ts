import { computeSolunarDays } from "@/features/solunar/computeSolunarDays";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { addDays, type CalendarDate, getMonthRange, getWeekday, listDates } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";

import { WEEK_DAY_COUNT } from "./dateRanges";

type MonthGrid = {
  weekdayLabels: string[];
  /** Rows of seven cells. A cell is `null` outside the month, and for a date that the time zone skipped. */
  weeks: (SolunarDay | null)[][];
};

/** Returns the calendar of the month that contains `date`. `weekStart` is 0 for Sunday through 6 for Saturday. */
export function buildMonthGrid(location: SolunarLocation, date: CalendarDate, weekStart: number): MonthGrid {
  const { startDate, endDate } = getMonthRange(date);
  const leadingCellCount = (getWeekday(startDate) - weekStart + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
  const cellDates = listDates({ startDate: addDays(startDate, -leadingCellCount), endDate });
  const days = computeSolunarDays(location, cellDates.slice(leadingCellCount));
  const getCell = (cellIndex: number): SolunarDay | null =>
    days.find((day) => day.date === cellDates[cellIndex]) ?? null;

  return {
    weekdayLabels: cellDates.slice(0, WEEK_DAY_COUNT).map((cellDate) => formatDate(cellDate, "weekday")),
    weeks: Array.from({ length: Math.ceil(cellDates.length / WEEK_DAY_COUNT) }, (_, rowIndex) =>
      Array.from({ length: WEEK_DAY_COUNT }, (_, columnIndex) => getCell(rowIndex * WEEK_DAY_COUNT + columnIndex)),
    ),
  };
}
