import { fireEvent, screen } from "@testing-library/react-native";

import { ANNECY } from "@dev/sampleData";
import { BLUFF, JUNEAU, PENSACOLA } from "@dev/sampleTideLocations";
import { launchApp, restartApp } from "@tests/support/launchApp";
import { pressButton } from "@tests/support/userActions";

/** 23 minutes before a low at Juneau. */
const NOW = "2024-07-26T11:00:00-08:00";
const WITHOUT_TIDES = { ...JUNEAU, tideStationId: undefined, tideAnchor: undefined };
const MOVED_TO_SITKA = { ...JUNEAU, lat: 57.05, lon: -135.34 };
const MOVED_INLAND = { ...JUNEAU, lon: -133 };
const LEVEL_PATTERN = /^Tide · /;

function launchOnDay(location, lengthUnit = "imperial") {
  return launchApp({ locations: [location], settings: { lengthUnit }, now: NOW });
}

describe("the offer", () => {
  test("is absent for an inland location", async () => {
    await launchOnDay(ANNECY);

    expect(screen.queryByText(/tide/i)).toBeNull();
  });

  test("turns tides on with one press", async () => {
    await launchOnDay(WITHOUT_TIDES);

    await pressButton("Show tides, Juneau · 0.7 mi");

    expect(screen.getByText(LEVEL_PATTERN)).toBeOnTheScreen();
  });

  test("stays dismissed after a restart", async () => {
    const services = await launchOnDay(WITHOUT_TIDES);

    await pressButton("Dismiss tide suggestion");
    await restartApp(services);

    expect(screen.queryByText("Show tides")).toBeNull();
  });

  test("shows a message when the write fails", async () => {
    const services = await launchOnDay(WITHOUT_TIDES);
    services.storage.shouldFailWrite = () => true;

    await pressButton(/^Show tides/);

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  test("replaces a station that the data no longer has", async () => {
    await launchOnDay({ ...JUNEAU, tideStationId: "noaa/0000000" });

    await pressButton("Switch tides to Juneau · 0.7 mi, Your station is no longer available");

    expect(screen.getByText(LEVEL_PATTERN)).toBeOnTheScreen();
  });
});

describe("after a move away from the station", () => {
  test("renders no tide level", async () => {
    await launchOnDay(MOVED_TO_SITKA);

    expect(screen.queryByText(LEVEL_PATTERN)).toBeNull();
  });

  test("the offer selects the nearest station", async () => {
    await launchOnDay(MOVED_TO_SITKA);

    await pressButton(/^Switch tides to Sitka .*, Juneau is now 93 mi away$/);

    expect(screen.getByRole("button", { name: /^Tide station: Sitka/ })).toBeOnTheScreen();
  });

  test("the row opens the options when no station is near", async () => {
    await launchOnDay(MOVED_INLAND);

    await pressButton(/^Tides are paused, Juneau is now/);

    expect(screen.getByRole("heading", { name: "Place options" })).toBeOnTheScreen();
  });
});

describe("the summary", () => {
  test("renders the direction and height at the current time", async () => {
    await launchOnDay(JUNEAU);

    expect(screen.getByText("Tide · falling, −0.3 ft")).toBeOnTheScreen();
  });

  test("follows the scrubbed time", async () => {
    await launchOnDay(JUNEAU);

    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

    expect(screen.getByText("Tide · rising, −0.4 ft")).toBeOnTheScreen();
  });

  test.each([
    ["imperial", "High tide 5:53 PM, 16.7 ft"],
    ["metric", "High tide 5:53 PM, 5.09 m"],
  ])("lists the extremes in %s units", async (lengthUnit, expectedLabel) => {
    await launchOnDay(JUNEAU, lengthUnit);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test("follows the selected date", async () => {
    await launchOnDay(JUNEAU);

    await pressButton("Next day");

    expect(screen.getByLabelText(/^High tide 6:\d\d PM/)).toBeOnTheScreen();
  });

  test("renders a message for a date without extremes", async () => {
    const portSulphur = { ...PENSACOLA, lat: 29.48, lon: -89.95, tideStationId: "ticon/crms0237-crms0237-usa-crms" };

    await launchApp({ locations: [portSulphur], now: "2027-10-26T12:00:00-05:00" });

    expect(screen.getByText("No high or low tide on this date")).toBeOnTheScreen();
  });

  test("marks an estimated station", async () => {
    await launchOnDay(BLUFF);

    expect(screen.getByText(/^Bluff \(estimate\) · /)).toBeOnTheScreen();
  });

  test("opens the options through the station details", async () => {
    await launchOnDay(JUNEAU);
    await pressButton("Tide station: Juneau, 0.7 mi away");

    await pressButton("Change station");

    expect(screen.getByRole("heading", { name: "Place options" })).toBeOnTheScreen();
  });
});
