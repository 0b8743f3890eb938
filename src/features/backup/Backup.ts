import type { Location } from "@/features/locations/Location";
import type { Trip } from "@/features/log/Trip";
import type { ChosenSettings } from "@/features/settings/settingsStorage";

/** The version of the file's structure. Each record in it also has the format version that it has in storage. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 250;
/** Applies to writing as well as reading, so a file that the app wrote is never rejected for its size. */
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_SIZE_MB * 1024 * 1024;

export type UserData = {
  /** As stored, so without a resolved time zone. */
  savedLocations: readonly Location[];
  currentLocation: Location | null;
  chosenSettings: ChosenSettings;
  trips: readonly Trip[];
};

export type Backup = UserData & { createdAtMs: number };
