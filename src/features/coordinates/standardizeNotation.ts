type Rewrite = [pattern: RegExp, replacement: string];

const GENERAL_REWRITES: Rewrite[] = [
  // Enclosing brackets and quotes, and the punctuation that ends a sentence.
  [/^[([{< ]+|[)\]}>.,; ]+$/g, ""],
  [/^"([^"]*)"$/, "$1"],
  // Latitude: 45.5, or "lng": -122.6
  [/"?\bLAT(?:ITUDE)?[".]? ?[:=]?/g, "LAT"],
  [/"?\b(?:LONGITUDE|LONG|LON|LNG)[".]? ?[:=]?/g, "LON"],
  // 40d 26m 46s, where S is a unit and not a hemisphere.
  [/(\d) ?D ?(\d+) ?M ?([\d.,]+)S/g, `$1°$2'$3"`],
  [/(\d) ?DEG(?:REES?)?/g, "$1°"],
  [/(\d) ?MIN(?:UTES?)?/g, "$1'"],
  [/(\d) ?SEC(?:ONDS?)?/g, '$1"'],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, "$1$2$3$4"],
  // Nautical charts put the unit before the fraction: 26'.767
  [/(\d)([°'"])(\.\d+)(?![\d'"])/g, "$1$3$2"],
];

/** These are unambiguous only where hemispheres, and not signs, give the direction. */
const HEMISPHERE_REWRITES: Rewrite[] = [
  // A list item: - 45.5N 122.6W
  [/^- /, ""],
  // 45.5N - 122.6W
  [/ - /g, ","],
  // 40-26-46N
  [/(\d)-(?=\d)/g, "$1 "],
  // NMEA: 4026.767,N,07958.933,W
  [/^(\d\d)(\d\d(?:\.\d+)?)[, ]?([NS])[,/ ]*(\d{3})(\d\d(?:\.\d+)?)[, ]?([EW])$/, "$1 $2$3 $4 $5$6"],
  // Aviation: 402646N0795856W
  [/^(\d\d)(\d\d)(\d\d(?:\.\d+)?)([NS])[,/ ]*(\d{3})(\d\d)(\d\d(?:\.\d+)?)([EW])$/, "$1 $2 $3$4 $5 $6 $7$8"],
];

function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** Rewrites words and specialist notations in `normalizedText` into the notation that `matchAngle` reads. */
export function standardizeNotation(normalizedText: string): string {
  const text = applyRewrites(normalizedText, GENERAL_REWRITES);
  const hasHemisphere = /(?:^|[^A-Z])[NSEW](?![A-Z])/.test(text);
  return hasHemisphere ? applyRewrites(text, HEMISPHERE_REWRITES) : text;
}
