export type Axis = "lat" | "lon";
export type Hemisphere = "N" | "S" | "E" | "W";

export const AXES: Record<Axis, { maxDeg: number; positive: Hemisphere; negative: Hemisphere }> = {
  lat: { maxDeg: 90, positive: "N", negative: "S" },
  lon: { maxDeg: 180, positive: "E", negative: "W" },
};

export function getHemisphere(angleDeg: number, axis: Axis): Hemisphere {
  return angleDeg < 0 ? AXES[axis].negative : AXES[axis].positive;
}
