import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useMemo } from "react";

import { AboutScreen } from "@/screens/AboutScreen";
import { DatePickerScreen } from "@/screens/DatePickerScreen";
import { GpxTransferScreen } from "@/screens/GpxTransferScreen";
import { HuntingOptionsScreen } from "@/screens/HuntingOptionsScreen";
import { LocationEditorScreen } from "@/screens/LocationEditorScreen";
import { ShareDayScreen } from "@/screens/ShareDayScreen";
import { WeatherScreen } from "@/screens/WeatherScreen";
import { createNavigationTheme } from "@/theme/createNavigationTheme";
import { useTheme } from "@/theme/ThemeContext";

import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { useDayLinks } from "./useDayLinks";

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  useDayLinks(navigationRef);

  // Every screen is pushed, because a native modal would cover Paper's dialogs and snackbars on iOS.
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DatePicker" component={DatePickerScreen} />
        <Stack.Screen name="LocationEditor" component={LocationEditorScreen} />
        <Stack.Screen name="HuntingOptions" component={HuntingOptionsScreen} />
        <Stack.Screen name="Weather" component={WeatherScreen} />
        <Stack.Screen name="ShareDay" component={ShareDayScreen} />
        <Stack.Screen name="GpxTransfer" component={GpxTransferScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
