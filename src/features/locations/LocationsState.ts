import type { Settings } from "@/features/settings/Settings";
import type { UnreadableRecordCounts } from "@/storage/createRecordCollection";
import { HOUR_MS } from "@/utils/durations";
import { getStandardOffsetMs } from "@/utils/timeZone";

import { CURRENT_LOCATION_ID, type Location } from "./Location";
import { getChosenTimeZone, getProviderTimeZone } from "./providerTimeZone";

const NAUTICAL_ZONE_PREFIX = "Etc/GMT";
const MAX_HARBOR_OFFSET_DIFFERENCE_MS = 3 * HOUR_MS;

export type LocationsState = UnreadableRecordCounts & {
  /** In order of creation, without the current location. */
  savedLocations: readonly Location[];
  /** Null until the first GPS fix, and after the user turns it off. */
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

/** Returns the ids of the locations that are in use even while inactive: for the widget, the reminders or Compare. */
export function listChosenLocationIds(settings: Settings): string[] {
  const reminderLocationId = settings.remindersEnabled ? settings.reminderLocationId : null;
  return [settings.widgetLocationId, reminderLocationId, ...(settings.comparedLocationIds ?? [])].filter(
    (id) => id !== null,
  );
}

export function isCurrentLocationInUse(state: LocationsState, settings: Settings): boolean {
  const usedIds = [findActiveLocation(state, settings)?.id, ...listChosenLocationIds(settings)];
  return state.currentLocation !== null && usedIds.includes(CURRENT_LOCATION_ID);
}

export function replaceLocation(state: LocationsState, location: Location): LocationsState {
  if (location.id === CURRENT_LOCATION_ID) return { ...state, currentLocation: location };
  const savedLocations = state.savedLocations.map((saved) => (saved.id === location.id ? location : saved));
  return { ...state, savedLocations };
}

/** A boat keeps the time of its harbor, which is taken to be the device's zone if that is near the nautical one. */
function isHarborTimeZone(deviceTimeZone: string, providerTimeZone: string): boolean {
  if (!providerTimeZone.startsWith(NAUTICAL_ZONE_PREFIX)) return false;
  const differenceMs = getStandardOffsetMs(deviceTimeZone) - getStandardOffsetMs(providerTimeZone);
  return Math.abs(differenceMs) <= MAX_HARBOR_OFFSET_DIFFERENCE_MS;
}

/**
 * Returns the stored `location` with the `timeZone` to display: the user's choice, else the weather provider's zone,
 * else `deviceTimeZone`. `needsTimeZoneRefresh` is true only in the last case, and such times must be labelled.
 */
export function resolveTimeZone(location: Location, deviceTimeZone: string): Location {
  const chosenTimeZone = getChosenTimeZone(location);
  if (chosenTimeZone !== null) return { ...location, timeZone: chosenTimeZone, needsTimeZoneRefresh: false };

  const providerTimeZone = getProviderTimeZone(location);
  if (providerTimeZone === null) return { ...location, timeZone: deviceTimeZone, needsTimeZoneRefresh: true };
  return isHarborTimeZone(deviceTimeZone, providerTimeZone) ? { ...location, timeZone: deviceTimeZone } : location;
}
