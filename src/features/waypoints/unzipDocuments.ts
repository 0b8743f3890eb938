import { Unzip, UnzipInflate, unzipSync } from "fflate";

import { reportProgress, type TaskOptions } from "@/utils/TaskOptions";

import { MAX_FILE_BYTE_COUNT } from "./importLimits";
import { runOrRejectFile, WaypointFileError } from "./WaypointFileError";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const CHUNK_BYTE_COUNT = 16 * 1024;
const DOCUMENT_PATH_PATTERN = /\.(?:kml|gpx)$/i;
/** macOS adds a binary `._name` entry for each file. */
const METADATA_PATH_PATTERN = /(?:^|\/)\._/;

type Entry = { bytes: Uint8Array; writtenByteCount: number; isComplete: boolean };

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Reads the unzipped sizes from the archive's directory, and inflates nothing. */
function readDocumentSizes(archive: Uint8Array): Map<string, number> {
  const byteCountsByPath = new Map<string, number>();
  unzipSync(archive, {
    filter({ name, originalSize }) {
      if (DOCUMENT_PATH_PATTERN.test(name) && !METADATA_PATH_PATTERN.test(name))
        byteCountsByPath.set(name, originalSize);
      return false;
    },
  });
  return byteCountsByPath;
}

function allocateEntries(archive: Uint8Array): Map<string, Entry> {
  const sizes = [...runOrRejectFile("archiveMalformed", () => readDocumentSizes(archive))];
  const totalByteCount = sizes.reduce((sum, [, byteCount]) => sum + byteCount, 0);
  if (totalByteCount > MAX_FILE_BYTE_COUNT) throw new WaypointFileError("archiveTooLarge");
  return new Map(
    sizes.map(([path, byteCount]) => [
      path,
      { bytes: new Uint8Array(byteCount), writtenByteCount: 0, isComplete: false },
    ]),
  );
}

/** The stream throws if an entry exceeds its declared size, so a false size cannot bypass the limit. */
function createUnzipStream(entriesByPath: Map<string, Entry>): Unzip {
  const stream = new Unzip((file) => {
    const entry = entriesByPath.get(file.name);
    if (entry === undefined) return;
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      entry.bytes.set(chunk, entry.writtenByteCount);
      entry.writtenByteCount += chunk.length;
      entry.isComplete = isFinal && entry.writtenByteCount === entry.bytes.length;
    };
    file.start();
  });
  // fflate's asynchronous decoders need a Worker, which React Native lacks.
  stream.register(UnzipInflate);
  return stream;
}

/** Returns every KML and GPX document of `archive`, because the main document of a KMZ file can link to the others. */
export async function unzipDocuments(archive: Uint8Array, taskOptions: TaskOptions): Promise<Uint8Array[]> {
  const entriesByPath = allocateEntries(archive);
  const entries = [...entriesByPath.values()];
  const stream = createUnzipStream(entriesByPath);
  for (let startIndex = 0; entries.some(({ isComplete }) => !isComplete); startIndex += CHUNK_BYTE_COUNT) {
    if (startIndex >= archive.length) throw new WaypointFileError("archiveMalformed");
    await reportProgress(taskOptions, startIndex / archive.length);
    const chunk = archive.subarray(startIndex, startIndex + CHUNK_BYTE_COUNT);
    runOrRejectFile("archiveMalformed", () => stream.push(chunk));
  }
  return entries.map(({ bytes }) => bytes);
}
