export const AXIS_LABEL = String.raw`\b(?:LAT|LATITUDE|LON|LONG|LNG|LONGITUDE)`;
const UNIT = "D|M|DEG(?:REES?)?|MIN(?:UTES?)?|SEC(?:ONDS?)?";
/** Includes words that the parser rejects, because discarding one would lose a sign. */
const DIRECTION = "[NSEWO]|[NS][EW]|NORTH|SOUTH|EAST|WEST|SUR|S[UÜ]D|SUL|ZUID|OESTE|OUEST|OVEST|MINUS|NEGATIVE";
const NOTATION_WORD_PATTERN = new RegExp(`^(?:${AXIS_LABEL}|${UNIT}|${DIRECTION})-?$`);

/** A word in an alphabetic script, with its apostrophe and a trailing hyphen. */
const WORD_PATTERN = /[A-Z\u00c0-\u024f\u0370-\u1fff]+(?:'[A-Z]+)?-?/g;
const LATITUDE_FIRST_HEADING_PATTERN = /\bLAT(?:ITUDE)?(?:\W+| AND )(?:LON|LONG|LNG|LONGITUDE)\b/g;
const BRACKET_PATTERN = /[()[\]{}<>]/g;
const CAPTION_COLON_PATTERN = new RegExp(String.raw`(?<!${AXIS_LABEL}\W?): `, "g");
/** The surrogate range covers emoji. */
const KNOWN_SYMBOL_PATTERN = /[@•±\ud800-\udfff]/g;
/** An unknown character directly before a digit is not matched, because it can be a sign. */
const OTHER_CHARACTER_PATTERN = /[^A-Z\d .,;:=°'"/|+-](?!\d)/g;
const OUTER_PUNCTUATION_PATTERN = /^(?:[ ,;:=°'"/|]|\.(?!\d))+|(?:[ .,;:=/|-]|\B['"])+$/g;

function replaceOrdinaryWord(word: string): string {
  if (NOTATION_WORD_PATTERN.test(word)) return word;
  // The space keeps the hyphen of "STAND-44.5" from being read as a minus sign.
  return word.endsWith("-") ? "\n- " : "\n";
}

/** Returns the fragments of `normalizedLine` that lie between its ordinary words, which are not coordinate notation. */
export function splitAtWords(normalizedLine: string): string[] {
  return normalizedLine
    .replace(LATITUDE_FIRST_HEADING_PATTERN, "\n")
    .replace(BRACKET_PATTERN, " ")
    .replace(CAPTION_COLON_PATTERN, "\n")
    .replace(WORD_PATTERN, replaceOrdinaryWord)
    .replace(KNOWN_SYMBOL_PATTERN, "\n")
    .replace(OTHER_CHARACTER_PATTERN, "\n")
    .split("\n")
    .map((fragment) => fragment.replace(OUTER_PUNCTUATION_PATTERN, ""));
}
