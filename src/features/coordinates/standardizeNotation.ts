import { normalizeNumericText } from "@/utils/normalizeNumericText";

/** An em dash, or an en dash after a word. `normalizeNumericText` would make either look like a minus sign. */
const PROSE_DASH_PATTERN = /[\u2014\u2015]|\u2013(?<=[a-z\u00c0-\u1fff]{2}[.)]? ?.)(?<!\blat(?:itude)? .)/gi;

const SPELLINGS: [pattern: RegExp, replacement: string][] = [
  // Quotation marks, which would be read as minutes or seconds: "lat": "45.5"
  [/(^|[^\w°'"])(["'])([^"']*)\2/g, "$1 $3 "],
  // Markdown's bold marks, which `normalizeNumericText` turns into degree signs: **Lat:**
  [/°°/g, " "],
  // A hemisphere in brackets: 45.5 (N)
  [/[([]°?([NSEW]|NORTH|SOUTH|EAST|WEST)[)\]]/g, " $1 "],
  // Units as letters or words: 40d 26m 46s, 40 deg 26 min 46 sec
  [/(\d) ?D ?(\d+) ?M ?([\d.,]+)S/g, `$1°$2'$3"`],
  [/(\d) ?DEG(?:REES?)?/g, "$1°"],
  [/(° ?[\d.,]+) ?MIN(?:UTES?)?/g, "$1'"],
  [/(' ?[\d.,]+) ?SEC(?:ONDS?)?/g, '$1"'],
  // Nautical charts put the unit before the fraction: 26'.767
  [/(\d)([°'"])(\.\d+)(?![\d'"])/g, "$1$3$2"],
  // Decimal minutes typed on a number pad: 40.26.767
  [/(^|[^\d.])(\d{1,3})\.([0-5]\d\.\d{3})'?(?!\.?\d)/g, "$1$2°$3'"],
];

/** A line that holds only a direction or a label, as in text copied from a table. */
const MARKER_LINE_PATTERN = /^(?:[NSEW]|NORTH|SOUTH|EAST|WEST|LAT(?:ITUDE)?|LONG?|LONGITUDE|LNG) ?[:.]?$/;

function standardizeLine(line: string): string {
  const normalizedLine = normalizeNumericText(line.replace(PROSE_DASH_PATTERN, " - "));
  return SPELLINGS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), normalizedLine);
}

/** Returns `text` in upper case with one spelling of each digit, sign and unit. */
export function standardizeNotation(text: string): string {
  const lines = text.split(/[\r\n]+/).map(standardizeLine);
  const markerLineIndexes = lines.flatMap((line, index) => (MARKER_LINE_PATTERN.test(line) ? [index] : []));
  if (markerLineIndexes.length !== 2) return lines.join("\n");
  // The two markers join the lines around them, where their angles are.
  const isJoined = (index: number): boolean =>
    markerLineIndexes.includes(index) || markerLineIndexes.includes(index + 1);
  return lines.map((line, index) => line + (isJoined(index) ? " " : "\n")).join("");
}
