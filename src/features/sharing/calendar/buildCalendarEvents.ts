import { appendDeviceZoneLabel, formatZoneLabel } from "@/features/locations/formatZoneLabel";
import type { SeasonRow } from "@/features/sharing/buildSeasonRows";
import type { SharedContent } from "@/features/sharing/SharedContent";
import { getShootingNote, getTideNote } from "@/features/sharing/sharedNotes";
import { getTriggerLabel, PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { overlapsDaylight } from "@/features/solunar/overlapsDaylight";
import { getPeriodInterval, listPeriods } from "@/features/solunar/periods";
import { TIDE_KIND_LABELS } from "@/features/tides/tideLabels";
import { MINUTE_MS, roundToMinute } from "@/utils/durations";
import { formatTime, formatZonedTimeRange } from "@/utils/formatTime";
import { formatHeight } from "@/utils/formatUnits";

import type { CalendarEvent } from "./CalendarEvent";
import { buildPeriodUid, buildShootingUid, buildTideUid } from "./eventUids";

function formatZonedTime(timestampMs: number, { location, timeFormat }: SharedContent): string {
  return `${formatTime(timestampMs, timeFormat)} ${formatZoneLabel(location, timestampMs)}`;
}

function listPeriodEvents({ day }: SeasonRow, content: SharedContent): CalendarEvent[] {
  const { location, locationName } = content;
  return listPeriods(day).map((period) => {
    const interval = getPeriodInterval(period);
    return {
      uid: buildPeriodUid(location, period),
      kind: period.kind,
      // Times with seconds would determine the coordinates to within about a kilometre.
      startMs: roundToMinute(interval.startMs),
      endMs: roundToMinute(interval.endMs),
      title: `${PERIOD_KIND_LABELS[period.kind]} period · ${locationName}`,
      description: `${getTriggerLabel(interval, location)} at ${formatZonedTime(interval.peakMs, content)}`,
      isInDaylight: overlapsDaylight(interval, day, location.timeZone),
    };
  });
}

function listShootingEvents({ date, shootingWindow }: SeasonRow, content: SharedContent): CalendarEvent[] {
  if (!shootingWindow?.ok) return [];
  const { location, locationName, timeFormat } = content;
  const rangeText = appendDeviceZoneLabel(formatZonedTimeRange(shootingWindow, timeFormat), location);
  const event: CalendarEvent = {
    uid: buildShootingUid(location, date),
    kind: "shootingHours",
    startMs: shootingWindow.startMs,
    endMs: shootingWindow.endMs,
    title: `Shooting hours · ${locationName}`,
    description: `${rangeText}. ${getShootingNote(location)}`,
    isInDaylight: true,
  };
  return [event];
}

function listTideEvents({ date, day, tideExtremes }: SeasonRow, content: SharedContent): CalendarEvent[] {
  if (tideExtremes === null) return [];
  const { location, locationName, lengthUnit } = content;
  const tideNote = getTideNote(location);
  return tideExtremes.map((extreme) => {
    const { kind, timeMs, heightM } = extreme;
    const index = tideExtremes.filter((other) => other.kind === kind).indexOf(extreme);
    return {
      uid: buildTideUid(location, date, kind, index),
      kind: "tide",
      startMs: timeMs,
      endMs: timeMs,
      title: `${TIDE_KIND_LABELS[kind]} tide ${formatHeight(heightM, lengthUnit)} · ${locationName}`,
      description: `${formatZonedTime(timeMs, content)}. ${tideNote}`,
      isInDaylight: overlapsDaylight({ startMs: timeMs, endMs: timeMs + MINUTE_MS }, day, location.timeZone),
    };
  });
}

/** Returns the events of every row. Periods are unclipped, so one that crosses midnight occurs for both of its dates. */
export function buildCalendarEvents(content: SharedContent): CalendarEvent[] {
  return content.rows.flatMap((row) => [
    ...listPeriodEvents(row, content),
    ...listShootingEvents(row, content),
    ...listTideEvents(row, content),
  ]);
}
