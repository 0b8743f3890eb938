import assert from "node:assert/strict";

import type { AstroData, Constituent as PredictorConstituent } from "@neaps/tide-predictor";

import { RAD_PER_DEG } from "@/features/astronomy/angles";
import { encodePhasors } from "@/features/tides/data/phasorEncoding";
import { type Constituent, FIRST_TABLE_YEAR, LAST_TABLE_YEAR } from "@/features/tides/data/tideTables";
import type { TideSource } from "@/features/tides/TideStation";

/** `speed` is in degrees per hour, `value` returns V0, and `correction` returns f and u. Angles are in degrees. */
type Definition = Pick<PredictorConstituent, "speed" | "value" | "correction">;

export type Predictor = { astro(time: Date): AstroData; constituents: Record<string, Definition> };

export const MEAN_LEVEL_NAME = "Z0";

const MEAN_LEVEL_DEFINITION: Definition = { speed: 0, value: () => 0, correction: () => ({ f: 1, u: 0 }) };
const PREDICTOR_NAMES: Record<string, string> = { SA_KV: "SA", S1_KV: "S1" };

/** NOAA's M1 follows Schureman's "Manual of Harmonic Analysis and Prediction of Tides"; the predictor's follows the IHO. */
function defineNoaaM1(predictor: Predictor): Definition {
  return {
    speed: getPredictorDefinition(predictor, "M1").speed,
    value: (astro) => astro["T+h-s"].value - 90,
    correction(astro) {
      const perigeeRad = astro.P.value * RAD_PER_DEG;
      const qDeg = Math.atan2(0.483 * Math.sin(perigeeRad), Math.cos(perigeeRad)) / RAD_PER_DEG;
      const o1NodeFactor = getPredictorDefinition(predictor, "O1").correction(astro).f;
      return {
        f: o1NodeFactor * Math.sqrt(2.31 + 1.435 * Math.cos(2 * perigeeRad)),
        u: astro.xi.value - astro.nu.value + qDeg,
      };
    },
  };
}

function getPredictorDefinition(predictor: Predictor, name: string): Definition {
  const definition = predictor.constituents[PREDICTOR_NAMES[name] ?? name];
  assert(definition !== undefined, `name must be a constituent that the predictor defines, received ${name}`);
  return definition;
}

function getDefinition(predictor: Predictor, source: TideSource, name: string): Definition {
  if (name === MEAN_LEVEL_NAME) return MEAN_LEVEL_DEFINITION;
  if (source === "noaa" && name === "M1") return defineNoaaM1(predictor);
  return getPredictorDefinition(predictor, name);
}

/** Returns a function that tabulates a constituent as NOAA does: V0 on 1 January, and f and u at mid-year. */
export function createConstituentBuilder(predictor: Predictor): (source: TideSource, name: string) => Constituent {
  const years = Array.from({ length: LAST_TABLE_YEAR - FIRST_TABLE_YEAR + 1 }, (_, yearIndex) => {
    const startMs = Date.UTC(FIRST_TABLE_YEAR + yearIndex, 0, 1);
    const endMs = Date.UTC(FIRST_TABLE_YEAR + yearIndex + 1, 0, 1);
    return {
      startAstro: predictor.astro(new Date(startMs)),
      middleAstro: predictor.astro(new Date((startMs + endMs) / 2)),
    };
  });

  return (source, name) => {
    const definition = getDefinition(predictor, source, name);
    const phasors = years.map(({ startAstro, middleAstro }) => {
      const { f, u } = definition.correction(middleAstro);
      return { magnitude: f, angleDeg: definition.value(startAstro) + u };
    });
    return { name, speedDegPerHour: definition.speed, yearPhasors: encodePhasors(phasors) };
  };
}
