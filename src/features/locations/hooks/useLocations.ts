import { createContext, useMemo } from "react";

import type { LocationStore } from "@/features/locations/createLocationStore";
import type { Location } from "@/features/locations/Location";
import {
  findActiveLocation,
  findLocation,
  type LocationsState,
  resolveTimeZone,
} from "@/features/locations/LocationsState";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useDeviceTimeZone } from "@/hooks/useClock";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { useStoreValue } from "@/hooks/useStoreValue";

export const LocationsContext = createContext<LocationStore | null>(null);

/** The store holds locations as stored. The hooks below return them with `resolveTimeZone` applied. */
export function useLocationStore(): LocationStore {
  return useRequiredContext(LocationsContext, "LocationsContext");
}

function useResolvedLocation(select: (state: LocationsState) => Location | null): Location | null {
  const location = useStoreValue(useLocationStore(), select);
  const deviceTimeZone = useDeviceTimeZone();
  return useMemo(() => location && resolveTimeZone(location, deviceTimeZone), [location, deviceTimeZone]);
}

export function useLocation(locationId: string | null): Location | null {
  return useResolvedLocation((state) => findLocation(state, locationId));
}

export function useActiveLocation(): Location | null {
  const settings = {
    activeLocationId: useSetting("activeLocationId"),
    useCurrentLocation: useSetting("useCurrentLocation"),
  };
  return useResolvedLocation((state) => findActiveLocation(state, settings));
}

export function useSavedLocations(): readonly Location[] {
  const locations = useStoreValue(useLocationStore(), (state) => state.savedLocations);
  const deviceTimeZone = useDeviceTimeZone();
  return useMemo(
    () => locations.map((location) => resolveTimeZone(location, deviceTimeZone)),
    [locations, deviceTimeZone],
  );
}
