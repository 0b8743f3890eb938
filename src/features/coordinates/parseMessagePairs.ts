import { normalizeNumericText } from "@/utils/normalizeNumericText";

import type { CoordinatesResult } from "./CoordinatesResult";
import { parseCoordinatePair } from "./parseCoordinatePair";
import { AXIS_LABEL, splitAtWords } from "./splitAtWords";

const AMBIGUOUS_CONTEXT: CoordinatesResult = { ok: false, errorCode: "ambiguousContext" };

/** A comma before only three digits can be a thousands separator. */
const PRECISE_ANGLE = String.raw`(?:\d\.\d{3}|\d,\d{4}|° ?\d+(?:[.,]\d+)?')`;
/** Two numbers that each have three decimals, or degrees and minutes, as prices and temperatures do not. */
const PRECISE_PAIR_PATTERN = new RegExp(`${PRECISE_ANGLE}.*${PRECISE_ANGLE}`);
/** Two decimal numbers with more than a space between them. */
const DECIMAL_PAIR_PATTERN = /\d[.,]\d+(?! \d)[^\d.]+\d+[.,]\d/;
/** Both hemispheres, and more digits than road names such as "51 N, 10 W" have. */
const HEMISPHERE_PAIR_PATTERN = /^(?=(?:\D*\d){6}).*[NS]\D*\d.*[EW]/;
const PAIR_PATTERNS = [PRECISE_PAIR_PATTERN, DECIMAL_PAIR_PATTERN, HEMISPHERE_PAIR_PATTERN];

/** WKT, GeoJSON, KML, or a heading such as "Lon/Lat". */
const LONGITUDE_FIRST_PATTERN =
  /\bPOINT ?\(-?[\d.]+ |["<]COORDINATES(?:>|"\W*\[)|\b(?:LON|LONG|LNG|LONGITUDE)(?:\W+| AND )LAT(?:ITUDE)?\b/;
const LINE_BREAK_BETWEEN_AXES_PATTERN = new RegExp(String.raw`(${AXIS_LABEL}\W*\d.*)\n+(?="?${AXIS_LABEL}\W*\d)`, "g");

function resemblesPair(fragment: string): boolean {
  return PAIR_PATTERNS.some((pattern) => pattern.test(fragment));
}

/** Beside ordinary words, two numbers are a position only if their precision or their notation shows it. */
function parseFragment(fragment: string, line: string): CoordinatesResult {
  const result = parseCoordinatePair(fragment);
  if (!result.ok) {
    const isSpecificError = result.errorCode.endsWith("OutOfRange") || result.errorCode === "ambiguousSign";
    return isSpecificError || fragment === line ? result : AMBIGUOUS_CONTEXT;
  }
  const hasNotation = /[A-Z°]/.test(fragment);
  const fillsLineAfterCaption = parseCoordinatePair(line.replace(/^.*: /, "")).ok;
  return hasNotation || fillsLineAfterCaption || PRECISE_PAIR_PATTERN.test(fragment) ? result : AMBIGUOUS_CONTEXT;
}

function parseLine(line: string): CoordinatesResult[] {
  return splitAtWords(line)
    .filter(resemblesPair)
    .map((fragment) => parseFragment(fragment, line));
}

/** Returns a result for everything in `message` that resembles a coordinate pair, including what cannot be read. */
export function parseMessagePairs(message: string): CoordinatesResult[] {
  const text = message
    .split(/[\r\n]+/)
    .map(normalizeNumericText)
    .join("\n");
  if (LONGITUDE_FIRST_PATTERN.test(text)) return [{ ok: false, errorCode: "longitudeFirst" }];

  const lines = text.replace(LINE_BREAK_BETWEEN_AXES_PATTERN, "$1 ").split("\n");
  const results = lines.flatMap(parseLine);
  // A word or a line break between two angles leaves them in separate fragments.
  const otherFragments = lines.flatMap(splitAtWords).filter((fragment) => !resemblesPair(fragment));
  return PRECISE_PAIR_PATTERN.test(otherFragments.join(" ")) ? [...results, AMBIGUOUS_CONTEXT] : results;
}
