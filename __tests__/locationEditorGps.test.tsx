import { act, screen } from "@testing-library/react-native";

import { advanceTime } from "@tests/support/launchApp";
import { enterFields, launchEditor, readStoredLocations } from "@tests/support/locationActions";
import { enterText, pressButton, pressControl } from "@tests/support/userActions";

const STORED_FIX = { lat: 45.5012, lon: -122.6034, source: "gps" };

async function launchGpsTab(behavior, fields = {}) {
  const services = await launchEditor({ prepare: ({ gps }) => (gps.behavior = behavior) });
  await enterFields(fields);
  await pressControl("tab", "GPS");
  return services;
}

async function saveLocation(services) {
  await enterText("Name", "Camp");
  await pressButton("Save");
  return (await readStoredLocations(services))[0];
}

test("shows the fix and its accuracy", async () => {
  await launchGpsTab("fix");

  expect(screen.getByText("45.5012° N, 122.6034° W")).toBeOnTheScreen();
  expect(screen.getByText("±26 ft")).toBeOnTheScreen();
});

test("shows the accuracy in the metric length unit", async () => {
  await launchEditor({ settings: { lengthUnit: "metric" } });

  await pressControl("tab", "GPS");

  expect(screen.getByText("±8 m")).toBeOnTheScreen();
});

test("acceptance check 5: a denied permission shows a message with Manual entry and Open settings", async () => {
  await launchGpsTab("permissionDenied");

  expect(screen.getByText("Location permission is off")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Manual entry" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeEnabled();
});

test("Open settings opens the system settings", async () => {
  const services = await launchGpsTab("permissionDenied");

  await pressButton("Open settings");

  expect(services.links.openSettingsCount).toBe(1);
});

test("Manual entry selects the Manual tab", async () => {
  await launchGpsTab("permissionDenied");

  await pressButton("Manual entry");

  expect(screen.getByRole("tab", { name: "Manual" })).toBeSelected();
});

test("renders a notice when location services are off", async () => {
  await launchGpsTab("servicesOff");

  expect(screen.getByText("Location services are off")).toBeOnTheScreen();
});

test("renders a notice after 20 s without a fix", async () => {
  await launchGpsTab("timeout");

  await advanceTime(20_000);

  expect(screen.getByText("No GPS fix after 20 seconds")).toBeOnTheScreen();
});

test("Retry acquires a fix after a timeout", async () => {
  const services = await launchGpsTab("timeout");
  await advanceTime(20_000);
  services.gps.behavior = "fix";

  await pressButton("Retry");

  expect(screen.getByText("45.5012° N, 122.6034° W")).toBeOnTheScreen();
});

test("warns about a fix worse than 1 km but accepts it", async () => {
  const services = await launchGpsTab("poorFix");

  expect(screen.getByText("Low GPS accuracy")).toBeOnTheScreen();
  expect(screen.getByText("±1.5 mi")).toBeOnTheScreen();
  expect(await saveLocation(services)).toMatchObject(STORED_FIX);
});

test("a more accurate fix replaces the first", async () => {
  const services = await launchGpsTab("poorFix");

  act(() => services.gps.emitFix({ lat: 45.51, lon: -122.61, accuracyM: 5 }));

  expect(await saveLocation(services)).toMatchObject({ lat: 45.51, lon: -122.61 });
});

test("a fix after a visit to the Map tab replaces the first", async () => {
  const services = await launchGpsTab("poorFix");
  await pressControl("tab", "Map");
  Object.assign(services.gps, { behavior: "fix", fix: { lat: 45.52, lon: -122.62, accuracyM: 8 } });

  await pressControl("tab", "GPS");

  expect(await saveLocation(services)).toMatchObject({ lat: 45.52, lon: -122.62 });
});

test.each([
  ["is pending", 0],
  ["has timed out", 20_000],
])("renders the coordinates that Save would store while a second fix %s", async (_state, elapsedMs) => {
  const services = await launchGpsTab("fix");
  services.gps.behavior = "timeout";

  await pressButton("Update position");
  await advanceTime(elapsedMs);

  expect(screen.getByText("Without a new fix, Save uses 45.5012° N, 122.6034° W.")).toBeOnTheScreen();
});

test("a fix does not replace typed coordinates", async () => {
  const services = await launchGpsTab("fix", { Latitude: "10", Longitude: "20" });

  expect(await saveLocation(services)).toMatchObject({ lat: 10, lon: 20, source: "manual" });
});

test("Use this position replaces typed coordinates", async () => {
  const services = await launchGpsTab("fix", { Latitude: "10", Longitude: "20" });

  await pressButton("Use this position");

  expect(await saveLocation(services)).toMatchObject(STORED_FIX);
});

test("leaving the screen stops the receiver", async () => {
  const services = await launchGpsTab("timeout");
  expect(services.gps.listeners.size).toBe(1);

  await pressButton("Back");

  expect(services.gps.listeners.size).toBe(0);
});
