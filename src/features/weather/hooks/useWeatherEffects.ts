import { useEffect } from "react";

import { useActiveLocation, useLocationStore } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { findLocation } from "@/features/locations/LocationsState";
import { needsTimeZoneRequest } from "@/features/locations/providerTimeZone";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useStoreValue } from "@/hooks/useStoreValue";

import { useStaleWeatherRefresh } from "./useStaleWeatherRefresh";
import { useWeatherStores } from "./useWeatherStores";

/** Returns the locations that are chosen for the widget, the reminders or Compare and still need their zone. */
function useChosenLocationsWithoutZone(): Location[] {
  const locationsState = useStoreValue(useLocationStore(), (state) => state);
  const widgetLocationId = useSetting("widgetLocationId");
  const reminderLocationId = useSetting("reminderLocationId");
  const comparedLocationIds = useSetting("comparedLocationIds") ?? [];
  return [widgetLocationId, reminderLocationId, ...comparedLocationIds]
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
  useStaleWeatherRefresh([activeLocation, ...locationsWithoutZone].filter((location) => location !== null));
}
