import { type ReactElement, useMemo } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Location } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { findDailyRow } from "@/features/weather/forecast/forecastRows";
import { listHourItems } from "@/features/weather/forecast/listHourItems";
import { formatFetchTime } from "@/features/weather/forecast/snapshotLabels";
import { useSnapshotLabel } from "@/features/weather/hooks/useSnapshotLabel";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs, useToday } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";

import { ConditionsCard } from "./ConditionsCard";
import { DailyForecastCard } from "./DailyForecastCard";
import { HourlyForecast } from "./HourlyForecast";
import { MissingWeatherNotice } from "./MissingWeatherNotice";
import { PressureCard } from "./PressureCard";
import { RefreshFailureNotice } from "./RefreshFailureNotice";
import { UsWindCard } from "./UsWindCard";
import { WeatherAttribution } from "./WeatherAttribution";

type Props = {
  location: Location;
  date: CalendarDate;
  onSelectDate(date: CalendarDate): void;
  isWindPanelVisible: boolean;
  onWindPanelLayout(event: LayoutChangeEvent): void;
};

/** The cards of the Weather screen, or a notice if no snapshot covers `date`. */
export function WeatherDetails({ location, date, onSelectDate, ...windPanelProps }: Props): ReactElement {
  const { timeZone } = location;
  const snapshot = useWeatherSnapshot(location);
  const snapshotLabel = useSnapshotLabel(snapshot, location);
  const nowMs = useNowMs();
  const today = useToday(timeZone);
  const timeFormat = useTimeFormat(timeZone);
  const items = useMemo(
    () => (snapshot === null ? [] : listHourItems(snapshot, location, date, nowMs)),
    [snapshot, location, date, nowMs],
  );
  const nowItem = items.find(({ isNow }) => isNow) ?? null;
  const conditions = date === today ? nowItem : findDailyRow(snapshot, date, today);
  if (snapshot === null || conditions === null) return <MissingWeatherNotice location={location} />;

  return (
    <>
      <RefreshFailureNotice location={location} />
      <ConditionsCard conditions={conditions} snapshotLabel={snapshotLabel} />
      <HourlyForecast key={date} items={items} date={date} location={location} {...windPanelProps} />
      {nowItem !== null && <PressureCard snapshot={snapshot} pressureHpa={nowItem.pressureHpa} today={today} />}
      <UsWindCard snapshot={snapshot} date={date} timeZone={timeZone} />
      <DailyForecastCard snapshot={snapshot} today={today} selectedDate={date} onSelectDate={onSelectDate} />
      <View style={styles.footer}>
        <AppText variant="footnote" color="textSecondary">
          {formatFetchTime(snapshot, timeFormat)}
        </AppText>
        <WeatherAttribution />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", paddingTop: SPACING.sm },
});
