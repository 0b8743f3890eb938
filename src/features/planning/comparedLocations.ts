import { sortByDistance } from "@/features/coordinates/sortByDistance";
import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";

export const MAX_COMPARED_LOCATION_COUNT = 12;
export const MAX_NEIGHBOR_DISTANCE_KM = 100;

/** The last GPS fix is not a destination, so it is not a neighbour. */
function listNeighbors(locations: readonly Location[], activeLocation: Location): Location[] {
  const candidates = locations.filter(({ id }) => id !== activeLocation.id && id !== CURRENT_LOCATION_ID);
  return sortByDistance(candidates, activeLocation, MAX_NEIGHBOR_DISTANCE_KM).slice(0, MAX_COMPARED_LOCATION_COUNT - 1);
}

/**
 * Returns the `locations` with `chosenIds` or, if there are none, `activeLocation` and its nearest neighbours. They keep
 * their order, because opening a window changes `activeLocation` and must not rearrange the table.
 */
export function selectComparedLocations(
  locations: readonly Location[],
  activeLocation: Location,
  chosenIds: readonly string[] | null,
): Location[] {
  const chosenLocations = locations.filter(({ id }) => chosenIds?.includes(id));
  if (chosenLocations.length > 0) return chosenLocations.slice(0, MAX_COMPARED_LOCATION_COUNT);
  const neighbors = listNeighbors(locations, activeLocation);
  return locations.filter((location) => location.id === activeLocation.id || neighbors.includes(location));
}
