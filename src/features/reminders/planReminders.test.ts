import fc from "fast-check";

import { DEFAULT_REMINDER_OPTIONS, REMINDER_KINDS } from "@/features/settings/ReminderOptions";
import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { parseDayLink } from "@/utils/dayLink";
import { DAY_MS, HOUR_MS } from "@/utils/durations";
import { ANNECY, createLocation, FAIRBANKS, MIRANDA, RIVER, SAMPLE_NOW, TROMSO } from "@dev/sampleData";

import { planReminders } from "./planReminders";

const EVERY_EVENT = { kinds: REMINDER_KINDS, isDaylightOnly: false };
const LONGYEARBYEN = createLocation({ lat: 78.22, lon: 15.63, timeZone: "Arctic/Longyearbyen" });

function createPlan({ location = RIVER, now = SAMPLE_NOW, clockFormat = "12", ...options } = {}) {
  return planReminders(
    { location, clockFormat, lengthUnit: "imperial", options: { ...DEFAULT_REMINDER_OPTIONS, ...options } },
    new Date(now).getTime(),
  );
}

function getLinkedDate({ url }) {
  return parseDayLink(url).date;
}

function listTitles(reminders, date) {
  return reminders.filter((reminder) => getLinkedDate(reminder) === date).map(({ title }) => title);
}

test("gives the clock time, location, activity index and date", () => {
  expect(createPlan()[0]).toMatchObject({ title: "Major 1:41–3:41 PM PDT", body: "River · 3 stars on Sun, Oct 17" });
});

test.each([
  [0, "13:41"],
  [30, "13:11"],
  [120, "11:41"],
])("leadMinutes %i triggers at %s", (leadMinutes, time) => {
  expect(createPlan({ leadMinutes })[0].triggerMs).toBe(Date.parse(`2027-10-17T${time}:00-07:00`));
});

test("isDaylightOnly omits the major that lies in the night", () => {
  expect(listTitles(createPlan({ isDaylightOnly: false }), "2027-10-18")).toHaveLength(2);
  expect(listTitles(createPlan({ isDaylightOnly: true }), "2027-10-18")).toEqual([expect.stringMatching(/PM/)]);
});

test("isDaylightOnly keeps a period that starts between sunset and civil dusk", () => {
  expect(listTitles(createPlan({ kinds: ["minor"] }), "2027-10-17")).toContain("Minor 6:36–7:36 PM PDT");
});

test("isDaylightOnly never filters civil dawn", () => {
  expect(listTitles(createPlan({ kinds: ["civilDawn"] }), "2027-10-18")).toEqual(["First light at 7:01 AM PDT"]);
});

test("isDaylightOnly keeps every period of a polar day", () => {
  const setup = { location: LONGYEARBYEN, now: "2027-06-01" };

  expect(createPlan(setup)).toEqual(createPlan({ ...setup, isDaylightOnly: false }));
});

test("a polar night has no daylight period and no civil dawn", () => {
  const reminders = createPlan({ location: LONGYEARBYEN, now: "2027-12-01", kinds: REMINDER_KINDS });

  expect(reminders[0].eventStartMs).toBeGreaterThan(Date.parse("2028-01-25"));
});

test("minActivityIndex omits the dates with a lower index", () => {
  const reminders = createPlan({ ...EVERY_EVENT, minActivityIndex: 3 });

  const indexes = reminders.map((reminder) => computeSolunarDay(RIVER, getLinkedDate(reminder)).index);
  expect(Math.min(...indexes)).toBe(3);
});

test("steps over a date that the zone skipped", () => {
  const location = createLocation({ lat: -13.83, lon: -171.77, timeZone: "Pacific/Apia" });

  const reminders = createPlan({ location, now: "2011-12-29T12:00:00Z", kinds: ["civilDawn"] });

  expect(reminders.slice(0, 2).map(getLinkedDate)).toEqual(["2011-12-29", "2011-12-31"]);
});

test("stops at the last supported date", () => {
  expect(getLinkedDate(createPlan({ ...EVERY_EVENT, now: "2100-12-29" }).at(-1))).toBe("2100-12-31");
});

describe("for any location and time", () => {
  function assertForAnySetup(checkSetup) {
    const setups = fc.record({
      location: fc.constantFrom(RIVER, ANNECY, MIRANDA, TROMSO, LONGYEARBYEN),
      now: fc.integer({ min: Date.parse("2027-01-01"), max: Date.parse("2037-01-01") }),
    });
    fc.assert(
      fc.property(setups, (setup) => checkSetup({ ...setup, ...EVERY_EVENT })),
      { seed: 1017 },
    );
  }

  test("plans at most 60 reminders", () => {
    assertForAnySetup((setup) => expect(createPlan(setup).length).toBeLessThanOrEqual(60));
  });

  test("plans a period that crosses midnight once", () => {
    assertForAnySetup((setup) => {
      const keys = createPlan(setup).map(({ title, triggerMs }) => `${title} ${triggerMs}`);

      expect(keys).toEqual([...new Set(keys)]);
    });
  });

  test("plans every event of the last date", () => {
    assertForAnySetup((setup) => {
      const reminders = createPlan(setup);
      const lastDate = getLinkedDate(reminders.at(-1));

      const laterReminders = createPlan({ ...setup, now: setup.now + 5 * DAY_MS });

      expect(listTitles(reminders, lastDate)).toEqual(listTitles(laterReminders, lastDate));
    });
  });

  test("a plan made 90 minutes after the start of an event still has its id", () => {
    assertForAnySetup((setup) => {
      for (const { id, eventStartMs } of createPlan(setup).slice(0, 8)) {
        const laterReminders = createPlan({ ...setup, now: eventStartMs + 1.5 * HOUR_MS });

        expect(laterReminders.map((reminder) => reminder.id)).toContain(id);
      }
    });
  });
});

test("labels times in the device's zone", () => {
  const [{ body }] = createPlan({ location: { ...RIVER, needsTimeZoneRefresh: true } });

  expect(body).toBe("River · 3 stars on Sun, Oct 17 · In your phone’s time zone");
});

describe("shooting hours", () => {
  const kinds = ["shootingStart", "shootingEnd"];
  const WIDEST_HOURS = { minutesBeforeSunrise: 120, minutesAfterSunset: 120 };

  test("gives the start and the end", () => {
    const location = { ...RIVER, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 20 } };

    expect(listTitles(createPlan({ location, kinds, now: "2027-10-17T05:00-07:00" }), "2027-10-17")).toEqual([
      "Shooting hours start at 7:00 AM PDT",
      "Shooting hours end at 6:41 PM PDT",
    ]);
  });

  test.each([{ isDaylightOnly: true }, { minActivityIndex: 4 }])("%j filters none", (filter) => {
    const setup = { location: { ...RIVER, shootingHours: WIDEST_HOURS }, kinds, isDaylightOnly: false };

    expect(createPlan({ ...setup, ...filter })).toEqual(createPlan(setup));
  });

  test("includes the previous date's end after midnight", () => {
    const location = { ...FAIRBANKS, shootingHours: WIDEST_HOURS };

    const reminders = createPlan({ location, kinds, now: "2027-06-22T02:10-08:00" });

    expect(listTitles(reminders, "2027-06-21")).toEqual(["Shooting hours end at 2:47 AM AKDT"]);
  });
});

describe("tides", () => {
  const JUNEAU = createLocation({ lat: 58.3, lon: -134.41, timeZone: "America/Juneau", tideStationId: "noaa/9452210" });
  const BLUFF = createLocation({ lat: -46.6, lon: 168.33, tideStationId: "ticon/bluff-072-nzl-uhslc_fd" });
  const SETUP = { location: JUNEAU, now: "2024-07-26T00:00-08:00" };

  test.each([
    ["lowTide", /^Low tide at 11:2[3-5] AM AKDT, .0\.[45] ft$/],
    ["highTide", /^High tide at 5:5[2-4] PM AKDT, 16\.[78] ft$/],
  ])("%s gives the time and height of NOAA's table", (kind, expectedPattern) => {
    expect(listTitles(createPlan({ ...SETUP, kinds: [kind] }), "2024-07-26").at(-1)).toMatch(expectedPattern);
  });

  test.each([
    [false, 2],
    [true, 1],
  ])("isDaylightOnly %s keeps %i of a winter date's highs", (isDaylightOnly, expectedCount) => {
    const reminders = createPlan({ location: JUNEAU, now: "2024-12-15", kinds: ["highTide"], isDaylightOnly });

    expect(listTitles(reminders, "2024-12-16")).toHaveLength(expectedCount);
  });

  test("marks the time of an estimated station", () => {
    expect(createPlan({ location: BLUFF, kinds: ["highTide"] })[0].title).toMatch(/\(estimate\)$/);
  });

  test("plans none for a location that has moved away from its station", () => {
    expect(createPlan({ location: { ...JUNEAU, lat: 50 }, kinds: ["highTide", "lowTide"] })).toEqual([]);
  });
});
