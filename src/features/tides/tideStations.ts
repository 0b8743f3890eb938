import { memoizeByIndex } from "@/features/astronomy/memoizeByIndex";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { MINUTE_MS } from "@/utils/durations";

import { listCellIndexes } from "./data/stationGrid";
import { loadStationTable, type OffsetRow, type StationRow } from "./data/tideTables";
import type { TideOffset } from "./tideOffsets";
import { getTideSource, isEstimatedSource, type TideStation } from "./TideStation";

export type NearbyTideStation = { station: TideStation; distanceKm: number };

const stationsById = new Map<string, TideStation | null>();

function parseOffsetRow([delayMinutes, heightRatio, addedHeightM]: OffsetRow): TideOffset {
  return { delayMs: delayMinutes * MINUTE_MS, heightRatio, addedHeightM };
}

function parseStationRow(row: StationRow): TideStation {
  const [id, name, qualifier, lat, lon, datum, listedFlag, harmonicsIndex, highOffset, lowOffset] = row;
  const source = getTideSource(id);
  return {
    id,
    name,
    qualifier,
    lat,
    lon,
    source,
    datum,
    isEstimated: isEstimatedSource(source),
    isListed: listedFlag === 1,
    harmonicsIndex,
    offsets: highOffset && lowOffset ? { high: parseOffsetRow(highOffset), low: parseOffsetRow(lowOffset) } : null,
  };
}

export const listCellStations = memoizeByIndex((cellIndex): TideStation[] => {
  const rows: StationRow[] = JSON.parse(loadStationTable().cells[cellIndex] ?? "[]");
  return rows.map(parseStationRow);
});

/** Returns null if the data has no station with `stationId`. */
export function findTideStation(stationId: string): TideStation | null {
  const cachedStation = stationsById.get(stationId);
  if (cachedStation !== undefined) return cachedStation;
  const quotedId = JSON.stringify(stationId);
  const cellIndex = loadStationTable().cells.findIndex((cellJson) => cellJson.includes(quotedId));
  const station = listCellStations(cellIndex).find(({ id }) => id === stationId) ?? null;
  stationsById.set(stationId, station);
  return station;
}

export function getTideStation(stationId: string): TideStation {
  const station = findTideStation(stationId);
  if (station === null) throw new RangeError(`stationId must identify a tide station, received ${stationId}`);
  return station;
}

/** Returns the stations within `radiusKm`, nearest first. The only unlisted one is `selectedStationId`. */
export function listNearbyTideStations(
  coordinates: Coordinates,
  radiusKm: number,
  selectedStationId?: string,
): NearbyTideStation[] {
  return listCellIndexes(coordinates, radiusKm)
    .flatMap(listCellStations)
    .filter(({ id, isListed }) => isListed || id === selectedStationId)
    .map((station) => ({ station, distanceKm: getDistanceKm(coordinates, station) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Returns the credit that the licence of the station's data requires. */
export function getStationAttribution(station: TideStation): string {
  return loadStationTable().attributionsBySource[station.source];
}
