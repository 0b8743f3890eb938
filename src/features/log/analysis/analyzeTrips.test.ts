import { createSampleTrips, JETTY } from "@dev/createSampleTrips";
import { REYKJAVIK, TROMSO } from "@dev/sampleData";
import { createTrip, createTrips } from "@tests/support/logFixtures";

import { analyzeTrips } from "./analyzeTrips";
import { getEntryConditions } from "./tripConditions";

const NO_FILTER = { speciesKey: null, locationId: null };

function analyzeTrip(fields, filter) {
  return analyzeTrips([createTrip(fields)], { ...NO_FILTER, ...filter });
}

test("splits the hours and the counts at the displayed edges of a period", async () => {
  const entries = [
    { time: "08:26" },
    { time: "08:27", count: 2 },
    { time: "09:26", count: 4 },
    { time: "09:27", count: 8 },
  ];

  const { periods } = await analyzeTrip({ entries });

  expect(periods).toMatchObject({ inside: { hours: 1, count: 6 }, outside: { hours: 3.5, count: 9 } });
});

test("counts the hour on each side of sunrise", async () => {
  const { sun } = await analyzeTrip({ start: "05:00", entries: [{ time: "06:28" }, { time: "10:00" }] });

  expect(sun).toMatchObject({ inside: { hours: 2, count: 1 }, outside: { hours: 4, count: 1 } });
});

test("counts the hour after a sunset of the previous date", async () => {
  // The sun sets at 23:41 on June 5.
  const { sun } = await analyzeTrip({ location: REYKJAVIK, start: "2027-06-06 00:11", end: "2027-06-06 01:11" });

  expect(sun.inside.hours).toBe(0.5);
});

test("counts time that is near both sunrise and sunset once", async () => {
  // The sun rises at 10:33 and sets at 12:28.
  const { sun } = await analyzeTrip({ location: TROMSO, start: "2026-11-24 10:00", end: "2026-11-24 13:00" });

  expect(sun.inside.hours).toBe(3);
});

test("splits a trip at low tide", async () => {
  // Low tide is at 10:59.
  const entries = [{ time: "10:00" }, { time: "12:59", count: 3 }];

  const { tide } = await analyzeTrip({ location: JETTY, start: "09:59", end: "12:59", entries });

  expect(tide).toMatchObject({ inside: { hours: 2, count: 3 }, outside: { hours: 1, count: 1 } });
});

test("has no tide comparison for a station that the data no longer has", async () => {
  const trip = createTrip();

  const { tide } = await analyzeTrips(
    [{ ...trip, location: { ...trip.location, tideStationId: "noaa/0" } }],
    NO_FILTER,
  );

  expect(tide).toBeNull();
});

test.each([
  ["an open trip", null],
  ["a trip with no duration", "06:30"],
])("excludes %s", async (_name, end) => {
  expect((await analyzeTrip({ end, entries: [{}] })).tripCount).toBe(0);
});

test("a species filter ignores case and spacing", async () => {
  const entries = ["Redfish", "red fish", "REDFISH", "Flounder"].map((species) => ({ species }));

  const { periods } = await analyzeTrip({ entries }, { speciesKey: "redfish" });

  expect(periods.outside.count).toBe(3);
});

test("a species filter keeps the hours of a trip without that species", async () => {
  const { periods } = await analyzeTrip({ entries: [{ species: "Flounder" }] }, { speciesKey: "redfish" });

  expect(periods.outside).toEqual({ hours: 3.5, count: 0 });
});

test("a location filter excludes the other locations", async () => {
  const trips = [createTrip(), createTrip({ id: "other", location: JETTY })];

  expect((await analyzeTrips(trips, { ...NO_FILTER, locationId: JETTY.id })).tripCount).toBe(1);
});

describe("a trip across midnight", () => {
  const fields = { start: "2027-10-15 23:00", end: "02:00", entries: [{ time: "01:00", count: 5 }] };

  test("gives its hours to the activity index of each date", async () => {
    expect((await analyzeTrip(fields)).byActivityIndex).toEqual([
      { group: 4, tripCount: 1, hours: 1, count: 0 },
      { group: 3, tripCount: 1, hours: 2, count: 5 },
    ]);
  });

  test("gives its hours to the phase of each date", async () => {
    expect((await analyzeTrip(fields)).byPhase).toMatchObject([
      { group: "Full moon", hours: 1 },
      { group: "Waning gibbous", hours: 2 },
    ]);
  });
});

test("the hours in a period equal a minute-by-minute count over a sample season", async () => {
  const trips = createSampleTrips(20, "2027-03-20", 7);
  const periodMinutes = trips.flatMap((trip) =>
    Array.from({ length: (trip.endMs - trip.startMs) / 60_000 }, (_, minute) => trip.startMs + minute * 60_000).filter(
      (timeMs) => getEntryConditions(trip, timeMs).periodKind !== null,
    ),
  );

  const { periods } = await analyzeTrips(trips, NO_FILTER);

  expect(periods.inside.hours).toBeCloseTo(periodMinutes.length / 60, 6);
});

test("rejects once its signal is aborted", async () => {
  await expect(analyzeTrips(createTrips(200), NO_FILTER, { signal: AbortSignal.abort() })).rejects.toThrow("aborted");
});

describe("getEntryConditions", () => {
  test.each([
    ["06:57", { lightLevel: "night" }],
    ["06:58", { lightLevel: "twilight" }],
    ["07:28", { lightLevel: "day" }],
    ["08:30", { periodKind: "minor" }],
    ["13:00", { periodKind: "major" }],
    ["11:00", { periodKind: null }],
  ])("at %s gives %j", (time, expectedConditions) => {
    const trip = createTrip({ end: "14:00", entries: [{ time }] });

    expect(getEntryConditions(trip, trip.entries[0].timeMs)).toMatchObject(expectedConditions);
  });
});
