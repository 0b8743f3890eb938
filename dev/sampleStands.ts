import type { Location, WindDirection } from "@/features/locations/Location";

import { createLocation } from "./sampleData";

function createStand(id: string, name: string, lat: number, lon: number, preferredWinds: WindDirection[]): Location {
  return createLocation({ id, name, lat, lon, preferredWinds });
}

export const CREEK = createStand("creek", "Creek crossing", 45.5, -122.6, ["S", "SW"]);
export const BEAN_FIELD = createStand("bean-field", "Bean field", 45.5045, -122.5935, ["W", "NW"]);
const PINCH_POINT = createStand("pinch-point", "Pinch point", 45.4988, -122.594, ["SW", "W"]);
export const OAK_RIDGE = createStand("oak-ridge", "Oak ridge", 45.5052, -122.6007, ["N", "NE"]);
/** 22 km from the stands. */
export const LANDING = createLocation({ id: "landing", name: "Pool 5 landing", lat: 45.7, lon: -122.6 });

/** Four locations within 1 km of each other. */
export const STANDS = [CREEK, BEAN_FIELD, PINCH_POINT, OAK_RIDGE];
