import type { KeyValueStorage } from "@/services/KeyValueStorage";

import { decodeRecord, encodeRecord, type RecordFormat } from "./recordFormat";
import { readRecordForUpdate } from "./storedRecord";

/** The records that stay in storage although this release cannot read them. */
export type UnreadableRecordCounts = { invalidRecordCount: number; newerVersionRecordCount: number };

/** Every operation rejects if storage fails. A migrated record is rewritten only when it next changes. */
export type RecordCollection<Data> = {
  readAllRecords(): Promise<{ records: Data[] } & UnreadableRecordCounts>;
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
  return {
    async readAllRecords() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      // iOS can still list the key of a value that was removed while the disk was full.
      const texts = (await storage.multiGet(keys)).map(([, text]) => text).filter((text) => text !== null);
      const results = texts.map((text) => decodeRecord(format, text));
      return {
        records: results.filter((result) => result.status === "valid").map(({ data }) => data),
        invalidRecordCount: results.filter(({ status }) => status === "invalid").length,
        newerVersionRecordCount: results.filter(({ status }) => status === "newerVersion").length,
      };
    },
    readRecordForUpdate: (id, nowMs) => readRecordForUpdate(storage, keyPrefix + id, format, nowMs),
    async writeRecords(records) {
      // AsyncStorage rejects an empty batch.
      if (records.length === 0) return;
      await storage.multiSet(records.map((record) => [keyPrefix + record.id, encodeRecord(format, record)]));
    },
    deleteRecord: (id) => storage.multiRemove([keyPrefix + id]),
  };
}
