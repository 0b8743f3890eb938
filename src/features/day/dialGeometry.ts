import type { Body } from "@/features/astronomy/coordinates";
import { WIND_DIRECTIONS, type WindDirection } from "@/features/locations/Location";
import { PREFERRED_WIND_TOLERANCE_DEG, WIND_SECTOR_DEG } from "@/features/weather/forecast/preferredWinds";
import { getPointAtBearing } from "@/utils/compass";

/** The radius of each body's track, as a fraction of the radius of the compass ring. */
export const TRACK_RATIOS: Record<Body, number> = { sun: 0.76, moon: 0.56 };

/** Returns an SVG path with an arc of `radius` across the bearings that count as each of `directions`. */
export function buildWindSectorsPath(directions: WindDirection[], radius: number): string {
  return directions
    .map((direction) => {
      const centerDeg = WIND_DIRECTIONS.indexOf(direction) * WIND_SECTOR_DEG;
      const start = getPointAtBearing(centerDeg - PREFERRED_WIND_TOLERANCE_DEG, radius);
      const end = getPointAtBearing(centerDeg + PREFERRED_WIND_TOLERANCE_DEG, radius);
      return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
    })
    .join("");
}
