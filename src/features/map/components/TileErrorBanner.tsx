import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { useServices } from "@/hooks/useServices";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";

import { MapOverlay } from "./MapOverlay";

type Props = { onRetry(): void };

/** Also calls `onRetry` when the device reconnects. */
export function TileErrorBanner({ onRetry }: Props): ReactElement {
  const { connectivity } = useServices();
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
        The map couldn’t load
      </AppText>
      <IconButton icon="refresh" label="Reload map" onPress={onRetry} />
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  text: { paddingLeft: SPACING.md },
});
