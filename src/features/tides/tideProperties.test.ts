import fc from "fast-check";

import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { DAY_MS } from "@/utils/durations";

import { createTideCurve } from "./createTideCurve";
import { CELL_COUNT } from "./data/stationGrid";
import { predictTideExtremes } from "./predictTideExtremes";
import { DATUM_NAMES } from "./stationTexts";
import { listCellStations, listNearbyTideStations } from "./tideStations";

const RUN_OPTIONS = { seed: 20240726, numRuns: 1000 };
/** One cycle of spring and neap tides. */
const DAY_COUNT = 15;

const stations = Array.from({ length: CELL_COUNT }, (_, cellIndex) => listCellStations(cellIndex)).flat();
const stationArbitrary = fc.noBias(fc.constantFrom(...stations));
/** Half of the intervals contain 1 January, when the harmonic terms change. */
const intervalArbitrary = fc
  .oneof(
    fc.integer({ min: Date.UTC(1900, 0, 1), max: Date.UTC(2100, 11, 1) }),
    fc.integer({ min: 1900, max: 2099 }).map((year) => Date.UTC(year, 11, 24, 7)),
  )
  .map((startMs) => ({ startMs, endMs: startMs + DAY_COUNT * DAY_MS }));

function assertAcrossStations(checkStation) {
  fc.assert(fc.property(stationArbitrary, intervalArbitrary, checkStation), RUN_OPTIONS);
}

function listAdjacentPairs(station, interval) {
  const extremes = predictTideExtremes(station.id, interval);
  return extremes.slice(1).map((next, index) => ({ previous: extremes[index], next }));
}

test("the station table has every usable station of the pinned database", () => {
  expect(stations).toHaveLength(5630);
});

test("every datum has a display name", () => {
  expect(stations.filter(({ datum }) => !(datum in DATUM_NAMES))).toEqual([]);
});

test("an interval has at least one extreme for each day", () => {
  assertAcrossStations((station, interval) => predictTideExtremes(station.id, interval).length >= DAY_COUNT);
});

test("kinds alternate", () => {
  assertAcrossStations((station, interval) =>
    listAdjacentPairs(station, interval).every(({ previous, next }) => previous.kind !== next.kind),
  );
});

test("times increase", () => {
  assertAcrossStations((station, interval) =>
    listAdjacentPairs(station, interval).every(({ previous, next }) => previous.timeMs < next.timeMs),
  );
});

test("each high is above its neighbours", () => {
  assertAcrossStations((station, interval) =>
    listAdjacentPairs(station, interval).every(({ previous, next }) =>
      next.kind === "high" ? next.heightM > previous.heightM : previous.heightM > next.heightM,
    ),
  );
});

test("day-by-day results equal those of the whole interval", () => {
  assertAcrossStations((station, interval) => {
    const dailyExtremes = Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
      const startMs = interval.startMs + dayIndex * DAY_MS;
      return predictTideExtremes(station.id, { startMs, endMs: startMs + DAY_MS });
    });

    expect(dailyExtremes.flat()).toEqual(predictTideExtremes(station.id, interval));
  });
});

// A subordinate station can stretch a range of 5 mm to 1 m, and its rounding error of 0.05 mm with it.
test("the curve passes within 1 cm of each extreme", () => {
  assertAcrossStations((station, interval) => {
    const getLevel = createTideCurve(station, interval);
    const extremes = predictTideExtremes(station.id, interval);

    return extremes.every(({ timeMs, heightM }) => Math.abs(getLevel(timeMs).heightM - heightM) < 0.01);
  });
});

test("the curve is rising after a low and falling after a high", () => {
  assertAcrossStations((station, interval) => {
    const getLevel = createTideCurve(station, interval);
    const extremes = predictTideExtremes(station.id, interval);

    return extremes.every(({ kind, timeMs }) => getLevel(timeMs + 1).isRising === (kind === "low"));
  });
});

test("the grid search finds the same stations as a full scan", () => {
  fc.assert(
    fc.property(stationArbitrary, (origin) => {
      const expectedStations = stations.filter((station) => station.isListed && getDistanceKm(origin, station) <= 100);

      const actualIds = listNearbyTideStations(origin, 100).map(({ station }) => station.id);

      expect(actualIds.sort()).toEqual(expectedStations.map(({ id }) => id).sort());
    }),
    { ...RUN_OPTIONS, numRuns: 300 },
  );
});
