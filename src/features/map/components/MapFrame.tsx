import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { IconButton } from "@/components/IconButton";
import type { MapPage } from "@/features/map/hooks/useMapPage";
import { MAP_PAGE_HTML } from "@/features/map/mapPageHtml.generated";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/theme/ThemeContext";

import { MapAttribution } from "./MapAttribution";
import { MapOverlay } from "./MapOverlay";
import { TileErrorBanner } from "./TileErrorBanner";

type Props = ViewProps & {
  page: MapPage;
  /** An icon button below the zoom buttons. */
  button: ReactNode;
};

/** The map page with its zoom buttons, tile error and attribution. `children` are further overlays. */
export function MapFrame({ page, button, style, children, ...viewProps }: Props): ReactElement {
  const { MapWebView, userAgent } = useServices();
  const { colors } = useTheme();
  const { connection, hasTileError, handleMessage } = page;
  const { attachWebView, runPageAction } = connection;
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.border }, style]} {...viewProps}>
      <MapWebView
        ref={attachWebView}
        html={MAP_PAGE_HTML}
        userAgent={userAgent}
        accessibilityLabel="Map view"
        onMessage={handleMessage}
      />
      {hasTileError && <TileErrorBanner onRetry={() => runPageAction({ type: "reloadTiles" })} />}
      <MapOverlay corner="topRight">
        <IconButton icon="add" label="Zoom in" onPress={() => runPageAction({ type: "changeZoom", zoomDelta: 1 })} />
        <IconButton
          icon="remove"
          label="Zoom out"
          onPress={() => runPageAction({ type: "changeZoom", zoomDelta: -1 })}
        />
        {button}
      </MapOverlay>
      {children}
      <MapAttribution />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopWidth: 1, borderBottomWidth: 1, overflow: "hidden" },
});
