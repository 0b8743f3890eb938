import fc from "fast-check";

import { createRandom } from "@dev/createRandom";

import { compareRates, getDisplayedRate } from "./compareRates";

const SEASON_COUNT = 1000;

function repeatTrip(tripCount, insideCount, outsideCount, insideHours = 1, outsideHours = 1) {
  return Array(tripCount).fill({ insideHours, outsideHours, insideCount, outsideCount });
}

test.each([
  ["no trips", [], "tooFewTrips"],
  ["9 informative trips", repeatTrip(9, 5, 0), "tooFewTrips"],
  ["10 trips that are better inside", repeatTrip(10, 5, 0), "higher"],
  ["10 trips that are better outside", repeatTrip(10, 0, 5), "lower"],
  ["a tenth trip with no count", [...repeatTrip(9, 5, 0), ...repeatTrip(1, 0, 0)], "tooFewTrips"],
  ["a tenth trip with no time outside", [...repeatTrip(9, 5, 0), ...repeatTrip(1, 5, 0, 1, 0)], "tooFewTrips"],
  ["residuals that are all 0", repeatTrip(12, 1, 3, 0.1, 0.3), "noClearDifference"],
  ["a z-score of exactly 2", [...repeatTrip(12, 1, 0), ...repeatTrip(4, 0, 1)], "higher"],
  ["a z-score of 1.8", [...repeatTrip(11, 1, 0), ...repeatTrip(4, 0, 1)], "noClearDifference"],
  ["one large group", [...repeatTrip(20, 1, 1), ...repeatTrip(1, 500, 1)], "noClearDifference"],
  [
    "pooled rates that contradict the z-score",
    [...repeatTrip(10, 2, 1), ...repeatTrip(30, 0, 0, 1, 0)],
    "noClearDifference",
  ],
  ["rates that are displayed as equal", repeatTrip(10, 101, 100, 100, 100), "noClearDifference"],
])("with %s gives the expected verdict", (_name, trips, expectedVerdict) => {
  expect(compareRates(trips).verdict).toBe(expectedVerdict);
});

test("adds the hours of trips with no count", () => {
  const trips = [...repeatTrip(1, 2, 1), ...repeatTrip(1, 0, 0, 3, 4)];

  expect(compareRates(trips)).toMatchObject({ inside: { hours: 4, count: 2 }, outside: { hours: 5, count: 1 } });
});

test("swapping the sides mirrors the verdict", () => {
  const mirroredVerdicts = { higher: "lower", lower: "higher" };
  const sideArbitrary = (maxCount) => fc.record({ hours: fc.nat(8), count: fc.nat(maxCount) });
  const buildTrip = (inside, outside) => repeatTrip(1, inside.count, outside.count, inside.hours, outside.hours)[0];

  fc.assert(
    fc.property(fc.array(fc.tuple(sideArbitrary(9), sideArbitrary(3)), { minLength: 15, maxLength: 40 }), (pairs) => {
      const { verdict } = compareRates(pairs.map(([first, second]) => buildTrip(first, second)));
      const swapped = compareRates(pairs.map(([first, second]) => buildTrip(second, first)));

      expect(swapped.verdict).toBe(mirroredVerdicts[verdict] ?? verdict);
    }),
    { seed: 18 },
  );
});

test.each([
  [44, 34, 1.3],
  [3, 70, 0.043],
  [270, 2, 135],
  [0, 2, 0],
  [1, 0, null],
])("a count of %d in %d hours is displayed as %s", (count, hours, expectedRate) => {
  expect(getDisplayedRate({ count, hours })).toBe(expectedRate);
});

describe("in simulated seasons", () => {
  function sampleExponential(random, mean) {
    return -mean * Math.log(1 - random.getFraction());
  }

  /** Groups arrive as a Poisson process, and their sizes are geometric. */
  function sampleCount(random, expectedGroupCount, groupScale) {
    let count = 0;
    let arrival = sampleExponential(random, 1);
    while (arrival < expectedGroupCount) {
      count += 1 + Math.floor(sampleExponential(random, groupScale));
      arrival += sampleExponential(random, 1);
    }
    return count;
  }

  /** A trip lasts 2.5 to 6 hours. Its rate averages 1 an hour and differs from day to day. */
  function simulateTrip(random, { rateRatio, groupScale }) {
    const insideHours = 1 + random.getFraction();
    const outsideHours = 1.5 + 2.5 * random.getFraction();
    const rate = sampleExponential(random, 0.5) + sampleExponential(random, 0.5);
    const insideCount = sampleCount(random, rateRatio * rate * insideHours, groupScale);
    return {
      insideHours,
      outsideHours,
      insideCount,
      outsideCount: sampleCount(random, rate * outsideHours, groupScale),
    };
  }

  function measureVerdictShare(verdicts, { tripCount, ...model }) {
    const random = createRandom(2027);
    const seasons = Array.from({ length: SEASON_COUNT }, () =>
      Array.from({ length: tripCount }, () => simulateTrip(random, model)),
    );
    return seasons.filter((trips) => verdicts.includes(compareRates(trips).verdict)).length / SEASON_COUNT;
  }

  test.each([15, 40, 100])("groups and no effect over %d trips give a verdict in at most 8%%", (tripCount) => {
    expect(measureVerdictShare(["higher", "lower"], { tripCount, rateRatio: 1, groupScale: 3 })).toBeLessThanOrEqual(
      0.08,
    );
  });

  test("single catches at a doubled rate over 40 trips give higher in at least 92%", () => {
    expect(measureVerdictShare(["higher"], { tripCount: 40, rateRatio: 2, groupScale: 0 })).toBeGreaterThanOrEqual(
      0.92,
    );
  });
});
