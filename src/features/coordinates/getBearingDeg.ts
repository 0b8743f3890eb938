import { RAD_PER_DEG } from "@/features/astronomy/angles";

import type { Coordinates } from "./Coordinates";

/** Returns the initial bearing of the great circle from `from` to `to`, from 0 to 360 clockwise from true north. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLatRad = from.lat * RAD_PER_DEG;
  const toLatRad = to.lat * RAD_PER_DEG;
  const lonDifferenceRad = (to.lon - from.lon) * RAD_PER_DEG;
  const east = Math.cos(toLatRad) * Math.sin(lonDifferenceRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) - Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonDifferenceRad);
  return (Math.atan2(east, north) / RAD_PER_DEG + 360) % 360;
}
