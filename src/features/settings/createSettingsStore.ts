import type { Services } from "@/services/Services";
import type { ChangeTimes } from "@/utils/ChangeTimes";
import { createStore, type ReadableStore } from "@/utils/createStore";
import { createTaskQueue } from "@/utils/createTaskQueue";

import { getDefaultSettings } from "./getDefaultSettings";
import type { Settings } from "./Settings";
import { type ChosenSettings, readStoredSettings, writeSettings } from "./settingsStorage";

export type SettingsStore = ReadableStore<Settings> & {
  /** True after a failed `loadSettings`, until one succeeds. */
  loadFailureStore: ReadableStore<boolean>;
  /** The settings whose stored value is unreadable, so that their default is in effect without the user's consent. */
  damagedNamesStore: ReadableStore<readonly (keyof Settings)[]>;
  /** Reads the stored settings. If it rejects, the defaults stay in effect and it can be called again. */
  loadSettings(): Promise<void>;
  /** Applies `changes` at once, then stores them. If it rejects, the next update stores them too. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Removes the damaged values from storage, which accepts their defaults. */
  discardDamagedSettings(): Promise<void>;
  /** Includes the changes whose write failed. */
  readChosenSettings(): Promise<ChosenSettings>;
  /** Stores `changes` with their own change times, and applies them only if that succeeds. */
  restoreSettings(changes: ChosenSettings): Promise<void>;
};

export function createSettingsStore(services: Pick<Services, "storage" | "clock" | "localization">): SettingsStore {
  const { storage, clock, localization } = services;
  const { getState, setState, subscribe } = createStore(getDefaultSettings(localization.getPreferences()));
  const loadFailureStore = createStore(false);
  const damagedNamesStore = createStore<readonly (keyof Settings)[]>([]);
  const queue = createTaskQueue();
  const changesSinceLaunch: Partial<Settings> = {};
  const changeTimesMs: ChangeTimes = {};

  function setDamagedNames(names: readonly (keyof Settings)[]): void {
    damagedNamesStore.setState(names.filter((name) => !(name in changesSinceLaunch)));
  }

  function applyChanges(changes: ChosenSettings): void {
    Object.assign(changesSinceLaunch, changes.settings);
    Object.assign(changeTimesMs, changes.changeTimesMs);
    setState({ ...getState(), ...changes.settings });
    setDamagedNames(damagedNamesStore.getState());
  }

  return {
    getState,
    subscribe,
    loadFailureStore,
    damagedNamesStore,
    async loadSettings() {
      try {
        const { settings, damagedNames } = await queue.enqueue(() => readStoredSettings(storage));
        setState({ ...getState(), ...settings, ...changesSinceLaunch });
        setDamagedNames(damagedNames);
        loadFailureStore.setState(false);
      } catch (error) {
        loadFailureStore.setState(true);
        throw error;
      }
    },
    updateSettings(changes) {
      const nowMs = clock.getNowMs();
      const timeEntries = Object.keys(changes).map((name) => [name, nowMs]);
      applyChanges({ settings: changes, changeTimesMs: Object.fromEntries(timeEntries) });
      return queue.enqueue(() => writeSettings(storage, changesSinceLaunch, nowMs, changeTimesMs));
    },
    async discardDamagedSettings() {
      const removals = Object.fromEntries(damagedNamesStore.getState().map((name) => [name, undefined]));
      await queue.enqueue(() =>
        writeSettings(storage, { ...removals, ...changesSinceLaunch }, clock.getNowMs(), changeTimesMs),
      );
      setDamagedNames([]);
    },
    async readChosenSettings() {
      const stored = await queue.enqueue(() => readStoredSettings(storage));
      return {
        settings: { ...stored.settings, ...changesSinceLaunch },
        changeTimesMs: { ...stored.changeTimesMs, ...changeTimesMs },
      };
    },
    async restoreSettings(changes) {
      if (Object.keys(changes.settings).length === 0) return;
      await queue.enqueue(async () => {
        await writeSettings(storage, changes.settings, clock.getNowMs(), changes.changeTimesMs);
        applyChanges(changes);
      });
    },
  };
}
