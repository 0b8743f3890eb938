import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import { roundCoordinatesForStorage } from "@/features/coordinates/roundCoordinatesForStorage";
import { useActiveLocation, useSavedLocations } from "@/features/locations/hooks/useLocations";
import { centerViewport, WORLD_VIEWPORT } from "@/features/map/cameras";
import { useMapPage } from "@/features/map/hooks/useMapPage";
import type { MapMessage } from "@/features/map/mapProtocol";
import { useServices } from "@/hooks/useServices";
import { SCREEN_PADDING } from "@/theme/metrics";

import { MapFrame } from "./MapFrame";

/** Leaves part of the form on screen, so that there is always an area to scroll it by. */
const WINDOW_HEIGHT_FRACTION = 0.52;
/** Each digit typed is another position, so the view moves, and requests tiles, only after a pause. */
const CENTER_DEBOUNCE_MS = 400;

export type MapPickerProps = {
  pin: Coordinates | null;
  /** The pin represents this saved location, so it has no marker. */
  editedLocationId: string | null;
  onPinChange(pin: Coordinates): void;
  /** An enclosing scroll view should not scroll while the map is touched. */
  onTouchChange(isTouched: boolean): void;
};

export function MapPicker({ pin, editedLocationId, onPinChange, onTouchChange }: MapPickerProps): ReactElement {
  const { haptics } = useServices();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const savedLocations = useSavedLocations();
  const activeLocation = useActiveLocation();
  const locations = useMemo(
    () => savedLocations.filter(({ id }) => id !== editedLocationId),
    [savedLocations, editedLocationId],
  );
  const [initialViewport] = useState(() => {
    const center = pin ?? activeLocation;
    return center === null ? WORLD_VIEWPORT : centerViewport(center);
  });
  /** The initial pin or the last one dropped on the map. The view does not move to it. */
  const visiblePinRef = useRef(pin);

  function dropPin(coordinates: Coordinates): void {
    visiblePinRef.current = roundCoordinatesForStorage(coordinates);
    haptics.playImpact();
    onPinChange(visiblePinRef.current);
  }

  function handleMessage(message: MapMessage): void {
    if (message.type === "tap" || message.type === "longPress") dropPin(message.coordinates);
  }

  const page = useMapPage({ locations, isSelectable: false, onMessage: handleMessage });
  const { setPageState, getViewport } = page.connection;
  useEffect(() => setPageState({ type: "setCamera", camera: initialViewport }), [setPageState, initialViewport]);

  const { lat, lon } = pin ?? {};
  useEffect(() => {
    const coordinates = lat === undefined || lon === undefined ? null : { lat, lon };
    setPageState({ type: "setPin", coordinates });
    if (coordinates === null || (visiblePinRef.current?.lat === lat && visiblePinRef.current?.lon === lon)) return;

    visiblePinRef.current = null;
    const timeoutId = setTimeout(
      () => setPageState({ type: "setCamera", camera: centerViewport(coordinates, getViewport()) }),
      CENTER_DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [lat, lon, setPageState, getViewport]);

  const dropPinAtCenter = (): void => dropPin((getViewport() ?? initialViewport).center);
  return (
    <>
      <MapFrame
        page={page}
        button={<IconButton icon="location-outline" label="Drop pin at map center" onPress={dropPinAtCenter} />}
        onTouchStart={() => onTouchChange(true)}
        onTouchEnd={() => onTouchChange(false)}
        onTouchCancel={() => onTouchChange(false)}
        style={[styles.map, { height }]}
      />
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {page.hasTileError
          ? "You can still set the pin with the fields below."
          : "Tap to drop a pin, or search by coordinates below."}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 220, marginHorizontal: -SCREEN_PADDING },
  hint: { textAlign: "center" },
});
