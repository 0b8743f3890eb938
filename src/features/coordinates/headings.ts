import type { CoordinatesErrorCode } from "./CoordinatesResult";
import { getNumericTokens, type Run } from "./splitIntoRuns";
import { canNegate, isMarker, type Token } from "./Token";

/** What a text declares about its numbers, apart from the numbers themselves. */
export type Headings = { isLongitudeFirst: boolean; namesSouthOrWest: boolean };

const LONGITUDE_FIRST_PATTERNS = [
  // Lon/Lat, LngLat(, Longitude (E) and latitude (N)
  /(?:LONGITUDE|LONG?|LNG)(?:[\W_]|\b(?:AND|E|W|EAST|WEST|DEG|DEGREES)\b){0,12}LAT(?:ITUDE)?\b/,
  // X, Y
  /\bX\W{0,3}Y\b/,
  // WKT and geometry constructors, but not "Rocky Point (44.5, -89.5)"
  /\b(?:MULTI)?POINT(?:\(|(?: ?Z)? ?\(\(? ?-?[\d.]+ )/,
  // GeoJSON and KML
  /\bCOORDINATES(?:>|\W{1,4}\[)/,
  // An array that would otherwise start with an Antarctic latitude
  /\[ ?-[6-8]\d\./,
];

/** A hemisphere heading is south or west next to another marker, as in "Lat (N), Long (W)" and "N/W". */
export function findHeadings(standardText: string, tokens: readonly Token[]): Headings {
  const terms = tokens.filter((token) => isMarker(token) || token.kind === "number" || isOrdinaryWord(token));
  return {
    isLongitudeFirst: LONGITUDE_FIRST_PATTERNS.some((pattern) => pattern.test(standardText)),
    namesSouthOrWest: terms.some(
      (term, index) => canNegate(term) && (isMarker(terms[index - 1]) || isMarker(terms[index + 1])),
    ),
  };
}

function isOrdinaryWord({ kind, text }: Token): boolean {
  return kind === "word" && !["AND", "IN", "IS", "DEG", "DEGREES", "_"].includes(text);
}

/** Returns an error if `headings` contradict the default reading of a `run` that has no markers of its own. */
export function getHeadingError(headings: Headings, run: Run): CoordinatesErrorCode | null {
  const tokens = getNumericTokens(run);
  if (headings.isLongitudeFirst && !tokens.some(isMarker)) return "longitudeFirst";
  const isUnsigned = !tokens.some(({ kind }) => kind === "sign" || kind === "direction");
  return headings.namesSouthOrWest && isUnsigned ? "hemisphereInHeading" : null;
}
