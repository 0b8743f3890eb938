import type { Coordinates } from "@/features/coordinates/Coordinates";

import type { TideOffsets } from "./tideOffsets";

const TIDE_SOURCES = ["noaa", "kartverket", "ticon"] as const;

export type TideSource = (typeof TIDE_SOURCES)[number];

export type TideStation = Coordinates & {
  id: string;
  name: string;
  /** The rest of the source's name for the station, such as "Bogie Channel Bridge". It can be empty. */
  qualifier: string;
  source: TideSource;
  /** The abbreviation of the chart datum that heights are measured from, such as "MLLW". */
  datum: string;
  /** True if the constants and the datum are not those of a hydrographic office. */
  isEstimated: boolean;
  /** False if a preferred station lies within 1 km, or if the station's reference is in another time zone. */
  isListed: boolean;
  /** The index in `HarmonicTable.stationPhasors` of this station, or of its reference station. */
  harmonicsIndex: number;
  /** Null for a reference station. */
  offsets: TideOffsets | null;
};

/** Returns the prefix of a station id such as "noaa/9452210". */
export function getTideSource(stationId: string): TideSource {
  const source = TIDE_SOURCES.find((name) => stationId.startsWith(`${name}/`));
  if (source === undefined) throw new RangeError(`stationId must start with a known source, received ${stationId}`);
  return source;
}

export function isEstimatedSource(source: TideSource): boolean {
  return source === "ticon";
}
