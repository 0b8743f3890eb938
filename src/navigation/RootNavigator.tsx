import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useMemo } from "react";

import { useBlockTaps } from "@/components/TapShield";
import type { StackParamList } from "@/screens/routes";
import { createNavigationTheme } from "@/theme/createNavigationTheme";
import { useTheme } from "@/theme/ThemeContext";

import { TabNavigator } from "./TabNavigator";
import { useDayLinks } from "./useDayLinks";

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const blockTaps = useBlockTaps();
  useDayLinks(navigationRef);

  // `getComponent` evaluates a screen and its libraries when it first opens, which keeps them out of start-up.
  // Every screen is pushed, because a native modal would cover Paper's dialogs and snackbars on iOS.
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenListeners={{ beforeRemove: blockTaps }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DatePicker" getComponent={() => require("@/screens/DatePickerScreen").DatePickerScreen} />
        <Stack.Screen
          name="LocationEditor"
          // From iOS 26 the back swipe starts anywhere by default, where it competes with panning the map.
          options={{ fullScreenGestureEnabled: false }}
          getComponent={() => require("@/screens/LocationEditorScreen").LocationEditorScreen}
        />
        <Stack.Screen
          name="LocationOptions"
          getComponent={() => require("@/screens/LocationOptionsScreen").LocationOptionsScreen}
        />
        <Stack.Screen
          name="TideStation"
          getComponent={() => require("@/screens/TideStationScreen").TideStationScreen}
        />
        <Stack.Screen
          name="CompareOptions"
          getComponent={() => require("@/screens/CompareOptionsScreen").CompareOptionsScreen}
        />
        <Stack.Screen name="Weather" getComponent={() => require("@/screens/WeatherScreen").WeatherScreen} />
        <Stack.Screen name="Trip" getComponent={() => require("@/screens/TripScreen").TripScreen} />
        <Stack.Screen name="TripEditor" getComponent={() => require("@/screens/TripEditorScreen").TripEditorScreen} />
        <Stack.Screen
          name="EntryEditor"
          getComponent={() => require("@/screens/EntryEditorScreen").EntryEditorScreen}
        />
        <Stack.Screen name="Share" getComponent={() => require("@/screens/ShareScreen").ShareScreen} />
        <Stack.Screen
          name="ShareDatePicker"
          getComponent={() => require("@/screens/ShareDatePickerScreen").ShareDatePickerScreen}
        />
        <Stack.Screen name="Transfer" getComponent={() => require("@/screens/TransferScreen").TransferScreen} />
        <Stack.Screen name="Reminders" getComponent={() => require("@/screens/RemindersScreen").RemindersScreen} />
        <Stack.Screen name="Widget" getComponent={() => require("@/screens/WidgetScreen").WidgetScreen} />
        <Stack.Screen name="About" getComponent={() => require("@/screens/AboutScreen").AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
