import { createContext, type PropsWithChildren, type ReactElement, useMemo, useState } from "react";

import { useRequiredContext } from "@/components/useRequiredContext";
import { createLocationStore, type LocationStore } from "@/features/locations/createLocationStore";
import type { Location } from "@/features/locations/Location";
import {
  findActiveLocation,
  findLocation,
  type LocationsState,
  resolveTimeZone,
} from "@/features/locations/LocationsState";
import { useServices } from "@/services/ServicesContext";

import { useDeviceTimeZone } from "./ClockProvider";
import { useSetting } from "./SettingsProvider";
import { useInitialLoad } from "./useInitialLoad";
import { useStoreValue } from "./useStoreValue";

const LocationsContext = createContext<LocationStore | null>(null);

/** Renders `children` once the stored locations have been read. */
export function LocationsProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createLocationStore(services));
  const isLoaded = useInitialLoad(store);
  return <LocationsContext value={store}>{isLoaded && children}</LocationsContext>;
}

/** The store holds locations as stored. The hooks below return them with `resolveTimeZone` applied. */
export function useLocationStore(): LocationStore {
  return useRequiredContext(LocationsContext, "LocationsProvider");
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
