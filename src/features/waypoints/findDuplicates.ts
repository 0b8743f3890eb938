import type { Waypoint } from "./Waypoint";

/** About 1 m, which covers the rounding of coordinates that passed through a GPS unit. */
const TOLERANCE_DEG = 1e-5;

function getLatitudeBucket({ lat }: Waypoint): number {
  return Math.floor(lat / TOLERANCE_DEG);
}

function areCoordinatesNear(first: Waypoint, second: Waypoint): boolean {
  return Math.abs(first.lat - second.lat) <= TOLERANCE_DEG && Math.abs(first.lon - second.lon) <= TOLERANCE_DEG;
}

/** Returns a function that lists the `waypoints` at a position. Buckets avoid comparing all pairs. */
function createPositionLookup(waypoints: readonly Waypoint[]): (position: Waypoint) => Waypoint[] {
  const waypointsByBucket = new Map<number, Waypoint[]>();
  for (const waypoint of waypoints) {
    const bucket = getLatitudeBucket(waypoint);
    const bucketWaypoints = waypointsByBucket.get(bucket) ?? [];
    bucketWaypoints.push(waypoint);
    waypointsByBucket.set(bucket, bucketWaypoints);
  }
  return (position) =>
    [-1, 0, 1]
      .flatMap((offset) => waypointsByBucket.get(getLatitudeBucket(position) + offset) ?? [])
      .filter((waypoint) => areCoordinatesNear(waypoint, position));
}

/**
 * A waypoint from another app is a duplicate if the file repeats its name and position, or if a saved location has its
 * position: that location may have been renamed since its import. In a Moonwake export, waypoints at one position are
 * separate locations, so each saved location matches only one of them, which must have its name.
 */
export function findDuplicates(waypoints: readonly Waypoint[], savedLocations: readonly Waypoint[]): Set<Waypoint> {
  const listSavedLocationsAt = createPositionLookup(savedLocations);
  const earlierWaypointsByName = new Map<string, Waypoint[]>();
  const duplicates = new Set<Waypoint>();
  for (const waypoint of waypoints) {
    const earlierWaypoints = earlierWaypointsByName.get(waypoint.name) ?? [];
    const repeatCount = earlierWaypoints.filter((earlier) => areCoordinatesNear(earlier, waypoint)).length;
    earlierWaypoints.push(waypoint);
    earlierWaypointsByName.set(waypoint.name, earlierWaypoints);

    const savedMatches = listSavedLocationsAt(waypoint);
    const isFromMoonwake = waypoint.source !== undefined;
    const isDuplicate = isFromMoonwake
      ? repeatCount < savedMatches.filter(({ name }) => name === waypoint.name).length
      : repeatCount > 0 || savedMatches.length > 0;
    if (isDuplicate) duplicates.add(waypoint);
  }
  return duplicates;
}
