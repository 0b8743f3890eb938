import { type CoordinateFormat, formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";

import { hasPositionInName } from "./hasPositionInName";

const GENERIC_NAME = "My spot";

/** The user's choices for one share. They do not change the stored location. */
type DisclosureOptions = { name: string; includesCoordinates: boolean };

export type SharedLocationTexts = { locationName: string; coordinatesText: string | null };

/** Replaces "Current location", which is false for a recipient. */
export function getDefaultDisclosure({ id, name }: Location): DisclosureOptions {
  return { name: id === CURRENT_LOCATION_ID ? GENERIC_NAME : name, includesCoordinates: false };
}

/** Replaces a `name` that would disclose the position, unless `includesCoordinates` is true. */
export function describeSharedLocation(
  location: Location,
  { name, includesCoordinates }: DisclosureOptions,
  coordFormat: CoordinateFormat,
): SharedLocationTexts {
  if (includesCoordinates) return { locationName: name, coordinatesText: formatCoordinates(location, coordFormat) };
  return { locationName: hasPositionInName(name, location) ? GENERIC_NAME : name, coordinatesText: null };
}
