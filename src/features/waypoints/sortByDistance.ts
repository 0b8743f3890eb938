import type { Coordinates } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";

import type { Waypoint } from "./Waypoint";

/** Returns a copy of `waypoints` with the nearest to `origin` first. */
export function sortByDistance(waypoints: readonly Waypoint[], origin: Coordinates): Waypoint[] {
  return waypoints
    .map((waypoint) => ({ waypoint, distanceKm: getDistanceKm(origin, waypoint) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ waypoint }) => waypoint);
}
