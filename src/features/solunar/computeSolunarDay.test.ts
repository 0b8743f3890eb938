import { execFileSync } from "node:child_process";

import * as fc from "fast-check";
import moment from "moment-timezone";

import { findBodyEvents } from "@/features/astronomy/findBodyEvents";
import { addDays, countDaysBetween, MAX_DATE, MIN_DATE } from "@/utils/calendarDate";
import { formatTime } from "@/utils/formatTime";
import { getDateInterval } from "@/utils/timeZone";
import { REYKJAVIK, RIVER } from "@dev/sampleData";

import { computeSolunarDay } from "./computeSolunarDay";

const createLocation = (lat, lon, timeZone) => ({ id: "test", lat, lon, timeZone });
const SANTIAGO = createLocation(-33.45, -70.67, "America/Santiago");
const TROMSO = createLocation(69.6492, 18.9553, "Europe/Oslo");

function getLocalTimes(location, date, kind) {
  return computeSolunarDay(location, date)
    .events.filter((event) => event.kind === kind)
    .map(({ time }) => formatTime(Date.parse(time), { timeZone: location.timeZone, clockFormat: "24" }));
}

describe("events", () => {
  test.each([
    ["beside the date line", createLocation(40, -179.7, "Etc/GMT+12"), "2026-08-19", "sunTransit", ["12:02"]],
    ["when DST starts", createLocation(-28.84979, 153.5885, "Australia/Sydney"), "2025-10-05", "sunrise", ["06:20"]],
    ["without a moonrise", createLocation(40.42, -3.7, "Europe/Madrid"), "2019-01-26", "moonrise", []],
    [
      "with two moonrises",
      createLocation(64.84, -147.72, "America/Anchorage"),
      "2026-07-08",
      "moonrise",
      ["00:11", "23:57"],
    ],
    ["with a sunset after midnight", REYKJAVIK, "2026-06-21", "sunset", ["00:04"]],
    ["with a sunrise after its sunset", REYKJAVIK, "2026-06-21", "sunrise", ["02:55"]],
    ["with two sunsets", REYKJAVIK, "2026-06-29", "sunset", ["00:00", "23:59"]],
  ])("are correct on a date %s", (_, location, date, kind, expectedTimes) => {
    expect(getLocalTimes(location, date, kind)).toEqual(expectedTimes);
  });

  test.each([
    ["moonset", "2026-04-10T18:00Z"],
    ["moonrise", "2026-04-10T18:18Z"],
  ])("include the %s of a moon that is below the horizon for 19 minutes", (kind, expectedTime) => {
    const day = computeSolunarDay(createLocation(-66, 10, "UTC"), "2026-04-10");

    expect(Math.abs(Date.parse(day[kind]) - Date.parse(expectedTime))).toBeLessThan(90_000);
  });

  test("are listed in time order", () => {
    expect(computeSolunarDay(RIVER, "2027-10-17").events.map(({ kind }) => kind)).toEqual([
      "moonTransit",
      "civilDawn",
      "sunrise",
      "moonset",
      "sunTransit",
      "moonUnderfoot",
      "sunset",
      "civilDusk",
      "moonrise",
    ]);
  });

  test("fill the field of their kind with the first occurrence", () => {
    expect(computeSolunarDay(REYKJAVIK, "2026-06-29").sunset).toMatch(/^2026-06-29T00:00/);
  });

  test("include a moonrise within a second of midnight on exactly one date", () => {
    const times = ["2026-01-07", "2026-01-08"].flatMap((date) => getLocalTimes(SANTIAGO, date, "moonrise"));

    expect(times).toHaveLength(1);
  });

  test("each belong to exactly one date, for any coordinates, zone and date", () => {
    const locations = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
      timeZone: fc.constantFrom(...moment.tz.names()),
    });
    const dates = fc.nat(countDaysBetween(MIN_DATE, MAX_DATE) - 2).map((dayCount) => addDays(MIN_DATE, dayCount));
    const property = fc.property(locations, dates, (location, firstDate) => {
      const { startMs } = getDateInterval(firstDate, location.timeZone);
      const { endMs } = getDateInterval(addDays(firstDate, 2), location.timeZone);
      const expected = ["sun", "moon"]
        .flatMap((body) => findBodyEvents(body, location, startMs, endMs))
        .map(({ kind, timestampMs }) => `${kind} ${timestampMs}`);

      const actual = [0, 1, 2]
        .flatMap((dayCount) => computeSolunarDay(location, addDays(firstDate, dayCount)).events)
        .map(({ kind, time }) => `${kind} ${Date.parse(time)}`);

      expect(actual.sort()).toEqual(expected.sort());
    });
    // The middle dates last 23 h from 01:00, 25 h, 23.5 h and 0 h.
    const examples = [
      [SANTIAGO, "2026-09-05"],
      [RIVER, "2026-10-31"],
      [createLocation(-31.55, 159.08, "Australia/Lord_Howe"), "2026-10-03"],
      [createLocation(-13.83, -171.76, "Pacific/Apia"), "2011-12-29"],
    ];
    fc.assert(property, { seed: 20270107, numRuns: 300, examples });
  });

  test("are absent, as are periods, on a date that the zone skipped", () => {
    // At this longitude a major period contains the instant of the transition.
    const day = computeSolunarDay(createLocation(-13.83, -85, "Pacific/Apia"), "2011-12-30");

    expect(day).toMatchObject({ events: [], majors: [], minors: [], recommendedPeriod: null, sunrise: null });
  });

  test("are the same at longitudes 180 and -180", () => {
    const computeDay = (lon) => computeSolunarDay(createLocation(-16.8, lon, "Pacific/Fiji"), "2027-03-01");

    expect(computeDay(180)).toEqual(computeDay(-180));
  });

  test.each([MIN_DATE, MAX_DATE])("are computed on the limit date %s", (date) => {
    expect(getLocalTimes(RIVER, date, "sunrise")).toEqual([expect.stringMatching(/^07:5\d$/)]);
  });
});

describe("initialLightLevel", () => {
  test.each([
    ["night", RIVER, "2027-10-17"],
    ["twilight", REYKJAVIK, "2026-06-01"],
    ["day", REYKJAVIK, "2026-06-21"],
  ])("is %s before the first change of light", (expectedLevel, location, date) => {
    expect(computeSolunarDay(location, date).initialLightLevel).toBe(expectedLevel);
  });

  test.each([
    ["day", TROMSO, "2026-07-25"],
    ["night", TROMSO, "2026-12-21"],
    ["night", createLocation(90, 0, "UTC"), "2026-12-21"],
    ["twilight", createLocation(90, 0, "UTC"), "2026-03-10"],
    ["day", createLocation(-90, 0, "UTC"), "2026-12-21"],
  ])("is %s without a sunrise or sunset at %j on %s", (initialLightLevel, location, date) => {
    expect(computeSolunarDay(location, date)).toMatchObject({ initialLightLevel, sunrise: null, sunset: null });
  });
});

test.each(["Pacific/Kiritimati", "America/St_Johns"])("gives the same result on a device in %s", (deviceTimeZone) => {
  const script = `
    const { computeSolunarDay } = require("./src/features/solunar/computeSolunarDay.ts");
    console.log(JSON.stringify(computeSolunarDay(${JSON.stringify(SANTIAGO)}, "2026-09-06")));`;

  // A process reads TZ once, and Jest's process.env is a copy.
  const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], {
    env: { ...process.env, TZ: deviceTimeZone },
  });

  expect(JSON.parse(output)).toEqual(computeSolunarDay(SANTIAGO, "2026-09-06"));
});

test.each([
  [{ lat: NaN }, "2026-01-01", "lat must be between -90 and 90, received NaN"],
  [{ lat: 90.1 }, "2026-01-01", "lat must be between -90 and 90, received 90.1"],
  [{ lat: null }, "2026-01-01", "lat must be between -90 and 90, received null"],
  [{ lon: -181 }, "2026-01-01", "lon must be between -180 and 180, received -181"],
  [{ timeZone: "Mars/Olympus" }, "2026-01-01", "timeZone must be an IANA time zone name, received Mars/Olympus"],
  [{}, "2026-02-30", "date must be a calendar date in YYYY-MM-DD format, received 2026-02-30"],
  [{}, "1899-12-31", "date must be between 1900-01-01 and 2100-12-31, received 1899-12-31"],
  [{}, "2101-01-01", "date must be between 1900-01-01 and 2100-12-31, received 2101-01-01"],
])("throws RangeError for %p on %s", (locationOverrides, date, expectedMessage) => {
  const computeDay = () => computeSolunarDay({ ...RIVER, ...locationOverrides }, date);

  expect(computeDay).toThrow(RangeError);
  expect(computeDay).toThrow(expectedMessage);
});
