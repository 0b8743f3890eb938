import { screen } from "@testing-library/react-native";

import version1Records from "@tests/fixtures/storageVersion1.json";
import { launchApp, waitForSynchronization } from "@tests/support/launchApp";
import { getDayHeader } from "@tests/support/locationActions";

const VERSION_1_ENTRIES = Object.entries(version1Records).map(([key, record]) => [key, JSON.stringify(record)]);

async function launchOnVersion1Storage() {
  const services = await launchApp({
    prepare({ storage, connectivity }) {
      connectivity.setState(false);
      return storage.multiSet(VERSION_1_ENTRIES);
    },
  });
  await waitForSynchronization();
  return services;
}

test("opens the active location in its zone and the stored coordinate format", async () => {
  await launchOnVersion1Storage();

  expect(getDayHeader()).toHaveAccessibleName(/^Oak stand, 40°26′46″ N, 79°58′56″ W · EDT,/);
});

test("renders the stored shooting hours", async () => {
  await launchOnVersion1Storage();

  expect(screen.getByText("Shooting hours")).toBeOnTheScreen();
});

test("publishes the stored widget location", async () => {
  const { widgetPublisher } = await launchOnVersion1Storage();

  expect(widgetPublisher.entries[0].day.locationName).toBe("River");
});

test("rewrites no record", async () => {
  const { storage } = await launchOnVersion1Storage();

  expect(await storage.multiGet(Object.keys(version1Records))).toEqual(VERSION_1_ENTRIES);
});
