import { formatShootingWindow } from "@/features/hunting/formatShootingWindow";
import { rankBestDays } from "@/features/planning/findBestDays";
import { getPolarText, PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { type Period, PERIOD_KINDS } from "@/features/solunar/SolunarDay";
import type { TideExtreme, TideExtremeKind } from "@/features/tides/TideExtreme";
import { TIDE_KIND_LABELS } from "@/features/tides/tideLabels";
import { type CsvCell, formatCsv } from "@/utils/formatCsv";
import { formatRangeEnds, formatTime, formatTimeRange, type TimeFormat } from "@/utils/formatTime";
import { convertHeight, HEIGHT_UNIT_SYMBOLS } from "@/utils/formatUnits";
import type { TimeInterval } from "@/utils/timeInterval";

import type { SeasonRow } from "./buildSeasonRows";
import type { SharedContent } from "./SharedContent";
import { formatZones, getShootingNote, getTideAttribution, getTideNote } from "./sharedNotes";

/** If `listCells` returns fewer cells than `headings`, the remaining cells are empty. */
type ColumnGroup = { headings: string[]; listCells(row: SeasonRow, rowIndex: number): CsvCell[] };

const CLOCK_TIME_LENGTH = "07:29".length;
const PLAIN_RANGE_PATTERN = /: \d\d:\d\d–\d\d:\d\d$/;

/** Omits zone abbreviations, so that a spreadsheet reads both cells as times. */
function formatIntervalCells(interval: TimeInterval, timeFormat: TimeFormat): string[] {
  return formatRangeEnds(interval, timeFormat, formatTime).map((text) => text.slice(0, CLOCK_TIME_LENGTH));
}

/** Repeats the columns of one item as often as the row with the most items needs, and at least `minItemCount` times. */
function createRepeatedGroup(
  rows: SeasonRow[],
  minItemCount: number,
  listHeadings: (itemNumber: number) => string[],
  listItems: (row: SeasonRow) => CsvCell[][],
): ColumnGroup {
  const itemsByRow = rows.map(listItems);
  const itemCount = Math.max(minItemCount, ...itemsByRow.map((items) => items.length));
  return {
    headings: Array.from({ length: itemCount }, (_, index) => listHeadings(index + 1)).flat(),
    listCells: (_, rowIndex) => itemsByRow[rowIndex]?.flat() ?? [],
  };
}

function createRankGroup({ rows }: SharedContent): ColumnGroup {
  const rankedDays = rankBestDays(rows.map(({ day }) => day));
  return { headings: ["Rank"], listCells: (_, rowIndex) => [rankedDays[rowIndex]?.rank ?? null] };
}

function createPeriodGroup(kind: Period["kind"], { rows, timeFormat }: SharedContent): ColumnGroup {
  const label = PERIOD_KIND_LABELS[kind];
  return createRepeatedGroup(
    rows,
    2,
    (itemNumber) => [`${label} ${itemNumber} start`, `${label} ${itemNumber} end`],
    ({ periods }) =>
      periods.filter((period) => period.kind === kind).map((period) => formatIntervalCells(period, timeFormat)),
  );
}

function createSunGroup(label: string, field: "sunrisesMs" | "sunsetsMs", content: SharedContent): ColumnGroup {
  return createRepeatedGroup(
    content.rows,
    1,
    (itemNumber) => [itemNumber === 1 ? label : `${label} ${itemNumber}`],
    (row) => row[field].map((timeMs) => [formatTime(timeMs, content.timeFormat)]),
  );
}

function createShootingGroup({ timeFormat }: SharedContent): ColumnGroup {
  return {
    headings: ["Shooting start", "Shooting end"],
    listCells: ({ shootingWindow }) => (shootingWindow?.ok ? formatIntervalCells(shootingWindow, timeFormat) : []),
  };
}

function createTideGroup(kind: TideExtremeKind, { rows, timeFormat, lengthUnit }: SharedContent): ColumnGroup {
  const label = `${TIDE_KIND_LABELS[kind]} tide`;
  function listExtremeCells({ timeMs, heightM }: TideExtreme): CsvCell[] {
    return [formatTime(timeMs, timeFormat), convertHeight(heightM, lengthUnit)];
  }
  return createRepeatedGroup(
    rows,
    2,
    (itemNumber) => [`${label} ${itemNumber}`, `${label} ${itemNumber} (${HEIGHT_UNIT_SYMBOLS[lengthUnit]})`],
    ({ tideExtremes }) => (tideExtremes ?? []).filter((extreme) => extreme.kind === kind).map(listExtremeCells),
  );
}

/** Returns what the time cells of `row` cannot express: a clock change, an adjacent date or the reason for a blank. */
function formatRowNotes(row: SeasonRow, timeFormat: TimeFormat): string {
  const { date, day, periods, shootingWindow, clockChangeText } = row;
  const rangeTexts = periods.map(
    (period) => `${PERIOD_KIND_LABELS[period.kind]}: ${formatTimeRange(period, timeFormat)}`,
  );
  if (shootingWindow) rangeTexts.push(`Shooting hours: ${formatShootingWindow(shootingWindow, date, timeFormat)}`);
  const qualifiedRangeTexts = rangeTexts.filter((text) => !PLAIN_RANGE_PATTERN.test(text));
  return [clockChangeText, getPolarText(day), ...qualifiedRangeTexts].filter((text) => text !== null).join(". ");
}

function listColumnGroups(content: SharedContent): ColumnGroup[] {
  const { location, locationName, coordinatesText, rows, isRanked, timeFormat } = content;
  const hasTides = rows.some(({ tideExtremes }) => tideExtremes !== null);
  const aboutText = [getShootingNote(location), getTideNote(location), getTideAttribution(location)].join(" ").trim();
  const groups: (ColumnGroup | false)[] = [
    { headings: ["Date", "Place"], listCells: ({ date }) => [date, locationName] },
    coordinatesText !== null && { headings: ["Latitude", "Longitude"], listCells: () => [location.lat, location.lon] },
    { headings: ["Time zone"], listCells: (row) => [formatZones(location, [row])] },
    isRanked && createRankGroup(content),
    {
      headings: ["Stars", "Moon phase", "Moon lit (%)"],
      listCells: ({ day }) => [day.index, day.phaseName, Math.round(100 * day.illumination)],
    },
    ...PERIOD_KINDS.map((kind) => createPeriodGroup(kind, content)),
    createSunGroup("Sunrise", "sunrisesMs", content),
    createSunGroup("Sunset", "sunsetsMs", content),
    location.shootingHours !== undefined && createShootingGroup(content),
    hasTides && createTideGroup("high", content),
    hasTides && createTideGroup("low", content),
    { headings: ["Notes"], listCells: (row) => [formatRowNotes(row, timeFormat)] },
    aboutText !== "" && { headings: ["About"], listCells: (_, rowIndex) => (rowIndex === 0 ? [aboutText] : []) },
  ];
  return groups.filter((group) => group !== false);
}

/** Returns one header and one record for each row, with ISO dates and 24-hour times whatever the clock setting is. */
export function buildSeasonCsv(content: SharedContent): string {
  const groups = listColumnGroups({ ...content, timeFormat: { ...content.timeFormat, clockFormat: "24" } });
  const records = content.rows.map((row, rowIndex) =>
    groups.flatMap(({ headings, listCells }) => {
      const cells = listCells(row, rowIndex);
      return headings.map((_, cellIndex) => cells[cellIndex] ?? null);
    }),
  );
  return formatCsv([groups.flatMap(({ headings }) => headings), ...records]);
}
