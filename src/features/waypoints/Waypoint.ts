import type { Location } from "@/features/locations/Location";

/** The fields after `lon` are present only if the waypoint has a Moonwake extension, which always includes `source`. */
export type Waypoint = Pick<Location, "name" | "lat" | "lon"> &
  Partial<Pick<Location, "source" | "isUS" | "timeZone" | "shootingHours" | "preferredWinds">>;

export type WaypointErrorCode =
  "coordinatesMissing" | "coordinatesNotNumeric" | "coordinatesOutOfRange" | "extensionInvalid";

export type SkippedWaypoint = { name: string; errorCode: WaypointErrorCode };
