import fc from "fast-check";

import { parseLocationName } from "@/features/locations/parseLocationName";
import { parseWaypointFile } from "@/features/waypoints/parseWaypointFile";

export const POND = { name: "Pond", lat: 45.5, lon: -122.6 };

/** `content` is text, which is encoded as UTF-8, or bytes. */
export function parseContent(content, fileName = "waypoints", taskOptions = {}) {
  return parseWaypointFile({ fileName, bytes: new Uint8Array(Buffer.from(content)) }, taskOptions);
}

const SPECIAL_TEXTS = [
  "&amp;",
  "&#65;",
  "&nbsp;",
  "<wpt>",
  "<style>",
  "]]>",
  "<!--",
  "$&",
  "'",
  '"',
  ",",
  ";",
  " ",
  "\ufffd",
];

export const nameArbitrary = fc
  .array(fc.oneof(fc.string({ unit: "binary", maxLength: 3 }), fc.constantFrom(...SPECIAL_TEXTS)))
  .map((texts) => parseLocationName(texts.join("")))
  .filter((result) => result.ok)
  .map((result) => result.name);

export const waypointListArbitrary = fc.array(
  fc.record({
    name: nameArbitrary,
    lat: fc.integer({ min: -90e6, max: 90e6 }).map((value) => value / 1e6),
    lon: fc.integer({ min: -180e6, max: 180e6 }).map((value) => value / 1e6),
  }),
  { minLength: 1 },
);
