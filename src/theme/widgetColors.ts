import { PALETTES } from "./palettes";

/** The home-screen widgets are dark in every theme. Android's copy is colors.xml in modules/solunar-widget. */
export const WIDGET_COLORS = {
  background: PALETTES.dark.backgroundBottom,
  primary: PALETTES.dark.textPrimary,
  secondary: PALETTES.dark.textSecondary,
  major: PALETTES.dark.majorPeriod,
  minor: PALETTES.dark.minorPeriod,
  unlit: PALETTES.dark.moonOutline,
};

export type WidgetColors = typeof WIDGET_COLORS;
