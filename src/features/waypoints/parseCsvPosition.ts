import { applySign, AXES, type Axis, AXIS_NAMES } from "@/features/coordinates/axes";
import type { AngleResult } from "@/features/coordinates/computeAngle";
import type { CoordinatesErrorCode } from "@/features/coordinates/CoordinatesResult";
import { parseAngle } from "@/features/coordinates/parseAngle";
import { parseCoordinates } from "@/features/coordinates/parseCoordinates";
import { roundAngle, STORED_DECIMAL_COUNT } from "@/features/coordinates/roundCoordinatesForStorage";

import type { AngleLayout, CsvHeader, PairColumn } from "./parseCsvHeader";
import { getCell } from "./parseCsvRows";
import { parseDecimal, parseDecimalPosition } from "./parseDecimalPosition";
import type { PositionResult, WaypointErrorCode } from "./Waypoint";

const MAX_ANGLE_TEXT_LENGTH = 100;
/** Covers the rounding between two notations of one angle. */
const SAME_ANGLE_TOLERANCE_DEG = 0.001;

const HEMISPHERE_CELL_PATTERN = /^(?:[NSEW]|north|south|east|west)$/i;
const TEXT_MARKER_PATTERN = /^'/;
/** A spreadsheet's "(122.6)" or "122.6-". */
const ACCOUNTING_NEGATIVE_PATTERN = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;
const WHOLE_DEGREES_PATTERN = /^\D*\d+\D*$/;
/** An NMEA angle such as 4530.000, which `parseAngle` reads only with its hemisphere. */
const PACKED_ANGLE_PATTERN = /^\d{4}[\d.]*$/;
/** In a cell that holds one angle, as in "45-30.000", a dash between digits cannot be a sign. */
const COMPONENT_DASH_PATTERN = /(\d)-(?=\d)/g;
const WKT_POINT_PATTERN = /^(?:MULTI)?POINT ?Z?M? ?\(\(? ?([^\s,]+) ([^\s,)]+)(?: [^\s,)]+){0,2} ?\)\)?$/i;
const DECIMAL_PAIR_PATTERN = /^[([]?([-+\d.]+)[,; ]+([-+\d.]+)[)\]]?$/;

function convertErrorCode(errorCode: CoordinatesErrorCode): WaypointErrorCode {
  if (errorCode === "emptyText") return "coordinatesMissing";
  if (errorCode === "multiplePositions") return "coordinatesConflict";
  return errorCode.endsWith("OutOfRange") ? "coordinatesOutOfRange" : "coordinatesUnreadable";
}

function combineAngles(lat: AngleResult, lon: AngleResult): PositionResult {
  if (!lat.ok) return { ok: false, errorCode: convertErrorCode(lat.errorCode) };
  if (!lon.ok) return { ok: false, errorCode: convertErrorCode(lon.errorCode) };
  const angles = { lat, lon };
  const unsignedAxes = AXIS_NAMES.filter((axis) => angles[axis].isUnsigned);
  return { ok: true, lat: lat.angleDeg, lon: lon.angleDeg, unsignedAxes };
}

/** The angle's own sign or hemisphere takes precedence over `hemisphere`. */
function applyHemisphere(angle: AngleResult, axis: Axis, hemisphere: string | null): AngleResult {
  if (!angle.ok || !angle.isUnsigned || hemisphere === null) return angle;
  return { ok: true, angleDeg: applySign(angle.angleDeg, hemisphere === AXES[axis].negative), isUnsigned: false };
}

/** A plain number bypasses `parseAngle`, which is several times slower. */
function parseAngleCell(cell: string, axis: Axis): AngleResult {
  if (cell.length > MAX_ANGLE_TEXT_LENGTH) return { ok: false, errorCode: "textTooLong" };
  const text = cell.replace(TEXT_MARKER_PATTERN, "").replace(ACCOUNTING_NEGATIVE_PATTERN, "-$1$2");
  const value = parseDecimal(text);
  if (value === null) return parseAngle(text.replace(COMPONENT_DASH_PATTERN, "$1 "), axis);
  if (Math.abs(value) > AXES[axis].maxDeg)
    return { ok: false, errorCode: axis === "lat" ? "latitudeOutOfRange" : "longitudeOutOfRange" };
  return {
    ok: true,
    angleDeg: roundAngle(value, STORED_DECIMAL_COUNT),
    isUnsigned: value > 0 && !text.startsWith("+"),
  };
}

function getAngleText(row: readonly string[], index: number, subunitColumnCount: number): string {
  const cell = getCell(row, index);
  if (subunitColumnCount === 0 || !/\d/.test(cell)) return cell;
  const canHaveMinutes = WHOLE_DEGREES_PATTERN.test(cell);
  const subunitCells = row
    .slice(index + 1, index + 1 + subunitColumnCount)
    .filter((text) => canHaveMinutes || HEMISPHERE_CELL_PATTERN.test(text.trim()));
  return [cell, ...subunitCells].join(" ").trim();
}

/** A list can give an angle in several notations. The readable ones must then agree. */
function parseAxisColumns(row: readonly string[], layout: AngleLayout, axis: Axis): AngleResult {
  const cells = layout[axis].map(({ index, hemisphere }) => {
    const text = getAngleText(row, index, layout.subunitColumnCount);
    return { text, hemisphere, isHemisphere: HEMISPHERE_CELL_PATTERN.test(text) };
  });
  const rowHemisphere = cells
    .filter(({ isHemisphere }) => isHemisphere)
    .map(({ text }) => text.charAt(0).toUpperCase())
    .find((letter) => letter === AXES[axis].positive || letter === AXES[axis].negative);
  const results = cells
    .filter(({ text, isHemisphere }) => text !== "" && !isHemisphere)
    .map(({ text, hemisphere }) => {
      const angleText = rowHemisphere !== undefined && PACKED_ANGLE_PATTERN.test(text) ? text + rowHemisphere : text;
      return applyHemisphere(parseAngleCell(angleText, axis), axis, rowHemisphere ?? hemisphere);
    });

  const angles = results.filter((result) => result.ok);
  const angle = angles.find(({ isUnsigned }) => !isUnsigned) ?? angles[0];
  if (angle === undefined) return results[0] ?? { ok: false, errorCode: "emptyText" };
  const hasConflict = angles.some(({ angleDeg, isUnsigned }) => {
    const expectedDeg = isUnsigned ? Math.abs(angle.angleDeg) : angle.angleDeg;
    return Math.abs(angleDeg - expectedDeg) > SAME_ANGLE_TOLERANCE_DEG;
  });
  return hasConflict ? { ok: false, errorCode: "multiplePositions" } : angle;
}

function parsePairText(text: string, isLongitudeFirst: boolean): Record<Axis, AngleResult> {
  if (isLongitudeFirst) {
    const [, lonText, latText] = DECIMAL_PAIR_PATTERN.exec(text) ?? [];
    if (lonText && latText) return { lat: parseAngleCell(latText, "lat"), lon: parseAngleCell(lonText, "lon") };
  }
  // The heading makes the parser reject a pair that it would otherwise read as latitude first.
  const pair = parseCoordinates(isLongitudeFirst && text !== "" ? `Lon/Lat\n${text}` : text);
  if (!pair.ok) return { lat: pair, lon: pair };
  return {
    lat: { ok: true, angleDeg: pair.lat, isUnsigned: pair.unsignedAxes.includes("lat") },
    lon: { ok: true, angleDeg: pair.lon, isUnsigned: pair.unsignedAxes.includes("lon") },
  };
}

function parsePairColumn(row: readonly string[], { index, isLongitudeFirst, hemispheres }: PairColumn): PositionResult {
  const text = getCell(row, index);
  const wktMatch = WKT_POINT_PATTERN.exec(text);
  if (wktMatch !== null) return parseDecimalPosition(wktMatch[2], wktMatch[1]);
  const { lat, lon } = parsePairText(text, isLongitudeFirst);
  return combineAngles(applyHemisphere(lat, "lat", hemispheres.lat), applyHemisphere(lon, "lon", hemispheres.lon));
}

function parsePairColumns(row: readonly string[], columns: PairColumn[]): PositionResult {
  const results = columns.map((column) => parsePairColumn(row, column));
  const [position, ...otherPositions] = results.filter((result) => result.ok);
  if (position === undefined) return results[0] ?? { ok: false, errorCode: "coordinatesMissing" };
  const hasConflict = otherPositions.some((other) =>
    AXIS_NAMES.some((axis) => Math.abs(other[axis] - position[axis]) > SAME_ANGLE_TOLERANCE_DEG),
  );
  return hasConflict ? { ok: false, errorCode: "coordinatesConflict" } : position;
}

export function parseCsvPosition(row: readonly string[], { layout, columnCount }: CsvHeader): PositionResult {
  // An unquoted delimiter, such as a decimal comma, moves the following cells under the wrong headings.
  if (row.slice(columnCount).join("").trim() !== "") return { ok: false, errorCode: "tooManyCells" };
  if (layout.kind === "pair") return parsePairColumns(row, layout.columns);
  return combineAngles(parseAxisColumns(row, layout, "lat"), parseAxisColumns(row, layout, "lon"));
}
