import { screen } from "@testing-library/react-native";

import { RIVER } from "@dev/sampleData";
import { launchApp } from "@tests/support/launchApp";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

async function openMonth(options) {
  await launchApp({ locations: [RIVER], ...options });
  await openTab("Week");
  await pressControl("tab", "Month");
}

async function openPickerAtMonth(decadeLabel, year, monthName) {
  await pressButton(/pick a date/);
  await pressButton(/change year/);
  await pressControl("radio", decadeLabel);
  await pressControl("radio", year);
  await pressControl("radio", monthName);
}

describe("Month", () => {
  test("marks the selected date and gives its activity index and phase", async () => {
    await openMonth();

    expect(screen.getByLabelText("Sunday, October 17, 2027, 3 stars, Waning gibbous, today")).toBeSelected();
  });

  test("lists the principal phases on their local dates", async () => {
    await openMonth();

    const rows = screen.getAllByLabelText(/^\w+ (moon|quarter): /);
    expect(rows.map((row) => row.props["aria-label"].split(" · ")[0])).toEqual([
      "First quarter: Thu, Oct 7",
      "Full moon: Fri, Oct 15",
      "Last quarter: Fri, Oct 22",
      "New moon: Fri, Oct 29",
    ]);
  });

  test("pressing a date opens its Day view", async () => {
    await openMonth();

    await pressButton(/October 29, 2027/);

    expect(screen.getByText("Fri, Oct 29, 2027")).toBeOnTheScreen();
  });

  test("Next month moves from January 31 to the last date of a leap February", async () => {
    await openMonth({ now: "2028-01-31T20:00:00Z" });

    await pressButton("Next month");

    expect(screen.getByLabelText(/February 29, 2028/)).toBeSelected();
  });

  test("Next month and then Previous month return to January 31", async () => {
    await openMonth({ now: "2027-01-31T20:00:00Z" });

    await pressButton("Next month");
    await pressButton("Previous month");

    expect(screen.getByLabelText(/January 31, 2027/)).toBeSelected();
  });

  test("a month step counts from a date that was selected after the previous step", async () => {
    await openMonth({ now: "2027-01-31T20:00:00Z" });
    await pressButton("Next month");
    await pressButton(/February 10, 2027/);
    await openTab("Week");

    await pressButton("Next month");

    expect(screen.getByLabelText(/March 10, 2027/)).toBeSelected();
  });

  test("follows the week start setting", async () => {
    await openMonth({ settings: { weekStart: 6 } });

    const labels = screen.getAllByText(/^(Mon|Fri|Sat)$/, { includeHiddenElements: true });
    expect(labels.map((label) => label.props.children)).toEqual(["Sat", "Mon", "Fri"]);
  });
});

describe("the date picker", () => {
  test.each([
    ["1900s", "1900", "January", /January 1, 1900/, "Mon, Jan 1, 1900"],
    ["2100s", "2100", "December", /December 31, 2100/, "Fri, Dec 31, 2100"],
  ])("selects the limit date in the %s", async (decadeLabel, year, monthName, cellName, expectedLabel) => {
    await openMonth();
    await openPickerAtMonth(decadeLabel, year, monthName);

    await pressButton(cellName);
    await openTab("Day");

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test.each([
    ["Previous month", "1900s", "1900", "January"],
    ["Next month", "2100s", "2100", "December"],
  ])("disables %s at the limit", async (buttonName, decadeLabel, year, monthName) => {
    await openMonth();

    await openPickerAtMonth(decadeLabel, year, monthName);

    expect(screen.getByRole("button", { name: buttonName })).toBeDisabled();
  });

  test("Back keeps the selected date", async () => {
    await openMonth();
    await pressButton(/pick a date/);
    await pressButton("Next month");

    await pressButton("Back");

    expect(screen.getByLabelText(/October 17, 2027/)).toBeSelected();
  });

  test("Today selects the current date", async () => {
    await openMonth();
    await pressButton("Next month");
    await pressButton(/pick a date/);

    await pressButton("Today");

    expect(screen.getByLabelText(/October 17, 2027/)).toBeSelected();
  });
});
