import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_GAP, SCREEN_PADDING } from "@/theme/metrics";

/** Returns the padding that keeps the end of a screen's content clear of the tab bar or the home indicator. */
export function useScrollContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return {
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: (tabBarHeight ?? insets.bottom) + SCREEN_PADDING,
  };
}
