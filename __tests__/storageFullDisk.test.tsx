import { screen } from "@testing-library/react-native";

import { ANNECY, RIVER } from "@dev/sampleData";
import { launchApp, restartApp } from "@tests/support/launchApp";
import { addLocation, readStoredLocations, selectMenuItem } from "@tests/support/locationActions";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";
import { chooseFile, launchTransferScreen } from "@tests/support/waypointActions";

const TWO_WAYPOINTS_GPX = `<gpx>
  <wpt lat="44" lon="-89"><name>Oak</name></wpt>
  <wpt lat="45" lon="-90"><name>Creek</name></wpt>
</gpx>`;

async function launchWithFullDisk() {
  const services = await launchApp({ locations: [RIVER, ANNECY] });
  services.storage.freeByteCount = 0;
  return services;
}

/** A successful write of any key persists whatever AsyncStorage holds in memory. */
async function restartAfterUnrelatedWrite(services) {
  services.storage.freeByteCount = Infinity;
  await services.storage.setItem("unrelated", "1");
  await restartApp(services);
}

async function readStoredNames(services) {
  return (await readStoredLocations(services)).map(({ name }) => name);
}

test("a save that fails and is retried stores the location once", async () => {
  const services = await launchWithFullDisk();
  await addLocation({ name: "Pond", lat: 44, lon: -121 });

  services.storage.freeByteCount = Infinity;
  await pressButton("Save");
  await restartApp(services);

  expect(await readStoredNames(services)).toEqual([RIVER.name, ANNECY.name, "Pond"]);
});

test("an import that fails and is retried stores each location once", async () => {
  const services = await launchTransferScreen();
  await chooseFile(services, TWO_WAYPOINTS_GPX);
  services.storage.freeByteCount = 0;
  await pressButton("Add 2 places");

  services.storage.freeByteCount = Infinity;
  await pressButton("Add 2 places");
  await restartApp(services);

  expect(await readStoredNames(services)).toEqual([RIVER.name, "Oak", "Creek"]);
});

test("a location whose deletion failed exists after a restart", async () => {
  const services = await launchWithFullDisk();
  await openTab("Locations");
  await selectMenuItem(ANNECY.name, "Delete");
  await pressButton("Delete");

  await restartAfterUnrelatedWrite(services);

  expect(await readStoredNames(services)).toEqual([RIVER.name, ANNECY.name]);
});

test("a setting whose write failed has its previous value after a restart", async () => {
  const services = await launchWithFullDisk();
  await openTab("Settings");
  await pressControl("radio", "Celsius");

  await restartAfterUnrelatedWrite(services);
  await openTab("Settings");

  expect(screen.getByRole("radio", { name: "Fahrenheit" })).toBeChecked();
});
