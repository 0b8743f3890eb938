import { getFreshInterval, type HourlyRow, isFreshAt, type WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { HOUR_MS } from "@/utils/durations";
import { containsInstant, type TimeInterval } from "@/utils/timeInterval";
import { getDateInterval, getLocalDate } from "@/utils/timeZone";

/** The weather at an instant. `precipProb` and `gustKph` describe the hour that contains it. */
export type Conditions = Omit<HourlyRow, "time">;

export type ConditionSpan = TimeInterval & { conditions: Conditions | null };

/** Returns the index of the last row at or before `timestampMs`, or -1. */
function findRowIndex(hourly: HourlyRow[], timestampMs: number): number {
  // UTC ISO strings sort in time order, so the binary search parses no row.
  const time = new Date(timestampMs).toISOString();
  let lowIndex = -1;
  let highIndex = hourly.length;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const row = hourly[middleIndex];
    if (row !== undefined && row.time <= time) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function getTodayStartMs({ timeZone }: WeatherSnapshot, nowMs: number): number {
  return getDateInterval(getLocalDate(nowMs, timeZone), timeZone).startMs;
}

/**
 * Returns the `current` block for an instant near the fetch, and otherwise the nearest hourly row. Returns null if
 * `timestampMs` is outside the forecast or on a date before that of `nowMs`.
 */
export function getConditionsAt(
  snapshot: WeatherSnapshot | null,
  timestampMs: number,
  nowMs: number,
): Conditions | null {
  if (snapshot === null) return null;
  if (timestampMs < nowMs && timestampMs < getTodayStartMs(snapshot, nowMs)) return null;

  const { hourly, current } = snapshot;
  const startIndex = findRowIndex(hourly, timestampMs);
  const startRow = hourly[startIndex];
  if (startRow === undefined) return null;

  // A row's probability and gust describe the preceding hour, so they come from the row at the end of this hour.
  const endRow = hourly[startIndex + 1];
  const precipProb = endRow?.precipProb ?? null;
  if (isFreshAt(snapshot, timestampMs)) return { ...current, precipProb };

  const elapsedMs = timestampMs - Date.parse(startRow.time);
  if (elapsedMs >= HOUR_MS) return null;
  const nearestRow = elapsedMs < HOUR_MS / 2 ? startRow : (endRow ?? startRow);
  const { tempC, code, windKph, windDirDeg, pressureHpa, isDay } = nearestRow;
  return { tempC, code, windKph, windDirDeg, pressureHpa, isDay, precipProb, gustKph: endRow?.gustKph ?? null };
}

/** Returns, in no order, the instants around `interval` at which the result of `getConditionsAt` can change. */
function listChangeInstantsMs(snapshot: WeatherSnapshot, interval: TimeInterval, nowMs: number): number[] {
  const { hourly } = snapshot;
  const firstIndex = Math.max(0, findRowIndex(hourly, interval.startMs));
  const rowInstantsMs = hourly
    .slice(firstIndex, findRowIndex(hourly, interval.endMs) + 1)
    .map(({ time }) => Date.parse(time))
    .flatMap((rowMs) => [rowMs, rowMs + HOUR_MS / 2, rowMs + HOUR_MS]);
  const freshInterval = getFreshInterval(snapshot);
  return [getTodayStartMs(snapshot, nowMs), freshInterval.startMs, freshInterval.endMs, ...rowInstantsMs];
}

/** Splits `interval` into consecutive spans, over each of which `getConditionsAt` is constant. */
export function listConditionSpans(
  snapshot: WeatherSnapshot | null,
  interval: TimeInterval,
  nowMs: number,
): ConditionSpan[] {
  const changeInstantsMs = snapshot === null ? [] : listChangeInstantsMs(snapshot, interval, nowMs);
  const startsMs = [...new Set([interval.startMs, ...changeInstantsMs])]
    .filter((startMs) => containsInstant(interval, startMs))
    .sort((firstMs, secondMs) => firstMs - secondMs);
  return startsMs.map((startMs, index) => ({
    startMs,
    endMs: startsMs[index + 1] ?? interval.endMs,
    conditions: getConditionsAt(snapshot, startMs, nowMs),
  }));
}
