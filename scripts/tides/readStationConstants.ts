// These corrections belong to the pinned versions of @neaps/tide-database and @neaps/tide-predictor.
import assert from "node:assert/strict";

import type { Station } from "@neaps/tide-database";

import type { Phasor } from "@/features/tides/data/phasorEncoding";
import { getTideSource, type TideSource } from "@/features/tides/TideStation";

import { MEAN_LEVEL_NAME } from "./createConstituentBuilder";

/** The angles that convert a source's phase convention to the predictor's, by constituent name. */
const PHASE_CORRECTIONS_DEG: Record<TideSource, Record<string, number>> = {
  noaa: { M3: 180 },
  kartverket: { M3: 180, SA_KV: 283.4, S1_KV: -193.4 },
  // Fitted to official tide tables.
  ticon: { M3: 180, S3: 180, SGM: 180, T3: 180, R3: 90, "3L2": 90, "2MK5": 90, "2MO5": -90 },
};
/** The phases of these TICON providers need no correction. */
const UNCORRECTED_ID_PATTERN = /-(wsv|rws)$/;
/** Kartverket constituents that the predictor does not define. Their amplitudes are at most 3.5 mm. */
const OMITTED_NAMES = ["OQ2_KV", "ALP1", "BET1"];

function readMeanLevel({ id, datums, chart_datum: chartDatum = "" }: Station): Phasor {
  const meanLevelM = (datums.MSL ?? NaN) - (datums[chartDatum] ?? NaN);
  assert(Number.isFinite(meanLevelM), `Station ${id} must have the datums MSL and ${chartDatum}`);
  return { magnitude: Math.abs(meanLevelM), angleDeg: meanLevelM < 0 ? 180 : 0 };
}

/** Returns the amplitude and the corrected phase lag of each constituent, by the source's name for it. */
export function readStationConstants(station: Station): Map<string, Phasor> {
  const correctionsDeg = UNCORRECTED_ID_PATTERN.test(station.id)
    ? {}
    : PHASE_CORRECTIONS_DEG[getTideSource(station.id)];
  const constantsByName = new Map([[MEAN_LEVEL_NAME, readMeanLevel(station)]]);
  for (const { name, amplitude, phase } of station.harmonic_constituents) {
    if (amplitude === 0 || OMITTED_NAMES.includes(name)) continue;
    constantsByName.set(name, { magnitude: amplitude, angleDeg: phase + (correctionsDeg[name] ?? 0) });
  }
  return constantsByName;
}
