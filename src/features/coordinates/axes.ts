export const AXIS_NAMES = ["lat", "lon"] as const;

export type Axis = (typeof AXIS_NAMES)[number];
export type Hemisphere = "N" | "S" | "E" | "W";

export const AXES: Record<Axis, { maxDeg: number; positive: Hemisphere; negative: Hemisphere }> = {
  lat: { maxDeg: 90, positive: "N", negative: "S" },
  lon: { maxDeg: 180, positive: "E", negative: "W" },
};

export const HEMISPHERE_LABELS: Record<Hemisphere, string> = { N: "North", S: "South", E: "East", W: "West" };

export function getHemisphere(angleDeg: number, axis: Axis): Hemisphere {
  return angleDeg < 0 ? AXES[axis].negative : AXES[axis].positive;
}

/** Returns the signed angle. Zero is never negative. */
export function applySign(magnitudeDeg: number, isNegative: boolean): number {
  return isNegative && magnitudeDeg !== 0 ? -magnitudeDeg : magnitudeDeg;
}
