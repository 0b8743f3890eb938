import { BACKUP_FORMAT_NAME } from "@/utils/backupFormatName";
import { decodeText } from "@/utils/decodeText";
import { getStepOptions, reportProgress, type TaskOptions } from "@/utils/TaskOptions";

import { createWaypointCollector, type WaypointCollector } from "./createWaypointCollector";
import { MAX_FILE_BYTE_COUNT } from "./importLimits";
import { readCsv } from "./readCsv";
import { readXml } from "./readXml";
import { isZipArchive, unzipDocuments } from "./unzipDocuments";
import type { WaypointFileContent } from "./Waypoint";
import { type FileErrorCode, type FileErrorDetails, runOrRejectFile, WaypointFileError } from "./WaypointFileError";

const TEXT_FILE_NAME_PATTERN = /^[^.]*$|\.(gpx|kml|xml|csv|tsv|txt)\b/i;
const WORKBOOK_FILE_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

type WaypointFile = { fileName: string; bytes: Uint8Array };

export type ParsedWaypointFile = { ok: true } & WaypointFileContent;
export type WaypointFileFailure = { ok: false; errorCode: FileErrorCode } & FileErrorDetails;

function getUnsupportedFormatCode(fileName: string): FileErrorCode {
  return WORKBOOK_FILE_NAME_PATTERN.test(fileName) ? "workbookUnsupported" : "formatUnsupported";
}

async function readArchive(file: WaypointFile, collector: WaypointCollector, taskOptions: TaskOptions): Promise<void> {
  const documents = await unzipDocuments(file.bytes, getStepOptions(taskOptions, 0, 2));
  if (documents.length === 0) throw new WaypointFileError(getUnsupportedFormatCode(file.fileName));
  const readOptions = getStepOptions(taskOptions, 1, 2);
  for (const [index, bytes] of documents.entries()) {
    const xml = runOrRejectFile("encodingInvalid", () => decodeText(bytes));
    await readXml(xml, collector, getStepOptions(readOptions, index, documents.length));
  }
}

async function readTextFile(file: WaypointFile, collector: WaypointCollector, taskOptions: TaskOptions): Promise<void> {
  const { fileName, bytes } = file;
  const errorCode = TEXT_FILE_NAME_PATTERN.test(fileName) ? "encodingInvalid" : getUnsupportedFormatCode(fileName);
  const text = runOrRejectFile(errorCode, () => decodeText(bytes));
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) throw new WaypointFileError("fileEmpty");
  if (firstCharacter === "{") {
    throw new WaypointFileError(text.includes(BACKUP_FORMAT_NAME) ? "backupUnsupported" : "formatUnsupported");
  }
  const readDocument = firstCharacter === "<" ? readXml : readCsv;
  await readDocument(text, collector, taskOptions);
}

/**
 * Reads the waypoints of a GPX, KML, KMZ or CSV file. The content determines the format; `fileName` only selects the
 * error code for content that cannot be read. Rejects if `taskOptions.signal` is aborted.
 */
export async function parseWaypointFile(
  file: WaypointFile,
  taskOptions: TaskOptions = {},
): Promise<ParsedWaypointFile | WaypointFileFailure> {
  if (file.bytes.length > MAX_FILE_BYTE_COUNT) return { ok: false, errorCode: "fileTooLarge" };
  await reportProgress(taskOptions, 0);
  const collector = createWaypointCollector();
  const readFile = isZipArchive(file.bytes) ? readArchive : readTextFile;
  try {
    await readFile(file, collector, taskOptions);
    return { ok: true, ...collector.getContent() };
  } catch (error) {
    if (!(error instanceof WaypointFileError)) throw error;
    return { ok: false, errorCode: error.errorCode, ...error.details };
  }
}
