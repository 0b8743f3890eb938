import type { Coordinates } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { sortByDistance } from "@/features/coordinates/sortByDistance";
import { MAX_NEIGHBOR_DISTANCE_KM } from "@/features/locations/listNeighbors";

import type { MapCamera, MapViewport } from "./mapProtocol";

export const WORLD_VIEWPORT: MapViewport = { center: { lat: 30, lon: -40 }, zoom: 1 };
/** At 45° of latitude, one dp covers 1.7 m and a phone's width about 650 m. */
const DETAIL_ZOOM = 16;
const FRAME_RADII_KM = [5, 25, MAX_NEIGHBOR_DISTANCE_KM];
/** A nearer neighbour can share the origin's cluster at `DETAIL_ZOOM`, so it does not select the frame radius. */
const MIN_SEPARATION_KM = 0.1;

/** Omits every other field, so that no more of a location reaches the page. */
function pickCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat, lon };
}

/** Centres the view on `position`, and never zooms out from `viewport`. */
export function centerViewport(position: Coordinates, viewport: MapViewport | null = null): MapViewport {
  return { center: pickCoordinates(position), zoom: Math.max(viewport?.zoom ?? 0, DETAIL_ZOOM) };
}

/**
 * Frames `origin` and the `neighbors` within the smallest of `FRAME_RADII_KM` that contains one. A distant neighbour
 * therefore does not merge the near ones into a cluster.
 */
export function frameNeighbors(origin: Coordinates, neighbors: readonly Coordinates[]): MapCamera {
  const distancesKm = neighbors.map((neighbor) => getDistanceKm(origin, neighbor));
  const minDistanceKm = Math.min(...distancesKm.filter((distanceKm) => distanceKm >= MIN_SEPARATION_KM));
  const radiusKm = FRAME_RADII_KM.find((candidateKm) => candidateKm >= minDistanceKm) ?? MIN_SEPARATION_KM;
  const framedNeighbors = sortByDistance(neighbors, origin, radiusKm);
  return { positions: [pickCoordinates(origin), ...framedNeighbors.map(pickCoordinates)], maxZoom: DETAIL_ZOOM };
}
