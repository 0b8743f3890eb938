import type { SeasonRow } from "@/features/sharing/buildSeasonRows";

import { escapeHtml } from "./escapeHtml";

/** The mean advance of the characters of a time range in Helvetica Bold and Roboto Bold. */
export const CHARACTER_WIDTH_EM = 0.54;

/** One line of a cell. It never wraps, so the size of a table is known before it is rendered. */
export type CellLine = { html: string; widthEm: number };

export type TableCell = CellLine[];

/** `span` adjacent columns. The headings share them equally, and so do the cells of each row. */
export type ColumnGroup = {
  className: string;
  headings: string[];
  span: number;
  listCells(row: SeasonRow): TableCell[];
};

export function createTextLine(text: string): CellLine {
  return { html: escapeHtml(text), widthEm: text.length * CHARACTER_WIDTH_EM };
}

/** Splits `lines` in order into `cellCount` cells. The last cells take any shortfall or surplus. */
export function distributeLines(lines: CellLine[], cellCount: number): TableCell[] {
  const slotCount = Math.max(lines.length, cellCount);
  const getStartIndex = (cellIndex: number): number => Math.floor((cellIndex * slotCount) / cellCount);
  return Array.from({ length: cellCount }, (_, index) => lines.slice(getStartIndex(index), getStartIndex(index + 1)));
}
