import { MAX_ACTIVITY_INDEX, PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { NO_TIDE_EXTREMES_TEXT } from "@/features/tides/tideLabels";
import { formatDateRange } from "@/utils/formatDate";

import { buildDaySummary, type DaySummary } from "./buildDaySummary";
import type { SeasonRow } from "./buildSeasonRows";
import type { SharedContent } from "./SharedContent";
import { formatZones, getShootingNote, getTideNote } from "./sharedNotes";

function joinLines(lines: (string | null)[]): string {
  return lines.filter((line) => line !== null).join("\n");
}

function formatTideParagraph({ tideRows }: DaySummary): string | null {
  if (tideRows === null) return null;
  return tideRows.length === 0 ? NO_TIDE_EXTREMES_TEXT : joinLines(tideRows.map(({ fullText }) => fullText));
}

function listDayParagraphs(row: SeasonRow, content: SharedContent): string[] {
  const summary = buildDaySummary(row, content);
  const stars = "★".repeat(row.day.index).padEnd(MAX_ACTIVITY_INDEX, "☆");
  const periodLines = summary.periodRows.map(
    ({ kind, rangeText, triggerLabel }) => `${PERIOD_KIND_LABELS[kind]} ${rangeText} (${triggerLabel})`,
  );
  const sunLines = summary.sunRows.map(({ label, value }) => `${label}: ${value}`);
  const shootingLine = summary.shootingText && `Shooting hours: ${summary.shootingText}`;
  return [
    joinLines([summary.dateText, `${stars} ${summary.indexLabel}`, row.clockChangeText]),
    joinLines(periodLines),
    joinLines([summary.polarText, ...sunLines, shootingLine, summary.phaseText]),
    formatTideParagraph(summary),
  ].filter((paragraph) => paragraph !== null);
}

/** A single date has a paragraph for each topic. Several dates have one paragraph each. */
export function buildShareText(content: SharedContent): string {
  const { location, locationName, coordinatesText, range, rows, isRanked } = content;
  const header = joinLines([locationName, coordinatesText, isRanked ? `Best of ${formatDateRange(range)}` : null]);
  const paragraphsByDay = rows.map((row) => listDayParagraphs(row, content));
  const zoneLine = `Times in ${formatZones(location, rows)} · Moonwake`;
  const footer = joinLines([getShootingNote(location), getTideNote(location), zoneLine]);
  if (rows.length === 1) return `${header}\n${[...paragraphsByDay.flat(), footer].join("\n\n")}`;
  return [header, ...paragraphsByDay.map(joinLines), footer].join("\n\n");
}
