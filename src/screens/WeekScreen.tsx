import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";

import { ScreenLayout } from "@/components/ScreenLayout";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { LocationHeader } from "@/features/locations/components/LocationHeader";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { BestDaysView, DEFAULT_SEARCH_OPTIONS } from "@/features/planning/components/BestDaysView";
import { MonthGrid } from "@/features/planning/components/MonthGrid";
import { MonthPhasesCard } from "@/features/planning/components/MonthPhasesCard";
import { PlanningDateControl, type PlanningSegment } from "@/features/planning/components/PlanningDateControl";
import { WeekView } from "@/features/planning/components/WeekView";
import { useSelectedDate } from "@/features/selectedDate/hooks/useSelectedDate";
import type { CalendarDate } from "@/utils/calendarDate";

import type { TabParamList } from "./routes";
import { WelcomeScreen } from "./WelcomeScreen";

const SEGMENT_OPTIONS: SegmentOption<PlanningSegment>[] = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "bestDays", label: "Best days" },
];

type OpenedResult = { date: CalendarDate; searchStartDate: CalendarDate; today: CalendarDate };

export function WeekScreen(): ReactElement {
  const location = useActiveLocation();
  return location === null ? <WelcomeScreen /> : <LocationWeek location={location} />;
}

function LocationWeek({ location }: { location: Location }): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParamList, "Week">>();
  const { date: selectedDate, today, selectDate } = useSelectedDate(location.timeZone);
  const [segment, setSegment] = useState<PlanningSegment>("week");
  const [searchOptions, setSearchOptions] = useState(DEFAULT_SEARCH_OPTIONS);
  // Opening a best day selects it. The search keeps its start date, so the user returns to the same results.
  const [openedResult, setOpenedResult] = useState<OpenedResult | null>(null);
  const isResultOpen = openedResult?.date === selectedDate && openedResult.today === today;
  const date = isResultOpen ? openedResult.searchStartDate : selectedDate;

  function changeDate(nextDate: CalendarDate): void {
    setOpenedResult(null);
    selectDate(nextDate);
  }

  function changeSegment(nextSegment: PlanningSegment): void {
    if (nextSegment !== "bestDays") setOpenedResult(null);
    setSegment(nextSegment);
  }

  function openPicker(): void {
    changeDate(date);
    navigation.navigate("DatePicker");
  }

  const openDay = useCallback(
    (dayDate: CalendarDate) => {
      selectDate(dayDate);
      navigation.navigate("Tabs", { screen: "Day" }, { pop: true });
    },
    [selectDate, navigation],
  );

  function openBestDay(dayDate: CalendarDate): void {
    setOpenedResult({ date: dayDate, searchStartDate: date, today });
    openDay(dayDate);
  }

  const header = (
    <>
      <LocationHeader location={location} date={date} hasShareButton={segment !== "bestDays"} />
      <PlanningDateControl
        segment={segment}
        date={date}
        today={today}
        onSelectDate={changeDate}
        onOpenPicker={openPicker}
      />
    </>
  );

  return (
    <ScreenLayout header={header}>
      <SegmentedControl
        label="Planning view"
        segmentRole="tab"
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={changeSegment}
      />
      {segment === "week" && <WeekView location={location} startDate={date} onSelectDate={openDay} />}
      {segment === "month" && (
        <>
          <MonthGrid location={location} visibleDate={date} selectedDate={date} onSelectDate={openDay} />
          <MonthPhasesCard date={date} timeZone={location.timeZone} />
        </>
      )}
      {segment === "bestDays" && (
        <BestDaysView
          location={location}
          startDate={date}
          customEndDate={params?.rangeEndDate}
          options={searchOptions}
          onChangeOptions={setSearchOptions}
          onPickStartDate={openPicker}
          onPickEndDate={(rangeEndDate) => navigation.navigate("DatePicker", { rangeEndDate })}
          onSelectDate={openBestDay}
        />
      )}
    </ScreenLayout>
  );
}
