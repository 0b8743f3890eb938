import type { Axis } from "./axes";
import type { AngleComponents } from "./computeMagnitude";

/** One angle as written. Its ranges are unchecked, and its label, sign and hemisphere can contradict each other. */
export type AngleMatch = AngleComponents & {
  /** The axes that the label and the hemisphere name. */
  namedAxes: Axis[];
  sign: string | undefined;
  hemisphere: string | undefined;
};

const AXIS_BY_MARKER: Record<string, Axis> = { LAT: "lat", N: "lat", S: "lat", LON: "lon", E: "lon", W: "lon" };

const NUMBER = String.raw`(\d+(?:\.\d+)?|\.\d+)`;
const DEGREES_SEPARATOR = "(?: ?[°:] ?| )";
const MINUTES_SEPARATOR = "(?: ?[':] ?| )";

/** Only the last component can have a fraction. */
const MAGNITUDE_PATTERNS = [
  new RegExp(`^${NUMBER} ?°?$`),
  new RegExp(String.raw`^(\d+)${DEGREES_SEPARATOR}${NUMBER} ?'?$`),
  new RegExp(String.raw`^(\d+)${DEGREES_SEPARATOR}(\d+)${MINUTES_SEPARATOR}${NUMBER} ?"?$`),
];

/** Captures the label, leading hemisphere, sign, magnitude and trailing hemisphere. */
const ANGLE_PATTERN = /^(LAT|LON)? ?([NSEW])? ?([+-])? ?([\d.][\d.°'": ]*)([NSEW])?$/;

/** Returns `null` unless the whole of `normalizedText` is one angle. */
export function matchAngle(normalizedText: string): AngleMatch | null {
  const match = ANGLE_PATTERN.exec(normalizedText.trim());
  if (match === null) return null;
  const [, label, leadingHemisphere, sign, magnitudeText = "", trailingHemisphere] = match;
  if (leadingHemisphere !== undefined && trailingHemisphere !== undefined) return null;

  const magnitudeMatch = MAGNITUDE_PATTERNS.map((pattern) => pattern.exec(magnitudeText.trim())).find(Boolean);
  if (!magnitudeMatch) return null;
  const [degrees = 0, minutes, seconds] = magnitudeMatch.slice(1).map(Number);
  const hemisphere = leadingHemisphere ?? trailingHemisphere;
  const namedAxes = [label, hemisphere].flatMap((marker) => AXIS_BY_MARKER[marker ?? ""] ?? []);
  return { degrees, minutes, seconds, namedAxes, sign, hemisphere };
}
