import fc from "fast-check";

import { createNumberedLocations } from "@dev/createNumberedLocations";
import { createBackup, createCurrentLocation } from "@dev/sampleBackup";
import { ANNECY, RIVER } from "@dev/sampleData";
import { backUpDevice, createDevice, loadDevice } from "@tests/support/backupFixtures";
import { createTrip, createTrips } from "@tests/support/logFixtures";

import { hasChanges, planRestore } from "./planRestore";
import { readUserData } from "./readUserData";
import { restoreBackup } from "./restoreBackup";

const BACKUP = createBackup({
  savedLocations: [RIVER],
  currentLocation: createCurrentLocation({ preferredWinds: ["N"] }),
  chosenSettings: { settings: { theme: "red", activeLocationId: RIVER.id }, changeTimesMs: { theme: 5 } },
  trips: [createTrip()],
});

/** Reads through new stores, so the result includes only what is stored. */
async function readStoredBackup({ storage }) {
  const { hasNewerVersionRecords, ...userData } = await readUserData(await loadDevice(storage));
  return createBackup(userData);
}

function listNames({ locationStore }) {
  return locationStore.getState().savedLocations.map(({ name }) => name);
}

test("a new installation stores the data of the backup", async () => {
  const device = await createDevice();

  await restoreBackup(device, BACKUP);

  expect(await readStoredBackup(device)).toEqual(BACKUP);
});

test("a second restore writes nothing", async () => {
  const device = await createDevice();
  await restoreBackup(device, BACKUP);
  device.storage.shouldFailWrite = jest.fn();

  await restoreBackup(device, BACKUP);

  expect(device.storage.shouldFailWrite).not.toHaveBeenCalled();
});

test("after any edits on two devices, a restored backup has no further changes", async () => {
  const edits = [
    ({ locationStore }, value) => locationStore.updateLocation(RIVER.id, { name: `River ${value}` }),
    ({ locationStore }, value) => locationStore.addLocations([{ name: "Pond", lat: value, lon: 0, source: "map" }]),
    ({ locationStore }, value) => locationStore.recordFix({ lat: value, lon: 0, accuracyM: 5 }),
    ({ locationStore }, value) => locationStore.updateLocation("current", { preferredWinds: ["N", "S"].slice(value) }),
    ({ settingsStore }, value) => settingsStore.updateSettings({ weekStart: value }),
    ({ settingsStore }, value) => settingsStore.updateSettings({ useCurrentLocation: value > 0 }),
    ({ tripStore }, value) => tripStore.updateTrip("trip", () => createTrip({ entries: Array(value).fill({}) })),
    ({ tripStore }) => tripStore.getState().openTrip ?? tripStore.addTrip(createTrip({ end: null })),
  ];
  const steps = fc.array(fc.tuple(fc.nat(1), fc.constantFrom(...edits), fc.nat(2)), { minLength: 5 });
  const userData = { locations: [RIVER, createCurrentLocation()], trips: [createTrip()] };

  const property = fc.asyncProperty(steps, async (editSteps) => {
    const devices = [await createDevice(userData), await createDevice(userData)];
    for (const [deviceIndex, applyEdit, value] of editSteps) await applyEdit(devices[deviceIndex], value);
    const backup = await backUpDevice(devices[0]);

    await restoreBackup(devices[1], backup);

    expect(hasChanges(planRestore(await readUserData(await loadDevice(devices[1].storage)), backup))).toBe(false);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

describe("saved locations", () => {
  test("keeps a location that the backup lacks", async () => {
    const device = await createDevice({ locations: [ANNECY] });

    await restoreBackup(device, BACKUP);

    expect(listNames(device)).toEqual([ANNECY.name, RIVER.name]);
  });

  test("keeps a newer local edit", async () => {
    const device = await createDevice({ locations: [RIVER] });
    await device.locationStore.updateLocation(RIVER.id, { name: "Renamed" });

    await restoreBackup(device, BACKUP);

    expect(listNames(device)).toEqual(["Renamed"]);
  });

  test("replaces an older local edit", async () => {
    const device = await createDevice({
      locations: [{ ...RIVER, name: "Old", updatedAt: "2019-01-01T00:00:00.000Z" }],
    });

    await restoreBackup(device, BACKUP);

    expect(listNames(device)).toEqual([RIVER.name]);
  });

  test("restores a deleted location at its original index", async () => {
    const device = await createDevice({ locations: [RIVER, ANNECY] });
    const backup = await backUpDevice(device);
    await device.locationStore.deleteLocation(RIVER.id);

    await restoreBackup(device, backup);

    expect(listNames(device)).toEqual([RIVER.name, ANNECY.name]);
  });
});

describe("limits", () => {
  test.each([
    ["999 locations", { savedLocations: createNumberedLocations(999) }, []],
    [
      "1,000 locations",
      { savedLocations: createNumberedLocations(1000) },
      [{ errorCode: "tooManyLocations", excessCount: 1 }],
    ],
    ["1,000 locations that include the backup's", { savedLocations: [RIVER, ...createNumberedLocations(999)] }, []],
    ["4,999 trips", { trips: createTrips(4999) }, []],
    ["5,000 trips", { trips: createTrips(5000) }, [{ errorCode: "tooManyTrips", excessCount: 1 }]],
  ])("computes the blockers for a device with %s", (_description, localData, expectedBlockers) => {
    expect(planRestore(createBackup(localData), BACKUP).blockers).toEqual(expectedBlockers);
  });

  test("writes no trip when the locations exceed their limit", async () => {
    const device = await createDevice({ locations: createNumberedLocations(1000) });

    await expect(restoreBackup(device, BACKUP)).rejects.toThrow("tooManyLocations");

    expect(device.tripStore.getState().trips).toEqual([]);
  });
});

describe("interruptions", () => {
  test.each(["moonwake/trips/", "moonwake/locations/", "moonwake/settings"])(
    "a second restore completes one that failed to write %s",
    async (keyPrefix) => {
      const device = await createDevice();
      device.storage.shouldFailWrite = (key) => key.startsWith(keyPrefix);
      await expect(restoreBackup(device, BACKUP)).rejects.toThrow("write failed");
      device.storage.shouldFailWrite = () => false;

      await restoreBackup(device, BACKUP);

      expect(await readStoredBackup(device)).toEqual(BACKUP);
    },
  );

  test.each(["moonwake/locations/", "moonwake/settings"])(
    "applies no setting if writing %s fails",
    async (keyPrefix) => {
      const device = await createDevice();
      device.storage.shouldFailWrite = (key) => key.startsWith(keyPrefix);

      await expect(restoreBackup(device, BACKUP)).rejects.toThrow("write failed");

      expect(device.settingsStore.getState()).toMatchObject({ activeLocationId: null, theme: "dark" });
    },
  );

  test("writes nothing when signal is aborted half way", async () => {
    const device = await createDevice();
    const controller = new AbortController();
    const taskOptions = { signal: controller.signal, onProgress: (fraction) => fraction > 0.5 && controller.abort() };

    await expect(restoreBackup(device, { ...BACKUP, trips: createTrips(100) }, taskOptions)).rejects.toThrow("aborted");

    expect(device.storage.entries.size).toBe(0);
  });
});

describe.each(["moonwake/locations/river", "moonwake/locations/current", "moonwake/trips/trip", "moonwake/settings"])(
  "with an invalid local record under %s",
  (key) => {
    const truncatedText = '{"version":1,"data":{"id';

    test("stores the backup's record", async () => {
      const device = await createDevice({}, { [key]: truncatedText });

      await restoreBackup(device, BACKUP);

      expect(await readStoredBackup(device)).toEqual(BACKUP);
    });

    test("keeps the invalid text under another key", async () => {
      const device = await createDevice({}, { [key]: truncatedText });

      await restoreBackup(device, BACKUP);

      expect([...device.storage.entries.values()]).toContain(truncatedText);
    });
  },
);

test("a restored location no longer counts as invalid", async () => {
  const device = await createDevice({}, { "moonwake/locations/river": "{", "moonwake/locations/other": "{" });

  await restoreBackup(device, BACKUP);

  expect(device.locationStore.getState().invalidRecordCount).toBe(1);
});

test.each(["moonwake/locations/river", "moonwake/trips/trip"])(
  "writes nothing if %s has a newer version",
  async (key) => {
    const storedEntries = { [key]: '{"version":2,"data":{}}' };
    const device = await createDevice({}, storedEntries);

    await expect(restoreBackup(device, BACKUP)).rejects.toThrow("localDataNewer");

    expect(Object.fromEntries(device.storage.entries)).toEqual(storedEntries);
  },
);
