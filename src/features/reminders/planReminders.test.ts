import fc from "fast-check";

import { DEFAULT_REMINDER_OPTIONS, REMINDER_KINDS } from "@/features/settings/ReminderOptions";
import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { parseDayLink } from "@/utils/dayLink";
import { DAY_MS, HOUR_MS } from "@/utils/durations";
import { ANNECY, createLocation, MIRANDA, RIVER, SAMPLE_NOW, TROMSO } from "@dev/sampleData";

import { planReminders } from "./planReminders";

const EVERY_EVENT = { kinds: REMINDER_KINDS, isDaylightOnly: false };
const LONGYEARBYEN = createLocation({ lat: 78.22, lon: 15.63, timeZone: "Arctic/Longyearbyen" });

function createPlan({ location = RIVER, now = SAMPLE_NOW, clockFormat = "12", ...options } = {}) {
  return planReminders(
    { location, clockFormat, options: { ...DEFAULT_REMINDER_OPTIONS, ...options } },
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
