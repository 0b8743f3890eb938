import { divIcon, latLng, type LatLngBounds, type Map as LeafletMap, type Marker, marker } from "leaflet";

import type { MapLocation, MarkerWind } from "@/features/map/mapProtocol";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import { postMapMessage } from "./bridge";
import { type Cluster, createClusterIndex } from "./createClusterIndex";
import { createClusterElement, createLocationElement, drawWind, hideOverlappingNames } from "./markerElements";
import { unwrapLongitude } from "./projection";

/** Markers are drawn this fraction of the view's size beyond each edge, so that a pan reveals no gap. */
const OVERSCAN_RATIO = 0.3;
const SELECTED_Z_INDEX_OFFSET = 1000;

/** `location` is the one that the marker depicts. It is undefined for a marker that shows only a count. */
type DrawnMarker = { marker: Marker; element: HTMLElement; location: MapLocation | undefined; otherCount: number };

type LocationLayer = {
  setLocations(locations: MapLocation[], isSelectable: boolean): void;
  setSelection(locationId: string | null): void;
  setWinds(winds: MarkerWind[]): void;
};

/** Draws the clusters in and near the view of `map`. Its functions require that `map` has a view. */
export function createLocationLayer(map: LeafletMap): LocationLayer {
  const markersByKey = new Map<string, DrawnMarker>();
  let clusterIndex = createClusterIndex([]);
  let windsById = new Map<string, MarkerWind>();
  let selectedId: string | null = null;
  let areMarkersSelectable = false;
  let drawnBounds: LatLngBounds | null = null;

  function handleClusterTap({ center, locations, expansionZoom }: Cluster): void {
    const [firstId, ...otherIds] = locations.map(({ id }) => id);
    if (expansionZoom !== null) {
      map.setView([center.lat, unwrapLongitude(center.lon, map.getCenter().lng)], expansionZoom);
    } else if (firstId !== undefined) {
      postMapMessage({ type: "markerTap", locationIds: [firstId, ...otherIds] });
    }
  }

  /** Adds the marker of `cluster` unless an identical one exists, and returns its key. */
  function drawCluster(cluster: Cluster): string {
    const { center, locations } = cluster;
    const otherCount = locations.length - 1;
    // The selected location represents its cluster, so that its wind is visible at every zoom level.
    const location = otherCount === 0 ? locations[0] : locations.find(({ id }) => id === selectedId);
    const isSelected = location?.id === selectedId;
    const { lat, lon } = location ?? center;
    const position = latLng(lat, unwrapLongitude(lon, map.getCenter().lng));
    const key = [position.lat, position.lng, otherCount, location?.id, isSelected].join();
    if (markersByKey.has(key)) return key;

    const element = location
      ? createLocationElement(location.name, otherCount, isSelected)
      : createClusterElement(locations.length);
    element.setAttribute("role", areMarkersSelectable ? "button" : "img");
    const newMarker = marker(position, {
      icon: divIcon({ html: element, className: "", iconSize: [MIN_TOUCH_SIZE, MIN_TOUCH_SIZE] }),
      interactive: areMarkersSelectable,
      keyboard: false,
      zIndexOffset: isSelected ? SELECTED_Z_INDEX_OFFSET : 0,
    });
    newMarker.on("click", () => handleClusterTap(cluster)).addTo(map);
    markersByKey.set(key, { marker: newMarker, element, location, otherCount });
    return key;
  }

  function removeMarkersExcept(retainedKeys: ReadonlySet<string>): void {
    for (const [key, drawnMarker] of markersByKey) {
      if (retainedKeys.has(key)) continue;
      drawnMarker.marker.remove();
      markersByKey.delete(key);
    }
  }

  function drawWinds(): void {
    for (const { element, location, otherCount } of markersByKey.values()) {
      if (location === undefined) continue;
      const label = otherCount === 0 ? location.name : `${location.name} and ${otherCount} more`;
      drawWind(element, label, windsById.get(location.id));
    }
  }

  function drawMarkers(): void {
    const bounds = map.getBounds().pad(OVERSCAN_RATIO);
    const clusters = clusterIndex.listClusters(
      [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      map.getZoom(),
    );
    removeMarkersExcept(new Set(clusters.map(drawCluster)));
    drawnBounds = bounds;
    drawWinds();
    hideOverlappingNames(map.getContainer());
    const locationIds = [...markersByKey.values()].flatMap(({ location }) => location?.id ?? []);
    postMapMessage({ type: "markersDrawn", locationIds });
  }

  map.on("moveend", drawMarkers);
  map.on("drag", () => {
    if (!drawnBounds?.contains(map.getBounds())) drawMarkers();
  });

  return {
    setLocations(locations, isSelectable) {
      clusterIndex = createClusterIndex(locations);
      areMarkersSelectable = isSelectable;
      removeMarkersExcept(new Set());
      drawMarkers();
    },
    setSelection(locationId) {
      selectedId = locationId;
      drawMarkers();
    },
    setWinds(winds) {
      windsById = new Map(winds.map((wind) => [wind.locationId, wind]));
      drawWinds();
    },
  };
}
