import type { Axis, Hemisphere } from "@/features/coordinates/axes";

import {
  DESCRIPTION_PATTERN,
  DIRECTION_HEADING_PATTERNS,
  findHemisphere,
  HEMISPHERE_HEADING_PATTERN,
  isAxisHeading,
  NAME_PATTERNS,
  normalizeHeading,
  PAIR_PATTERNS,
  SUBUNIT_HEADING_PATTERN,
} from "./csvHeadings";

/** Minutes, seconds and a hemisphere. */
const MAX_SUBUNIT_COLUMN_COUNT = 3;

/** A column that holds an angle or its hemisphere. `hemisphere` is the one that its heading names. */
type AngleColumn = { index: number; hemisphere: Hemisphere | null };

export type AngleLayout = Record<Axis, AngleColumn[]> & {
  kind: "angles";
  /** The number of columns after an angle's own that can hold its minutes, seconds and hemisphere. */
  subunitColumnCount: number;
};

/** A column that holds both angles. */
export type PairColumn = { index: number; isLongitudeFirst: boolean; hemispheres: Record<Axis, Hemisphere | null> };

type PairLayout = { kind: "pair"; columns: PairColumn[] };

export type CsvHeader = {
  layout: AngleLayout | PairLayout;
  columnCount: number;
  positionIndexes: number[];
  /** In order of preference. Empty if no heading means "name". */
  nameIndexes: number[];
};

function findIndexes(headings: string[], pattern: RegExp): number[] {
  return headings.flatMap((heading, index) => (pattern.test(heading) ? [index] : []));
}

function findAngleIndexes(headings: string[], axis: Axis): number[] {
  const indexes = headings.flatMap((heading, index) => (isAxisHeading(heading, axis) ? [index] : []));
  return indexes.length > 0 ? indexes : findIndexes(headings, DIRECTION_HEADING_PATTERNS[axis]);
}

function countSubunitColumns(headings: string[], degreesIndex: number): number {
  const nextHeadings = headings
    .slice(degreesIndex + 1, degreesIndex + 1 + MAX_SUBUNIT_COLUMN_COUNT)
    // After minutes, "S" means seconds and not south.
    .map((heading, index) => (index === 1 ? heading.replace(/\bs$/, "sec") : heading));
  const otherIndex = nextHeadings.findIndex((heading) => !SUBUNIT_HEADING_PATTERN.test(heading));
  return otherIndex === -1 ? nextHeadings.length : otherIndex;
}

function findAngleLayout(headings: string[]): AngleLayout | null {
  const indexes = { lat: findAngleIndexes(headings, "lat"), lon: findAngleIndexes(headings, "lon") };
  const [firstLatIndex] = indexes.lat;
  const [firstLonIndex] = indexes.lon;
  if (firstLatIndex === undefined || firstLonIndex === undefined) return null;
  const subunitColumnCount = Math.min(
    countSubunitColumns(headings, firstLatIndex),
    countSubunitColumns(headings, firstLonIndex),
  );

  function listColumns(axis: Axis, firstIndex: number): AngleColumn[] {
    return [...indexes[axis], ...findIndexes(headings, HEMISPHERE_HEADING_PATTERN)]
      .filter((index) => index <= firstIndex || index > firstIndex + subunitColumnCount)
      .map((index) => ({ index, hemisphere: findHemisphere(headings[index] ?? "", axis) }));
  }
  return {
    kind: "angles",
    lat: listColumns("lat", firstLatIndex),
    lon: listColumns("lon", firstLonIndex),
    subunitColumnCount,
  };
}

function createPairColumn(heading: string, index: number): PairColumn {
  return {
    index,
    isLongitudeFirst: /\b(?:lon|lng).*lat|\b(?:x y|wkt|geometry)\b/.test(heading),
    hemispheres: { lat: findHemisphere(heading, "lat"), lon: findHemisphere(heading, "lon") },
  };
}

function findPairLayout(headings: string[]): PairLayout | null {
  const indexes = PAIR_PATTERNS.map((pattern) => findIndexes(headings, pattern)).find(({ length }) => length > 0);
  if (indexes === undefined) return null;
  return { kind: "pair", columns: indexes.map((index) => createPairColumn(headings[index] ?? "", index)) };
}

/** Returns null unless `row` has headings for both latitude and longitude. */
export function parseCsvHeader(row: readonly string[]): CsvHeader | null {
  const headings = row.map(normalizeHeading);
  const layout = findAngleLayout(headings) ?? findPairLayout(headings);
  if (layout === null) return null;

  const positionColumns = layout.kind === "pair" ? layout.columns : [...layout.lat, ...layout.lon];
  const positionIndexes = positionColumns.map(({ index }) => index);
  const nameIndexes = [...new Set(NAME_PATTERNS.flatMap((pattern) => findIndexes(headings, pattern)))].filter(
    (index) => !positionIndexes.includes(index),
  );
  if (nameIndexes.length > 0) nameIndexes.push(...findIndexes(headings, DESCRIPTION_PATTERN));
  return { layout, columnCount: row.length, positionIndexes, nameIndexes };
}
