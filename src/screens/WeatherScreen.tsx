import { type ReactElement, useRef, useState } from "react";
import { ScrollView } from "react-native";

import { AppRefreshControl } from "@/components/AppRefreshControl";
import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { ForecastDateControl } from "@/features/weather/components/ForecastDateControl";
import { WeatherDetails } from "@/features/weather/components/WeatherDetails";
import { isForecastDate } from "@/features/weather/forecast/forecastRows";
import { useForecastRefresh } from "@/features/weather/hooks/useForecastRefresh";
import { useToday } from "@/hooks/useClock";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useScrollContentStyle } from "@/hooks/useScrollContentStyle";
import { useScrollVisibility } from "@/hooks/useScrollVisibility";
import type { CalendarDate } from "@/utils/calendarDate";

import type { StackScreenProps } from "./routes";

const SCROLL_THROTTLE_MS = 16;

export function WeatherScreen({ navigation, route }: StackScreenProps<"Weather">): ReactElement | null {
  const location = useActiveLocation();
  if (location === null) return null;
  return (
    <LocationWeather key={location.id} location={location} initialDate={route.params.date} onBack={navigation.goBack} />
  );
}

type Props = { location: Location; initialDate: CalendarDate; onBack(): void };

function LocationWeather({ location, initialDate, onBack }: Props): ReactElement {
  const contentStyle = useScrollContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);
  const { isVisible, onChildLayout, onScroll } = useScrollVisibility();
  const { forceRefresh } = useForecastRefresh([location]);
  // The indicator shifts the content on iOS, so only a refresh that the user requested shows it.
  const { isRunning: isRefreshing, runAction: refreshWithIndicator } = useExclusiveAction(forceRefresh);

  const today = useToday(location.timeZone);
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const date = isForecastDate(selectedDate, today) ? selectedDate : today;

  function selectDate(nextDate: CalendarDate): void {
    setSelectedDate(nextDate);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  const refreshButton = (
    <IconButton icon="refresh" label="Refresh weather" disabled={isRefreshing} onPress={refreshWithIndicator} />
  );
  const header = (
    <>
      <ScreenHeader overline={location.name} title="Weather" onBack={onBack} actions={refreshButton} />
      <ForecastDateControl date={date} today={today} onSelectDate={selectDate} />
    </>
  );
  return (
    <ScreenLayout isScrollable={false} header={header}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={contentStyle}
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refreshWithIndicator} />}
      >
        <WeatherDetails
          location={location}
          date={date}
          onSelectDate={selectDate}
          isWindPanelVisible={isVisible}
          onWindPanelLayout={onChildLayout}
        />
      </ScrollView>
    </ScreenLayout>
  );
}
