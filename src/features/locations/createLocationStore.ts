import * as v from "valibot";

import { areCoordinatesEqual, type Coordinates } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import type { GpsFix } from "@/services/Gps";
import type { Services } from "@/services/Services";
import { createEmitter } from "@/utils/createEmitter";
import { createStore, type ReadableStore, type Unsubscribe } from "@/utils/createStore";
import { createTaskQueue } from "@/utils/createTaskQueue";
import { isKnownTimeZone } from "@/utils/timeZone";

import { createLocationCollection } from "./createLocationCollection";
import { CURRENT_LOCATION_ID, type Location, locationSchema, MAX_LOCATION_COUNT } from "./Location";
import {
  applyEdit,
  applyFix,
  buildCurrentLocation,
  buildLocation,
  type LocationChanges,
  type NewLocation,
} from "./locationChanges";
import { EMPTY_LOCATIONS_STATE, findLocation, type LocationsState, replaceLocation } from "./LocationsState";
import {
  getProviderTimeZone,
  getTimeZoneOrigin,
  MAX_LOOKUP_DISTANCE_KM,
  setProviderTimeZone,
} from "./providerTimeZone";

type LocationUpdate = { locationId: string; changes: LocationChanges };
type LookupResult = { timeZone?: string; isUS?: boolean };
/** `nextLocationId` is that of the following saved location, or of the first if the last one was deleted. */
export type LocationDeletion = { locationId: string; nextLocationId: string | null };

/** Operations run in call order. Each changes the state only after its write succeeds, and otherwise rejects. */
export type LocationStore = ReadableStore<LocationsState> & {
  loadLocations(): Promise<void>;
  /** Adds all of `newLocations` or none. Rejects with `RangeError` above `MAX_LOCATION_COUNT`. */
  addLocations(newLocations: readonly NewLocation[]): Promise<Location[]>;
  updateLocation(locationId: string, changes: LocationChanges): Promise<void>;
  /** Applies all of `updates` or none, in one write. */
  updateLocations(updates: readonly LocationUpdate[]): Promise<void>;
  /** Adds or replaces all of `locations` or none, keeping their `id` and timestamps. It has the limit of `addLocations`. */
  writeLocations(locations: readonly Location[]): Promise<void>;
  /** Deletes a saved location, or the current location with its last fix. */
  deleteLocation(locationId: string): Promise<void>;
  subscribeToDeletions(listener: (deletion: LocationDeletion) => void): Unsubscribe;
  /** Stores a GPS fix as the current location, whose `updatedAt` is the time of its last fix. */
  recordFix(fix: GpsFix): Promise<void>;
  /** Stores what a weather provider reported for `target`, unless that location is now far from it or deleted. */
  applyLookupResult(target: Coordinates & { id: string }, result: LookupResult): Promise<void>;
};

type Dependencies = Pick<Services, "storage" | "clock" | "localization" | "createUuid">;

export function createLocationStore({ storage, clock, localization, createUuid }: Dependencies): LocationStore {
  const { getState, setState, subscribe } = createStore(EMPTY_LOCATIONS_STATE);
  const { enqueue } = createTaskQueue();
  const collection = createLocationCollection(storage);
  const deletionEmitter = createEmitter<LocationDeletion>();

  async function loadLocations(): Promise<void> {
    try {
      const { records: locations, ...recordCounts } = await collection.readAllRecords();
      setState({ ...groupLocations(locations), hasLoadFailed: false, ...recordCounts });
    } catch (error) {
      setState({ ...getState(), hasLoadFailed: true });
      throw error;
    }
  }

  async function saveLocations(locations: readonly Location[]): Promise<void> {
    const validLocations = locations.map((location) => v.parse(locationSchema, location));
    await collection.writeRecords(validLocations);
    setState(validLocations.reduce(replaceLocation, getState()));
  }

  function assertCapacity(addedCount: number): void {
    const locationCount = getState().savedLocations.length + addedCount;
    if (addedCount > 0 && locationCount > MAX_LOCATION_COUNT) {
      throw new RangeError(`locationCount must be at most ${MAX_LOCATION_COUNT}, received ${locationCount}`);
    }
  }

  async function addLocations(newLocations: readonly NewLocation[]): Promise<Location[]> {
    assertCapacity(newLocations.length);
    const nowMs = clock.getNowMs();
    const timeZone = localization.getTimeZone();
    // Consecutive creation times preserve the order of the batch across a restart.
    const locations = newLocations.map((fields, index) => buildLocation(createUuid(), fields, nowMs + index, timeZone));
    await collection.writeRecords(locations);
    setState({ ...getState(), savedLocations: [...getState().savedLocations, ...locations] });
    return locations;
  }

  async function updateLocations(updates: readonly LocationUpdate[]): Promise<void> {
    const locations = updates.map(({ locationId, changes }) => {
      const location = findLocation(getState(), locationId);
      if (location === null) throw new RangeError(`locationId must identify a location, received ${locationId}`);
      return applyEdit(location, changes, clock.getNowMs());
    });
    await saveLocations(locations);
  }

  async function writeLocations(locations: readonly Location[]): Promise<void> {
    if (locations.length === 0) return;
    const { savedLocations, currentLocation, invalidRecordCount } = getState();
    const loadedLocations = currentLocation === null ? savedLocations : [...savedLocations, currentLocation];
    const validLocations = locations.map((location) => v.parse(locationSchema, location));
    const locationsById = new Map([...loadedLocations, ...validLocations].map((location) => [location.id, location]));
    const merged = groupLocations([...locationsById.values()]);
    assertCapacity(merged.savedLocations.length - savedLocations.length);

    const unreadableIds = new Set(await collection.listRecordIds());
    for (const { id } of loadedLocations) unreadableIds.delete(id);
    const replacedIds = locations.map(({ id }) => id).filter((id) => unreadableIds.has(id));
    for (const id of replacedIds) await collection.readRecordForUpdate(id, clock.getNowMs());
    await collection.writeRecords(validLocations);
    setState({ ...getState(), ...merged, invalidRecordCount: Math.max(0, invalidRecordCount - replacedIds.length) });
  }

  async function deleteLocation(locationId: string): Promise<void> {
    await collection.deleteRecord(locationId);
    const index = getState().savedLocations.findIndex(({ id }) => id === locationId);
    const savedLocations = getState().savedLocations.filter(({ id }) => id !== locationId);
    const currentLocation = locationId === CURRENT_LOCATION_ID ? null : getState().currentLocation;
    setState({ ...getState(), savedLocations, currentLocation });
    const nextLocation = savedLocations[index] ?? savedLocations[0];
    deletionEmitter.emit({ locationId, nextLocationId: nextLocation?.id ?? null });
  }

  async function recordFix(fix: GpsFix): Promise<void> {
    const nowMs = clock.getNowMs();
    const location = getState().currentLocation ?? (await collection.readRecordForUpdate(CURRENT_LOCATION_ID, nowMs));
    await saveLocations([
      location === null ? buildCurrentLocation(fix, nowMs, localization.getTimeZone()) : applyFix(location, fix, nowMs),
    ]);
  }

  async function applyLookupResult(target: Coordinates & { id: string }, result: LookupResult): Promise<void> {
    const location = findLocation(getState(), target.id);
    if (location === null || getDistanceKm(location, target) > MAX_LOOKUP_DISTANCE_KM) return;
    const { timeZone, isUS = location.isUS } = result;
    const isStored =
      timeZone === getProviderTimeZone(location) && areCoordinatesEqual(getTimeZoneOrigin(location), target);
    if (timeZone !== undefined && !isStored && isKnownTimeZone(timeZone)) {
      await saveLocations([setProviderTimeZone({ ...location, isUS }, timeZone, target)]);
    } else if (isUS !== location.isUS) {
      await saveLocations([{ ...location, isUS }]);
    }
  }

  return {
    getState,
    subscribe,
    subscribeToDeletions: deletionEmitter.subscribe,
    loadLocations: () => enqueue(loadLocations),
    addLocations: (newLocations) => enqueue(() => addLocations(newLocations)),
    updateLocation: (locationId, changes) => enqueue(() => updateLocations([{ locationId, changes }])),
    updateLocations: (updates) => enqueue(() => updateLocations(updates)),
    writeLocations: (locations) => enqueue(() => writeLocations(locations)),
    deleteLocation: (locationId) => enqueue(() => deleteLocation(locationId)),
    recordFix: (fix) => enqueue(() => recordFix(fix)),
    applyLookupResult: (target, result) => enqueue(() => applyLookupResult(target, result)),
  };
}

function groupLocations(locations: readonly Location[]): Pick<LocationsState, "savedLocations" | "currentLocation"> {
  return {
    savedLocations: locations.filter(({ id }) => id !== CURRENT_LOCATION_ID).sort(compareCreationOrder),
    currentLocation: locations.find(({ id }) => id === CURRENT_LOCATION_ID) ?? null,
  };
}

function compareCreationOrder(first: Location, second: Location): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? -1 : 1;
  return first.createdAt < second.createdAt ? -1 : 1;
}
