import type { KeyValueStorage } from "@/services/KeyValueStorage";

import { decodeRecord, getCurrentVersion, type RecordFormat } from "./recordFormat";

/**
 * Returns the data under `key`, or null if there is none, for a caller that is about to replace it. Unreadable text is
 * first copied to a key of its own. Rejects for a newer format version, which must not be replaced.
 */
export async function readRecordForUpdate<Data>(
  storage: KeyValueStorage,
  key: string,
  format: RecordFormat<Data>,
  nowMs: number,
): Promise<Data | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  const record = decodeRecord(format, text);
  if (record.status === "valid") return record.data;
  if (record.status === "newerVersion") throw createNewerVersionError(key, format);
  await storage.setItem(`unreadable/${nowMs}/${key}`, text);
  return null;
}

export function createNewerVersionError(key: string, format: RecordFormat<unknown>): Error {
  return new Error(`The format version of ${key} is greater than ${getCurrentVersion(format)}`);
}
