import type { Entry, Trip } from "./Trip";

/** Bounds the search for recent species, so that its time does not grow with the log. */
const RECENT_TRIP_COUNT = 30;

export type SpeciesCount = Pick<Entry, "species" | "count">;

/** Returns a key that is equal for names that differ only in case, spacing or the form of an apostrophe or accent. */
export function getSpeciesKey(species: string): string {
  return species.normalize("NFKC").toLowerCase().replace(/\s/g, "").replace(/[‘’]/g, "'");
}

/** Returns the total of each species, in the order and the spelling of its first occurrence in `counts`. */
export function sumBySpecies(counts: readonly SpeciesCount[]): SpeciesCount[] {
  const totalsByKey = new Map<string, SpeciesCount>();
  for (const { species, count } of counts) {
    const key = getSpeciesKey(species);
    const total = totalsByKey.get(key) ?? { species, count: 0 };
    total.count += count;
    totalsByKey.set(key, total);
  }
  return [...totalsByKey.values()];
}

/** Returns the total of each species, largest first. */
export function rankSpecies(counts: readonly SpeciesCount[]): SpeciesCount[] {
  return sumBySpecies(counts).sort((first, second) => second.count - first.count);
}

/** Returns each species of the latest trips once, most recently logged first. `trips` must be newest first. */
export function listRecentSpecies(trips: readonly Trip[]): string[] {
  const recentTrips = trips.filter(({ entries }) => entries.length > 0).slice(0, RECENT_TRIP_COUNT);
  return sumBySpecies(recentTrips.flatMap(({ entries }) => [...entries].reverse())).map(({ species }) => species);
}
