import { RIVER } from "@dev/sampleData";
import { buildSnapshot, NOW_MS } from "@tests/support/weatherFixtures";

import { buildSliderScale, formatStepZone } from "./sliderSteps";

test.each([
  ["2027-03-13T20:00:00Z", 23],
  ["2027-11-06T20:00:00Z", 25],
])("the date after %s has %d steps", (now, expectedStepCount) => {
  const { firstIndex, lastIndex } = buildSliderScale(RIVER, null, Date.parse(now)).dateRuns[1];

  expect(lastIndex - firstIndex + 1).toBe(expectedStepCount);
});

test("the steps are whole local hours in a zone with a fractional offset", () => {
  const { stepsMs } = buildSliderScale({ ...RIVER, timeZone: "Asia/Kathmandu" }, null, NOW_MS);

  expect(stepsMs[1]).toBe(Date.parse("2027-10-17T22:00:00+05:45"));
});

test("now is not repeated at the start of an hour", () => {
  const { stepsMs } = buildSliderScale(RIVER, null, Date.parse("2027-10-17T16:00:00Z"));

  expect(stepsMs[1]).toBe(Date.parse("2027-10-17T17:00:00Z"));
});

test("a good-wind run covers the steps that have a preferred wind", () => {
  const noonRowIndex = 36;
  const snapshot = buildSnapshot({}, (index) =>
    index === noonRowIndex || index === noonRowIndex + 1 ? { windDirDeg: 0 } : {},
  );

  const { goodWindRuns } = buildSliderScale({ ...RIVER, preferredWinds: ["N"] }, snapshot, NOW_MS);

  expect(goodWindRuns).toMatchObject([{ firstIndex: 3, lastIndex: 4 }]);
});

test.each([
  [null, RIVER, RIVER.timeZone],
  ["PDT", RIVER, "America/Chicago"],
  ["PDT (phone’s time zone)", { ...RIVER, needsTimeZoneRefresh: true }, RIVER.timeZone],
])("formatStepZone returns %s", (expectedText, location, deviceTimeZone) => {
  expect(formatStepZone(location, NOW_MS, NOW_MS, deviceTimeZone)).toBe(expectedText);
});
