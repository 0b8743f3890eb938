import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import type { MapStyle } from "@/features/map/mapProtocol";
import { CONTROL_MAX_FONT_SCALE } from "@/theme/metrics";
import type { ThemeName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";
import { TYPOGRAPHY } from "@/theme/typography";

/** OpenStreetMap has only light tiles. Rotating the hue after the inversion keeps water blue and woods green. */
const TILE_FILTERS: Record<ThemeName, string> = {
  light: "none",
  dark: "invert(1) hue-rotate(180deg) brightness(1.15) contrast(0.85)",
  red: "invert(1) grayscale(1) brightness(1.5)",
};

export function useMapStyle(): MapStyle {
  const { name, colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, CONTROL_MAX_FONT_SCALE);
  return useMemo(
    () => ({
      backgroundColor: colors.surface,
      accentColor: colors.accent,
      textColor: colors.textPrimary,
      secondaryColor: colors.textSecondary,
      selectionColor: colors.textHighlight,
      windColor: colors.wind,
      fontSize: `${TYPOGRAPHY.footnote.fontSize * fontScale}px`,
      tileFilter: TILE_FILTERS[name],
      tileTint: name === "red" ? colors.accent : "transparent",
    }),
    [name, colors, fontScale],
  );
}
