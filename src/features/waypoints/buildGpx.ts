import { XMLBuilder } from "fast-xml-parser";

import type { Location } from "@/features/locations/Location";

const GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1";
const EXTENSION_NAMESPACE = "urn:moonwake:gpx:1";
const MAX_DECIMAL_COUNT = 30;

// The builder escapes text and omits `undefined` values.
const builder = new XMLBuilder({ ignoreAttributes: false, format: true });

/** GPX does not allow the exponent that `String` writes below 1e-6. */
function formatDegrees(angleDeg: number): string {
  const text = String(angleDeg);
  return text.includes("e") ? angleDeg.toFixed(MAX_DECIMAL_COUNT) : text;
}

function buildWaypointElement(location: Location): object {
  return {
    "@_lat": formatDegrees(location.lat),
    "@_lon": formatDegrees(location.lon),
    name: location.name,
    extensions: {
      moonwake: {
        "@_xmlns": EXTENSION_NAMESPACE,
        source: location.source,
        isUS: location.isUS,
        timeZone: location.needsTimeZoneRefresh ? undefined : location.timeZone,
        shootingHours: location.shootingHours,
        preferredWinds: location.preferredWinds?.join(" "),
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
