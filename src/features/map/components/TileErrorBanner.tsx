import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { useServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";

import { MapOverlay } from "./MapOverlay";

type Props = { onRetry(): void };

/** Calls `onRetry` when the device reconnects, so it has no button while offline. */
export function TileErrorBanner({ onRetry }: Props): ReactElement {
  const { connectivity } = useServices();
  const isConnected = useStoreValue(connectivity, (state) => state);
  useEffect(
    () =>
      connectivity.subscribe(() => {
        if (connectivity.getState()) onRetry();
      }),
    [connectivity, onRetry],
  );
  return (
    <MapOverlay corner="topLeft">
      <AppText variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.text}>
        {isConnected ? "The map couldn’t load" : "Offline. Pins still work."}
      </AppText>
      {isConnected && <IconButton icon="refresh" label="Reload map" onPress={onRetry} />}
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.sm, paddingVertical: 2 },
});
