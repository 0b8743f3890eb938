import { createAtomicStorage } from "@/storage/createAtomicStorage";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import { SAMPLE_NOW, seedStorage } from "@dev/sampleData";
import { createTrip, createTrips } from "@tests/support/logFixtures";

import { createTripStore } from "./createTripStore";

const TRIP_KEY = "moonwake/trips/trip";
const INDEX_KEY = "moonwake/openTripId";
const OPEN_TRIP = createTrip({ id: "open", start: "2027-10-17 06:00", end: null });

function createStoreOn(storage) {
  return createTripStore({
    storage: createAtomicStorage(storage),
    clock: { getNowMs: () => Date.parse(SAMPLE_NOW) },
    createUuid: () => "added",
    reportError: jest.fn(),
  });
}

async function setUpStore(trips = []) {
  const storage = createFakeStorage();
  await seedStorage(storage, { trips });
  return { storage, store: createStoreOn(storage) };
}

async function readStoredIds(storage) {
  storage.discardMemory();
  return (await createStoreOn(storage).loadTrips()).map(({ id }) => id);
}

async function readOpenTripAtStartUp(storage) {
  const store = createStoreOn(storage);
  await store.loadOpenTrip();
  return store.getState().openTrip;
}

describe("loadOpenTrip", () => {
  test("finds a trip that was started", async () => {
    const { store, storage } = await setUpStore();

    await store.addTrip(OPEN_TRIP);

    expect(await readOpenTripAtStartUp(storage)).toMatchObject({ id: "added" });
  });

  test("ignores an index that names an ended trip", async () => {
    const { store, storage } = await setUpStore([OPEN_TRIP]);
    storage.shouldFailWrite = (key) => key === INDEX_KEY;

    await store.updateTrip("open", ({ startMs }) => ({ endMs: startMs }));

    expect(await readOpenTripAtStartUp(storage)).toBeNull();
  });

  test("finds the open trip once loadTrips has repaired a corrupt index", async () => {
    const { store, storage } = await setUpStore([OPEN_TRIP]);
    storage.entries.set(INDEX_KEY, "{");

    await store.loadTrips();

    expect(await readOpenTripAtStartUp(storage)).toEqual(OPEN_TRIP);
  });
});

describe("loadTrips", () => {
  test("returns the trips newest first", async () => {
    const { storage } = await setUpStore([createTrip(), OPEN_TRIP]);

    expect(await readStoredIds(storage)).toEqual(["open", "trip"]);
  });

  test("reads every field of a version 1 record", async () => {
    const { store, storage } = await setUpStore();
    const weather = { timeMs: 1823693400000, tempC: 21, code: 0, windKph: 9, windDirDeg: 140, pressureHpa: null };
    const data = {
      id: "trip",
      location: {
        id: "jetty",
        name: "Jetty",
        lat: 29.33,
        lon: -94.72,
        timeZone: "America/Chicago",
        isDeviceTimeZone: false,
        tideStationId: "noaa/8771450",
      },
      startMs: 1823693400000,
      endMs: 1823709600000,
      isStartAssumed: true,
      note: "Windy",
      entries: [{ id: "entry", timeMs: 1823693400000, species: "Redfish", count: 2, note: "Released", weather }],
      updatedAt: SAMPLE_NOW,
    };
    storage.entries.set(TRIP_KEY, JSON.stringify({ version: 1, data }));

    expect(await store.loadTrips()).toEqual([data]);
  });

  test("reads every trip after a cancelled call", async () => {
    const { store } = await setUpStore(createTrips(120));
    await expect(store.loadTrips({ signal: AbortSignal.abort() })).rejects.toThrow("aborted");

    expect(await store.loadTrips()).toHaveLength(120);
  });
});

describe("addTrip", () => {
  test("accepts the 5,000th trip and rejects the next", async () => {
    const { store } = await setUpStore(createTrips(4999));
    await store.writeTrips([createTrip()]);

    await expect(store.addTrip(createTrip())).rejects.toThrow("tripCount must be at most 5000, received 5001");
  });

  test("rejects a second open trip", async () => {
    const { store } = await setUpStore([OPEN_TRIP]);

    await expect(store.addTrip(OPEN_TRIP)).rejects.toMatchObject({ limitName: "openTripCount" });
  });

  test.each([INDEX_KEY, "moonwake/trips/added"])(
    "leaves the state unchanged if the write of %s fails",
    async (failingKey) => {
      const { store, storage } = await setUpStore();
      storage.shouldFailWrite = (key) => key === failingKey;

      await expect(store.addTrip(OPEN_TRIP)).rejects.toThrow();

      expect(store.getState()).toMatchObject({ trips: [], openTrip: null });
    },
  );

  test("that fails on a full disk is not stored by a later write", async () => {
    const { store, storage } = await setUpStore([createTrip()]);
    storage.freeByteCount = 0;
    await expect(store.addTrip(createTrip())).rejects.toThrow();
    storage.freeByteCount = Infinity;

    await store.updateTrip("trip", () => ({ note: "Windy" }));

    expect(await readStoredIds(storage)).toEqual(["trip"]);
  });
});

describe("updateTrip", () => {
  const [entry] = createTrip({ entries: [{}] }).entries;
  const appendEntry = ({ entries }) => ({ entries: [...entries, entry] });

  test("sets updatedAt", async () => {
    const { store } = await setUpStore([createTrip()]);

    expect((await store.updateTrip("trip", appendEntry)).updatedAt).toBe(SAMPLE_NOW);
  });

  test("applies concurrent updates in order", async () => {
    const { store } = await setUpStore([createTrip()]);

    await Promise.all([store.updateTrip("trip", appendEntry), store.updateTrip("trip", appendEntry)]);

    expect(store.getState().trips[0].entries).toHaveLength(2);
  });

  test("keeps the entries in time order", async () => {
    const { store } = await setUpStore([createTrip({ entries: [{ time: "09:00", species: "Coho" }] })]);

    await store.updateTrip("trip", appendEntry);

    expect(store.getState().trips[0].entries).toMatchObject([{ species: "Steelhead" }, { species: "Coho" }]);
  });

  test("accepts the 200th entry and rejects the next", async () => {
    const { store } = await setUpStore([createTrip({ entries: Array(199).fill({}) })]);
    await store.updateTrip("trip", appendEntry);

    await expect(store.updateTrip("trip", appendEntry)).rejects.toMatchObject({ limitName: "entryCount" });
  });
});

describe("writeTrips", () => {
  test("keeps the id and updatedAt of each trip", async () => {
    const { store, storage } = await setUpStore();

    await store.writeTrips([createTrip()]);

    expect(await createStoreOn(storage).loadTrips()).toEqual([createTrip()]);
  });

  test("can end one trip and open another", async () => {
    const { store, storage } = await setUpStore([createTrip({ end: null })]);

    await store.writeTrips([createTrip(), OPEN_TRIP]);

    expect(await readOpenTripAtStartUp(storage)).toEqual(OPEN_TRIP);
  });

  test.each([
    ["an end before its start", { end: "06:00" }],
    ["an entry after its end", { entries: [{ time: "12:00" }] }],
    ["a duration over 7 days", { end: "2027-10-24 06:00" }],
  ])("writes nothing if one trip has %s", async (_name, fields) => {
    const { store, storage } = await setUpStore();

    await expect(store.writeTrips([OPEN_TRIP, createTrip(fields)])).rejects.toThrow("A trip must");

    expect(await readStoredIds(storage)).toEqual([]);
  });

  test("never overwrites a record of a newer version", async () => {
    const { store, storage } = await setUpStore();
    storage.entries.set(TRIP_KEY, '{"version":2}');

    await expect(store.writeTrips([createTrip()])).rejects.toThrow();

    expect(storage.entries.get(TRIP_KEY)).toBe('{"version":2}');
  });

  describe("over a corrupt record", () => {
    async function replaceCorruptRecord() {
      const { store, storage } = await setUpStore();
      storage.entries.set(TRIP_KEY, "{corrupt");
      await store.writeTrips([createTrip()]);
      return { store, storage };
    }

    test("keeps a copy of its text", async () => {
      const { storage } = await replaceCorruptRecord();

      expect([...storage.entries.values()]).toContain("{corrupt");
    });

    test("stops counting it as invalid", async () => {
      const { store } = await replaceCorruptRecord();

      expect(store.getState().invalidRecordCount).toBe(0);
    });
  });
});

test("deleteTrip of the open trip leaves no key", async () => {
  const { store, storage } = await setUpStore([OPEN_TRIP]);

  await store.deleteTrip("open");

  expect(await storage.getAllKeys()).toEqual([]);
});
