import { HOUR_MS } from "@/utils/durations";
import { getDateInterval } from "@/utils/timeZone";
import { JUNEAU } from "@dev/sampleTideLocations";

import { listTideStageIntervals } from "./listTideStageIntervals";
import { predictTideExtremes } from "./predictTideExtremes";

const stationId = JUNEAU.tideStationId;
const dateInterval = getDateInterval("2024-07-26", JUNEAU.timeZone);
const [firstHighMs, lowMs, secondHighMs] = predictTideExtremes(stationId, dateInterval).map(({ timeMs }) => timeMs);
const betweenHighs = { startMs: firstHighMs, endMs: secondHighMs };

test("rising lasts from a low to the next high", () => {
  expect(listTideStageIntervals(stationId, ["rising"], betweenHighs)).toEqual([
    { startMs: lowMs, endMs: secondHighMs },
  ]);
});

test("falling lasts from a high to the next low", () => {
  expect(listTideStageIntervals(stationId, ["falling"], betweenHighs)).toEqual([
    { startMs: firstHighMs, endMs: lowMs },
  ]);
});

test("low extends 2 hours on each side of the extreme", () => {
  expect(listTideStageIntervals(stationId, ["low"], betweenHighs)).toEqual([
    { startMs: lowMs - 2 * HOUR_MS, endMs: lowMs + 2 * HOUR_MS },
  ]);
});

test("clips a stage whose extreme is outside the interval", () => {
  const interval = { startMs: firstHighMs + HOUR_MS, endMs: lowMs };

  expect(listTideStageIntervals(stationId, ["high"], interval)).toEqual([
    { startMs: interval.startMs, endMs: firstHighMs + 2 * HOUR_MS },
  ]);
});

test("merges overlapping stages", () => {
  expect(listTideStageIntervals(stationId, ["rising", "low"], betweenHighs)).toEqual([
    { startMs: lowMs - 2 * HOUR_MS, endMs: secondHighMs },
  ]);
});

test("rising and falling together cover the interval", () => {
  expect(listTideStageIntervals(stationId, ["rising", "falling"], dateInterval)).toEqual([dateInterval]);
});

test("returns no interval when stages is empty", () => {
  expect(listTideStageIntervals(stationId, [], dateInterval)).toEqual([]);
});
