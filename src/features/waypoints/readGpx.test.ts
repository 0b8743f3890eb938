import { buildNumberedWaypointsXml, buildTrackXml, buildWaypointXml, MIXED_GPX, wrapInGpx } from "@dev/sampleGpx";
import { parseContent, POND } from "@tests/support/waypointFixtures";

const POND_XML = buildWaypointXml("Pond", 45.5, -122.6);

test.each([
  ["GPX 1.1", wrapInGpx(POND_XML)],
  ["GPX 1.0", `<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0"><name>File</name>${POND_XML}</gpx>`],
  ["a byte-order mark", `\ufeff${wrapInGpx(POND_XML)}`],
  ["blank lines before the declaration", `\n\n${wrapInGpx(POND_XML)}`],
  ["CRLF line endings", wrapInGpx(POND_XML).replaceAll("\n", "\r\n")],
  ["NUL padding", `${wrapInGpx(POND_XML)}\r\n\0\0\0`],
  ["an end-of-file character", `${wrapInGpx(POND_XML)}\x1a`],
  ["a foreign name element", wrapInGpx(POND_XML.replace("<name>", "<x:name>A</x:name><name>"))],
  [
    "a foreign name element and namespace prefixes",
    `<g:gpx><g:wpt g:lat="45.5" g:lon="-122.6"><x:name>A</x:name><g:sym/><g:name>Pond</g:name></g:wpt></g:gpx>`,
  ],
  ["a prefix on the waypoint only", wrapInGpx(`<g:wpt lat="45.5" lon="-122.6"><g:name>Pond</g:name></g:wpt>`)],
  ["comments around the root", `<!-- <kml> --><gpx>${POND_XML}</gpx><!-- <wpt> -->`],
  ["a link", wrapInGpx(POND_XML.replace("<sym>", `<link href="a?b&c"><text>wpt</text></link><sym>`))],
  ["HTML line breaks in a description", wrapInGpx(POND_XML.replace("<sym>", "<desc>Deep<br/>Cold</desc><sym>"))],
  ["a document type", `<!DOCTYPE gpx><gpx>${POND_XML}</gpx>`],
  ["ASCII text declared as Latin-1", wrapInGpx(POND_XML).replace("UTF-8", "ISO-8859-1")],
  ["namespace prefixes", `<g:gpx xmlns:g="x"><g:wpt lat="45.5" lon="-122.6"><g:name>Pond</g:name></g:wpt></g:gpx>`],
  ["loosely written attributes", wrapInGpx(`<wpt\n lon = '-122.6' lat=" +45.50 "><name lang="en">Pond</name></wpt>`)],
  ["a decimal comma and an exponent", wrapInGpx(buildWaypointXml("Pond", "45,5", "-1.226E2"))],
  ["a commented-out waypoint", wrapInGpx(`<!-- <trk> ${POND_XML} -->${POND_XML}`)],
  ["tracks around the waypoint", wrapInGpx(buildTrackXml(2) + POND_XML + buildTrackXml(2))],
  ["empty tracks before the waypoint", wrapInGpx(`<trk/><trk /><trk id="1"/>${POND_XML}${buildTrackXml(1)}`)],
  [
    "foreign extensions",
    wrapInGpx(
      POND_XML.replace("<sym>", "<extensions><x:name>A</x:name><x:timeZone>UTC</x:timeZone></extensions><sym>"),
    ),
  ],
])("reads a file with %s", async (_description, xml) => {
  expect((await parseContent(xml)).waypoints).toStrictEqual([POND]);
});

test.each([
  ["007", "007"],
  ["true", "true"],
  ["Bait & tackle", "Bait & tackle"],
  ["Heron&apos;s &lt;b&gt; &amp; &quot;pond&quot;; north", `Heron's <b> & "pond"; north`],
  ["&amp;lt; &#38;amp;", "&lt; &amp;"],
  ["Troms&#248; &#x1F986;", "Tromsø 🦆"],
  ["<![CDATA[<trk> &amp; <!-- pond]]>", "<trk> &amp; <!-- pond"],
  ["Caf&eacute;&nbsp;reef 72&deg;", "Café reef 72°"],
  ["Bait&notes &unknown; &constructor;", "Bait&notes &unknown; &constructor;"],
  ["<![CDATA[&nbsp;]]>&deg;<![CDATA[&lt;]]>", "&nbsp;°&lt;"],
  ["North <![CDATA[&]]> south", "North & south"],
  ["\n  Duck\n  blind\n", "Duck blind"],
  ["", "Waypoint 1"],
  ["🦆".repeat(40), "🦆".repeat(40)],
  ["🦆".repeat(41), `${"🦆".repeat(26)}…${"🦆".repeat(13)}`],
])("reads the name %j as %j", async (nameXml, expectedName) => {
  expect((await parseContent(wrapInGpx(buildWaypointXml(nameXml, 1, 2)))).waypoints[0].name).toBe(expectedName);
});

test.each([
  ["<cmt>Deep</cmt><desc>Big hole</desc>", "Big hole"],
  ["<name> </name><cmt>Deep</cmt>", "Deep"],
  ["<name>001</name><desc>Big hole</desc>", "001"],
])("names a waypoint with %s %j", async (childrenXml, expectedName) => {
  expect((await parseContent(wrapInGpx(`<wpt lat="1" lon="2">${childrenXml}</wpt>`))).waypoints[0].name).toBe(
    expectedName,
  );
});

test("numbers a waypoint without a name by its position in the file", async () => {
  const { waypoints } = await parseContent(wrapInGpx(`${POND_XML}<wpt lat="0" lon="0"/>`));

  expect(waypoints[1]).toEqual({ name: "Waypoint 2", lat: 0, lon: 0 });
});

test.each([
  [`lon="1"`, "coordinatesMissing"],
  [`lat="" lon="1"`, "coordinatesMissing"],
  [`lat="1" lon=" "`, "coordinatesMissing"],
  [`lat="0x10" lon="1"`, "coordinatesUnreadable"],
  [`lat="45.5S" lon="1"`, "coordinatesUnreadable"],
  [`lat="NaN" lon="1"`, "coordinatesUnreadable"],
  [`lat="90.1" lon="1"`, "coordinatesOutOfRange"],
  [`lat="1" lon="-180.1"`, "coordinatesOutOfRange"],
])("skips a waypoint with %s as %s", async (attributes, errorCode) => {
  const result = await parseContent(wrapInGpx(`<wpt ${attributes}/>${POND_XML}`));

  expect(result).toMatchObject({ waypoints: [POND], skippedWaypoints: [{ name: "Waypoint 1", errorCode }] });
});

test("ignores the attributes of another namespace", async () => {
  const { waypoints } = await parseContent(wrapInGpx(`<wpt lat="1" lon="2" x:lat="50" x:lon="60"/>`));

  expect(waypoints).toMatchObject([{ lat: 1, lon: 2 }]);
});

test("reads 92 waypoints beside 12.5 MB of tracks", async () => {
  const { waypoints } = await parseContent(wrapInGpx(buildNumberedWaypointsXml(92) + buildTrackXml(125_000)));

  expect(waypoints).toHaveLength(92);
});

test("reads 500 CDATA names before 5 MB of tracks", async () => {
  const waypointsXml = POND_XML.replace("Pond", "<![CDATA[Pond]]>").repeat(500);

  const { waypoints } = await parseContent(wrapInGpx(waypointsXml + buildTrackXml(50_000)));

  expect(waypoints).toEqual(Array(500).fill(POND));
});

test.each([
  ["HTML that quotes GPX", "formatUnsupported", `<html><gpx>${POND_XML}</gpx></html>`],
  ["a track", "onlyTracks", wrapInGpx(buildTrackXml(3))],
  ["a route", "onlyTracks", wrapInGpx(`<rte><rtept lat="1" lon="2"/></rte>`)],
  ["an empty root element", "noWaypoints", "<gpx/>"],
  ["mismatched tags", "xmlMalformed", wrapInGpx(POND_XML.replace("</name>", ""))],
  ["an unclosed waypoint", "xmlMalformed", wrapInGpx(POND_XML.replace("</wpt>", "") + POND_XML)],
  ["an unclosed style element", "xmlMalformed", wrapInGpx(POND_XML.replace("<sym>", "<style><sym>"))],
  ["an unclosed script element", "xmlMalformed", wrapInGpx(POND_XML.replace("<sym>", "<script><sym>"))],
  ["a truncated second document", "xmlMalformed", `<gpx>${POND_XML}</gpx><gpx>${POND_XML}`],
])("rejects %s with %s", async (_description, errorCode, text) => {
  expect(await parseContent(text)).toMatchObject({ ok: false, errorCode });
});

test("rejects a file that is truncated at any offset", async () => {
  const xml = MIXED_GPX.replace("</gpx>", `<!-- end -->${buildTrackXml(2)}<gpxx:a></gpxx:a></gpx>`);

  const results = await Promise.all(Array.from(xml, (_character, length) => parseContent(xml.slice(0, length))));

  expect(results.filter((result) => result.ok)).toEqual([]);
});
