import { AXIS_NAMES } from "./axes";
import { computeAngle, namesAxis } from "./computeAngle";
import type { CoordinatesErrorCode, CoordinatesResult } from "./CoordinatesResult";
import { type AngleMatch, matchAngle } from "./matchAngle";
import { findNumericRange, getNumericTokens, type Run } from "./splitIntoRuns";
import { AXIS_BY_LABEL, canNegate, isMarker, type Token } from "./Token";

/** More than two labelled DMS angles with a heading need. The limit bounds the work for each run. */
const MAX_RUN_TOKEN_COUNT = 40;

/** The tokens of a run from `startIndex` to before `endIndex`, read as two angles. The first ends at `splitIndex`. */
type Reading = { first: AngleMatch; second: AngleMatch; startIndex: number; splitIndex: number; endIndex: number };

/** Returns every reading that uses all the numbers, with and without the markers before and after them. */
function listReadings(tokens: readonly Token[]): Reading[] {
  const range = findNumericRange(tokens);
  const markerIndexes = tokens.flatMap((token, index) => (isMarker(token) ? [index] : []));
  const leadingIndexes = markerIndexes.filter((index) => index < range.startIndex).slice(-2);
  const trailingIndexes = markerIndexes.filter((index) => index >= range.endIndex).slice(0, 2);

  const readings: Reading[] = [];
  for (const startIndex of [range.startIndex, ...leadingIndexes]) {
    for (let splitIndex = startIndex + 1; splitIndex < range.endIndex; splitIndex += 1) {
      const first = matchAngle(tokens.slice(startIndex, splitIndex));
      if (first === null) continue;
      const secondIndex = tokens[splitIndex]?.kind === "separator" ? splitIndex + 1 : splitIndex;
      for (const endIndex of [range.endIndex, ...trailingIndexes.map((index) => index + 1)]) {
        const second = matchAngle(tokens.slice(secondIndex, endIndex));
        if (second !== null) readings.push({ first, second, startIndex, splitIndex, endIndex });
      }
    }
  }
  return readings;
}

function isLetter(direction: Token): boolean {
  return direction.text.length === 1;
}

/** Directions count only if both angles have one on the same side, both as letters or both as words. */
function hasMatchingDirections({ first, second }: Reading): boolean {
  if (first.direction === undefined || second.direction === undefined) return first.direction === second.direction;
  return (
    first.isDirectionLeading === second.isDirectionLeading && isLetter(first.direction) === isLetter(second.direction)
  );
}

/** Labels count only if both angles have one on the same side, and they name different axes. */
function hasMatchingLabels({ first, second }: Reading): boolean {
  if (first.label === undefined || second.label === undefined) return first.label === second.label;
  const hasBothAxes = AXIS_BY_LABEL[first.label.text] !== AXIS_BY_LABEL[second.label.text];
  return first.isLabelLeading === second.isLabelLeading && hasBothAxes;
}

/** Returns an error if a marker that `reading` omits could be meant for it. Any other omitted marker is prose. */
function getOmittedMarkerError(reading: Reading, run: Run): CoordinatesErrorCode | null {
  const { first, second, startIndex, endIndex } = reading;
  if (first.direction !== undefined) return null;
  const isSigned = first.sign !== undefined || second.sign !== undefined;

  function canApply(token: Token | undefined, angle: AngleMatch, isBesideWord: boolean): boolean {
    if (token?.kind !== "direction") return false;
    if (!isBesideWord) return true;
    return isLetter(token) ? angle.sign === undefined : canNegate(token) && !isSigned;
  }

  if (canApply(run.tokens[startIndex - 1], first, run.followsWord)) return "hemisphereMissing";
  const isSeparated = run.tokens[endIndex]?.kind === "separator";
  const nextToken = run.tokens[isSeparated ? endIndex + 1 : endIndex];
  if (canApply(nextToken, second, run.precedesWord || isSeparated)) return "hemisphereMissing";
  const firstLabel = run.tokens.slice(0, startIndex).find(({ kind }) => kind === "label");
  const followsLongitudeLabel = firstLabel !== undefined && AXIS_BY_LABEL[firstLabel.text] === "lon";
  return followsLongitudeLabel && first.label === undefined ? "axisConflict" : null;
}

function hasDecimalComma({ components }: AngleMatch): boolean {
  return components.some((text) => text.includes(","));
}

/** Returns an error if a dash, a comma or a number in `reading` has a second plausible meaning. */
function getAmbiguityError({ first, second, splitIndex }: Reading, { tokens }: Run): CoordinatesErrorCode | null {
  const [separator, next] = [tokens[splitIndex], tokens[splitIndex + 1]];
  // "- 45.5, 122.6" can be a list item.
  if (first.sign?.kind === "dash") return "ambiguousSign";
  // In "45.5 - 122.6" the dash can be the separator.
  if (second.sign?.kind === "dash" && second.sign === separator) return "ambiguousSeparator";
  // In "45,5,12" either comma can be the decimal one.
  const isCommaBetweenDigits = separator?.text === "," && next?.kind === "number" && next.isAttached;
  if (isCommaBetweenDigits && hasDecimalComma(first) !== hasDecimalComma(second)) return "ambiguousSeparator";
  // "12 45.5 -122.6" can start with a row number.
  const longerAngle = first.components.length > second.components.length ? first : second;
  return first.components.length === second.components.length || longerAngle.endsWithUnit ? null : "ambiguousSeparator";
}

function computePosition({ first, second }: Reading): CoordinatesResult {
  const isLongitudeFirst = namesAxis(first, "lon");
  const lat = computeAngle(isLongitudeFirst ? second : first, "lat");
  if (!lat.ok) return lat;
  const lon = computeAngle(isLongitudeFirst ? first : second, "lon");
  if (!lon.ok) return lon;
  const unsignedAxes = AXIS_NAMES.filter((axis) => (axis === "lat" ? lat : lon).isUnsigned);
  return { ok: true, lat: lat.angleDeg, lon: lon.angleDeg, unsignedAxes, isViewCenter: false };
}

function isSingleAngle(run: Run): boolean {
  const match = matchAngle(getNumericTokens(run));
  return match !== null && computeAngle(match, "lon").ok;
}

/** Returns the position in `run` if its numbers can be read as two angles in exactly one way. */
export function parseRun(run: Run): CoordinatesResult {
  if (run.tokens.length > MAX_RUN_TOKEN_COUNT) return { ok: false, errorCode: "unrecognizedFormat" };
  if (isSingleAngle(run)) return { ok: false, errorCode: "singleAngle" };

  const readings = listReadings(run.tokens);
  if (readings.length === 0) return { ok: false, errorCode: "unrecognizedFormat" };
  if (!readings.some(hasMatchingDirections)) return { ok: false, errorCode: "hemisphereMissing" };
  const [reading, otherReading] = readings.filter(hasMatchingDirections).filter(hasMatchingLabels);
  if (reading === undefined) return { ok: false, errorCode: "axisConflict" };
  if (otherReading !== undefined) return { ok: false, errorCode: "ambiguousSeparator" };

  const errorCode = getAmbiguityError(reading, run) ?? getOmittedMarkerError(reading, run);
  return errorCode === null ? computePosition(reading) : { ok: false, errorCode };
}
