import Papa from "papaparse";

import { reportProgress, type TaskOptions } from "@/utils/TaskOptions";

import { MAX_WAYPOINT_COUNT } from "./importLimits";
import { WaypointFileError } from "./WaypointFileError";

const CHUNK_LENGTH = 256 * 1024;
/** Exceeds `MAX_WAYPOINT_COUNT`, because titles, headers and notes are rows too. */
const MAX_ROW_COUNT = 2 * MAX_WAYPOINT_COUNT;

/** Returns the rows of `text` that are not empty. Every line of `text` must end in LF. */
export function parseCsvRows(text: string, delimiter: string, taskOptions: TaskOptions): Promise<string[][]> {
  const rows: string[][] = [];
  let parsedRowCount = 0;

  async function addChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // A misplaced quote merges the following rows into one cell. The row after `data` is incomplete, not invalid.
    const errorRowIndex = errors.map(({ row = 0 }) => row).find((rowIndex) => rowIndex < data.length);
    if (errorRowIndex !== undefined) {
      throw new WaypointFileError("quoteMalformed", { rowNumber: parsedRowCount + errorRowIndex + 1 });
    }
    parsedRowCount += data.length;
    for (const row of data) {
      if (row.join("").trim() !== "") rows.push(row);
    }
    if (rows.length > MAX_ROW_COUNT) throw new WaypointFileError("tooManyWaypoints");
    await reportProgress(taskOptions, Math.min(meta.cursor / text.length, 1));
  }

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: "\n" as const,
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
        parser.pause();
        addChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: (): void => resolve(rows),
    };
    Papa.parse<string[]>(text, config);
  });
}

/** Returns the trimmed cell. Papa Parse keeps the quotes of a cell that has a space after its delimiter. */
export function getCell(row: readonly string[], index: number): string {
  const cell = row[index] ?? "";
  return (cell.startsWith(" ") ? cell.replace(/^ +"(.*)" *$/, "$1") : cell).trim();
}
