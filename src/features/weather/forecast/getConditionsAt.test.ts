import fc from "fast-check";

import { DAY_MS, HOUR_MS } from "@/utils/durations";
import { buildSnapshot, NOW_MS } from "@tests/support/weatherFixtures";

import { getConditionsAt, listConditionSpans } from "./getConditionsAt";

const snapshot = buildSnapshot();

function parseLocalTime(localTime) {
  return Date.parse(`2027-10-${localTime}:00-07:00`);
}

test("returns the current block for an instant near the fetch", () => {
  expect(getConditionsAt(snapshot, NOW_MS, NOW_MS)).toMatchObject(snapshot.current);
});

test("takes the current precipitation probability from the next row", () => {
  expect(getConditionsAt(snapshot, NOW_MS, NOW_MS).precipProb).toBe(34);
});

test("returns the forecast for the current hour once the snapshot is stale", () => {
  const nowMs = parseLocalTime("17T15:00");

  expect(getConditionsAt(snapshot, nowMs, nowMs).tempC).toBe(39);
});

test.each([
  ["17T14:29", 38],
  ["17T14:30", 39],
])("takes temperature and wind at %s from the nearest row, %i", (localTime, rowIndex) => {
  expect(getConditionsAt(snapshot, parseLocalTime(localTime), NOW_MS)).toMatchObject({
    tempC: rowIndex,
    windKph: rowIndex,
  });
});

test("takes the gust from the row at the end of the hour", () => {
  expect(getConditionsAt(snapshot, parseLocalTime("17T14:00"), NOW_MS).gustKph).toBe(39);
});

test("covers the last hour of the forecast, without a gust or a probability", () => {
  expect(getConditionsAt(snapshot, parseLocalTime("23T23:59"), NOW_MS)).toMatchObject({
    tempC: 191,
    gustKph: null,
    precipProb: null,
  });
});

test.each([
  ["on a past date", "16T23:59"],
  ["after the forecast", "24T00:00"],
])("returns null for an instant %s", (_description, localTime) => {
  expect(getConditionsAt(snapshot, parseLocalTime(localTime), NOW_MS)).toBeNull();
});

describe("listConditionSpans", () => {
  const intervalArbitrary = fc
    .tuple(
      fc.integer({ min: NOW_MS - 2 * DAY_MS, max: NOW_MS + 8 * DAY_MS }),
      fc.integer({ min: 1, max: 12 * HOUR_MS }),
    )
    .map(([startMs, durationMs]) => ({ startMs, endMs: startMs + durationMs }));

  test("covers the interval without gaps", () => {
    const property = fc.property(intervalArbitrary, (interval) => {
      const spans = listConditionSpans(snapshot, interval, NOW_MS);

      expect([...spans.map(({ startMs }) => startMs), interval.endMs]).toEqual([
        interval.startMs,
        ...spans.map(({ endMs }) => endMs),
      ]);
    });
    fc.assert(property, { seed: 1 });
  });

  test("agrees with getConditionsAt at the midpoint and the last instant of each span", () => {
    const property = fc.property(intervalArbitrary, (interval) => {
      for (const { startMs, endMs, conditions } of listConditionSpans(snapshot, interval, NOW_MS)) {
        expect(getConditionsAt(snapshot, Math.floor((startMs + endMs) / 2), NOW_MS)).toEqual(conditions);
        expect(getConditionsAt(snapshot, endMs - 1, NOW_MS)).toEqual(conditions);
      }
    });
    fc.assert(property, { seed: 1, examples: [[{ startMs: NOW_MS - 2 * DAY_MS, endMs: NOW_MS + 8 * DAY_MS }]] });
  });

  test("returns one span without conditions if snapshot is null", () => {
    const interval = { startMs: NOW_MS, endMs: NOW_MS + DAY_MS };

    expect(listConditionSpans(null, interval, NOW_MS)).toEqual([{ ...interval, conditions: null }]);
  });
});
