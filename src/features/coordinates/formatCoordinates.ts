import { type Axis, getHemisphere } from "./axes";
import type { Coordinates } from "./Coordinates";
import { convertDegreesToDms } from "./dms";

export const COORDINATE_FORMAT_OPTIONS = [
  { value: "decimal", label: "Decimal" },
  { value: "dms", label: "DMS", spokenLabel: "Degrees, minutes and seconds" },
] as const;

export type CoordinateFormat = (typeof COORDINATE_FORMAT_OPTIONS)[number]["value"];

const DISPLAY_DECIMAL_COUNT = 4;

function formatMagnitude(magnitudeDeg: number, format: CoordinateFormat): string {
  if (format === "decimal") return `${magnitudeDeg.toFixed(DISPLAY_DECIMAL_COUNT)}°`;
  const { degrees, minutes, seconds } = convertDegreesToDms(magnitudeDeg, 0);
  return `${degrees}°${String(minutes).padStart(2, "0")}′${String(seconds).padStart(2, "0")}″`;
}

function formatAngle(angleDeg: number, axis: Axis, format: CoordinateFormat): string {
  return `${formatMagnitude(Math.abs(angleDeg), format)} ${getHemisphere(angleDeg, axis)}`;
}

/** Returns "45.5000° N, 122.6000° W" or "45°30′00″ N, 122°36′00″ W". */
export function formatCoordinates({ lat, lon }: Coordinates, format: CoordinateFormat): string {
  return `${formatAngle(lat, "lat", format)}, ${formatAngle(lon, "lon", format)}`;
}
