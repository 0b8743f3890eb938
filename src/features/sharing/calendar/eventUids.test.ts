import * as fc from "fast-check";

import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { listPeriods } from "@/features/solunar/periods";
import { addDays, listDates, MIN_DATE } from "@/utils/calendarDate";
import { MINUTE_MS } from "@/utils/durations";
import { RIVER } from "@dev/sampleData";

import { buildPeriodUid } from "./eventUids";

const [TRANSIT_PERIOD] = computeSolunarDay(RIVER, "2027-10-17").majors;

test("consists of the trigger, the lunar day index and the location id", () => {
  expect(buildPeriodUid(RIVER, TRANSIT_PERIOD)).toBe("transit-9807-river@moonwake");
});

test("is unchanged by a rename", () => {
  const renamedLocation = { ...RIVER, name: "Slough", updatedAt: "2027-01-01T00:00:00.000Z" };

  expect(buildPeriodUid(renamedLocation, TRANSIT_PERIOD)).toBe(buildPeriodUid(RIVER, TRANSIT_PERIOD));
});

test("is unchanged by a small correction of the coordinates", () => {
  const movedLocation = { ...RIVER, lat: 45.6, lon: -122.4 };
  const [movedPeriod] = computeSolunarDay(movedLocation, "2027-10-17").majors;

  expect(buildPeriodUid(movedLocation, movedPeriod)).toBe(buildPeriodUid(RIVER, TRANSIT_PERIOD));
});

test("is unchanged when any peak moves by up to 15 minutes", () => {
  const inputArbitrary = fc.record({
    lat: fc.integer({ min: -85, max: 85 }),
    lon: fc.integer({ min: -180, max: 180 }),
    dayOffset: fc.nat(73_000),
    shiftMs: fc.integer({ min: -15 * MINUTE_MS, max: 15 * MINUTE_MS }),
  });
  const property = fc.property(inputArbitrary, ({ lat, lon, dayOffset, shiftMs }) => {
    const location = { ...RIVER, lat, lon };
    for (const period of listPeriods(computeSolunarDay(location, addDays(MIN_DATE, dayOffset)))) {
      const peak = new Date(Date.parse(period.peak) + shiftMs).toISOString();

      expect(buildPeriodUid(location, { ...period, peak })).toBe(buildPeriodUid(location, period));
    }
  });
  fc.assert(property, { seed: 5545, numRuns: 500 });
});

test.each([0, 45.5, 64.8, 69.65, -77.85, 89])("is unique among a year's periods at latitude %d", (lat) => {
  const location = { ...RIVER, lat };
  const dates = listDates({ startDate: "2025-01-01", endDate: "2025-12-31" });
  const periods = dates.flatMap((date) => listPeriods(computeSolunarDay(location, date)));

  const uids = new Set(periods.map((period) => buildPeriodUid(location, period)));

  expect(uids.size).toBe(new Set(periods.map(({ peak }) => peak)).size);
});

test("differs between the current locations of two installations", () => {
  const firstLocation = { ...RIVER, id: CURRENT_LOCATION_ID };
  const secondLocation = { ...firstLocation, createdAt: "2026-05-05T12:00:00.000Z" };

  expect(buildPeriodUid(firstLocation, TRANSIT_PERIOD)).not.toBe(buildPeriodUid(secondLocation, TRANSIT_PERIOD));
});
