import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import type { Location } from "@/features/locations/Location";

import type { TideStation } from "./TideStation";
import { findTideStation } from "./tideStations";

/** A station this close is offered, and stays in use after any move. */
export const MAX_OFFER_DISTANCE_KM = 25;
/** A station this close can be chosen. */
export const MAX_STATION_DISTANCE_KM = 100;
/** Beyond `MAX_OFFER_DISTANCE_KM`, a move may add this much to the distance at which the station was chosen. */
const MAX_ADDED_DISTANCE_KM = 10;

export type TideLocation = Pick<Location, "lat" | "lon" | "tideStationId" | "tideAnchor">;

/**
 * Returns the station in use. Returns null if tides are off, which loads no data, if the data no longer has the
 * station, or if the location has moved away from it.
 */
export function findLocationTideStation(location: TideLocation): TideStation | null {
  if (location.tideStationId === undefined) return null;
  const station = findTideStation(location.tideStationId);
  if (station === null) return null;

  const distanceKm = getDistanceKm(location, station);
  if (distanceKm <= MAX_OFFER_DISTANCE_KM) return station;
  const addedDistanceKm = distanceKm - getDistanceKm(location.tideAnchor ?? location, station);
  return distanceKm <= MAX_STATION_DISTANCE_KM && addedDistanceKm <= MAX_ADDED_DISTANCE_KM ? station : null;
}
