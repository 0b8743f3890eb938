import type { SharedContent } from "@/features/sharing/SharedContent";
import {
  formatZones,
  formatZoneWithOffset,
  getShootingNote,
  getTideAttribution,
  getTideNote,
} from "@/features/sharing/sharedNotes";
import { MAX_ACTIVITY_INDEX } from "@/features/solunar/labels";
import type { PageSize, PrintDocument } from "@/services/Sharing";
import { formatDate, formatDateRange } from "@/utils/formatDate";

import {
  buildStyleSheet,
  FOOTER_GAP_PX,
  HEADER_HEIGHT_PX,
  NOTE_FONT_SIZE_PX,
  NOTE_LINE_HEIGHT_PX,
  PAGE_MARGIN_PX,
  PX_PER_PT,
} from "./buildStyleSheet";
import { CHARACTER_WIDTH_EM } from "./ColumnGroup";
import { escapeHtml } from "./escapeHtml";
import { listColumnGroups } from "./listColumnGroups";
import { getPageSize, type PaperName } from "./paper";
import { renderTable } from "./renderTable";
import { splitIntoPages, type TablePage } from "./splitIntoPages";

const MAX_TITLE_FONT_SIZE_PX = 24;
/** At this size, the header holds a name of two lines. */
const MIN_TITLE_FONT_SIZE_PX = 16;
/** Allows for a name in capitals, ideographs or emoji. */
const TITLE_CHARACTER_WIDTH_EM = 1.1;

function renderHeader({ title, rows }: TablePage, content: SharedContent, widthPx: number): string {
  const { location, locationName, coordinatesText } = content;
  const fittingSizePx = Math.floor(widthPx / ((locationName.length + title.length) * TITLE_CHARACTER_WIDTH_EM));
  const fontSizePx = Math.max(MIN_TITLE_FONT_SIZE_PX, Math.min(MAX_TITLE_FONT_SIZE_PX, fittingSizePx));
  const style = `font-size:${fontSizePx}px`;
  const zoneText = `Times in ${formatZones(location, rows, formatZoneWithOffset)}`;
  const subtitle = [coordinatesText, zoneText].filter((text) => text !== null).join(" · ");
  return `<header>
<div><h1 dir="auto" style="${style}">${escapeHtml(locationName)}</h1><h2 style="${style}">${escapeHtml(title)}</h2></div>
<p>${escapeHtml(subtitle)}</p>
</header>`;
}

function listNotes({ rows }: TablePage, { location }: SharedContent, pageNumberText: string): string[] {
  const clockChangeNotes = rows.map(
    ({ date, clockChangeText }) =>
      clockChangeText && `† ${clockChangeText} on ${formatDate(date, "weekdayMonthDay")}. The times allow for it.`,
  );
  const legend = `Stars rate solunar activity out of ${MAX_ACTIVITY_INDEX}. Moon gives the part that is lit; First and Last are its quarters. Weekends are shaded.`;
  return [
    ...clockChangeNotes,
    getShootingNote(location),
    getTideNote(location),
    getTideAttribution(location),
    `${legend} Moonwake · ${pageNumberText}`,
  ].filter((note) => note !== null);
}

function estimateFooterHeightPx(notes: string[], widthPx: number): number {
  const charactersPerLine = widthPx / (NOTE_FONT_SIZE_PX * CHARACTER_WIDTH_EM);
  const lineCount = notes.reduce((sum, note) => sum + Math.ceil(note.length / charactersPerLine), 0);
  return FOOTER_GAP_PX + lineCount * NOTE_LINE_HEIGHT_PX;
}

function renderPage(page: TablePage, content: SharedContent, pageSize: PageSize, pageNumberText: string): string {
  const widthPx = pageSize.widthPt * PX_PER_PT - 2 * PAGE_MARGIN_PX;
  const heightPx = pageSize.heightPt * PX_PER_PT - 2 * PAGE_MARGIN_PX;
  const notes = listNotes(page, content, pageNumberText);
  const tableHeightPx = heightPx - HEADER_HEIGHT_PX - estimateFooterHeightPx(notes, widthPx);
  return `<section>
${renderHeader(page, content, widthPx)}
${renderTable(page.rows, listColumnGroups(page.rows, content), widthPx, tableHeightPx)}
<footer>${notes.map((note) => `<p>${escapeHtml(note)}</p>`).join("")}</footer>
</section>`;
}

/** Returns HTML without scripts or external resources. Tide columns turn the pages to landscape. */
export function buildPrintDocument(content: SharedContent, paperName: PaperName): PrintDocument {
  const hasTides = content.rows.some(({ tideExtremes }) => tideExtremes !== null);
  const pageSize = getPageSize(paperName, hasTides ? "landscape" : "portrait");
  const sections = splitIntoPages(content).map((page, pageIndex, pages) =>
    renderPage(page, content, pageSize, `Page ${pageIndex + 1} of ${pages.length}`),
  );
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(`${content.locationName}, ${formatDateRange(content.range)}`)}</title>
<style>${buildStyleSheet(pageSize)}</style>
</head>
<body>${sections.join("")}</body>
</html>`;
  return { ...pageSize, html };
}
