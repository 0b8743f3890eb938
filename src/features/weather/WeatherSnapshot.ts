import * as v from "valibot";

import { coordinatesSchema } from "@/features/coordinates/Coordinates";
import { MINUTE_MS } from "@/utils/durations";
import { containsInstant, type TimeInterval } from "@/utils/timeInterval";
import { isKnownTimeZone } from "@/utils/timeZone";

const SNAPSHOT_TTL_MS = 30 * MINUTE_MS;

/** Null is a value that the provider did not supply. */
export const measurementSchema = v.nullable(v.pipe(v.number(), v.finite()));

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const currentSchema = v.object({
  tempC: measurementSchema,
  /** A WMO weather code. */
  code: measurementSchema,
  windKph: measurementSchema,
  /** The bearing that the wind blows from. */
  windDirDeg: measurementSchema,
  gustKph: measurementSchema,
  /** Reduced to mean sea level. */
  pressureHpa: measurementSchema,
  isDay: v.nullable(v.boolean()),
});

const hourlyRowSchema = v.object({ ...currentSchema.entries, time: timestampSchema, precipProb: measurementSchema });

const dailyRowSchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  minC: measurementSchema,
  maxC: measurementSchema,
  code: measurementSchema,
  precipProb: measurementSchema,
  /** The maximum speed and the dominant direction of the date. */
  windKph: measurementSchema,
  windDirDeg: measurementSchema,
});

const usWindRowSchema = v.object({
  time: timestampSchema,
  endTime: timestampSchema,
  speedText: v.nullable(v.string()),
  dirText: v.nullable(v.string()),
});

export const weatherSnapshotSchema = v.object({
  ...coordinatesSchema.entries,
  timeZone: v.pipe(v.string(), v.check(isKnownTimeZone)),
  fetchedAt: timestampSchema,
  source: v.picklist(["global", "us"]),
  current: currentSchema,
  hourly: v.array(hourlyRowSchema),
  daily: v.array(dailyRowSchema),
  usWind: v.optional(v.array(usWindRowSchema)),
  /** Earlier than `fetchedAt` if no US lookup has succeeded since. */
  usWindFetchedAt: v.optional(timestampSchema),
});

/** The weather at a position, which nearby locations share. Every instant is a UTC ISO string. */
export type WeatherSnapshot = v.InferOutput<typeof weatherSnapshotSchema>;
/** `precipProb` (percent) and `gustKph` describe the hour that ends at `time`. */
export type HourlyRow = v.InferOutput<typeof hourlyRowSchema>;
export type DailyRow = v.InferOutput<typeof dailyRowSchema>;
export type UsWindRow = v.InferOutput<typeof usWindRowSchema>;
export type Wind = Pick<HourlyRow, "windKph" | "windDirDeg">;

/** The interval is centred on the fetch, so a snapshot also expires when the device's clock is set back. */
export function getFreshInterval({ fetchedAt }: WeatherSnapshot): TimeInterval {
  const fetchedAtMs = Date.parse(fetchedAt);
  return { startMs: fetchedAtMs - SNAPSHOT_TTL_MS, endMs: fetchedAtMs + SNAPSHOT_TTL_MS };
}

export function isFreshAt(snapshot: WeatherSnapshot, timestampMs: number): boolean {
  return containsInstant(getFreshInterval(snapshot), timestampMs);
}
