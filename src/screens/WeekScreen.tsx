import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useRef, useState } from "react";
import type { ScrollView } from "react-native";

import { IconButton } from "@/components/IconButton";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { LocationHeader } from "@/features/locations/components/LocationHeader";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { BestDaysView } from "@/features/planning/components/BestDaysView";
import { CustomRangeLabel } from "@/features/planning/components/CustomRangeLabel";
import { MonthGrid } from "@/features/planning/components/MonthGrid";
import { MonthPhasesCard } from "@/features/planning/components/MonthPhasesCard";
import { PlanningDateControl, type PlanningSegment } from "@/features/planning/components/PlanningDateControl";
import { WeekView } from "@/features/planning/components/WeekView";
import { getWeekRange } from "@/features/planning/dateRanges";
import { useBestDaysSearch } from "@/features/planning/hooks/useBestDaysSearch";
import { useSelectedDate } from "@/features/selectedDate/hooks/useSelectedDate";
import { SHARE_TITLES } from "@/features/sharing/ShareSelection";
import { type CalendarDate, type DateRange, getMonthRange } from "@/utils/calendarDate";

import { WelcomeScreen } from "./WelcomeScreen";

const SEGMENT_OPTIONS: SegmentOption<PlanningSegment>[] = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "bestDays", label: "Best days" },
];

export function WeekScreen(): ReactElement {
  const location = useActiveLocation();
  return location === null ? <WelcomeScreen /> : <LocationWeek location={location} />;
}

function LocationWeek({ location }: { location: Location }): ReactElement {
  const navigation = useNavigation();
  const { date: selectedDate, today, selectDate } = useSelectedDate(location.timeZone);
  const search = useBestDaysSearch(location.timeZone);
  const [segment, setSegment] = useState<PlanningSegment>("week");
  const isSearch = segment === "bestDays";
  const rangesBySegment: Record<PlanningSegment, DateRange> = {
    week: getWeekRange(selectedDate),
    month: getMonthRange(selectedDate),
    bestDays: search.query,
  };
  const visibleRange = rangesBySegment[segment];
  const headerDate = isSearch ? visibleRange.startDate : selectedDate;

  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [location.id, visibleRange.startDate, visibleRange.endDate]);

  const openDay = useCallback(
    (date: CalendarDate) => {
      selectDate(date);
      navigation.navigate("Tabs", { screen: "Day" }, { pop: true });
    },
    [selectDate, navigation],
  );

  function pickSearchBound(searchBound: keyof DateRange): void {
    navigation.navigate("DatePicker", { searchBound });
  }

  const header = (
    <>
      <LocationHeader location={location} date={headerDate} returnTab="Week">
        <IconButton
          icon="share-outline"
          label={SHARE_TITLES[segment]}
          color="textSecondary"
          onPress={() => navigation.navigate("Share", { scope: segment, date: selectedDate })}
        />
      </LocationHeader>
      {isSearch && search.dayCount === "custom" ? (
        <CustomRangeLabel range={visibleRange} />
      ) : (
        <PlanningDateControl
          segment={segment}
          date={headerDate}
          today={today}
          onSelectDate={(date) => (isSearch ? search.setBound("startDate", date) : selectDate(date))}
          onOpenPicker={() => (isSearch ? pickSearchBound("startDate") : navigation.navigate("DatePicker"))}
        />
      )}
    </>
  );

  return (
    <ScreenLayout header={header} scrollViewRef={scrollViewRef}>
      <SegmentedControl
        label="Planning view"
        segmentRole="tab"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={(nextSegment) => setSegment(nextSegment)}
      />
      {segment === "week" && <WeekView location={location} startDate={selectedDate} onSelectDate={openDay} />}
      {segment === "month" && (
        <>
          <MonthGrid
            location={location}
            visibleDate={selectedDate}
            selectedDate={selectedDate}
            onSelectDate={openDay}
          />
          <MonthPhasesCard date={selectedDate} timeZone={location.timeZone} />
        </>
      )}
      {isSearch && <BestDaysView location={location} onPickBound={pickSearchBound} onSelectDate={openDay} />}
    </ScreenLayout>
  );
}
