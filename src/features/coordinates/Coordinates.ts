import * as v from "valibot";

export const coordinatesSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

/** Decimal degrees; north and east are positive. */
export type Coordinates = v.InferOutput<typeof coordinatesSchema>;

export function areCoordinatesEqual(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}
