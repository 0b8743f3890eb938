import * as v from "valibot";

import { type Coordinates, coordinatesSchema } from "@/features/coordinates/Coordinates";

const viewportSchema = v.object({ center: coordinatesSchema, zoom: v.pipe(v.number(), v.finite(), v.minValue(0)) });

const messageSchema = v.variant("type", [
  v.object({ type: v.literal("ready") }),
  v.object({ type: v.literal("tap"), coordinates: coordinatesSchema }),
  v.object({ type: v.literal("pan"), viewport: viewportSchema }),
  v.object({ type: v.literal("tileStatus"), hasFailed: v.boolean() }),
]);

export type MapViewport = v.InferOutput<typeof viewportSchema>;

/** Sent by the page to the app. */
export type MapMessage = v.InferOutput<typeof messageSchema>;

/** CSS values, which the page exposes as custom properties of the same names. */
export type MapStyle = {
  backgroundColor: string;
  pinColor: string;
  tileFilter: string;
  /** Multiplied with the filtered tiles. */
  tileTint: string;
};

/** Sent by the app to the page, which ignores the others until `initialize` answers its `ready` message. */
export type MapCommand =
  | { type: "initialize"; style: MapStyle; viewport: MapViewport; pin: Coordinates | null }
  | { type: "setViewport"; viewport: MapViewport }
  | { type: "setPin"; coordinates: Coordinates | null }
  | { type: "changeZoom"; zoomDelta: number }
  | { type: "reloadTiles" };

/** Returns `null` if `data` is not the JSON of a valid message. */
export function parseMapMessage(data: string): MapMessage | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), messageSchema), data);
  return result.success ? result.output : null;
}

/** The page ignores the script until it has loaded. react-native-webview requires the final `true`. */
export function buildCommandScript(command: MapCommand): string {
  return `window.runMapCommand && window.runMapCommand(${JSON.stringify(command)}); true;`;
}
