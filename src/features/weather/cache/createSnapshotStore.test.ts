import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/durations";
import { createNumberedLocations } from "@dev/createNumberedLocations";
import { RIVER, SAMPLE_NOW } from "@dev/sampleData";
import { buildLocationNorthOfRiver, buildSnapshot, createWeatherStores, NOW_MS } from "@tests/support/weatherFixtures";

import { createSnapshotStore, findSnapshot } from "./createSnapshotStore";
import { getSnapshotKey } from "./snapshotStorage";

const INDEX_KEY = "moonwake/cache/weather/index";
/** More than the cache holds, and none within 25 km of `RIVER`. */
const DISTANT_LOCATIONS = createNumberedLocations(220).map((location) => ({ ...location, lon: location.lon + 10 }));
const US_ROWS = [{ time: SAMPLE_NOW, endTime: "2027-10-18T01:00:00.000Z", speedText: "5 mph", dirText: "NW" }];

let stores;

async function saveForecasts(positions, ageMs = 0) {
  const fetchedAt = new Date(NOW_MS - ageMs).toISOString();
  for (const { lat, lon } of positions) {
    await stores.snapshotStore.saveGlobalForecast(buildSnapshot({ lat, lon, fetchedAt }));
  }
}

async function loadAfterRestart(position = RIVER) {
  const snapshotStore = createSnapshotStore(stores, stores.locationStore);
  await snapshotStore.loadSnapshots([position]);
  return findSnapshot(snapshotStore.getState(), position);
}

const isStored = (position) => stores.storage.entries.has(getSnapshotKey(position));

beforeEach(async () => {
  stores = await createWeatherStores([RIVER, ...DISTANT_LOCATIONS]);
  await saveForecasts([RIVER]);
});

test("a snapshot persists across a restart", async () => {
  expect(await loadAfterRestart()).toEqual(buildSnapshot());
});

test("reads a version 1 cache", async () => {
  const { id: locationId, lat, lon } = RIVER;
  const snapshot = buildSnapshot({ source: "us", usWind: US_ROWS });
  stores.storage.entries = new Map([
    [INDEX_KEY, JSON.stringify({ version: 1, data: [{ locationId, lat, lon, sizeBytes: 32_000 }] })],
    ["moonwake/cache/weather/snapshot/river", JSON.stringify({ version: 1, data: { ...snapshot, locationId } })],
  ]);

  expect(await loadAfterRestart()).toEqual({ ...snapshot, usWindFetchedAt: SAMPLE_NOW });
});

test.each([
  [24, true],
  [26, false],
])("the presence of a snapshot for a position %i km away is %p", async (northKm, expected) => {
  expect((await loadAfterRestart(buildLocationNorthOfRiver(northKm))) !== null).toBe(expected);
});

test.each([
  [1.5, MINUTE_MS, true],
  [3, HOUR_MS, false],
  [3, 4 * HOUR_MS, true],
  [20, 4 * HOUR_MS, false],
  [20, DAY_MS, true],
])("selection of a snapshot %p km away that is %i ms newer is %p", async (northKm, ageMs, isSelected) => {
  const neighbor = buildLocationNorthOfRiver(northKm);
  await saveForecasts([RIVER], ageMs);

  await saveForecasts([neighbor]);

  expect((await loadAfterRestart()).lat).toBe(isSelected ? neighbor.lat : RIVER.lat);
});

test("selects the latest nearby snapshot after the clock is set back", async () => {
  const neighbor = buildLocationNorthOfRiver(1);

  await saveForecasts([neighbor], 3 * DAY_MS);

  expect((await loadAfterRestart()).lat).toBe(neighbor.lat);
});

test.each([
  [1, US_ROWS],
  [3, undefined],
])("a forecast %i km from stored US rows gets the rows %j", async (northKm, expectedRows) => {
  const neighbor = buildLocationNorthOfRiver(northKm);
  await stores.snapshotStore.saveUsWind(RIVER, US_ROWS, SAMPLE_NOW);

  await saveForecasts([neighbor]);

  expect((await loadAfterRestart(neighbor)).usWind).toEqual(expectedRows);
});

describe("a full cache", () => {
  test("stays within 1.75 MB", async () => {
    await saveForecasts(DISTANT_LOCATIONS);

    const entries = [...stores.storage.entries].filter(([key]) => key.startsWith("moonwake/cache/weather"));
    const sizeBytes = Buffer.byteLength(entries.flat().join(""));
    expect(sizeBytes).toBeGreaterThan(1_650_000);
    expect(sizeBytes).toBeLessThanOrEqual(1_750_000);
  });

  test("evicts the least recently used snapshot", async () => {
    await saveForecasts(DISTANT_LOCATIONS.slice(0, 90));
    await stores.snapshotStore.loadSnapshots([RIVER]);

    await saveForecasts(DISTANT_LOCATIONS.slice(90));

    expect([RIVER, DISTANT_LOCATIONS[0]].map(isStored)).toEqual([true, false]);
  });

  test("keeps the snapshot of the pinned position", async () => {
    stores.snapshotStore.pinPosition(RIVER);

    await saveForecasts(DISTANT_LOCATIONS);

    expect(isStored(RIVER)).toBe(true);
  });
});

test("a load reads only the index and the best snapshot", async () => {
  await saveForecasts([5, 10, 15].map((northKm) => buildLocationNorthOfRiver(northKm)));
  const getEntrySpy = jest.spyOn(stores.storage.entries, "get");

  await loadAfterRestart();

  expect(getEntrySpy.mock.calls).toEqual([[INDEX_KEY], [getSnapshotKey(RIVER)]]);
});

test.each(["{", '{"version":1,"data":{}}', '{"version":3}'])(
  "loads the next best snapshot instead of the stored text %s",
  async (text) => {
    const neighbor = buildLocationNorthOfRiver(5);
    await saveForecasts([neighbor]);

    stores.storage.entries.set(getSnapshotKey(RIVER), text);

    expect((await loadAfterRestart()).lat).toBe(neighbor.lat);
  },
);

test("rebuilds an invalid index", async () => {
  stores.storage.entries.set(INDEX_KEY, "{");

  expect(await loadAfterRestart()).toEqual(buildSnapshot());
});

test.each([
  ["a move of 11 km", true, (locationStore) => locationStore.updateLocation(RIVER.id, { lat: 45.6 })],
  ["a move of 33 km", false, (locationStore) => locationStore.updateLocation(RIVER.id, { lat: 45.8 })],
  ["a deletion", false, (locationStore) => locationStore.deleteLocation(RIVER.id)],
])("after %s, the presence of the location's snapshot is %p", async (_description, expected, changeLocation) => {
  await changeLocation(stores.locationStore);

  await stores.snapshotStore.dropUnusableSnapshots();

  expect(isStored(RIVER)).toBe(expected);
});
