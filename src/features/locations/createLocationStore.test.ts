import { createFakeLocalization } from "@dev/fakes/createFakeLocalization";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import { RIVER, SAMPLE_NOW, seedStorage } from "@dev/sampleData";

import { createLocationStore } from "./createLocationStore";

const POND = { name: "Pond", lat: 44, lon: -121, source: "manual" };

async function loadStore(storage) {
  const clock = { getNowMs: () => Date.parse(SAMPLE_NOW) };
  const store = createLocationStore({
    storage,
    clock,
    localization: createFakeLocalization(),
    createUuid: () => crypto.randomUUID(),
  });
  await store.loadLocations();
  return store;
}

async function setUpStore() {
  const storage = createFakeStorage();
  await seedStorage(storage, { locations: [RIVER] });
  return { storage, store: await loadStore(storage) };
}

function getNames(store) {
  return store.getState().savedLocations.map(({ name }) => name);
}

describe("addLocations", () => {
  test("keeps the order of a batch across a reload", async () => {
    const { store, storage } = await setUpStore();

    await store.addLocations(["C", "A", "D", "B"].map((name) => ({ ...POND, name })));

    expect(getNames(await loadStore(storage))).toEqual(["River", "C", "A", "D", "B"]);
  });

  test("flags a new location for a time zone refresh", async () => {
    const { store } = await setUpStore();

    expect(await store.addLocations([POND])).toMatchObject([{ needsTimeZoneRefresh: true }]);
  });

  test("accepts the 1,000th location and rejects the next", async () => {
    const { store } = await setUpStore();
    await store.addLocations(Array(999).fill(POND));

    await expect(store.addLocations([POND])).rejects.toThrow("locationCount must be at most 1000, received 1001");
  });

  test("adds nothing if one location is invalid", async () => {
    const { store, storage } = await setUpStore();

    await expect(store.addLocations([POND, { ...POND, lat: 91 }])).rejects.toThrow();

    expect(getNames(await loadStore(storage))).toEqual(["River"]);
  });

  test("leaves the state unchanged if the write fails", async () => {
    const { store, storage } = await setUpStore();
    storage.shouldFailWrite = () => true;

    await expect(store.addLocations([POND])).rejects.toThrow();

    expect(getNames(store)).toEqual(["River"]);
  });
});

describe("updateLocation", () => {
  test.each([
    [{ name: "Creek" }, false],
    [{ lat: 45.72 }, false],
    [{ lat: 45.73 }, true],
  ])("with %j sets needsTimeZoneRefresh to %s", async (changes, expected) => {
    const { store } = await setUpStore();

    await store.updateLocation(RIVER.id, changes);

    expect(store.getState().savedLocations[0].needsTimeZoneRefresh).toBe(expected);
  });

  test("measures consecutive moves from where the zone was fetched, across a reload", async () => {
    const { store, storage } = await setUpStore();
    await store.updateLocation(RIVER.id, { lat: 45.65 });
    const reloadedStore = await loadStore(storage);

    await reloadedStore.updateLocation(RIVER.id, { lat: 45.8 });

    expect(reloadedStore.getState().savedLocations[0].needsTimeZoneRefresh).toBe(true);
  });

  test("measures a move from the position of the latest response", async () => {
    const { store } = await setUpStore();
    await store.updateLocation(RIVER.id, { lat: 45.65 });
    await store.applyLookupResult({ ...RIVER, lat: 45.65 }, { timeZone: RIVER.timeZone });

    await store.updateLocation(RIVER.id, { lat: 45.8 });

    expect(store.getState().savedLocations[0].needsTimeZoneRefresh).toBe(false);
  });

  test("applies concurrent updates in order", async () => {
    const { store, storage } = await setUpStore();

    await Promise.all([store.updateLocation(RIVER.id, { name: "Creek" }), store.updateLocation(RIVER.id, { lat: 10 })]);

    expect((await loadStore(storage)).getState().savedLocations).toMatchObject([{ name: "Creek", lat: 10 }]);
  });
});

describe("recordFix", () => {
  test.each([
    ["a more accurate fix 870 m away", { lat: 45.5078, accuracyM: 5 }],
    ["an equally accurate fix 110 m away", { lat: 45.501, accuracyM: 1400 }],
    ["a less accurate fix whose circle excludes the stored fix", { lat: 45.77, accuracyM: 20_000 }],
    ["a fix of unknown accuracy", { lat: 45.501, accuracyM: null }],
  ])("replaces a 1,400 m fix with %s", async (_, fix) => {
    const { store } = await setUpStore();
    await store.recordFix({ lat: 45.5, lon: 0, accuracyM: 1400 });

    await store.recordFix({ ...fix, lon: 0 });

    expect(store.getState().currentLocation.lat).toBe(fix.lat);
  });

  test("keeps a 1,400 m fix after a 36 km fix 30 km away", async () => {
    const { store } = await setUpStore();
    await store.recordFix({ lat: 45.5, lon: 0, accuracyM: 1400 });

    await store.recordFix({ lat: 45.77, lon: 0, accuracyM: 36_000 });

    expect(store.getState().currentLocation).toMatchObject({ lat: 45.5, accuracyM: 1400 });
  });

  test("compares with the stored accuracy after a reload", async () => {
    const { store, storage } = await setUpStore();
    await store.recordFix({ lat: 45.5, lon: 0, accuracyM: 1400 });
    const reloadedStore = await loadStore(storage);

    await reloadedStore.recordFix({ lat: 45.501, lon: 0, accuracyM: 500 });

    expect(reloadedStore.getState().currentLocation.lat).toBe(45.501);
  });
});

describe("applyLookupResult", () => {
  test.each([
    ["America/Los_Angeles", false],
    ["America/Chicago", false],
    ["Mars/Olympus_Mons", true],
  ])("with the zone %s sets needsTimeZoneRefresh to %s", async (timeZone, expected) => {
    const { store } = await setUpStore();
    const [pond] = await store.addLocations([POND]);

    await store.applyLookupResult(pond, { timeZone });

    expect(store.getState().savedLocations[1].needsTimeZoneRefresh).toBe(expected);
  });

  test("stores the zone of a location that moved 100 m during the request", async () => {
    const { store } = await setUpStore();
    const [pond] = await store.addLocations([POND]);
    await store.updateLocation(pond.id, { lat: 44.001 });

    await store.applyLookupResult(pond, { timeZone: "America/Boise" });

    expect(store.getState().savedLocations[1]).toMatchObject({
      timeZone: "America/Boise",
      needsTimeZoneRefresh: false,
    });
  });

  test("ignores a location that has moved more than 25 km", async () => {
    const { store } = await setUpStore();
    await store.updateLocation(RIVER.id, { lon: 2 });

    await store.applyLookupResult(RIVER, { timeZone: "America/Los_Angeles" });

    expect(store.getState().savedLocations[0].needsTimeZoneRefresh).toBe(true);
  });

  test("does not restore a deleted location", async () => {
    const { store, storage } = await setUpStore();

    await Promise.all([store.deleteLocation(RIVER.id), store.applyLookupResult(RIVER, { isUS: false })]);

    expect(getNames(await loadStore(storage))).toEqual([]);
  });
});

test("updateLocations applies no update if one locationId is unknown", async () => {
  const { store, storage } = await setUpStore();
  const updates = [RIVER.id, "unknown"].map((locationId) => ({ locationId, changes: { name: "Renamed" } }));

  await expect(store.updateLocations(updates)).rejects.toThrow("received unknown");

  expect(getNames(await loadStore(storage))).toEqual(["River"]);
});

describe("writeLocations", () => {
  test("rejects the 1,001st location", async () => {
    const { store } = await setUpStore();
    const locations = Array.from({ length: 1000 }, (_, index) => ({ ...RIVER, id: `location-${index}` }));

    await expect(store.writeLocations(locations)).rejects.toThrow("locationCount must be at most 1000, received 1001");
  });

  test("never overwrites a newer format version", async () => {
    const newerText = '{"version":2,"data":{}}';
    const storage = createFakeStorage({ "moonwake/locations/river": newerText });

    await expect((await loadStore(storage)).writeLocations([RIVER])).rejects.toThrow("greater than 1");

    expect(storage.entries.get("moonwake/locations/river")).toBe(newerText);
  });
});
