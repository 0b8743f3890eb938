import type { Coordinates } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { isNearby } from "@/features/weather/cache/snapshotIndex";
import { isFreshAt, type WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { floorToMinute, MINUTE_MS } from "@/utils/durations";
import { formatCount } from "@/utils/formatCount";
import { formatDate } from "@/utils/formatDate";
import { formatAge } from "@/utils/formatDuration";
import { formatTime, type TimeFormat } from "@/utils/formatTime";
import { formatDistance, type LengthUnit } from "@/utils/formatUnits";
import { getLocalDate, getZoneAbbreviation } from "@/utils/timeZone";

/** Exceeds the error of the rounded coordinates in a request. */
const MAX_SAME_POSITION_KM = 0.15;

/** A snapshot, and the position that it is shown for. */
type DisplayedSnapshot = { snapshot: WeatherSnapshot; position: Coordinates };

/** Returns "Updated 4 min ago", or the date of the fetch if the clock has since been set back to before it. */
export function formatSnapshotAge(
  { fetchedAt, timeZone }: Pick<WeatherSnapshot, "fetchedAt" | "timeZone">,
  nowMs: number,
): string {
  const fetchedAtMs = floorToMinute(Date.parse(fetchedAt));
  // `nowMs` can still be the previous minute just after a fetch.
  if (fetchedAtMs <= nowMs + MINUTE_MS) return `Updated ${formatAge(nowMs - fetchedAtMs)}`;
  return `Updated ${formatDate(getLocalDate(fetchedAtMs, timeZone), "monthDay")}, before your phone’s clock changed`;
}

export function isFallback({ snapshot, position }: DisplayedSnapshot, nowMs: number): boolean {
  return !isFreshAt(snapshot, nowMs) || !isNearby(snapshot, position);
}

/** Returns "Updated 3 h ago · from 5.2 mi away": the greatest age and fallback distance. `items` must not be empty. */
export function formatSnapshotLabel(items: DisplayedSnapshot[], nowMs: number, lengthUnit: LengthUnit): string {
  const oldestSnapshot = items
    .map(({ snapshot }) => snapshot)
    .reduce((oldest, snapshot) => (snapshot.fetchedAt < oldest.fetchedAt ? snapshot : oldest));
  const ageText = formatSnapshotAge(oldestSnapshot, nowMs);

  const fallbacks = items.filter((item) => isFallback(item, nowMs));
  const distanceKm = Math.max(0, ...fallbacks.map(({ snapshot, position }) => getDistanceKm(snapshot, position)));
  if (distanceKm <= MAX_SAME_POSITION_KM) return ageText;
  return `${ageText} · from ${items.length > 1 ? "up to " : ""}${formatDistance(distanceKm, lengthUnit)} away`;
}

/** Returns "Fetched Sun, Oct 17 at 9:02 AM PDT". */
export function formatFetchTime({ fetchedAt }: WeatherSnapshot, timeFormat: TimeFormat): string {
  // Rounds down, as the app's clock does, so that a fetch never appears to be in the future.
  const fetchedAtMs = floorToMinute(Date.parse(fetchedAt));
  const dateText = formatDate(getLocalDate(fetchedAtMs, timeFormat.timeZone), "weekdayMonthDay");
  const zoneText = getZoneAbbreviation(fetchedAtMs, timeFormat.timeZone);
  return `Fetched ${dateText} at ${formatTime(fetchedAtMs, timeFormat)} ${zoneText}`;
}

/** Returns "Updated 5 of 6 places." */
export function formatRefreshCount(updatedCount: number, locationCount: number): string {
  return `Updated ${updatedCount} of ${formatCount(locationCount, "place")}.`;
}

export function formatRefreshFailure(updatedCount: number, locationCount: number): string {
  const result = updatedCount === 0 ? "Couldn’t update the weather." : formatRefreshCount(updatedCount, locationCount);
  return `${result} Check your signal or try again later.`;
}
