import type { PrincipalPhase } from "@/features/astronomy/computePhaseInstantMs";
import { findNextPrincipalPhase } from "@/features/astronomy/moonPhases";
import type { TimeInterval } from "@/utils/timeInterval";

import type { PhaseName } from "./SolunarDay";

export const PRINCIPAL_PHASE_NAMES: Record<PrincipalPhase, PhaseName> = {
  newMoon: "New moon",
  firstQuarter: "First quarter",
  fullMoon: "Full moon",
  lastQuarter: "Last quarter",
};

const PRECEDING_PHASE_NAMES: Record<PrincipalPhase, PhaseName> = {
  newMoon: "Waning crescent",
  firstQuarter: "Waxing crescent",
  fullMoon: "Waxing gibbous",
  lastQuarter: "Waning gibbous",
};

/** Returns the name of the principal phase inside `dateInterval`, or else of the intermediate phase. */
export function getPhaseName(dateInterval: TimeInterval): PhaseName {
  const { phase, timestampMs } = findNextPrincipalPhase(dateInterval.startMs);
  return timestampMs < dateInterval.endMs ? PRINCIPAL_PHASE_NAMES[phase] : PRECEDING_PHASE_NAMES[phase];
}
