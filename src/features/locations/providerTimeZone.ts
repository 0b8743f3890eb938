import { areCoordinatesEqual, type Coordinates } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { isKnownTimeZone } from "@/utils/timeZone";

import type { Location } from "./Location";

/** What a weather provider reported for a position is valid up to this distance from it. */
export const MAX_LOOKUP_DISTANCE_KM = 25;
/** A zone that was fetched farther away is still displayed, but is requested again. */
const MAX_CONFIRMED_DISTANCE_KM = 2;

export function getTimeZoneOrigin({ timeZoneOrigin, lat, lon }: Location): Coordinates {
  return timeZoneOrigin ?? { lat, lon };
}

export function getChosenTimeZone({ chosenTimeZone }: Location): string | null {
  return chosenTimeZone !== undefined && isKnownTimeZone(chosenTimeZone) ? chosenTimeZone : null;
}

export function getProviderTimeZone({ timeZone, needsTimeZoneRefresh }: Location): string | null {
  return !needsTimeZoneRefresh && isKnownTimeZone(timeZone) ? timeZone : null;
}

/** Returns `location` with the zone that was fetched for `origin`, or with an unknown zone if `origin` is too far. */
export function setProviderTimeZone(location: Location, timeZone: string | null, origin: Coordinates): Location {
  if (timeZone === null || getDistanceKm(origin, location) > MAX_LOOKUP_DISTANCE_KM) {
    return { ...location, needsTimeZoneRefresh: true, timeZoneOrigin: undefined };
  }
  const timeZoneOrigin = areCoordinatesEqual(origin, location) ? undefined : { lat: origin.lat, lon: origin.lon };
  return { ...location, timeZone, needsTimeZoneRefresh: false, timeZoneOrigin };
}

/** Returns true if the zone of `location`, stored or resolved, requires a weather request even with a fresh forecast. */
export function needsTimeZoneRequest(location: Location): boolean {
  if (getChosenTimeZone(location) !== null) return false;
  if (getProviderTimeZone(location) === null) return true;
  return getDistanceKm(getTimeZoneOrigin(location), location) > MAX_CONFIRMED_DISTANCE_KM;
}
