import { areCoordinatesEqual } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { findLocation, type LocationsState } from "@/features/locations/LocationsState";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import type { Services } from "@/services/Services";
import { createStore, type ReadableStore } from "@/utils/createStore";

import { createSnapshotCache, type SnapshotOrigin } from "./createSnapshotCache";

/** The current location keeps a snapshot from within this distance, because a move often ends without connectivity. */
const MAX_CURRENT_LOCATION_DISTANCE_KM = 25;

type SnapshotsById = ReadonlyMap<string, WeatherSnapshot>;

/** Holds the snapshots in memory, by location id. A storage failure is logged, and no operation rejects. */
export type SnapshotStore = ReadableStore<SnapshotsById> & {
  /** Reads the location's cached snapshot into memory on the first call. */
  loadSnapshot(locationId: string): Promise<void>;
  /** Replaces the snapshot in memory only. */
  publishSnapshot(snapshot: WeatherSnapshot): void;
  /** Replaces the snapshot in the cache only. */
  persistSnapshot(snapshot: WeatherSnapshot): Promise<void>;
  /** Removes the snapshots of moved and deleted locations from memory and from the cache. */
  dropObsoleteSnapshots(): Promise<void>;
};

export function createSnapshotStore(
  { storage, reportError }: Pick<Services, "storage" | "reportError">,
  locationStore: ReadableStore<LocationsState>,
): SnapshotStore {
  const { getState, setState, subscribe } = createStore<SnapshotsById>(new Map());
  const cache = createSnapshotCache(storage);
  const loadsById = new Map<string, Promise<void>>();

  function matchesLocation(origin: SnapshotOrigin): boolean {
    const location = findLocation(locationStore.getState(), origin.locationId);
    if (location === null) return false;
    if (location.id === CURRENT_LOCATION_ID) return getDistanceKm(origin, location) <= MAX_CURRENT_LOCATION_DISTANCE_KM;
    return areCoordinatesEqual(origin, location);
  }

  function publishSnapshot(snapshot: WeatherSnapshot): void {
    setState(new Map(getState()).set(snapshot.locationId, snapshot));
  }

  function retainInMemory(shouldRetain: (origin: SnapshotOrigin) => boolean): void {
    const entries = [...getState()].filter(([, snapshot]) => shouldRetain(snapshot));
    if (entries.length < getState().size) setState(new Map(entries));
  }

  async function readIntoMemory(locationId: string): Promise<void> {
    try {
      const snapshot = await cache.readSnapshot(locationId);
      if (snapshot !== null && matchesLocation(snapshot) && !getState().has(locationId)) publishSnapshot(snapshot);
    } catch (error) {
      loadsById.delete(locationId);
      reportError(error);
    }
  }

  function loadSnapshot(locationId: string): Promise<void> {
    const load = loadsById.get(locationId) ?? readIntoMemory(locationId);
    loadsById.set(locationId, load);
    return load;
  }

  async function persistSnapshot(snapshot: WeatherSnapshot): Promise<void> {
    try {
      const evictedIds = await cache.writeSnapshot(snapshot);
      retainInMemory(({ locationId }) => !evictedIds.includes(locationId));
    } catch (error) {
      reportError(error);
    }
  }

  async function dropObsoleteSnapshots(): Promise<void> {
    // After a failed load the locations are unknown, not deleted.
    if (locationStore.getState().hasLoadFailed) return;
    retainInMemory(matchesLocation);
    await cache.retainSnapshots(matchesLocation).catch(reportError);
  }

  return { getState, subscribe, loadSnapshot, publishSnapshot, persistSnapshot, dropObsoleteSnapshots };
}
