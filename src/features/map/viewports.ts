import type { Coordinates } from "@/features/coordinates/Coordinates";

import type { MapViewport } from "./mapProtocol";

const WORLD_VIEWPORT: MapViewport = { center: { lat: 30, lon: -40 }, zoom: 1 };
const REGION_ZOOM = 9;
const PIN_ZOOM = 12;

export function getInitialViewport(pin: Coordinates | null, fallbackCenter: Coordinates | null): MapViewport {
  if (pin !== null) return { center: pin, zoom: PIN_ZOOM };
  if (fallbackCenter === null) return WORLD_VIEWPORT;
  return { center: { lat: fallbackCenter.lat, lon: fallbackCenter.lon }, zoom: REGION_ZOOM };
}

/** Centres `viewport` on `pin`, and never zooms out. */
export function centerViewport(viewport: MapViewport, pin: Coordinates): MapViewport {
  return { center: pin, zoom: Math.max(viewport.zoom, PIN_ZOOM) };
}
