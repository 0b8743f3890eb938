import { formatCount } from "@/utils/formatCount";

import { MAX_FILE_SIZE_MB, MAX_WAYPOINT_COUNT } from "./importLimits";
import type { WaypointErrorCode } from "./Waypoint";
import type { FileErrorCode } from "./WaypointFileError";

type ImportError = { errorCode: FileErrorCode | "readFailed"; rowNumber?: number };

type ErrorDescription = { title: string; message: string };

const TOO_LARGE_MESSAGE = "Export only the waypoints, without tracks, and try again.";
const MARK_SPOTS_MESSAGE = "Mark your spots as waypoints, then export those.";
const DAMAGED_FILE_DESCRIPTION: ErrorDescription = {
  title: "That file is damaged or cut short",
  message: "Nothing was imported. Export or download it again.",
};

const FILE_ERROR_DESCRIPTIONS: Record<ImportError["errorCode"], ErrorDescription> = {
  readFailed: {
    title: "Couldn’t open that file",
    message: "If it’s in cloud storage, download it to this phone first, then try again.",
  },
  fileEmpty: { title: "That file is empty", message: "Export or download it again." },
  fileTooLarge: { title: `That file is over ${MAX_FILE_SIZE_MB} MB`, message: TOO_LARGE_MESSAGE },
  archiveTooLarge: { title: `That file is over ${MAX_FILE_SIZE_MB} MB once unzipped`, message: TOO_LARGE_MESSAGE },
  tooManyWaypoints: {
    title: `That file has more than ${formatCount(MAX_WAYPOINT_COUNT, "waypoint")}`,
    message: "Split it, or export a smaller area, and try again.",
  },
  formatUnsupported: {
    title: "That isn’t a GPX, KML, KMZ or CSV file",
    message: "Export your waypoints in one of those formats and try again.",
  },
  workbookUnsupported: {
    title: "Save that spreadsheet as CSV first",
    message: "In your spreadsheet app, choose Save As or Export, then CSV UTF-8.",
  },
  backupUnsupported: { title: "That’s a Moonwake backup", message: "To open it, use Restore a backup, above." },
  encodingInvalid: {
    title: "That file’s text encoding can’t be read",
    message:
      "Some of its letters or symbols would come out garbled. Save it as UTF-8 (in Excel, CSV UTF-8) and try again.",
  },
  xmlMalformed: DAMAGED_FILE_DESCRIPTION,
  archiveMalformed: DAMAGED_FILE_DESCRIPTION,
  quoteMalformed: {
    title: "That file has a stray quotation mark",
    message: "Remove it, or save the file again from a spreadsheet app.",
  },
  columnsMissing: {
    title: "Can’t tell which columns hold the position",
    message: "Put a row of headings above your spots, with Name, Latitude and Longitude, and try again.",
  },
  columnsAmbiguous: {
    title: "That file has more than one position in a row",
    message: "Keep one Latitude column and one Longitude column, and try again.",
  },
  onlyTracks: { title: "That file has only tracks or routes", message: MARK_SPOTS_MESSAGE },
  onlyShapes: { title: "That file has only lines or areas", message: MARK_SPOTS_MESSAGE },
  onlyNetworkLinks: {
    title: "That file only links to an online map",
    message: "Export the map again with its network link option turned off.",
  },
  noWaypoints: {
    title: "That file has no waypoints",
    message: "Check that your waypoints are selected when you export.",
  },
};

export const WAYPOINT_ERROR_MESSAGES: Record<WaypointErrorCode, string> = {
  coordinatesMissing: "Latitude or longitude is missing",
  coordinatesUnreadable: "Latitude or longitude can’t be read",
  coordinatesOutOfRange: "Latitude or longitude is out of range",
  coordinatesConflict: "Its row gives two different positions",
  tooManyCells: "Its row has more cells than headings. Look for a stray comma",
  summaryRow: "Its row looks like a total, not a spot",
  extensionInvalid: "Its Moonwake settings are damaged",
};

export function describeImportError({ errorCode, rowNumber }: ImportError): ErrorDescription {
  const { title, message } = FILE_ERROR_DESCRIPTIONS[errorCode];
  return { title: rowNumber === undefined ? title : `${title} in row ${rowNumber}`, message };
}
