import { addDays, type CalendarDate, clampDate } from "@/utils/calendarDate";
import { isSkippedDate } from "@/utils/timeZone";

/** Null follows today. */
export type DateSelection = CalendarDate | null;

/** Returns the date that `selection` stands for in `timeZone`, which may have skipped the selected date. */
export function resolveDate(selection: DateSelection, today: CalendarDate, timeZone: string): CalendarDate {
  if (selection === null) return clampDate(today);
  return isSkippedDate(selection, timeZone) ? addDays(selection, 1) : selection;
}
