import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { LocationsState } from "@/features/locations/LocationsState";
import type { UsWindRow, WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import type { Services } from "@/services/Services";
import { createStore, type ReadableStore } from "@/utils/createStore";
import { createTaskQueue } from "@/utils/createTaskQueue";
import { SECOND_MS } from "@/utils/durations";

import { encodeSnapshot } from "./snapshotFormat";
import { findBestEntry, type IndexEntry, isNearby, limitToCapacity } from "./snapshotIndex";
import { buildIndexEntry, getSnapshotKey, readIndex, readSnapshot, writeIndex } from "./snapshotStorage";

/** `entries` lists every snapshot, and `snapshotsByKey` holds those that have been read or fetched. */
type SnapshotsState = { entries: readonly IndexEntry[]; snapshotsByKey: ReadonlyMap<string, WeatherSnapshot> };

/** Operations run in call order. A storage failure is logged, and no operation rejects. */
export type SnapshotStore = ReadableStore<SnapshotsState> & {
  /** Reads the best snapshot for each of `positions` into memory, and marks it as recently used. */
  loadSnapshots(positions: readonly Coordinates[]): Promise<void>;
  /** Replaces the snapshot at the position of `snapshot`. The newest nearby US rows carry over. */
  saveGlobalForecast(snapshot: WeatherSnapshot): Promise<void>;
  /** Replaces the US rows of the snapshot at exactly `position`, unless it has been evicted. */
  saveUsWind(position: Coordinates, rows: UsWindRow[], fetchedAt: string): Promise<void>;
  /** Removes the snapshots that are too distant from every location. */
  dropUnusableSnapshots(): Promise<void>;
  /** Exempts the best snapshot for `position` from eviction, until the next call. */
  pinPosition(position: Coordinates | null): void;
};

/** Returns the best snapshot for `position`, or null if there is none or it has not been loaded. */
export function findSnapshot(state: SnapshotsState, position: Coordinates): WeatherSnapshot | null {
  const entry = findBestEntry(state.entries, position);
  return entry && (state.snapshotsByKey.get(entry.key) ?? null);
}

export function createSnapshotStore(
  { storage, reportError }: Pick<Services, "storage" | "reportError">,
  locationStore: ReadableStore<LocationsState>,
): SnapshotStore {
  const { getState, setState, subscribe } = createStore<SnapshotsState>({ entries: [], snapshotsByKey: new Map() });
  const { enqueue } = createTaskQueue();
  /** Most recently used first. A change of order alone is not published, and is stored with the next write. */
  let entries: IndexEntry[] = [];
  const snapshotsByKey = new Map<string, WeatherSnapshot>();
  let isIndexLoaded = false;
  let pinnedPosition: Coordinates | null = null;

  function publishState(): void {
    setState({ entries, snapshotsByKey: new Map(snapshotsByKey) });
  }

  function markAsUsed(positions: readonly Coordinates[]): IndexEntry[] {
    const usedEntries = new Set(positions.flatMap((position) => findBestEntry(entries, position) ?? []));
    entries = [...new Set([...usedEntries, ...entries])];
    return [...usedEntries];
  }

  async function loadIndex(): Promise<void> {
    if (isIndexLoaded) return;
    const storedEntries = await readIndex(storage);
    entries = [...entries, ...storedEntries.filter(({ key }) => !snapshotsByKey.has(key))];
    isIndexLoaded = true;
  }

  /** Removes the entry of an absent or invalid snapshot. */
  async function readIntoMemory(requiredEntries: IndexEntry[]): Promise<void> {
    const unreadEntries = requiredEntries.filter(({ key }) => !snapshotsByKey.has(key));
    for (const { key } of unreadEntries) {
      const snapshot = await readSnapshot(storage, key);
      if (snapshot === null) entries = entries.filter((entry) => entry.key !== key);
      else snapshotsByKey.set(key, snapshot);
    }
    if (unreadEntries.length > 0) publishState();
  }

  async function loadSnapshots(positions: readonly Coordinates[]): Promise<void> {
    await loadIndex();
    const usedEntries = markAsUsed(positions);
    await readIntoMemory(usedEntries);
    // The next best snapshot replaces an invalid one.
    if (usedEntries.some(({ key }) => !snapshotsByKey.has(key))) await loadSnapshots(positions);
  }

  function listUsableEntries(): IndexEntry[] {
    const { savedLocations, currentLocation, hasLoadFailed } = locationStore.getState();
    // After a failed load the locations are unknown, not deleted.
    if (hasLoadFailed) return entries;
    const locations = savedLocations.concat(currentLocation ?? []);
    return entries.filter((entry) => locations.some((location) => findBestEntry([entry], location) !== null));
  }

  /** Evicts entries, publishes the state, and then writes it with `snapshotItems`. */
  async function commitChanges(snapshotItems: [string, string][]): Promise<void> {
    if (pinnedPosition !== null) markAsUsed([pinnedPosition]);
    const retainedEntries = limitToCapacity(listUsableEntries());
    const evictedKeys = entries.filter((entry) => !retainedEntries.includes(entry)).map(({ key }) => key);
    entries = retainedEntries;
    for (const key of evictedKeys) snapshotsByKey.delete(key);
    publishState();

    const retainedItems = snapshotItems.filter(([key]) => snapshotsByKey.has(key));
    if (evictedKeys.length > 0) await storage.multiRemove(evictedKeys);
    await writeIndex(storage, entries, retainedItems);
  }

  function saveSnapshot(snapshot: WeatherSnapshot): Promise<void> {
    const key = getSnapshotKey(snapshot);
    const text = encodeSnapshot(snapshot);
    const newEntry = buildIndexEntry(key, snapshot, text);
    entries = [newEntry, ...entries.filter((entry) => entry.key !== key)];
    snapshotsByKey.set(key, snapshot);
    return commitChanges([[key, text]]);
  }

  async function findNearbyUsSnapshot(position: Coordinates): Promise<WeatherSnapshot | undefined> {
    const nearbyEntries = entries.filter((entry) => isNearby(entry, position));
    await readIntoMemory(nearbyEntries).catch(reportError);
    return nearbyEntries
      .sort((first, second) => second.fetchedAtMs - first.fetchedAtMs)
      .map(({ key }) => snapshotsByKey.get(key))
      .find((snapshot) => snapshot?.source === "us");
  }

  async function saveGlobalForecast(snapshot: WeatherSnapshot): Promise<void> {
    await loadIndex().catch(reportError);
    const usSnapshot = await findNearbyUsSnapshot(snapshot);
    // An entry from before the clock was set back must not outrank this snapshot.
    const fetchedAtMs = Date.parse(snapshot.fetchedAt);
    entries = entries.map((entry) =>
      entry.fetchedAtMs > fetchedAtMs ? { ...entry, fetchedAtMs: fetchedAtMs - SECOND_MS } : entry,
    );
    await saveSnapshot(replaceUsWind(snapshot, usSnapshot?.usWind ?? [], usSnapshot?.usWindFetchedAt));
  }

  async function saveUsWind(position: Coordinates, rows: UsWindRow[], fetchedAt: string): Promise<void> {
    const snapshot = snapshotsByKey.get(getSnapshotKey(position));
    if (snapshot === undefined || (snapshot.source === "global" && rows.length === 0)) return;
    await saveSnapshot(replaceUsWind(snapshot, rows, fetchedAt));
  }

  async function dropUnusableSnapshots(): Promise<void> {
    await loadIndex();
    if (listUsableEntries().length < entries.length) await commitChanges([]);
  }

  function runOperation(operation: () => Promise<void>): Promise<void> {
    return enqueue(operation).catch(reportError);
  }

  return {
    getState,
    subscribe,
    loadSnapshots: (positions) => runOperation(() => loadSnapshots(positions)),
    saveGlobalForecast: (snapshot) => runOperation(() => saveGlobalForecast(snapshot)),
    saveUsWind: (position, rows, fetchedAt) => runOperation(() => saveUsWind(position, rows, fetchedAt)),
    dropUnusableSnapshots: () => runOperation(dropUnusableSnapshots),
    pinPosition(position) {
      pinnedPosition = position;
    },
  };
}

function replaceUsWind(snapshot: WeatherSnapshot, usWind: UsWindRow[], usWindFetchedAt?: string): WeatherSnapshot {
  if (usWind.length === 0) return { ...snapshot, source: "global", usWind: undefined, usWindFetchedAt: undefined };
  return { ...snapshot, source: "us", usWind, usWindFetchedAt };
}
