import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";

import type { SharedDay } from "./SharedDay";

const GENERIC_NAME = "My spot";

export type SharedLocationTexts = { locationName: string; coordinatesText: string | null };

/** Returns true if `name` contains the whole degrees of both `lat` and `lon`, as decimal and DMS notations do. */
function hasCoordinatesInName({ name, lat, lon }: Location): boolean {
  // Two long numbers can be a position in a notation without separators, such as NMEA or UTM.
  if ((name.match(/\d{4,}/g) ?? []).length >= 2) return true;
  const integers = (name.match(/\d+/g) ?? []).map(Number);
  const latIndex = integers.indexOf(Math.trunc(Math.abs(lat)));
  const lonIndex = integers.lastIndexOf(Math.trunc(Math.abs(lon)));
  return latIndex !== -1 && lonIndex !== -1 && latIndex !== lonIndex;
}

/** Replaces a name that would disclose the coordinates, and "Current location", which is false for a recipient. */
export function describeSharedLocation({ location, coordFormat, includesCoordinates }: SharedDay): SharedLocationTexts {
  const isNameReplaced =
    location.id === CURRENT_LOCATION_ID || (!includesCoordinates && hasCoordinatesInName(location));
  return {
    locationName: isNameReplaced ? GENERIC_NAME : location.name,
    coordinatesText: includesCoordinates ? formatCoordinates(location, coordFormat) : null,
  };
}
