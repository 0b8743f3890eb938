import { createContext, useContext } from "react";

import { type Palette, PALETTES, type ThemeName } from "./palettes";

export type Theme = { name: ThemeName; isDark: boolean; colors: Palette };

export const THEMES: Record<ThemeName, Theme> = {
  dark: { name: "dark", isDark: true, colors: PALETTES.dark },
  light: { name: "light", isDark: false, colors: PALETTES.light },
  red: { name: "red", isDark: true, colors: PALETTES.red },
};

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
