import { screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { RIVER, TROMSO } from "@dev/sampleData";
import { launchApp } from "@tests/support/launchApp";
import { openTab, pressButton } from "@tests/support/userActions";

async function openWeek(options) {
  await launchApp({ locations: [RIVER], ...options });
  await openTab("Week");
}

const getRows = () => screen.getAllByRole("button", { name: /Major: / });
const getRowDates = () => screen.getAllByText(/^\w{3} \d+$/).map((text) => text.props.children);

test("acceptance check 7: pressing the third row opens the Day view for its date", async () => {
  await openWeek();

  await pressButton(getRows()[2].props.accessibilityLabel);

  expect(screen.getByRole("button", { name: "Next day" })).toBeOnTheScreen();
  expect(screen.getByText("Tue, Oct 19, 2027")).toBeOnTheScreen();
});

test("lists seven rows from the selected date", async () => {
  await openWeek();

  expect(getRowDates()).toEqual(["Sun 17", "Mon 18", "Tue 19", "Wed 20", "Thu 21", "Fri 22", "Sat 23"]);
});

test("a row shows the activity index, the periods, sunrise and sunset", async () => {
  await openWeek();

  const row = within(getRows()[0]);
  expect(row.getByLabelText("3 of 5 stars")).toBeOnTheScreen();
  expect(row.getAllByText(/–/).map((text) => text.props.children)).toEqual([
    "7:29a–6:21p",
    "1:15a–3:15a",
    "1:41p–3:41p",
    "9:40a–10:40a",
    "6:36p–7:36p",
  ]);
});

test("each date inside the forecast shows its temperatures, precipitation and wind", async () => {
  await openWeek();

  expect(screen.getAllByText(/^\d+° \/ \d+° · \d+% precip\. · \w+ up to \d+ mph$/)).toHaveLength(7);
  expect(screen.getByText("Weather data by Open-Meteo.com")).toBeOnTheScreen();
});

test("a week beyond the forecast shows no weather", async () => {
  await openWeek();

  await pressButton("Next week");

  expect(screen.queryByText(/precip\.|Open-Meteo/)).toBeNull();
});

test("lists the week offline", async () => {
  await openWeek({ prepare: (services) => services.connectivity.setState(false) });

  expect(getRows()).toHaveLength(7);
});

test("pressing a bar opens the Day view for its date", async () => {
  await openWeek();

  await pressButton("Monday: 1 star, Fair");

  expect(screen.getByText("Mon, Oct 18, 2027")).toBeOnTheScreen();
});

test.each([
  ["Next week", "Oct 24 – 30, 2027"],
  ["Previous week", "Oct 10 – 16, 2027"],
])("%s shows %s", async (buttonName, expectedLabel) => {
  await openWeek();

  await pressButton(buttonName);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test("a change of dates resets the scroll offset", async () => {
  await openWeek();
  ScrollView.prototype.scrollTo.mockClear();

  await pressButton("Next week");

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test("sunrise moves back an hour in a week across the end of DST", async () => {
  await openWeek({ now: "2027-11-04T19:00:00Z" });

  const [, , saturdayRow, sundayRow] = getRows();
  expect(within(saturdayRow).getByText(/^7:57a–/)).toBeOnTheScreen();
  expect(within(sundayRow).getByText(/^6:58a–/)).toBeOnTheScreen();
});

test.each([
  ["2027-06-18T10:00:00Z", "Sun up all day"],
  ["2027-12-18T10:00:00Z", "Sun down all day"],
])("every row of the polar week from %s renders %s", async (now, expectedText) => {
  await openWeek({ locations: [TROMSO], now });

  expect(screen.getAllByText(expectedText)).toHaveLength(7);
});

test("Previous week stops at the first date of 1900", async () => {
  await openWeek({ now: "1900-01-03T20:00:00Z" });

  await pressButton("Previous week");

  expect(screen.getByText("Jan 1 – 7, 1900")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Previous week" })).toBeDisabled();
});

test("the last week ends at the last date of 2100", async () => {
  await openWeek({ now: "2100-12-29T20:00:00Z" });

  expect(getRowDates()).toEqual(["Wed 29", "Thu 30", "Fri 31"]);
  expect(screen.getByRole("button", { name: "Next week" })).toBeDisabled();
});

test("marks the date on which the clocks change", async () => {
  await launchApp({ locations: [RIVER], now: "2027-11-05T12:00:00-07:00" });

  await openTab("Week");

  expect(screen.getByRole("button", { name: /^Sunday, November 7.*Clocks change to PST$/ })).toBeOnTheScreen();
});
