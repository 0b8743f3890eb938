import { ANNECY, RIVER } from "@dev/sampleData";
import { backUpDevice, createDevice, loadDevice } from "@tests/support/backupFixtures";

import { hasChanges, planRestore } from "./planRestore";
import { readUserData } from "./readUserData";
import { restoreBackup } from "./restoreBackup";

async function backUpSettings(changes, locations = [RIVER]) {
  const device = await createDevice({ locations });
  await device.settingsStore.updateSettings(changes);
  return backUpDevice(device);
}

test("replaces an older local choice", async () => {
  const device = await createDevice();
  await device.settingsStore.updateSettings({ theme: "light" });

  await restoreBackup(device, await backUpSettings({ theme: "red" }));

  expect(device.settingsStore.getState().theme).toBe("red");
});

test("keeps a newer local choice after a restart", async () => {
  const backup = await backUpSettings({ theme: "red" });
  const { settingsStore, storage } = await createDevice();
  await settingsStore.updateSettings({ theme: "light" });
  const device = await loadDevice(storage);

  await restoreBackup(device, backup);

  expect(device.settingsStore.getState().theme).toBe("light");
});

test("keeps a local choice that is newer than the backup's choice but older than the backup", async () => {
  const [source, device] = [await createDevice(), await createDevice()];
  await source.settingsStore.updateSettings({ theme: "red" });
  await device.settingsStore.updateSettings({ theme: "light" });

  await restoreBackup(device, await backUpDevice(source));

  expect(device.settingsStore.getState().theme).toBe("light");
});

test("a newer change of one setting does not block another", async () => {
  const backup = await backUpSettings({ theme: "red" });
  const device = await createDevice();
  await device.settingsStore.updateSettings({ clock: "24" });

  await restoreBackup(device, backup);

  expect(device.settingsStore.getState()).toMatchObject({ theme: "red", clock: "24" });
});

test("restores a setting that has no change time", async () => {
  const device = await createDevice();

  await restoreBackup(device, await backUpDevice(await createDevice({ settings: { theme: "red" } })));

  expect(device.settingsStore.getState().theme).toBe("red");
});

test("a backup omits the settings that follow the locale", async () => {
  const { chosenSettings } = await backUpSettings({ theme: "red" });

  expect(Object.keys(chosenSettings.settings)).toEqual(["theme", "lastBackupTimeMs"]);
});

test("restores the active location on a device that has only used GPS", async () => {
  const backup = await backUpSettings({ activeLocationId: RIVER.id, useCurrentLocation: false });
  const device = await createDevice();
  await device.settingsStore.updateSettings({ useCurrentLocation: true });

  await restoreBackup(device, backup);

  expect(device.settingsStore.getState()).toMatchObject({ activeLocationId: RIVER.id, useCurrentLocation: false });
});

test("keeps a newer active location on a device that has a saved location", async () => {
  const backup = await backUpSettings({ activeLocationId: RIVER.id });
  const device = await createDevice({ locations: [ANNECY] });
  await device.settingsStore.updateSettings({ activeLocationId: ANNECY.id });

  await restoreBackup(device, backup);

  expect(device.settingsStore.getState().activeLocationId).toBe(ANNECY.id);
});

test("a restored backup without saved locations has no further changes", async () => {
  const backup = await backUpSettings({ useCurrentLocation: true }, []);
  const device = await createDevice();

  await restoreBackup(device, backup);

  expect(hasChanges(planRestore(await readUserData(device), backup))).toBe(false);
});
