import { type RefObject, useCallback, useEffect, useRef, useState } from "react";

import type { Coordinates } from "@/features/coordinates/Coordinates";
import { roundCoordinatesForStorage } from "@/features/coordinates/roundCoordinatesForStorage";
import { buildCommandScript, type MapCommand, parseMapMessage } from "@/features/map/mapProtocol";
import { centerViewport, getInitialViewport } from "@/features/map/viewports";
import { useServices } from "@/hooks/useServices";
import type { MapWebViewHandle } from "@/services/MapWebView";

import { useMapStyle } from "./useMapStyle";

/** Each digit typed is another position, so the view moves, and requests tiles, only after a pause. */
const CENTER_DEBOUNCE_MS = 400;

export type MapPageOptions = {
  pin: Coordinates | null;
  /** The initial centre if there is no pin. */
  fallbackCenter: Coordinates | null;
  onPinChange(pin: Coordinates): void;
};

type MapPage = {
  hasTileError: boolean;
  handleMessage(data: string): void;
  sendCommand(command: MapCommand): void;
  dropPinAtCenter(): void;
};

/** Synchronizes the page in `webViewRef` with `pin`, and reports the pins that the user drops on it. */
export function useMapPage(webViewRef: RefObject<MapWebViewHandle | null>, options: MapPageOptions): MapPage {
  const { pin, fallbackCenter, onPinChange } = options;
  const { haptics, reportError } = useServices();
  const style = useMapStyle();
  const [hasTileError, setHasTileError] = useState(false);
  const viewportRef = useRef(getInitialViewport(pin, fallbackCenter));
  /** The initial pin or the last one dropped on the map. The view does not move to it. */
  const visiblePinRef = useRef(pin);

  const sendCommand = useCallback(
    (command: MapCommand) => webViewRef.current?.injectJavaScript(buildCommandScript(command)),
    [webViewRef],
  );

  const { lat, lon } = pin ?? {};
  useEffect(() => {
    const coordinates = lat === undefined || lon === undefined ? null : { lat, lon };
    sendCommand({ type: "setPin", coordinates });
    if (coordinates === null || (visiblePinRef.current?.lat === lat && visiblePinRef.current?.lon === lon)) return;

    visiblePinRef.current = null;
    const timeoutId = setTimeout(() => {
      viewportRef.current = centerViewport(viewportRef.current, coordinates);
      sendCommand({ type: "setViewport", viewport: viewportRef.current });
    }, CENTER_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [lat, lon, sendCommand]);

  function dropPin(coordinates: Coordinates): void {
    visiblePinRef.current = roundCoordinatesForStorage(coordinates);
    haptics.playImpact();
    onPinChange(visiblePinRef.current);
  }

  function handleMessage(data: string): void {
    const message = parseMapMessage(data);
    switch (message?.type) {
      case "ready":
        return sendCommand({ type: "initialize", style, viewport: viewportRef.current, pin });
      case "tap":
        return dropPin(message.coordinates);
      case "pan":
        viewportRef.current = message.viewport;
        return;
      case "tileStatus":
        return setHasTileError(message.hasFailed);
      case undefined:
        return reportError(new TypeError(`data must be a map page message, received ${data}`));
    }
  }

  return { hasTileError, handleMessage, sendCommand, dropPinAtCenter: () => dropPin(viewportRef.current.center) };
}
