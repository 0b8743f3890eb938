import type { HorizontalPosition } from "@/features/astronomy/getHorizontalPosition";
import { getCompassPoint } from "@/utils/compass";

/** Returns "ESE · 14° up" or "NNW · 32° below". */
export function formatBodyPosition({ azimuthDeg, altitudeDeg, isAboveHorizon }: HorizontalPosition): string {
  // Refraction shows a body whose centre is still up to 0.8 degrees below the horizon.
  const angleDeg = Math.round(isAboveHorizon ? Math.max(altitudeDeg, 0) : -altitudeDeg);
  return `${getCompassPoint(azimuthDeg)} · ${angleDeg}° ${isAboveHorizon ? "up" : "below"}`;
}
