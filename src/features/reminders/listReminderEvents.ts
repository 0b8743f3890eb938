import { computeShootingWindow } from "@/features/hunting/shootingWindow";
import type { ReminderKind, ReminderOptions } from "@/features/settings/ReminderOptions";
import { PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { overlapsDaylight } from "@/features/solunar/overlapsDaylight";
import { getPeriodInterval, listPeriods } from "@/features/solunar/periods";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { findLocationTideStation } from "@/features/tides/findLocationTideStation";
import { listDateTideExtremes } from "@/features/tides/listDateTideExtremes";
import { TIDE_KIND_LABELS } from "@/features/tides/tideLabels";
import { MINUTE_MS } from "@/utils/durations";
import { type ClockFormat, formatTime, formatZonedTimeRange } from "@/utils/formatTime";
import { formatHeight, type LengthUnit } from "@/utils/formatUnits";
import type { TimeInterval } from "@/utils/timeInterval";
import { getZoneAbbreviation } from "@/utils/timeZone";

import { type ReminderLocation, TIDE_KINDS } from "./reminderKinds";

export type ReminderRequest = {
  location: ReminderLocation;
  options: ReminderOptions;
  clockFormat: ClockFormat;
  lengthUnit: LengthUnit;
};

/** `title` names the zone, because the device can be in another one when the notification arrives. */
type ReminderEvent = { kind: ReminderKind; startMs: number; title: string };

function formatZonedTime(timestampMs: number, { location: { timeZone }, clockFormat }: ReminderRequest): string {
  return `${formatTime(timestampMs, { timeZone, clockFormat })} ${getZoneAbbreviation(timestampMs, timeZone)}`;
}

function passesDaylightFilter(
  interval: TimeInterval,
  day: SolunarDay,
  { location, options }: ReminderRequest,
): boolean {
  return !options.isDaylightOnly || overlapsDaylight(interval, day, location.timeZone);
}

function listPeriodEvents(day: SolunarDay, request: ReminderRequest): ReminderEvent[] {
  const timeFormat = { timeZone: request.location.timeZone, clockFormat: request.clockFormat };
  return listPeriods(day)
    .filter(({ kind }) => request.options.kinds.includes(kind))
    .map(getPeriodInterval)
    .filter((period) => passesDaylightFilter(period, day, request))
    .map((period) => ({
      kind: period.kind,
      startMs: period.startMs,
      title: `${PERIOD_KIND_LABELS[period.kind]} ${formatZonedTimeRange(period, timeFormat)}`,
    }));
}

function listCivilDawnEvents(day: SolunarDay, request: ReminderRequest): ReminderEvent[] {
  if (!request.options.kinds.includes("civilDawn")) return [];
  return day.events
    .filter(({ kind }) => kind === "civilDawn")
    .map(({ time }) => Date.parse(time))
    .map((startMs) => ({ kind: "civilDawn", startMs, title: `First light at ${formatZonedTime(startMs, request)}` }));
}

function listTideEvents(day: SolunarDay, request: ReminderRequest): ReminderEvent[] {
  const { location, options, lengthUnit } = request;
  if (!TIDE_KINDS.some((kind) => options.kinds.includes(kind))) return [];
  const suffix = findLocationTideStation(location)?.isEstimated ? " (estimate)" : "";
  return (listDateTideExtremes(location, day.date) ?? [])
    .filter(({ timeMs }) => passesDaylightFilter({ startMs: timeMs, endMs: timeMs + MINUTE_MS }, day, request))
    .map(({ kind, timeMs, heightM }): ReminderEvent => {
      const heightText = formatHeight(heightM, lengthUnit);
      const title = `${TIDE_KIND_LABELS[kind]} tide at ${formatZonedTime(timeMs, request)}, ${heightText}${suffix}`;
      return { kind: kind === "high" ? "highTide" : "lowTide", startMs: timeMs, title };
    })
    .filter(({ kind }) => options.kinds.includes(kind));
}

function listShootingEvents(day: SolunarDay, request: ReminderRequest): ReminderEvent[] {
  const { location, options } = request;
  if (location.shootingHours === undefined) return [];
  const shootingWindow = computeShootingWindow(location, day.date, location.shootingHours);
  if (!shootingWindow.ok) return [];
  const { startMs, endMs } = shootingWindow;
  const events: ReminderEvent[] = [
    { kind: "shootingStart", startMs, title: `Shooting hours start at ${formatZonedTime(startMs, request)}` },
    { kind: "shootingEnd", startMs: endMs, title: `Shooting hours end at ${formatZonedTime(endMs, request)}` },
  ];
  return events.filter(({ kind }) => options.kinds.includes(kind));
}

/** Returns the events of `day` that pass the options. Shooting hours are legal limits, so no filter applies to them. */
export function listReminderEvents(day: SolunarDay, request: ReminderRequest): ReminderEvent[] {
  const shootingEvents = listShootingEvents(day, request);
  if (day.index < request.options.minActivityIndex) return shootingEvents;
  return [
    ...shootingEvents,
    ...listPeriodEvents(day, request),
    ...listCivilDawnEvents(day, request),
    ...listTideEvents(day, request),
  ];
}
