import { BottomTabBarHeightContext, useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import { roundCoordinatesForStorage } from "@/features/coordinates/roundCoordinatesForStorage";
import { useActiveLocation, useLocation, useSavedLocations } from "@/features/locations/hooks/useLocations";
import { listNeighbors } from "@/features/locations/listNeighbors";
import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";
import { centerViewport, frameNeighbors, WORLD_VIEWPORT } from "@/features/map/cameras";
import { useMapPage } from "@/features/map/hooks/useMapPage";
import type { MapMessage } from "@/features/map/mapProtocol";
import { RefreshProgressCard } from "@/features/weather/components/RefreshProgressCard";
import { useStaleWeatherRefresh } from "@/features/weather/hooks/useStaleWeatherRefresh";
import { useServices } from "@/hooks/useServices";
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from "@/theme/metrics";

import { AddLocationButton } from "./AddLocationButton";
import { ForecastPanel } from "./ForecastPanel";
import { MapFrame } from "./MapFrame";
import { MapLocationDialog } from "./MapLocationDialog";
import { MapOverlay } from "./MapOverlay";

function findById(locations: readonly Location[], locationId: string | null | undefined): Location | null {
  return locations.find(({ id }) => id === locationId) ?? null;
}

function filterByIds(locations: readonly Location[], locationIds: readonly string[]): Location[] {
  const idSet = new Set(locationIds);
  return locations.filter(({ id }) => idSet.has(id));
}

/** Every location on a map, above the card of the selected one. */
export function LocationsMap(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const tabBarHeight = useBottomTabBarHeight();
  const { haptics } = useServices();
  const savedLocations = useSavedLocations();
  const currentLocation = useLocation(CURRENT_LOCATION_ID);
  const activeLocation = useActiveLocation() ?? currentLocation;
  const locations = useMemo(() => savedLocations.concat(currentLocation ?? []), [savedLocations, currentLocation]);
  const neighbors = useMemo(
    () => (activeLocation === null ? [] : listNeighbors(activeLocation, savedLocations)),
    [activeLocation, savedLocations],
  );
  useStaleWeatherRefresh(isFocused && activeLocation !== null ? [activeLocation, ...neighbors] : []);

  const [tappedId, setTappedId] = useState<string | null>(null);
  const selectedLocation = findById(locations, tappedId) ?? findById(locations, activeLocation?.id);
  const selectedId = selectedLocation?.id ?? null;
  useStaleWeatherRefresh(isFocused && selectedLocation !== null ? [selectedLocation] : []);
  const [drawnIds, setDrawnIds] = useState<string[]>([]);
  const drawnLocations = useMemo(() => filterByIds(locations, drawnIds), [locations, drawnIds]);
  const [dialogIds, setDialogIds] = useState<string[] | null>(null);

  // The camera follows a change of active location only with focus, so a hidden map requests no tiles.
  const [framedId, setFramedId] = useState(activeLocation?.id);
  if (isFocused && framedId !== activeLocation?.id) {
    setFramedId(activeLocation?.id);
    setTappedId(null);
  }

  function openEditor(position: Coordinates | undefined): void {
    navigation.navigate("LocationEditor", { pin: position && roundCoordinatesForStorage(position) });
  }

  function handleMessage(message: MapMessage): void {
    switch (message.type) {
      case "markersDrawn":
        return setDrawnIds(message.locationIds);
      case "markerTap":
        if (message.locationIds.length === 1) return setTappedId(message.locationIds[0]);
        return setDialogIds(message.locationIds);
      case "longPress":
        haptics.playImpact();
        return openEditor(message.coordinates);
    }
  }

  const page = useMapPage({ locations, isSelectable: true, onMessage: handleMessage });
  const { setPageState, getViewport } = page.connection;

  function frameActiveLocation(): void {
    const camera = activeLocation === null ? WORLD_VIEWPORT : frameNeighbors(activeLocation, neighbors);
    setPageState({ type: "setCamera", camera });
  }

  function showActiveLocation(): void {
    setTappedId(null);
    frameActiveLocation();
  }

  function showLocation(location: Location): void {
    setTappedId(location.id);
    setPageState({ type: "setCamera", camera: centerViewport(location, getViewport()) });
  }

  const resetCamera = useEffectEvent(frameActiveLocation);
  useEffect(() => resetCamera(), [framedId]);
  useEffect(() => setPageState({ type: "setSelection", locationId: selectedId }), [setPageState, selectedId]);

  return (
    <View style={[styles.view, { paddingBottom: tabBarHeight }]}>
      <MapFrame
        page={page}
        button={activeLocation && <IconButton icon="locate" label="Show active place" onPress={showActiveLocation} />}
        style={styles.map}
      >
        <MapOverlay corner="bottomLeft">
          <AddLocationButton onPress={() => openEditor(getViewport()?.center)} />
          {locations.length > 1 && (
            <IconButton
              icon="list"
              label="Choose a place"
              onPress={() => setDialogIds(locations.map(({ id }) => id))}
            />
          )}
        </MapOverlay>
        {/* As an overlay, the card does not move the slider and needs no padding for the tab bar. */}
        <View style={styles.progress}>
          <BottomTabBarHeightContext value={0}>
            <RefreshProgressCard />
          </BottomTabBarHeightContext>
        </View>
      </MapFrame>
      <ScrollView alwaysBounceVertical={false} style={styles.panel} contentContainerStyle={styles.panelContent}>
        {selectedLocation === null ? (
          <View style={styles.notice}>
            <Notice icon="map-outline" title="No places yet" message="Touch and hold the map to add one there." />
          </View>
        ) : (
          <ForecastPanel location={selectedLocation} drawnLocations={drawnLocations} connection={page.connection} />
        )}
      </ScrollView>
      {dialogIds !== null && selectedLocation !== null && (
        <MapLocationDialog
          locations={filterByIds(locations, dialogIds)}
          selectedLocation={selectedLocation}
          onSelect={showLocation}
          onDismiss={() => setDialogIds(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  // On a small screen or with large text, the map keeps this height and the panel scrolls.
  map: { flexGrow: 1, flexBasis: "52%" },
  progress: { position: "absolute", top: 0, left: 0, right: MIN_TOUCH_SIZE },
  panel: { flexGrow: 0, flexShrink: 1 },
  panelContent: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.sm },
  notice: { paddingBottom: SPACING.sm },
});
