import { useEffect, useState } from "react";

import type { Location } from "@/features/locations/Location";
import { createMapConnection, type MapConnection } from "@/features/map/createMapConnection";
import { type MapMessage, parseMapMessage } from "@/features/map/mapProtocol";
import { useServices } from "@/hooks/useServices";

import { useMapStyle } from "./useMapStyle";

type Options = {
  /** Must be memoized. */
  locations: readonly Location[];
  /** If false, a tap on a marker is a tap on the map. */
  isSelectable: boolean;
  onMessage(message: MapMessage): void;
};

export type MapPage = { connection: MapConnection; hasTileError: boolean; handleMessage(data: string): void };

/** Keeps a map page in the app's theme and draws `locations` on it. The caller sets the camera. */
export function useMapPage({ locations, isSelectable, onMessage }: Options): MapPage {
  const { reportError } = useServices();
  const style = useMapStyle();
  const [connection] = useState(createMapConnection);
  const [hasTileError, setHasTileError] = useState(false);

  useEffect(() => connection.setPageState({ type: "setStyle", style }), [connection, style]);
  useEffect(() => {
    const mapLocations = locations.map(({ id, name, lat, lon }) => ({ id, name, lat, lon }));
    connection.setPageState({ type: "setLocations", locations: mapLocations, isSelectable });
  }, [connection, locations, isSelectable]);

  function handleMessage(data: string): void {
    const message = parseMapMessage(data);
    if (message === null) return reportError(new TypeError(`data must be a map page message, received ${data}`));
    switch (message.type) {
      case "ready":
        return connection.restorePageState();
      case "pan":
        return connection.recordViewport(message.viewport);
      case "tileStatus":
        return setHasTileError(message.hasFailed);
      default:
        return onMessage(message);
    }
  }

  return { connection, hasTileError, handleMessage };
}
