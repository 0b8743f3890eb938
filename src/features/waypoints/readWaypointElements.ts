import { MAX_LOCATION_COUNT } from "@/features/locations/Location";

import { parseRootElement } from "./parseRootElement";
import { prefilterGpx } from "./prefilterGpx";
import { findChild, listChildren } from "./xmlNodes";

export const MAX_FILE_SIZE_MB = 10;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_SIZE_MB * 1024 * 1024;
/** Exceeds `MAX_LOCATION_COUNT`, because invalid and repeated waypoints add no location. */
export const MAX_WAYPOINT_COUNT = 2 * MAX_LOCATION_COUNT;

const FIRST_TAG_PATTERN = /<([\w.-]+:)?([\w.-]+)/;
const GPX_TAG_PATTERN = /<(?:[\w.-]+:)?gpx\b/;
/** The byte-order mark and first character of a UTF-16 document that was decoded as UTF-8. */
const UTF16_START_PATTERN = /^\ufffd\ufffd\0?</;
const UTF8_DECLARATION_PATTERN = /^<\?xml[^>]*encoding\s*=\s*["']utf-?8/i;
/** Some devices fill the last block of a file with NUL or SUB characters. */
const TRAILING_PADDING_PATTERN = />[\s\0\x1a]+$/;
/** The root element starts within this many code units. Only a declaration and comments precede it. */
const MAX_PROLOG_LENGTH = 65_536;

export type GpxErrorCode =
  | "fileTooLarge"
  | "encodingUnsupported"
  | "notGpx"
  | "xmlMalformed"
  | "tooManyWaypoints"
  | "onlyTracks"
  | "noWaypoints";

type ElementsResult = { ok: true; elements: unknown[] } | { ok: false; errorCode: GpxErrorCode };

function listWaypointElements(root: unknown): ElementsResult {
  const elements = listChildren(root, "wpt");
  if (elements.length > 0) return { ok: true, elements };
  const hasTracks = findChild(root, "trk") !== undefined || findChild(root, "rte") !== undefined;
  return { ok: false, errorCode: hasTracks ? "onlyTracks" : "noWaypoints" };
}

/** Returns the `wpt` elements of a GPX document. The checks that need no parser run first. */
export function readWaypointElements(fileText: string, onXmlError?: (error: unknown) => void): ElementsResult {
  // A UTF-8 file has at least as many bytes as code units.
  if (fileText.length > MAX_FILE_BYTE_COUNT) return { ok: false, errorCode: "fileTooLarge" };
  const prolog = fileText.slice(0, MAX_PROLOG_LENGTH).trimStart();
  if (UTF16_START_PATTERN.test(prolog)) return { ok: false, errorCode: "encodingUnsupported" };
  if (!GPX_TAG_PATTERN.test(prolog)) return { ok: false, errorCode: "notGpx" };
  // Decoding substitutes U+FFFD for invalid bytes. Only a UTF-8 document can contain that character itself.
  if (!UTF8_DECLARATION_PATTERN.test(prolog) && fileText.includes("\ufffd")) {
    return { ok: false, errorCode: "encodingUnsupported" };
  }

  // `trim` also removes a byte-order mark.
  const xml = prefilterGpx(fileText, MAX_WAYPOINT_COUNT)?.trim();
  if (xml === undefined) return { ok: false, errorCode: "tooManyWaypoints" };
  const [, rootPrefix = "", rootName] = FIRST_TAG_PATTERN.exec(xml) ?? [];
  if (rootName !== "gpx") return { ok: false, errorCode: "notGpx" };

  try {
    return listWaypointElements(parseRootElement(xml.replace(TRAILING_PADDING_PATTERN, ">"), rootPrefix));
  } catch (error) {
    onXmlError?.(error);
    return { ok: false, errorCode: "xmlMalformed" };
  }
}
