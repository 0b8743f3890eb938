import { RAD_PER_DEG } from "@/features/astronomy/angles";

import type { Coordinates } from "./Coordinates";

const EARTH_MEAN_RADIUS_KM = 6371;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RAD_PER_DEG) / 2) ** 2;
  const haversine = latitudeTerm + Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG) * longitudeTerm;
  return 2 * EARTH_MEAN_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
