import { type ReactElement, useMemo } from "react";

import type { Location } from "@/features/locations/Location";
import { getWeekRange } from "@/features/planning/dateRanges";
import { findBestWindows } from "@/features/planning/windows/findBestWindows";
import { formatPreferredWindHalfDays } from "@/features/planning/windows/windowLabels";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { computeSolunarDays } from "@/features/solunar/computeSolunarDays";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { WeatherFooter } from "@/features/weather/components/WeatherFooter";
import { findDailyRow } from "@/features/weather/forecast/forecastRows";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useFocusedNowMs, useToday } from "@/hooks/useClock";
import { type CalendarDate, listDates } from "@/utils/calendarDate";

import { ActivityIndexChart } from "./ActivityIndexChart";
import { BestWindowCard } from "./BestWindowCard";
import { NoRecommendationNotice } from "./NoRecommendationNotice";
import { WeekRow } from "./WeekRow";

const MIN_HIGHLIGHTED_ACTIVITY_INDEX = 3;

/** Returns the highest activity index, or `null` if it is too low to highlight or all `days` have it. */
function getHighlightedActivityIndex(days: SolunarDay[]): number | null {
  const maxActivityIndex = Math.max(...days.map((day) => day.index));
  return maxActivityIndex < MIN_HIGHLIGHTED_ACTIVITY_INDEX || days.every((day) => day.index === maxActivityIndex)
    ? null
    : maxActivityIndex;
}

type Props = { location: Location; startDate: CalendarDate; onSelectDate(date: CalendarDate): void };

export function WeekView({ location, startDate, onSelectDate }: Props): ReactElement {
  const days = useMemo(() => computeSolunarDays(location, listDates(getWeekRange(startDate))), [location, startDate]);
  const highlightedActivityIndex = getHighlightedActivityIndex(days);
  const snapshot = useWeatherSnapshot(location);
  const today = useToday(location.timeZone);
  const hasForecast = snapshot !== null && days.some((day) => findDailyRow(snapshot, day.date, today) !== null);
  const footerLocations = useMemo(() => [location], [location]);

  const nowMs = useFocusedNowMs();
  const maxWindKph = useSetting("maxWindKph");
  const windows = useMemo(
    () => findBestWindows(location, { snapshot, nowMs, maxWindKph, startDate }),
    [location, snapshot, nowMs, maxWindKph, startDate],
  );
  const [bestWindow] = windows;

  return (
    <>
      {bestWindow?.conflict === null && (
        <BestWindowCard location={location} window={bestWindow} title="Best time this week" />
      )}
      {bestWindow?.conflict && <NoRecommendationNotice windows={windows} rangeText="this week" />}
      <ActivityIndexChart days={days} highlightedActivityIndex={highlightedActivityIndex} onSelectDate={onSelectDate} />
      {/* Index keys let a week change update the native views instead of recreating them. */}
      {days.map((day, rowIndex) => (
        <WeekRow
          key={rowIndex}
          location={location}
          day={day}
          forecast={findDailyRow(snapshot, day.date, today)}
          preferredWindText={formatPreferredWindHalfDays(windows, day.date)}
          isHighlighted={day.index === highlightedActivityIndex}
          onSelectDate={onSelectDate}
        />
      ))}
      {hasForecast && <WeatherFooter locations={footerLocations} />}
    </>
  );
}
