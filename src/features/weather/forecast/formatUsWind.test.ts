import * as fc from "fast-check";

import { formatUsPeriodName, formatUsWind } from "./formatUsWind";

test.each([
  ["5 to 10 mph", "NW", "kmh", "NW 8 to 16 km/h"],
  ["5 to 10 mph", "NW", "kn", "NW 4 to 9 kn"],
  ["0 to 5 mph", "N", "kmh", "N 0 to 8 km/h"],
  ["16 km/h", "S", "mph", "S 10 mph"],
  ["3 mph", null, "mph", "3 mph"],
  ["0 mph", null, "kmh", "Calm"],
  ["around 20 kt", "W", "mph", "W around 20 kt"],
  [null, "W", "mph", "—"],
])("formats %p from %p in unit %s as %s", (speedText, dirText, unit, expected) => {
  expect(formatUsWind({ speedText, dirText }, unit)).toBe(expected);
});

test("leaves any range in mph unchanged for the unit mph", () => {
  const property = fc.property(fc.nat(150), fc.integer({ min: 2, max: 40 }), (minMph, spreadMph) => {
    const speedText = `${minMph} to ${minMph + spreadMph} mph`;

    expect(formatUsWind({ speedText, dirText: null }, "mph")).toBe(speedText);
  });
  fc.assert(property, { seed: 1 });
});

// DST ends during the night after Saturday, 2027-11-06.
test.each([
  ["2027-11-06T06:00:00-07:00", "Overnight"],
  ["2027-11-06T18:00:00-07:00", "Today"],
  ["2027-11-07T06:00:00-08:00", "Tonight"],
  ["2027-11-07T18:00:00-08:00", "Sunday"],
  ["2027-11-08T06:00:00-08:00", "Sunday night"],
])("names the period that ends at %s %s", (endTime, expected) => {
  expect(formatUsPeriodName({ endTime }, "2027-11-06", "America/Los_Angeles")).toBe(expected);
});
