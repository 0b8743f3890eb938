import { memoizeByIndex } from "@/features/astronomy/memoizeByIndex";
import { DAY_MS } from "@/utils/durations";
import type { TimeInterval } from "@/utils/timeInterval";

import { findTurningPoints } from "./findTurningPoints";
import { buildHarmonicTerms, type HarmonicTerm, sumHeightsM } from "./harmonicTerms";
import type { TideExtreme } from "./TideExtreme";
import type { TideStation } from "./TideStation";

/** The tide of a reference station. */
type HarmonicModel = {
  computeHeightM(timeMs: number): number;
  /** Returns the turning points of every UTC day that overlaps `interval`, in order. */
  listTurningPoints(interval: TimeInterval): TideExtreme[];
};

const modelsByHarmonicsIndex = new Map<number, HarmonicModel>();

function createHarmonicModel(station: TideStation): HarmonicModel {
  const getYearTerms = memoizeByIndex((year) => buildHarmonicTerms(station, year));
  const getTerms = (timeMs: number): HarmonicTerm[] => getYearTerms(new Date(timeMs).getUTCFullYear());
  const getDayTurningPoints = memoizeByIndex((dayIndex) => findTurningPoints(getTerms, dayIndex * DAY_MS));

  return {
    computeHeightM: (timeMs) => sumHeightsM(getTerms(timeMs), timeMs),
    listTurningPoints({ startMs, endMs }) {
      const turningPoints: TideExtreme[] = [];
      for (let dayIndex = Math.floor(startMs / DAY_MS); dayIndex * DAY_MS < endMs; dayIndex += 1) {
        turningPoints.push(...getDayTurningPoints(dayIndex));
      }
      return turningPoints;
    },
  };
}

/** Returns the model of `station`, or of its reference if it is a subordinate station. */
export function getHarmonicModel(station: TideStation): HarmonicModel {
  const model = modelsByHarmonicsIndex.get(station.harmonicsIndex) ?? createHarmonicModel(station);
  modelsByHarmonicsIndex.set(station.harmonicsIndex, model);
  return model;
}
