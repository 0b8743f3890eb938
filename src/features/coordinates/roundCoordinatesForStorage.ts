import type { Coordinates } from "./Coordinates";

export const STORED_DECIMAL_COUNT = 6;

export function roundAngle(angleDeg: number, decimalCount: number): number {
  // Adding 0 converts -0 to 0.
  return Number(angleDeg.toFixed(decimalCount)) + 0;
}

export function roundCoordinatesForStorage({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundAngle(lat, STORED_DECIMAL_COUNT), lon: roundAngle(lon, STORED_DECIMAL_COUNT) };
}
