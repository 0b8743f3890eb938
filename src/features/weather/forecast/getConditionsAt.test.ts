import { buildSnapshot, NOW_MS } from "@tests/support/weatherFixtures";

import { getConditionsAt } from "./getConditionsAt";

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
