import { getTriggerLabel, PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { getPeriodInterval, listPeriods } from "@/features/solunar/periods";
import type { Period } from "@/features/solunar/SolunarDay";
import { roundToMinute } from "@/utils/durations";
import { formatTime } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";
import { getZoneAbbreviation } from "@/utils/timeZone";

import { buildPeriodUid } from "./buildPeriodUid";
import { describeSharedLocation } from "./describeSharedLocation";
import type { SharedDay } from "./SharedDay";

type CalendarEvent = TimeInterval & { uid: string; kind: Period["kind"]; title: string; description: string };

/** Returns an event for each unclipped period. A period that crosses midnight has the same event on both dates. */
export function buildCalendarEvents(sharedDay: SharedDay): CalendarEvent[] {
  const { location, day, clockFormat } = sharedDay;
  const { timeZone } = location;
  const { locationName } = describeSharedLocation(sharedDay);
  return listPeriods(day).map((period) => {
    const interval = getPeriodInterval(period);
    const { startMs, endMs, peakMs } = interval;
    const peakText = `${formatTime(peakMs, { timeZone, clockFormat })} ${getZoneAbbreviation(peakMs, timeZone)}`;
    return {
      uid: buildPeriodUid(location, period),
      kind: period.kind,
      // Times with seconds would determine the coordinates to within about a kilometre.
      startMs: roundToMinute(startMs),
      endMs: roundToMinute(endMs),
      title: `${PERIOD_KIND_LABELS[period.kind]} period · ${locationName}`,
      description: `${getTriggerLabel(interval, location)} at ${peakText}`,
    };
  });
}
