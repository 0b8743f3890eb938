import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";

export const MAX_COMPARED_LOCATION_COUNT = 12;
export const MAX_NEIGHBOR_DISTANCE_KM = 100;

/** `distanceKm` is measured from the active location. */
export type LocationDistance = { location: Location; distanceKm: number };

/** Returns `activeLocation`, and then the other `locations` in order of their distance from it. */
export function sortByDistance(activeLocation: Location, locations: readonly Location[]): LocationDistance[] {
  const others = locations
    .filter(({ id }) => id !== activeLocation.id)
    .map((location) => ({ location, distanceKm: getDistanceKm(activeLocation, location) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return [{ location: activeLocation, distanceKm: 0 }, ...others];
}

/** The last GPS fix is not a destination, so it is not a neighbour. */
function isNeighbor({ location, distanceKm }: LocationDistance): boolean {
  return distanceKm <= MAX_NEIGHBOR_DISTANCE_KM && location.id !== CURRENT_LOCATION_ID;
}

/**
 * Returns the locations with `chosenIds`, from the result of `sortByDistance`. If `chosenIds` is null or names no
 * existing location, returns the active location and its nearest neighbours.
 */
export function selectComparedLocations(
  sortedLocations: readonly LocationDistance[],
  chosenIds: readonly string[] | null,
): Location[] {
  const chosen = sortedLocations.filter(({ location }) => chosenIds?.includes(location.id));
  const selected =
    chosen.length > 0 ? chosen : sortedLocations.filter((entry, index) => index === 0 || isNeighbor(entry));
  return selected.slice(0, MAX_COMPARED_LOCATION_COUNT).map(({ location }) => location);
}
