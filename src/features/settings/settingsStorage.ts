import * as v from "valibot";

import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { createNewerVersionError, decodeRecord, encodeRecord, readRecordForUpdate } from "@/utils/storedRecord";

import { type Settings, settingsSchema } from "./Settings";

const SETTINGS_KEY = "moonwake/settings";
const FORMAT_VERSION = 1;

const fieldsSchema = v.record(v.string(), v.unknown());

/** Validates each field separately, so that one invalid field does not reset the others. */
function pickValidSettings(fields: Record<string, unknown>): Partial<Settings> {
  const validEntries = Object.entries(settingsSchema.entries).filter(([name, schema]) => v.is(schema, fields[name]));
  return Object.fromEntries(validEntries.map(([name]) => [name, fields[name]]));
}

/** Returns the settings that the user has chosen. The others are not stored and follow the device's locale. */
export async function readSettings(storage: KeyValueStorage): Promise<Partial<Settings>> {
  const record = decodeRecord((await storage.getItem(SETTINGS_KEY)) ?? "", FORMAT_VERSION, fieldsSchema);
  if (record.status === "newerVersion") throw createNewerVersionError(SETTINGS_KEY, FORMAT_VERSION);
  return record.status === "valid" ? pickValidSettings(record.data) : {};
}

/** Merges `changes` into the stored settings. */
export async function writeSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
  nowMs: number,
): Promise<void> {
  const format = { key: SETTINGS_KEY, version: FORMAT_VERSION, schema: fieldsSchema };
  const storedFields = await readRecordForUpdate(storage, format, nowMs);
  await storage.setItem(SETTINGS_KEY, encodeRecord(FORMAT_VERSION, { ...storedFields, ...changes }));
}
