import { screen } from "@testing-library/react-native";

import { ANNECY, RIVER } from "@dev/sampleData";
import { advanceTime, launchApp, restartApp, waitForSynchronization } from "@tests/support/launchApp";
import { addLocation, getDayHeader, readStoredLocations, selectMenuItem } from "@tests/support/locationActions";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

const ANNECY_KEY = `moonwake/locations/${ANNECY.id}`;
const POND = { name: "Pond", lat: 44, lon: -121 };

async function readStoredNames(services) {
  return (await readStoredLocations(services)).map(({ name }) => name);
}

describe.each([
  [
    "a corrupt record",
    JSON.stringify({ version: 1, data: { ...ANNECY, lat: "north" } }),
    "Couldn’t read 1 saved place",
  ],
  ["truncated JSON", JSON.stringify({ version: 1, data: ANNECY }).slice(0, 60), "Couldn’t read 1 saved place"],
  ["a newer version", JSON.stringify({ version: 2, data: ANNECY }), "1 place saved by a newer Moonwake"],
])("with %s", (_name, storedText, expectedNotice) => {
  function launchWithRecord() {
    return launchApp({ locations: [RIVER], prepare: ({ storage }) => storage.entries.set(ANNECY_KEY, storedText) });
  }

  test("the app opens on a readable location", async () => {
    await launchWithRecord();

    expect(getDayHeader()).toHaveAccessibleName(/^River/);
  });

  test("the Locations list explains the absent location", async () => {
    await launchWithRecord();

    await openTab("Locations");

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test("adding a location leaves the record unchanged", async () => {
    const services = await launchWithRecord();

    await addLocation(POND);

    expect(await readStoredNames(services)).toEqual(["River", "Pond"]);
    expect(services.storage.entries.get(ANNECY_KEY)).toBe(storedText);
  });
});

describe("after a failed read", () => {
  async function launchWithFailedRead() {
    const services = await launchApp({ locations: [RIVER], prepare: ({ storage }) => (storage.failsReads = true) });
    services.storage.failsReads = false;
    return services;
  }

  test("Try again loads the locations", async () => {
    await launchWithFailedRead();

    await pressButton("Try again");

    expect(getDayHeader()).toHaveAccessibleName(/^River/);
  });

  test("adding a location keeps the ones that were not read", async () => {
    const services = await launchWithFailedRead();

    await addLocation(POND);

    expect(await readStoredNames(services)).toEqual(["River", "Pond"]);
  });
});

describe("a failed write", () => {
  test("of a location is shown, and keeps the stored locations", async () => {
    const services = await launchApp({ locations: [RIVER] });
    services.storage.shouldFailWrite = () => true;

    await addLocation(POND);

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t save this place/);
    expect(await readStoredNames(services)).toEqual(["River"]);
  });

  test("of a setting is shown", async () => {
    const services = await launchApp({ locations: [RIVER] });
    services.storage.shouldFailWrite = () => true;
    await openTab("Settings");

    await pressControl("radio", "Celsius");

    expect(screen.getByText(/^Couldn’t save your settings/)).toBeOnTheScreen();
  });
});

describe("a restart between the location write and the settings write", () => {
  function failSettingsWrites({ storage }) {
    storage.shouldFailWrite = (key) => key === "moonwake/settings";
  }

  test("opens on an added location", async () => {
    const services = await launchApp({ prepare: failSettingsWrites });
    await addLocation(POND);

    await restartApp(services);

    expect(getDayHeader()).toHaveAccessibleName(/^Pond/);
  });

  test("opens on the remaining location after a deletion", async () => {
    const settings = { activeLocationId: RIVER.id };
    const services = await launchApp({ locations: [RIVER, ANNECY], settings, prepare: failSettingsWrites });
    await openTab("Locations");
    await selectMenuItem("River", "Delete");
    await pressButton("Delete");

    await restartApp(services);

    expect(getDayHeader()).toHaveAccessibleName(/^Lac d’Annecy/);
  });
});

test("the app opens when the settings and every cache hold truncated JSON", async () => {
  const services = await launchApp({ locations: [RIVER], settings: { clock: "24" } });
  await advanceTime(5000);
  for (const [key, text] of services.storage.entries) {
    if (!key.startsWith("moonwake/locations/")) services.storage.entries.set(key, text.slice(0, -10));
  }

  await restartApp(services);

  expect(screen.getByLabelText("Sunrise: 7:29 AM")).toBeOnTheScreen();
});

describe("a GPS fix", () => {
  test("after a failed read keeps the stored options of the current location", async () => {
    const locations = [{ ...RIVER, id: "current", preferredWinds: ["N"] }];
    const services = await launchApp({ locations, prepare: ({ storage }) => (storage.failsReads = true) });
    services.storage.failsReads = false;

    await pressButton("Use GPS");

    expect(await readStoredLocations(services)).toMatchObject([{ id: "current", preferredWinds: ["N"] }]);
  });

  test("never overwrites a current location of a newer version", async () => {
    const [key, storedText] = ["moonwake/locations/current", '{"version":2,"data":{}}'];
    const services = await launchApp({ prepare: ({ storage }) => storage.entries.set(key, storedText) });

    await pressButton("Use GPS");

    expect(services.storage.entries.get(key)).toBe(storedText);
  });
});

describe("with settings that cannot be loaded", () => {
  async function restartWithNewerSettings() {
    const settings = { remindersEnabled: true, reminderLocationId: RIVER.id };
    const services = await launchApp({
      locations: [RIVER],
      settings,
      prepare: ({ notifications }) => notifications.requestPermission(),
    });
    await waitForSynchronization();
    services.storage.entries.set("moonwake/settings", '{"version":2,"data":{}}');
    await restartApp(services);
    return services;
  }

  test("the pending reminders stay", async () => {
    const { notifications } = await restartWithNewerSettings();

    expect(await notifications.listPendingIds()).not.toEqual([]);
  });

  test("Settings renders a notice", async () => {
    await restartWithNewerSettings();

    await openTab("Settings");

    expect(screen.getByText("Couldn’t open your settings")).toBeOnTheScreen();
  });
});
