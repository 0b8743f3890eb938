/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate the tables at start-up. */
import type { TideSource } from "@/features/tides/TideStation";

/** The supported dates, with a year on each side for time zones and search padding. */
export const FIRST_TABLE_YEAR = 1899;
export const LAST_TABLE_YEAR = 2101;

export type OffsetRow = [delayMinutes: number, heightRatio: number, addedHeightM: number];

export type StationRow = [
  id: string,
  name: string,
  qualifier: string,
  lat: number,
  lon: number,
  datum: string,
  listedFlag: 0 | 1,
  harmonicsIndex: number,
  highOffset?: OffsetRow,
  lowOffset?: OffsetRow,
];

export type StationTable = {
  attributionsBySource: Record<TideSource, string>;
  /** For each cell of the station grid, the JSON text of its `StationRow[]`. A search parses only the cells in range. */
  cells: string[];
};

export type Constituent = {
  /** The source's name, such as "M2". */
  name: string;
  speedDegPerHour: number;
  /** The encoded node factor f and equilibrium argument V0 + u of each year from `FIRST_TABLE_YEAR`. */
  yearPhasors: string;
};

export type HarmonicTable = {
  /** Each list starts with Z0, the constant term: mean sea level above chart datum. */
  constituentsBySource: Record<TideSource, Constituent[]>;
  /** For each reference station, the encoded constants in its source's order, without trailing zero amplitudes. */
  stationPhasors: string[];
};

export function loadStationTable(): StationTable {
  return require("./stationTable.generated").table;
}

export function loadHarmonicTable(): HarmonicTable {
  return require("./harmonicTable.generated").table;
}
