import { type ReactElement, useMemo } from "react";

import type { Location } from "@/features/locations/Location";
import { WEEK_DAY_COUNT } from "@/features/planning/dateRanges";
import { computeSolunarDays } from "@/features/solunar/computeSolunarDays";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { ForecastFooter } from "@/features/weather/components/ForecastFooter";
import { findDailyRow } from "@/features/weather/forecast/forecastRows";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useToday } from "@/hooks/useClock";
import { type CalendarDate, createDateRange, listDates } from "@/utils/calendarDate";

import { ActivityIndexChart } from "./ActivityIndexChart";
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
  const days = useMemo(
    () => computeSolunarDays(location, listDates(createDateRange(startDate, WEEK_DAY_COUNT))),
    [location, startDate],
  );
  const highlightedActivityIndex = getHighlightedActivityIndex(days);
  const snapshot = useWeatherSnapshot(location);
  const today = useToday(location.timeZone);
  const hasForecast = snapshot !== null && days.some((day) => findDailyRow(snapshot, day.date, today) !== null);
  return (
    <>
      <ActivityIndexChart days={days} highlightedActivityIndex={highlightedActivityIndex} onSelectDate={onSelectDate} />
      {/* Index keys let a week change update the native views instead of recreating them. */}
      {days.map((day, rowIndex) => (
        <WeekRow
          key={rowIndex}
          location={location}
          day={day}
          forecast={findDailyRow(snapshot, day.date, today)}
          isHighlighted={day.index === highlightedActivityIndex}
          onSelectDate={onSelectDate}
        />
      ))}
      {hasForecast && <ForecastFooter snapshot={snapshot} />}
    </>
  );
}
