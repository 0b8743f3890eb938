import { normalizeNumericText } from "@/utils/normalizeNumericText";

import { applySign, AXES, type Axis } from "./axes";
import { computeMagnitude } from "./computeMagnitude";
import type { CoordinatesErrorCode, CoordinatesResult } from "./CoordinatesResult";
import { type AngleMatch, matchAngle } from "./matchAngle";
import { standardizeNotation } from "./standardizeNotation";

type AnglePair = [AngleMatch, AngleMatch];
type AngleResult = { ok: true; angleDeg: number } | { ok: false; errorCode: CoordinatesErrorCode };

/** In "45,5,12" either comma can be the decimal one. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?\d+,\d+,\d+$/;
/** In "45.5 - 122.6" and "45.5-122.6" the dash can be a separator or a sign. */
const AMBIGUOUS_DASH_PATTERN = /^[^A-Z]*[\d°'"](?:-| - )[^A-Z]*$/;
/** In "- 45.5, 122.6" and "LAT - 45.5" the dash can be punctuation or a sign. */
const AMBIGUOUS_SIGN_PATTERN = /^\D*- \d/;
/** O is east in German and Dutch, and west in French, Spanish, Italian and Portuguese. */
const AMBIGUOUS_HEMISPHERE_PATTERN = /[\d°'"] ?O$|\bO ?\d/;

/** A comma between digits is a decimal comma unless the text has a decimal point. */
export function replaceDecimalCommas(text: string): string {
  return /\.\d/.test(text) ? text : text.replace(/(\d),(\d+)/g, "$1.$2");
}

/** Returns every way to read `text` as two angles, by splitting it after each token. */
function findAnglePairs(text: string): AnglePair[] {
  const pairs: AnglePair[] = [];
  for (const token of text.matchAll(/[\d.]+|[°'"NSEW]/g)) {
    const splitIndex = token.index + token[0].length;
    const first = matchAngle(text.slice(0, splitIndex));
    const second = first && matchAngle(text.slice(splitIndex).replace(/^ ?[,;/|]/, ""));
    if (first && second) pairs.push([first, second]);
  }
  return pairs;
}

export function computeAngle(match: AngleMatch, axis: Axis): AngleResult {
  const { namedAxes, sign, hemisphere } = match;
  const { positive, negative } = AXES[axis];
  if (namedAxes.some((namedAxis) => namedAxis !== axis)) return { ok: false, errorCode: "axisConflict" };

  const isNegative = sign === "-" || hemisphere === negative;
  const isPositive = sign === "+" || hemisphere === positive;
  if (isNegative && isPositive) return { ok: false, errorCode: "signConflict" };

  const result = computeMagnitude(match, axis);
  return result.ok ? { ok: true, angleDeg: applySign(result.magnitudeDeg, isNegative) } : result;
}

function computeCoordinates([first, second]: AnglePair): CoordinatesResult {
  if ((first.hemisphere === undefined) !== (second.hemisphere === undefined)) {
    return { ok: false, errorCode: "hemisphereMissing" };
  }
  if ((first.namedAxes.length === 0) !== (second.namedAxes.length === 0))
    return { ok: false, errorCode: "axisConflict" };
  const isLongitudeFirst = first.namedAxes.includes("lon");
  const latitude = computeAngle(isLongitudeFirst ? second : first, "lat");
  if (!latitude.ok) return latitude;
  const longitude = computeAngle(isLongitudeFirst ? first : second, "lon");
  if (!longitude.ok) return longitude;
  return { ok: true, lat: latitude.angleDeg, lon: longitude.angleDeg };
}

/** "12 45.5 -122.6" is more likely a row number and a pair than 12°45.5' and -122.6°. */
function hasUnmarkedExtraComponent([first, second]: AnglePair, text: string): boolean {
  const hasExtraMinutes = (first.minutes === undefined) !== (second.minutes === undefined);
  const hasExtraSeconds = (first.seconds === undefined) !== (second.seconds === undefined);
  return (hasExtraMinutes && !text.includes("'")) || (hasExtraSeconds && !text.includes('"'));
}

/** Parses text that holds two angles and nothing else. Latitude is first unless labels or hemispheres say otherwise. */
export function parseCoordinatePair(pairText: string): CoordinatesResult {
  const standardText = standardizeNotation(normalizeNumericText(pairText));
  if (AMBIGUOUS_HEMISPHERE_PATTERN.test(standardText)) return { ok: false, errorCode: "hemisphereAmbiguous" };
  if (AMBIGUOUS_COMMA_PATTERN.test(standardText) || AMBIGUOUS_DASH_PATTERN.test(standardText)) {
    return { ok: false, errorCode: "ambiguousSeparator" };
  }

  const text = replaceDecimalCommas(standardText);
  const singleAngle = matchAngle(text);
  if (singleAngle !== null && computeMagnitude(singleAngle, "lon").ok) return { ok: false, errorCode: "singleAngle" };

  const [pair, ...otherPairs] = findAnglePairs(text);
  if (pair === undefined) return { ok: false, errorCode: "unrecognizedFormat" };
  if (AMBIGUOUS_SIGN_PATTERN.test(text)) return { ok: false, errorCode: "ambiguousSign" };
  if (otherPairs.length > 0 || hasUnmarkedExtraComponent(pair, text)) {
    return { ok: false, errorCode: "ambiguousSeparator" };
  }
  return computeCoordinates(pair);
}
