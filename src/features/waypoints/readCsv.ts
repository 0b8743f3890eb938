import Papa from "papaparse";

import { getStepOptions, type TaskOptions } from "@/utils/TaskOptions";

import type { WaypointCollector } from "./createWaypointCollector";
import { hasAxisHeadings } from "./csvHeadings";
import { MAX_WAYPOINT_COUNT } from "./importLimits";
import { type CsvHeader, parseCsvHeader } from "./parseCsvHeader";
import { parseCsvPosition } from "./parseCsvPosition";
import { getCell, parseCsvRows } from "./parseCsvRows";
import { processInBatches } from "./processInBatches";
import type { PositionResult } from "./Waypoint";
import { WaypointFileError } from "./WaypointFileError";

/** The first wins a tie, so that the commas of a file with one column stay in its cells. */
const DELIMITERS = ["\t", ";", ",", "|"];
/** The header must be within both of these limits. */
const MAX_PREAMBLE_LENGTH = 64 * 1024;
const MAX_PREAMBLE_ROW_COUNT = 100;
/** Does not match a number, a date or a time. */
const WORD_PATTERN = /[A-Za-z\u00c0-\uffff]{2}/;
/** The label of a row whose cells under the position headings are sums, means or counts. */
const SUMMARY_LABEL_PATTERN = /^(?:(?:grand |sub-?)?totals?|sum|average|mean|count):?$/i;

function countKnownColumns(header: CsvHeader | null): number {
  return header === null ? 0 : header.positionIndexes.length + header.nameIndexes.length;
}

/** Returns the delimiter that gives the fullest header. Titles and decimal commas mislead Papa Parse's own detection. */
function findDelimiter(text: string): string {
  const preamble = text.slice(0, MAX_PREAMBLE_LENGTH);
  const knownColumnCounts = DELIMITERS.map((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(preamble, {
      delimiter,
      newline: "\n",
      preview: MAX_PREAMBLE_ROW_COUNT,
    });
    return Math.max(0, ...rows.map((row) => countKnownColumns(parseCsvHeader(row))));
  });
  const maxCount = Math.max(...knownColumnCounts);
  const delimiter = DELIMITERS[knownColumnCounts.indexOf(maxCount)];
  if (maxCount === 0 || delimiter === undefined) throw new WaypointFileError("columnsMissing");
  return delimiter;
}

function hasPositionDigits(row: readonly string[], { positionIndexes }: CsvHeader): boolean {
  return positionIndexes.some((index) => /\d/.test(row[index] ?? ""));
}

/** Returns the fullest header above the first position, because a title such as "GPS coordinates" resembles one. */
function splitAtHeader(rows: string[][]): { header: CsvHeader; dataRows: string[][] } {
  let header: CsvHeader | null = null;
  let headerIndex = 0;
  for (const [index, row] of rows.slice(0, MAX_PREAMBLE_ROW_COUNT).entries()) {
    if (header !== null && parseCsvPosition(row, header).ok) break;
    const candidate = parseCsvHeader(row);
    if (candidate !== null && countKnownColumns(candidate) >= countKnownColumns(header)) {
      header = candidate;
      headerIndex = index;
    }
  }
  if (header === null) throw new WaypointFileError("columnsMissing");
  return { header, dataRows: rows.slice(headerIndex + 1) };
}

/** Without a name column, the name is the row's first text, under a heading such as "Lake" or "Field". */
function listNameTexts(row: readonly string[], { nameIndexes, positionIndexes }: CsvHeader): string[] {
  if (nameIndexes.length > 0) return nameIndexes.map((index) => getCell(row, index));
  return row.filter((cell, index) => !positionIndexes.includes(index) && WORD_PATTERN.test(cell));
}

function parseRow(row: readonly string[], header: CsvHeader): PositionResult {
  const label = row.find((cell) => cell.trim() !== "") ?? "";
  if (SUMMARY_LABEL_PATTERN.test(label.trim())) return { ok: false, errorCode: "summaryRow" };
  return parseCsvPosition(row, header);
}

/** Reads a table whose header names its position columns. A later header starts another table. */
export async function readCsv(fileText: string, collector: WaypointCollector, taskOptions: TaskOptions): Promise<void> {
  // Papa Parse accepts one kind of line ending in a file. The CR of a CRLF is trimmed with its cell.
  const text = fileText.replace(/\r(?!\n)/g, "\n");
  const table = splitAtHeader(await parseCsvRows(text, findDelimiter(text), getStepOptions(taskOptions, 0, 2)));
  let { header } = table;
  if (table.dataRows.filter((row) => hasPositionDigits(row, header)).length > MAX_WAYPOINT_COUNT) {
    throw new WaypointFileError("tooManyWaypoints");
  }

  let validRowCount = 0;
  let conflictRowCount = 0;
  await processInBatches(table.dataRows, getStepOptions(taskOptions, 1, 2), (row) => {
    const position = parseRow(row, header);
    const nextHeader = !position.ok && hasAxisHeadings(row) ? parseCsvHeader(row) : null;
    if (nextHeader !== null) {
      header = nextHeader;
      return;
    }
    if (position.ok) validRowCount += 1;
    else if (position.errorCode === "coordinatesConflict") conflictRowCount += 1;
    collector.addWaypoint(listNameTexts(row, header), position);
  });
  // The columns then hold different positions, such as a start and an end, and not two notations of one.
  if (conflictRowCount > validRowCount) throw new WaypointFileError("columnsAmbiguous");
  // A heading such as "Location" can also be above addresses.
  if (validRowCount === 0 && header.layout.kind === "pair") throw new WaypointFileError("columnsMissing");
}
