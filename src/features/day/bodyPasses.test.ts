import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { getDateInterval } from "@/utils/timeZone";
import { MIRANDA, RIVER, TROMSO } from "@dev/sampleData";

import { buildPassPath, findBodyPasses } from "./bodyPasses";

function findPasses(body, location, date) {
  return findBodyPasses(body, location, getDateInterval(date, location.timeZone));
}

test("the sun's pass runs from sunrise to sunset", () => {
  const { sunrise, sunset } = computeSolunarDay(RIVER, "2027-10-17");

  expect(findPasses("sun", RIVER, "2027-10-17")).toEqual([{ startMs: Date.parse(sunrise), endMs: Date.parse(sunset) }]);
});

test.each([
  ["moon", "2027-10-17", 2, RIVER],
  ["sun", "2026-06-21", 1, TROMSO],
  ["sun", "2026-12-21", 0, TROMSO],
])("the %s on %s has %d passes", (body, date, expectedCount, location) => {
  expect(findPasses(body, location, date)).toHaveLength(expectedCount);
});

test.each([
  ["clockwise in the northern hemisphere", RIVER, "1"],
  ["counterclockwise in the southern hemisphere", MIRANDA, "0"],
])("the sun's arc runs %s", (_name, location, expectedSweepFlag) => {
  const [pass] = findPasses("sun", location, "2027-10-17");

  const sweepFlags = [...buildPassPath("sun", location, pass, 10).matchAll(/A10 10 0 0 (\d)/g)].map(
    (match) => match[1],
  );

  expect(new Set(sweepFlags)).toEqual(new Set([expectedSweepFlag]));
});
