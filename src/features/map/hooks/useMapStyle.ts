import { useMemo } from "react";

import type { MapStyle } from "@/features/map/mapProtocol";
import type { ThemeName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";

/** OpenStreetMap has only light tiles. Rotating the hue after the inversion keeps water blue and woods green. */
const TILE_FILTERS: Record<ThemeName, string> = {
  light: "none",
  dark: "invert(1) hue-rotate(180deg) brightness(1.15) contrast(0.85)",
  red: "invert(1) grayscale(1) brightness(1.5)",
};

export function useMapStyle(): MapStyle {
  const { name, colors } = useTheme();
  return useMemo(
    () => ({
      backgroundColor: colors.surface,
      pinColor: colors.accent,
      tileFilter: TILE_FILTERS[name],
      tileTint: name === "red" ? colors.accent : "transparent",
    }),
    [name, colors],
  );
}
