import { useEffect } from "react";

import { useActiveLocation, useLocationStore } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { findLocation, listChosenLocationIds } from "@/features/locations/LocationsState";
import { needsTimeZoneRequest } from "@/features/locations/providerTimeZone";
import { useSettingsStore } from "@/features/settings/hooks/useSettings";
import { useStoreValue } from "@/hooks/useStoreValue";

import { useStaleWeatherRefresh } from "./useStaleWeatherRefresh";
import { useWeatherStores } from "./useWeatherStores";

function useChosenLocationsWithoutZone(): Location[] {
  const locationsState = useStoreValue(useLocationStore(), (state) => state);
  const settings = useStoreValue(useSettingsStore(), (state) => state);
  return listChosenLocationIds(settings)
    .flatMap((locationId) => findLocation(locationsState, locationId) ?? [])
    .filter(needsTimeZoneRequest);
}

/** Keeps the active location's weather fresh, requests missing zones, and drops the snapshots that no location can use. */
export function useWeatherEffects(): void {
  const locationStore = useLocationStore();
  const { snapshotStore, refreshCoordinator } = useWeatherStores();
  const activeLocation = useActiveLocation();
  const locationsWithoutZone = useChosenLocationsWithoutZone();

  useEffect(() => refreshCoordinator.startUpdates(), [refreshCoordinator]);
  useEffect(() => snapshotStore.pinPosition(activeLocation), [snapshotStore, activeLocation]);
  useEffect(() => locationStore.subscribe(snapshotStore.dropUnusableSnapshots), [locationStore, snapshotStore]);
  useStaleWeatherRefresh(activeLocation === null ? [] : [activeLocation]);
  useStaleWeatherRefresh(locationsWithoutZone);
}
