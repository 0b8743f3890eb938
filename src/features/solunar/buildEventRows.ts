import type { Body } from "@/features/astronomy/coordinates";
import { formatDateTime } from "@/utils/formatDateTime";
import { formatTime, type TimeFormat } from "@/utils/formatTime";
import { getDateInterval } from "@/utils/timeZone";

import { findNextEvent } from "./findNextEvent";
import { getPolarText } from "./labels";
import type { SolunarDay, SolunarEventKind, SolunarLocation } from "./SolunarDay";

type EventRow = { label: string; value: string; note?: string };

const EVENT_DESCRIPTIONS: Record<SolunarEventKind, { body: Body; label: string }> = {
  civilDawn: { body: "sun", label: "First light" },
  sunrise: { body: "sun", label: "Sunrise" },
  sunTransit: { body: "sun", label: "Transit" },
  sunset: { body: "sun", label: "Sunset" },
  civilDusk: { body: "sun", label: "Last light" },
  moonrise: { body: "moon", label: "Moonrise" },
  moonTransit: { body: "moon", label: "Transit" },
  moonset: { body: "moon", label: "Moonset" },
  moonUnderfoot: { body: "moon", label: "Underfoot" },
};

/** Returns the kinds whose absence needs a row. The polar text already explains a date without sunrise and sunset. */
function getExpectedKinds(body: Body, day: SolunarDay): SolunarEventKind[] {
  if (body === "moon") return ["moonrise", "moonTransit", "moonset", "moonUnderfoot"];
  return getPolarText(day) === null ? ["sunrise", "sunset"] : [];
}

function describeNextEvent(nextMs: number | null, timeFormat: TimeFormat): string | undefined {
  if (nextMs === null) return undefined;
  return `Next: ${formatDateTime(nextMs, timeFormat)}`;
}

/** Returns a row for each event of `body` in time order, then one for each absent event, with its next occurrence. */
export function buildEventRows(
  body: Body,
  location: SolunarLocation,
  day: SolunarDay,
  timeFormat: TimeFormat,
): EventRow[] {
  const events = day.events.filter(({ kind }) => EVENT_DESCRIPTIONS[kind].body === body);
  const absentKinds = getExpectedKinds(body, day).filter((kind) => !events.some((event) => event.kind === kind));
  const { startMs } = getDateInterval(day.date, location.timeZone);
  return [
    ...events.map(({ kind, time }) => ({
      label: EVENT_DESCRIPTIONS[kind].label,
      value: formatTime(Date.parse(time), timeFormat),
    })),
    ...absentKinds.map((kind) => ({
      label: EVENT_DESCRIPTIONS[kind].label,
      value: "None",
      note: describeNextEvent(findNextEvent(location, kind, startMs), timeFormat),
    })),
  ];
}
