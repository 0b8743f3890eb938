import type { KeyValueStorage } from "@/services/KeyValueStorage";

import { decodeRecord, encodeRecord, type RecordFormat } from "./recordFormat";
import { readRecordForUpdate } from "./storedRecord";

/** The records that stay in storage although this release cannot read them. */
export type UnreadableRecordCounts = { invalidRecordCount: number; newerVersionRecordCount: number };

type ReadResult<Data> = { records: Data[] } & UnreadableRecordCounts;

/** Every operation rejects if storage fails. A migrated record is rewritten only when it next changes. */
export type RecordCollection<Data> = {
  /** Includes the ids of unreadable records. */
  listRecordIds(): Promise<string[]>;
  /** Skips an id that has no stored value. */
  readRecords(ids: readonly string[]): Promise<ReadResult<Data>>;
  readAllRecords(): Promise<ReadResult<Data>>;
  /** Call this before writing a record whose `id` is not new and that `readAllRecords` did not return. */
  readRecordForUpdate(id: string, nowMs: number): Promise<Data | null>;
  /** Writes every one of `records` or none. */
  writeRecords(records: readonly Data[]): Promise<void>;
  deleteRecord(id: string): Promise<void>;
};

/** Stores each record under its own key, so no write can replace or damage a different record, readable or not. */
export function createRecordCollection<Data extends { id: string }>(
  storage: KeyValueStorage,
  keyPrefix: string,
  format: RecordFormat<Data>,
): RecordCollection<Data> {
  async function listRecordIds(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  async function readRecords(ids: readonly string[]): Promise<ReadResult<Data>> {
    const entries = await storage.multiGet(ids.map((id) => keyPrefix + id));
    // iOS can still list the key of a value that was removed while the disk was full.
    const texts = entries.map(([, text]) => text).filter((text) => text !== null);
    const results = texts.map((text) => decodeRecord(format, text));
    return {
      records: results.filter((result) => result.status === "valid").map(({ data }) => data),
      invalidRecordCount: results.filter(({ status }) => status === "invalid").length,
      newerVersionRecordCount: results.filter(({ status }) => status === "newerVersion").length,
    };
  }

  return {
    listRecordIds,
    readRecords,
    readAllRecords: async () => readRecords(await listRecordIds()),
    readRecordForUpdate: (id, nowMs) => readRecordForUpdate(storage, keyPrefix + id, format, nowMs),
    async writeRecords(records) {
      // AsyncStorage rejects an empty batch.
      if (records.length === 0) return;
      await storage.multiSet(records.map((record) => [keyPrefix + record.id, encodeRecord(format, record)]));
    },
    deleteRecord: (id) => storage.multiRemove([keyPrefix + id]),
  };
}
