import * as fc from "fast-check";
import moment from "moment-timezone";

import { listDates } from "@/utils/calendarDate";
import { FAIRBANKS, REYKJAVIK, RIVER, TROMSO } from "@dev/sampleData";
import {
  createContent,
  LEAP_YEAR,
  MARKUP_NAME,
  parseCsvRecords,
  SHOOTING_HOURS,
  TIDAL_BLIND,
} from "@tests/support/sharingFixtures";

import { buildSeasonCsv } from "./buildSeasonCsv";

const AUSTIN = { ...RIVER, lat: 30.3, lon: -97.7, timeZone: "America/Chicago" };

async function buildRecords(options) {
  return parseCsvRecords(buildSeasonCsv(await createContent(options)));
}

test("writes an ISO date and 24-hour times when clockFormat is 12", async () => {
  expect(await buildRecords()).toEqual([
    {
      Date: "2027-10-17",
      Place: "River",
      "Time zone": "PDT",
      Stars: "3",
      "Moon phase": "Waning gibbous",
      "Moon lit (%)": "94",
      "Major 1 start": "01:15",
      "Major 1 end": "03:15",
      "Major 2 start": "13:41",
      "Major 2 end": "15:41",
      "Minor 1 start": "09:40",
      "Minor 1 end": "10:40",
      "Minor 2 start": "18:36",
      "Minor 2 end": "19:36",
      Sunrise: "07:29",
      Sunset: "18:21",
      Notes: "",
    },
  ]);
});

test("has a record for each of 366 dates", async () => {
  const records = await buildRecords({ location: TIDAL_BLIND, range: LEAP_YEAR });

  expect(records.map((record) => record.Date)).toEqual(listDates(LEAP_YEAR));
});

test("each shooting start of 366 dates parses to the instant of its row", async () => {
  const content = await createContent({ location: TIDAL_BLIND, range: LEAP_YEAR });

  const startsMs = parseCsvRecords(buildSeasonCsv(content)).map((record) =>
    moment.tz(`${record.Date} ${record["Shooting start"]}`, TIDAL_BLIND.timeZone).valueOf(),
  );

  expect(startsMs).toEqual(content.rows.map(({ shootingWindow }) => shootingWindow.startMs));
});

test("adds columns for a third major", async () => {
  const [record] = await buildRecords({ date: "2027-10-14" });

  expect(record["Major 3 end"]).toBe("24:00");
});

test("adds a column for a second sunset", async () => {
  const [record] = await buildRecords({ location: REYKJAVIK, date: "2026-06-29" });

  expect(record).toMatchObject({ Sunset: expect.stringMatching(/^00:/), "Sunset 2": expect.stringMatching(/^23:/) });
});

test("writes a negative height as a number", async () => {
  const [record] = await buildRecords({ location: TIDAL_BLIND, date: "2024-07-26", lengthUnit: "metric" });

  expect(record["Low tide 1 (m)"]).toBe("-0.13");
});

test("moves the zones of a period that spans a clock change to Notes", async () => {
  const [record] = await buildRecords({ location: AUSTIN, date: "2027-11-07" });

  expect(record).toMatchObject({
    "Minor 1 start": "01:14",
    "Minor 1 end": "01:14",
    Notes: "Clocks change to CST. Minor: 01:14 CDT–01:14 CST",
  });
});

test("notes a shooting window that ends on the next date", async () => {
  const [record] = await buildRecords({
    location: { ...FAIRBANKS, shootingHours: SHOOTING_HOURS },
    date: "2028-06-21",
  });

  expect(record.Notes).toBe("Shooting hours: 02:28–01:17 (next day)");
});

test("notes the reason for empty sun cells", async () => {
  const [record] = await buildRecords({ location: TROMSO, date: "2027-12-21" });

  expect(record).toMatchObject({ Sunrise: "", Sunset: "", Notes: "Sun down all day" });
});

test("credits the tide data", async () => {
  const [record] = await buildRecords({ location: TIDAL_BLIND });

  expect(record.About).toContain("Not for navigation. Neaps tide database");
});

test("adds the rank of ranked rows", async () => {
  const range = { startDate: "2027-10-01", endDate: "2027-10-31", dates: ["2027-10-15", "2027-10-17"] };

  const records = await buildRecords({ range, isRanked: true });

  expect(records.map((record) => record.Rank)).toEqual(["1", "2"]);
});

test("prefixes a name that is a formula with an apostrophe", async () => {
  const [record] = await buildRecords({ locationName: MARKUP_NAME });

  expect(record.Place).toBe(`'${MARKUP_NAME}`);
});

test("preserves any name that starts with a letter", async () => {
  const content = await createContent();
  const suffixArbitrary = fc.string({ unit: fc.constantFrom(...`",;'=\\ é🎣`), maxLength: 39 });
  const property = fc.property(suffixArbitrary, (suffix) => {
    const [record] = parseCsvRecords(buildSeasonCsv({ ...content, locationName: `A${suffix}` }));

    expect(record.Place).toBe(`A${suffix}`);
  });
  fc.assert(property, { seed: 4180, numRuns: 100 });
});
