import { LOCATION_FORMAT } from "@/features/locations/createLocationCollection";
import { TRIP_FORMAT } from "@/features/log/tripStorage";
import { SETTINGS_FORMAT } from "@/features/settings/settingsStorage";
import { encodeRecord, type RecordFormat } from "@/storage/recordFormat";
import { BACKUP_FORMAT_NAME } from "@/utils/backupFormatName";
import { mapBatches } from "@/utils/mapBatches";
import type { TaskOptions } from "@/utils/TaskOptions";

import { type Backup, BACKUP_VERSION, MAX_BACKUP_BYTE_COUNT } from "./Backup";

const RECORD_SEPARATOR = ",\n";

export class BackupSizeError extends RangeError {}

/** ASCII text is the same in every common encoding, and its length is its size in bytes. */
function escapeNonAscii(json: string): string {
  return json.replace(/[^ -~]/g, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`);
}

function encodeRecords<Data>(format: RecordFormat<Data>, records: readonly Data[]): string {
  return records.map((record) => escapeNonAscii(encodeRecord(format, record))).join(RECORD_SEPARATOR);
}

/** Returns one JSON document with a record on each line. Rejects with `BackupSizeError` above the size limit. */
export async function buildBackupText(backup: Backup, taskOptions?: TaskOptions): Promise<string> {
  const { savedLocations, currentLocation, chosenSettings, trips, createdAtMs } = backup;
  const locations = currentLocation === null ? savedLocations : [...savedLocations, currentLocation];
  const settingsFields = { ...chosenSettings.settings, changeTimesMs: chosenSettings.changeTimesMs };
  const tripBatches = await mapBatches(trips, (batch) => encodeRecords(TRIP_FORMAT, batch), taskOptions);
  const text = `{
"format": "${BACKUP_FORMAT_NAME}",
"version": ${BACKUP_VERSION},
"createdAt": "${new Date(createdAtMs).toISOString()}",
"settings": ${encodeRecords(SETTINGS_FORMAT, [settingsFields])},
"locations": [
${encodeRecords(LOCATION_FORMAT, locations)}
],
"trips": [
${tripBatches.join(RECORD_SEPARATOR)}
]
}
`;
  if (text.length > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupSizeError(`text.length must be at most ${MAX_BACKUP_BYTE_COUNT}, received ${text.length}`);
  }
  return text;
}
