import { sortByDistance } from "@/features/coordinates/sortByDistance";

import type { Location } from "./Location";

export const MAX_NEIGHBOR_COUNT = 11;
export const MAX_NEIGHBOR_DISTANCE_KM = 100;

/** Returns the other `locations` near `origin`, nearest first. */
export function listNeighbors(origin: Location, locations: readonly Location[]): Location[] {
  const otherLocations = locations.filter(({ id }) => id !== origin.id);
  return sortByDistance(otherLocations, origin, MAX_NEIGHBOR_DISTANCE_KM).slice(0, MAX_NEIGHBOR_COUNT);
}
