// prettier-ignore
const COMPASS_POINTS = [
  "N", "NNE", "NE", "ENE", "E", "ESE", "SE", "SSE", "S", "SSW", "SW", "WSW", "W", "WNW", "NW", "NNW",
] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];
export type Point = { x: number; y: number };

/** Returns the nearest of the 16 compass points. `bearingDeg` runs clockwise from north and may be outside 0 to 360. */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  const compassPoint = COMPASS_POINTS[((Math.round(bearingDeg / 22.5) % 16) + 16) % 16];
  if (compassPoint === undefined) throw new RangeError(`bearingDeg must be finite, received ${bearingDeg}`);
  return compassPoint;
}

/** Returns the SVG coordinates at `radius` from the origin along `bearingDeg`, with north up. */
export function getPointAtBearing(bearingDeg: number, radius: number): Point {
  const bearingRad = (bearingDeg * Math.PI) / 180;
  return { x: radius * Math.sin(bearingRad), y: -radius * Math.cos(bearingRad) };
}
