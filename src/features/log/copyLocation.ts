import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";
import { findLocationTideStation } from "@/features/tides/findLocationTideStation";

import type { TripLocation } from "./Trip";

/** "Current location" would be false as soon as the user leaves. */
const GPS_LOCATION_NAME = "GPS position";

/** `location` must have its time zone resolved. */
export function copyLocation(location: Location): TripLocation {
  const { id, lat, lon, timeZone } = location;
  return {
    id,
    name: id === CURRENT_LOCATION_ID ? GPS_LOCATION_NAME : location.name,
    lat,
    lon,
    timeZone,
    isDeviceTimeZone: location.needsTimeZoneRefresh,
    tideStationId: findLocationTideStation(location)?.id,
  };
}
