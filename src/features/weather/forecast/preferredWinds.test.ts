import { findCurrentHourWind, isPreferredWind } from "./preferredWinds";

test.each([
  [10, 0, true],
  [10, 360, true],
  [10, 338, true],
  [10, 22, true],
  [10, 23, false],
  [10, 180, false],
  [1.9, 0, false],
  [null, 0, false],
  [10, null, false],
])("with N preferred, %s km/h from %s degrees gives %s", (windKph, windDirDeg, expected) => {
  expect(isPreferredWind({ preferredWinds: ["N"] }, { windKph, windDirDeg })).toBe(expected);
});

describe("findCurrentHourWind", () => {
  const hourly = [
    { time: "2027-10-17T16:00:00.000Z", windKph: 10, windDirDeg: 90 },
    { time: "2027-10-17T17:00:00.000Z", windKph: 10, windDirDeg: null },
    { time: "2027-10-17T18:00:00.000Z", windKph: 0, windDirDeg: null },
  ];

  test.each([
    ["this hour's row, however near the next is", "16:59", hourly[0]],
    ["null for a missing direction", "17:00", null],
    ["a calm row", "18:30", hourly[2]],
    ["null after the last row", "19:00", null],
  ])("returns %s", (_name, time, expected) => {
    expect(findCurrentHourWind({ hourly }, Date.parse(`2027-10-17T${time}Z`))).toBe(expected);
  });
});
