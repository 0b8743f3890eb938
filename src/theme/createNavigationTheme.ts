import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";

import type { Theme } from "./ThemeContext";

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.backgroundTop,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.controlBorder,
      notification: colors.error,
    },
  };
}
