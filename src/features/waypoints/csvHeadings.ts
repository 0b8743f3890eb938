import { type Axis, AXIS_NAMES, type Hemisphere } from "@/features/coordinates/axes";

// Every pattern applies to the output of `normalizeHeading`.
const AXIS_PATTERNS: Record<Axis, RegExp> = {
  lat: /\b(?:dd|dec|decimal|gps)?(?:lat(?:dd|dd?m|dms|dec|deg)?|latt?itud(?:e|ine)?|breite(?:ngrad)?|breedtegraad|breddegrad)\b/,
  lon: /\b(?:dd|dec|decimal|gps)?(?:(?:long?|lng)(?:dd|dd?m|dms|dec|deg)?|longt?itud(?:e|ine)?|lae?nge(?:ngrad)?|lengtegraad|lengdegrad)\b/,
};
export const DIRECTION_HEADING_PATTERNS: Record<Axis, RegExp> = {
  lat: /^(?:n|s|north|south)$/,
  lon: /^(?:e|w|east|west)$/,
};
export const HEMISPHERE_HEADING_PATTERN = /^(?:n ?s|e ?w|w ?e|hem|hemi|hemisphere)$/;
/** A merged heading cell is saved as a heading followed by empty ones. */
export const SUBUNIT_HEADING_PATTERN = /^(?:l\w+ )?(?:m|mm|min|mins|minutes?|ss|sec|secs|seconds?|dir|direction)$|^$/;
const HEMISPHERE_PATTERNS: Record<Axis, [Hemisphere, RegExp][]> = {
  lat: [
    ["N", /\b(?:n|north|nord|norte)\b/],
    ["S", /\b(?:s|south|sud|sur|sul|zuid)\b/],
  ],
  lon: [
    ["E", /\b(?:e|east|ost|este)\b/],
    ["W", /\b(?:w|west|ouest|oeste|ovest)\b/],
  ],
};
/** These lists are in order of preference. */
export const PAIR_PATTERNS = [
  /\blat(?:itude)? ?(?:and )?(?:lon|lng)|\b(?:long?|lng|longitude) ?(?:and )?lat/,
  /^(?:gps |map )?(?:co ?ordinates?|coords?|position|koordinaten|coordonnees|coordenadas|wkt|geometry)\b/,
  /^gps(?: numbers?| location)?$|^location$/,
  /\b(?:link|url)$/,
];
const NAME_WORD_PATTERN = /name\b|\b(?:nom|nombre|nome|naam|navn|namn|bezeichnung)\b/;
export const NAME_PATTERNS = [
  /^(?:(?:waypoint|wpt|place|spot|site|mark|location) ?)?name$/,
  /^(?:title|label|waypoint|wpt|place|spot|site|mark|reef|wreck|attractor|stand|blind)$/,
  NAME_WORD_PATTERN,
  /^(?:location|ident)$/,
];
export const DESCRIPTION_PATTERN = /^(?:desc|description|comments?|notes?)$/;

/** Returns lower-case words without diacritics: "Lon_W" and "lonW" become "lon w". The sign in "(-W)" becomes a word. */
export function normalizeHeading(cell: string): string {
  return cell
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|['’]s\b/g, "")
    .replace(/[([=] ?[-−]|[-−] ?[)\]=]/g, " minus ")
    .replace(/[^a-z\u0370-\u1fff\u3040-\ud7ff]+/g, " ")
    .trim();
}

/** Neither "N/S", "west negative" nor the seconds of "D M S" names the hemisphere of a column. */
export function findHemisphere(heading: string, axis: Axis): Hemisphere | null {
  if (/\b(?:neg|negative|minus)\b/.test(heading)) return null;
  const words = heading.replace(/\bd+ ?m+(?: ?[ms])*\b/, "");
  const [match, otherMatch] = HEMISPHERE_PATTERNS[axis].filter(([, pattern]) => pattern.test(words));
  return match !== undefined && otherMatch === undefined ? match[0] : null;
}

export function isAxisHeading(heading: string, axis: Axis): boolean {
  const otherAxisPattern = AXIS_PATTERNS[axis === "lat" ? "lon" : "lat"];
  return AXIS_PATTERNS[axis].test(heading) && !otherAxisPattern.test(heading) && !NAME_WORD_PATTERN.test(heading);
}

export function hasAxisHeadings(row: readonly string[]): boolean {
  const headings = row.map(normalizeHeading);
  return AXIS_NAMES.every((axis) => headings.some((heading) => isAxisHeading(heading, axis)));
}
