import { screen } from "@testing-library/react-native";

import { ANNECY } from "@dev/sampleData";
import { BEAN_FIELD, CREEK, LANDING, OAK_RIDGE } from "@dev/sampleStands";
import { launchApp } from "@tests/support/launchApp";
import { readStoredLocations, selectMenuItem } from "@tests/support/locationActions";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

const DEFAULT_HOURS = { minutesBeforeSunrise: 30, minutesAfterSunset: 0 };
const OTHER_HOURS = { minutesBeforeSunrise: 30, minutesAfterSunset: 20 };

/** Turns on the default hours for `CREEK`, without saving them. */
async function launchOptions(otherLocations) {
  const services = await launchApp({ locations: [CREEK, ...otherLocations] });
  await openTab("Locations");
  await selectMenuItem(CREEK.name, "Hours, wind and tides");
  await pressControl("switch", "Show shooting hours");
  return services;
}

async function launchDialog(otherLocations) {
  const services = await launchOptions(otherLocations);
  await pressButton(/^Apply to nearby places/);
  return services;
}

async function readIdsWithHours(services) {
  const locations = await readStoredLocations(services);
  return locations
    .filter(({ shootingHours }) => shootingHours !== undefined)
    .map(({ id }) => id)
    .sort();
}

test("the row is absent if no nearby location would change", async () => {
  await launchOptions([ANNECY, { ...OAK_RIDGE, shootingHours: DEFAULT_HOURS }]);

  expect(screen.queryByText("Apply to nearby places")).toBeNull();
});

test("the dialog lists the hours that it would replace", async () => {
  await launchDialog([{ ...LANDING, shootingHours: OTHER_HOURS }]);

  expect(screen.getByRole("checkbox")).toHaveAccessibleName(
    "Pool 5 landing, 14 mi · now 30 min before sunrise to 20 min after sunset",
  );
});

test("the hours are stored for the location and each checked one", async () => {
  const services = await launchDialog([BEAN_FIELD, LANDING, ANNECY]);
  await pressControl("checkbox", /^Pool 5 landing/);

  await pressButton("Apply and save");

  expect(await readIdsWithHours(services)).toEqual([BEAN_FIELD.id, CREEK.id]);
});

test("a nearby location keeps its preferred winds", async () => {
  const services = await launchDialog([BEAN_FIELD]);

  await pressButton("Apply and save");

  expect(await readStoredLocations(services)).toContainEqual(
    expect.objectContaining({ id: BEAN_FIELD.id, shootingHours: DEFAULT_HOURS, preferredWinds: ["W", "NW"] }),
  );
});

test("a write that fails for one location changes none", async () => {
  const services = await launchDialog([BEAN_FIELD, LANDING]);
  services.storage.shouldFailWrite = (key) => key.endsWith(LANDING.id);

  await pressButton("Apply and save");

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(await readIdsWithHours(services)).toEqual([]);
});
