import * as v from "valibot";

import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { decodeRecord, encodeRecord, type RecordFormat } from "@/storage/recordFormat";
import { createNewerVersionError, readRecordForUpdate } from "@/storage/storedRecord";
import { type ChangeTimes, changeTimesSchema } from "@/utils/ChangeTimes";

import { type Settings, settingsSchema } from "./Settings";

const SETTINGS_KEY = "moonwake/settings";

export const SETTINGS_FORMAT: RecordFormat<Record<string, unknown>> = {
  schema: v.record(v.string(), v.unknown()),
  firstVersion: 1,
  migrations: [],
};

export const SETTING_NAMES = v.keyof(settingsSchema).options;

/**
 * Replaces an unreadable record. No setting accepts its values, so each field counts as damaged, also after other
 * fields are written, until the user sets it or accepts its default.
 */
const UNREADABLE_FIELDS = Object.fromEntries(SETTING_NAMES.map((name) => [name, { isUnreadable: true }]));

/** The settings that the user has chosen. The others are not stored and follow the device's locale. */
export type ChosenSettings = { settings: Partial<Settings>; changeTimesMs: ChangeTimes };

type StoredSettings = ChosenSettings & { damagedNames: (keyof Settings)[] };

function parseChangeTimes({ changeTimesMs }: Record<string, unknown>): ChangeTimes {
  return v.is(changeTimesSchema, changeTimesMs) ? changeTimesMs : {};
}

async function readFields(storage: KeyValueStorage): Promise<Record<string, unknown>> {
  const text = await storage.getItem(SETTINGS_KEY);
  if (text === null) return {};
  const record = decodeRecord(SETTINGS_FORMAT, text);
  if (record.status === "newerVersion") throw createNewerVersionError(SETTINGS_KEY, SETTINGS_FORMAT);
  return record.status === "valid" ? record.data : UNREADABLE_FIELDS;
}

/** Validates each of `fields` separately, so that a damaged one does not reset the others. */
export function parseSettingsFields(fields: Record<string, unknown>): StoredSettings {
  const storedNames = SETTING_NAMES.filter((name) => name in fields);
  const validNames = storedNames.filter((name) => v.is(settingsSchema.entries[name], fields[name]));
  return {
    settings: Object.fromEntries(validNames.map((name) => [name, fields[name]])),
    changeTimesMs: parseChangeTimes(fields),
    damagedNames: storedNames.filter((name) => !validNames.includes(name)),
  };
}

export async function readStoredSettings(storage: KeyValueStorage): Promise<StoredSettings> {
  return parseSettingsFields(await readFields(storage));
}

/** Merges `changes` into the stored settings. An `undefined` value removes its field. */
export async function writeSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
  nowMs: number,
  changeTimesMs: ChangeTimes = {},
): Promise<void> {
  // `readRecordForUpdate` returns null for an absent record and for an unreadable one; `readFields` distinguishes them.
  const storedFields =
    (await readRecordForUpdate(storage, SETTINGS_KEY, SETTINGS_FORMAT, nowMs)) ?? (await readFields(storage));
  const fields = {
    ...storedFields,
    ...changes,
    changeTimesMs: { ...parseChangeTimes(storedFields), ...changeTimesMs },
  };
  await storage.setItem(SETTINGS_KEY, encodeRecord(SETTINGS_FORMAT, fields));
}
