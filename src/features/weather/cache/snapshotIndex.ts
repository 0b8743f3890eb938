import * as v from "valibot";

import { type Coordinates, coordinatesSchema } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { HOUR_MS } from "@/utils/durations";

/** A fresh snapshot serves every location within this distance without a request. */
const MAX_NEARBY_DISTANCE_KM = 2;
/** A snapshot from within this distance is shown while there is no better one. */
const MAX_FALLBACK_DISTANCE_KM = 25;
/** For a snapshot that is not nearby, each kilometre counts as this much age. */
const AGE_MS_PER_KM = HOUR_MS;
const MIN_KM_PER_LATITUDE_DEG = 111;
const MAX_CACHE_BYTES = 1_750_000;

export const indexEntrySchema = v.object({
  ...coordinatesSchema.entries,
  key: v.string(),
  fetchedAtMs: v.number(),
  sizeBytes: v.number(),
});

/** Describes a stored snapshot, so that selection and eviction read none. */
export type IndexEntry = v.InferOutput<typeof indexEntrySchema>;

export function isNearby(first: Coordinates, second: Coordinates): boolean {
  return getDistanceKm(first, second) <= MAX_NEARBY_DISTANCE_KM;
}

function getScore({ fetchedAtMs }: IndexEntry, distanceKm: number): number {
  if (distanceKm > MAX_FALLBACK_DISTANCE_KM) return -Infinity;
  // Among nearby snapshots, the distance only breaks a tie.
  return fetchedAtMs - distanceKm * (distanceKm <= MAX_NEARBY_DISTANCE_KM ? 1 : AGE_MS_PER_KM);
}

/** Returns the newest entry within `MAX_FALLBACK_DISTANCE_KM` of `position`, after `AGE_MS_PER_KM` is applied. */
export function findBestEntry(entries: readonly IndexEntry[], position: Coordinates): IndexEntry | null {
  let bestEntry: IndexEntry | null = null;
  let bestScore = -Infinity;
  for (const entry of entries) {
    // This lower bound excludes most entries without trigonometry.
    const minDistanceKm = Math.abs(entry.lat - position.lat) * MIN_KM_PER_LATITUDE_DEG;
    if (minDistanceKm > MAX_FALLBACK_DISTANCE_KM || getScore(entry, minDistanceKm) < bestScore) continue;
    const score = getScore(entry, getDistanceKm(entry, position));
    // The key makes the result independent of the order of `entries`.
    if (score > bestScore || (score === bestScore && bestEntry !== null && entry.key < bestEntry.key)) {
      bestEntry = entry;
      bestScore = score;
    }
  }
  return bestEntry;
}

/** Returns the longest prefix of `entries` that fits `MAX_CACHE_BYTES`. */
export function limitToCapacity(entries: readonly IndexEntry[]): IndexEntry[] {
  let totalBytes = 0;
  return entries.filter(({ sizeBytes }) => {
    totalBytes += sizeBytes;
    return totalBytes <= MAX_CACHE_BYTES;
  });
}
