import { buf as updateChecksum } from "crc-32";
import { Inflate } from "fflate";

import { getStepOptions, reportProgress, type TaskOptions } from "@/utils/TaskOptions";

import { MAX_FILE_BYTE_COUNT } from "./importLimits";
import { listZipEntries, type ZipEntry } from "./listZipEntries";
import { runOrRejectFile, WaypointFileError } from "./WaypointFileError";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const CHUNK_BYTE_COUNT = 16 * 1024;
const DOCUMENT_PATH_PATTERN = /\.(?:kml|gpx)$/i;
/** macOS adds a binary `._name` entry for each file. */
const METADATA_PATH_PATTERN = /(?:^|\/)\._/;

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

async function unzipEntry(entry: ZipEntry, taskOptions: TaskOptions): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.unzippedByteCount);
  let writtenByteCount = 0;
  let checksum = 0;

  /** Throws if the entry exceeds its declared size, so a false size cannot bypass the limit. */
  function writeChunk(chunk: Uint8Array): void {
    bytes.set(chunk, writtenByteCount);
    writtenByteCount += chunk.length;
    checksum = updateChecksum(chunk, checksum);
  }

  // fflate's asynchronous streams need a Worker, which React Native lacks.
  const inflater = new Inflate(writeChunk);
  for (let startIndex = 0; startIndex < entry.data.length; startIndex += CHUNK_BYTE_COUNT) {
    await reportProgress(taskOptions, startIndex / entry.data.length);
    const chunk = entry.data.subarray(startIndex, startIndex + CHUNK_BYTE_COUNT);
    const isFinal = startIndex + chunk.length === entry.data.length;
    runOrRejectFile("archiveMalformed", () => (entry.isCompressed ? inflater.push(chunk, isFinal) : writeChunk(chunk)));
  }
  if (writtenByteCount !== bytes.length || checksum !== entry.checksum) throw new WaypointFileError("archiveMalformed");
  return bytes;
}

/** Returns every KML and GPX document of `archive`, because the main document of a KMZ file can link to the others. */
export async function unzipDocuments(archive: Uint8Array, taskOptions: TaskOptions): Promise<Uint8Array[]> {
  const entries = runOrRejectFile("archiveMalformed", () => listZipEntries(archive)).filter(
    ({ path }) => DOCUMENT_PATH_PATTERN.test(path) && !METADATA_PATH_PATTERN.test(path),
  );
  const totalByteCount = entries.reduce((sum, { unzippedByteCount }) => sum + unzippedByteCount, 0);
  if (totalByteCount > MAX_FILE_BYTE_COUNT) throw new WaypointFileError("archiveTooLarge");

  const documents: Uint8Array[] = [];
  for (const [index, entry] of entries.entries()) {
    documents.push(await unzipEntry(entry, getStepOptions(taskOptions, index, entries.length)));
  }
  return documents;
}
