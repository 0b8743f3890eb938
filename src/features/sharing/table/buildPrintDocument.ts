import type { SharedContent } from "@/features/sharing/SharedContent";
import {
  formatShootingRule,
  formatZones,
  formatZoneWithOffset,
  getTideAttribution,
  getTideNote,
  SHOOTING_DISCLAIMER_TEXT,
} from "@/features/sharing/sharedNotes";
import { MAX_ACTIVITY_INDEX } from "@/features/solunar/labels";
import type { PageSize, PrintDocument } from "@/services/Sharing";
import { formatDate, formatDateRange } from "@/utils/formatDate";

import {
  buildStyleSheet,
  type FontMetrics,
  NOTE_FONT,
  PAGE_MARGIN_PX,
  PX_PER_PT,
  SUBTITLE_FONT,
  TABLE_MARGIN_PX,
  TITLE_HEIGHT_PX,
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
const LEGEND_TEXT = `Stars rate activity out of ${MAX_ACTIVITY_INDEX}. Moon gives the part that is lit; First and Last are its quarters. A dash means none on that date.`;

function renderTitles(locationName: string, title: string, widthPx: number): string {
  const fittingSizePx = Math.floor(widthPx / ((locationName.length + title.length) * TITLE_CHARACTER_WIDTH_EM));
  const style = `font-size:${Math.max(MIN_TITLE_FONT_SIZE_PX, Math.min(MAX_TITLE_FONT_SIZE_PX, fittingSizePx))}px`;
  return `<div><h1 style="${style}">${escapeHtml(locationName)}</h1><h2 style="${style}">${escapeHtml(title)}</h2></div>`;
}

function formatSubtitle({ rows }: TablePage, { location, coordinatesText }: SharedContent): string {
  const zoneText = `Times in ${formatZones(location, rows, formatZoneWithOffset)}`;
  const shootingText = location.shootingHours ? formatShootingRule(location.shootingHours) : null;
  return [coordinatesText, zoneText, shootingText].filter((text) => text !== null).join(" · ");
}

function listNotes({ rows }: TablePage, { location }: SharedContent): string[] {
  const clockChangeNotes = rows.map(
    ({ date, clockChangeText }) =>
      clockChangeText && `† ${clockChangeText} on ${formatDate(date, "weekdayMonthDay")}. The times allow for it.`,
  );
  return [
    ...clockChangeNotes,
    location.shootingHours ? `Shooting hours: ${SHOOTING_DISCLAIMER_TEXT}` : null,
    LEGEND_TEXT,
    getTideNote(location),
    getTideAttribution(location),
  ].filter((note) => note !== null);
}

function estimateHeightPx(paragraphs: string[], { sizePx, lineHeightPx }: FontMetrics, widthPx: number): number {
  const charactersPerLine = widthPx / (sizePx * CHARACTER_WIDTH_EM);
  return paragraphs.reduce((sumPx, text) => sumPx + Math.ceil(text.length / charactersPerLine) * lineHeightPx, 0);
}

function renderParagraph(text: string): string {
  return `<p>${escapeHtml(text)}</p>`;
}

function renderPage(page: TablePage, content: SharedContent, pageSize: PageSize, pageNumberText: string): string {
  const widthPx = pageSize.widthPt * PX_PER_PT - 2 * PAGE_MARGIN_PX;
  const heightPx = pageSize.heightPt * PX_PER_PT - 2 * PAGE_MARGIN_PX;
  const subtitle = formatSubtitle(page, content);
  const notes = [...listNotes(page, content), `Moonwake · ${pageNumberText}`];
  const headerHeightPx = TITLE_HEIGHT_PX + estimateHeightPx([subtitle], SUBTITLE_FONT, widthPx);
  const tableHeightPx = heightPx - headerHeightPx - 2 * TABLE_MARGIN_PX - estimateHeightPx(notes, NOTE_FONT, widthPx);
  return `<section>
<header>${renderTitles(content.locationName, page.title, widthPx)}${renderParagraph(subtitle)}</header>
${renderTable(page.rows, listColumnGroups(page.rows, content), widthPx, tableHeightPx)}
<footer>${notes.map(renderParagraph).join("")}</footer>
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
