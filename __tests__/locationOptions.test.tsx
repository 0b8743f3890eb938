import { screen } from "@testing-library/react-native";

import { ANNECY } from "@dev/sampleData";
import { BLUFF, JUNEAU } from "@dev/sampleTideLocations";
import { launchApp, restartApp } from "@tests/support/launchApp";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

async function openOptions() {
  await openTab("Settings");
  await pressButton(/^Hours, wind and tides/);
}

async function launchOnOptions(location) {
  const services = await launchApp({ locations: [location], settings: { lengthUnit: "metric" } });
  await openOptions();
  return services;
}

test("an inland location has no tide control", async () => {
  await launchOnOptions(ANNECY);

  expect(screen.getByText("No tide station within 100 km.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Tide station/ })).toBeNull();
});

test("the station picker lists Off and then the stations, nearest first", async () => {
  await launchOnOptions(JUNEAU);

  await pressButton(/^Tide station, /);

  const [offRadio, firstRadio, secondRadio] = screen.getAllByRole("radio");
  expect(offRadio).toHaveAccessibleName("Off");
  expect(firstRadio).toHaveAccessibleName("Juneau, 1.2 km · NOAA");
  expect(secondRadio).toHaveAccessibleName("Fritz Cove, Douglas Island, 12 km · NOAA");
});

test("a station chosen beyond 25 km is in use after a restart", async () => {
  const services = await launchOnOptions({ ...JUNEAU, lat: 57.05, lon: -135.34 });
  await pressButton(/^Tide station, /);
  await pressControl("radio", /^Golf Island/);

  await pressButton("Save");
  await restartApp(services);

  expect(screen.getByRole("button", { name: /^Tide station: Golf Island/ })).toBeOnTheScreen();
});

test("selecting Off removes the tide from the Day view without a new offer", async () => {
  await launchOnOptions(JUNEAU);
  await pressButton(/^Tide station, /);
  await pressControl("radio", "Off");

  await pressButton("Save");
  await openTab("Day");

  expect(screen.queryByText(/tide/i)).toBeNull();
});

test("a preferred stage persists across a restart", async () => {
  const services = await launchOnOptions(JUNEAU);
  await pressControl("checkbox", "Near high tide");

  await pressButton("Save");
  await restartApp(services);
  await openOptions();

  expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName("Near high tide");
});

test("saving other options does not restore a station that the location has left", async () => {
  await launchOnOptions({ ...JUNEAU, lat: 58.7 });
  await pressControl("checkbox", "Wind from N");

  await pressButton("Save");
  await openTab("Day");

  expect(screen.queryByRole("button", { name: /^Tide station: / })).toBeNull();
});

test("the shooting hours fields explain the inward rounding", async () => {
  await launchOnOptions(ANNECY);

  await pressControl("switch", "Show shooting hours");

  expect(screen.getByText(/^The start is rounded up to the minute and the end down/)).toBeOnTheScreen();
});

describe("the station details", () => {
  async function launchOnDetails(location) {
    await launchOnOptions(location);
    await pressButton("Station details");
  }

  test.each([
    ["source", "NOAA"],
    ["datum", /^Heights are measured from mean lower low water/],
    ["credit", /^Neaps tide database/],
    ["navigation warning", "Not for navigation"],
  ])("render the %s", async (_, expectedText) => {
    await launchOnDetails(JUNEAU);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("identify an estimated station", async () => {
    await launchOnDetails(BLUFF);

    expect(screen.getByLabelText(/^Prediction: Estimate/)).toBeOnTheScreen();
  });

  test("return to the unsaved options on Change station", async () => {
    await launchOnOptions(JUNEAU);
    await pressControl("checkbox", "Rising tide");
    await pressButton("Station details");

    await pressButton("Change station");

    expect(screen.getByRole("checkbox", { name: "Rising tide" })).toBeChecked();
  });
});
