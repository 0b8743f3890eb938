import * as v from "valibot";

import { areCoordinatesEqual, type Coordinates } from "@/features/coordinates/Coordinates";
import type { Services } from "@/services/Services";
import { decodeRecord, encodeRecord } from "@/storage/recordFormat";
import type { CalendarDate } from "@/utils/calendarDate";

import type { SolunarDay, SolunarLocation } from "./SolunarDay";
import { solunarDaySchema } from "./solunarDaySchema";

const STORAGE_KEY = "moonwake/cache/solunar";
/** Increment this with any change to the results of `computeSolunarDay`; it invalidates the stored entries. */
const ALGORITHM_VERSION = 2;
const MAX_ENTRY_COUNT = 60;
const WRITE_DELAY_MS = 2000;

const entrySchema = v.object({ lat: v.number(), lon: v.number(), timeZone: v.string(), day: solunarDaySchema });

const CACHE_FORMAT = { schema: v.array(entrySchema), firstVersion: ALGORITHM_VERSION, migrations: [] };

type CacheEntry = v.InferOutput<typeof entrySchema>;

export type SolunarCache = {
  loadEntries(): Promise<void>;
  findDay(location: SolunarLocation, date: CalendarDate): SolunarDay | null;
  /** Schedules a write, unless `day` is already cached. */
  addDay(location: SolunarLocation, day: SolunarDay): void;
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
      storage.setItem(STORAGE_KEY, encodeRecord(CACHE_FORMAT, entries)).catch(reportError);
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
    async loadEntries() {
      const record = decodeRecord(CACHE_FORMAT, (await storage.getItem(STORAGE_KEY)) ?? "");
      if (record.status !== "valid") return;
      const absentEntries = record.data.filter(
        ({ day, ...location }) => findEntry({ ...location, id: day.locationId }, day.date) === undefined,
      );
      entries = [...absentEntries, ...entries].slice(-MAX_ENTRY_COUNT);
      dropObsoleteEntries();
    },
    findDay: (location, date) => findEntry(location, date)?.day ?? null,
    addDay(location, day) {
      if (findEntry(location, day.date) !== undefined) return;
      replaceEntries([...entries, { lat: location.lat, lon: location.lon, timeZone: location.timeZone, day }]);
    },
    dropObsoleteEntries,
    cancelPendingWrite: () => clearTimeout(writeTimer),
  };
}
