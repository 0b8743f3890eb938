import Supercluster from "supercluster";

import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { MapLocation } from "@/features/map/mapProtocol";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import { MAX_ZOOM, TILE_SIZE_PX } from "./projection";

/** The locations that share one marker at a zoom level. It can be a single location. */
export type Cluster = {
  center: Coordinates;
  locations: MapLocation[];
  /** The zoom level at which the cluster splits, or null if none splits it. */
  expansionZoom: number | null;
};

/** The longitudes can exceed ±180. */
type BoundingBox = [west: number, south: number, east: number, north: number];

type ClusterIndex = { listClusters(box: BoundingBox, zoom: number): Cluster[] };

export function createClusterIndex(locations: readonly MapLocation[]): ClusterIndex {
  const index = new Supercluster<MapLocation, object>({
    radius: MIN_TOUCH_SIZE,
    extent: TILE_SIZE_PX,
    maxZoom: MAX_ZOOM,
  });
  index.load(
    locations.map((location) => ({
      type: "Feature",
      properties: location,
      geometry: { type: "Point", coordinates: [location.lon, location.lat] },
    })),
  );

  function listClusters(box: BoundingBox, zoom: number): Cluster[] {
    return index.getClusters(box, zoom).map(({ geometry, properties }) => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      if (!("cluster_id" in properties)) return { center: { lat, lon }, locations: [properties], expansionZoom: null };
      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        center: { lat, lon },
        locations: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
        expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : null,
      };
    });
  }

  return { listClusters };
}
