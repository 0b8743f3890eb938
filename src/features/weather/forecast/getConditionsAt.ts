import { type HourlyRow, isFreshAt, type WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { HOUR_MS } from "@/utils/durations";
import { getLocalDate } from "@/utils/timeZone";

/** The weather at an instant. `precipProb` and `gustKph` describe the hour that contains it. */
export type Conditions = Omit<HourlyRow, "time">;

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
  const { hourly, current, timeZone } = snapshot;
  if (getLocalDate(timestampMs, timeZone) < getLocalDate(nowMs, timeZone)) return null;

  // UTC ISO strings sort in time order, so the search parses no row.
  const time = new Date(timestampMs).toISOString();
  const startIndex = hourly.findLastIndex((row) => row.time <= time);
  const startRow = hourly[startIndex];
  if (startRow === undefined) return null;

  // A row's probability and gust describe the preceding hour, so they come from the row at the end of this hour.
  const endRow = hourly[startIndex + 1];
  const precipProb = endRow?.precipProb ?? null;
  if (isFreshAt(snapshot, timestampMs)) return { ...current, precipProb };

  const elapsedMs = timestampMs - Date.parse(startRow.time);
  if (elapsedMs >= HOUR_MS) return null;
  const nearestRow = elapsedMs < HOUR_MS / 2 ? startRow : (endRow ?? startRow);
  return { ...nearestRow, precipProb, gustKph: endRow?.gustKph ?? null };
}
