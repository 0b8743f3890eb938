import { formatCountdownLabel, getActivityIndexLabel } from "@/features/solunar/labels";
import { getPeriodInterval } from "@/features/solunar/periods";
import type { Period } from "@/features/solunar/SolunarDay";
import type { WidgetCountdown, WidgetDay, WidgetEntry } from "@/services/WidgetEntry";
import { getCountdown } from "@/utils/countdown";
import { buildDayLink } from "@/utils/dayLink";
import { floorToMinute, roundToMinute } from "@/utils/durations";
import { formatCount } from "@/utils/formatCount";
import { type ClockFormat, formatCompactTimeRange, type TimeFormat } from "@/utils/formatTime";
import { getDateInterval } from "@/utils/timeZone";
import { truncateToCodeUnits } from "@/utils/truncateText";

import { buildWidgetTimeline, type WidgetPayload, type WidgetTimelineOptions } from "./buildWidgetTimeline";
import type { WidgetLocation } from "./formatWidgetDayText";
import { getPhaseIndex } from "./phaseIndex";

const NO_LOCATION_MESSAGE = "Add a place";
const EXPIRED_MESSAGE = "Open Moonwake to refresh";

/** Every entry repeats the name, so this limit keeps the published data under 256 KB. */
const MAX_NAME_CODE_UNIT_COUNT = 30;

function buildDay(payload: WidgetPayload, lat: number): WidgetDay {
  const { placeName, index, phaseName, dateText, sunText, periods, shootingText, timeZoneText } = payload;
  return {
    locationName: placeName,
    activityIndex: index,
    phaseIndex: getPhaseIndex(phaseName, lat),
    spokenText: `${formatCount(index, "star")}, ${phaseName}`,
    dateText,
    sunText,
    periods,
    ...(shootingText !== undefined && { shootingText }),
    ...(timeZoneText !== undefined && { timeZoneText }),
  };
}

function buildCountdown(period: Period, startsAtMs: number, timeFormat: TimeFormat): WidgetCountdown {
  const interval = getPeriodInterval(period);
  const { hasStarted, remainingMs } = getCountdown(interval, startsAtMs);
  const label = formatCountdownLabel(period.kind, hasStarted).toUpperCase();
  return {
    nextPeriod: { kind: period.kind, label, timeText: formatCompactTimeRange(interval, timeFormat) },
    countdownEndMs: startsAtMs + remainingMs,
  };
}

/**
 * Converts the timeline of `location` to the entries that the native widgets draw, and appends an entry that replaces
 * them when they expire. Each entry starts on a whole minute, so its countdown agrees with the printed clock times.
 */
export function buildWidgetEntries(
  location: WidgetLocation | null,
  nowMs: number,
  options: WidgetTimelineOptions & { clockFormat: ClockFormat },
): WidgetEntry[] {
  const minuteStartMs = floorToMinute(nowMs);
  const url = buildDayLink({ locationId: location?.id });
  if (location === null) return [{ startsAtMs: minuteStartMs, url, message: NO_LOCATION_MESSAGE }];

  const { name, lat, timeZone } = location;
  const timeFormat = { timeZone, clockFormat: options.clockFormat };
  const timeline = buildWidgetTimeline(
    { ...location, name: truncateToCodeUnits(name, MAX_NAME_CODE_UNIT_COUNT) },
    new Date(minuteStartMs),
    options,
  );
  const entries = timeline.map(({ startsAt, payload }): WidgetEntry => {
    const startsAtMs = roundToMinute(Date.parse(startsAt));
    const day = buildDay(payload, lat);
    if (payload.nextPeriod === null)
      return { startsAtMs, url, day, activityIndexLabel: getActivityIndexLabel(payload.index) };
    return { startsAtMs, url, day, ...buildCountdown(payload.nextPeriod, startsAtMs, timeFormat) };
  });

  const lastDate = timeline[timeline.length - 1]?.payload.date;
  const expiryMs = lastDate === undefined ? minuteStartMs : getDateInterval(lastDate, timeZone).endMs;
  entries.push({ startsAtMs: expiryMs, url, message: EXPIRED_MESSAGE });
  // Of the entries that round to the same minute, only the last takes effect.
  return entries.filter((entry, index) => entry.startsAtMs !== entries[index + 1]?.startsAtMs);
}
