import type { Coordinates } from "./Coordinates";
import { getDistanceKm } from "./getDistanceKm";

/** Returns the `items` within `maxDistanceKm` of `origin`, nearest first. Equally distant items keep their order. */
export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
  maxDistanceKm = Infinity,
): Item[] {
  return items
    .map((item, index) => ({ item, index, distanceKm: getDistanceKm(origin, item) }))
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .sort((first, second) => first.distanceKm - second.distanceKm || first.index - second.index)
    .map(({ item }) => item);
}
