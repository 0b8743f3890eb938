import type { Coordinates } from "@/features/coordinates/Coordinates";
import { sortByDistance } from "@/features/coordinates/sortByDistance";
import type { Location } from "@/features/locations/Location";
import { MAX_NAME_LENGTH } from "@/features/locations/parseLocationName";
import type { Settings } from "@/features/settings/Settings";
import { foldText } from "@/utils/filterByName";

/** Pads each number, so that "Stand 2" precedes "Stand 10". */
function getNameKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(MAX_NAME_LENGTH, "0"));
}

/** Compares precomputed keys, because each `Intl.Collator` comparison on Hermes is a call into the platform. */
function sortByName(locations: readonly Location[]): Location[] {
  return locations
    .map((location, index) => ({ location, index, key: getNameKey(location.name) }))
    .sort((first, second) => {
      if (first.key === second.key) return first.index - second.index;
      return first.key < second.key ? -1 : 1;
    })
    .map(({ location }) => location);
}

/** `locations` must be in order of creation. Distances are measured from `origin`. */
export function sortLocations(
  locations: readonly Location[],
  sortKey: Settings["locationSortKey"],
  origin: Coordinates | null,
): readonly Location[] {
  if (sortKey === "name") return sortByName(locations);
  return sortKey === "distance" && origin !== null ? sortByDistance(locations, origin) : locations;
}
