import { useEffect } from "react";

import { useActiveLocation, useLocation, useLocationStore } from "@/features/locations/hooks/useLocations";
import { needsTimeZoneRequest } from "@/features/locations/providerTimeZone";
import { useSetting } from "@/features/settings/hooks/useSettings";

import { useStaleWeatherRefresh } from "./useStaleWeatherRefresh";
import { useWeatherStores } from "./useWeatherStores";

/** Keeps the active location's weather fresh, requests missing zones, and drops the snapshots that no location can use. */
export function useWeatherEffects(): void {
  const locationStore = useLocationStore();
  const { snapshotStore, refreshCoordinator } = useWeatherStores();
  const activeLocation = useActiveLocation();
  const widgetLocation = useLocation(useSetting("widgetLocationId"));
  const reminderLocation = useLocation(useSetting("reminderLocationId"));
  const locationsWithoutZone = [widgetLocation, reminderLocation].filter(
    (location) => location !== null && needsTimeZoneRequest(location),
  );

  useEffect(() => refreshCoordinator.startUpdates(), [refreshCoordinator]);
  useEffect(() => snapshotStore.pinPosition(activeLocation), [snapshotStore, activeLocation]);
  useEffect(() => locationStore.subscribe(snapshotStore.dropUnusableSnapshots), [locationStore, snapshotStore]);
  useStaleWeatherRefresh([activeLocation, ...locationsWithoutZone].filter((location) => location !== null));
}
