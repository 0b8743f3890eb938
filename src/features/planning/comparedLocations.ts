import { listNeighbors, MAX_NEIGHBOR_COUNT } from "@/features/locations/listNeighbors";
import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";

export const MAX_COMPARED_LOCATION_COUNT = MAX_NEIGHBOR_COUNT + 1;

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
  // The last GPS fix is not a destination, so it is not a neighbour.
  const savedLocations = locations.filter(({ id }) => id !== CURRENT_LOCATION_ID);
  const neighbors = listNeighbors(activeLocation, savedLocations);
  return locations.filter((location) => location.id === activeLocation.id || neighbors.includes(location));
}
