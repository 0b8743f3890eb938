import * as v from "valibot";

import { getRecordedInterval, type Trip, tripSchema } from "@/features/log/Trip";

import { mergeRecords, type RecordMerge } from "./mergeRecords";

export type LogMerge = RecordMerge<Trip> & {
  /** The open trips of the backup that end at their last entry, because the log allows one open trip. */
  endedTrips: Trip[];
};

function isOpen({ endMs }: Trip): boolean {
  return endMs === null;
}

/** Returns `trip` with the entries that only `localTrip` has, or null if they exceed its times or its entry limit. */
function addLocalEntries(trip: Trip, localTrip: Trip | undefined): Trip | null {
  const entryIds = new Set(trip.entries.map(({ id }) => id));
  const localEntries = localTrip?.entries.filter(({ id }) => !entryIds.has(id)) ?? [];
  if (localEntries.length === 0) return trip;
  const result = v.safeParse(tripSchema, { ...trip, entries: [...trip.entries, ...localEntries] });
  return result.success ? result.output : null;
}

/** Returns the open `changedTrips` that cannot stay open. A trip that is open on this device takes precedence. */
function listSurplusOpenTrips(localTrips: readonly Trip[], changedTrips: readonly Trip[]): Trip[] {
  const localOpenIds = new Set(localTrips.filter(isOpen).map(({ id }) => id));
  for (const trip of changedTrips) {
    if (!isOpen(trip)) localOpenIds.delete(trip.id);
  }
  const otherOpenTrips = changedTrips.filter((trip) => isOpen(trip) && !localOpenIds.has(trip.id));
  return localOpenIds.size > 0 ? otherOpenTrips : otherOpenTrips.slice(1);
}

/** Merges by `id` and deletes no entry: a local trip is retained if the backup's newer one cannot hold its entries. */
export function mergeLog(localTrips: readonly Trip[], backupTrips: readonly Trip[]): LogMerge {
  const merge = mergeRecords(localTrips, backupTrips);
  const localTripsById = new Map(localTrips.map((trip) => [trip.id, trip]));
  const updatedTrips = merge.updatedRecords
    .map((trip) => addLocalEntries(trip, localTripsById.get(trip.id)))
    .filter((trip) => trip !== null);
  const surplusTrips = new Set(listSurplusOpenTrips(localTrips, [...merge.addedRecords, ...updatedTrips]));

  function endIfSurplus(trip: Trip): Trip {
    return surplusTrips.has(trip) ? { ...trip, endMs: getRecordedInterval(trip).endMs } : trip;
  }

  return {
    addedRecords: merge.addedRecords.map(endIfSurplus),
    updatedRecords: updatedTrips.map(endIfSurplus),
    retainedCount: merge.retainedCount + merge.updatedRecords.length - updatedTrips.length,
    unchangedCount: merge.unchangedCount,
    endedTrips: [...surplusTrips],
  };
}
