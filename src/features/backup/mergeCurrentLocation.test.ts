import { createCurrentLocation } from "@dev/sampleBackup";
import { backUpDevice, createDevice } from "@tests/support/backupFixtures";

import { restoreBackup } from "./restoreBackup";

const FIX = { lat: 29.3, lon: -94.8, accuracyM: 8 };
const SHOOTING_HOURS = { minutesBeforeSunrise: 30, minutesAfterSunset: 0 };

async function backUpOptions(changes, initialOptions) {
  const device = await createDevice({ locations: [createCurrentLocation(initialOptions)] });
  await device.locationStore.updateLocation("current", changes);
  return backUpDevice(device);
}

/** Returns the current location of a device that gets a fix, applies `changes` and then restores `backup`. */
async function restoreAfterFix(backup, changes = {}) {
  const device = await createDevice();
  await device.locationStore.recordFix(FIX);
  await device.locationStore.updateLocation("current", changes);
  await restoreBackup(device, backup);
  return device.locationStore.getState().currentLocation;
}

test("a newer fix does not block the backup's options", async () => {
  const location = await restoreAfterFix(await backUpOptions({ shootingHours: SHOOTING_HOURS }));

  expect(location.shootingHours).toEqual(SHOOTING_HOURS);
});

test("keeps the local fix", async () => {
  expect(await restoreAfterFix(await backUpOptions({ shootingHours: SHOOTING_HOURS }))).toMatchObject(FIX);
});

test("restores an option that has no change time", async () => {
  const location = await restoreAfterFix(await backUpOptions({}, { preferredWinds: ["N"] }));

  expect(location.preferredWinds).toEqual(["N"]);
});

test("keeps a newer local option", async () => {
  const location = await restoreAfterFix(await backUpOptions({ preferredWinds: ["N"] }), { preferredWinds: ["S"] });

  expect(location.preferredWinds).toEqual(["S"]);
});

test("an empty list that is saved with another option does not block the backup's list", async () => {
  const backup = await backUpOptions({ preferredWinds: ["N"] });

  const location = await restoreAfterFix(backup, { shootingHours: SHOOTING_HOURS, preferredWinds: [] });

  expect(location).toMatchObject({ shootingHours: SHOOTING_HOURS, preferredWinds: ["N"] });
});

test("restores the tide station and its anchor after the dismissal of an offer", async () => {
  const tideOptions = { tideStationId: "noaa/8771450", tideAnchor: { lat: 29.33, lon: -94.72 } };

  const location = await restoreAfterFix(await backUpOptions(tideOptions), { dismissedTideStationId: "noaa/8771450" });

  expect(location).toMatchObject(tideOptions);
});

test("keeps an option off that was turned off after the backup", async () => {
  const device = await createDevice({ locations: [createCurrentLocation({ shootingHours: SHOOTING_HOURS })] });
  const backup = await backUpDevice(device);
  await device.locationStore.updateLocation("current", { shootingHours: undefined });

  await restoreBackup(device, backup);

  expect(device.locationStore.getState().currentLocation.shootingHours).toBeUndefined();
});

test("an edit of the options keeps the time of the last fix", async () => {
  const { currentLocation } = await backUpOptions({ preferredWinds: ["N"] });

  expect(currentLocation.updatedAt).toBe(createCurrentLocation().updatedAt);
});
