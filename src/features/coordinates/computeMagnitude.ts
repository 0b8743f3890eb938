import { AXES, type Axis } from "./axes";
import { roundAngle, STORED_DECIMAL_COUNT } from "./roundCoordinatesForStorage";

/** One second is 0.00028°, so further decimals would claim a precision that the input lacks. */
const WHOLE_SECOND_DECIMAL_COUNT = 4;

/** The unsigned components of an angle. One that the input omits is `undefined`. */
type AngleComponents = { degrees: number; minutes?: number; seconds?: number };

export type AngleRangeErrorCode =
  "latitudeOutOfRange" | "longitudeOutOfRange" | "minutesOutOfRange" | "secondsOutOfRange";

type MagnitudeResult = { ok: true; magnitudeDeg: number } | { ok: false; errorCode: AngleRangeErrorCode };

/** Checks the range of each component, and returns unsigned decimal degrees at the stored precision. */
export function computeMagnitude(components: AngleComponents, axis: Axis): MagnitudeResult {
  const { degrees, minutes = 0, seconds = 0 } = components;
  if (minutes >= 60) return { ok: false, errorCode: "minutesOutOfRange" };
  if (seconds >= 60) return { ok: false, errorCode: "secondsOutOfRange" };

  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  if (magnitudeDeg > AXES[axis].maxDeg) {
    return { ok: false, errorCode: axis === "lat" ? "latitudeOutOfRange" : "longitudeOutOfRange" };
  }
  const decimalCount = Number.isInteger(components.seconds) ? WHOLE_SECOND_DECIMAL_COUNT : STORED_DECIMAL_COUNT;
  return { ok: true, magnitudeDeg: roundAngle(magnitudeDeg, decimalCount) };
}
