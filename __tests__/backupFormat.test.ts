import { exportBackup } from "@/features/backup/exportBackup";
import { restoreBackup } from "@/features/backup/restoreBackup";
import { LOCATION_FORMAT } from "@/features/locations/createLocationCollection";
import version1File from "@tests/fixtures/backupVersion1.json";
import { createDevice, loadDevice, parseContent } from "@tests/support/backupFixtures";

// The fixture is a released format. Never edit it: add a fixture and a migration for each new version.
async function parseVersion1File() {
  return (await parseContent(JSON.stringify(version1File))).backup;
}

afterEach(() => jest.restoreAllMocks());

test("reads every field of the version 1 locations", async () => {
  const { savedLocations, currentLocation } = await parseVersion1File();

  expect([...savedLocations, currentLocation]).toEqual(version1File.locations.map(({ data }) => data));
});

test("reads every field of the version 1 settings", async () => {
  const { settings, changeTimesMs } = (await parseVersion1File()).chosenSettings;

  expect({ ...settings, changeTimesMs }).toEqual(version1File.settings.data);
});

test("reads every field of the version 1 trips", async () => {
  expect((await parseVersion1File()).trips).toEqual(version1File.trips.map(({ data }) => data));
});

test("a new installation that restores the version 1 file exports an equal file", async () => {
  const device = await createDevice();
  await restoreBackup(device, await parseVersion1File());

  const text = await exportBackup(await loadDevice(device.storage), Date.parse(version1File.createdAt));

  expect(JSON.parse(text)).toEqual(version1File);
});

test("applies the storage migrations to a record", async () => {
  jest.replaceProperty(LOCATION_FORMAT, "migrations", [(data) => ({ ...data, name: data.name.toUpperCase() })]);

  expect((await parseVersion1File()).savedLocations[1].name).toBe("OAK STAND");
});
