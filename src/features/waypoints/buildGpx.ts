import { stringify, type TNode } from "txml/txml";

import type { Location } from "@/features/locations/Location";
import { findLocationTideStation } from "@/features/tides/findLocationTideStation";

import { normalizeLongitude } from "./normalizeLongitude";

const XML_DECLARATION = `<?xml version="1.0" encoding="UTF-8"?>`;
const GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1";
const EXTENSION_NAMESPACE = "urn:moonwake:gpx:1";
/** XML Schema requires a validator to accept decimals of this many digits. */
const MAX_DIGIT_COUNT = 18;

/** GPX does not allow the exponent that `String` writes below 1e-6. */
function formatDegrees(angleDeg: number): string {
  const text = String(angleDeg);
  const [, fractionText = ""] = text.split(".");
  return text.includes("e") || fractionText.length > MAX_DIGIT_COUNT ? angleDeg.toFixed(MAX_DIGIT_COUNT) : text;
}

/** Puts each child on its own line. */
function createElement(tagName: string, attributes: Record<string, string>, children: TNode[]): TNode {
  return { tagName, attributes, children: ["\n", ...children.flatMap((child) => [child, "\n"])] };
}

/** Returns an element for each field that is not `undefined`. */
function createTextElements(fields: Record<string, string | number | boolean | undefined>): TNode[] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([tagName, value]) => ({ tagName, attributes: {}, children: [String(value)] }));
}

function buildExtensionElement(location: Location): TNode {
  const children = createTextElements({
    source: location.source,
    isUS: location.isUS,
    timeZone: location.needsTimeZoneRefresh ? undefined : location.timeZone,
    chosenTimeZone: location.chosenTimeZone,
    preferredWinds: location.preferredWinds?.join(" "),
    tideStationId: findLocationTideStation(location)?.id,
    preferredTideStages: location.preferredTideStages?.join(" "),
  });
  if (location.shootingHours !== undefined) {
    children.push(createElement("shootingHours", {}, createTextElements(location.shootingHours)));
  }
  return createElement("moonwake", { xmlns: EXTENSION_NAMESPACE }, children);
}

function buildWaypointElement(location: Location): TNode {
  const attributes = { lat: formatDegrees(location.lat), lon: formatDegrees(normalizeLongitude(location.lon)) };
  return createElement("wpt", attributes, [
    ...createTextElements({ name: location.name }),
    createElement("extensions", {}, [buildExtensionElement(location)]),
  ]);
}

/**
 * Returns a GPX 1.1 document from which `parseWaypointFile` restores each location's name, position and options.
 * `storedLocations` must not have passed through `resolveTimeZone`, which can substitute the device's zone.
 */
export function buildGpx(storedLocations: readonly Location[]): string {
  const attributes = { version: "1.1", creator: "Moonwake", xmlns: GPX_NAMESPACE };
  const root = createElement("gpx", attributes, storedLocations.map(buildWaypointElement));
  return `${XML_DECLARATION}\n${stringify([root], { encodeEntities: true, keepWhitespace: true })}\n`;
}
