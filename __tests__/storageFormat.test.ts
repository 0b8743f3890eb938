import { createLocationCollection } from "@/features/locations/createLocationCollection";
import { readStoredSettings } from "@/features/settings/settingsStorage";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import version1Records from "@tests/fixtures/storageVersion1.json";

// The fixture is a released format. Never edit it: add a fixture and a migration for each new version.
function createVersion1Storage() {
  const entries = Object.entries(version1Records).map(([key, record]) => [key, JSON.stringify(record)]);
  return createFakeStorage(Object.fromEntries(entries));
}

test("reads every field of the version 1 locations", async () => {
  const expectedLocations = Object.entries(version1Records)
    .filter(([key]) => key.startsWith("moonwake/locations/"))
    .map(([, record]) => record.data);

  const { records } = await createLocationCollection(createVersion1Storage()).readAllRecords();

  expect(records).toEqual(expectedLocations);
});

test("reads every field of the version 1 settings", async () => {
  expect((await readStoredSettings(createVersion1Storage())).settings).toEqual(
    version1Records["moonwake/settings"].data,
  );
});
