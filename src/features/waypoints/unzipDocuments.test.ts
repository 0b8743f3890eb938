import { strToU8, Zip, ZipDeflate, zipSync } from "fflate";

import { createNumberedLocations } from "@dev/createNumberedLocations";
import { buildPlacemarkXml, wrapInKml } from "@dev/sampleKml";
import { parseContent, POND } from "@tests/support/waypointFixtures";

import { MAX_FILE_BYTE_COUNT } from "./importLimits";

const POND_KML = strToU8(wrapInKml(buildPlacemarkXml("Pond", 45.5, -122.6)));
const LINK_KML = strToU8(wrapInKml("<NetworkLink><Link><href>files/a.kml</href></Link></NetworkLink>"));
const BINARY_CONTENT = Uint8Array.of(0x89, 0xff, 0x00);

/** Writes the sizes after the data, as Google's exporters do. */
function zipWithDataDescriptor(bytes, options = {}) {
  const chunks = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate("doc.kml", options);
  archive.add(entry);
  entry.push(bytes, true);
  archive.end();
  return Buffer.concat(chunks);
}

function zipWithDeclaredSize(byteCount) {
  const archive = Buffer.from(zipSync({ "doc.kml": POND_KML }));
  const sizeOffset = archive.indexOf("PK\x01\x02") + 24;
  archive.writeUInt32LE(byteCount, sizeOffset);
  return archive;
}

function zipWithChangedDigit() {
  const archive = Buffer.from(zipSync({ "doc.kml": POND_KML }, { level: 0 }));
  archive.write("3", archive.indexOf("45.5"));
  return archive;
}

/** Moves the unzipped size to a ZIP64 field, and the directory's offset to a ZIP64 end record, as `zip -fz` does. */
function zipWithZip64Fields() {
  const sizeField = Buffer.alloc(8);
  sizeField.writeUInt32LE(POND_KML.length);
  // fflate rejects the ZIP64 field id 1, so it is written below.
  const archive = Buffer.from(zipSync({ "doc.kml": [POND_KML, { extra: { 0xcafe: sizeField } }] }));
  const directoryOffset = archive.indexOf("PK\x01\x02");
  const endOffset = archive.indexOf("PK\x05\x06");
  archive.writeUInt16LE(1, directoryOffset + 46 + "doc.kml".length);
  archive.writeUInt32LE(0xffffffff, directoryOffset + 24);
  archive.writeUInt32LE(0xffffffff, endOffset + 16);
  const recordAndLocator = Buffer.alloc(76);
  recordAndLocator.write("PK\x06\x06");
  recordAndLocator.writeUInt32LE(1, 32);
  recordAndLocator.writeUInt32LE(directoryOffset, 48);
  recordAndLocator.write("PK\x06\x07", 56);
  recordAndLocator.writeUInt32LE(endOffset, 64);
  return Buffer.concat([archive.subarray(0, endOffset), recordAndLocator, archive.subarray(endOffset)]);
}

test.each([
  ["an image before the document", zipSync({ "files/icon.png": BINARY_CONTENT, "doc.kml": POND_KML })],
  ["a document with another name", zipSync({ "Étangs/Carte.KML": POND_KML })],
  ["no compression", zipSync({ "doc.kml": POND_KML }, { level: 0 })],
  ["a linked document", zipSync({ "doc.kml": LINK_KML, "files/a.kml": POND_KML })],
  ["macOS metadata", zipSync({ "__MACOSX/._doc.kml": BINARY_CONTENT, "doc.kml": POND_KML })],
  ["a data descriptor", zipWithDataDescriptor(POND_KML)],
  [
    "a ZIP signature in the deflated data",
    zipWithDataDescriptor(Buffer.concat([strToU8("<!-- PK\x07\x08 -->"), POND_KML]), { level: 0 }),
  ],
  ["ZIP64 fields", zipWithZip64Fields()],
])("reads an archive with %s", async (_description, archive) => {
  expect((await parseContent(archive)).waypoints).toEqual([POND]);
});

test("reads a document that spans several chunks", async () => {
  const placemarks = createNumberedLocations(6000).map(({ name, lat, lon }) => buildPlacemarkXml(name, lat, lon));

  const { waypoints } = await parseContent(zipWithDataDescriptor(strToU8(wrapInKml(placemarks.join("")))));

  expect(waypoints.length).toBe(6000);
});

test.each([
  [
    "over 50 MB once unzipped",
    "archiveTooLarge",
    zipSync({ "doc.kml": new Uint8Array(MAX_FILE_BYTE_COUNT + 1) }, { level: 1 }),
  ],
  ["a document above its declared size", "archiveMalformed", zipWithDeclaredSize(10)],
  ["a document below its declared size", "archiveMalformed", zipWithDeclaredSize(1000)],
  ["a checksum mismatch", "archiveMalformed", zipWithChangedDigit()],
  ["a truncated directory", "archiveMalformed", zipSync({ "doc.kml": POND_KML }).slice(0, -10)],
  ["no document", "formatUnsupported", zipSync({ "icon.png": BINARY_CONTENT })],
])("rejects an archive with %s as %s", async (_description, errorCode, archive) => {
  expect((await parseContent(archive)).errorCode).toBe(errorCode);
});
