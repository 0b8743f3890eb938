import { applySign, AXES, type Axis, getHemisphere, type Hemisphere } from "@/features/coordinates/axes";
import { computeMagnitude, type AngleRangeErrorCode } from "@/features/coordinates/computeMagnitude";
import { convertDegreesToDms, type Dms } from "@/features/coordinates/dms";
import type { CoordinateFormat } from "@/features/coordinates/formatCoordinates";
import { STORED_DECIMAL_COUNT } from "@/features/coordinates/roundCoordinatesForStorage";
import { normalizeNumericText } from "@/utils/normalizeNumericText";

export const ANGLE_FIELDS = ["degrees", "minutes", "seconds"] as const;

export type AngleField = (typeof ANGLE_FIELDS)[number];

/**
 * The field texts of one axis, in the format in which they were last edited. The other format is derived for display,
 * so switching format never rounds or discards the input. The decimal format uses only `degrees`. A sign or letter in
 * `degrees` takes precedence over `hemisphere` for as long as it is there.
 */
export type AngleDraft = Record<AngleField, string> & { format: CoordinateFormat; hemisphere: Hemisphere | null };

export type AngleErrorCode =
  | AngleRangeErrorCode
  | "degreesRequired"
  | "hemisphereRequired"
  | "notANumber"
  | "notAnInteger"
  | "decimalMinutesWithSeconds"
  | "tooManyDecimals"
  | "tooManyMinuteDecimals"
  | "tooManySecondDecimals";

/** `field` holds the invalid text, and is `null` if the input is only incomplete. */
export type AngleError = { ok: false; errorCode: AngleErrorCode; field: AngleField | null };

export const MINUTE_DECIMAL_COUNT = 5;
export const SECOND_DECIMAL_COUNT = 2;
const BLANK_FIELDS = { degrees: "", minutes: "", seconds: "" };
const UNIT_PATTERNS: Record<AngleField, RegExp> = { degrees: / ?°$/, minutes: / ?'$/, seconds: / ?"$/ };
/** A sign or a hemisphere letter in the degrees field. */
const DIRECTION_PATTERNS: Record<Axis, RegExp> = { lat: /^[-+NS]|[NS]$/, lon: /^[-+EW]|[EW]$/ };
const FIELD_BY_RANGE_ERROR: Record<AngleRangeErrorCode, AngleField> = {
  latitudeOutOfRange: "degrees",
  longitudeOutOfRange: "degrees",
  minutesOutOfRange: "minutes",
  secondsOutOfRange: "seconds",
};

export const BLANK_ANGLE_DRAFT: AngleDraft = { ...BLANK_FIELDS, format: "decimal", hemisphere: null };

export function createAngleDraft(angleDeg: number, axis: Axis): AngleDraft {
  const degrees = String(Number(Math.abs(angleDeg).toFixed(STORED_DECIMAL_COUNT)));
  return { ...BLANK_ANGLE_DRAFT, degrees, hemisphere: getHemisphere(angleDeg, axis) };
}

export function isAngleDraftBlank({ degrees, minutes, seconds }: AngleDraft): boolean {
  return `${degrees}${minutes}${seconds}`.trim() === "";
}

/** An unsigned decimal is north or east by convention. DMS has no default. */
export function getSelectedHemisphere(draft: AngleDraft, axis: Axis): Hemisphere | null {
  const defaultHemisphere = draft.format === "decimal" ? AXES[axis].positive : null;
  return getTypedHemisphere(draft.degrees, axis) ?? draft.hemisphere ?? defaultHemisphere;
}

export function getTypedHemisphere(degreesText: string, axis: Axis): Hemisphere | null {
  const direction = DIRECTION_PATTERNS[axis].exec(normalizeNumericText(degreesText))?.[0];
  if (direction === undefined) return null;
  const { positive, negative } = AXES[axis];
  return direction === "-" || direction === negative ? negative : positive;
}

function removeDirection(degreesText: string, axis: Axis): string {
  return normalizeNumericText(degreesText).replace(DIRECTION_PATTERNS[axis], "").trim();
}

/** Also removes a typed sign or letter, so that the text never contradicts `hemisphere`. */
export function setHemisphere(draft: AngleDraft, axis: Axis, hemisphere: Hemisphere): AngleDraft {
  return { ...draft, degrees: removeDirection(draft.degrees, axis), hemisphere };
}

function getNumberText(draft: AngleDraft, axis: Axis, field: AngleField): string {
  const text = field === "degrees" ? removeDirection(draft.degrees, axis) : normalizeNumericText(draft[field]);
  return text.replace(UNIT_PATTERNS[field], "").replace(",", ".");
}

function countDecimals(numberText: string): number {
  return numberText.split(".")[1]?.length ?? 0;
}

function hasSeconds(draft: AngleDraft): boolean {
  return draft.seconds.trim() !== "";
}

function getSyntaxErrorCode(draft: AngleDraft, axis: Axis, field: AngleField): AngleErrorCode | null {
  const text = getNumberText(draft, axis, field);
  if (!/^\d*\.?\d*$/.test(text)) return "notANumber";
  if (draft.format === "decimal") return countDecimals(text) > STORED_DECIMAL_COUNT ? "tooManyDecimals" : null;
  if (field === "seconds") return countDecimals(text) > SECOND_DECIMAL_COUNT ? "tooManySecondDecimals" : null;
  if (countDecimals(text) === 0) return null;
  if (field === "degrees") return "notAnInteger";
  if (hasSeconds(draft)) return "decimalMinutesWithSeconds";
  return countDecimals(text) > MINUTE_DECIMAL_COUNT ? "tooManyMinuteDecimals" : null;
}

function parseMagnitude(draft: AngleDraft, axis: Axis): { ok: true; magnitudeDeg: number } | AngleError {
  for (const field of ANGLE_FIELDS) {
    const errorCode = getSyntaxErrorCode(draft, axis, field);
    if (errorCode !== null) return { ok: false, errorCode, field };
  }
  // The leading zero makes a blank field and a lone decimal point 0.
  const [degrees = 0, minutes, seconds] = ANGLE_FIELDS.map((field) => Number(`0${getNumberText(draft, axis, field)}`));
  const result = computeMagnitude(hasSeconds(draft) ? { degrees, minutes, seconds } : { degrees, minutes }, axis);
  if (!result.ok) return { ...result, field: FIELD_BY_RANGE_ERROR[result.errorCode] };
  const hasDegrees = /\d/.test(getNumberText(draft, axis, "degrees"));
  return hasDegrees ? result : { ok: false, errorCode: "degreesRequired", field: null };
}

export function parseAngleDraft(draft: AngleDraft, axis: Axis): { ok: true; angleDeg: number } | AngleError {
  const result = parseMagnitude(draft, axis);
  if (!result.ok) return result;
  const hemisphere = getSelectedHemisphere(draft, axis);
  if (hemisphere === null) return { ok: false, errorCode: "hemisphereRequired", field: null };
  return { ok: true, angleDeg: applySign(result.magnitudeDeg, hemisphere === AXES[axis].negative) };
}

/** Prefers whole seconds where they are stored as `magnitudeDeg`, so 40.4461 shows as the 46" that was entered. */
function getShortestDms(magnitudeDeg: number, axis: Axis): Dms {
  const wholeSecondDms = convertDegreesToDms(magnitudeDeg, 0);
  const result = computeMagnitude(wholeSecondDms, axis);
  const isExact = result.ok && result.magnitudeDeg === magnitudeDeg;
  return isExact ? wholeSecondDms : convertDegreesToDms(magnitudeDeg, SECOND_DECIMAL_COUNT);
}

/** Returns `draft` as the fields of `format` show it. They are blank if `draft` has no valid value to convert. */
export function convertAngleDraft(draft: AngleDraft, axis: Axis, format: CoordinateFormat): AngleDraft {
  if (draft.format === format) return draft;
  const result = parseMagnitude(draft, axis);
  if (!result.ok) return { ...draft, ...BLANK_FIELDS, format };

  const hemisphere = getSelectedHemisphere(draft, axis);
  if (format === "decimal") return { ...createAngleDraft(result.magnitudeDeg, axis), hemisphere };
  const { degrees, minutes, seconds } = getShortestDms(result.magnitudeDeg, axis);
  return { format, degrees: String(degrees), minutes: String(minutes), seconds: String(seconds), hemisphere };
}
