import type { Backup } from "@/features/backup/Backup";
import { CURRENT_LOCATION_ID, CURRENT_LOCATION_NAME, type Location } from "@/features/locations/Location";

import { createLocation } from "./sampleData";

/** One week before `SAMPLE_NOW`. */
export const BACKUP_TIME_MS = Date.parse("2027-10-10T16:02:00.000Z");

export function createCurrentLocation(fields: Partial<Location> = {}): Location {
  return createLocation({ id: CURRENT_LOCATION_ID, name: CURRENT_LOCATION_NAME, source: "gps", ...fields });
}

export function createBackup(fields: Partial<Backup> = {}): Backup {
  return {
    createdAtMs: BACKUP_TIME_MS,
    savedLocations: [],
    currentLocation: null,
    chosenSettings: { settings: {}, changeTimesMs: {} },
    trips: [],
    ...fields,
  };
}
