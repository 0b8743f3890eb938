import fc from "fast-check";

import { parseLocationName } from "@/features/locations/parseLocationName";
import { buildTrackXml, buildWaypointXml, MIXED_GPX, wrapInGpx } from "@dev/sampleGpx";

import { parseGpx } from "./parseGpx";

const POND = { name: "Pond", lat: 45.5, lon: -122.6 };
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
])("reads a file with %s", (_description, xml) => {
  expect(parseGpx(xml)).toStrictEqual({ ok: true, waypoints: [POND], skippedWaypointCount: 0 });
});

test.each([
  ["007", "007"],
  ["true", "true"],
  ["Bait & tackle", "Bait & tackle"],
  ["Heron&apos;s &lt;b&gt; &amp; &quot;pond&quot;; north", `Heron's <b> & "pond"; north`],
  ["&amp;lt; &#38;amp;", "&lt; &amp;"],
  ["Troms&#248; &#x1F986;", "Tromsø 🦆"],
  ["<![CDATA[<trk> &amp; <!-- pond]]>", "<trk> &amp; <!-- pond"],
  ["North <![CDATA[&]]> south", "North & south"],
  ["\n  Duck\n  blind\n", "Duck blind"],
  ["", "Waypoint 1"],
  ["🦆".repeat(40), "🦆".repeat(40)],
  ["🦆".repeat(41), `${"🦆".repeat(39)}…`],
])("reads the name %j as %j", (nameXml, expectedName) => {
  expect(parseGpx(wrapInGpx(buildWaypointXml(nameXml, 1, 2))).waypoints[0].name).toBe(expectedName);
});

test.each([
  ["<cmt>Deep</cmt><desc>Big hole</desc>", "Big hole"],
  ["<name> </name><cmt>Deep</cmt>", "Deep"],
  ["<name>001</name><desc>Big hole</desc>", "001"],
])("names a waypoint with %s %j", (childrenXml, expectedName) => {
  expect(parseGpx(wrapInGpx(`<wpt lat="1" lon="2">${childrenXml}</wpt>`)).waypoints[0].name).toBe(expectedName);
});

test("numbers a waypoint without a name by its position in the file", () => {
  const { waypoints } = parseGpx(wrapInGpx(`${POND_XML}<wpt lat="0" lon="0"/>`));

  expect(waypoints[1]).toEqual({ name: "Waypoint 2", lat: 0, lon: 0 });
});

test.each([
  [`lon="1"`, "coordinatesMissing"],
  [`lat="" lon="1"`, "coordinatesMissing"],
  [`lat="1" lon=" "`, "coordinatesMissing"],
  [`lat="0x10" lon="1"`, "coordinatesNotNumeric"],
  [`lat="45.5S" lon="1"`, "coordinatesNotNumeric"],
  [`lat="NaN" lon="1"`, "coordinatesNotNumeric"],
  [`lat="90.1" lon="1"`, "coordinatesOutOfRange"],
  [`lat="1" lon="-180.1"`, "coordinatesOutOfRange"],
])("skips a waypoint with %s as %s", (attributes, errorCode) => {
  const onWaypointSkipped = jest.fn();

  const result = parseGpx(wrapInGpx(`<wpt ${attributes}/>${POND_XML}`), { onWaypointSkipped });

  expect(result).toEqual({ ok: true, waypoints: [POND], skippedWaypointCount: 1 });
  expect(onWaypointSkipped.mock.calls).toEqual([[{ name: "Waypoint 1", errorCode }]]);
});

test.each([
  ["an empty file", "notGpx", ""],
  ["CSV", "notGpx", "name,lat,lon\nPond,45.5,-122.6"],
  ["HTML that quotes GPX", "notGpx", `<html><gpx>${POND_XML}</gpx></html>`],
  ["a track", "onlyTracks", wrapInGpx(buildTrackXml(3))],
  ["a route", "onlyTracks", wrapInGpx(`<rte><rtept lat="1" lon="2"/></rte>`)],
  ["an empty root element", "noWaypoints", "<gpx/>"],
  ["mismatched tags", "xmlMalformed", wrapInGpx(POND_XML.replace("</name>", ""))],
  ["two concatenated documents", "xmlMalformed", `<gpx>${POND_XML}</gpx>`.repeat(2)],
  ["2,001 waypoints", "tooManyWaypoints", wrapInGpx(POND_XML.repeat(2001))],
  ["11 MB of text", "fileTooLarge", wrapInGpx(POND_XML + buildTrackXml(110_000))],
  [
    "Latin-1 letters without a declared encoding",
    "encodingUnsupported",
    Buffer.from(`<gpx>${buildWaypointXml("Café", 1, 2)}</gpx>`, "latin1").toString(),
  ],
  ["a binary file", "notGpx", Buffer.from([0x50, 0x4b, 0x03, 0x04, 0xff]).toString()],
  ["UTF-16", "encodingUnsupported", Buffer.from(`\ufeff${MIXED_GPX}`, "utf16le").toString()],
  [
    "Latin-1 letters",
    "encodingUnsupported",
    Buffer.from(wrapInGpx(buildWaypointXml("Tromsø", 1, 2)).replace("UTF-8", "ISO-8859-1"), "latin1").toString(),
  ],
])("rejects %s with %s", (_description, errorCode, text) => {
  expect(parseGpx(text)).toEqual({ ok: false, errorCode });
});

test("rejects a file that is truncated at any offset", () => {
  const xml = MIXED_GPX.replace("</gpx>", `<!-- end -->${buildTrackXml(2)}</gpx>`);
  const prefixes = Array.from({ length: xml.length }, (_, length) => xml.slice(0, length));

  expect(prefixes.filter((prefix) => parseGpx(prefix).ok)).toEqual([]);
});

test("returns only valid waypoints after any edit of a file", () => {
  const insertedTextArbitrary = fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom("<", "&", '"', "<trk>", "]]>"));
  fc.assert(
    fc.property(fc.nat(MIXED_GPX.length), fc.nat(20), insertedTextArbitrary, (offset, removedLength, insertedText) => {
      const { waypoints = [] } = parseGpx(
        MIXED_GPX.slice(0, offset) + insertedText + MIXED_GPX.slice(offset + removedLength),
      );

      for (const { name, lat, lon } of waypoints) {
        expect(parseLocationName(name)).toEqual({ ok: true, name });
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lon)).toBeLessThanOrEqual(180);
      }
    }),
    { seed: 11, numRuns: 500 },
  );
});
