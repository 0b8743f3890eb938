import type { Location } from "@/features/locations/Location";

import { findLocationTideStation, MAX_OFFER_DISTANCE_KM, type TideLocation } from "./findLocationTideStation";
import { listNearbyTideStations, type NearbyTideStation } from "./tideStations";

export type TideOffer = {
  /** Null if the location has lost its station and no other is near. */
  nearest: NearbyTideStation | null;
  /** The value of `dismissedTideStationId` that hides this offer. */
  dismissalId: string;
};

/**
 * Returns the offer for a location that has no station in use, or null if there is none or it was dismissed. A dismissal
 * lasts while its station is near, so that a small move does not offer the next station of the same harbour.
 */
export function findTideOffer(location: TideLocation & Pick<Location, "dismissedTideStationId">): TideOffer | null {
  if (findLocationTideStation(location) !== null) return null;
  const { tideStationId, dismissedTideStationId } = location;
  const nearbyStations = listNearbyTideStations(location, MAX_OFFER_DISTANCE_KM);
  if (nearbyStations.some(({ station }) => station.id === dismissedTideStationId)) return null;

  const [nearest] = nearbyStations;
  if (nearest !== undefined) return { nearest, dismissalId: nearest.station.id };
  if (tideStationId === undefined || tideStationId === dismissedTideStationId) return null;
  return { nearest: null, dismissalId: tideStationId };
}
