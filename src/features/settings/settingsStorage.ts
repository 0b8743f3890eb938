import * as v from "valibot";

import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { type DecodedRecord, decodeRecord, encodeRecord } from "@/utils/storedRecord";

import { type Settings, settingsSchema } from "./Settings";

const SETTINGS_KEY = "moonwake/settings";
const UNREADABLE_SETTINGS_KEY_PREFIX = "moonwake/unreadable/settings/";
const FORMAT_VERSION = 1;

type StoredFields = Record<string, unknown>;

function decodeFields(text: string | null): DecodedRecord<StoredFields> {
  if (text === null) return { status: "valid", data: {} };
  return decodeRecord(text, FORMAT_VERSION, v.record(v.string(), v.unknown()));
}

/** Validates each field separately, so that one invalid field does not reset the others. */
function pickValidSettings(fields: StoredFields): Partial<Settings> {
  const validEntries = Object.entries(settingsSchema.entries).filter(([name, schema]) => v.is(schema, fields[name]));
  return Object.fromEntries(validEntries.map(([name]) => [name, fields[name]]));
}

/** Returns the settings that the user has chosen. The others are not stored and follow the device's locale. */
export async function readSettings(storage: KeyValueStorage): Promise<Partial<Settings>> {
  const record = decodeFields(await storage.getItem(SETTINGS_KEY));
  return record.status === "valid" ? pickValidSettings(record.data) : {};
}

/**
 * Merges `changes` into the stored settings. Unreadable text moves to a key of its own in the same write.
 * Rejects, without writing, if the stored settings have a newer format version.
 */
export async function writeSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
  nowMs: number,
): Promise<void> {
  const text = await storage.getItem(SETTINGS_KEY);
  const record = decodeFields(text);
  if (record.status === "newerVersion") {
    throw new Error(`The format version of ${SETTINGS_KEY} is greater than ${FORMAT_VERSION}`);
  }
  const storedFields = record.status === "valid" ? record.data : {};
  const entries: [string, string][] = [[SETTINGS_KEY, encodeRecord(FORMAT_VERSION, { ...storedFields, ...changes })]];
  if (text !== null && record.status === "invalid") entries.unshift([UNREADABLE_SETTINGS_KEY_PREFIX + nowMs, text]);
  await storage.multiSet(entries);
}
