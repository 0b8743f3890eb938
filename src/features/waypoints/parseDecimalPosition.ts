import { AXES } from "@/features/coordinates/axes";

import type { PositionResult } from "./Waypoint";

/** Also accepts the exponent and the decimal comma that some exporters write. */
const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][+-]?\d+)?$/;

export function parseDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(",", ".")) : null;
}

/** Reads signed decimal degrees. */
export function parseDecimalPosition(latText: string | undefined, lonText: string | undefined): PositionResult {
  if (!latText || !lonText) return { ok: false, errorCode: "coordinatesMissing" };
  const lat = parseDecimal(latText);
  const lon = parseDecimal(lonText);
  if (lat === null || lon === null) return { ok: false, errorCode: "coordinatesUnreadable" };
  const isInRange = Math.abs(lat) <= AXES.lat.maxDeg && Math.abs(lon) <= AXES.lon.maxDeg;
  return isInRange ? { ok: true, lat, lon } : { ok: false, errorCode: "coordinatesOutOfRange" };
}
