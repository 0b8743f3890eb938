import { assert, date, integer, property } from "fast-check";

import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { findCurrentOrNextPeriod, listPeriods } from "@/features/solunar/periods";
import { addDays } from "@/utils/calendarDate";
import { getDateInterval } from "@/utils/timeZone";
import { APIA, RIVER, SAMPLE_NOW, TROMSO } from "@dev/sampleData";

import { buildWidgetTimeline } from "./buildWidgetTimeline";

const NOW = new Date(SAMPLE_NOW);
const TODAY = computeSolunarDay(RIVER, "2027-10-17");
const TIMELINE = buildWidgetTimeline(RIVER, NOW);

function findPayloadAt(time) {
  return TIMELINE.findLast(({ startsAt }) => startsAt <= time).payload;
}

function findFirstStartTime(timeline, calendarDate) {
  return timeline.find(({ payload }) => payload.date === calendarDate)?.startsAt;
}

test("starts with today's payload at now", () => {
  expect(TIMELINE[0]).toMatchObject({
    startsAt: SAMPLE_NOW,
    payload: {
      placeName: "River",
      index: 3,
      nextPeriod: TODAY.minors[0],
      sunrise: TODAY.sunrise,
      sunset: TODAY.sunset,
      phaseName: "Waning gibbous",
      builtAt: SAMPLE_NOW,
    },
  });
});

function listBoundaryTimes(dayCount) {
  const endTime = new Date(getDateInterval(addDays(TODAY.date, dayCount), RIVER.timeZone).startMs).toISOString();
  return Array.from({ length: dayCount }, (_, dayOffset) => addDays(TODAY.date, dayOffset))
    .flatMap((calendarDate) => listPeriods(computeSolunarDay(RIVER, calendarDate)))
    .flatMap(({ start, end }) => [start, end])
    .filter((time) => time > SAMPLE_NOW && time < endTime);
}

test("has an entry at every period boundary of the first 6 dates", () => {
  expect(TIMELINE.map(({ startsAt }) => startsAt)).toEqual(expect.arrayContaining(listBoundaryTimes(6)));
});

test("has an entry at every period boundary when maxEntryCount is Infinity", () => {
  const timeline = buildWidgetTimeline(RIVER, NOW, { maxEntryCount: Infinity });

  expect(timeline.map(({ startsAt }) => startsAt)).toEqual(expect.arrayContaining(listBoundaryTimes(31)));
});

test("has one entry without nextPeriod for a later date", () => {
  const entries = TIMELINE.filter(({ payload }) => payload.date === "2027-11-01");

  expect(entries).toMatchObject([{ startsAt: "2027-11-01T07:00:00.000Z", payload: { nextPeriod: null } }]);
});

test("keeps a period as nextPeriod while it is in progress", () => {
  expect(findPayloadAt(TODAY.majors[1].peak).nextPeriod).toEqual(TODAY.majors[1]);
});

test("uses the next date's first period after a date's last period", () => {
  const [expectedPeriod] = listPeriods(computeSolunarDay(RIVER, "2027-10-18"));

  expect(findPayloadAt(listPeriods(TODAY).at(-1).end)).toMatchObject({ date: TODAY.date, nextPeriod: expectedPeriod });
});

test.each([
  ["an ordinary date", "America/Los_Angeles", "2027-10-18", "2027-10-18T07:00:00.000Z"],
  ["the date after a 25-hour date", "America/Los_Angeles", "2027-11-08", "2027-11-08T08:00:00.000Z"],
  ["the date after a 23-hour date", "America/Los_Angeles", "2027-03-15", "2027-03-15T07:00:00.000Z"],
  ["a date that starts at 01:00", "America/Santiago", "2026-09-06", "2026-09-06T04:00:00.000Z"],
])("starts %s at its first instant", (_description, timeZone, calendarDate, expectedTime) => {
  const timeline = buildWidgetTimeline({ ...RIVER, timeZone }, new Date(addDays(calendarDate, -5)));

  expect(findFirstStartTime(timeline, calendarDate)).toBe(expectedTime);
});

test("has no entry for a date that the zone skipped", () => {
  const timeline = buildWidgetTimeline(APIA, new Date("2011-12-29T12:00:00Z"), { dayCount: 3 });

  expect(new Set(timeline.map(({ payload }) => payload.date))).toEqual(
    new Set(["2011-12-29", "2011-12-31", "2012-01-01"]),
  );
});

test.each([
  ["2027-06-21", "Sun up all day"],
  ["2027-12-21", "Sun down all day"],
])("gives the polar text on %s", (calendarDate, sunText) => {
  const [{ payload }] = buildWidgetTimeline(TROMSO, new Date(calendarDate));

  expect(payload).toMatchObject({ sunrise: null, sunset: null, sunText });
});

test("ends on the last supported date", () => {
  const timeline = buildWidgetTimeline(RIVER, new Date("2100-12-25"));

  expect(timeline.at(-1).payload.date).toBe("2100-12-31");
});

describe("at any latitude and time", () => {
  function assertForEveryTimeline(checkTimeline, options) {
    const latitudes = integer({ min: -90, max: 90 });
    const instants = date({ min: new Date("2020-01-01"), max: new Date("2060-01-01"), noInvalidDate: true });
    const timelineProperty = property(latitudes, instants, (lat, now) => {
      const location = { ...RIVER, lat };
      checkTimeline(buildWidgetTimeline(location, now, options), location);
    });
    assert(timelineProperty, { seed: 6, numRuns: 20 });
  }

  test("leaves room for the expiry entry within 80 entries", () => {
    assertForEveryTimeline((timeline) => expect(timeline.length).toBeLessThan(80));
  });

  test("covers today and 30 more dates", () => {
    assertForEveryTimeline((timeline) => expect(new Set(timeline.map(({ payload }) => payload.date)).size).toBe(31));
  });

  test("start times increase strictly", () => {
    assertForEveryTimeline((timeline) => {
      const startTimes = timeline.map(({ startsAt }) => startsAt);

      expect(startTimes).toEqual([...new Set(startTimes)].sort());
    });
  });

  test("nextPeriod equals the period that the Day view counts down to", () => {
    assertForEveryTimeline(
      (timeline, location) => {
        const expectedPeriods = timeline.map(({ startsAt }) => findCurrentOrNextPeriod(location, Date.parse(startsAt)));

        expect(timeline.map(({ payload }) => payload.nextPeriod)).toEqual(expectedPeriods);
      },
      { maxEntryCount: Infinity },
    );
  });
});

test("does not clip the period of the countdown", () => {
  const [{ payload }] = buildWidgetTimeline(RIVER, new Date("2027-10-23T00:10-07:00"));

  expect(payload.nextPeriod.start).toMatch(/^2027-10-23T06:5[34]/);
});

test("clips a listed period to its date", () => {
  const [{ payload }] = buildWidgetTimeline(RIVER, new Date("2027-10-23T08:00-07:00"));

  expect(payload.periods[0]).toMatchObject({ label: "Minor", timeText: "12:00a–12:54a" });
});
