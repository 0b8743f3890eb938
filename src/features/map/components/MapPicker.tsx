import { type ReactElement, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { type MapPageOptions, useMapPage } from "@/features/map/hooks/useMapPage";
import { MAP_PAGE_HTML } from "@/features/map/mapPageHtml.generated";
import { useServices } from "@/hooks/useServices";
import type { MapWebViewHandle } from "@/services/MapWebView";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { MapAttribution } from "./MapAttribution";
import { TileErrorNotice } from "./TileErrorNotice";

/** Leaves part of the form on screen, so that there is always an area to scroll it by. */
const WINDOW_HEIGHT_FRACTION = 0.4;

type Props = MapPageOptions & {
  /** An enclosing scroll view should not scroll while the map is touched. */
  onTouchChange(isTouched: boolean): void;
};

export function MapPicker({ onTouchChange, ...pageOptions }: Props): ReactElement {
  const { MapWebView, userAgent } = useServices();
  const { colors } = useTheme();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const webViewRef = useRef<MapWebViewHandle>(null);
  const { hasTileError, handleMessage, sendCommand, dropPinAtCenter } = useMapPage(webViewRef, pageOptions);
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <>
      {hasTileError && <TileErrorNotice onRetry={() => sendCommand({ type: "reloadTiles" })} />}
      <View
        onTouchStart={() => onTouchChange(true)}
        onTouchEnd={() => onTouchChange(false)}
        onTouchCancel={() => onTouchChange(false)}
        style={[styles.frame, surfaceStyle, { height }]}
      >
        <MapWebView
          ref={webViewRef}
          html={MAP_PAGE_HTML}
          userAgent={userAgent}
          accessibilityLabel="Map view"
          onMessage={handleMessage}
        />
        <View style={[styles.controls, surfaceStyle]}>
          <IconButton icon="add" label="Zoom in" onPress={() => sendCommand({ type: "changeZoom", zoomDelta: 1 })} />
          <IconButton
            icon="remove"
            label="Zoom out"
            onPress={() => sendCommand({ type: "changeZoom", zoomDelta: -1 })}
          />
          <IconButton icon="location-outline" label="Drop pin at map center" onPress={dropPinAtCenter} />
        </View>
        <MapAttribution />
      </View>

      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        Tap to drop a pin, or search by coordinates below.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 220, borderRadius: RADIUS.card, borderWidth: 1, overflow: "hidden" },
  controls: { position: "absolute", top: SPACING.sm, right: SPACING.sm, borderRadius: RADIUS.control, borderWidth: 1 },
  hint: { textAlign: "center" },
});
