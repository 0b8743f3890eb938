import * as Astronomy from "astronomy-engine";
import * as fc from "fast-check";

import { getMoonIllumination } from "./getMoonIllumination";
import { findLunation, findNextPrincipalPhase, findPrincipalPhases } from "./moonPhases";
import { DAY_MS, getDeltaTMs, J2000_MS } from "./timeScales";

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 500 };
const PHASES = ["newMoon", "firstQuarter", "fullMoon", "lastQuarter"];
const timestamps = fc.noBias(fc.integer({ min: Date.UTC(1900, 0, 1), max: Date.UTC(2100, 11, 31) }));

// Future delta T is a forecast, so the oracle is given the same one.
beforeAll(() => Astronomy.SetDeltaTFunction((days) => getDeltaTMs(J2000_MS + days * DAY_MS) / 1000));

// astronomy-engine omits the aberration of the sun, which makes its phases about 40 s late.
test("finds the next principal phase within 80 s of astronomy-engine", () => {
  const property = fc.property(timestamps, (startMs) => {
    const expected = Astronomy.SearchMoonQuarter(new Date(startMs));

    const { phase, timestampMs } = findNextPrincipalPhase(startMs);

    expect(phase).toBe(PHASES[expected.quarter]);
    expect(Math.abs(timestampMs - expected.time.date.getTime())).toBeLessThan(80_000);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

// Published by the US Naval Observatory, to the nearest minute.
test.each([
  ["newMoon", "1900-01-01T13:52Z"],
  ["lastQuarter", "1900-01-23T23:53Z"],
  ["firstQuarter", "2020-01-03T04:45Z"],
  ["fullMoon", "2020-01-10T19:21Z"],
])("matches the USNO time of the %s on %s", (expectedPhase, time) => {
  const phases = findPrincipalPhases(Date.parse(time) - 60_000, Date.parse(time) + 60_000);

  expect(phases.map(({ phase }) => phase)).toEqual([expectedPhase]);
});

test("findPrincipalPhases includes startMs and excludes endMs", () => {
  const { newMoonMs, nextNewMoonMs } = findLunation(Date.UTC(2027, 9, 15));

  expect(findPrincipalPhases(newMoonMs, nextNewMoonMs).map(({ phase }) => phase)).toEqual(PHASES);
});

test("findLunation returns the new moons on either side of the instant", () => {
  const property = fc.property(timestamps, (timestampMs) => {
    const { newMoonMs, nextNewMoonMs } = findLunation(timestampMs);

    expect(newMoonMs).toBeLessThan(timestampMs);
    expect(nextNewMoonMs).toBeGreaterThanOrEqual(timestampMs);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("computes the illumination within 0.0002 of astronomy-engine", () => {
  const property = fc.property(timestamps, (timestampMs) => {
    const expected = Astronomy.Illumination(Astronomy.Body.Moon, new Date(timestampMs)).phase_fraction;

    expect(Math.abs(getMoonIllumination(timestampMs) - expected)).toBeLessThan(0.0002);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
