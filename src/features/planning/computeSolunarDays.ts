import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import type { CalendarDate } from "@/utils/calendarDate";
import { isSkippedDate } from "@/utils/timeZone";

/** Computes each of `dates`, omitting any that the time zone of `location` skipped. */
export function computeSolunarDays(location: SolunarLocation, dates: CalendarDate[]): SolunarDay[] {
  return dates
    .filter((date) => !isSkippedDate(date, location.timeZone))
    .map((date) => computeSolunarDay(location, date));
}
