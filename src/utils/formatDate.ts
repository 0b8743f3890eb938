import moment from "moment";

import { type CalendarDate, type DateRange, getUtcMidnightMs } from "./calendarDate";

const DATE_PATTERNS = {
  /** Sun, Oct 17, 2027 */
  full: "ddd, MMM D, YYYY",
  /** Sunday, October 17, 2027 */
  spoken: "dddd, MMMM D, YYYY",
  /** Sun, Oct 17 */
  weekdayMonthDay: "ddd, MMM D",
  /** Sun 17 */
  weekdayDay: "ddd D",
  /** Sun */
  weekday: "ddd",
  /** Sunday */
  longWeekday: "dddd",
  /** Oct 17 */
  monthDay: "MMM D",
  /** Oct 17, 2027 */
  monthDayYear: "MMM D, YYYY",
  /** 17, 2027 */
  dayYear: "D, YYYY",
  /** Oct */
  month: "MMM",
  /** October */
  longMonth: "MMMM",
  /** October 2027 */
  monthYear: "MMMM YYYY",
} as const;

export function formatDate(date: CalendarDate, patternName: keyof typeof DATE_PATTERNS): string {
  return moment.utc(getUtcMidnightMs(date)).format(DATE_PATTERNS[patternName]);
}

/** Returns "Oct 12 – 18, 2027", repeating the month and the year only where they differ. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatDate(endDate, "monthDayYear");
  if (startDate === endDate) return endText;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const startText = formatDate(startDate, isSameYear ? "monthDay" : "monthDayYear");
  return `${startText} – ${isSameMonth ? formatDate(endDate, "dayYear") : endText}`;
}
