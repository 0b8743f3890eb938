import { screen } from "@testing-library/react-native";

import { RIVER } from "@dev/sampleData";
import { JUNEAU } from "@dev/sampleTideLocations";
import { getBestLabel, launchWithForecast } from "@tests/support/compareActions";
import { openTab, pressButton } from "@tests/support/userActions";

async function openWeek(options) {
  await launchWithForecast(options);
  await openTab("Week");
}

test("leads with the best window of the active location", async () => {
  await openWeek();

  expect(getBestLabel()).toBe("Best time this week: Sat, Oct 23, 7:07–9:07 AM. Major. Sunrise. Wind SW 9 mph");
});

test("a later week has its own best window, without a forecast", async () => {
  await openWeek();

  await pressButton("Next week");

  expect(getBestLabel()).toBe("Best time this week: Fri, Oct 29, 7:15–9:15 AM. Minor. Sunrise. 4 stars. No forecast");
});

test("a past week has no best window", async () => {
  await openWeek();

  await pressButton("Previous week");

  expect(screen.queryByText(/this week/)).toBeNull();
});

test("renders a notice when every window has a conflict", async () => {
  await openWeek({ getConditions: () => ({ code: 95 }) });

  expect(screen.getByText("Everything this week is ruled out")).toBeOnTheScreen();
});

test("marks the half days that have a preferred wind", async () => {
  await openWeek({
    locations: [{ ...RIVER, preferredWinds: ["SW"] }],
    getConditions: (timestampMs) => (timestampMs < Date.parse("2027-10-18T12:00:00-07:00") ? {} : { windDirDeg: 0 }),
  });

  expect(screen.getAllByText(/^Good wind: /).map((text) => text.props.children)).toEqual([
    "Good wind: morning and afternoon",
    "Good wind: morning",
  ]);
});

test("a row lists the shooting hours", async () => {
  await openWeek({ locations: [{ ...RIVER, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 } }] });

  expect(screen.getByRole("button", { name: /October 17.*Shooting hours: 7:00a–6:21p/ })).toBeOnTheScreen();
});

test("a row lists the highs and lows", async () => {
  await openWeek({ locations: [JUNEAU], now: "2024-07-26T08:00:00-08:00" });

  expect(
    screen.getByRole("button", { name: /July 26.*Low 11:2\da −0\.[45] ft, High 5:5\dp 16\.[78] ft/ }),
  ).toBeOnTheScreen();
});

test("a location without options has no tide, shooting hours or wind marks", async () => {
  await openWeek();

  expect(screen.queryByText(/Tide|Shooting hours|Good wind/)).toBeNull();
});
