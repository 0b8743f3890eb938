import { DAY_MS, MINUTE_MS } from "@/utils/durations";
import { getDateInterval } from "@/utils/timeZone";
import { JUNEAU } from "@dev/sampleTideLocations";

import { predictTideExtremes } from "./predictTideExtremes";

const M_PER_FOOT = 0.3048;
const stationId = JUNEAU.tideStationId;
const dateInterval = getDateInterval("2024-07-26", JUNEAU.timeZone);

describe.each([
  { kind: "low", expectedTime: "2024-07-26T11:24:00-08:00", expectedHeightFt: -0.45 },
  { kind: "high", expectedTime: "2024-07-26T17:53:00-08:00", expectedHeightFt: 16.79 },
])("NOAA's Juneau $kind at $expectedTime", ({ kind, expectedTime, expectedHeightFt }) => {
  const predictExtreme = () =>
    predictTideExtremes(stationId, dateInterval).findLast((extreme) => extreme.kind === kind);

  test("the time error is at most 2 minutes", () => {
    expect(Math.abs(predictExtreme().timeMs - Date.parse(expectedTime))).toBeLessThanOrEqual(2 * MINUTE_MS);
  });

  test("the height error is at most 0.1 ft", () => {
    expect(Math.abs(predictExtreme().heightM / M_PER_FOOT - expectedHeightFt)).toBeLessThanOrEqual(0.1);
  });
});

test.each([
  { kind: "high", delayMinutes: 13, heightRatio: 0.73 },
  { kind: "low", delayMinutes: 15, heightRatio: 0.83 },
])("applies the $kind offsets of Bogue Inlet to its reference station", ({ kind, delayMinutes, heightRatio }) => {
  const reference = predictTideExtremes("noaa/8654400", dateInterval).find((extreme) => extreme.kind === kind);

  expect(predictTideExtremes("noaa/TEC2837", dateInterval)).toContainEqual({
    kind,
    timeMs: reference.timeMs + delayMinutes * MINUTE_MS,
    heightM: reference.heightM * heightRatio,
  });
});

test("includes an extreme at startMs", () => {
  const [extreme] = predictTideExtremes(stationId, dateInterval);

  expect(predictTideExtremes(stationId, { startMs: extreme.timeMs, endMs: extreme.timeMs + 1 })).toEqual([extreme]);
});

test("excludes an extreme at endMs", () => {
  const [extreme] = predictTideExtremes(stationId, dateInterval);

  expect(predictTideExtremes(stationId, { startMs: extreme.timeMs - 1, endMs: extreme.timeMs })).toEqual([]);
});

test.each(["noaa/0000000", "Juneau", ""])("throws RangeError when stationId is %p", (unknownId) => {
  expect(() => predictTideExtremes(unknownId, dateInterval)).toThrow(RangeError);
});

test.each([
  { startMs: NaN, endMs: 0 },
  { startMs: 0, endMs: Infinity },
  { startMs: DAY_MS, endMs: 0 },
])("throws RangeError for the interval from $startMs to $endMs", (interval) => {
  expect(() => predictTideExtremes(stationId, interval)).toThrow(RangeError);
});

test("throws for a year outside the harmonic table", () => {
  const startMs = Date.UTC(2200, 5, 1);

  expect(() => predictTideExtremes(stationId, { startMs, endMs: startMs + DAY_MS })).toThrow(
    "year must be between 1899 and 2101, received 2200",
  );
});
