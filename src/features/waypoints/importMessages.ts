import { MAX_LOCATION_COUNT } from "@/features/locations/Location";
import { formatCount, formatInteger } from "@/utils/formatCount";

import type { ImportError } from "./planImport";
import { type GpxErrorCode, MAX_FILE_SIZE_MB, MAX_WAYPOINT_COUNT } from "./readWaypointElements";
import type { WaypointErrorCode } from "./Waypoint";

type ErrorDescription = { title: string; message: string };

const LIMIT_TITLE = `Moonwake holds up to ${formatCount(MAX_LOCATION_COUNT, "place")}`;

const FILE_ERROR_DESCRIPTIONS: Record<GpxErrorCode | "readFailed", ErrorDescription> = {
  readFailed: {
    title: "Couldn’t open that file",
    message:
      "If it’s in cloud storage, download it to this phone first. Otherwise, save or export it as UTF-8 and try again.",
  },
  fileTooLarge: {
    title: `That file is over ${MAX_FILE_SIZE_MB} MB`,
    message: "Export only the waypoints, without tracks, and try again.",
  },
  encodingUnsupported: {
    title: "That file isn’t saved as UTF-8",
    message: "Its names would come out garbled. Save or export it as UTF-8 and try again.",
  },
  notGpx: {
    title: "That isn’t a GPX file",
    message: "Export your waypoints in GPX format. KML, CSV and ZIP files won’t work.",
  },
  xmlMalformed: {
    title: "That GPX file is damaged or cut short",
    message: "Nothing was imported. Export or download it again.",
  },
  tooManyWaypoints: {
    title: LIMIT_TITLE,
    message: `That file has more than ${formatCount(MAX_WAYPOINT_COUNT, "waypoint")}. Export fewer and try again.`,
  },
  onlyTracks: {
    title: "That file has only tracks or routes",
    message: "Mark your spots as waypoints, then export those.",
  },
  noWaypoints: {
    title: "That file has no waypoints",
    message: "Check that your waypoints are selected when you export.",
  },
};

export const WAYPOINT_ERROR_MESSAGES: Record<WaypointErrorCode, string> = {
  coordinatesMissing: "Latitude or longitude is missing",
  coordinatesNotNumeric: "Latitude or longitude isn’t a number",
  coordinatesOutOfRange: "Latitude or longitude is out of range",
  extensionInvalid: "Its Moonwake settings are damaged",
};

export function describeImportError(error: ImportError): ErrorDescription {
  if (error.errorCode !== "locationLimitExceeded") return FILE_ERROR_DESCRIPTIONS[error.errorCode];
  const newText = formatCount(error.newLocationCount, "new place");
  const availableText = error.availableCount === 0 ? "no room left" : `room for ${formatInteger(error.availableCount)}`;
  return {
    title: LIMIT_TITLE,
    message: `That file has ${newText}, and you have ${availableText}. Export fewer, or delete some saved places.`,
  };
}
