import fc from "fast-check";
import { strToU8, zipSync } from "fflate";

import { parseLocationName } from "@/features/locations/parseLocationName";
import { buildNumberedWaypointsXml, buildWaypointXml, MIXED_GPX, wrapInGpx } from "@dev/sampleGpx";
import { buildPlacemarkXml, LINE_PLACEMARK_XML, wrapInKml } from "@dev/sampleKml";
import { parseContent } from "@tests/support/waypointFixtures";

import { MAX_FILE_BYTE_COUNT } from "./importLimits";

const LAKE = { name: "Lago Espolón", lat: -43.2, lon: -71.9 };
const LAKE_GPX = wrapInGpx(buildWaypointXml(LAKE.name, LAKE.lat, LAKE.lon).replace("<sym>", "<desc>72°F</desc><sym>"));
const LAKE_CSV = "name,lat,lon\nLago Espolón,-43.2,-71.9\n";
const LAKE_KML = wrapInKml(buildPlacemarkXml(LAKE.name, LAKE.lat, LAKE.lon) + LINE_PLACEMARK_XML);

test.each([
  ["GPX declared as ISO-8859-1", Buffer.from(LAKE_GPX.replace("UTF-8", "ISO-8859-1"), "latin1")],
  ["GPX in UTF-16LE", Buffer.from(`\ufeff${LAKE_GPX}`, "utf16le")],
  ["KML declared as windows-1252", Buffer.from(LAKE_KML.replace("UTF-8", "windows-1252"), "latin1")],
  ["CSV with a UTF-8 byte-order mark", `\ufeff${LAKE_CSV}`],
  ["CSV in UTF-16BE", Buffer.from(`\ufeff${LAKE_CSV}`, "utf16le").swap16()],
])("decodes %s", async (_description, content) => {
  expect((await parseContent(content)).waypoints).toEqual([LAKE]);
});

test("detects the format from the content and not from fileName", async () => {
  expect((await parseContent(LAKE_KML, "lake.gpx")).waypoints).toEqual([LAKE]);
});

test.each([
  ["an empty file", "fileEmpty", "a.gpx", ""],
  ["white space", "fileEmpty", "a.csv", "\ufeff\r\n"],
  ["Latin-1 bytes declared as UTF-8", "encodingInvalid", "a.gpx", Buffer.from(LAKE_GPX, "latin1")],
  ["Latin-1 bytes in CSV", "encodingInvalid", "a.csv", Buffer.from(LAKE_CSV, "latin1")],
  ["an image", "formatUnsupported", "a.jpg", [0xff, 0xd8, 0xff, 0xe0]],
  ["GeoJSON", "formatUnsupported", "a.json", `{"type":"Point",\n"coordinates":[1,2]}`],
  ["a backup", "backupUnsupported", "a.json", `{"format":"moonwake-backup","version":1}`],
  ["a zipped workbook", "workbookUnsupported", "a.xlsx", zipSync({ "xl/workbook.xml": strToU8("<workbook/>") })],
  ["a binary workbook", "workbookUnsupported", "a.xls", [0xd0, 0xcf, 0x11, 0xe0]],
])("rejects %s with %s", async (_description, errorCode, fileName, content) => {
  expect(await parseContent(content, fileName)).toMatchObject({ ok: false, errorCode });
});

test("rejects a file over 50 MB", async () => {
  expect((await parseContent(new ArrayBuffer(MAX_FILE_BYTE_COUNT + 1))).errorCode).toBe("fileTooLarge");
});

describe.each([
  ["GPX", (count) => wrapInGpx(`<wpt lat="1" lon="2"/>`.repeat(count))],
  ["KML", (count) => wrapInKml(LINE_PLACEMARK_XML + buildPlacemarkXml("A", 1, 2).repeat(count))],
  ["CSV", (count) => `Title\nname,lat,lon\n${"A,1,2\n\n".repeat(count)}`],
])("the waypoint limit of %s", (_format, buildText) => {
  test("admits 20,000", async () => {
    expect((await parseContent(buildText(20_000))).waypoints.length).toBe(20_000);
  });

  test("rejects 20,001", async () => {
    expect((await parseContent(buildText(20_001))).errorCode).toBe("tooManyWaypoints");
  });
});

describe.each([
  ["GPX", wrapInGpx(buildNumberedWaypointsXml(2000))],
  ["KMZ", zipSync({ "doc.kml": strToU8(wrapInKml(buildPlacemarkXml("A", 1, 2).repeat(2000))) })],
  ["CSV", `name,lat,lon\n${"A,1,2\n".repeat(2000)}`],
])("taskOptions for %s", (_format, content) => {
  test("onProgress receives ascending fractions", async () => {
    const fractions = [];

    await parseContent(content, "waypoints", { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBeGreaterThan(0.5);
  });

  test("an aborted signal rejects", async () => {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0 && controller.abort();

    await expect(parseContent(content, "waypoints", { signal: controller.signal, onProgress })).rejects.toThrow(
      "aborted",
    );
  });
});

test.each([
  ["GPX", strToU8(MIXED_GPX)],
  ["KML", strToU8(LAKE_KML)],
  ["KMZ", zipSync({ "doc.kml": strToU8(LAKE_KML) }, { mtime: "2027-01-01" })],
  ["CSV", strToU8(LAKE_CSV.repeat(2))],
])("resolves with only valid waypoints after any edit of a %s file", async (_format, bytes) => {
  const insertedTextArbitrary = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("<", "&", '"', ",", "<style>", "]]>"),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.nat(bytes.length),
      fc.nat(20),
      insertedTextArbitrary,
      async (offset, removedCount, insertedText) => {
        const parts = [bytes.subarray(0, offset), strToU8(insertedText), bytes.subarray(offset + removedCount)];

        const { waypoints = [] } = await parseContent(Buffer.concat(parts));

        for (const { name, lat, lon } of waypoints) {
          expect(parseLocationName(name)).toEqual({ ok: true, name });
          expect(Math.abs(lat)).toBeLessThanOrEqual(90);
          expect(Math.abs(lon)).toBeLessThanOrEqual(180);
        }
      },
    ),
    { seed: 11, numRuns: 200 },
  );
});
