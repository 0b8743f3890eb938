import { normalizeLongitude } from "./normalizeLongitude";
import type { Waypoint } from "./Waypoint";

/** About 1 m, which covers the rounding of coordinates that passed through a GPS unit. */
const TOLERANCE_DEG = 1e-5;
const CELL_SIZE_DEG = 20 * TOLERANCE_DEG;

type WaypointGrid = { addWaypoint(waypoint: Waypoint): void; listMatches(waypoint: Waypoint): Waypoint[] };

function getCellIndex(angleDeg: number): number {
  return Math.round(angleDeg / CELL_SIZE_DEG);
}

function areCoordinatesNear(first: Waypoint, second: Waypoint): boolean {
  const lonDifferenceDeg = normalizeLongitude(first.lon) - normalizeLongitude(second.lon);
  return Math.abs(first.lat - second.lat) <= TOLERANCE_DEG && Math.abs(lonDifferenceDeg) <= TOLERANCE_DEG;
}

/** Two waypoints match if they have the same position and the same `getGroup` result. Cells avoid comparing all pairs. */
function createWaypointGrid(getGroup: (waypoint: Waypoint) => string): WaypointGrid {
  const waypointsByCell = new Map<string, Waypoint[]>();
  const getKey = (waypoint: Waypoint, row: number, column: number): string => `${row} ${column} ${getGroup(waypoint)}`;
  return {
    addWaypoint(waypoint) {
      const key = getKey(waypoint, getCellIndex(waypoint.lat), getCellIndex(normalizeLongitude(waypoint.lon)));
      const cellWaypoints = waypointsByCell.get(key) ?? [];
      cellWaypoints.push(waypoint);
      waypointsByCell.set(key, cellWaypoints);
    },
    listMatches(waypoint) {
      const { lat } = waypoint;
      const lon = normalizeLongitude(waypoint.lon);
      const candidates: Waypoint[] = [];
      for (let row = getCellIndex(lat - TOLERANCE_DEG); row <= getCellIndex(lat + TOLERANCE_DEG); row += 1) {
        for (let column = getCellIndex(lon - TOLERANCE_DEG); column <= getCellIndex(lon + TOLERANCE_DEG); column += 1) {
          waypointsByCell.get(getKey(waypoint, row, column))?.forEach((candidate) => candidates.push(candidate));
        }
      }
      return candidates.filter((candidate) => areCoordinatesNear(candidate, waypoint));
    },
  };
}

/**
 * A waypoint from another app is a duplicate if the file repeats its name and position, or if a saved location has its
 * position: that location may have been renamed since its import. In a Moonwake export, waypoints at one position are
 * separate locations, so each saved location matches only one of them, which must have its name.
 */
export function findDuplicates(waypoints: readonly Waypoint[], savedLocations: readonly Waypoint[]): Set<Waypoint> {
  const savedGrid = createWaypointGrid(() => "");
  savedLocations.forEach(savedGrid.addWaypoint);
  const fileGrid = createWaypointGrid(({ name }) => name);
  const matchedLocations = new Set<Waypoint>();
  const duplicates = new Set<Waypoint>();

  for (const waypoint of waypoints) {
    const savedMatches = savedGrid.listMatches(waypoint);
    const isFromMoonwake = waypoint.source !== undefined;
    if (isFromMoonwake) {
      const match = savedMatches.find((location) => location.name === waypoint.name && !matchedLocations.has(location));
      if (match === undefined) continue;
      matchedLocations.add(match);
      duplicates.add(waypoint);
    } else if (savedMatches.length > 0 || fileGrid.listMatches(waypoint).length > 0) {
      duplicates.add(waypoint);
    } else {
      fileGrid.addWaypoint(waypoint);
    }
  }
  return duplicates;
}
