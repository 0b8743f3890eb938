import { createNameParser } from "./createNameParser";
import { MAX_WAYPOINT_COUNT } from "./importLimits";
import type { PositionResult, WaypointFileContent } from "./Waypoint";
import { type FileErrorCode, WaypointFileError } from "./WaypointFileError";

/** Receives the output of every format's reader, and applies the rules that the formats share. */
export type WaypointCollector = {
  /** The name is the first usable one of `nameTexts`. Throws above `MAX_WAYPOINT_COUNT`. */
  addWaypoint(nameTexts: (string | undefined)[], position: PositionResult): void;
  addSkippedShape(): void;
  /** Sets the code that `getContent` throws if no waypoint was added. */
  setEmptyErrorCode(errorCode: FileErrorCode): void;
  getContent(): WaypointFileContent;
};

export function createWaypointCollector(): WaypointCollector {
  const content: WaypointFileContent = {
    waypoints: [],
    skippedWaypoints: [],
    skippedShapeCount: 0,
    unsignedIndexes: { lat: [], lon: [] },
  };
  const { waypoints, skippedWaypoints, unsignedIndexes } = content;
  const parseName = createNameParser();
  let emptyErrorCode: FileErrorCode = "noWaypoints";

  function selectName(nameTexts: (string | undefined)[]): string {
    for (const text of nameTexts) {
      const name = text ? parseName(text) : null;
      if (name !== null) return name;
    }
    return `Waypoint ${waypoints.length + skippedWaypoints.length + 1}`;
  }

  return {
    addWaypoint(nameTexts, position) {
      const name = selectName(nameTexts);
      if (position.ok) {
        position.unsignedAxes?.forEach((axis) => unsignedIndexes[axis].push(waypoints.length));
        waypoints.push({ name, lat: position.lat, lon: position.lon, ...position.extension });
      } else {
        skippedWaypoints.push({ name, errorCode: position.errorCode });
      }
      if (Math.max(waypoints.length, skippedWaypoints.length) > MAX_WAYPOINT_COUNT) {
        throw new WaypointFileError("tooManyWaypoints");
      }
    },
    addSkippedShape() {
      content.skippedShapeCount += 1;
      emptyErrorCode = "onlyShapes";
    },
    setEmptyErrorCode(errorCode) {
      emptyErrorCode = errorCode;
    },
    getContent() {
      if (waypoints.length + skippedWaypoints.length === 0) throw new WaypointFileError(emptyErrorCode);
      return content;
    },
  };
}
