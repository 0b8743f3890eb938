import * as Astronomy from "astronomy-engine";
import * as fc from "fast-check";

import { RAD_PER_DEG } from "./angles";
import { findBodyEvents } from "./findBodyEvents";
import { getHorizontalPosition } from "./getHorizontalPosition";
import { DAY_MS } from "./timeScales";

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 300 };
const timestamps = fc.noBias(fc.integer({ min: Date.UTC(1900, 0, 1), max: Date.UTC(2100, 11, 31) }));
const observers = fc.record({ lat: fc.integer({ min: -90, max: 90 }), lon: fc.integer({ min: -180, max: 180 }) });

describe.each([
  ["sun", Astronomy.Body.Sun],
  ["moon", Astronomy.Body.Moon],
])("the %s", (body, oracleBody) => {
  test("is within 0.03 degrees of its position in astronomy-engine", () => {
    const property = fc.property(observers, timestamps, (observer, timestampMs) => {
      const oracleObserver = new Astronomy.Observer(observer.lat, observer.lon, 0);
      const { ra, dec } = Astronomy.Equator(oracleBody, new Date(timestampMs), oracleObserver, true, true);
      const expected = Astronomy.Horizon(new Date(timestampMs), oracleObserver, ra, dec);

      const { azimuthDeg, altitudeDeg } = getHorizontalPosition(body, timestampMs, observer);

      const azimuthErrorDeg = ((azimuthDeg - expected.azimuth + 540) % 360) - 180;
      const errorDeg = Math.hypot(
        azimuthErrorDeg * Math.cos(altitudeDeg * RAD_PER_DEG),
        altitudeDeg - expected.altitude,
      );
      expect(errorDeg).toBeLessThan(0.03);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ["rise", [false, true]],
    ["set", [true, false]],
  ])("changes isAboveHorizon within a second of its %s", (kindSuffix, expected) => {
    const property = fc.property(observers, timestamps, (observer, startMs) => {
      const events = findBodyEvents(body, observer, startMs, startMs + DAY_MS);
      const event = events.find(({ kind }) => kind === body + kindSuffix);
      fc.pre(event !== undefined);

      const positions = [-1000, 1000].map((offsetMs) =>
        getHorizontalPosition(body, event.timestampMs + offsetMs, observer),
      );

      expect(positions.map((position) => position.isAboveHorizon)).toEqual(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
