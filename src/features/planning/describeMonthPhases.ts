import { findPrincipalPhases } from "@/features/astronomy/moonPhases";
import { PRINCIPAL_PHASE_NAMES } from "@/features/solunar/phaseNames";
import { type CalendarDate, getMonthRange } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";
import { formatTime, type TimeFormat } from "@/utils/formatTime";
import { getDateInterval, getLocalDate } from "@/utils/timeZone";

type PhaseDescription = { phaseName: string; dateTimeText: string };

/** Describes the principal phases of the local month that contains `date`, in time order. */
export function describeMonthPhases(date: CalendarDate, timeFormat: TimeFormat): PhaseDescription[] {
  const { timeZone } = timeFormat;
  const { startDate, endDate } = getMonthRange(date);
  const { startMs } = getDateInterval(startDate, timeZone);
  const { endMs } = getDateInterval(endDate, timeZone);
  return findPrincipalPhases(startMs, endMs).map(({ phase, timestampMs }) => {
    const dateText = formatDate(getLocalDate(timestampMs, timeZone), "weekdayMonthDay");
    return {
      phaseName: PRINCIPAL_PHASE_NAMES[phase],
      dateTimeText: `${dateText} · ${formatTime(timestampMs, timeFormat)}`,
    };
  });
}
