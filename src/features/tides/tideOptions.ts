import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { Location } from "@/features/locations/Location";

import { MAX_OFFER_DISTANCE_KM } from "./findLocationTideStation";
import { listNearbyTideStations } from "./tideStations";

type StationFields = Pick<Location, "tideStationId" | "tideAnchor" | "dismissedTideStationId">;

export type TideOptions = StationFields & Required<Pick<Location, "preferredTideStages">>;

export function getTideOptions(location: Location): TideOptions {
  const { tideStationId, tideAnchor, dismissedTideStationId, preferredTideStages = [] } = location;
  return { tideStationId, tideAnchor, dismissedTideStationId, preferredTideStages };
}

/** Returns the fields that select `stationId` for a location at these coordinates. */
export function buildTidesOnFields({ lat, lon }: Coordinates, stationId: string): StationFields {
  return { tideStationId: stationId, tideAnchor: { lat, lon }, dismissedTideStationId: undefined };
}

/** Returns the fields that turn tides off and dismiss the offer that would follow. */
export function buildTidesOffFields(coordinates: Coordinates): StationFields {
  const [nearest] = listNearbyTideStations(coordinates, MAX_OFFER_DISTANCE_KM);
  return { tideStationId: undefined, tideAnchor: undefined, dismissedTideStationId: nearest?.station.id };
}
