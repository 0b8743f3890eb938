import * as v from "valibot";

import {
  type HourlyRow,
  measurementSchema,
  type WeatherSnapshot,
  weatherSnapshotSchema,
} from "@/features/weather/WeatherSnapshot";
import { decodeRecord, encodeRecord } from "@/storage/recordFormat";
import { SECOND_MS } from "@/utils/durations";

const unixSecondsSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(2 ** 33));

/** An hourly row without its field names, which would triple the size of a snapshot. */
const packedRowSchema = v.tuple([
  unixSecondsSchema,
  v.nullable(v.boolean()),
  measurementSchema,
  measurementSchema,
  measurementSchema,
  measurementSchema,
  measurementSchema,
  measurementSchema,
  measurementSchema,
]);

const packedSnapshotSchema = v.object({ ...weatherSnapshotSchema.entries, hourly: v.array(packedRowSchema) });

type PackedRow = v.InferOutput<typeof packedRowSchema>;
type PackedSnapshot = v.InferOutput<typeof packedSnapshotSchema>;

function packRow(row: HourlyRow): PackedRow {
  const { time, isDay, tempC, code, windKph, windDirDeg, gustKph, pressureHpa, precipProb } = row;
  return [Date.parse(time) / SECOND_MS, isDay, tempC, code, windKph, windDirDeg, gustKph, pressureHpa, precipProb];
}

function unpackRow(row: PackedRow): HourlyRow {
  const [unixSeconds, isDay, tempC, code, windKph, windDirDeg, gustKph, pressureHpa, precipProb] = row;
  const time = new Date(unixSeconds * SECOND_MS).toISOString();
  return { time, isDay, tempC, code, windKph, windDirDeg, gustKph, pressureHpa, precipProb };
}

/** Version 1 has hourly rows as objects, and one fetch time for both providers. */
function migrateVersion1(data: unknown): PackedSnapshot {
  const snapshot = v.parse(weatherSnapshotSchema, data);
  return { ...snapshot, hourly: snapshot.hourly.map(packRow), usWindFetchedAt: snapshot.usWind && snapshot.fetchedAt };
}

const SNAPSHOT_FORMAT = { schema: packedSnapshotSchema, firstVersion: 1, migrations: [migrateVersion1] };

export function encodeSnapshot(snapshot: WeatherSnapshot): string {
  return encodeRecord(SNAPSHOT_FORMAT, { ...snapshot, hourly: snapshot.hourly.map(packRow) });
}

/** Returns null if `text` is invalid. */
export function decodeSnapshot(text: string): WeatherSnapshot | null {
  const record = decodeRecord(SNAPSHOT_FORMAT, text);
  return record.status === "valid" ? { ...record.data, hourly: record.data.hourly.map(unpackRow) } : null;
}
