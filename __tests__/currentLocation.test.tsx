import { act, screen } from "@testing-library/react-native";

import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { ANNECY, createLocation, RIVER } from "@dev/sampleData";
import { advanceTime, launchApp, restartApp, resumeApp } from "@tests/support/launchApp";
import { getDayHeader, readStoredLocations, selectMenuItem } from "@tests/support/locationActions";
import { openTab, pressButton } from "@tests/support/userActions";

const LAST_FIX = createLocation({
  id: CURRENT_LOCATION_ID,
  name: "Current location",
  lat: 44,
  updatedAt: "2027-10-17T13:00:00.000Z",
});

function launchWithLastFix(behavior) {
  return launchApp({
    locations: [LAST_FIX],
    settings: { useCurrentLocation: true },
    prepare: ({ gps }) => (gps.behavior = behavior),
  });
}

test("the last fix is shown while a new one is pending", async () => {
  await launchWithLastFix("timeout");

  expect(getDayHeader()).toHaveAccessibleName(/^Current location, 44.0000° N/);
});

test("launch refreshes the fix", async () => {
  await launchWithLastFix("fix");

  expect(getDayHeader()).toHaveAccessibleName(/45.5012° N/);
});

test("resume refreshes the fix without a permission request", async () => {
  const services = await launchWithLastFix("fix");
  services.gps.fix = { lat: 46.2, lon: -123.8, accuracyM: 10 };

  await resumeApp(services);

  expect(getDayHeader()).toHaveAccessibleName(/46.2000° N/);
  expect(services.gps.permissionRequestCount).toBe(0);
});

test("the row renders a warning when the permission has been revoked", async () => {
  await launchWithLastFix("permissionDenied");

  await openTab("Locations");

  expect(screen.getByText("Last fix 3 h ago · Location permission is off")).toBeOnTheScreen();
});

test("the row renders a warning when the fix is stale", async () => {
  await launchWithLastFix("fix");
  await openTab("Locations");

  jest.setSystemTime(new Date("2027-10-17T18:05:00Z"));
  await advanceTime(1000);

  expect(screen.getByText("Last fix 2 h ago · Your position may be out of date")).toBeOnTheScreen();
});

describe("while a saved location is active", () => {
  beforeEach(async () => {
    await launchApp({ locations: [RIVER, LAST_FIX], prepare: ({ gps }) => (gps.behavior = "servicesOff") });
    await openTab("Locations");
  });

  test("the row renders the age of a stale fix without a warning", () => {
    expect(screen.getByText("Last fix 3 h ago")).toBeOnTheScreen();
  });

  test("the row renders a warning when Update position fails", async () => {
    await selectMenuItem("Current location", "Update position");

    expect(screen.getByText("Last fix 3 h ago · Location services are off")).toBeOnTheScreen();
  });
});

test("pressing the row opens the Day view after the first fix", async () => {
  await launchApp({ locations: [RIVER] });
  await openTab("Locations");

  await pressButton("Current location");

  expect(getDayHeader()).toHaveAccessibleName(/^Current location/);
});

test("a late first fix does not replace a location opened since", async () => {
  const services = await launchApp({ locations: [RIVER], prepare: ({ gps }) => (gps.behavior = "timeout") });
  await openTab("Locations");
  await pressButton("Current location");
  await pressButton("River");

  act(() => services.gps.emitFix(services.gps.fix));
  await advanceTime();
  await openTab("Locations");

  expect(screen.getByRole("button", { name: "River" })).toHaveTextContent(/Active/);
});

test("the Day view renders a notice when the permission has been revoked", async () => {
  const services = await launchApp();
  await pressButton("Use GPS");
  services.gps.behavior = "permissionDenied";

  await resumeApp(services);

  expect(screen.getByText("Location permission is off")).toBeOnTheScreen();
});

test("a resume after a failed refresh starts one acquisition", async () => {
  const services = await launchApp();
  await pressButton("Use GPS");
  services.gps.behavior = "servicesOff";
  await resumeApp(services);
  const hasServicesEnabled = jest.spyOn(services.gps, "hasServicesEnabled");

  await resumeApp(services);

  expect(hasServicesEnabled).toHaveBeenCalledTimes(1);
});

test.each([
  [0, {}],
  [0, { reminderLocationId: CURRENT_LOCATION_ID }],
  [1, { reminderLocationId: CURRENT_LOCATION_ID, remindersEnabled: true }],
  [1, { widgetLocationId: CURRENT_LOCATION_ID }],
])("launch starts %d receivers with a saved location active and the settings %j", async (expectedCount, settings) => {
  const { gps } = await launchApp({
    locations: [RIVER, LAST_FIX],
    settings,
    prepare: (services) => jest.spyOn(services.gps, "watchPosition"),
  });

  expect(gps.watchPosition).toHaveBeenCalledTimes(expectedCount);
});

describe("Turn off and forget", () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({
      locations: [ANNECY, LAST_FIX],
      settings: { useCurrentLocation: true },
      prepare: ({ gps }) => (gps.behavior = "poorFix"),
    });
    await advanceTime(5000);
    await openTab("Locations");
    await selectMenuItem("Current location", "Turn off and forget");
    await pressButton("Turn off");
  });

  test("deletes only the current location", async () => {
    expect(await readStoredLocations(services)).toMatchObject([{ id: ANNECY.id }]);
  });

  test("removes the position from the caches", async () => {
    await advanceTime(5000);

    const entries = await services.storage.multiGet(await services.storage.getAllKeys());

    expect(entries.filter(([, value]) => value.includes("-122.6")).map(([key]) => key)).toEqual([]);
  });

  test("stops the receiver", () => {
    expect(services.gps.listeners.size).toBe(0);
  });

  test("activates a saved location", async () => {
    await openTab("Day");

    expect(getDayHeader()).toHaveAccessibleName(/^Lac d’Annecy/);
  });

  test("takes no fix at the next launch", async () => {
    await restartApp(services);

    expect(services.gps.listeners.size).toBe(0);
  });

  test("is reversed by Use GPS", async () => {
    await advanceTime(1000);

    await pressButton("Use GPS");

    expect(getDayHeader()).toHaveAccessibleName(/^Current location/);
  });
});
