import { screen } from "@testing-library/react-native";

import { createLocation, REYKJAVIK, RIVER, TROMSO } from "@dev/sampleData";
import { launchApp } from "@tests/support/launchApp";

function launchAtUtcNoon(location, date) {
  return launchApp({ locations: [location], now: `${date}T12:00:00Z` });
}

test.each([
  "First light: 6:59 AM",
  "Sunrise: 7:29 AM",
  "Transit: 12:56 PM",
  "Sunset: 6:21 PM",
  "Last light: 6:51 PM",
  "Transit: 2:15 AM",
  "Moonset: 10:10 AM",
  "Underfoot: 2:41 PM",
  "Moonrise: 7:06 PM",
])("shows %s in the location's zone", async (label) => {
  await launchApp({ locations: [RIVER] });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test("lists the start and end of each period", async () => {
  await launchApp({ locations: [RIVER] });

  const ranges = screen.getAllByText(/^\d+:\d\d–/).map((element) => element.props.children);

  expect(ranges).toEqual(["1:15–3:15 AM", "1:41–3:41 PM", "9:40–10:40 AM", "6:36–7:36 PM"]);
});

test("shows the phase with its illumination and age", async () => {
  await launchApp({ locations: [RIVER] });

  expect(screen.getByText("Waning gibbous")).toBeOnTheScreen();
  expect(screen.getByText("94% lit · 17.7 days old · New Oct 29")).toBeOnTheScreen();
});

test("explains each term of the activity index", async () => {
  await launchApp({ locations: [RIVER] });

  expect(screen.getByRole("heading", { name: "Why 3 stars" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Every day starts with: 1")).toBeOnTheScreen();
  expect(screen.getByLabelText("Within 3 days of full moon: +1")).toBeOnTheScreen();
  expect(screen.getByLabelText("A period falls near sunset: +1")).toBeOnTheScreen();
});

test("acceptance check 8: a full moon with a major at sunrise has an activity index of at least 4", async () => {
  await launchAtUtcNoon(TROMSO, "2026-11-24");

  expect(screen.getByText("Full moon")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /^[45] of 5 stars$/ })).toBeOnTheScreen();
});

test("gives the next moonrise on a date without one", async () => {
  await launchAtUtcNoon(createLocation({ lat: 40.42, lon: -3.7, timeZone: "Europe/Madrid" }), "2019-01-26");

  expect(screen.getByLabelText(/^Moonrise: None\. Next: Jan 27, 12:\d\d AM$/)).toBeOnTheScreen();
});

test("shows both sunsets of a date that has two", async () => {
  await launchAtUtcNoon(REYKJAVIK, "2026-06-29");

  expect(screen.getAllByLabelText(/^Sunset: /)).toHaveLength(2);
});

test("has two daylight spans on the timeline when sunset precedes sunrise", async () => {
  await launchAtUtcNoon(REYKJAVIK, "2026-06-21");

  expect(screen.getByLabelText(/^Timeline\. Sun up 12:00 AM to 12:04 AM and 2:55 AM to 12:00 AM\./)).toBeOnTheScreen();
});

test.each([
  ["2026-07-24", "Sun up all day"],
  ["2026-12-21", "Sun down all day"],
])("renders the polar text beside the compass and in the times on %s", async (date, expectedText) => {
  await launchAtUtcNoon(TROMSO, date);

  expect(screen.getAllByText(expectedText)).toHaveLength(2);
});

test.each([
  ["2027-10-12", /^10:1\d PM–12:00 AM$/],
  ["2027-10-13", /^12:00–12:1\d AM$/],
])("clips a period that crosses midnight to %s", async (date, expectedRange) => {
  await launchAtUtcNoon(RIVER, date);

  expect(screen.getByText(expectedRange)).toBeOnTheScreen();
});

test("renders the polar text of a moon that does not rise", async () => {
  await launchAtUtcNoon(TROMSO, "2027-06-21");

  expect(screen.getAllByText("Moon down all day")).toHaveLength(2);
});

test("does not label a transit below the horizon as overhead", async () => {
  await launchAtUtcNoon(TROMSO, "2027-06-21");

  expect(screen.queryByText(/overhead/i)).toBeNull();
});

test("names both zones of a period that spans a clock change", async () => {
  await launchAtUtcNoon(createLocation({ lat: 30.3, lon: -97.7, timeZone: "America/Chicago" }), "2027-11-07");

  expect(screen.getByText("1:14 AM CDT–1:14 AM CST")).toBeOnTheScreen();
});

test("renders no row for a period with less than a minute on the date", async () => {
  await launchAtUtcNoon(RIVER, "2027-08-14");

  expect(screen.queryByText("12:00–12:00 AM")).toBeNull();
});

test("renders an age of zero when the new moon is after noon on the date", async () => {
  await launchAtUtcNoon(RIVER, "2027-01-07");

  expect(screen.getByText(/0\.0 days old/)).toBeOnTheScreen();
});
