// The entry point of the page inside the map's web view. scripts/generateMapPage.ts bundles it; Metro does not.
import { divIcon, type LatLng, type LeafletMouseEvent, Map as LeafletMap, marker } from "leaflet";

import type { Coordinates } from "@/features/coordinates/Coordinates";
import type { MapCommand, MapStyle, MapViewport } from "@/features/map/mapProtocol";

import { connectToApp, postMapMessage } from "./bridge";
import { createSingleTapFilter } from "./createSingleTapFilter";
import { createTileLayer } from "./createTileLayer";

const PIN_ICON = divIcon({
  className: "pin",
  html: '<svg viewBox="0 0 30 40"><path d="M15 39C9 30 2 23 2 15a13 13 0 0 1 26 0c0 8-7 15-13 24z"/><circle cx="15" cy="15" r="4.5"/></svg>',
  iconSize: [30, 40],
  iconAnchor: [15, 40],
});

const map = new LeafletMap("map", {
  // The app draws the zoom buttons and the attribution, in its own theme and text size.
  zoomControl: false,
  attributionControl: false,
  minZoom: 1,
  worldCopyJump: true,
  // Limits panning at the poles only: worldCopyJump keeps the view far inside these longitudes.
  maxBounds: [
    [-90, -1080],
    [90, 1080],
  ],
  maxBoundsViscosity: 1,
});
const tiles = createTileLayer((hasFailed) => postMapMessage({ type: "tileStatus", hasFailed }));
const pin = marker([0, 0], { icon: PIN_ICON, interactive: false, keyboard: false });

/** A longitude on a repeated copy of the world exceeds ±180. */
function wrapCoordinates(latLng: LatLng): Coordinates {
  const { lat, lng } = latLng.wrap();
  return { lat, lon: lng };
}

/** Draws the pin on the copy of the world that is nearest the centre of the view. */
function setPin(coordinates: Coordinates | null): void {
  if (coordinates === null) {
    pin.remove();
    return;
  }
  const worldCopyIndex = Math.round((map.getCenter().lng - coordinates.lon) / 360);
  pin.setLatLng([coordinates.lat, coordinates.lon + worldCopyIndex * 360]).addTo(map);
}

function setStyle(style: MapStyle): void {
  for (const [name, value] of Object.entries(style)) document.body.style.setProperty(`--${name}`, value);
}

function setViewport({ center, zoom }: MapViewport): void {
  map.setView([center.lat, center.lon], zoom, { animate: false });
}

function runCommand(command: MapCommand): void {
  if (command.type !== "initialize" && !map.hasLayer(tiles)) return;
  switch (command.type) {
    case "initialize":
      setStyle(command.style);
      setViewport(command.viewport);
      setPin(command.pin);
      tiles.addTo(map);
      break;
    case "setViewport":
      setViewport(command.viewport);
      break;
    case "setPin":
      setPin(command.coordinates);
      break;
    case "changeZoom":
      map.setZoom(map.getZoom() + command.zoomDelta);
      break;
    case "reloadTiles":
      tiles.redraw();
      break;
  }
}

const { handleTap, cancelTap } = createSingleTapFilter<LeafletMouseEvent>(({ latlng }) =>
  postMapMessage({ type: "tap", coordinates: wrapCoordinates(latlng) }),
);
map.on("click", handleTap);
map.on("dblclick", cancelTap);
map.on("moveend", () => {
  if (map.hasLayer(pin)) setPin(wrapCoordinates(pin.getLatLng()));
  postMapMessage({ type: "pan", viewport: { center: wrapCoordinates(map.getCenter()), zoom: map.getZoom() } });
});
connectToApp(runCommand);
