import { type ReactElement, useEffect } from "react";
import { ScrollView } from "react-native";

import { AppRefreshControl } from "@/components/AppRefreshControl";
import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { WeatherDetails } from "@/features/weather/components/WeatherDetails";
import { useWeatherRefresh } from "@/features/weather/hooks/useWeatherRefresh";
import { useWeatherStores } from "@/features/weather/hooks/useWeatherStores";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useScrollContentStyle } from "@/hooks/useScrollContentStyle";
import { useScrollVisibility } from "@/hooks/useScrollVisibility";

import type { StackScreenProps } from "./routes";

const SCROLL_THROTTLE_MS = 16;

export function WeatherScreen({ navigation }: StackScreenProps<"Weather">): ReactElement | null {
  const location = useActiveLocation();
  return location && <LocationWeather key={location.id} location={location} onBack={navigation.goBack} />;
}

function LocationWeather({ location, onBack }: { location: Location; onBack(): void }): ReactElement {
  const contentStyle = useScrollContentStyle();
  const { isVisible, onChildLayout, onScroll } = useScrollVisibility();
  const { refreshWeather } = useWeatherStores().refreshCoordinator;
  const { forceRefresh } = useWeatherRefresh(location.id);
  // The indicator shifts the content on iOS, so only a refresh that the user requested shows it.
  const { isRunning: isRefreshing, runAction: refreshWithIndicator } = useExclusiveAction(forceRefresh);

  useEffect(() => void refreshWeather(location.id), [refreshWeather, location.id]);

  const refreshButton = (
    <IconButton icon="refresh" label="Refresh weather" disabled={isRefreshing} onPress={refreshWithIndicator} />
  );
  return (
    <ScreenLayout
      isScrollable={false}
      header={<ScreenHeader overline={location.name} title="Weather" onBack={onBack} actions={refreshButton} />}
    >
      <ScrollView
        contentContainerStyle={contentStyle}
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refreshWithIndicator} />}
      >
        <WeatherDetails location={location} isWindPanelVisible={isVisible} onWindPanelLayout={onChildLayout} />
      </ScrollView>
    </ScreenLayout>
  );
}
