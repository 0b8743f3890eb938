import { useEffect, useMemo } from "react";

import type { Location } from "@/features/locations/Location";
import { findSnapshot } from "@/features/weather/cache/createSnapshotStore";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { useFocusedStoreValue } from "@/hooks/useFocusedStoreValue";
import { useStoreValue } from "@/hooks/useStoreValue";

import { useWeatherStores } from "./useWeatherStores";

type ZonedPosition = Pick<Location, "lat" | "lon" | "timeZone">;

/** The provider's zone can differ from the one in which a location shows its dates and times. */
function applyTimeZone(snapshot: WeatherSnapshot, timeZone: string): WeatherSnapshot {
  return snapshot.timeZone === timeZone ? snapshot : { ...snapshot, timeZone };
}

/** Returns the best snapshot for a location, whatever its age, in the location's zone. It sends no request. */
export function useWeatherSnapshot({ lat, lon, timeZone }: ZonedPosition): WeatherSnapshot | null {
  const { snapshotStore } = useWeatherStores();
  const snapshot = useStoreValue(snapshotStore, (state) => findSnapshot(state, { lat, lon }));
  // After an eviction, `isMissing` triggers the load of the next best snapshot.
  const isMissing = snapshot === null;
  useEffect(() => void snapshotStore.loadSnapshots([{ lat, lon }]), [snapshotStore, lat, lon, isMissing]);
  return useMemo(() => snapshot && applyTimeZone(snapshot, timeZone), [snapshot, timeZone]);
}

/** Like `useWeatherSnapshot` for a memoized list. The result is by location id, and omits a location that has none. */
export function useWeatherSnapshots(locations: readonly Location[]): ReadonlyMap<string, WeatherSnapshot> {
  const { snapshotStore } = useWeatherStores();
  const snapshotsState = useFocusedStoreValue(snapshotStore, (state) => state);
  const snapshotsById = useMemo(() => {
    const result = new Map<string, WeatherSnapshot>();
    for (const location of locations) {
      const snapshot = findSnapshot(snapshotsState, location);
      if (snapshot !== null) result.set(location.id, applyTimeZone(snapshot, location.timeZone));
    }
    return result;
  }, [snapshotsState, locations]);
  useEffect(() => void snapshotStore.loadSnapshots(locations), [snapshotStore, locations, snapshotsById.size]);
  return snapshotsById;
}
