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
    [{ lat: 10 }, true],
  ])("with %j sets needsTimeZoneRefresh to %s", async (changes, expected) => {
    const { store } = await setUpStore();

    await store.updateLocation(RIVER.id, changes);

    expect(store.getState().savedLocations[0].needsTimeZoneRefresh).toBe(expected);
  });

  test("applies concurrent updates in order", async () => {
    const { store, storage } = await setUpStore();

    await Promise.all([store.updateLocation(RIVER.id, { name: "Creek" }), store.updateLocation(RIVER.id, { lat: 10 })]);

    expect((await loadStore(storage)).getState().savedLocations).toMatchObject([{ name: "Creek", lat: 10 }]);
  });
});

describe("recordFix", () => {
  test.each([
    [45.508, 45.5],
    [45.51, 45.51],
  ])("after a fix at latitude 45.5, a fix at %d stores %d", async (lat, expectedLat) => {
    const { store } = await setUpStore();
    await store.recordFix({ lat: 45.5, lon: 0 });

    await store.recordFix({ lat, lon: 0 });

    expect(store.getState().currentLocation.lat).toBe(expectedLat);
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

  test("ignores a location that has moved", async () => {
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
