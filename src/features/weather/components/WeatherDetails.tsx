import { type ReactElement, useMemo } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Location } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { listHourItems } from "@/features/weather/forecast/listHourItems";
import { formatFetchTime } from "@/features/weather/forecast/snapshotLabels";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs, useToday } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";

import { CurrentConditionsCard } from "./CurrentConditionsCard";
import { DailyForecastCard } from "./DailyForecastCard";
import { HourlyForecast } from "./HourlyForecast";
import { MissingWeatherNotice } from "./MissingWeatherNotice";
import { PressureCard } from "./PressureCard";
import { RefreshFailureNotice } from "./RefreshFailureNotice";
import { UsWindCard } from "./UsWindCard";
import { WeatherAttribution } from "./WeatherAttribution";

type Props = { location: Location; isWindPanelVisible: boolean; onWindPanelLayout(event: LayoutChangeEvent): void };

/** The cards of the Weather screen, or a notice if no snapshot covers the current time. */
export function WeatherDetails({ location, ...windPanelProps }: Props): ReactElement {
  const { timeZone } = location;
  const snapshot = useWeatherSnapshot(location);
  const nowMs = useNowMs();
  const today = useToday(timeZone);
  const timeFormat = useTimeFormat(timeZone);
  const [nowItem, ...upcomingItems] = useMemo(
    () => (snapshot === null ? [] : listHourItems(snapshot, location, nowMs)),
    [snapshot, location, nowMs],
  );
  if (snapshot === null || nowItem === undefined) {
    return <MissingWeatherNotice locationId={location.id} expiredSnapshot={snapshot} />;
  }

  return (
    <>
      <RefreshFailureNotice locationId={location.id} />
      <CurrentConditionsCard snapshot={snapshot} conditions={nowItem} />
      <HourlyForecast nowItem={nowItem} upcomingItems={upcomingItems} location={location} {...windPanelProps} />
      <PressureCard snapshot={snapshot} pressureHpa={nowItem.pressureHpa} today={today} />
      <UsWindCard snapshot={snapshot} timeZone={timeZone} />
      <DailyForecastCard snapshot={snapshot} today={today} />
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
