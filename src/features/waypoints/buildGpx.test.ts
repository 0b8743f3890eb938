import { readFileSync } from "node:fs";

import fc from "fast-check";

import { TIDE_STAGES, WIND_DIRECTIONS } from "@/features/locations/Location";
import { listNearbyTideStations } from "@/features/tides/tideStations";
import { createLocation, RIVER } from "@dev/sampleData";
import { nameArbitrary, parseContent } from "@tests/support/waypointFixtures";

import { buildGpx } from "./buildGpx";

const GALVESTON = { lat: 29.31, lon: -94.79 };
const GALVESTON_STATION_ID = listNearbyTideStations(GALVESTON, 25)[0].station.id;

const waypointArbitrary = fc.record(
  {
    name: nameArbitrary,
    lat: fc.integer({ min: -9e8, max: 9e8 }).map((value) => value / 1e7),
    lon: fc.integer({ min: -18e8, max: 18e8 - 1 }).map((value) => value / 1e7),
    source: fc.constantFrom("gps", "manual", "map"),
    isUS: fc.boolean(),
    timeZone: fc.constantFrom("Europe/Oslo", "America/Anchorage", "Etc/GMT+10"),
    shootingHours: fc.record({ minutesBeforeSunrise: fc.nat(120), minutesAfterSunset: fc.nat(120) }),
    preferredWinds: fc.subarray([...WIND_DIRECTIONS]),
    chosenTimeZone: fc.constantFrom("America/Chicago", "UTC"),
    preferredTideStages: fc.subarray([...TIDE_STAGES]),
  },
  { requiredKeys: ["name", "lat", "lon", "source", "isUS", "timeZone"] },
);

test("parseWaypointFile restores every field of any exported locations", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(waypointArbitrary, { minLength: 1 }), async (waypoints) => {
      const fileText = buildGpx(waypoints.map(createLocation));

      expect((await parseContent(fileText)).waypoints).toEqual(waypoints);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test("parseWaypointFile restores 1,000 names that consist of escaped characters", async () => {
  const names = Array(1000).fill(`<>&"'`.repeat(8));

  const { waypoints } = await parseContent(buildGpx(names.map((name) => createLocation({ name }))));

  expect(waypoints.map(({ name }) => name)).toEqual(names);
});

test("declares GPX 1.1", () => {
  expect(buildGpx([RIVER])).toContain(
    `<gpx version="1.1" creator="Moonwake" xmlns="http://www.topografix.com/GPX/1/1">`,
  );
});

test("writes latitude 1e-7 as a decimal of 18 digits", () => {
  expect(buildGpx([createLocation({ lat: 1e-7 })])).toContain(`lat="0.000000100000000000"`);
});

test("writes longitude 180 as -180", () => {
  expect(buildGpx([createLocation({ lon: 180 })])).toContain(`lon="-180"`);
});

test("parseWaypointFile restores the tide station", async () => {
  const { waypoints } = await parseContent(
    buildGpx([createLocation({ ...GALVESTON, tideStationId: GALVESTON_STATION_ID })]),
  );

  expect(waypoints[0].tideStationId).toBe(GALVESTON_STATION_ID);
});

test("omits a tide station that the location has moved away from", () => {
  expect(buildGpx([{ ...RIVER, tideStationId: GALVESTON_STATION_ID }])).not.toContain("tideStationId");
});

test("parseWaypointFile restores every field of a release 1.0 export", async () => {
  const { waypoints } = await parseContent(readFileSync(require.resolve("@tests/fixtures/gpxVersion1.gpx")));

  expect(waypoints).toEqual([
    { name: "River", lat: 45.5, lon: -122.6, source: "gps", isUS: true, timeZone: "America/Los_Angeles" },
    {
      name: "Lac d’Annecy",
      lat: 45.85,
      lon: 6.17,
      source: "manual",
      isUS: false,
      timeZone: "Europe/Paris",
      shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 },
      preferredWinds: ["N", "SW"],
    },
    { name: `Heron's <b> & "pond" 🦆`, lat: 1e-7, lon: 180, source: "map", isUS: false, preferredWinds: [] },
  ]);
});

test("omits a zone that has not been looked up", () => {
  expect(buildGpx([createLocation({ needsTimeZoneRefresh: true })])).not.toContain("timeZone");
});
