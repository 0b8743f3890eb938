import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/utils/durations";
import { ANNECY, MIRANDA, RIVER, TROMSO } from "@dev/sampleData";
import { JUNEAU } from "@dev/sampleTideLocations";
import { getBestLabel, getCellLabels, getComparedNames, openCompare, showCompare } from "@tests/support/compareActions";
import { advanceTime } from "@tests/support/launchApp";
import { pressButton, pressControl } from "@tests/support/userActions";

const OAK = { ...RIVER, id: "oak", name: "Oak", preferredWinds: ["N", "NE"] };
const CREEK = { ...RIVER, id: "creek", name: "Creek", lat: 45.503, preferredWinds: ["S", "SW"] };
const SUNRISE_TO_SUNSET = { minutesBeforeSunrise: 0, minutesAfterSunset: 0 };
const MONDAY_NOON_MS = Date.parse("2027-10-18T12:00:00-07:00");

test("leads with the best window across the locations and its reasons", async () => {
  await openCompare({ locations: [OAK, CREEK] });

  expect(getBestLabel()).toBe(
    "Best in the next 7 days: Creek. Sat, Oct 23, 7:07–9:07 AM. Major. Sunrise. Good wind, SW 9 mph",
  );
});

test("initially selects the date of the best window", async () => {
  await openCompare({ locations: [OAK, CREEK] });

  expect(screen.getByRole("tab", { name: /October/, selected: true }).props.accessibilityLabel).toBe(
    "Saturday, October 23, 2027: best at Creek in the morning",
  );
});

test("pressing a window opens its location and date", async () => {
  await openCompare({ locations: [OAK, CREEK] });
  await pressControl("tab", /October 19/);

  await pressButton(/^Morning at Creek/);

  expect(screen.getByLabelText(/^Creek, .*change place/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Tue, Oct 19, 2027, pick a date")).toBeOnTheScreen();
});

test("opening a window leaves the order of the rows unchanged", async () => {
  await openCompare({ locations: [OAK, CREEK] });
  await pressButton(/^Morning at Creek/);

  await showCompare();

  expect(getComparedNames()).toEqual(["Oak", "Creek"]);
});

test.each([
  ["a thunderstorm", { code: 95, precipProb: 80 }, "Storms. 80% precip."],
  ["a wind above the limit", { windKph: 50 }, "Too windy. SW 31 mph"],
  ["a wind that is not preferred", { windDirDeg: 0 }, "Wrong wind. N 9 mph"],
])("%s until early afternoon rules out only the morning", async (_, conditions, expectedText) => {
  await openCompare({
    locations: [CREEK],
    getConditions: (timestampMs) => (timestampMs <= MONDAY_NOON_MS ? conditions : {}),
  });

  await pressControl("tab", /October 18/);

  expect(getCellLabels()).toEqual([
    `Morning at Creek: ${expectedText}`,
    expect.stringMatching(/^Afternoon at Creek: \d.*Good wind/),
  ]);
});

test("a half day outside the preferred tide stage is ruled out", async () => {
  // The low is at 11:24 and the next high at 17:53.
  await openCompare({ locations: [{ ...JUNEAU, preferredTideStages: ["high"] }], now: "2024-07-26T08:00:00-08:00" });

  await pressControl("tab", /July 26/);

  expect(getCellLabels()).toEqual(["Morning at Gastineau Channel: Wrong tide", expect.stringContaining("Good tide")]);
});

test("a window ends with the shooting hours", async () => {
  await openCompare({ locations: [{ ...RIVER, shootingHours: SUNRISE_TO_SUNSET }], now: "2027-10-17T16:16:00-07:00" });

  await pressControl("tab", /October 17/);

  expect(getCellLabels()[1]).toMatch(/^Afternoon at River: 4:21–6:21 PM/);
});

test("a half day expires when its last candidate starts", async () => {
  await openCompare({ locations: [{ ...RIVER, shootingHours: SUNRISE_TO_SUNSET }], now: "2027-10-17T16:21:00-07:00" });
  await pressControl("tab", /October 17.*best at River/);

  await advanceTime(MINUTE_MS);

  expect(getCellLabels()).toEqual(["Morning at River: No time left", "Afternoon at River: No time left"]);
});

test("renders a notice instead of a recommendation when every window has a conflict", async () => {
  await openCompare({ locations: [OAK] });

  expect(screen.getByText("Everything in the next 7 days is ruled out")).toBeOnTheScreen();
  expect(getBestLabel()).toBeUndefined();
});

test("initially selects today when every window has a conflict", async () => {
  await openCompare({ locations: [OAK] });

  expect(screen.getByRole("tab", { name: /October 17/ })).toBeSelected();
});

test("a forecast that spans the end of DST stays aligned with local time", async () => {
  const isClear = (timestampMs) =>
    timestampMs >= Date.parse("2027-11-07T09:00:00-08:00") && timestampMs <= Date.parse("2027-11-07T11:00:00-08:00");

  await openCompare({
    now: "2027-11-05T12:00:00-07:00",
    getConditions: (timestampMs) => (isClear(timestampMs) ? {} : { code: 95 }),
  });

  expect(getBestLabel()).toBe("Best in the next 7 days: River. Sun, Nov 7, 8:42–10:42 AM. Wind SW 9 mph");
});

test("a polar day has a morning and an afternoon window", async () => {
  await openCompare({ locations: [TROMSO], now: "2027-06-20T10:00:00Z" });

  await pressControl("tab", /June 21/);

  expect(getCellLabels()).toEqual(Array(2).fill(expect.stringMatching(/M\. Major/)));
});

test.each([
  ["No daylight", { ...TROMSO, lat: 78.22, lon: 15.63 }],
  ["No shooting hours", { ...TROMSO, shootingHours: SUNRISE_TO_SUNSET }],
])("a polar night renders %s", async (expectedText, location) => {
  await openCompare({ locations: [location], now: "2027-12-18T10:00:00Z" });

  expect(screen.getByText("No window in the next 7 days")).toBeOnTheScreen();
  expect(screen.getAllByText(expectedText)).toHaveLength(2);
});

describe("time zones", () => {
  test("locations in different zones are labelled", async () => {
    await openCompare({ locations: [RIVER, ANNECY], settings: { comparedLocationIds: [RIVER.id, ANNECY.id] } });

    expect(screen.getAllByText(/^(PDT|CEST)$/)).toHaveLength(2);
  });

  test("locations in the device's zone are not labelled", async () => {
    await openCompare({ locations: [OAK, CREEK] });

    expect(screen.queryByText(/PDT/)).toBeNull();
  });

  test("a location without a known zone is labelled with the device's", async () => {
    await openCompare({
      locations: [{ ...RIVER, needsTimeZoneRefresh: true }],
      prepare: (services) => services.connectivity.setState(false),
    });

    expect(screen.getByText("PDT (phone’s time zone)")).toBeOnTheScreen();
  });

  test("the strip has the 7 dates of locations on both sides of the date line", async () => {
    await openCompare({ locations: [RIVER, MIRANDA], settings: { comparedLocationIds: [RIVER.id, MIRANDA.id] } });

    expect(screen.getAllByRole("tab", { name: /October/ })).toHaveLength(8);
  });
});
