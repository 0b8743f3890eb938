import { createNumberedLocations } from "./createNumberedLocations";

const POINT_DETAILS = "<ele>112.4</ele><time>2027-10-17T16:02:00Z</time>";

export function wrapInGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample unit" xmlns="http://www.topografix.com/GPX/1/1">
${content}
</gpx>`;
}

/** `name` is inserted as XML, without escaping. */
export function buildWaypointXml(name: string, lat: number | string, lon: number | string): string {
  return `<wpt lat="${lat}" lon="${lon}">${POINT_DETAILS}<name>${name}</name><sym>Flag, Blue</sym></wpt>\n`;
}

export function buildNumberedWaypointsXml(waypointCount: number): string {
  return createNumberedLocations(waypointCount)
    .map(({ name, lat, lon }) => buildWaypointXml(name, lat, lon))
    .join("");
}

/** Each point takes 100 bytes. */
export function buildTrackXml(pointCount: number): string {
  const points = ` <trkpt lat="45.512345" lon="-122.612345">${POINT_DETAILS}</trkpt>\n`.repeat(pointCount);
  return `<trk><name>Morning walk</name><trkseg>\n${points}</trkseg></trk>\n`;
}

/** Has three new waypoints, a duplicate of `RIVER` and two invalid waypoints. */
export const MIXED_GPX = wrapInGpx(
  [
    buildWaypointXml("Duck blind", 45.7123, -122.8045),
    buildWaypointXml(`<![CDATA[Heron's <b> & "pond"; north]]>`, 45.61, -122.71),
    buildWaypointXml("Ladder stand above the second beaver dam on Gales Creek", 45.64, -123.26),
    buildWaypointXml("River", 45.5, -122.6),
    buildWaypointXml("Boat ramp", "", -122.9),
    buildWaypointXml("Trail camera", -122.9, 45.4),
  ].join(""),
);
