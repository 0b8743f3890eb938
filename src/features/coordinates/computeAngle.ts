import { applySign, AXES, type Axis } from "./axes";
import { computeMagnitude } from "./computeMagnitude";
import type { CoordinatesError } from "./CoordinatesResult";
import type { AngleMatch } from "./matchAngle";
import { AXIS_BY_LABEL, HEMISPHERE_BY_DIRECTION } from "./Token";

/** `isUnsigned` is true if the angle has neither a sign nor a hemisphere. */
export type AngleResult = { ok: true; angleDeg: number; isUnsigned: boolean } | CoordinatesError;

/** Returns true if the label or the direction of `match` belongs to `axis`. */
export function namesAxis({ label, direction }: AngleMatch, axis: Axis): boolean {
  const hemisphere = direction && HEMISPHERE_BY_DIRECTION[direction.text];
  const labelAxis = label && AXIS_BY_LABEL[label.text];
  return labelAxis === axis || hemisphere === AXES[axis].positive || hemisphere === AXES[axis].negative;
}

/** Checks `match` as an angle of `axis`, and returns it in signed decimal degrees. */
export function computeAngle(match: AngleMatch, axis: Axis): AngleResult {
  const { direction, sign, components } = match;
  const hemisphere = direction && HEMISPHERE_BY_DIRECTION[direction.text];
  // O is east in German and Dutch, and west in French, Spanish, Italian and Portuguese.
  if (direction?.text === "O") return { ok: false, errorCode: "hemisphereAmbiguous" };
  if (direction !== undefined && hemisphere === undefined) return { ok: false, errorCode: "unrecognizedFormat" };
  if (namesAxis(match, axis === "lat" ? "lon" : "lat")) return { ok: false, errorCode: "axisConflict" };

  const isNegative = sign?.text === "-" || hemisphere === AXES[axis].negative;
  const isPositive = sign?.text === "+" || hemisphere === AXES[axis].positive;
  if (isNegative && isPositive) return { ok: false, errorCode: "signConflict" };

  // The last component of "44 30 045" is probably thousandths of a minute.
  if (/^\d{3}/.test(components[2] ?? "")) return { ok: false, errorCode: "secondsOutOfRange" };
  const [degrees = 0, minutes, seconds] = components.map((text) => Number(text.replace(",", ".")));
  const result = computeMagnitude({ degrees, minutes, seconds }, axis);
  if (!result.ok) return result;
  return { ok: true, angleDeg: applySign(result.magnitudeDeg, isNegative), isUnsigned: !isNegative && !isPositive };
}
