import * as Astronomy from "astronomy-engine";

import { addDays } from "@/utils/calendarDate";
import { DAY_MS, MINUTE_MS } from "@/utils/durations";
import { FAIRBANKS, RIVER } from "@dev/sampleData";

import { computeSolunarDay } from "./computeSolunarDay";

const TROMSO = { id: "tromso", lat: 69.65, lon: 18.96, timeZone: "Europe/Oslo" };

const addMinutes = (time, minutes) => new Date(Date.parse(time) + minutes * MINUTE_MS).toISOString();

describe("periods", () => {
  test.each([
    ["major", "moonTransit", 60, "transit"],
    ["major", "moonUnderfoot", 60, "underfoot"],
    ["minor", "moonrise", 30, "rise"],
    ["minor", "moonset", 30, "set"],
  ])("a %s extends from %s by %d minutes each way", (kind, eventKind, minutes, trigger) => {
    const day = computeSolunarDay(RIVER, "2027-10-17");

    const peak = day[eventKind];
    const expected = { kind, trigger, peak, start: addMinutes(peak, -minutes), end: addMinutes(peak, minutes) };
    expect(day[`${kind}s`]).toContainEqual(expected);
  });

  test("a period that crosses midnight is listed unclipped on both dates", () => {
    const lastMajor = computeSolunarDay(RIVER, "2027-10-12").majors.at(-1);

    expect(computeSolunarDay(RIVER, "2027-10-13").majors[0]).toEqual(lastMajor);
  });

  test("a date without a transit lists the majors of both adjacent transits", () => {
    const day = computeSolunarDay(RIVER, "2027-10-14");

    expect(day.moonTransit).toBeNull();
    expect(day.majors.map(({ trigger }) => trigger)).toEqual(["transit", "underfoot", "transit"]);
  });

  test("each of two moonrises has its minor", () => {
    const { minors } = computeSolunarDay(FAIRBANKS, "2026-07-08");

    expect(minors.map(({ trigger }) => trigger)).toEqual(["rise", "set", "rise"]);
  });
});

describe("recommendedPeriod", () => {
  test.each([
    ["sunrise", "2027-10-07", "underfoot"],
    ["sunset", "2027-10-17", "rise"],
  ])("is the period nearest %s on %s", (_, date, expectedTrigger) => {
    expect(computeSolunarDay(RIVER, date).recommendedPeriod.trigger).toBe(expectedTrigger);
  });

  test("is never a nearer period that starts after civil dusk", () => {
    // Sunset is at 18:20 and civil dusk at 18:50. The major ends at 16:38, and the minor starts at 19:19.
    expect(computeSolunarDay(RIVER, "2027-10-18").recommendedPeriod.trigger).toBe("underfoot");
  });

  test.each([
    ["polar day", "2027-06-21", "underfoot"],
    ["polar night", "2027-01-09", "transit"],
  ])("is the major nearest sun transit in the %s", (_, date, expectedTrigger) => {
    expect(computeSolunarDay(TROMSO, date).recommendedPeriod.trigger).toBe(expectedTrigger);
  });

  test("is null if no major overlaps the twilight of a polar night", () => {
    expect(computeSolunarDay(TROMSO, "2026-12-17").recommendedPeriod).toBeNull();
  });

  test("is null on a date without twilight", () => {
    expect(computeSolunarDay({ ...TROMSO, lat: 78.22 }, "2027-01-09").recommendedPeriod).toBeNull();
  });
});

describe("phase", () => {
  test("each principal phase names one date, and the intermediate phases name the rest", () => {
    const names = Array.from(
      { length: 29 },
      (_, dayCount) => computeSolunarDay(RIVER, addDays("2027-10-01", dayCount)).phaseName,
    );

    expect(names).toEqual([
      ...Array(6).fill("Waxing crescent"),
      "First quarter",
      ...Array(7).fill("Waxing gibbous"),
      "Full moon",
      ...Array(6).fill("Waning gibbous"),
      "Last quarter",
      ...Array(6).fill("Waning crescent"),
      "New moon",
    ]);
  });

  test.each([
    ["America/Los_Angeles", "2020-01-10"],
    ["Asia/Tokyo", "2020-01-11"],
  ])("the full moon of 2020-01-10 19:21 UTC names the local date in %s", (timeZone, date) => {
    expect(computeSolunarDay({ ...RIVER, timeZone }, date).phaseName).toBe("Full moon");
  });

  test("illumination is taken at local noon", () => {
    const expected = Astronomy.Illumination(Astronomy.Body.Moon, new Date("2027-10-07T12:00-07:00")).phase_fraction;

    expect(computeSolunarDay(RIVER, "2027-10-07").illumination).toBeCloseTo(expected, 3);
  });

  test("age runs from the last true new moon to local noon", () => {
    const expectedDays = (Date.parse("2020-01-30T12:00-08:00") - Date.parse("2020-01-24T21:42Z")) / DAY_MS;

    expect(computeSolunarDay(RIVER, "2020-01-30").moonAgeDays).toBeCloseTo(expectedDays, 2);
  });

  test("age has not restarted on a date whose new moon follows noon", () => {
    expect(computeSolunarDay(RIVER, "2020-01-24").moonAgeDays).toBeGreaterThan(29);
  });

  test.each([
    ["2027-10-14", true],
    ["2027-10-15", false],
  ])("isWaxing at noon on %s is %s", (date, expected) => {
    expect(computeSolunarDay(RIVER, date).isWaxing).toBe(expected);
  });
});

describe("index", () => {
  test("rises and falls around a full moon", () => {
    const dates = Array.from({ length: 7 }, (_, dayCount) => addDays("2027-10-12", dayCount));

    expect(dates.map((date) => computeSolunarDay(RIVER, date).index)).toEqual([2, 2, 4, 4, 3, 3, 1]);
  });

  test("is 4 when a full-moon major overlaps sunrise", () => {
    expect(computeSolunarDay(TROMSO, "2026-11-24")).toMatchObject({
      index: 4,
      indexTerms: [
        { reason: "base", points: 1 },
        { reason: "fullMoon", points: 2 },
        { reason: "sunrise", points: 1 },
      ],
    });
  });
});
