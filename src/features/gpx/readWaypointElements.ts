import { XMLParser } from "fast-xml-parser";

import { MAX_LOCATION_COUNT } from "@/features/locations/Location";

import { prefilterGpx } from "./prefilterGpx";
import { findChild, listChildren } from "./xmlNodes";

export const MAX_FILE_SIZE_MB = 10;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_SIZE_MB * 1024 * 1024;
/** Exceeds `MAX_LOCATION_COUNT`, because invalid and repeated waypoints add no location. */
export const MAX_WAYPOINT_COUNT = 2 * MAX_LOCATION_COUNT;

const FIRST_TAG_PATTERN = /<(?:[\w.-]+:)?([\w.-]+)/;
const CDATA_OR_BARE_AMPERSAND_PATTERN = /<!\[CDATA\[[^]*?(?:\]\]>|$)|&(?!#?\w+;)/g;
const GPX_TAG_PATTERN = /<(?:[\w.-]+:)?gpx\b/;
/** Matches the start of a UTF-16 document decoded as UTF-8, or the declaration of an encoding other than UTF-8. */
const OTHER_ENCODING_PATTERN = /^\ufffd\ufffd\0?<|^<\?xml[^>]*encoding=["'](?!utf-8)/i;
/** The root element starts within this many code units. Only a declaration and comments precede it. */
const MAX_PROLOG_LENGTH = 65_536;

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  // Keeps a name such as "007" as text.
  parseTagValue: false,
  // Keeps the space between text and an adjacent CDATA section.
  trimValues: false,
  // Enables numeric character references.
  htmlEntities: true,
});

export type GpxErrorCode =
  | "fileTooLarge"
  | "encodingUnsupported"
  | "notGpx"
  | "xmlMalformed"
  | "tooManyWaypoints"
  | "onlyTracks"
  | "noWaypoints";

type ElementsResult = { ok: true; elements: unknown[] } | { ok: false; errorCode: GpxErrorCode };

/** Some exporters write `&` unescaped in names and links. */
function escapeBareAmpersands(xml: string): string {
  return xml.replace(CDATA_OR_BARE_AMPERSAND_PATTERN, (match) => (match === "&" ? "&amp;" : match));
}

/** Returns null if `xml` is not well formed. */
function parseRootElement(xml: string): unknown {
  try {
    // The second argument turns on validation, without which a truncated document parses.
    return findChild(parser.parse(xml, { allowBooleanAttributes: false }), "gpx");
  } catch {
    return null;
  }
}

/** Returns the `wpt` elements of a GPX document. The checks that need no parser run first. */
export function readWaypointElements(fileText: string): ElementsResult {
  // A UTF-8 file has at least as many bytes as code units.
  if (fileText.length > MAX_FILE_BYTE_COUNT) return { ok: false, errorCode: "fileTooLarge" };
  const prolog = fileText.slice(0, MAX_PROLOG_LENGTH).trimStart();
  if (OTHER_ENCODING_PATTERN.test(prolog) && fileText.includes("\ufffd")) {
    return { ok: false, errorCode: "encodingUnsupported" };
  }
  if (!GPX_TAG_PATTERN.test(prolog)) return { ok: false, errorCode: "notGpx" };

  // `trim` also removes a byte-order mark.
  const xml = prefilterGpx(fileText, MAX_WAYPOINT_COUNT)?.trim();
  if (xml === undefined) return { ok: false, errorCode: "tooManyWaypoints" };
  if (FIRST_TAG_PATTERN.exec(xml)?.[1] !== "gpx") return { ok: false, errorCode: "notGpx" };

  const root = parseRootElement(escapeBareAmpersands(xml));
  if (root === null) return { ok: false, errorCode: "xmlMalformed" };
  const elements = listChildren(root, "wpt");
  if (elements.length > 0) return { ok: true, elements };
  const hasTracks = findChild(root, "trk") !== undefined || findChild(root, "rte") !== undefined;
  return { ok: false, errorCode: hasTracks ? "onlyTracks" : "noWaypoints" };
}
