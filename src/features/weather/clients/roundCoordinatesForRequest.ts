import type { Coordinates } from "@/features/coordinates/Coordinates";

/** About 110 m: finer than any forecast grid, without disclosing the exact position. */
const DECIMAL_COUNT = 3;

/** Returns the coordinates that are sent to a weather provider. */
export function roundCoordinatesForRequest({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(DECIMAL_COUNT)), lon: Number(lon.toFixed(DECIMAL_COUNT)) };
}
