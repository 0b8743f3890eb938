import { XMLBuilder } from "fast-xml-parser";

import type { Location } from "@/features/locations/Location";

const GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1";
const EXTENSION_NAMESPACE = "urn:moonwake:gpx:1";
/** Matches an unpaired surrogate or a noncharacter that XML cannot represent, even as a character reference. */
const NON_XML_CHARACTER_PATTERN = /[\ud800-\udfff\ufffe\uffff]/gu;
const MAX_DECIMAL_COUNT = 30;

// The builder escapes text and omits `undefined` values.
const builder = new XMLBuilder({ ignoreAttributes: false, format: true });

/** GPX does not allow the exponent that `String` writes below 1e-6. */
function formatDegrees(angleDeg: number): string {
  const text = String(angleDeg);
  return text.includes("e") ? angleDeg.toFixed(MAX_DECIMAL_COUNT) : text;
}

function formatCodeUnits(text: string): string {
  return Array.from({ length: text.length }, (_, index) => text.charCodeAt(index)).join(" ");
}

function buildWaypointElement(location: Location): object {
  const xmlName = location.name.replace(NON_XML_CHARACTER_PATTERN, "\ufffd");
  return {
    "@_lat": formatDegrees(location.lat),
    "@_lon": formatDegrees(location.lon),
    name: xmlName,
    extensions: {
      moonwake: {
        "@_xmlns": EXTENSION_NAMESPACE,
        source: location.source,
        isUS: location.isUS,
        timeZone: location.needsTimeZoneRefresh ? undefined : location.timeZone,
        shootingHours: location.shootingHours,
        preferredWinds: location.preferredWinds?.join(" "),
        nameCodeUnits: xmlName === location.name ? undefined : formatCodeUnits(location.name),
      },
    },
  };
}

/** Returns a GPX 1.1 document from which `parseGpx` restores `locations`, apart from their ids and timestamps. */
export function buildGpx(locations: readonly Location[]): string {
  return builder.build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    gpx: {
      "@_version": "1.1",
      "@_creator": "Moonwake",
      "@_xmlns": GPX_NAMESPACE,
      wpt: locations.map(buildWaypointElement),
    },
  });
}
