import { parseWaypoint } from "./parseWaypoint";
import { type GpxErrorCode, readWaypointElements } from "./readWaypointElements";
import type { SkippedWaypoint, Waypoint } from "./Waypoint";

type GpxResult =
  { ok: true; waypoints: Waypoint[]; skippedWaypointCount: number } | { ok: false; errorCode: GpxErrorCode };

type Options = {
  onWaypointSkipped?(skippedWaypoint: SkippedWaypoint): void;
  /** Receives the exception that caused an `xmlMalformed` result. */
  onXmlError?(error: unknown): void;
};

/** Reads the waypoints of a GPX 1.0 or 1.1 document, in file order. An invalid waypoint is skipped and counted. */
export function parseGpx(xml: string, { onWaypointSkipped, onXmlError }: Options = {}): GpxResult {
  const result = readWaypointElements(xml, onXmlError);
  if (!result.ok) return result;

  const waypoints: Waypoint[] = [];
  for (const waypoint of result.elements.map(parseWaypoint)) {
    if ("errorCode" in waypoint) onWaypointSkipped?.(waypoint);
    else waypoints.push(waypoint);
  }
  return { ok: true, waypoints, skippedWaypointCount: result.elements.length - waypoints.length };
}
