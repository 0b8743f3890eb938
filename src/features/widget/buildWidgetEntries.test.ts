import { RIVER, SAMPLE_NOW, TROMSO } from "@dev/sampleData";

import { buildWidgetEntries } from "./buildWidgetEntries";

function buildEntries(location, now = SAMPLE_NOW, clockFormat = "12") {
  return buildWidgetEntries(location, Date.parse(now), { clockFormat });
}

test("formats the first entry in the location's zone", () => {
  expect(buildEntries(RIVER)[0]).toEqual({
    startsAtMs: Date.parse(SAMPLE_NOW),
    url: "moonwake://day?locationId=river",
    nextPeriod: { kind: "minor", label: "MINOR STARTS IN", timeText: "9:40a–10:40a" },
    countdownEndMs: Date.parse("2027-10-17T09:40:00-07:00"),
    day: {
      locationName: "River",
      dateText: "SUN, OCT 17",
      activityIndex: 3,
      phaseIndex: 5,
      spokenText: "3 stars, Waning gibbous",
      sunText: "7:29a–6:21p",
      periods: [
        { kind: "major", label: "Major", timeText: "1:15a–3:15a" },
        { kind: "minor", label: "Minor", timeText: "9:40a–10:40a" },
        { kind: "major", label: "Major", timeText: "1:41p–3:41p" },
        { kind: "minor", label: "Minor", timeText: "6:36p–7:36p" },
      ],
    },
  });
});

test("formats times with the 24-hour clock", () => {
  expect(buildEntries(RIVER, SAMPLE_NOW, "24")[0]).toMatchObject({
    nextPeriod: { timeText: "09:40–10:40" },
    day: { sunText: "07:29–18:21" },
  });
});

test("counts down to the end of a period in progress", () => {
  expect(buildEntries(RIVER, "2027-10-17T10:00:00-07:00")[0]).toMatchObject({
    nextPeriod: { label: "MINOR ENDS IN" },
    countdownEndMs: Date.parse("2027-10-17T10:40:00-07:00"),
  });
});

test("keeps the entry for a period that starts one second after now", () => {
  expect(buildEntries(RIVER, "2027-10-17T09:39:59-07:00")[1]).toMatchObject({
    startsAtMs: Date.parse("2027-10-17T09:40:00-07:00"),
    nextPeriod: { label: "MINOR ENDS IN" },
  });
});

test.each([RIVER, TROMSO])("replaces each entry no later than the end of its countdown at $name", (location) => {
  const entries = buildEntries(location);

  for (const [index, entry] of entries.slice(0, -1).entries()) {
    expect(entries[index + 1].startsAtMs).toBeGreaterThan(entry.startsAtMs);
    expect(entries[index + 1].startsAtMs).toBeLessThanOrEqual(entry.countdownEndMs ?? Infinity);
  }
});

test("ends with the refresh message after 30 whole dates", () => {
  expect(buildEntries(RIVER).at(-1)).toEqual({
    startsAtMs: Date.parse("2027-11-17T00:00:00-08:00"),
    url: "moonwake://day?locationId=river",
    message: "Open Moonwake to refresh",
  });
});

test("returns only the refresh message after the last supported date", () => {
  expect(buildEntries(RIVER, "2101-06-01")).toMatchObject([{ message: "Open Moonwake to refresh" }]);
});

test("returns only a message when location is null", () => {
  expect(buildEntries(null)).toMatchObject([{ message: "Add a place" }]);
});

test("mirrors the phase icon south of the equator", () => {
  expect(buildEntries({ ...RIVER, lat: -45.5 })[0].day.phaseIndex).toBe(3);
});

test("keeps a name of 30 letters whole", () => {
  const name = "W".repeat(30);

  expect(buildEntries({ ...RIVER, name })[0].day.locationName).toBe(name);
});

test("truncates a longer name at a grapheme boundary", () => {
  const [entry] = buildEntries({ ...RIVER, name: `A${"🇳🇿".repeat(39)}` });

  expect(entry.day.locationName).toBe(`A${"🇳🇿".repeat(7)}…`);
});

test.each([
  ["7:00a–6:41p", RIVER, SAMPLE_NOW],
  ["No sunrise", TROMSO, "2027-12-21T12:00:00Z"],
])("formats the shooting hours as %s", (expectedText, location, now) => {
  const shootingHours = { minutesBeforeSunrise: 30, minutesAfterSunset: 20 };

  expect(buildEntries({ ...location, shootingHours }, now)[0].day.shootingText).toBe(expectedText);
});
