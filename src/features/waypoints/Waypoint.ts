import type { Axis } from "@/features/coordinates/axes";
import type { Coordinates } from "@/features/coordinates/Coordinates";

import type { Extension } from "./parseExtension";

/** The fields of `Extension` are present only in a Moonwake export, which always includes `source`. */
export type Waypoint = Coordinates & { name: string } & Partial<Extension>;

export type WaypointErrorCode =
  | "coordinatesMissing"
  | "coordinatesUnreadable"
  | "coordinatesOutOfRange"
  | "coordinatesConflict"
  | "tooManyCells"
  | "summaryRow"
  | "extensionInvalid";

export type SkippedWaypoint = { name: string; errorCode: WaypointErrorCode };

/** `unsignedAxes` lists the angles that have neither a sign nor a hemisphere in a format that does not define one. */
export type PositionResult =
  | (Coordinates & { ok: true; unsignedAxes?: Axis[]; extension?: Extension })
  | { ok: false; errorCode: WaypointErrorCode };

export type WaypointFileContent = {
  /** In file order. */
  waypoints: Waypoint[];
  skippedWaypoints: SkippedWaypoint[];
  /** The number of KML lines and areas. */
  skippedShapeCount: number;
  /** For each axis, the indexes of the `waypoints` whose angle is unsigned and was read as north or east. */
  unsignedIndexes: Record<Axis, number[]>;
};
