/** A shorter list has no filter field. */
export const MIN_FILTERABLE_COUNT = 8;

/** Removes case, Latin diacritics and apostrophes, which a phone keyboard makes slow or inconsistent to type. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "");
}

/** Returns the items whose name and `keywords` contain every word of `query`. */
export function filterByName<Item extends { name: string; keywords?: string }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const words = foldText(query).match(/\S+/g);
  if (words === null) return items;
  return items.filter(({ name, keywords = "" }) => {
    const foldedText = foldText(`${name} ${keywords}`);
    return words.every((word) => foldedText.includes(word));
  });
}
