import { formatShootingWindow } from "@/features/hunting/formatShootingWindow";
import { rankBestDays } from "@/features/planning/findBestDays";
import type { SeasonRow } from "@/features/sharing/buildSeasonRows";
import type { SharedContent } from "@/features/sharing/SharedContent";
import { buildMoonPhasePath } from "@/features/solunar/buildMoonPhasePath";
import { getPolarText, PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { type Period, PERIOD_KINDS, type PhaseName, type SolunarDay } from "@/features/solunar/SolunarDay";
import type { TideExtreme } from "@/features/tides/TideExtreme";
import { NO_TIDE_EXTREMES_TEXT, TIDE_KIND_LABELS } from "@/features/tides/tideLabels";
import { formatDate } from "@/utils/formatDate";
import { formatCompactTime, formatRangeEnds, type TimeFormat } from "@/utils/formatTime";
import { formatHeight, HEIGHT_UNIT_SYMBOLS, MISSING_VALUE_TEXT } from "@/utils/formatUnits";

import { type CellLine, type ColumnGroup, createTextLine, distributeLines, type TableCell } from "./ColumnGroup";

const PERIOD_COLUMN_COUNT = 2;
const MAX_TIDE_COLUMN_COUNT = 6;
const MOON_ICON_WIDTH_EM = 1.4;
const TIDE_LINE_WIDTH_EM = 7;
/** As wide as a digit. */
const FIGURE_SPACE = "\u2007";

const PRINCIPAL_PHASE_LABELS: Partial<Record<PhaseName, string>> = {
  "New moon": "New",
  "First quarter": "First",
  "Full moon": "Full",
  "Last quarter": "Last",
};

/** Pads a one-digit hour, so that the colons of a column align. */
function formatAlignedTime(timestampMs: number, timeFormat: TimeFormat): string {
  return formatCompactTime(timestampMs, timeFormat).replace(/^\d:/, `${FIGURE_SPACE}$&`);
}

/** Moves the padding of a range's end from the dash to the end of the text. */
function createRangeLine(alignedRangeText: string): CellLine {
  return createTextLine(alignedRangeText.replace(/–(\u2007)(.*)/, "–$2$1"));
}

function fillEmptyCell(cell: TableCell): TableCell {
  return cell.length === 0 ? [createTextLine(MISSING_VALUE_TEXT)] : cell;
}

function createColumn(className: string, heading: string, createLine: (row: SeasonRow) => CellLine): ColumnGroup {
  return { className, headings: [heading], span: 1, listCells: (row) => [[createLine(row)]] };
}

function createRankColumn({ rows }: SharedContent): ColumnGroup {
  const ranksByDate = new Map(rankBestDays(rows.map(({ day }) => day)).map(({ day, rank }) => [day.date, rank]));
  return createColumn("rank", "Rank", ({ date }) => createTextLine(String(ranksByDate.get(date))));
}

function createDateLine({ date, clockChangeText }: SeasonRow, { isRanked }: SharedContent): CellLine {
  const dateText = formatDate(date, isRanked ? "weekdayMonthDay" : "weekdayDay");
  return createTextLine(clockChangeText === null ? dateText : `${dateText} †`);
}

function createMoonLine({ illumination, isWaxing, phaseName }: SolunarDay, lat: number): CellLine {
  const litPath = buildMoonPhasePath({ illumination, isWaxing, lat }, 9);
  const iconHtml = `<svg viewBox="-11 -11 22 22"><circle r="10.5"/><path d="${litPath}"/></svg>`;
  const phaseLabel = PRINCIPAL_PHASE_LABELS[phaseName];
  const { html, widthEm } = createTextLine(phaseLabel ?? `${Math.round(100 * illumination)}%`);
  return { html: iconHtml + (phaseLabel ? `<b>${html}</b>` : html), widthEm: MOON_ICON_WIDTH_EM + widthEm };
}

function createPeriodGroup(kind: Period["kind"], { timeFormat }: SharedContent): ColumnGroup {
  function listCells({ periods }: SeasonRow): TableCell[] {
    const lines = periods
      .filter((period) => period.kind === kind)
      .map((period) => createRangeLine(formatRangeEnds(period, timeFormat, formatAlignedTime).join("–")));
    return distributeLines(lines, PERIOD_COLUMN_COUNT).map(fillEmptyCell);
  }
  return { className: kind, headings: [`${PERIOD_KIND_LABELS[kind]} periods`], span: PERIOD_COLUMN_COUNT, listCells };
}

function createSunGroup({ timeFormat }: SharedContent): ColumnGroup {
  function listCells({ day, sunrisesMs, sunsetsMs }: SeasonRow): TableCell[] {
    const polarText = getPolarText(day);
    if (polarText !== null) return [[createTextLine(polarText)]];
    return [sunrisesMs, sunsetsMs]
      .map((timesMs) => timesMs.map((timeMs) => createTextLine(formatAlignedTime(timeMs, timeFormat))))
      .map(fillEmptyCell);
  }
  return { className: "sun", headings: ["Sunrise", "Sunset"], span: 2, listCells };
}

function createShootingLine({ date, shootingWindow }: SeasonRow, { timeFormat }: SharedContent): CellLine {
  if (!shootingWindow?.ok) return createTextLine(MISSING_VALUE_TEXT);
  return createRangeLine(formatShootingWindow(shootingWindow, date, timeFormat, formatAlignedTime));
}

function createTideLine({ kind, timeMs, heightM }: TideExtreme, { timeFormat, lengthUnit }: SharedContent): CellLine {
  const [heightText] = formatHeight(heightM, lengthUnit).split(" ");
  const kindHtml = `<span class="kind">${TIDE_KIND_LABELS[kind].charAt(0)}</span>`;
  const html = `${kindHtml}${formatAlignedTime(timeMs, timeFormat)}<span class="height"> ${heightText}</span>`;
  return { html: kind === "high" ? `<b>${html}</b>` : html, widthEm: TIDE_LINE_WIDTH_EM };
}

/** A station with double tides can have 12 extremes on one date. They take as few lines as possible. */
function createTideGroup(pageRows: SeasonRow[], content: SharedContent): ColumnGroup {
  const maxExtremeCount = Math.max(2, ...pageRows.map(({ tideExtremes }) => tideExtremes?.length ?? 0));
  const lineCount = Math.ceil(maxExtremeCount / MAX_TIDE_COLUMN_COUNT);
  const span = Math.ceil(maxExtremeCount / lineCount);
  function listCells({ tideExtremes }: SeasonRow): TableCell[] {
    const lines = (tideExtremes ?? []).map((extreme) => createTideLine(extreme, content));
    return lines.length === 0 ? [[createTextLine(NO_TIDE_EXTREMES_TEXT)]] : distributeLines(lines, span);
  }
  const heading = `High and low tides (${HEIGHT_UNIT_SYMBOLS[content.lengthUnit]})`;
  return { className: "tide", headings: [heading], span, listCells };
}

/** Returns the columns of the page that holds `pageRows`, from left to right. */
export function listColumnGroups(pageRows: SeasonRow[], content: SharedContent): ColumnGroup[] {
  const { location, isRanked } = content;
  const hasShootingHours = location.shootingHours !== undefined;
  const hasTides = pageRows.some(({ tideExtremes }) => tideExtremes !== null);
  return [
    isRanked && createRankColumn(content),
    createColumn("date", "Date", (row) => createDateLine(row, content)),
    createColumn("index", "Stars", ({ day }) => ({ html: "★".repeat(day.index), widthEm: day.index })),
    createColumn("moon", "Moon", ({ day }) => createMoonLine(day, location.lat)),
    ...PERIOD_KINDS.map((kind) => createPeriodGroup(kind, content)),
    createSunGroup(content),
    hasShootingHours && createColumn("shooting", "Shooting hours", (row) => createShootingLine(row, content)),
    hasTides && createTideGroup(pageRows, content),
  ].filter((group) => group !== false);
}
