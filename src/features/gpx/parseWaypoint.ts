import { splitGraphemes } from "unicode-segmenter/grapheme";
import * as v from "valibot";

import { coordinatesSchema } from "@/features/locations/Location";
import { MAX_NAME_LENGTH, parseLocationName } from "@/features/locations/parseLocationName";

import { parseExtension } from "./parseExtension";
import type { SkippedWaypoint, Waypoint } from "./Waypoint";
import { findChild, findChildText } from "./xmlNodes";

/** Also accepts the exponent and the decimal comma that some exporters write. */
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

function parseDegrees(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(",", ".")) : null;
}

function truncateName(text: string): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text.replace(/\s+/g, " "))) {
    if (graphemes.length === MAX_NAME_LENGTH - 1) break;
    graphemes.push(grapheme);
  }
  return `${graphemes.join("").trimEnd()}…`;
}

/** Returns a name that the location editor accepts: `text`, truncated if necessary, or else `fallbackName`. */
function normalizeName(text: string, fallbackName: string): string {
  let result = parseLocationName(text);
  if (!result.ok && result.errorCode === "nameTooLong") result = parseLocationName(truncateName(text));
  return result.ok ? result.name : fallbackName;
}

/** Reads a `wpt` element. `waypointIndex` is its position in the file, which names a waypoint that has no name. */
export function parseWaypoint(element: unknown, waypointIndex: number): Waypoint | SkippedWaypoint {
  const name = normalizeName(findChildText(element, "name") ?? "", `Waypoint ${waypointIndex + 1}`);

  const latText = findChildText(element, "@_lat");
  const lonText = findChildText(element, "@_lon");
  if (!latText || !lonText) return { name, errorCode: "coordinatesMissing" };
  const lat = parseDegrees(latText);
  const lon = parseDegrees(lonText);
  if (lat === null || lon === null) return { name, errorCode: "coordinatesNotNumeric" };
  if (!v.is(coordinatesSchema, { lat, lon })) return { name, errorCode: "coordinatesOutOfRange" };

  const extensionElement = findChild(findChild(element, "extensions"), "moonwake");
  if (extensionElement === undefined) return { name, lat, lon };
  const extension = parseExtension(extensionElement);
  if (extension === null) return { name, errorCode: "extensionInvalid" };
  const { nameCodeUnits = [], ...locationFields } = extension;
  const exactName = nameCodeUnits.map((codeUnit) => String.fromCharCode(codeUnit)).join("");
  return { name: normalizeName(exactName, name), lat, lon, ...locationFields };
}
