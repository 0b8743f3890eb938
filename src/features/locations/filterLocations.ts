import type { Location } from "./Location";

/** A shorter list has no filter field. */
export const MIN_FILTERABLE_COUNT = 8;

/** Removes case, Latin diacritics and apostrophes, which a phone keyboard makes slow or inconsistent to type. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "");
}

/** Returns the locations whose name contains every word of `query`. */
export function filterLocations(locations: readonly Location[], query: string): readonly Location[] {
  const words = foldText(query).match(/\S+/g);
  if (words === null) return locations;
  return locations.filter(({ name }) => {
    const foldedName = foldText(name);
    return words.every((word) => foldedName.includes(word));
  });
}
