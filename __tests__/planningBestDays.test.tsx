import { fireEvent, screen } from "@testing-library/react-native";

import { DEFAULT_BEST_DAYS_SEARCH } from "@/features/settings/BestDaysSearch";
import { RIVER } from "@dev/sampleData";
import { advanceTime, launchApp, restartApp, resumeApp } from "@tests/support/launchApp";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

const SEARCH_DURATION_MS = 100;

async function showBestDays() {
  await openTab("Week");
  await pressControl("tab", "Best days");
  await advanceTime(SEARCH_DURATION_MS);
}

async function openBestDays(options) {
  const services = await launchApp({ locations: [RIVER], ...options });
  await showBestDays();
  return services;
}

async function pickEndDate(year, monthName, dayOfMonth) {
  await pressControl("radio", "Custom");
  await pressButton(/^Last day/);
  await pressButton(/change year/);
  await pressControl("radio", year);
  await pressControl("radio", monthName);
  await pressButton(new RegExp(`${monthName} ${dayOfMonth}, ${year}`));
  await advanceTime(SEARCH_DURATION_MS);
}

const getResultLabels = () => screen.queryAllByLabelText(/^Number \d+/).map((row) => row.props.accessibilityLabel);

test("the first result gives its recommended period and the reason", async () => {
  await openBestDays();

  expect(getResultLabels()[0]).toBe(
    "Number 1: Friday, October 29, 2027, 4 stars, New moon. Top period: Minor 5:12–6:12 PM. " +
      "Within 1 day of new moon. 2 h of activity near sunrise or sunset.",
  );
});

test.each([
  ["30 days", "Best of Oct 17 – Nov 15, 2027"],
  ["90 days", "Best of Oct 17, 2027 – Jan 14, 2028"],
  ["1 year", "Best of Oct 17, 2027 – Oct 15, 2028"],
])("searches %s from today", async (optionName, expectedHeading) => {
  await openBestDays();

  await pressControl("radio", optionName);
  await advanceTime(SEARCH_DURATION_MS);

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

test("Weekends only leaves Saturdays and Sundays", async () => {
  await openBestDays();

  await pressControl("switch", "Weekends only");

  expect(getResultLabels()).toEqual(Array(9).fill(expect.stringMatching(/Saturday|Sunday/)));
});

test("discards the result of a superseded search", async () => {
  await openBestDays();

  fireEvent.press(screen.getByRole("radio", { name: "1 year" }));
  await pressControl("radio", "30 days");
  await advanceTime(SEARCH_DURATION_MS);

  expect(screen.getByText("Best of Oct 17 – Nov 15, 2027")).toBeOnTheScreen();
});

test("pressing a result opens its Day view", async () => {
  await openBestDays();

  await pressButton(/^Number 1.*October 29/);

  expect(screen.getByLabelText("Fri, Oct 29, 2027, pick a date")).toBeOnTheScreen();
});

test("the results are unchanged after opening one", async () => {
  await openBestDays();
  const expectedLabels = getResultLabels();

  await pressButton(/^Number 1.*October 29/);
  await openTab("Week");

  expect(getResultLabels()).toEqual(expectedLabels);
});

test("searches a custom range of 366 days", async () => {
  await openBestDays();

  await pickEndDate("2028", "October", 16);

  expect(screen.getByText("Best of Oct 17, 2027 – Oct 16, 2028")).toBeOnTheScreen();
});

test.each([
  ["reversed", "2027", 16, "The last day comes before the first. Pick a later last day."],
  ["367-day", "2028", 17, "That is more than 366 days. Pick a shorter range."],
])("a %s range shows a message instead of results", async (_, year, dayOfMonth, expectedMessage) => {
  await openBestDays();

  await pickEndDate(year, "October", dayOfMonth);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getResultLabels()).toEqual([]);
});

test("a range without a weekend renders the empty state", async () => {
  await openBestDays({ now: "2027-10-18T19:00:00Z" });
  await pickEndDate("2027", "October", 22);

  await pressControl("switch", "Weekends only");

  expect(screen.getByText("Pick a longer range, or turn off Weekends only.")).toBeOnTheScreen();
});

test("a search from today follows the current date", async () => {
  const services = await openBestDays();
  await pressButton(/October 29, 2027/);

  await resumeApp(services, "2027-11-05T12:00:00-07:00");
  await openTab("Week");

  expect(screen.getByText("From Nov 5, 2027")).toBeOnTheScreen();
});

test("stepping the search leaves the selected date unchanged", async () => {
  await openBestDays();

  await pressButton("Next month");
  await openTab("Day");

  expect(screen.getByLabelText("Sun, Oct 17, 2027, pick a date")).toBeOnTheScreen();
});

test("the header's date picker sets the start of the search", async () => {
  await openBestDays();

  await pressButton(/pick a date/);
  await pressButton(/^Friday, October 1, 2027/);

  expect(screen.getByText("Best of Oct 1 – 30, 2027")).toBeOnTheScreen();
});

describe("a custom season is unchanged after opening a result and", () => {
  async function openSeasonResult() {
    const services = await openBestDays();
    await pickEndDate("2027", "November", 28);
    await pressButton(/^First day/);
    await pressButton("Previous month");
    await pressButton(/^Wednesday, September 1, 2027/);
    await advanceTime(SEARCH_DURATION_MS);
    await pressButton(/^Number .*October 29/);
    return services;
  }

  test.each([
    ["viewing Month", () => openTab("Week").then(() => pressControl("tab", "Month"))],
    ["stepping a day", () => pressButton("Next day")],
    ["pressing Today", () => pressButton("Today")],
    ["restarting", restartApp],
  ])("%s", async (_, performAction) => {
    const services = await openSeasonResult();

    await performAction(services);
    await showBestDays();

    expect(screen.getByText("Best of Sep 1 – Nov 28, 2027")).toBeOnTheScreen();
  });
});

test("a year lists every date that is tied with the tenth under one rank", async () => {
  await openBestDays({ now: "2027-01-01T20:00:00Z" });

  await pressControl("radio", "1 year");
  await advanceTime(SEARCH_DURATION_MS);

  expect(getResultLabels().map((label) => label.split(":")[0])).toEqual(Array(15).fill("Number 1, tied"));
});

test("the picker for the end of a reversed range opens at its start", async () => {
  const customRange = { startDate: "2028-09-01", endDate: "2027-11-15" };
  await openBestDays({
    settings: { bestDaysSearch: { ...DEFAULT_BEST_DAYS_SEARCH, dayCount: "custom", customRange } },
  });

  await pressButton(/^Last day/);

  expect(screen.getByRole("button", { name: /^Friday, September 1, 2028/ })).toBeSelected();
});
