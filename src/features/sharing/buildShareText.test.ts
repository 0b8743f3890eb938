import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { parseCoordinates } from "@/features/coordinates/parseCoordinates";
import { RIVER, TROMSO } from "@dev/sampleData";
import { BLUFF } from "@dev/sampleTideLocations";
import { BLIND, createContent, LEAP_YEAR, TIDAL_BLIND } from "@tests/support/sharingFixtures";

import { buildShareText } from "./buildShareText";

async function buildLines(options) {
  return buildShareText(await createContent(options)).split("\n");
}

test("lists the activity index, periods, sun times and phase", async () => {
  expect(await buildLines()).toEqual([
    "River",
    "Sun, Oct 17, 2027",
    "★★★☆☆ Good",
    "",
    "Major 1:15–3:15 AM (Moon overhead)",
    "Minor 9:40–10:40 AM (Moonset)",
    "Major 1:41–3:41 PM (Moon underfoot)",
    "Minor 6:36–7:36 PM (Moonrise)",
    "",
    "Sunrise: 7:29 AM",
    "Sunset: 6:21 PM",
    "Waning gibbous · 94% lit",
    "",
    "Times in PDT · Moonwake",
  ]);
});

test("replaces sunrise and sunset with the polar text during polar night", async () => {
  const lines = await buildLines({ location: TROMSO, date: "2027-12-21" });

  expect(lines.filter((line) => line.startsWith("Sun"))).toEqual(["Sun down all day"]);
});

test("names both zone abbreviations on the date of a UTC offset transition", async () => {
  expect(await buildLines({ date: "2027-11-07" })).toContain("Times in PDT, then PST · Moonwake");
});

test("lists the shooting window", async () => {
  expect(await buildLines({ location: BLIND })).toContain("Shooting hours: 7:00 AM–6:51 PM");
});

test("states the offsets and the rounding of the shooting window", async () => {
  expect(await buildLines({ location: BLIND })).toContain(
    "Shooting hours run from 30 min before sunrise to 30 min after sunset. The start is rounded up and the end down. Local rules decide.",
  );
});

test.each([
  ["imperial", "High tide 5:53 PM, 16.7 ft"],
  ["metric", "Low tide 11:23 AM, −0.13 m"],
])("lists tide extremes in %s units", async (lengthUnit, expectedLine) => {
  expect(await buildLines({ location: TIDAL_BLIND, date: "2024-07-26", lengthUnit })).toContain(expectedLine);
});

test("has a line for a date without tide extremes", async () => {
  const content = await createContent({ location: TIDAL_BLIND });

  const text = buildShareText({ ...content, rows: [{ ...content.rows[0], tideExtremes: [] }] });

  expect(text).toContain("No high or low tide");
});

test("names the tide station, its source and the disclaimer", async () => {
  expect((await buildLines({ location: BLUFF })).at(-2)).toMatch(/Bluff \(estimate\).*TICON-4.*Not for navigation/);
});

test("writes one paragraph for each of several dates", async () => {
  const text = buildShareText(await createContent({ range: { startDate: "2027-10-17", endDate: "2027-10-18" } }));

  const firstLines = text.split("\n\n").map((paragraph) => paragraph.split("\n")[0]);

  expect(firstLines).toEqual(["River", "Sun, Oct 17, 2027", "Mon, Oct 18, 2027", "Times in PDT · Moonwake"]);
});

test("names the searched range of ranked rows", async () => {
  const lines = await buildLines({ range: { ...LEAP_YEAR, dates: ["2028-09-03", "2028-02-10"] }, isRanked: true });

  expect(lines[1]).toBe("Best of Jan 1 – Dec 31, 2028");
});

test.each([
  ["decimal", RIVER],
  ["dms", RIVER],
  ["decimal", TIDAL_BLIND],
])("a message with %s coordinates is valid input for parseCoordinates (%#)", async (coordFormat, location) => {
  const content = await createContent({ location, coordinatesText: formatCoordinates(location, coordFormat) });

  expect(parseCoordinates(buildShareText(content))).toMatchObject({ ok: true, lat: location.lat, lon: location.lon });
});
