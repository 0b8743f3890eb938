import * as v from "valibot";

import { type WeatherSnapshot, weatherSnapshotSchema } from "@/features/weather/WeatherSnapshot";
import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { decodeRecord, encodeRecord } from "@/storage/recordFormat";
import { createTaskQueue } from "@/utils/createTaskQueue";

const KEY_PREFIX = "moonwake/cache/weather/";
const INDEX_KEY = `${KEY_PREFIX}index`;
const MAX_CACHE_BYTES = 1_750_000;
/** An upper bound on the size of a snapshot's key and index entry. */
const ENTRY_OVERHEAD_BYTES = 256;

export type SnapshotOrigin = Pick<WeatherSnapshot, "locationId" | "lat" | "lon">;
type IndexEntry = SnapshotOrigin & { sizeBytes: number };

/** Lists the stored snapshots, most recently written first, so that eviction reads none of them. */
const indexSchema = v.array(
  v.object({ locationId: v.string(), lat: v.number(), lon: v.number(), sizeBytes: v.number() }),
);

const INDEX_FORMAT = { schema: indexSchema, firstVersion: 1, migrations: [] };
const SNAPSHOT_FORMAT = { schema: weatherSnapshotSchema, firstVersion: 1, migrations: [] };

/** Operations run in call order, and reject if storage fails. */
type SnapshotCache = {
  /** Resolves to null if the snapshot is absent or invalid. */
  readSnapshot(locationId: string): Promise<WeatherSnapshot | null>;
  /** Resolves to the ids of the locations whose snapshots were evicted to stay within `MAX_CACHE_BYTES`. */
  writeSnapshot(snapshot: WeatherSnapshot): Promise<string[]>;
  retainSnapshots(shouldRetain: (origin: SnapshotOrigin) => boolean): Promise<void>;
};

function getSnapshotKey(locationId: string): string {
  return `${KEY_PREFIX}snapshot/${locationId}`;
}

/** Returns the longest prefix of `entries` that fits `MAX_CACHE_BYTES`. */
function limitToCapacity(entries: IndexEntry[]): IndexEntry[] {
  let totalBytes = 0;
  return entries.filter(({ sizeBytes }) => {
    totalBytes += sizeBytes;
    return totalBytes <= MAX_CACHE_BYTES;
  });
}

/** Stores each snapshot under its own key, so the cost of a read is independent of the number of snapshots. */
export function createSnapshotCache(storage: KeyValueStorage): SnapshotCache {
  const { enqueue } = createTaskQueue();

  async function readIndex(): Promise<IndexEntry[]> {
    const text = await storage.getItem(INDEX_KEY);
    if (text === null) return [];
    const record = decodeRecord(INDEX_FORMAT, text);
    if (record.status === "valid") return record.data;
    // Snapshots that no index lists would never be evicted.
    const keys = await storage.getAllKeys();
    await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
    return [];
  }

  async function readSnapshot(locationId: string): Promise<WeatherSnapshot | null> {
    const text = await storage.getItem(getSnapshotKey(locationId));
    if (text === null) return null;
    const record = decodeRecord(SNAPSHOT_FORMAT, text);
    return record.status === "valid" ? record.data : null;
  }

  async function writeSnapshot(snapshot: WeatherSnapshot): Promise<string[]> {
    const { locationId, lat, lon } = snapshot;
    const text = encodeRecord(SNAPSHOT_FORMAT, snapshot);
    const sizeBytes = new TextEncoder().encode(text).length + ENTRY_OVERHEAD_BYTES;
    if (sizeBytes > MAX_CACHE_BYTES) {
      throw new RangeError(`sizeBytes must be at most ${MAX_CACHE_BYTES}, received ${sizeBytes}`);
    }
    const otherEntries = (await readIndex()).filter((entry) => entry.locationId !== locationId);
    const entries = [{ locationId, lat, lon, sizeBytes }, ...otherEntries];
    const retainedEntries = limitToCapacity(entries);
    const evictedIds = entries.slice(retainedEntries.length).map((entry) => entry.locationId);

    if (evictedIds.length > 0) await storage.multiRemove(evictedIds.map(getSnapshotKey));
    await storage.multiSet([
      [getSnapshotKey(locationId), text],
      [INDEX_KEY, encodeRecord(INDEX_FORMAT, retainedEntries)],
    ]);
    return evictedIds;
  }

  async function retainSnapshots(shouldRetain: (origin: SnapshotOrigin) => boolean): Promise<void> {
    const entries = await readIndex();
    const retainedEntries = entries.filter(shouldRetain);
    const removedEntries = entries.filter((entry) => !retainedEntries.includes(entry));
    if (removedEntries.length === 0) return;
    await storage.multiRemove(removedEntries.map(({ locationId }) => getSnapshotKey(locationId)));
    await storage.setItem(INDEX_KEY, encodeRecord(INDEX_FORMAT, retainedEntries));
  }

  return {
    readSnapshot: (locationId) => enqueue(() => readSnapshot(locationId)),
    writeSnapshot: (snapshot) => enqueue(() => writeSnapshot(snapshot)),
    retainSnapshots: (shouldRetain) => enqueue(() => retainSnapshots(shouldRetain)),
  };
}
