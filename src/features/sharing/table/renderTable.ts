import { isWeekend } from "@/features/planning/dateRanges";
import type { SeasonRow } from "@/features/sharing/buildSeasonRows";

import { type ColumnGroup, createTextLine, type TableCell } from "./ColumnGroup";

const MAX_FONT_SIZE_PX = 13;
/** Android's WebView renders smaller text at this size. */
const MIN_FONT_SIZE_PX = 8;
const LINE_HEIGHT_EM = 1.12;
/** The padding of a cell, and a tolerance for a wider font. */
const COLUMN_GAP_EM = 0.9;
/** The border of a row, and its least padding. */
const MIN_ROW_GAP_PX = 2;
const MAX_ROW_GAP_PX = 16;

type GridCell = { lines: TableCell; span: number; className: string };

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function listGridCells(groups: ColumnGroup[], listCells: (group: ColumnGroup) => TableCell[]): GridCell[] {
  return groups.flatMap((group) =>
    listCells(group).map((lines, index, cells) => ({
      lines,
      span: group.span / cells.length,
      className: index === 0 ? `${group.className} first` : group.className,
    })),
  );
}

function countLines(cells: GridCell[]): number {
  return Math.max(...cells.map(({ lines }) => lines.length));
}

function estimateWidthEm(grid: GridCell[][]): number {
  const columnWidthsEm: number[] = [];
  for (const cells of grid) {
    let columnIndex = 0;
    for (const { lines, span } of cells) {
      const widthEm = Math.max(0, ...lines.map((line) => line.widthEm)) / span + COLUMN_GAP_EM;
      for (const endIndex = columnIndex + span; columnIndex < endIndex; columnIndex += 1) {
        columnWidthsEm[columnIndex] = Math.max(columnWidthsEm[columnIndex] ?? 0, widthEm);
      }
    }
  }
  return sumValues(columnWidthsEm);
}

function renderCells(tagName: "th" | "td", cells: GridCell[]): string {
  const elements = cells.map(({ lines, span, className }) => {
    const spanAttribute = span === 1 ? "" : ` colspan="${span}"`;
    return `<${tagName} class="${className}"${spanAttribute}>${lines.map(({ html }) => html).join("<br>")}</${tagName}>`;
  });
  return elements.join("");
}

/** Returns a table of `rows` in the largest font at which it fits `widthPx` by `heightPx`. */
export function renderTable(rows: SeasonRow[], groups: ColumnGroup[], widthPx: number, heightPx: number): string {
  const headingCells = listGridCells(groups, ({ headings }) => headings.map((heading) => [createTextLine(heading)]));
  const bodyRows = rows.map((row) => ({ row, cells: listGridCells(groups, (group) => group.listCells(row)) }));
  const grid = [headingCells, ...bodyRows.map(({ cells }) => cells)];

  // Heights are whole pixels, because WebKit rounds the height of each row.
  const lineCount = sumValues(grid.map(countLines));
  const maxLineHeightPx = Math.floor((heightPx - grid.length * MIN_ROW_GAP_PX) / lineCount);
  const fittingSizePx = Math.min(MAX_FONT_SIZE_PX, widthPx / estimateWidthEm(grid), maxLineHeightPx / LINE_HEIGHT_EM);
  const fontSizePx = Math.max(MIN_FONT_SIZE_PX, fittingSizePx);
  const lineHeightPx = Math.min(maxLineHeightPx, Math.round(fontSizePx * LINE_HEIGHT_EM));
  const rowGapPx = Math.min(MAX_ROW_GAP_PX, Math.floor((heightPx - lineCount * lineHeightPx) / grid.length));

  function renderRow(tagName: "th" | "td", cells: GridCell[], classNames: string[] = []): string {
    const style = `height:${countLines(cells) * lineHeightPx + rowGapPx}px`;
    return `<tr class="${classNames.join(" ")}" style="${style}">${renderCells(tagName, cells)}</tr>\n`;
  }

  const bodyElements = bodyRows.map(({ row, cells }) =>
    renderRow("td", cells, [
      isWeekend(row.date) ? "weekend" : "weekday",
      ...(row.clockChangeText === null ? [] : ["clock-change"]),
    ]),
  );
  return `<table style="font-size:${fontSizePx.toFixed(1)}px;line-height:${lineHeightPx}px">
<thead>${renderRow("th", headingCells)}</thead>
<tbody>${bodyElements.join("")}</tbody>
</table>`;
}
