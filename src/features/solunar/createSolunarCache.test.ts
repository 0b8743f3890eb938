import { addDays } from "@/utils/calendarDate";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import { RIVER } from "@dev/sampleData";

import { computeSolunarDay } from "./computeSolunarDay";
import { createSolunarCache } from "./createSolunarCache";

const STORAGE_KEY = "moonwake/cache/solunar";
const DATE = "2027-10-17";
/** A day that differs from the computed one, which shows whether a result came from storage. */
const MARKED_DAY = { ...computeSolunarDay(RIVER, DATE), moonAgeDays: 99 };

jest.useFakeTimers();

function createCache(storage, findCoordinates = () => RIVER) {
  return createSolunarCache({ storage, reportError: jest.fn() }, findCoordinates);
}

function createStorageWithMarkedDay(version = 2) {
  const entry = { lat: RIVER.lat, lon: RIVER.lon, timeZone: RIVER.timeZone, day: MARKED_DAY };
  return createFakeStorage({ [STORAGE_KEY]: JSON.stringify({ version, data: [entry] }) });
}

async function flushStoredEntries(storage) {
  await jest.runAllTimersAsync();
  return JSON.parse(storage.entries.get(STORAGE_KEY)).data;
}

test("returns a stored day", async () => {
  const cache = createCache(createStorageWithMarkedDay());

  await cache.loadEntries();

  expect(cache.findDay(RIVER, DATE)).toEqual(MARKED_DAY);
});

test("ignores the days of another algorithm version", async () => {
  const cache = createCache(createStorageWithMarkedDay(1));

  await cache.loadEntries();

  expect(cache.findDay(RIVER, DATE)).toBeNull();
});

test.each([{ lat: 10 }, { lon: 10 }, { timeZone: "UTC" }])("returns null for a location with %j", async (changes) => {
  const cache = createCache(createStorageWithMarkedDay());
  const location = { ...RIVER, ...changes };

  await cache.loadEntries();

  expect(cache.findDay(location, DATE)).toBeNull();
});

test.each([
  ["deleted", null],
  ["moved", { lat: 10, lon: 10 }],
])("drops the days of a %s location", async (_name, coordinates) => {
  const storage = createStorageWithMarkedDay();

  await createCache(storage, () => coordinates).loadEntries();

  expect(await flushStoredEntries(storage)).toEqual([]);
});

test("stores 60 entries in under 250 KB after 5,000 day changes", async () => {
  const storage = createFakeStorage();
  const cache = createCache(storage);

  for (let dayOffset = 0; dayOffset < 5000; dayOffset += 1) {
    cache.addDay(RIVER, computeSolunarDay(RIVER, addDays(DATE, dayOffset)));
  }

  expect(await flushStoredEntries(storage)).toHaveLength(60);
  expect(storage.entries.get(STORAGE_KEY).length).toBeLessThan(250_000);
});
