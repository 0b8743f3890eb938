import type { Coordinates } from "@/features/coordinates/Coordinates";
import { getBearingDeg } from "@/features/coordinates/getBearingDeg";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { getCompassPoint } from "@/utils/compass";
import { formatDistance, type LengthUnit } from "@/utils/formatUnits";

/** Below the accuracy of a good GPS fix, a direction has no meaning. */
const MIN_DIRECTED_DISTANCE_KM = 0.005;

/** Returns the distance and direction of `position` from `origin`: "0.4 mi NE", or "3 ft" without a direction. */
export function formatDisplacement(origin: Coordinates, position: Coordinates, lengthUnit: LengthUnit): string {
  const distanceKm = getDistanceKm(origin, position);
  const distanceText = formatDistance(distanceKm, lengthUnit);
  if (distanceKm < MIN_DIRECTED_DISTANCE_KM) return distanceText;
  return `${distanceText} ${getCompassPoint(getBearingDeg(origin, position))}`;
}
