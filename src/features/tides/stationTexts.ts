import type { Coordinates } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { formatDistance, type LengthUnit } from "@/utils/formatUnits";

import type { TideSource, TideStation } from "./TideStation";
import { findTideStation } from "./tideStations";

export const TIDES_PAUSED_TEXT = "Tides are paused";

export const SOURCE_CREDITS: Record<TideSource, { name: string; description: string; url: string }> = {
  noaa: {
    name: "NOAA",
    description: "US National Oceanic and Atmospheric Administration",
    url: "https://tidesandcurrents.noaa.gov",
  },
  kartverket: {
    name: "© Kartverket",
    description: "Norwegian Mapping Authority, Hydrographic Service",
    url: "https://www.kartverket.no/en/api-and-data/tides-and-water-level-data",
  },
  ticon: {
    name: "TICON-4",
    description: "Research data from tide gauges around the world",
    url: "https://www.seanoe.org/data/00980/109129/",
  },
};

export const DATUM_NAMES: Record<string, string> = {
  CD: "chart datum",
  LAT: "lowest astronomical tide",
  LLWLT: "lower low water, large tide",
  MLLW: "mean lower low water",
  MLWS: "mean low water springs",
  MSL: "mean sea level",
  NLLW: "nearly lowest low water",
  TLT: "theoretical lowest tide",
};

/** Returns "Big Pine Key, Spanish Harbor". */
export function formatQualifiedName({ name, qualifier }: TideStation): string {
  return qualifier === "" ? name : `${name}, ${qualifier}`;
}

export function formatStationDistance(location: Coordinates, station: TideStation, lengthUnit: LengthUnit): string {
  return formatDistance(getDistanceKm(location, station), lengthUnit);
}

/** Returns the reason that the station with `stationId` is no longer in use at `location`. */
export function describeLostStation(location: Coordinates, stationId: string, lengthUnit: LengthUnit): string {
  const station = findTideStation(stationId);
  if (station === null) return "Your station is no longer available";
  return `${station.name} is now ${formatStationDistance(location, station, lengthUnit)} away`;
}
