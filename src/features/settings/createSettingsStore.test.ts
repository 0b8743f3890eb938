import { createFakeLocalization } from "@dev/fakes/createFakeLocalization";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";

import { createSettingsStore } from "./createSettingsStore";
import { readStoredSettings } from "./settingsStorage";

const SETTINGS_KEY = "moonwake/settings";

function setUpStore(storedText) {
  const storage = createFakeStorage({ [SETTINGS_KEY]: storedText });
  const store = createSettingsStore({ storage, clock: { getNowMs: () => 0 }, localization: createFakeLocalization() });
  return { storage, store };
}

test("an invalid field falls back to its default without resetting the others", async () => {
  const { store } = setUpStore('{"version":1,"data":{"clock":"13","theme":"red"}}');

  await store.loadSettings();

  expect(store.getState()).toMatchObject({ clock: "12", theme: "red" });
});

test("an update keeps truncated JSON under another key", async () => {
  const truncatedText = '{"version":1,"data":{"the';
  const { store, storage } = setUpStore(truncatedText);

  await store.updateSettings({ clock: "24" });

  expect([...storage.entries.values()]).toContain(truncatedText);
  expect((await readStoredSettings(storage)).settings).toEqual({ clock: "24" });
});

test("an update never overwrites a newer format version", async () => {
  const newerText = '{"version":2,"data":{"theme":"sepia"}}';
  const { store, storage } = setUpStore(newerText);

  await expect(store.updateSettings({ clock: "24" })).rejects.toThrow("greater than 1");

  expect(storage.entries.get(SETTINGS_KEY)).toBe(newerText);
});

test("an update after a failed load keeps the stored fields", async () => {
  const { store, storage } = setUpStore('{"version":1,"data":{"theme":"red"}}');
  storage.failsReads = true;
  await expect(store.loadSettings()).rejects.toThrow();
  storage.failsReads = false;

  await store.updateSettings({ clock: "24" });

  expect((await readStoredSettings(storage)).settings).toEqual({ theme: "red", clock: "24" });
});

test("an update also stores the change of an earlier failed update", async () => {
  const { store, storage } = setUpStore('{"version":1,"data":{}}');
  storage.shouldFailWrite = () => true;
  await expect(store.updateSettings({ theme: "red" })).rejects.toThrow();
  storage.shouldFailWrite = () => false;

  await store.updateSettings({ clock: "24" });

  expect((await readStoredSettings(storage)).settings).toEqual({ theme: "red", clock: "24" });
});

test("reports the name of an invalid field", async () => {
  const { store } = setUpStore('{"version":1,"data":{"clock":"13","theme":"red"}}');

  await store.loadSettings();

  expect(store.damagedNamesStore.getState()).toEqual(["clock"]);
});

test("an update of a damaged field removes its name", async () => {
  const { store } = setUpStore('{"version":1,"data":{"clock":"13","theme":7}}');
  await store.loadSettings();

  await store.updateSettings({ clock: "24" });

  expect(store.damagedNamesStore.getState()).toEqual(["theme"]);
});

test("discardDamagedSettings removes only the damaged fields", async () => {
  const { store, storage } = setUpStore('{"version":1,"data":{"clock":"13","theme":"red"}}');
  await store.loadSettings();

  await store.discardDamagedSettings();

  expect(storage.entries.get(SETTINGS_KEY)).toBe('{"version":1,"data":{"theme":"red","changeTimesMs":{}}}');
});

test("an update stores the change time of its own fields only", async () => {
  const { store, storage } = setUpStore('{"version":1,"data":{"theme":"red","changeTimesMs":{"theme":-5}}}');

  await store.updateSettings({ clock: "24" });

  expect((await readStoredSettings(storage)).changeTimesMs).toEqual({ theme: -5, clock: 0 });
});

test("readChosenSettings includes a change whose write failed", async () => {
  const { store, storage } = setUpStore('{"version":1,"data":{"theme":"red"}}');
  storage.shouldFailWrite = () => true;
  await expect(store.updateSettings({ clock: "24" })).rejects.toThrow();

  expect((await store.readChosenSettings()).settings).toEqual({ theme: "red", clock: "24" });
});

test("a later update keeps a restored value", async () => {
  const { store, storage } = setUpStore('{"version":1,"data":{}}');
  await store.updateSettings({ theme: "light" });
  await store.restoreSettings({ settings: { theme: "red" }, changeTimesMs: { theme: 5 } });

  await store.updateSettings({ clock: "24" });

  expect((await readStoredSettings(storage)).settings).toEqual({ theme: "red", clock: "24" });
});
