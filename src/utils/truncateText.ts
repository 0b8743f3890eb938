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
