import type { CalendarDate } from "@/utils/calendarDate";
import { isSkippedDate } from "@/utils/timeZone";

import { computeSolunarDay } from "./computeSolunarDay";
import type { SolunarDay, SolunarLocation } from "./SolunarDay";

/** Computes each of `dates`, omitting any that the time zone of `location` skipped. */
export function computeSolunarDays(location: SolunarLocation, dates: CalendarDate[]): SolunarDay[] {
  return dates
    .filter((date) => !isSkippedDate(date, location.timeZone))
    .map((date) => computeSolunarDay(location, date));
}
