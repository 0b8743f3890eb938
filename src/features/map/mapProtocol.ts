import * as v from "valibot";

import { type Coordinates, coordinatesSchema } from "@/features/coordinates/Coordinates";
import type { WindVerdict } from "@/features/weather/forecast/preferredWinds";

const viewportSchema = v.object({ center: coordinatesSchema, zoom: v.pipe(v.number(), v.finite(), v.minValue(0)) });

const messageSchema = v.variant("type", [
  v.object({ type: v.literal("ready") }),
  v.object({ type: v.literal("tap"), coordinates: coordinatesSchema }),
  v.object({ type: v.literal("longPress"), coordinates: coordinatesSchema }),
  // Several ids are those of a cluster that no zoom level separates.
  v.object({ type: v.literal("markerTap"), locationIds: v.tupleWithRest([v.string()], v.string()) }),
  // The locations that have a marker of their own in or near the view.
  v.object({ type: v.literal("markersDrawn"), locationIds: v.array(v.string()) }),
  v.object({ type: v.literal("pan"), viewport: viewportSchema }),
  v.object({ type: v.literal("tileStatus"), hasFailed: v.boolean() }),
]);

export type MapViewport = v.InferOutput<typeof viewportSchema>;

/** A viewport, or the positions that the view must contain. */
export type MapCamera = MapViewport | { positions: [Coordinates, ...Coordinates[]]; maxZoom: number };

/** Sent by the page to the app. */
export type MapMessage = v.InferOutput<typeof messageSchema>;

/** CSS values, which the page exposes as custom properties of the same names. */
export type MapStyle = {
  backgroundColor: string;
  accentColor: string;
  textColor: string;
  secondaryColor: string;
  selectionColor: string;
  windColor: string;
  fontSize: string;
  tileFilter: string;
  /** Multiplied with the filtered tiles. */
  tileTint: string;
};

export type MapLocation = Coordinates & { id: string; name: string };

export type MarkerWind = {
  locationId: string;
  verdict: WindVerdict;
  /** The bearing that scent travels along. Null if the wind is calm or unknown. */
  downwindBearingDeg: number | null;
  description: string;
};

/** Each replaces the state that the last command of its type set. */
export type MapStateCommand =
  | { type: "setStyle"; style: MapStyle }
  | { type: "setCamera"; camera: MapCamera }
  | { type: "setPin"; coordinates: Coordinates | null }
  | { type: "setLocations"; locations: MapLocation[]; isSelectable: boolean }
  | { type: "setSelection"; locationId: string | null }
  | { type: "setWinds"; winds: MarkerWind[] };

export type MapActionCommand = { type: "changeZoom"; zoomDelta: number } | { type: "reloadTiles" };

/** Sent by the app to the page, which draws nothing before the first `setCamera`. */
export type MapCommand = MapStateCommand | MapActionCommand;

/** Returns `null` if `data` is not the JSON of a valid message. */
export function parseMapMessage(data: string): MapMessage | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), messageSchema), data);
  return result.success ? result.output : null;
}

/** The page ignores the script until it has loaded. react-native-webview requires the final `true`. */
export function buildCommandScript(command: MapCommand): string {
  return `window.runMapCommand && window.runMapCommand(${JSON.stringify(command)}); true;`;
}
