import moment from "moment";

import { type CalendarDate, getUtcMidnightMs } from "./calendarDate";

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
  /** October 2027 */
  monthYear: "MMMM YYYY",
} as const;

export function formatDate(date: CalendarDate, patternName: keyof typeof DATE_PATTERNS): string {
  return moment.utc(getUtcMidnightMs(date)).format(DATE_PATTERNS[patternName]);
}
