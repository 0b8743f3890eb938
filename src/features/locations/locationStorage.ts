import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { decodeRecord, encodeRecord, readRecordForUpdate } from "@/utils/storedRecord";

import { CURRENT_LOCATION_ID, type Location, locationSchema } from "./Location";

// Each location has its own key, so no write can replace or damage a different location, readable or not.
const KEY_PREFIX = "moonwake/locations/";
const FORMAT_VERSION = 1;

type StoredLocations = {
  /** In order of creation. */
  locations: Location[];
  invalidRecordCount: number;
  newerVersionRecordCount: number;
};

function compareCreationOrder(first: Location, second: Location): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? -1 : 1;
  return first.createdAt < second.createdAt ? -1 : 1;
}

export async function readLocations(storage: KeyValueStorage): Promise<StoredLocations> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await storage.multiGet(keys);
  const records = entries.map(([, text]) => decodeRecord(text ?? "", FORMAT_VERSION, locationSchema));
  const validRecords = records.filter((record) => record.status === "valid");
  return {
    locations: validRecords.map((record) => record.data).sort(compareCreationOrder),
    invalidRecordCount: records.filter((record) => record.status === "invalid").length,
    newerVersionRecordCount: records.filter((record) => record.status === "newerVersion").length,
  };
}

/** The current location is the only one whose key can hold a record that is absent from memory. */
export function readCurrentLocationForUpdate(storage: KeyValueStorage, nowMs: number): Promise<Location | null> {
  const format = { key: KEY_PREFIX + CURRENT_LOCATION_ID, version: FORMAT_VERSION, schema: locationSchema };
  return readRecordForUpdate(storage, format, nowMs);
}

/** Writes every one of `locations` or none. */
export async function writeLocations(storage: KeyValueStorage, locations: readonly Location[]): Promise<void> {
  // AsyncStorage rejects an empty batch.
  if (locations.length === 0) return;
  await storage.multiSet(
    locations.map((location) => [KEY_PREFIX + location.id, encodeRecord(FORMAT_VERSION, location)]),
  );
}

export function deleteStoredLocation(storage: KeyValueStorage, locationId: string): Promise<void> {
  return storage.multiRemove([KEY_PREFIX + locationId]);
}
