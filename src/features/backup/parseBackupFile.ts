import * as v from "valibot";

import { LOCATION_FORMAT } from "@/features/locations/createLocationCollection";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { TRIP_FORMAT } from "@/features/log/tripStorage";
import { type ChosenSettings, parseSettingsFields, SETTINGS_FORMAT } from "@/features/settings/settingsStorage";
import { decodeParsedRecord, type RecordFormat } from "@/storage/recordFormat";
import { BACKUP_FORMAT_NAME } from "@/utils/backupFormatName";
import { decodeText } from "@/utils/decodeText";
import { mapBatches } from "@/utils/mapBatches";
import { getStepOptions, reportProgress, type TaskOptions } from "@/utils/TaskOptions";

import { type Backup, BACKUP_VERSION, MAX_BACKUP_BYTE_COUNT } from "./Backup";
import { computeChecksum } from "./computeChecksum";

export type BackupErrorCode =
  "fileEmpty" | "fileTooLarge" | "notBackup" | "jsonMalformed" | "checksumMismatch" | "contentInvalid" | "newerVersion";

type BackupFile = { fileName: string; bytes: Uint8Array };

const signatureSchema = v.object({ format: v.literal(BACKUP_FORMAT_NAME) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });
const contentSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  checksum: v.string(),
  createdAt: v.pipe(
    v.string(),
    v.check((text) => Number.isFinite(Date.parse(text))),
  ),
  settings: v.unknown(),
  locations: v.array(v.unknown()),
  trips: v.array(v.unknown()),
});

class BackupFileError extends Error {
  readonly errorCode: BackupErrorCode;

  constructor(errorCode: BackupErrorCode) {
    super(`The backup file was rejected with errorCode ${errorCode}`);
    this.errorCode = errorCode;
  }
}

/** Converts an exception of `operation`, which decodes or parses `file`, to the error code that describes the file. */
function runOrRejectFile<Result>({ fileName, bytes }: BackupFile, operation: () => Result): Result {
  try {
    return operation();
  } catch {
    const isJsonFile = /\.json$/i.test(fileName) || bytes[0] === "{".charCodeAt(0);
    throw new BackupFileError(isJsonFile ? "jsonMalformed" : "notBackup");
  }
}

async function parseJson(file: BackupFile, taskOptions: TaskOptions): Promise<unknown> {
  if (file.bytes.length > MAX_BACKUP_BYTE_COUNT) throw new BackupFileError("fileTooLarge");
  await reportProgress(taskOptions, 0);
  const text = runOrRejectFile(file, () => decodeText(file.bytes));
  if (!/\S/.test(text)) throw new BackupFileError("fileEmpty");
  await reportProgress(taskOptions, 0);
  return runOrRejectFile(file, () => JSON.parse(text));
}

function parseContent(json: unknown): v.InferOutput<typeof contentSchema> {
  if (!v.is(signatureSchema, json)) throw new BackupFileError("notBackup");
  if (v.is(newerVersionSchema, json)) throw new BackupFileError("newerVersion");
  const content = v.safeParse(contentSchema, json);
  if (!content.success) throw new BackupFileError("contentInvalid");
  return content.output;
}

function parseRecord<Data>(format: RecordFormat<Data>, record: unknown): Data {
  const result = decodeParsedRecord(format, record);
  if (result.status === "valid") return result.data;
  throw new BackupFileError(result.status === "newerVersion" ? "newerVersion" : "contentInvalid");
}

function parseSettings(record: unknown): ChosenSettings {
  const { damagedNames, ...chosenSettings } = parseSettingsFields(parseRecord(SETTINGS_FORMAT, record));
  if (damagedNames.length > 0) throw new BackupFileError("contentInvalid");
  return chosenSettings;
}

function hasDuplicateId(records: readonly { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size < records.length;
}

async function parseBackup(file: BackupFile, taskOptions: TaskOptions): Promise<Backup> {
  const content = parseContent(await parseJson(file, taskOptions));
  const checksum = await computeChecksum(content, getStepOptions(taskOptions, 0, 2));
  if (checksum !== content.checksum) throw new BackupFileError("checksumMismatch");

  const chosenSettings = parseSettings(content.settings);
  const locations = content.locations.map((record) => parseRecord(LOCATION_FORMAT, record));
  const tripBatches = await mapBatches(
    content.trips,
    (records) => records.map((record) => parseRecord(TRIP_FORMAT, record)),
    getStepOptions(taskOptions, 1, 2),
  );
  const trips = tripBatches.flat();
  if (hasDuplicateId(locations) || hasDuplicateId(trips)) throw new BackupFileError("contentInvalid");
  return {
    createdAtMs: Date.parse(content.createdAt),
    savedLocations: locations.filter(({ id }) => id !== CURRENT_LOCATION_ID),
    currentLocation: locations.find(({ id }) => id === CURRENT_LOCATION_ID) ?? null,
    chosenSettings,
    trips,
  };
}

/**
 * Verifies the checksum, then migrates and validates each record as storage does. One unreadable record fails the whole
 * file. Rejects if `taskOptions.signal` is aborted.
 */
export async function parseBackupFile(
  file: BackupFile,
  taskOptions: TaskOptions = {},
): Promise<{ ok: true; backup: Backup } | { ok: false; errorCode: BackupErrorCode }> {
  try {
    return { ok: true, backup: await parseBackup(file, taskOptions) };
  } catch (error) {
    if (!(error instanceof BackupFileError)) throw error;
    return { ok: false, errorCode: error.errorCode };
  }
}
