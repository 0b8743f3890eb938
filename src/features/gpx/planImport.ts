import type { NewLocation } from "@/features/locations/createLocationStore";
import { type Coordinates, MAX_LOCATION_COUNT } from "@/features/locations/Location";
import { parseGpx } from "@/features/locations/parseGpx";

import type { GpxErrorCode } from "./readWaypointElements";
import type { SkippedWaypoint, Waypoint } from "./Waypoint";

/** About 1 m, which covers the rounding of coordinates that passed through a GPS unit. */
const DUPLICATE_TOLERANCE_DEG = 1e-5;

export type ImportPlan = {
  newLocations: NewLocation[];
  duplicateWaypoints: Waypoint[];
  skippedWaypoints: SkippedWaypoint[];
};

export type ImportError =
  | { errorCode: GpxErrorCode | "readFailed" }
  | { errorCode: "locationLimitExceeded"; newLocationCount: number; availableCount: number };

export type ImportResult = ({ ok: true } & ImportPlan) | ({ ok: false } & ImportError);

function areCoordinatesNear(first: Coordinates, second: Coordinates): boolean {
  return (
    Math.abs(first.lat - second.lat) <= DUPLICATE_TOLERANCE_DEG &&
    Math.abs(first.lon - second.lon) <= DUPLICATE_TOLERANCE_DEG
  );
}

/**
 * A duplicate has the name and position of a saved location or of an earlier waypoint. In a Moonwake export, however,
 * identical waypoints are separate locations, so each saved location matches only one of them.
 */
function findDuplicates(waypoints: readonly Waypoint[], savedLocations: readonly Waypoint[]): Set<Waypoint> {
  const positionsByName = new Map<string, Coordinates[]>();
  function getPositions(name: string): Coordinates[] {
    const positions = positionsByName.get(name) ?? [];
    positionsByName.set(name, positions);
    return positions;
  }
  for (const location of savedLocations) getPositions(location.name).push(location);

  const duplicates = new Set<Waypoint>();
  for (const waypoint of waypoints) {
    const isFromMoonwake = waypoint.source !== undefined;
    const positions = getPositions(waypoint.name);
    const matchIndex = positions.findIndex((position) => areCoordinatesNear(position, waypoint));
    if (matchIndex === -1) {
      if (!isFromMoonwake) positions.push(waypoint);
    } else {
      duplicates.add(waypoint);
      if (isFromMoonwake) positions.splice(matchIndex, 1);
    }
  }
  return duplicates;
}

function convertToLocation(waypoint: Waypoint): NewLocation {
  return { source: "manual", ...waypoint, needsTimeZoneRefresh: waypoint.timeZone === undefined };
}

/** Sorts the waypoints of `xml` into new, duplicate and invalid ones, without saving anything. */
export function planImport(xml: string, savedLocations: readonly Waypoint[]): ImportResult {
  const skippedWaypoints: SkippedWaypoint[] = [];
  const result = parseGpx(xml, { onWaypointSkipped: (waypoint) => skippedWaypoints.push(waypoint) });
  if (!result.ok) return result;

  const duplicates = findDuplicates(result.waypoints, savedLocations);
  const newLocations = result.waypoints.filter((waypoint) => !duplicates.has(waypoint)).map(convertToLocation);
  const availableCount = MAX_LOCATION_COUNT - savedLocations.length;
  if (newLocations.length > availableCount) {
    return { ok: false, errorCode: "locationLimitExceeded", newLocationCount: newLocations.length, availableCount };
  }
  return { ok: true, newLocations, duplicateWaypoints: [...duplicates], skippedWaypoints };
}
