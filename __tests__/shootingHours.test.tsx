import { screen } from "@testing-library/react-native";

import { createLocation, RIVER, TROMSO } from "@dev/sampleData";
import { launchApp, restartApp } from "@tests/support/launchApp";
import { selectMenuItem } from "@tests/support/locationActions";
import { enterText, openTab, pressButton, pressControl } from "@tests/support/userActions";

const shootingHours = { minutesBeforeSunrise: 30, minutesAfterSunset: 30 };

async function launchOnOptions(location) {
  const services = await launchApp({ locations: [location] });
  await openTab("Locations");
  await selectMenuItem(location.name, "Hours, wind and tides");
  return services;
}

test("the Day view has no shooting hours by default", async () => {
  await launchApp({ locations: [RIVER] });

  expect(screen.queryByText("Shooting hours")).toBeNull();
});

test("a saved preset shows its window after a restart", async () => {
  const services = await launchOnOptions(RIVER);
  await pressControl("switch", "Show shooting hours");
  await pressControl("radio", /30 minutes after sunset$/);

  await pressButton("Save");
  await restartApp(services);

  expect(screen.getByText("7:00 AM–6:51 PM")).toBeOnTheScreen();
});

test("turning the switch off removes the row", async () => {
  await launchOnOptions({ ...RIVER, shootingHours });
  await pressControl("switch", "Show shooting hours");

  await pressButton("Save");
  await openTab("Day");

  expect(screen.queryByText("Shooting hours")).toBeNull();
});

test("an offset above 120 minutes shows an error and disables Save", async () => {
  await launchOnOptions({ ...RIVER, shootingHours });

  await enterText("Minutes after sunset", "121");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter whole minutes from 0 to 120.");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("a failed save keeps the input and shows a message", async () => {
  const services = await launchOnOptions({ ...RIVER, shootingHours });
  await enterText("Minutes after sunset", "15");
  services.storage.shouldFailWrite = () => true;

  await pressButton("Save");

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Minutes after sunset")).toHaveDisplayValue("15");
});

test.each([
  ["06:40", "Starts in 20 min"],
  ["18:40", "Ends in 11 min"],
  ["21:01", "Tomorrow from 7:01 AM"],
])("at %s the countdown reads %s", async (time, expectedText) => {
  await launchApp({ locations: [{ ...RIVER, shootingHours }], now: `2027-10-17T${time}:00-07:00` });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("renders the regulations disclaimer", async () => {
  await launchApp({ locations: [{ ...RIVER, shootingHours }] });

  expect(screen.getByText("Local rules decide")).toBeOnTheScreen();
});

test("marks an end after midnight", async () => {
  const fairbanks = createLocation({ lat: 64.84, lon: -147.72, timeZone: "America/Anchorage", shootingHours });

  await launchApp({ locations: [fairbanks], now: "2027-06-21T20:00:00Z" });

  expect(screen.getByText(/^2:\d\d AM–1:\d\d AM \(next day\)$/)).toBeOnTheScreen();
});

test("renders the noSunrise message on a polar date", async () => {
  await launchApp({ locations: [{ ...TROMSO, shootingHours }], now: "2026-12-21T12:00:00Z" });

  expect(screen.getByText("No sunrise on this date")).toBeOnTheScreen();
});

test.each(["Place options", /^Shooting hours/])("the Day view's %s button opens the options", async (buttonName) => {
  await launchApp({ locations: [{ ...RIVER, shootingHours }] });

  await pressButton(buttonName);

  expect(screen.getByRole("switch", { name: "Show shooting hours" })).toBeChecked();
});

test("Settings opens the options of the active location", async () => {
  await launchApp({ locations: [{ ...RIVER, shootingHours }] });
  await openTab("Settings");

  await pressButton(/^Hours, wind and tides/);

  expect(screen.getByRole("switch", { name: "Show shooting hours" })).toBeChecked();
});
