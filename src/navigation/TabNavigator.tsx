import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { TranslucentFill } from "@/components/TranslucentFill";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import { DayScreen } from "@/screens/DayScreen";
import type { TabParamList } from "@/screens/routes";
import { COMPACT_MAX_FONT_SCALE, TAB_BAR_HEIGHT } from "@/theme/metrics";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Day: "moon",
  Week: "calendar",
  Locations: "location",
  Log: "book",
  Settings: "settings",
} as const satisfies Record<keyof TabParamList, IconName>;

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const location = useActiveLocation();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_HEIGHT + insets.bottom },
          location === null && route.name === "Day" && styles.hidden,
        ],
        tabBarBackground: () => <TranslucentFill color="backgroundTop" />,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            color={focused ? "accent" : "textSecondary"}
            size={25}
          />
        ),
        tabBarLabel: ({ focused }) => (
          <AppText
            variant="footnote"
            color={focused ? "textHighlight" : "textSecondary"}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {route.name}
          </AppText>
        ),
        tabBarLabelPosition: "below-icon",
      })}
    >
      <Tab.Screen name="Day" component={DayScreen} />
      <Tab.Screen name="Week" getComponent={() => require("@/screens/WeekScreen").WeekScreen} />
      <Tab.Screen
        name="Locations"
        listeners={({ navigation }) => ({ blur: () => navigation.setParams({ returnTab: undefined }) })}
        getComponent={() => require("@/screens/LocationsScreen").LocationsScreen}
      />
      <Tab.Screen name="Log" getComponent={() => require("@/screens/LogScreen").LogScreen} />
      <Tab.Screen name="Settings" getComponent={() => require("@/screens/SettingsScreen").SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: "absolute", elevation: 0 },
  hidden: { display: "none" },
});
