// The entry point of the page inside the map's web view. scripts/generateMapPage.ts bundles it; Metro does not.
import {
  divIcon,
  type FitBoundsOptions,
  type LatLng,
  latLngBounds,
  type LeafletMouseEvent,
  Map as LeafletMap,
  marker,
} from "leaflet";

import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { MapCamera, MapCommand, MapStyle } from "@/features/map/mapProtocol";

import { connectToApp, postMapMessage } from "./bridge";
import { createLocationLayer } from "./createLocationLayer";
import { createSingleTapFilter } from "./createSingleTapFilter";
import { createTileLayer } from "./createTileLayer";
import { MAX_ZOOM, unwrapLongitude } from "./projection";

const PIN_ICON = divIcon({
  className: "pin",
  html: '<svg viewBox="0 0 30 40"><path d="M15 39C9 30 2 23 2 15a13 13 0 0 1 26 0c0 8-7 15-13 24z"/><circle cx="15" cy="15" r="4.5"/></svg>',
  iconSize: [30, 40],
  iconAnchor: [15, 40],
});
const PIN_Z_INDEX_OFFSET = 2000;
/** Keeps framed markers and their names clear of the edges and of the app's buttons. */
const FRAME_PADDING: FitBoundsOptions = { paddingTopLeft: [48, 36], paddingBottomRight: [84, 76] };

const isAnimated = !window.matchMedia("(prefers-reduced-motion: reduce)").matches;
const map = new LeafletMap("map", {
  // The app draws the zoom buttons and the attribution, in its own theme and text size.
  zoomControl: false,
  attributionControl: false,
  minZoom: 1,
  maxZoom: MAX_ZOOM,
  worldCopyJump: true,
  // Limits panning at the poles only: worldCopyJump keeps the view far inside these longitudes.
  maxBounds: [
    [-90, -1080],
    [90, 1080],
  ],
  maxBoundsViscosity: 1,
  // iOS fires no contextmenu event. By default Leaflet simulates one only for Safari's user agent, which the app replaces.
  tapHold: true,
  zoomAnimation: isAnimated,
  fadeAnimation: isAnimated,
  inertia: isAnimated,
});
const tiles = createTileLayer((hasFailed) => postMapMessage({ type: "tileStatus", hasFailed })).addTo(map);
const locationLayer = createLocationLayer(map);
const pin = marker([0, 0], { icon: PIN_ICON, interactive: false, keyboard: false, zIndexOffset: PIN_Z_INDEX_OFFSET });
let pendingCamera: MapCamera | null = null;

/** A longitude on a repeated copy of the world exceeds ±180. */
function wrapCoordinates(latLng: LatLng): Coordinates {
  const { lat, lng } = latLng.wrap();
  return { lat, lon: lng };
}

function setPin(coordinates: Coordinates | null): void {
  if (coordinates === null) pin.remove();
  else pin.setLatLng([coordinates.lat, unwrapLongitude(coordinates.lon, map.getCenter().lng)]).addTo(map);
}

function setStyle(style: MapStyle): void {
  for (const [name, value] of Object.entries(style)) document.body.style.setProperty(`--${name}`, value);
}

/** A web view has no size before its first layout or while it is hidden, so the camera can have to wait for a resize. */
function applyPendingCamera(): void {
  const camera = pendingCamera;
  if (camera === null || map.getContainer().clientHeight === 0) return;
  pendingCamera = null;
  map.invalidateSize();
  if ("center" in camera) {
    map.setView([camera.center.lat, camera.center.lon], camera.zoom, { animate: false });
  } else {
    const [origin] = camera.positions;
    const bounds = latLngBounds(camera.positions.map(({ lat, lon }) => [lat, unwrapLongitude(lon, origin.lon)]));
    map.fitBounds(bounds, { ...FRAME_PADDING, maxZoom: camera.maxZoom, animate: false });
  }
}

/** Requires that the map has a view. */
function updateMap(command: Exclude<MapCommand, { type: "setStyle" | "setCamera" }>): void {
  switch (command.type) {
    case "setPin":
      setPin(command.coordinates);
      break;
    case "setLocations":
      locationLayer.setLocations(command.locations, command.isSelectable);
      break;
    case "setSelection":
      locationLayer.setSelection(command.locationId);
      break;
    case "setWinds":
      locationLayer.setWinds(command.winds);
      break;
    case "changeZoom":
      map.setZoom(map.getZoom() + command.zoomDelta);
      break;
    case "reloadTiles":
      tiles.redraw();
      break;
  }
}

function runCommand(command: MapCommand): void {
  if (command.type === "setStyle") {
    setStyle(command.style);
  } else if (command.type === "setCamera") {
    pendingCamera = command.camera;
    applyPendingCamera();
  } else {
    map.whenReady(() => updateMap(command));
  }
}

const { handleTap, cancelTap } = createSingleTapFilter<LeafletMouseEvent>(({ latlng }) =>
  postMapMessage({ type: "tap", coordinates: wrapCoordinates(latlng) }),
);
map.on("click", handleTap);
map.on("dblclick", cancelTap);
map.on("contextmenu", ({ latlng }) => postMapMessage({ type: "longPress", coordinates: wrapCoordinates(latlng) }));
map.on("moveend", () => {
  if (map.hasLayer(pin)) setPin(wrapCoordinates(pin.getLatLng()));
  postMapMessage({ type: "pan", viewport: { center: wrapCoordinates(map.getCenter()), zoom: map.getZoom() } });
});
window.addEventListener("resize", applyPendingCamera);
connectToApp(runCommand);
