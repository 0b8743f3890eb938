import type { MoonAppearance } from "@/features/solunar/buildMoonPhasePath";
import type { PhaseName } from "@/features/solunar/SolunarDay";

const PHASE_COUNT = 8;
const FULL_MOON_INDEX = PHASE_COUNT / 2;

const NORTHERN_PHASE_INDEXES: Record<PhaseName, number> = {
  "New moon": 0,
  "Waxing crescent": 1,
  "First quarter": 2,
  "Waxing gibbous": 3,
  "Full moon": 4,
  "Waning gibbous": 5,
  "Last quarter": 6,
  "Waning crescent": 7,
};

/** Returns the index of the widget's icon for `phaseName`. The icon is mirrored where `lat` is negative. */
export function getPhaseIndex(phaseName: PhaseName, lat: number): number {
  const northernIndex = NORTHERN_PHASE_INDEXES[phaseName];
  return lat < 0 ? (PHASE_COUNT - northernIndex) % PHASE_COUNT : northernIndex;
}

/** Returns the shape that the native widgets draw for `phaseIndex`. */
export function getPhaseAppearance(phaseIndex: number): MoonAppearance {
  const illumination = 1 - Math.abs(phaseIndex - FULL_MOON_INDEX) / FULL_MOON_INDEX;
  return { illumination, isWaxing: phaseIndex < FULL_MOON_INDEX, lat: 0 };
}
