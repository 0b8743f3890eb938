import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { createLocation, RIVER } from "@dev/sampleData";
import { buildSnapshot, createWeatherStores } from "@tests/support/weatherFixtures";

import { createSnapshotStore } from "./createSnapshotStore";

const RIVER_KEY = "moonwake/cache/weather/snapshot/river";
const INDEX_KEY = "moonwake/cache/weather/index";
const OTHER_IDS = Array.from({ length: 80 }, (_, index) => `location-${index}`);
const KM_PER_LATITUDE_DEG = 111.2;

let stores;

async function saveSnapshots(locationIds) {
  for (const locationId of locationIds) {
    const snapshot = buildSnapshot({ locationId });
    stores.snapshotStore.publishSnapshot(snapshot);
    await stores.snapshotStore.persistSnapshot(snapshot);
  }
}

async function loadAfterRestart(locationId) {
  const snapshotStore = createSnapshotStore(stores, stores.locationStore);
  await snapshotStore.loadSnapshot(locationId);
  return snapshotStore.getState().get(locationId);
}

function moveCurrentLocation(northKm) {
  return stores.locationStore.recordFix({ lat: RIVER.lat + northKm / KM_PER_LATITUDE_DEG, lon: RIVER.lon });
}

beforeEach(async () => {
  stores = await createWeatherStores([RIVER.id, CURRENT_LOCATION_ID, ...OTHER_IDS].map((id) => createLocation({ id })));
  await saveSnapshots([RIVER.id]);
});

test("a snapshot persists across a restart", async () => {
  expect(await loadAfterRestart(RIVER.id)).toEqual(buildSnapshot());
});

test("the cache stays within 1.75 MB", async () => {
  await saveSnapshots(OTHER_IDS);

  const entries = [...stores.storage.entries].filter(([key]) => key.startsWith("moonwake/cache/weather"));
  const sizeBytes = Buffer.byteLength(entries.flat().join(""));
  expect(sizeBytes).toBeGreaterThan(1_650_000);
  expect(sizeBytes).toBeLessThanOrEqual(1_750_000);
});

test("a full cache evicts the least recently written snapshot", async () => {
  await saveSnapshots([...OTHER_IDS.slice(0, 40), RIVER.id, ...OTHER_IDS.slice(40)]);

  expect(await loadAfterRestart(OTHER_IDS[0])).toBeUndefined();
  expect(await loadAfterRestart(RIVER.id)).toBeDefined();
});

test("loading a snapshot from a full cache reads one key", async () => {
  await saveSnapshots([...OTHER_IDS, RIVER.id]);
  const getEntrySpy = jest.spyOn(stores.storage.entries, "get");

  await loadAfterRestart(RIVER.id);

  expect(getEntrySpy.mock.calls).toEqual([[RIVER_KEY]]);
});

test.each(["{", '{"version":1,"data":{}}', '{"version":2}'])("the stored text %s is a cache miss", async (text) => {
  stores.storage.entries.set(RIVER_KEY, text);

  expect(await loadAfterRestart(RIVER.id)).toBeUndefined();
});

test("an invalid index leaves no unlisted snapshot behind", async () => {
  stores.storage.entries.set(INDEX_KEY, "{");

  await saveSnapshots([OTHER_IDS[0]]);

  expect(stores.storage.entries.has(RIVER_KEY)).toBe(false);
});

test.each([
  ["moved", (locationStore) => locationStore.updateLocation(RIVER.id, { lat: 45.51 })],
  ["deleted", (locationStore) => locationStore.deleteLocation(RIVER.id)],
])("drops the snapshot of a %s location", async (_description, changeLocation) => {
  await changeLocation(stores.locationStore);

  await stores.snapshotStore.dropObsoleteSnapshots();

  expect(stores.snapshotStore.getState().has(RIVER.id)).toBe(false);
  expect(stores.storage.entries.has(RIVER_KEY)).toBe(false);
});

test("keeps the snapshot of a renamed location", async () => {
  await stores.locationStore.updateLocation(RIVER.id, { name: "Slough" });

  await stores.snapshotStore.dropObsoleteSnapshots();

  expect(await loadAfterRestart(RIVER.id)).toBeDefined();
});

test("does not load a snapshot that was fetched for other coordinates", async () => {
  await stores.locationStore.updateLocation(RIVER.id, { lat: 45.51 });

  expect(await loadAfterRestart(RIVER.id)).toBeUndefined();
});

test.each([
  [24, true],
  [26, false],
])("after the current location moves %i km, the presence of its snapshot is %p", async (northKm, expected) => {
  await saveSnapshots([CURRENT_LOCATION_ID]);
  await moveCurrentLocation(northKm);

  await stores.snapshotStore.dropObsoleteSnapshots();

  expect(stores.snapshotStore.getState().has(CURRENT_LOCATION_ID)).toBe(expected);
});
