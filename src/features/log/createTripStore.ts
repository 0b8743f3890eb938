import * as v from "valibot";

import type { Services } from "@/services/Services";
import type { UnreadableRecordCounts } from "@/storage/createRecordCollection";
import { createStore, type ReadableStore } from "@/utils/createStore";
import { createTaskQueue } from "@/utils/createTaskQueue";
import { mapBatches } from "@/utils/mapBatches";
import type { TaskOptions } from "@/utils/TaskOptions";

import { assertWithinLimit, compareNewestFirst, mergeTrips } from "./mergeTrips";
import { sumBy } from "./sumBy";
import { type Trip, type TripFields, tripSchema } from "./Trip";
import { createTripCollection, readOpenTripId, writeOpenTripId } from "./tripStorage";

export type TripsState = UnreadableRecordCounts & {
  /** Newest first, with the open trip. Null until the whole log has been read. */
  trips: readonly Trip[] | null;
  openTrip: Trip | null;
};

/**
 * Operations run in call order. Each change first loads the whole log, changes the state only after its write succeeds,
 * and otherwise rejects: with `LogLimitError` for too many trips, open trips or entries.
 */
export type TripStore = ReadableStore<TripsState> & {
  /** Reads the open trip and no other. */
  loadOpenTrip(): Promise<void>;
  /** Returns every readable trip. It reads storage until one call has succeeded. */
  loadTrips(options?: TaskOptions): Promise<readonly Trip[]>;
  addTrip(fields: TripFields): Promise<Trip>;
  /** `getChanges` receives the trip as it is once the earlier operations have finished. */
  updateTrip(tripId: string, getChanges: (trip: Trip) => Partial<TripFields>): Promise<Trip>;
  /** Adds or replaces all of `trips` or none, keeping their `id` and `updatedAt`. */
  writeTrips(trips: readonly Trip[], options?: TaskOptions): Promise<void>;
  deleteTrip(tripId: string): Promise<void>;
};

type Dependencies = Pick<Services, "storage" | "clock" | "createUuid" | "reportError">;

const INITIAL_STATE: TripsState = { trips: null, openTrip: null, invalidRecordCount: 0, newerVersionRecordCount: 0 };

export function createTripStore({ storage, clock, createUuid, reportError }: Dependencies): TripStore {
  const { getState, setState, subscribe } = createStore(INITIAL_STATE);
  const { enqueue } = createTaskQueue();
  const collection = createTripCollection(storage);
  let unreadableIds = new Set<string>();
  let storedOpenTripId: string | null = null;

  async function loadOpenTrip(): Promise<void> {
    const tripId = await readOpenTripId(storage);
    if (tripId === null) return;
    const { records } = await collection.readRecords([tripId]);
    setState({ ...getState(), openTrip: findOpenTrip(records) });
  }

  async function loadTrips(options?: TaskOptions): Promise<readonly Trip[]> {
    const loadedTrips = getState().trips;
    if (loadedTrips !== null) return loadedTrips;

    storedOpenTripId = await readOpenTripId(storage);
    const ids = await collection.listRecordIds();
    const batches = await mapBatches(ids, collection.readRecords, options);
    const trips = batches.flatMap(({ records }) => records).sort(compareNewestFirst);
    unreadableIds = new Set(ids);
    for (const { id } of trips) unreadableIds.delete(id);
    await publishTrips(trips, {
      invalidRecordCount: sumBy(batches, (batch) => batch.invalidRecordCount),
      newerVersionRecordCount: sumBy(batches, (batch) => batch.newerVersionRecordCount),
    });
    return trips;
  }

  async function saveOpenTripId(tripId: string | null): Promise<void> {
    if (tripId === storedOpenTripId) return;
    await writeOpenTripId(storage, tripId);
    storedOpenTripId = tripId;
  }

  async function publishTrips(trips: readonly Trip[], recordCounts?: Partial<UnreadableRecordCounts>): Promise<void> {
    const openTrip = findOpenTrip(trips);
    // The trips are stored, so the operation has succeeded even if this fails. The next one repeats it.
    await saveOpenTripId(openTrip?.id ?? null).catch(reportError);
    setState({ ...getState(), ...recordCounts, trips, openTrip });
  }

  async function writeTrips(changedTrips: readonly Trip[], options?: TaskOptions): Promise<void> {
    const storedTrips = await loadTrips();
    const validTrips = (await mapBatches(changedTrips, (batch) => batch.map(validateTrip), options)).flat();
    const trips = mergeTrips(storedTrips, validTrips);
    const replacedIds = validTrips.map(({ id }) => id).filter((id) => unreadableIds.has(id));
    for (const id of replacedIds) await collection.readRecordForUpdate(id, clock.getNowMs());
    // The index is written first, so that start-up finds every stored open trip.
    const openTrip = findOpenTrip(trips);
    if (openTrip !== null) await saveOpenTripId(openTrip.id);
    await collection.writeRecords(validTrips);
    for (const id of replacedIds) unreadableIds.delete(id);
    await publishTrips(trips, { invalidRecordCount: Math.max(0, getState().invalidRecordCount - replacedIds.length) });
  }

  async function saveTrip(id: string, fields: TripFields): Promise<Trip> {
    const trip = { ...fields, id, updatedAt: new Date(clock.getNowMs()).toISOString() };
    await writeTrips([trip]);
    return trip;
  }

  async function updateTrip(tripId: string, getChanges: (trip: Trip) => Partial<TripFields>): Promise<Trip> {
    const trip = (await loadTrips()).find(({ id }) => id === tripId);
    if (trip === undefined) throw new RangeError(`tripId must identify a trip, received ${tripId}`);
    return saveTrip(tripId, { ...trip, ...getChanges(trip) });
  }

  async function deleteTrip(tripId: string): Promise<void> {
    const trips = await loadTrips();
    await collection.deleteRecord(tripId);
    await publishTrips(trips.filter(({ id }) => id !== tripId));
  }

  return {
    getState,
    subscribe,
    loadOpenTrip: () => enqueue(loadOpenTrip),
    loadTrips: (options) => enqueue(() => loadTrips(options)),
    addTrip: (fields) => enqueue(() => saveTrip(createUuid(), fields)),
    updateTrip: (tripId, getChanges) => enqueue(() => updateTrip(tripId, getChanges)),
    writeTrips: (trips, options) => enqueue(() => writeTrips(trips, options)),
    deleteTrip: (tripId) => enqueue(() => deleteTrip(tripId)),
  };
}

function findOpenTrip(trips: readonly Trip[]): Trip | null {
  return trips.find(({ endMs }) => endMs === null) ?? null;
}

/** Throws for a trip that would not pass validation when it is read back. */
function validateTrip(trip: Trip): Trip {
  assertWithinLimit("entryCount", trip.entries.length);
  return v.parse(tripSchema, trip);
}
