import type { BodyEvent } from "@/features/astronomy/findBodyEvents";
import type { Lunation } from "@/features/astronomy/moonPhases";
import { DAY_MS, MINUTE_MS } from "@/utils/durations";
import { getGapMs } from "@/utils/timeInterval";

import { findNearestSunPairing } from "./findNearestSunPairing";
import type { PeriodInterval } from "./periodIntervals";
import type { IndexTerm } from "./SolunarDay";

type IndexInputs = { noonMs: number; lunation: Lunation; periods: PeriodInterval[]; sunEvents: BodyEvent[] };

const MAX_SUN_GAP_MS = 30 * MINUTE_MS;
const MAX_MAJOR_TO_MINOR_GAP_MS = 60 * MINUTE_MS;

/** Returns 0 to 2 points for the time between local noon and a new or full moon. */
function getPhasePoints(timeFromSyzygyMs: number): number {
  if (timeFromSyzygyMs <= DAY_MS) return 2;
  if (timeFromSyzygyMs <= 3 * DAY_MS) return 1;
  return 0;
}

function hasMajorNearMinor(periods: PeriodInterval[]): boolean {
  const majors = periods.filter((period) => period.kind === "major");
  const minors = periods.filter((period) => period.kind === "minor");
  return majors.some((major) => minors.some((minor) => getGapMs(major, minor) <= MAX_MAJOR_TO_MINOR_GAP_MS));
}

/** Returns the terms of the activity index that score. Their sum is from 1 to 5. */
export function computeIndexTerms({ noonMs, lunation, periods, sunEvents }: IndexInputs): IndexTerm[] {
  const terms: IndexTerm[] = [{ reason: "base", points: 1 }];

  const newMoonPoints = getPhasePoints(Math.min(noonMs - lunation.newMoonMs, lunation.nextNewMoonMs - noonMs));
  if (newMoonPoints > 0) terms.push({ reason: "newMoon", points: newMoonPoints });

  const fullMoonPoints = getPhasePoints(Math.abs(noonMs - lunation.fullMoonMs));
  if (fullMoonPoints > 0) terms.push({ reason: "fullMoon", points: fullMoonPoints });

  const pairing = findNearestSunPairing(periods, sunEvents);
  if (pairing !== null && pairing.gapMs <= MAX_SUN_GAP_MS) terms.push({ reason: pairing.sunEventKind, points: 1 });

  if (hasMajorNearMinor(periods)) terms.push({ reason: "majorNearMinor", points: 1 });
  return terms;
}
