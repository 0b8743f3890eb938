import { MAX_LOCATION_COUNT } from "@/features/locations/Location";
import type { NewLocation } from "@/features/locations/locationChanges";

import { findDuplicates } from "./findDuplicates";
import type { Waypoint, WaypointFileContent } from "./Waypoint";

export const IMPORT_GROUP_NAMES = ["newWaypoints", "duplicateWaypoints", "skippedWaypoints"] as const;

export type ImportGroupName = (typeof IMPORT_GROUP_NAMES)[number];

export type ImportPlan = Pick<WaypointFileContent, "skippedWaypoints" | "skippedShapeCount"> & {
  newWaypoints: Waypoint[];
  duplicateWaypoints: Waypoint[];
  /** The number of locations that can still be saved. */
  availableCount: number;
};

/** Sorts the waypoints of a file into new, duplicate and invalid ones, without saving anything. */
export function planImport(content: WaypointFileContent, savedLocations: readonly Waypoint[]): ImportPlan {
  const { waypoints, skippedWaypoints, skippedShapeCount } = content;
  const duplicates = findDuplicates(waypoints, savedLocations);
  return {
    newWaypoints: waypoints.filter((waypoint) => !duplicates.has(waypoint)),
    duplicateWaypoints: [...duplicates],
    skippedWaypoints,
    skippedShapeCount,
    availableCount: Math.max(MAX_LOCATION_COUNT - savedLocations.length, 0),
  };
}

export function convertToLocation({ timeZone, ...fields }: Waypoint): NewLocation {
  return {
    source: "manual",
    ...fields,
    needsTimeZoneRefresh: timeZone === undefined,
    ...(timeZone !== undefined && { timeZone }),
    ...(fields.tideStationId !== undefined && { tideAnchor: { lat: fields.lat, lon: fields.lon } }),
  };
}
