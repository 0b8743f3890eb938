import assert from "node:assert/strict";

import type { Station } from "@neaps/tide-database";

import type { Coordinates } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { CELL_COUNT, findCellIndex, listCellIndexes } from "@/features/tides/data/stationGrid";
import type { OffsetRow, StationRow, StationTable } from "@/features/tides/data/tideTables";
import type { TideExtremeKind } from "@/features/tides/TideExtreme";
import { getTideSource, isEstimatedSource, type TideSource } from "@/features/tides/TideStation";
import { DAY_MS } from "@/utils/durations";
import { getStandardOffsetMs } from "@/utils/timeZone";

const MAX_DUPLICATE_DISTANCE_KM = 1;
/** These stations disagree with their neighbours, so they are not listed. */
const UNRELIABLE_STATION_IDS = [
  // 1 hour earlier than Hay Point, 1 km away.
  "ticon/half_tide_tug_harbour-h060010a-aus-bom",
  // The longitude is 1 degree east of the gauge.
  "ticon/astoria_river_pilots_dock-9439040-usa-da_sat",
];
/** The database gives each of these stations the name of another gauge. */
const CORRECTED_NAMES_BY_ID: Record<string, string> = {
  "ticon/brighton-btn-gbr-cco": "Brighton",
  "ticon/hastings_pier-hgp-gbr-cco": "Hastings Pier",
  "ticon/port_isaac-pti-gbr-cco": "Port Isaac",
  "ticon/scarborough-sca-gbr-cco": "Scarborough",
  "ticon/severn_bridge-ssc-gbr-cco": "Severn Bridge",
  "ticon/teignmouth_pier-tnp-gbr-cco": "Teignmouth Pier",
  "ticon/west_bay_harbour-wbh-gbr-cco": "West Bay Harbour",
};

/** Removes the noise of the database's 32-bit floats. */
function roundValue(value: number): number {
  return Number(value.toFixed(4));
}

function getCoordinates({ latitude, longitude }: Station): Coordinates {
  return { lat: roundValue(latitude), lon: roundValue(longitude) };
}

function createEmptyCells<Item>(): Item[][] {
  return Array.from({ length: CELL_COUNT }, () => []);
}

/** Official reference stations rank first, then official subordinate stations, then estimated stations. */
function getPreferenceRank({ id, type }: Station): number {
  if (isEstimatedSource(getTideSource(id))) return 2;
  return type === "reference" ? 0 : 1;
}

function comparePreference(first: Station, second: Station): number {
  const rankDifference = getPreferenceRank(first) - getPreferenceRank(second);
  return rankDifference || (second.quality?.score ?? 0) - (first.quality?.score ?? 0);
}

/** Returns the ids of the stations that have no preferred station within `MAX_DUPLICATE_DISTANCE_KM`. */
function findPreferredIds(stations: readonly Station[]): Set<string> {
  const preferredIds = new Set<string>();
  const preferredCells = createEmptyCells<Coordinates>();
  for (const station of [...stations].sort(comparePreference)) {
    const coordinates = getCoordinates(station);
    const isDuplicate = listCellIndexes(coordinates, MAX_DUPLICATE_DISTANCE_KM).some((cellIndex) =>
      preferredCells[cellIndex]?.some((other) => getDistanceKm(coordinates, other) <= MAX_DUPLICATE_DISTANCE_KM),
    );
    if (isDuplicate) continue;
    preferredIds.add(station.id);
    preferredCells[findCellIndex(coordinates)]?.push(coordinates);
  }
  return preferredIds;
}

/**
 * NOAA's time offsets convert between local times, so across a zone boundary they include the difference of the zones:
 * Puerto Vallarta is 2 hours later than its own gauge. The data does not say which zones NOAA assumed.
 */
function isInReferenceZone({ offsets, timezone }: Station, referenceStations: readonly Station[]): boolean {
  const referenceStation = offsets && referenceStations.find(({ id }) => id === offsets.reference);
  if (!referenceStation) return true;
  return (getStandardOffsetMs(timezone) - getStandardOffsetMs(referenceStation.timezone)) % DAY_MS === 0;
}

function buildOffsetRow({ time, height }: NonNullable<Station["offsets"]>, kind: TideExtremeKind): OffsetRow {
  const heightOffset = roundValue(height[kind]);
  return height.type === "ratio" ? [time[kind], heightOffset, 0] : [time[kind], 1, heightOffset];
}

function buildStationRow(station: Station, isListed: boolean, harmonicsIndex: number): StationRow {
  const { id, offsets, chart_datum: datum } = station;
  const name = CORRECTED_NAMES_BY_ID[id] ?? station.name;
  assert(datum !== undefined, `Station ${id} must have a chart datum`);
  const { lat, lon } = getCoordinates(station);
  // A derived context comes from GeoNames and OpenStreetMap, not from the station's source.
  const qualifier = station.context_derived ? "" : (station.context ?? "");
  const fields = [id, name, qualifier, lat, lon, datum, isListed ? 1 : 0, harmonicsIndex] as const;
  return offsets ? [...fields, buildOffsetRow(offsets, "high"), buildOffsetRow(offsets, "low")] : [...fields];
}

/** Hermes stores a string with any non-ASCII character as UTF-16, which doubles its size. */
function stringifyAsAscii(rows: StationRow[]): string {
  const escapeCharacter = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;
  return JSON.stringify(rows).replace(/[^ -~]/g, escapeCharacter);
}

function getAttribution(stations: readonly Station[], source: TideSource): string {
  const sourceStations = stations.filter(({ id }) => getTideSource(id) === source);
  const [attribution, ...otherAttributions] = new Set(sourceStations.map((station) => station.attribution));
  assert(attribution && otherAttributions.length === 0, `The stations of ${source} must share one attribution`);
  return attribution;
}

/** `referenceStations` is in the order of the harmonic table. */
export function buildStationTable(stations: readonly Station[], referenceStations: readonly Station[]): StationTable {
  const harmonicsIndexesById = new Map(referenceStations.map(({ id }, index) => [id, index]));
  const reliableStations = stations.filter(
    (station) => isInReferenceZone(station, referenceStations) && !UNRELIABLE_STATION_IDS.includes(station.id),
  );
  const listedIds = findPreferredIds(reliableStations);
  const cells = createEmptyCells<StationRow>();
  for (const station of stations) {
    const harmonicsIndex = harmonicsIndexesById.get(station.offsets?.reference ?? station.id);
    assert(harmonicsIndex !== undefined, `The reference of station ${station.id} must be in referenceStations`);
    const row = buildStationRow(station, listedIds.has(station.id), harmonicsIndex);
    cells[findCellIndex(getCoordinates(station))]?.push(row);
  }
  return {
    attributionsBySource: {
      noaa: getAttribution(stations, "noaa"),
      kartverket: getAttribution(stations, "kartverket"),
      ticon: getAttribution(stations, "ticon"),
    },
    cells: cells.map(stringifyAsAscii),
  };
}
