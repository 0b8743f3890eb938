import * as v from "valibot";

import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { decodeRecord, encodeRecord } from "@/storage/recordFormat";

import { decodeSnapshot } from "./snapshotFormat";
import { type IndexEntry, indexEntrySchema } from "./snapshotIndex";

const INDEX_KEY = "moonwake/cache/weather/index";
const SNAPSHOT_KEY_PREFIX = "moonwake/cache/weather/snapshot/";
/** An upper bound on the size of a snapshot's key and index entry. */
const ENTRY_OVERHEAD_BYTES = 256;

const INDEX_FORMAT = { schema: v.array(indexEntrySchema), firstVersion: 2, migrations: [] };

export function getSnapshotKey({ lat, lon }: Coordinates): string {
  return `${SNAPSHOT_KEY_PREFIX}${lat},${lon}`;
}

/** `text` is the encoded `snapshot`. */
export function buildIndexEntry(key: string, { lat, lon, fetchedAt }: WeatherSnapshot, text: string): IndexEntry {
  const sizeBytes = new TextEncoder().encode(text).length + ENTRY_OVERHEAD_BYTES;
  return { key, lat, lon, fetchedAtMs: Date.parse(fetchedAt), sizeBytes };
}

/** Lists every stored snapshot. One that the stored index lacks is read to describe it, or removed if it is invalid. */
export async function readIndex(storage: KeyValueStorage): Promise<IndexEntry[]> {
  const [indexText, keys] = await Promise.all([storage.getItem(INDEX_KEY), storage.getAllKeys()]);
  const record = decodeRecord(INDEX_FORMAT, indexText ?? "");
  const entries = record.status === "valid" ? record.data : [];

  const listedKeys = new Set(entries.map(({ key }) => key));
  const unlistedKeys = keys.filter((key) => key.startsWith(SNAPSHOT_KEY_PREFIX) && !listedKeys.has(key));
  for (const key of unlistedKeys) {
    const text = (await storage.getItem(key)) ?? "";
    const snapshot = decodeSnapshot(text);
    if (snapshot === null) await storage.multiRemove([key]);
    else entries.push(buildIndexEntry(key, snapshot, text));
  }
  return entries;
}

/** Resolves to null if the snapshot is absent or invalid. */
export async function readSnapshot(storage: KeyValueStorage, key: string): Promise<WeatherSnapshot | null> {
  return decodeSnapshot((await storage.getItem(key)) ?? "");
}

/** Writes the index and `snapshotItems`, which are pairs of a key and an encoded snapshot, in one transaction. */
export function writeIndex(
  storage: KeyValueStorage,
  entries: IndexEntry[],
  snapshotItems: [string, string][],
): Promise<void> {
  return storage.multiSet([...snapshotItems, [INDEX_KEY, encodeRecord(INDEX_FORMAT, entries)]]);
}
