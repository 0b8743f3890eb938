import type { Services } from "@/services/Services";
import { createStore, type ReadableStore } from "@/utils/createStore";
import { createTaskQueue } from "@/utils/createTaskQueue";

import { getDefaultSettings } from "./getDefaultSettings";
import type { Settings } from "./Settings";
import { readSettings, writeSettings } from "./settingsStorage";

export type SettingsStore = ReadableStore<Settings> & {
  /** True after a failed `loadSettings`, until one succeeds. */
  loadFailureStore: ReadableStore<boolean>;
  /** Reads the stored settings. If it rejects, the defaults stay in effect and it can be called again. */
  loadSettings(): Promise<void>;
  /** Applies `changes` at once, then stores them. If it rejects, the next update stores them too. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
};

export function createSettingsStore(services: Pick<Services, "storage" | "clock" | "localization">): SettingsStore {
  const { storage, clock, localization } = services;
  const { getState, setState, subscribe } = createStore(getDefaultSettings(localization.getPreferences()));
  const loadFailureStore = createStore(false);
  const queue = createTaskQueue();
  const changesSinceLaunch: Partial<Settings> = {};

  return {
    getState,
    subscribe,
    loadFailureStore,
    async loadSettings() {
      try {
        const storedSettings = await queue.enqueue(() => readSettings(storage));
        setState({ ...getState(), ...storedSettings, ...changesSinceLaunch });
        loadFailureStore.setState(false);
      } catch (error) {
        loadFailureStore.setState(true);
        throw error;
      }
    },
    updateSettings(changes) {
      Object.assign(changesSinceLaunch, changes);
      setState({ ...getState(), ...changes });
      return queue.enqueue(() => writeSettings(storage, changesSinceLaunch, clock.getNowMs()));
    },
  };
}
