import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "@/theme/ThemeContext";

/** Forwards every prop, because on Android a scroll view passes itself as the child of its refresh control. */
export function AppRefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
