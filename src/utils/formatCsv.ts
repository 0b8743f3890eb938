import Papa from "papaparse";

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Papa Parse's default pattern does not match a formula that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type CsvCell = string | number | null;

/** Returns lines to append to a CSV file. Text that would run as a formula gets a leading apostrophe; numbers do not. */
export function formatCsvRows(rows: CsvCell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns a CSV file for spreadsheets. */
export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows);
}
