import { normalizeNumericText } from "@/utils/normalizeNumericText";

/** An em dash, or an en dash after a word. `normalizeNumericText` would make either look like a minus sign. */
const PROSE_DASH_PATTERN = /[\u2014\u2015]|\u2013(?<=[a-z\u00c0-\u1fff]{2}[.)]? ?.)(?<!\blat(?:itude)? .)/gi;

const SPELLINGS: [pattern: RegExp, replacement: string][] = [
  // Quotation marks, which would be read as minutes or seconds: "lat": "45.5"
  [/(^|[^\w°'"])(["'])([^"']*)\2/g, "$1 $3 "],
  // A hemisphere in brackets: 45.5 (N)
  [/[([]°?([NSEW]|NORTH|SOUTH|EAST|WEST)[)\]]/g, " $1 "],
  // Units as letters or words: 40d 26m 46s, 40 deg 26 min 46 sec
  [/(\d) ?D ?(\d+) ?M ?([\d.,]+)S/g, `$1°$2'$3"`],
  [/(\d) ?DEG(?:REES?)?/g, "$1°"],
  [/(° ?[\d.,]+) ?MIN(?:UTES?)?/g, "$1'"],
  [/(' ?[\d.,]+) ?SEC(?:ONDS?)?/g, '$1"'],
  // Nautical charts put the unit before the fraction: 26'.767
  [/(\d)([°'"])(\.\d+)(?![\d'"])/g, "$1$3$2"],
];

function standardizeLine(line: string): string {
  const normalizedLine = normalizeNumericText(line.replace(PROSE_DASH_PATTERN, " - "));
  return SPELLINGS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), normalizedLine);
}

/** Returns `text` in upper case with one spelling of each digit, sign and unit. Line breaks are kept. */
export function standardizeNotation(text: string): string {
  return text.split(/[\r\n]+/).map(standardizeLine).join("\n");
}
