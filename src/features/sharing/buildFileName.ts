import { MAX_NAME_LENGTH } from "@/features/locations/parseLocationName";

import type { SharedContent } from "./SharedContent";

/** Digits and the letters of most scripts. Excludes path separators, URI delimiters and emoji. */
const WORD_PATTERN = /[0-9a-z\u00c0-\u1fff\u3040-\ud7a3]+/g;

/** Returns "moonwake-2027-10-17.png" for one date, and "moonwake-river-2027-12-01-to-2027-12-31.pdf" for a range. */
export function buildFileName({ locationName, range, isRanked }: SharedContent, extension: string): string {
  const { startDate, endDate } = range;
  if (startDate === endDate) return `moonwake-${startDate}.${extension}`;
  // A grapheme cluster can have many code units, and file systems allow 255 bytes.
  const nameWords = locationName.slice(0, MAX_NAME_LENGTH).toLowerCase().match(WORD_PATTERN) ?? [];
  const words = ["moonwake", ...nameWords, ...(isRanked ? ["best-days"] : []), startDate, "to", endDate];
  return `${words.join("-")}.${extension}`;
}
