/** The code of the digit zero in the Arabic, Persian, Devanagari and Bengali scripts, which number pads can produce. */
const ZERO_DIGIT_CODES = [0x660, 0x6f0, 0x966, 0x9e6];
const FULL_WIDTH_OFFSET = 0xfee0;

function convertToAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_DIGIT_CODES.find((candidate) => code >= candidate && code <= candidate + 9);
  return zeroCode === undefined ? character : String(code - zeroCode);
}

/** Returns `text` in upper case on one line, with a single form of each digit, sign and unit symbol. */
export function normalizeNumericText(text: string): string {
  return text
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "")
    .replace(/[\uff01-\uff5e]/g, (character) => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[\u0660-\u09ef]/g, convertToAsciiDigit)
    .replace(/\u066b/g, ".")
    .replace(/[\u060c\u3001]/g, ",")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[º˚⁰*]/g, "°")
    .replace(/[′’‘ʹʼ´`]/g, "'")
    .replace(/[″”“ʺ]|''/g, '"')
    .replace(/\s+/g, " ")
    .trim()
    .toUpperCase();
}
