import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { createRecordCollection, type RecordCollection } from "@/storage/createRecordCollection";
import type { RecordFormat } from "@/storage/recordFormat";

import { type Location, locationSchema } from "./Location";

const KEY_PREFIX = "moonwake/locations/";

export const LOCATION_FORMAT: RecordFormat<Location> = { schema: locationSchema, firstVersion: 1, migrations: [] };

export function createLocationCollection(storage: KeyValueStorage): RecordCollection<Location> {
  return createRecordCollection(storage, KEY_PREFIX, LOCATION_FORMAT);
}
