import { useEffect } from "react";

import type { Location } from "@/features/locations/Location";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { useStoreValue } from "@/hooks/useStoreValue";

import { useWeatherStores } from "./useWeatherStores";

/** Returns the last snapshot of any location, whatever its age. It reads the cache and sends no request. */
export function useWeatherSnapshot({ id }: Pick<Location, "id">): WeatherSnapshot | null {
  const { snapshotStore } = useWeatherStores();
  useEffect(() => void snapshotStore.loadSnapshot(id), [snapshotStore, id]);
  return useStoreValue(snapshotStore, (snapshots) => snapshots.get(id) ?? null);
}
