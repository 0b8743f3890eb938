import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef } from "react";
import type { ScrollView } from "react-native";

import { DateControl } from "@/components/DateControl";
import { IconButton } from "@/components/IconButton";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ActivityIndexCard } from "@/features/day/components/ActivityIndexCard";
import { DaySwipeArea } from "@/features/day/components/DaySwipeArea";
import { EventTimesCards } from "@/features/day/components/EventTimesCards";
import { IndexTermsCard } from "@/features/day/components/IndexTermsCard";
import { MoonPhaseCard } from "@/features/day/components/MoonPhaseCard";
import { RecoveryNotices } from "@/features/day/components/RecoveryNotices";
import { SkyPanel } from "@/features/day/components/SkyPanel";
import { ShootingHoursRow } from "@/features/hunting/components/ShootingHoursRow";
import { CurrentLocationNotice } from "@/features/locations/components/CurrentLocationNotice";
import { LocationHeader } from "@/features/locations/components/LocationHeader";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { OpenTripRow } from "@/features/log/components/OpenTripRow";
import { useSelectedDate } from "@/features/selectedDate/hooks/useSelectedDate";
import { useSolunarDay } from "@/features/solunar/hooks/useSolunarDay";
import { TideOfferRow } from "@/features/tides/components/TideOfferRow";
import { WeatherCard } from "@/features/weather/components/WeatherCard";
import { useServices } from "@/hooks/useServices";
import { addDays, clampDate, MAX_DATE, MIN_DATE } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";

import type { TabParamList } from "./routes";
import { WelcomeScreen } from "./WelcomeScreen";

export function DayScreen(): ReactElement {
  const location = useActiveLocation();
  return location === null ? <WelcomeScreen /> : <LocationDay location={location} />;
}

function LocationDay({ location }: { location: Location }): ReactElement {
  const navigation = useNavigation();
  const { markedWindow } = useRoute<RouteProp<TabParamList, "Day">>().params ?? {};
  const { haptics } = useServices();
  const { date, today, selectDate } = useSelectedDate(location.timeZone);
  const day = useSolunarDay(location, date);
  const isToday = date === today;

  // Stepping keeps the scroll offset, to compare one card across dates. Any other change starts at the top.
  const scrollViewRef = useRef<ScrollView>(null);
  const isSteppingRef = useRef(false);
  useEffect(() => {
    if (!isSteppingRef.current) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    isSteppingRef.current = false;
  }, [location.id, date, markedWindow]);

  function stepDate(direction: -1 | 1): void {
    const nextDate = clampDate(addDays(date, direction));
    if (nextDate === date) return;
    haptics.playSelection();
    isSteppingRef.current = true;
    selectDate(nextDate);
  }

  function openOptions(): void {
    navigation.navigate("LocationOptions", { locationId: location.id });
  }

  const header = (
    <>
      <LocationHeader location={location} date={date} returnTab="Day">
        <IconButton icon="options-outline" label="Place options" color="textSecondary" onPress={openOptions} />
        <IconButton
          icon="share-outline"
          label="Share this day"
          color="textSecondary"
          onPress={() => navigation.navigate("Share", { scope: "day", date })}
        />
      </LocationHeader>
      <DateControl
        label={formatDate(date, "full")}
        stepUnit="day"
        hasPrevious={date > MIN_DATE}
        hasNext={date < MAX_DATE}
        isToday={isToday}
        onStep={stepDate}
        onOpenPicker={() => navigation.navigate("DatePicker")}
        onSelectToday={() => selectDate(today)}
      />
    </>
  );

  return (
    <ScreenLayout header={header} scrollViewRef={scrollViewRef}>
      <RecoveryNotices />
      <CurrentLocationNotice location={location} />
      <OpenTripRow />
      <DaySwipeArea onSwipe={stepDate}>
        <ActivityIndexCard location={location} day={day} isToday={isToday}>
          {location.shootingHours !== undefined && (
            <ShootingHoursRow
              location={location}
              offsets={location.shootingHours}
              date={date}
              isToday={isToday}
              onPress={openOptions}
            />
          )}
        </ActivityIndexCard>
        <SkyPanel
          location={location}
          day={day}
          isToday={isToday}
          markedWindow={markedWindow?.locationId === location.id ? markedWindow : undefined}
        />
        <TideOfferRow location={location} />
        <WeatherCard location={location} date={date} onPress={() => navigation.navigate("Weather", { date })} />
        <MoonPhaseCard location={location} day={day} />
        <EventTimesCards location={location} day={day} />
        <IndexTermsCard day={day} />
      </DaySwipeArea>
    </ScreenLayout>
  );
}
