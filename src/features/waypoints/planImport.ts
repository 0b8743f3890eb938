import type { NewLocation } from "@/features/locations/createLocationStore";
import { MAX_LOCATION_COUNT } from "@/features/locations/Location";

import { findDuplicates } from "./findDuplicates";
import { parseGpx } from "./parseGpx";
import type { GpxErrorCode } from "./readWaypointElements";
import type { SkippedWaypoint, Waypoint } from "./Waypoint";

export type ImportPlan = {
  newLocations: NewLocation[];
  duplicateWaypoints: Waypoint[];
  skippedWaypoints: SkippedWaypoint[];
};

export type ImportError =
  | { errorCode: GpxErrorCode | "readFailed" }
  | { errorCode: "locationLimitExceeded"; newLocationCount: number; availableCount: number };

export type ImportResult = ({ ok: true } & ImportPlan) | ({ ok: false } & ImportError);

function convertToLocation(waypoint: Waypoint): NewLocation {
  return { source: "manual", ...waypoint, needsTimeZoneRefresh: waypoint.timeZone === undefined };
}

/** Sorts the waypoints of `xml` into new, duplicate and invalid ones, without saving anything. */
export function planImport(
  xml: string,
  savedLocations: readonly Waypoint[],
  onXmlError?: (error: unknown) => void,
): ImportResult {
  const skippedWaypoints: SkippedWaypoint[] = [];
  const result = parseGpx(xml, { onWaypointSkipped: (waypoint) => skippedWaypoints.push(waypoint), onXmlError });
  if (!result.ok) return result;

  const duplicates = findDuplicates(result.waypoints, savedLocations);
  const newLocations = result.waypoints.filter((waypoint) => !duplicates.has(waypoint)).map(convertToLocation);
  const availableCount = MAX_LOCATION_COUNT - savedLocations.length;
  if (newLocations.length > availableCount) {
    return { ok: false, errorCode: "locationLimitExceeded", newLocationCount: newLocations.length, availableCount };
  }
  return { ok: true, newLocations, duplicateWaypoints: [...duplicates], skippedWaypoints };
}
