import fc from "fast-check";

import { buildPlacemarkXml, LINE_PLACEMARK_XML, wrapInKml } from "@dev/sampleKml";
import { parseContent, POND, waypointListArbitrary } from "@tests/support/waypointFixtures";

const POND_XML = buildPlacemarkXml("Pond", 45.5, -122.6);
const POINT_XML = "<Point><coordinates>-122.6,45.5</coordinates></Point>";
const POLYGON_XML =
  "<Polygon><outerBoundaryIs><LinearRing><coordinates>1,2 3,4 1,2</coordinates></LinearRing></outerBoundaryIs></Polygon>";

function wrapInPlacemark(content) {
  return wrapInKml(`<Placemark id="1">${content}</Placemark>`);
}

test.each([
  ["nested folders", wrapInKml(`${"<Folder><name>A</name>".repeat(50)}${POND_XML}${"</Folder>".repeat(50)}`)],
  ["no Document element", `<kml>${POND_XML}</kml>`],
  ["no kml element", `<Folder>${POND_XML}</Folder>`],
  ["namespace prefixes", wrapInKml(POND_XML).replace(/<(\/?)(?=\w)/g, "<$1kml:")],
  ["white space in the tuple", wrapInKml(POND_XML.replace("-122.6,45.5,0", "\n  -122.6, 45.5, 0\n"))],
  ["a camera position", wrapInPlacemark(`<name>Pond</name><LookAt><longitude>1</longitude></LookAt>${POINT_XML}`)],
  ["an author", wrapInPlacemark(`<atom:author><atom:name>A</atom:name></atom:author><name>Pond</name>${POINT_XML}`)],
  [
    "a point that labels an area",
    wrapInPlacemark(`<name>Pond</name><MultiGeometry>${POLYGON_XML}${POINT_XML}</MultiGeometry>`),
  ],
  [
    "markup in a description",
    wrapInPlacemark(`<name>Pond</name><description><![CDATA[<br></Placemark>]]></description>${POINT_XML}`),
  ],
  [
    "the name in a Data field",
    wrapInPlacemark(`<ExtendedData><Data name="name"><value>Pond</value></Data></ExtendedData>${POINT_XML}`),
  ],
  [
    "the name in a SimpleData field",
    wrapInPlacemark(
      `<ExtendedData><SchemaData><SimpleData name="SITE_NAME">Pond</SimpleData></SchemaData></ExtendedData>${POINT_XML}`,
    ),
  ],
])("reads a file with %s", async (_description, xml) => {
  expect((await parseContent(xml)).waypoints).toEqual([POND]);
});

test("reads every point of a MultiGeometry", async () => {
  const xml = wrapInPlacemark(`<MultiGeometry>${POINT_XML}${POINT_XML.replace("45.5", "46")}</MultiGeometry>`);

  expect((await parseContent(xml)).waypoints).toMatchObject([{ lat: 45.5 }, { lat: 46 }]);
});

test("counts lines, areas and tracks as skipped", async () => {
  const shapesXml = `${LINE_PLACEMARK_XML}<Placemark>${POLYGON_XML}</Placemark><Placemark><gx:Track/></Placemark>`;

  expect(await parseContent(wrapInKml(shapesXml + POND_XML))).toMatchObject({
    waypoints: [POND],
    skippedShapeCount: 3,
  });
});

test.each([
  ["<address>1 Main St</address>", "coordinatesMissing"],
  ["<Point><coordinates/></Point>", "coordinatesMissing"],
  ["<Point><coordinates>6,17,45,85</coordinates></Point>", "coordinatesUnreadable"],
  ["<Point><coordinates>45.5,-122.6</coordinates></Point>", "coordinatesOutOfRange"],
])("skips a placemark with %s as %s", async (content, errorCode) => {
  const { skippedWaypoints } = await parseContent(wrapInPlacemark(`<name>Pond</name>${content}`));

  expect(skippedWaypoints).toEqual([{ name: "Pond", errorCode }]);
});

test.each([
  ["onlyShapes", LINE_PLACEMARK_XML],
  ["onlyNetworkLinks", "<NetworkLink><Link><href>map.kml</href></Link></NetworkLink>"],
  ["noWaypoints", "<Folder/>"],
])("returns %s for %j", async (errorCode, content) => {
  expect((await parseContent(wrapInKml(content))).errorCode).toBe(errorCode);
});

test("rejects a file that is truncated at any offset", async () => {
  const xml = wrapInKml(POND_XML + LINE_PLACEMARK_XML);

  const results = await Promise.all(Array.from(xml, (_character, length) => parseContent(xml.slice(0, length))));

  expect(results.filter((result) => result.ok)).toEqual([]);
});

test("reads any list of waypoints", async () => {
  const escapeText = (text) => text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  await fc.assert(
    fc.asyncProperty(waypointListArbitrary, async (waypoints) => {
      const placemarks = waypoints.map(({ name, lat, lon }) => buildPlacemarkXml(escapeText(name), lat, lon));

      expect((await parseContent(wrapInKml(placemarks.join("")))).waypoints).toEqual(waypoints);
    }),
    { seed: 17 },
  );
});
