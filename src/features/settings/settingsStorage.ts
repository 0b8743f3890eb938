import * as v from "valibot";

import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { decodeRecord, encodeRecord, type RecordFormat } from "@/storage/recordFormat";
import { createNewerVersionError, readRecordForUpdate } from "@/storage/storedRecord";

import { type Settings, settingsSchema } from "./Settings";

const SETTINGS_KEY = "moonwake/settings";

export const SETTINGS_FORMAT: RecordFormat<Record<string, unknown>> = {
  schema: v.record(v.string(), v.unknown()),
  firstVersion: 1,
  migrations: [],
};

/** Validates each field separately, so that one invalid field does not reset the others. */
function pickValidSettings(fields: Record<string, unknown>): Partial<Settings> {
  const validEntries = Object.entries(settingsSchema.entries).filter(([name, schema]) => v.is(schema, fields[name]));
  return Object.fromEntries(validEntries.map(([name]) => [name, fields[name]]));
}

/** Returns the settings that the user has chosen. The others are not stored and follow the device's locale. */
export async function readSettings(storage: KeyValueStorage): Promise<Partial<Settings>> {
  const record = decodeRecord(SETTINGS_FORMAT, (await storage.getItem(SETTINGS_KEY)) ?? "");
  if (record.status === "newerVersion") throw createNewerVersionError(SETTINGS_KEY, SETTINGS_FORMAT);
  return record.status === "valid" ? pickValidSettings(record.data) : {};
}

/** Merges `changes` into the stored settings. */
export async function writeSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
  nowMs: number,
): Promise<void> {
  const storedFields = await readRecordForUpdate(storage, SETTINGS_KEY, SETTINGS_FORMAT, nowMs);
  await storage.setItem(SETTINGS_KEY, encodeRecord(SETTINGS_FORMAT, { ...storedFields, ...changes }));
}
