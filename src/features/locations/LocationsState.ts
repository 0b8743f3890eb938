import type { Settings } from "@/features/settings/Settings";
import type { UnreadableRecordCounts } from "@/storage/createRecordCollection";
import { isKnownTimeZone } from "@/utils/timeZone";

import { CURRENT_LOCATION_ID, type Location } from "./Location";

export type LocationsState = UnreadableRecordCounts & {
  /** In order of creation, without the current location. */
  savedLocations: readonly Location[];
  /** Null until the first GPS fix. */
  currentLocation: Location | null;
  hasLoadFailed: boolean;
};

export const EMPTY_LOCATIONS_STATE: LocationsState = {
  savedLocations: [],
  currentLocation: null,
  hasLoadFailed: false,
  invalidRecordCount: 0,
  newerVersionRecordCount: 0,
};

export function findLocation(state: LocationsState, locationId: string | null): Location | null {
  if (locationId === CURRENT_LOCATION_ID) return state.currentLocation;
  return state.savedLocations.find(({ id }) => id === locationId) ?? null;
}

/** Falls back to the first saved location if the settings name a location that does not exist. */
export function findActiveLocation(
  state: LocationsState,
  settings: Pick<Settings, "activeLocationId" | "useCurrentLocation">,
): Location | null {
  if (settings.useCurrentLocation && state.currentLocation !== null) return state.currentLocation;
  return findLocation(state, settings.activeLocationId) ?? state.savedLocations[0] ?? null;
}

export function replaceLocation(state: LocationsState, location: Location): LocationsState {
  if (location.id === CURRENT_LOCATION_ID) return { ...state, currentLocation: location };
  const savedLocations = state.savedLocations.map((saved) => (saved.id === location.id ? location : saved));
  return { ...state, savedLocations };
}

/** Returns `location` with the zone that its times are shown in: `deviceTimeZone` until its own zone is known. */
export function resolveTimeZone(location: Location, deviceTimeZone: string): Location {
  if (!location.needsTimeZoneRefresh && isKnownTimeZone(location.timeZone)) return location;
  return { ...location, timeZone: deviceTimeZone, needsTimeZoneRefresh: true };
}
