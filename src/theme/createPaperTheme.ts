import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { applyOpacity } from "./applyOpacity";
import type { Theme } from "./ThemeContext";

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.selectedBackground,
      onPrimaryContainer: colors.textHighlight,
      secondaryContainer: colors.selectedBackground,
      onSecondaryContainer: colors.textHighlight,
      background: colors.inputBackground,
      onBackground: colors.textPrimary,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceRaised,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: applyOpacity(colors.textSecondary, 0.14),
      onSurfaceDisabled: applyOpacity(colors.textSecondary, 0.75),
      inverseSurface: colors.surfaceRaised,
      inverseOnSurface: colors.textPrimary,
      inversePrimary: colors.accent,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: {
        level0: "transparent",
        level1: colors.surfaceRaised,
        level2: colors.surfaceRaised,
        level3: colors.surfaceRaised,
        level4: colors.surfaceRaised,
        level5: colors.surfaceRaised,
      },
    },
  };
}
