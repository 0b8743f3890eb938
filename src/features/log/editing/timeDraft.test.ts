import fc from "fast-check";

import { formatTime } from "@/utils/formatTime";
import { parseLocalTime } from "@tests/support/logFixtures";

import { parseClockTime } from "./parseClockTime";
import { createTimeDraft, EMPTY_TIME_DRAFT, resolveTimeDraft, selectMeridiem } from "./timeDraft";

const TIME_ZONE = "America/Los_Angeles";
const DATE_BOUNDS = { startMs: parseLocalTime("00:00"), endMs: parseLocalTime("23:59") };

function resolveDraft(draft, clockFormat = "12") {
  const result = resolveTimeDraft({ ...EMPTY_TIME_DRAFT, ...draft }, DATE_BOUNDS, { timeZone: TIME_ZONE, clockFormat });
  return result.ok ? formatTime(result.timeMs, { timeZone: TIME_ZONE, clockFormat: "24" }) : result.errorCode;
}

test.each([
  ["6:30", "06:30"],
  ["630", "06:30"],
  ["0630", "06:30"],
  ["6", "06:00"],
  ["6 30", "06:30"],
  ["6,30", "06:30"],
  ["6.30pm", "18:30"],
  ["630p", "18:30"],
  [" 6:30\u202fP.M. ", "18:30"],
  ["18:30", "18:30"],
  ["1830", "18:30"],
  ["18h30", "18:30"],
  ["18h", "18:00"],
  ["1830 hrs", "18:30"],
  ["18:30:15", "18:30"],
  ["18:30 pm", "18:30"],
  ["１８：３０", "18:30"],
  ["١٨:٣٠", "18:30"],
  ["12am", "00:00"],
  ["12pm", "12:00"],
  ["24:00", "00:00"],
  ["Noon", "12:00"],
  ["130", "01:30"],
])("reads %j as %s", (text, expectedTime) => {
  expect(resolveDraft({ text })).toBe(expectedTime);
});

test.each(["6:3", "6.5", "6:60", "25:00", "24:01", "18:30 am", "0:30 pm", "-6:30", "63000", "dawn", "6:30-7:30"])(
  "returns timeInvalid for %j",
  (text) => {
    expect(resolveDraft({ text })).toBe("timeInvalid");
  },
);

test("applies the selected meridiem to an ambiguous text", () => {
  expect(resolveDraft({ text: "630", meridiem: "PM" })).toBe("18:30");
});

test("applies the selected meridiem to an hour with a leading zero", () => {
  expect(resolveDraft({ text: "06:30", meridiem: "PM" })).toBe("18:30");
});

test("a typed meridiem overrides the selected one", () => {
  expect(resolveDraft({ text: "630am", meridiem: "PM" })).toBe("06:30");
});

test("a 24-hour clock ignores the selected meridiem", () => {
  expect(resolveDraft({ text: "6:30", meridiem: "PM" }, "24")).toBe("06:30");
});

test("selectMeridiem overrides a 24-hour text", () => {
  expect(resolveDraft(selectMeridiem({ text: "18:30" }, "AM"))).toBe("06:30");
});

test("parseClockTime returns null or a minute of a half day for any text", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789:. apmh"), maxLength: 7 }), (text) => {
      expect(parseClockTime(text, "12")?.minuteOfHalfDay ?? 0).toBeLessThan(720);
    }),
    { seed: 18, numRuns: 2000 },
  );
});

test.each([
  ["America/Chicago", "2027-11-07T07:00Z"],
  ["America/Chicago", "2027-03-14T08:00Z"],
  ["America/Santiago", "2026-04-05T03:00Z"],
  ["Australia/Lord_Howe", "2027-04-03T15:00Z"],
  ["Pacific/Apia", "2011-12-30T10:00Z"],
])("a draft resolves to its own instant around the change in %s at %s", (timeZone, changeTime) => {
  const changeMs = Date.parse(changeTime);
  const bounds = { startMs: changeMs - 600 * 60_000, endMs: changeMs + 600 * 60_000 };

  fc.assert(
    fc.property(fc.integer({ min: -150, max: 150 }), fc.constantFrom("12", "24"), (offsetMinutes, clockFormat) => {
      const timeMs = changeMs + offsetMinutes * 60_000;
      const draft = createTimeDraft(timeMs, bounds, { timeZone, clockFormat });

      expect(resolveTimeDraft(draft, bounds, { timeZone, clockFormat })).toEqual({ ok: true, timeMs });
    }),
    { seed: 18 },
  );
});
