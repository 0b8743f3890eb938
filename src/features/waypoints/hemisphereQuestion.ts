import { applySign, type Axis, AXIS_NAMES } from "@/features/coordinates/axes";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import { findLikelyMirror, type HemisphereEvidence } from "@/features/locations/findLikelyMirror";

import type { WaypointFileContent } from "./Waypoint";

/** Each sample is compared with every saved location. */
const MAX_SAMPLE_COUNT = 9;

/** One waypoint that represents the unsigned ones of a file, and its more likely reflection. */
export type HemisphereQuestion = { position: Coordinates; mirror: Coordinates };

function findAxisQuestion(
  content: WaypointFileContent,
  axis: Axis,
  evidence: HemisphereEvidence,
): HemisphereQuestion | null {
  const { waypoints, unsignedIndexes } = content;
  const stride = Math.ceil(unsignedIndexes[axis].length / MAX_SAMPLE_COUNT);
  const sampleIndexes = unsignedIndexes[axis].filter((_waypointIndex, index) => index % stride === 0);

  const questions = sampleIndexes.flatMap((waypointIndex) => {
    const position = waypoints[waypointIndex];
    if (position === undefined) return [];
    const unsignedAxes = AXIS_NAMES.filter((name) => unsignedIndexes[name].includes(waypointIndex));
    const mirror = findLikelyMirror(position, unsignedAxes, evidence);
    return mirror === null || mirror[axis] === position[axis] ? [] : [{ position, mirror }];
  });
  return questions.length >= sampleIndexes.length / 2 ? (questions[0] ?? null) : null;
}

/** Returns a question if the editor would ask one for at least half of the unsigned angles of an axis. */
export function findHemisphereQuestion(
  content: WaypointFileContent,
  evidence: HemisphereEvidence,
): HemisphereQuestion | null {
  return findAxisQuestion(content, "lon", evidence) ?? findAxisQuestion(content, "lat", evidence);
}

/** Reflects the unsigned angles of each axis on which `answer` differs from the position in `question`. */
export function applyHemisphereAnswer(
  content: WaypointFileContent,
  question: HemisphereQuestion,
  answer: Coordinates,
): WaypointFileContent {
  const waypoints = [...content.waypoints];
  for (const axis of AXIS_NAMES.filter((name) => answer[name] !== question.position[name])) {
    for (const index of content.unsignedIndexes[axis]) {
      const waypoint = waypoints[index];
      if (waypoint !== undefined) waypoints[index] = { ...waypoint, [axis]: applySign(waypoint[axis], true) };
    }
  }
  return { ...content, waypoints };
}
