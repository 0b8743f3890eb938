import {
  computePhaseInstantMs,
  EPOCH_NEW_MOON_MS,
  getPrincipalPhase,
  MEAN_QUARTER_MS,
  type PrincipalPhase,
} from "./computePhaseInstantMs";
import { memoizeByIndex } from "./memoizeByIndex";

type PhaseEvent = { phase: PrincipalPhase; timestampMs: number };

/** One cycle of phases, from a true new moon to the next. */
export type Lunation = { newMoonMs: number; fullMoonMs: number; nextNewMoonMs: number };

const getPhaseInstantMs = memoizeByIndex(computePhaseInstantMs);

/** Returns the quarter index of the first principal phase at or after `timestampMs`. */
function findNextQuarterIndex(timestampMs: number): number {
  // A true phase is less than a day from its mean phase, so only the nearest one can be on either side.
  const nearestIndex = Math.round((timestampMs - EPOCH_NEW_MOON_MS) / MEAN_QUARTER_MS);
  return getPhaseInstantMs(nearestIndex) >= timestampMs ? nearestIndex : nearestIndex + 1;
}

function getPhaseEvent(quarterIndex: number): PhaseEvent {
  return { phase: getPrincipalPhase(quarterIndex), timestampMs: getPhaseInstantMs(quarterIndex) };
}

/** Returns the first principal phase at or after `timestampMs`. */
export function findNextPrincipalPhase(timestampMs: number): PhaseEvent {
  return getPhaseEvent(findNextQuarterIndex(timestampMs));
}

/** Returns the principal phases from `startMs` up to but excluding `endMs`, in time order. */
export function findPrincipalPhases(startMs: number, endMs: number): PhaseEvent[] {
  const firstIndex = findNextQuarterIndex(startMs);
  const phaseCount = findNextQuarterIndex(endMs) - firstIndex;
  return Array.from({ length: phaseCount }, (_, offset) => getPhaseEvent(firstIndex + offset));
}

/** Returns the lunation that starts at the last new moon before `timestampMs`. */
export function findLunation(timestampMs: number): Lunation {
  const newMoonIndex = 4 * Math.floor((findNextQuarterIndex(timestampMs) - 1) / 4);
  return {
    newMoonMs: getPhaseInstantMs(newMoonIndex),
    fullMoonMs: getPhaseInstantMs(newMoonIndex + 2),
    nextNewMoonMs: getPhaseInstantMs(newMoonIndex + 4),
  };
}
