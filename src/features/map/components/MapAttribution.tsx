import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { MAP_COPYRIGHT_URL } from "@/features/map/mapCopyrightUrl";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

export function MapAttribution(): ReactElement {
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      onPress={() => openUrl(MAP_COPYRIGHT_URL)}
      style={[styles.link, { backgroundColor: colors.surface }]}
    >
      <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        © OpenStreetMap contributors
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A full-size touch target here would take taps that are meant for the map.
  link: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: SPACING.sm,
  },
});
