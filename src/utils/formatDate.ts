import moment from "moment";

import { addDays, type CalendarDate, type DateRange, getUtcMidnightMs } from "./calendarDate";

export type DateOrder = "monthFirst" | "dayFirst";

const MONTH_FIRST_PATTERNS = {
  /** Sun, Oct 17, 2027 */
  full: "ddd, MMM D, YYYY",
  /** Sunday, October 17, 2027 */
  spoken: "dddd, MMMM D, YYYY",
  /** Sun, Oct 17 */
  weekdayMonthDay: "ddd, MMM D",
  /** Sun 17 */
  weekdayDay: "ddd D",
  /** 17 */
  day: "D",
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
};

const DAY_FIRST_PATTERNS: typeof MONTH_FIRST_PATTERNS = {
  ...MONTH_FIRST_PATTERNS,
  full: "ddd, D MMM YYYY",
  spoken: "dddd, D MMMM YYYY",
  weekdayMonthDay: "ddd, D MMM",
  monthDay: "D MMM",
  monthDayYear: "D MMM YYYY",
};

/** Part of the device's locale, so it is the same for every screen, widget, reminder and export. */
let dateOrder: DateOrder = "monthFirst";

/** Called once at start-up, before any date is formatted. */
export function setDateOrder(order: DateOrder): void {
  dateOrder = order;
}

export function formatDate(date: CalendarDate, patternName: keyof typeof MONTH_FIRST_PATTERNS): string {
  const patterns = dateOrder === "dayFirst" ? DAY_FIRST_PATTERNS : MONTH_FIRST_PATTERNS;
  return moment.utc(getUtcMidnightMs(date)).format(patterns[patternName]);
}

/** Returns "Today", "Tomorrow" or "Sun, Oct 17". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return "Today";
  return date === addDays(today, 1) ? "Tomorrow" : formatDate(date, "weekdayMonthDay");
}

/** Returns "Oct 12 – 18, 2027" or "12 – 18 Oct 2027", repeating the month and the year only where they differ. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatDate(endDate, "monthDayYear");
  if (startDate === endDate) return endText;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const startText = formatDate(startDate, isSameYear ? "monthDay" : "monthDayYear");
  if (!isSameMonth) return `${startText} – ${endText}`;
  return dateOrder === "dayFirst"
    ? `${formatDate(startDate, "day")} – ${endText}`
    : `${startText} – ${formatDate(endDate, "dayYear")}`;
}
