import * as v from "valibot";

import { coordinatesSchema } from "@/features/coordinates/Coordinates";
import { MAX_NAME_LENGTH, parseLocationName } from "@/features/locations/parseLocationName";
import { truncateToGraphemes } from "@/utils/truncateText";

import { parseExtension } from "./parseExtension";
import { FOREIGN_NAME_ELEMENT } from "./parseRootElement";
import type { SkippedWaypoint, Waypoint } from "./Waypoint";
import { findChild, findChildText } from "./xmlNodes";

/** Also accepts the exponent and the decimal comma that some exporters write. */
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const NAME_SOURCES = ["name", FOREIGN_NAME_ELEMENT, "desc", "cmt"];

function parseDegrees(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(",", ".")) : null;
}

/** Returns the first text of `element` that the location editor accepts as a name, truncated if necessary. */
function findName(element: unknown): string | undefined {
  for (const childName of NAME_SOURCES) {
    const text = findChildText(element, childName) ?? "";
    let result = parseLocationName(text);
    if (!result.ok && result.errorCode === "nameTooLong") {
      result = parseLocationName(truncateToGraphemes(text.replace(/\s+/g, " "), MAX_NAME_LENGTH));
    }
    if (result.ok) return result.name;
  }
  return undefined;
}

/** Reads a `wpt` element. `waypointIndex` is its position in the file, which names a waypoint that has no name. */
export function parseWaypoint(element: unknown, waypointIndex: number): Waypoint | SkippedWaypoint {
  const name = findName(element) ?? `Waypoint ${waypointIndex + 1}`;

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
  return { name, lat, lon, ...extension };
}
