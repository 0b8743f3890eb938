import { RAD_PER_DEG } from "@/features/astronomy/angles";
import type { Coordinates } from "@/features/coordinates/Coordinates";

const CELL_SIZE_DEG = 4;
const ROW_COUNT = 180 / CELL_SIZE_DEG;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
/** Rounded down, so that a range in degrees is never too small. */
const KM_PER_DEG = 111;

export const CELL_COUNT = ROW_COUNT * COLUMN_COUNT;

function getRowIndex(lat: number): number {
  return Math.max(0, Math.min(Math.floor((lat + 90) / CELL_SIZE_DEG), ROW_COUNT - 1));
}

/** The result is outside the grid if `lon` is beyond the antimeridian. */
function getColumnIndex(lon: number): number {
  return Math.floor((lon + 180) / CELL_SIZE_DEG);
}

function getCellIndex(rowIndex: number, columnIndex: number): number {
  return rowIndex * COLUMN_COUNT + ((columnIndex + COLUMN_COUNT) % COLUMN_COUNT);
}

export function findCellIndex({ lat, lon }: Coordinates): number {
  return getCellIndex(getRowIndex(lat), getColumnIndex(lon));
}

/** Returns the index of every cell that can contain a point within `radiusKm` of the coordinates. */
export function listCellIndexes({ lat, lon }: Coordinates, radiusKm: number): number[] {
  const latRadiusDeg = radiusKm / KM_PER_DEG;
  const polewardLat = Math.min(Math.abs(lat) + latRadiusDeg, 90);
  const lonRadiusDeg = Math.min(latRadiusDeg / Math.cos(polewardLat * RAD_PER_DEG), 180);
  const lastRowIndex = getRowIndex(lat + latRadiusDeg);
  const lastColumnIndex = getColumnIndex(lon + lonRadiusDeg);

  const cellIndexes = new Set<number>();
  for (let rowIndex = getRowIndex(lat - latRadiusDeg); rowIndex <= lastRowIndex; rowIndex += 1) {
    for (let columnIndex = getColumnIndex(lon - lonRadiusDeg); columnIndex <= lastColumnIndex; columnIndex += 1) {
      cellIndexes.add(getCellIndex(rowIndex, columnIndex));
    }
  }
  return [...cellIndexes];
}
