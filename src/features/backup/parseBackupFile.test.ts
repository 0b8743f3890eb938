import fc from "fast-check";
import { strToU8, zipSync } from "fflate";

import { createBackup } from "@dev/sampleBackup";
import { RIVER } from "@dev/sampleData";
import { MIXED_GPX } from "@dev/sampleGpx";
import version1File from "@tests/fixtures/backupVersion1.json";
import { buildSampleText, parseContent } from "@tests/support/backupFixtures";
import { createTrip, createTrips } from "@tests/support/logFixtures";

import { computeChecksum } from "./computeChecksum";
import { parseBackupFile } from "./parseBackupFile";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const TEXT = JSON.stringify(version1File, null, 2);

function createEditedFile(editFile) {
  const file = JSON.parse(TEXT);
  editFile(file);
  return file;
}

/** The edited file has a matching checksum. */
async function parseEditedFile(editFile) {
  const file = createEditedFile(editFile);
  return parseContent(JSON.stringify({ ...file, checksum: await computeChecksum(file) }));
}

test.each([
  ["a UTF-8 byte-order mark", `\ufeff${TEXT}`],
  ["UTF-16LE encoding", Buffer.from(`\ufeff${TEXT}`, "utf16le")],
  ["CRLF line endings", TEXT.replaceAll("\n", "\r\n")],
  ["tab indentation", JSON.stringify(version1File, null, "\t")],
])("reads the same backup from a file with %s", async (_description, content) => {
  const { backup } = await parseContent(TEXT);

  expect(await parseContent(content)).toEqual({ ok: true, backup });
});

test("accepts a backup under any fileName", async () => {
  expect((await parseContent(TEXT, "attachment.bin")).ok).toBe(true);
});

test.each(["", " \r\n", "\ufeff"])("returns fileEmpty for %j", async (content) => {
  expect(await parseContent(content)).toEqual({ ok: false, errorCode: "fileEmpty" });
});

test.each([
  ["waypoints.gpx", MIXED_GPX],
  ["waypoints.csv", "name,lat,lon\nPond,44,-121"],
  ["waypoints.kmz", zipSync({ "doc.kml": strToU8("<kml/>") })],
  ["waypoints.json", '{"type":"FeatureCollection","features":[]}'],
  ["null.json", "null"],
])("returns notBackup for %s", async (fileName, content) => {
  expect(await parseContent(content, fileName)).toEqual({ ok: false, errorCode: "notBackup" });
});

test.each([
  ["bytes that are invalid in UTF-8", Buffer.from(TEXT, "latin1")],
  ["a zero-filled file", new Uint8Array(100)],
])("returns jsonMalformed for %s", async (_description, content) => {
  expect(await parseContent(content)).toEqual({ ok: false, errorCode: "jsonMalformed" });
});

test.each([
  ["a changed digit of a latitude", (file) => (file.locations[0].data.lat = 29.38)],
  ["a space removed from a name", (file) => (file.locations[1].data.name = "Oakstand")],
  ["a changed setting", (file) => (file.settings.data.maxWindKph = 35)],
  ["a changed createdAt", (file) => (file.createdAt = "2027-10-11T16:02:00.000Z")],
  ["a changed record version", (file) => (file.trips[0].version = 3)],
  ["a missing trip", (file) => file.trips.pop()],
])("returns checksumMismatch for %s", async (_description, editFile) => {
  const text = JSON.stringify(createEditedFile(editFile));

  expect(await parseContent(text)).toEqual({ ok: false, errorCode: "checksumMismatch" });
});

test("never returns different data for a file with one flipped bit", async () => {
  const text = JSON.stringify(version1File);
  const { backup } = await parseContent(text);
  const property = fc.asyncProperty(fc.nat(text.length - 1), fc.nat(7), async (byteIndex, bitIndex) => {
    const bytes = Buffer.from(text);
    bytes[byteIndex] ^= 1 << bitIndex;

    expect([undefined, backup]).toContainEqual((await parseContent(bytes)).backup);
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
});

test.each(["version", "checksum", "createdAt", "settings", "locations", "trips"])(
  "returns contentInvalid for a file without %s",
  async (fieldName) => {
    const text = JSON.stringify({ ...version1File, [fieldName]: undefined });

    expect(await parseContent(text)).toEqual({ ok: false, errorCode: "contentInvalid" });
  },
);

test("returns newerVersion for a greater file version with another structure", async () => {
  const text = JSON.stringify({ format: version1File.format, version: 2 });

  expect(await parseContent(text)).toEqual({ ok: false, errorCode: "newerVersion" });
});

test.each([
  ["the settings", (file) => (file.settings.version = 2)],
  ["a location", (file) => (file.locations[1].version = 2)],
  ["a trip", (file) => (file.trips[1].version = 2)],
])("returns newerVersion for a greater version of %s", async (_description, editFile) => {
  expect(await parseEditedFile(editFile)).toEqual({ ok: false, errorCode: "newerVersion" });
});

test.each([
  ["an invalid createdAt", (file) => (file.createdAt = "yesterday")],
  ["an invalid setting", (file) => (file.settings.data.theme = 7)],
  ["a latitude of 91", (file) => (file.locations[0].data.lat = 91)],
  ["a trip that ends before its start", (file) => (file.trips[1].data.endMs = 0)],
  ["a duplicate location id", (file) => file.locations.push(file.locations[0])],
  ["a duplicate trip id", (file) => file.trips.push(file.trips[1])],
])("returns contentInvalid for %s", async (_description, editFile) => {
  expect(await parseEditedFile(editFile)).toEqual({ ok: false, errorCode: "contentInvalid" });
});

test("returns jsonMalformed for a file that is truncated at any length", async () => {
  const property = fc.asyncProperty(fc.integer({ min: 1, max: TEXT.length - 1 }), async (byteCount) => {
    const result = await parseContent(Buffer.from(TEXT).subarray(0, byteCount), "attachment.bin");

    expect(result).toEqual({ ok: false, errorCode: "jsonMalformed" });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("reads back any name, species and note that buildBackupText wrote", async () => {
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  const property = fc.asyncProperty(fc.string({ unit: codeUnit, minLength: 1 }), async (text) => {
    const fields = {
      savedLocations: [{ ...RIVER, name: text }],
      trips: [createTrip({ note: text, entries: [{ species: text, note: `\\"${text}` }] })],
    };

    expect(await parseContent(await buildSampleText(fields))).toEqual({ ok: true, backup: createBackup(fields) });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("rejects when signal is aborted between two batches of trips", async () => {
  const bytes = strToU8(await buildSampleText({ trips: createTrips(100) }));
  const controller = new AbortController();
  const taskOptions = { signal: controller.signal, onProgress: (fraction) => fraction > 0.5 && controller.abort() };

  await expect(parseBackupFile({ fileName: "backup.json", bytes }, taskOptions)).rejects.toThrow("aborted");
});
