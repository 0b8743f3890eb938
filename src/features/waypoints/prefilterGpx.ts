const PREFIX = String.raw`(?:[\w.-]+:)?`;
// An unterminated section matches to the end of the text, which keeps the scan linear and the root element unclosed.
const CDATA_SECTION = String.raw`!\[CDATA\[[^]*?(?:\]\]>|$)`;
const COMMENT = String.raw`(!--)[^]*?(?:-->|$)`;
const TRACK_OR_ROUTE = String.raw`(${PREFIX}(?:trk|rte))(?:\s[^<>]*[^/<>]|\s)?>[^]*?(?:</\1\s*>|$)`;
const WAYPOINT_TAG = String.raw`(${PREFIX}wpt)[\s/>]`;
const MARKUP_PATTERN = new RegExp(`<(?:${TRACK_OR_ROUTE}|${WAYPOINT_TAG}|${COMMENT}|${CDATA_SECTION})`, "g");

/**
 * Returns `xml` without comments and with empty tracks and routes, because the XML parser needs about a second per
 * megabyte on Hermes. Returns null as soon as the number of waypoints exceeds `maxWaypointCount`.
 */
export function prefilterGpx(xml: string, maxWaypointCount: number): string | null {
  let filteredXml = "";
  let copyStartIndex = 0;
  let waypointCount = 0;
  for (const match of xml.matchAll(MARKUP_PATTERN)) {
    const [markup, trackTagName, waypointTagName, commentStart] = match;
    if (waypointTagName !== undefined) {
      waypointCount += 1;
      if (waypointCount > maxWaypointCount) return null;
    } else if (trackTagName !== undefined || commentStart !== undefined) {
      const replacement = trackTagName === undefined ? "" : `<${trackTagName}/>`;
      filteredXml += xml.slice(copyStartIndex, match.index) + replacement;
      copyStartIndex = match.index + markup.length;
    }
  }
  return filteredXml + xml.slice(copyStartIndex);
}
