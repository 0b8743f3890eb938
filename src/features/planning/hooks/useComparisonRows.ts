import type { Location } from "@/features/locations/Location";
import type { ComparisonRow } from "@/features/planning/comparison";
import { type BestWindowsQuery, findBestWindows } from "@/features/planning/windows/findBestWindows";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useWeatherSnapshots } from "@/features/weather/hooks/useWeatherSnapshot";

/** Forecasts arrive one at a time, so each location's last result is cached separately. */
const cacheByLocation = new WeakMap<Location, { query: BestWindowsQuery; row: ComparisonRow }>();

function areEqualQueries(first: BestWindowsQuery, second: BestWindowsQuery): boolean {
  return first.snapshot === second.snapshot && first.nowMs === second.nowMs && first.maxWindKph === second.maxWindKph;
}

function getRow(location: Location, query: BestWindowsQuery): ComparisonRow {
  const entry = cacheByLocation.get(location);
  if (entry !== undefined && areEqualQueries(entry.query, query)) return entry.row;
  const row = { location, windows: findBestWindows(location, query) };
  cacheByLocation.set(location, { query, row });
  return row;
}

/** Returns the best windows of each of the memoized `locations`, from the cached forecasts. */
export function useComparisonRows(locations: readonly Location[], nowMs: number): ComparisonRow[] {
  const snapshotsById = useWeatherSnapshots(locations);
  const maxWindKph = useSetting("maxWindKph");
  return locations.map((location) =>
    getRow(location, { snapshot: snapshotsById.get(location.id) ?? null, nowMs, maxWindKph }),
  );
}
