import { screen } from "@testing-library/react-native";

import { CURRENT_LOCATION_ID, CURRENT_LOCATION_NAME } from "@/features/locations/Location";
import { createLocation } from "@dev/sampleData";
import { BEAN_FIELD, CREEK, LANDING } from "@dev/sampleStands";
import { launchApp, restartApp } from "@tests/support/launchApp";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

const SAVED_LOCATIONS = [CREEK, LANDING, BEAN_FIELD];
const LAST_FIX = createLocation({ id: CURRENT_LOCATION_ID, name: CURRENT_LOCATION_NAME, lat: 45.8, lon: -122.6 });

async function launchList(locations) {
  const services = await launchApp({ locations });
  await openTab("Locations");
  return services;
}

async function selectOrder(name) {
  await pressButton("Sort places");
  await pressControl("radio", name);
}

function listRowNames() {
  return screen.getAllByText(/^(Creek crossing|Pool 5 landing|Bean field)$/).map(({ props }) => props.children);
}

test("a row shows the distance and direction from the last fix", async () => {
  await launchList([...SAVED_LOCATIONS, LAST_FIX]);

  expect(screen.getByRole("button", { name: LANDING.name })).toHaveTextContent(/6\.9 mi S/);
});

test("a row shows its coordinates without a fix", async () => {
  await launchList(SAVED_LOCATIONS);

  expect(screen.getByRole("button", { name: LANDING.name })).toHaveTextContent(/45\.7000° N/);
});

test("the default order is that of creation", async () => {
  await launchList(SAVED_LOCATIONS);

  expect(listRowNames()).toEqual([CREEK.name, LANDING.name, BEAN_FIELD.name]);
});

test("the order by name persists across a restart", async () => {
  const services = await launchList(SAVED_LOCATIONS);
  await selectOrder("Name");

  await restartApp(services);
  await openTab("Locations");

  expect(listRowNames()).toEqual([BEAN_FIELD.name, CREEK.name, LANDING.name]);
});

test("the order by distance starts at the last fix", async () => {
  await launchList([...SAVED_LOCATIONS, LAST_FIX]);

  await selectOrder(/^Distance/);

  expect(listRowNames()).toEqual([LANDING.name, BEAN_FIELD.name, CREEK.name]);
});

test("the order by distance starts at the active location without a fix", async () => {
  await launchList(SAVED_LOCATIONS);

  await selectOrder(/^Distance/);

  expect(listRowNames()).toEqual([CREEK.name, BEAN_FIELD.name, LANDING.name]);
});
