import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { RIVER } from "@dev/sampleData";
import { openCompare, showCompare } from "@tests/support/compareActions";
import { resumeApp } from "@tests/support/launchApp";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

const MARKER_PATTERN = /^Best window|is now ruled out/;
const SUNDAY_NOON_MS = Date.parse("2027-10-17T12:00:00-07:00");
const MONDAY_NOON_MS = Date.parse("2027-10-18T12:00:00-07:00");

/** The window is Saturday, October 23, 7:07–9:07 AM. */
async function openBestWindow(options) {
  const services = await openCompare(options);
  await pressButton(/^Best in the next 7 days/);
  return services;
}

function getWindReadout() {
  return screen.getByRole("summary", { name: /^Wind/ });
}

test("marks the opened window", async () => {
  await openBestWindow();

  expect(screen.getByText("Best window 7:07–9:07 AM")).toBeOnTheScreen();
});

test("keeps the marker while the window is in progress", async () => {
  const services = await openBestWindow();

  await resumeApp(services, "2027-10-23T09:06:00-07:00");

  expect(screen.getByText("Best window 7:07–9:07 AM")).toBeOnTheScreen();
});

test("renders the conflict of a newer forecast", async () => {
  const conditions = {};
  const services = await openBestWindow({ getConditions: () => conditions });
  conditions.code = 95;

  await resumeApp(services, "2027-10-23T05:00:00-07:00");

  expect(screen.getByText("7:07–9:07 AM is now ruled out · Storms")).toBeOnTheScreen();
});

describe("renders no marker", () => {
  test("after the window ends", async () => {
    const services = await openBestWindow();

    await resumeApp(services, "2027-10-23T09:08:00-07:00");

    expect(screen.queryByText(MARKER_PATTERN)).toBeNull();
  });

  test("on another date", async () => {
    await openBestWindow();

    await pressButton("Next day");

    expect(screen.queryByText(MARKER_PATTERN)).toBeNull();
  });

  test("after the same date is opened from Week", async () => {
    await openBestWindow();
    await openTab("Week");

    await pressButton(/^Saturday, October 23/);

    expect(screen.queryByText(MARKER_PATTERN)).toBeNull();
  });

  test("after a half day with a conflict is opened", async () => {
    await openCompare({ getConditions: (timestampMs) => (timestampMs <= MONDAY_NOON_MS ? { code: 95 } : {}) });
    await pressControl("tab", /October 18/);
    await pressButton(/^Afternoon at River/);
    await showCompare();

    await pressButton(/^Morning at River: Storms/);

    expect(screen.queryByText(MARKER_PATTERN)).toBeNull();
  });
});

describe("a window later today", () => {
  /** The wind is wrong until noon, and preferred afterwards. */
  async function openAfternoonWindow() {
    await openCompare({
      locations: [{ ...RIVER, preferredWinds: ["SW"] }],
      getConditions: (timestampMs) => (timestampMs <= SUNDAY_NOON_MS ? { windDirDeg: 0 } : {}),
    });
    await pressControl("tab", /October 17/);
    await pressButton(/^Afternoon at River/);
  }

  test("renders the wind verdict of the window", async () => {
    await openAfternoonWindow();

    expect(getWindReadout()).toHaveTextContent(/Good wind/);
  });

  test("renders the current wind verdict after Back to now and a tab change", async () => {
    await openAfternoonWindow();
    await pressButton("Back to now");
    await openTab("Week");

    await openTab("Day");

    expect(getWindReadout()).toHaveTextContent(/Wrong wind/);
  });
});

describe("opening a second window of the same date", () => {
  test("resets the cursor", async () => {
    await openBestWindow();
    fireEvent(screen.getByLabelText(/^Timeline\./), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    await showCompare();

    await pressButton(/^Afternoon at River/);

    expect(getWindReadout()).toHaveTextContent(/^Wind · [\d:]+ PM/);
  });

  test("resets the scroll offset", async () => {
    await openBestWindow();
    await showCompare();
    ScrollView.prototype.scrollTo.mockClear();

    await pressButton(/^Afternoon at River/);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });
});
