import * as v from "valibot";

import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { createRecordCollection, type RecordCollection } from "@/storage/createRecordCollection";
import { decodeRecord, encodeRecord, type RecordFormat } from "@/storage/recordFormat";

import { type Trip, tripSchema } from "./Trip";

const KEY_PREFIX = "moonwake/trips/";
/** An index that lets start-up read the open trip alone. It may name a trip that has since ended or been deleted. */
const OPEN_TRIP_ID_KEY = "moonwake/openTripId";
const OPEN_TRIP_ID_FORMAT: RecordFormat<string> = { schema: v.string(), firstVersion: 1, migrations: [] };

export const TRIP_FORMAT: RecordFormat<Trip> = { schema: tripSchema, firstVersion: 1, migrations: [] };

export function createTripCollection(storage: KeyValueStorage): RecordCollection<Trip> {
  return createRecordCollection(storage, KEY_PREFIX, TRIP_FORMAT);
}

export async function readOpenTripId(storage: KeyValueStorage): Promise<string | null> {
  const text = await storage.getItem(OPEN_TRIP_ID_KEY);
  if (text === null) return null;
  const record = decodeRecord(OPEN_TRIP_ID_FORMAT, text);
  return record.status === "valid" ? record.data : null;
}

export function writeOpenTripId(storage: KeyValueStorage, tripId: string | null): Promise<void> {
  if (tripId === null) return storage.multiRemove([OPEN_TRIP_ID_KEY]);
  return storage.setItem(OPEN_TRIP_ID_KEY, encodeRecord(OPEN_TRIP_ID_FORMAT, tripId));
}
