import { type TileLayer, tileLayer } from "leaflet";

import { SECOND_MS } from "@/utils/durations";

import { MAX_ZOOM } from "./projection";

const TILE_URL_TEMPLATE = "https://tile.openstreetmap.org/{z}/{x}/{y}.png";
/** On a weak signal a tile request can stay pending for minutes without an error. */
const FIRST_TILE_TIMEOUT_MS = 10 * SECOND_MS;

/** Creates the OpenStreetMap layer. `onStatus` receives the outcome of each batch of tile requests. */
export function createTileLayer(onStatus: (hasFailed: boolean) => void): TileLayer {
  let hasTileError = false;
  let timeoutId: number | undefined;

  return tileLayer(TILE_URL_TEMPLATE, { maxZoom: MAX_ZOOM })
    .on("loading", () => {
      hasTileError = false;
      window.clearTimeout(timeoutId);
      timeoutId = window.setTimeout(() => onStatus(true), FIRST_TILE_TIMEOUT_MS);
    })
    .on("tileload", () => window.clearTimeout(timeoutId))
    .on("tileerror", () => {
      hasTileError = true;
    })
    .on("load", () => {
      window.clearTimeout(timeoutId);
      onStatus(hasTileError);
    });
}
