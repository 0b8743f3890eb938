import fc from "fast-check";

import { WIND_DIRECTIONS } from "@/features/locations/Location";
import { parseLocationName } from "@/features/locations/parseLocationName";
import { createLocation, RIVER } from "@dev/sampleData";

import { buildGpx } from "./buildGpx";
import { parseGpx } from "./parseGpx";

const SPECIAL_TEXTS = [
  "&amp;",
  "&#65;",
  "&nbsp;",
  "<trk>",
  "]]>",
  "<!--",
  "$&",
  "'",
  '"',
  " ",
  "\ud83e",
  "\uffff",
  "\ufffd",
];

const nameArbitrary = fc
  .array(fc.oneof(fc.string({ unit: "binary", maxLength: 3 }), fc.constantFrom(...SPECIAL_TEXTS)))
  .map((texts) => parseLocationName(texts.join("")))
  .filter((result) => result.ok)
  .map((result) => result.name);

const waypointArbitrary = fc.record(
  {
    name: nameArbitrary,
    lat: fc.integer({ min: -9e8, max: 9e8 }).map((value) => value / 1e7),
    lon: fc.integer({ min: -648_000, max: 648_000 }).map((arcseconds) => arcseconds / 3600),
    source: fc.constantFrom("gps", "manual", "map"),
    isUS: fc.boolean(),
    timeZone: fc.constantFrom("Europe/Oslo", "America/Anchorage", "Etc/GMT+10"),
    shootingHours: fc.record({ minutesBeforeSunrise: fc.nat(120), minutesAfterSunset: fc.nat(120) }),
    preferredWinds: fc.subarray([...WIND_DIRECTIONS]),
  },
  { requiredKeys: ["name", "lat", "lon", "source", "isUS", "timeZone"] },
);

test("parseGpx restores every field of any exported locations", () => {
  fc.assert(
    fc.property(fc.array(waypointArbitrary, { minLength: 1 }), (waypoints) => {
      const fileText = Buffer.from(buildGpx(waypoints.map(createLocation))).toString();

      expect(parseGpx(fileText)).toEqual({ ok: true, waypoints, skippedWaypointCount: 0 });
    }),
    { seed: 7, numRuns: 200 },
  );
});

test("parseGpx restores 1,000 names that consist of escaped characters", () => {
  const names = Array(1000).fill(`<>&"'`.repeat(8));

  const { waypoints } = parseGpx(buildGpx(names.map((name) => createLocation({ name }))));

  expect(waypoints.map(({ name }) => name)).toEqual(names);
});

test("declares GPX 1.1", () => {
  expect(buildGpx([RIVER])).toContain(
    `<gpx version="1.1" creator="Moonwake" xmlns="http://www.topografix.com/GPX/1/1">`,
  );
});

test("writes a coordinate near zero without an exponent", () => {
  expect(buildGpx([createLocation({ lat: 5e-7 })])).toMatch(/lat="0\.000000\d+"/);
});

test("omits a zone that has not been looked up", () => {
  expect(buildGpx([createLocation({ needsTimeZoneRefresh: true })])).not.toContain("timeZone");
});
