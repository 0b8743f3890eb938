import type { CoordinatesResult } from "./CoordinatesResult";
import { parsePosition } from "./parsePosition";

/** Returns the coordinates in a coordinate pair, a map link, or a message that contains either. See `parsePosition`. */
export function parseCoordinates(text: string): CoordinatesResult {
  const result = parsePosition(text);
  return result.ok ? { ok: true, lat: result.lat, lon: result.lon } : result;
}
