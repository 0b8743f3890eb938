import * as Astronomy from "astronomy-engine";

import { DAY_MS, MINUTE_MS } from "@/utils/durations";

import { computeSolunarDay } from "./computeSolunarDay";
import { findNextEvent } from "./findNextEvent";

const MADRID = { id: "madrid", lat: 40.42, lon: -3.7, timeZone: "Europe/Madrid" };
const NORTH_POLE = { id: "pole", lat: 90, lon: 0, timeZone: "UTC" };

test("returns the next date's moonrise from a date that has none", () => {
  const expectedMs = Date.parse(computeSolunarDay(MADRID, "2019-01-27").moonrise);

  expect(findNextEvent(MADRID, "moonrise", Date.parse("2019-01-26T00:00+01:00"))).toBe(expectedMs);
});

test("excludes an event at afterMs", () => {
  const [firstMs, secondMs] = ["2019-01-26", "2019-01-27"].map((date) =>
    Date.parse(computeSolunarDay(MADRID, date).sunset),
  );

  expect(findNextEvent(MADRID, "sunset", firstMs)).toBe(secondMs);
});

test("finds a moonrise that is weeks away", () => {
  const afterMs = Date.UTC(2026, 2, 20);
  const expected = Astronomy.SearchRiseSet("Moon", new Astronomy.Observer(90, 0, 0), 1, new Date(afterMs), 31);

  expect(Math.abs(findNextEvent(NORTH_POLE, "moonrise", afterMs) - expected.date.getTime())).toBeLessThan(MINUTE_MS);
});

test("searches past the end of 2100", () => {
  const afterMs = Date.UTC(2101, 0, 1);

  expect(Math.floor((findNextEvent(MADRID, "sunrise", afterMs) - afterMs) / DAY_MS)).toBe(0);
});

test("returns null when there is no event within 31 days", () => {
  expect(findNextEvent(NORTH_POLE, "sunrise", Date.UTC(2026, 10, 1))).toBeNull();
});
