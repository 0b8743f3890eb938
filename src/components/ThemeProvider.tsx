import { Cinzel_700Bold } from "@expo-google-fonts/cinzel/700Bold";
import { PlayfairDisplay_600SemiBold } from "@expo-google-fonts/playfair-display/600SemiBold";
import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons/static";
import { useFonts } from "expo-font";
import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { type ComponentProps, type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { useServices } from "@/hooks/useServices";
import { createPaperTheme } from "@/theme/createPaperTheme";
import type { ThemeName } from "@/theme/palettes";
import { ThemeContext, THEMES } from "@/theme/ThemeContext";
import { FONT_FAMILIES } from "@/theme/typography";

const FONT_ASSETS = {
  [FONT_FAMILIES.title]: Cinzel_700Bold,
  [FONT_FAMILIES.headline]: PlayfairDisplay_600SemiBold,
  Ionicons: require("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf"),
};

/** Makes every Paper `icon` prop take an Ionicons name. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => <Ionicons aria-hidden name={name as IoniconsIconName} color={color} size={size} />,
};

type Props = { themeName: ThemeName; children: ReactNode };

/** Renders nothing until the bundled fonts have loaded. If they fail to load, text uses the system font. */
export function ThemeProvider({ themeName, children }: Props): ReactElement | null {
  const { reportError } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const theme = THEMES[themeName];
  const barContentStyle = theme.isDark ? "light" : "dark";
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    if (fontError !== null) reportError(fontError);
  }, [fontError, reportError]);

  if (!areFontsLoaded && fontError === null) return null;
  return (
    <ThemeContext value={theme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <StatusBar style={barContentStyle} />
          <NavigationBar style={barContentStyle} />
          {children}
        </PaperProvider>
      </SafeAreaProvider>
    </ThemeContext>
  );
}
