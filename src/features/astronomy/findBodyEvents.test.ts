import * as Astronomy from "astronomy-engine";
import * as fc from "fast-check";

import { findBodyEvents } from "./findBodyEvents";
import { getHorizontalPosition } from "./getHorizontalPosition";
import { DAY_MS, getDeltaTMs, J2000_MS } from "./timeScales";

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 200 };
const timestamps = fc.noBias(fc.integer({ min: Date.UTC(1900, 0, 1), max: Date.UTC(2100, 11, 31) }));
const bodies = fc.constantFrom("sun", "moon");

function createObservers(minLatitudeDeg, maxLatitudeDeg) {
  const createDegrees = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
  return fc.record({ lat: createDegrees(minLatitudeDeg, maxLatitudeDeg), lon: createDegrees(-180, 180) });
}

const ORACLE_SEARCHES = {
  civilDawn: (observer, start) => Astronomy.SearchAltitude("Sun", observer, 1, start, 2, -6),
  sunrise: (observer, start) => Astronomy.SearchAltitude("Sun", observer, 1, start, 2, -50 / 60),
  sunTransit: (observer, start) => Astronomy.SearchHourAngle("Sun", observer, 0, start).time,
  sunset: (observer, start) => Astronomy.SearchAltitude("Sun", observer, -1, start, 2, -50 / 60),
  civilDusk: (observer, start) => Astronomy.SearchAltitude("Sun", observer, -1, start, 2, -6),
  moonrise: (observer, start) => Astronomy.SearchRiseSet("Moon", observer, 1, start, 2),
  moonTransit: (observer, start) => Astronomy.SearchHourAngle("Moon", observer, 0, start).time,
  moonset: (observer, start) => Astronomy.SearchRiseSet("Moon", observer, -1, start, 2),
  moonUnderfoot: (observer, start) => Astronomy.SearchHourAngle("Moon", observer, 12, start).time,
};

// Future delta T is a forecast, and the two forecasts differ by 113 s in 2100.
beforeAll(() => Astronomy.SetDeltaTFunction((days) => getDeltaTMs(J2000_MS + days * DAY_MS) / 1000));

test.each(Object.keys(ORACLE_SEARCHES))("finds %s within 3 s of astronomy-engine up to 60 degrees", (kind) => {
  const property = fc.property(createObservers(-60, 60), timestamps, (observer, startMs) => {
    const expected = ORACLE_SEARCHES[kind](new Astronomy.Observer(observer.lat, observer.lon, 0), new Date(startMs));

    const events = findBodyEvents(kind.startsWith("moon") ? "moon" : "sun", observer, startMs, startMs + 2 * DAY_MS);

    const actual = events.find((event) => event.kind === kind);
    expect(Math.abs(actual.timestampMs - expected.date.getTime())).toBeLessThan(3000);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

// Published by the US Naval Observatory, to the nearest minute.
test.each([
  ["moon", "moonrise", -61, 103, "1944-01-05T08:37Z"],
  ["moon", "moonset", -61, 103, "1944-06-15T06:27Z"],
  ["moon", "moonrise", 29, -81, "2019-01-15T18:08Z"],
  ["moon", "moonset", -45, 150, "2050-06-05T21:54Z"],
  ["sun", "sunrise", -60, -150, "2019-01-05T12:50Z"],
  ["sun", "sunset", -60, -150, "2019-06-15T00:58Z"],
])("matches the USNO time of the %s's %s at %d, %d on %s", (body, kind, lat, lon, time) => {
  const events = findBodyEvents(body, { lat, lon }, Date.parse(time) - 35_000, Date.parse(time) + 35_000);

  expect(events.map((event) => event.kind)).toEqual([kind]);
});

test("returns the same events when the interval is split at one of them", () => {
  const property = fc.property(bodies, createObservers(-90, 90), timestamps, (body, observer, startMs) => {
    const endMs = startMs + 2 * DAY_MS;
    const expected = findBodyEvents(body, observer, startMs, endMs);

    for (const { timestampMs } of expected) {
      const earlierEvents = findBodyEvents(body, observer, startMs, timestampMs);
      const laterEvents = findBodyEvents(body, observer, timestampMs, endMs);
      expect([...earlierEvents, ...laterEvents]).toEqual(expected);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("finds every moonrise and moonset that hourly sampling detects from 60 degrees to the pole", () => {
  const property = fc.property(createObservers(60, 90), timestamps, (observer, startMs) => {
    const sampleTimesMs = Array.from({ length: 14 * 24 }, (_, hour) => startMs + (hour * DAY_MS) / 24);
    const expected = sampleTimesMs.map((sampleMs) => getHorizontalPosition("moon", sampleMs, observer).isAboveHorizon);

    const crossings = findBodyEvents("moon", observer, startMs - 20 * DAY_MS, startMs + 14 * DAY_MS).filter(
      ({ kind }) => kind === "moonrise" || kind === "moonset",
    );

    const getLastCrossing = (sampleMs) => crossings.findLast(({ timestampMs }) => timestampMs <= sampleMs);
    expect(sampleTimesMs.map((sampleMs) => getLastCrossing(sampleMs).kind === "moonrise")).toEqual(expected);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
});

test.each([
  [90, ["civilDawn", "sunrise", "sunset", "civilDusk"]],
  [-90, ["sunset", "civilDusk", "civilDawn", "sunrise"]],
])("finds one sunrise and one sunset in a year at latitude %d", (lat, expectedKinds) => {
  const events = findBodyEvents("sun", { lat, lon: 0 }, Date.UTC(2026, 0, 1), Date.UTC(2027, 0, 1));

  expect(events.map(({ kind }) => kind).filter((kind) => kind !== "sunTransit")).toEqual(expectedKinds);
});
