import { LOCATION_FORMAT } from "@/features/locations/createLocationCollection";
import { TRIP_FORMAT } from "@/features/log/tripStorage";
import { SETTINGS_FORMAT } from "@/features/settings/settingsStorage";
import { createEnvelope } from "@/storage/recordFormat";
import { BACKUP_FORMAT_NAME } from "@/utils/backupFormatName";
import { mapBatches } from "@/utils/mapBatches";
import { getStepOptions, type TaskOptions } from "@/utils/TaskOptions";

import { type Backup, BACKUP_VERSION, MAX_BACKUP_BYTE_COUNT } from "./Backup";
import { type BackupContent, computeChecksum } from "./computeChecksum";

const RECORD_SEPARATOR = ",\n";

export class BackupSizeError extends RangeError {}

/** ASCII text is the same in every common encoding, and its length is its size in bytes. */
function escapeNonAscii(json: string): string {
  return json.replace(/[^ -~]/g, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`);
}

function serializeRecords(records: readonly unknown[]): string {
  return records.map((record) => escapeNonAscii(JSON.stringify(record))).join(RECORD_SEPARATOR);
}

function buildContent({ savedLocations, currentLocation, chosenSettings, trips, createdAtMs }: Backup): BackupContent {
  const { settings, changeTimesMs } = chosenSettings;
  return {
    createdAt: new Date(createdAtMs).toISOString(),
    settings: createEnvelope(SETTINGS_FORMAT, { ...settings, changeTimesMs }),
    locations: savedLocations
      .concat(currentLocation ?? [])
      .map((location) => createEnvelope(LOCATION_FORMAT, location)),
    trips: trips.map((trip) => createEnvelope(TRIP_FORMAT, trip)),
  };
}

/** Returns one JSON document with a record on each line. Rejects with `BackupSizeError` above the size limit. */
export async function buildBackupText(backup: Backup, taskOptions: TaskOptions = {}): Promise<string> {
  const content = buildContent(backup);
  const checksum = await computeChecksum(content, getStepOptions(taskOptions, 0, 2));
  const tripBatches = await mapBatches(content.trips, serializeRecords, getStepOptions(taskOptions, 1, 2));
  const text = `{
"format": "${BACKUP_FORMAT_NAME}",
"version": ${BACKUP_VERSION},
"checksum": "${checksum}",
"createdAt": "${content.createdAt}",
"settings": ${serializeRecords([content.settings])},
"locations": [
${serializeRecords(content.locations)}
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
