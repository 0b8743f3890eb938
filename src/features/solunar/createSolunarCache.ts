import * as v from "valibot";

import { areCoordinatesEqual, type Coordinates } from "@/features/locations/Location";
import type { Services } from "@/services/Services";
import type { CalendarDate } from "@/utils/calendarDate";
import { decodeRecord, encodeRecord } from "@/utils/storedRecord";

import { computeSolunarDay } from "./computeSolunarDay";
import type { SolunarDay, SolunarLocation } from "./SolunarDay";
import { solunarDaySchema } from "./solunarDaySchema";

const STORAGE_KEY = "moonwake/cache/solunar";
/** Increment this with any change to the results of `computeSolunarDay`; it invalidates the stored entries. */
const ALGORITHM_VERSION = 1;
const MAX_ENTRY_COUNT = 60;
const WRITE_DELAY_MS = 2000;

const entrySchema = v.object({ lat: v.number(), lon: v.number(), timeZone: v.string(), day: solunarDaySchema });

type CacheEntry = v.InferOutput<typeof entrySchema>;

export type SolunarCache = {
  load(): Promise<void>;
  /** Computes a miss synchronously and schedules a write. */
  getDay(location: SolunarLocation, date: CalendarDate): SolunarDay;
  /** Drops the entries of locations that have moved or been deleted. */
  dropObsoleteEntries(): void;
  cancelPendingWrite(): void;
};

export function createSolunarCache(
  { storage, reportError }: Pick<Services, "storage" | "reportError">,
  findCoordinates: (locationId: string) => Coordinates | null,
): SolunarCache {
  /** Oldest first. */
  let entries: CacheEntry[] = [];
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function replaceEntries(nextEntries: CacheEntry[]): void {
    entries = nextEntries.slice(-MAX_ENTRY_COUNT);
    clearTimeout(writeTimer);
    writeTimer = setTimeout(() => {
      storage.setItem(STORAGE_KEY, encodeRecord(ALGORITHM_VERSION, entries)).catch(reportError);
    }, WRITE_DELAY_MS);
  }

  function findEntry(location: SolunarLocation, date: CalendarDate): CacheEntry | undefined {
    return entries.find(
      (entry) =>
        entry.day.date === date &&
        entry.day.locationId === location.id &&
        entry.timeZone === location.timeZone &&
        areCoordinatesEqual(entry, location),
    );
  }

  function dropObsoleteEntries(): void {
    const validEntries = entries.filter((entry) => {
      const coordinates = findCoordinates(entry.day.locationId);
      return coordinates !== null && areCoordinatesEqual(entry, coordinates);
    });
    if (validEntries.length < entries.length) replaceEntries(validEntries);
  }

  return {
    async load() {
      const record = decodeRecord((await storage.getItem(STORAGE_KEY)) ?? "", ALGORITHM_VERSION, v.array(entrySchema));
      if (record.status !== "valid") return;
      const absentEntries = record.data.filter(
        ({ day, ...location }) => findEntry({ ...location, id: day.locationId }, day.date) === undefined,
      );
      entries = [...absentEntries, ...entries].slice(-MAX_ENTRY_COUNT);
      dropObsoleteEntries();
    },
    getDay(location, date) {
      const cachedEntry = findEntry(location, date);
      if (cachedEntry !== undefined) return cachedEntry.day;
      const day = computeSolunarDay(location, date);
      replaceEntries([...entries, { lat: location.lat, lon: location.lon, timeZone: location.timeZone, day }]);
      return day;
    },
    dropObsoleteEntries,
    cancelPendingWrite: () => clearTimeout(writeTimer),
  };
}
