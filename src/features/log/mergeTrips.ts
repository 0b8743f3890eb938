import { MAX_ENTRY_COUNT, MAX_TRIP_COUNT, type Trip } from "./Trip";

export type LogLimitName = "tripCount" | "openTripCount" | "entryCount";

const LIMITS: Record<LogLimitName, number> = {
  tripCount: MAX_TRIP_COUNT,
  openTripCount: 1,
  entryCount: MAX_ENTRY_COUNT,
};

export class LogLimitError extends RangeError {
  readonly limitName: LogLimitName;

  constructor(limitName: LogLimitName, count: number) {
    super(`${limitName} must be at most ${LIMITS[limitName]}, received ${count}`);
    this.limitName = limitName;
  }
}

/** A log that is already past a limit accepts every change that takes it no further. */
export function assertWithinLimit(limitName: LogLimitName, count: number, previousCount = 0): void {
  if (count > Math.max(LIMITS[limitName], previousCount)) throw new LogLimitError(limitName, count);
}

function countOpenTrips(trips: readonly Trip[]): number {
  return trips.filter(({ endMs }) => endMs === null).length;
}

export function compareNewestFirst(first: Trip, second: Trip): number {
  return second.startMs - first.startMs || (first.id < second.id ? -1 : 1);
}

/** Returns the log after `changedTrips` are added or replace their `id`, newest first. Throws `LogLimitError`. */
export function mergeTrips(storedTrips: readonly Trip[], changedTrips: readonly Trip[]): Trip[] {
  const tripsById = new Map([...storedTrips, ...changedTrips].map((trip) => [trip.id, trip]));
  const trips = [...tripsById.values()];
  assertWithinLimit("tripCount", trips.length, storedTrips.length);
  assertWithinLimit("openTripCount", countOpenTrips(trips), countOpenTrips(storedTrips));
  return trips.sort(compareNewestFirst);
}
