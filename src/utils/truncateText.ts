import { splitGraphemes } from "unicode-segmenter/grapheme";

/** Bounds the text that is segmented. The longest emoji has 15 code units. */
const MAX_GRAPHEME_LENGTH = 16;

function listLeadingGraphemes(text: string, maxCount: number): string[] {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxCount) break;
    graphemes.push(grapheme);
  }
  return graphemes;
}

/** Returns at most `maxGraphemeCount` (3 or more) grapheme clusters, with an ellipsis before the last third if `text` has more. */
export function truncateMiddle(text: string, maxGraphemeCount: number): string {
  const leadingGraphemes = listLeadingGraphemes(text, maxGraphemeCount + 1);
  if (leadingGraphemes.length <= maxGraphemeCount) return text;
  const suffixCount = Math.floor(maxGraphemeCount / 3);
  const prefix = leadingGraphemes.slice(0, maxGraphemeCount - suffixCount - 1).join("");
  const suffix = [...splitGraphemes(text.slice(-suffixCount * MAX_GRAPHEME_LENGTH))].slice(-suffixCount).join("");
  return `${prefix}…${suffix}`;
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
