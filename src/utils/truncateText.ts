import { splitGraphemes } from "unicode-segmenter/grapheme";

/** Returns at most `maxGraphemeCount` grapheme clusters. The last is an ellipsis if `text` has more. */
export function truncateToGraphemes(text: string, maxGraphemeCount: number): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxGraphemeCount) return `${graphemes.slice(0, -1).join("").trimEnd()}…`;
    graphemes.push(grapheme);
  }
  return text;
}

/** Returns the whole grapheme clusters that fit `maxCodeUnitCount`, and an ellipsis after them if `text` has more. */
export function truncateToCodeUnits(text: string, maxCodeUnitCount: number): string {
  let prefix = "";
  for (const grapheme of splitGraphemes(text)) {
    if (prefix.length + grapheme.length > maxCodeUnitCount) return `${prefix}…`;
    prefix += grapheme;
  }
  return text;
}
