import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Touchable } from "@/components/Touchable";
import { WrappingColumn } from "@/components/WrappingColumn";
import type { Location } from "@/features/locations/Location";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { useUnits } from "@/features/settings/hooks/useUnits";
import { FORECAST_DAY_COUNT } from "@/features/weather/clients/createOpenMeteoClient";
import { describeWeatherCode } from "@/features/weather/forecast/describeWeatherCode";
import { isForecastDate } from "@/features/weather/forecast/forecastRows";
import { summarizeDate } from "@/features/weather/forecast/summarizeDate";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs, useToday } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";

import { HourStrip } from "./HourStrip";
import { MissingWeatherNotice } from "./MissingWeatherNotice";
import { WeatherFooter } from "./WeatherFooter";
import { WeatherIcon } from "./WeatherIcon";

type Props = { location: Location; date: CalendarDate; onPress(): void };

/** The Day view's weather: current conditions and the next hours for today, and the forecast for a later date. */
export function WeatherCard({ location, date, onPress }: Props): ReactElement {
  const { timeZone } = location;
  const snapshot = useWeatherSnapshot(location);
  const locations = useMemo(() => [location], [location]);
  const nowMs = useNowMs();
  const today = useToday(timeZone);
  const units = useUnits();
  const timeFormat = useTimeFormat(timeZone);

  if (!isForecastDate(date, today)) {
    return (
      <Touchable accessibilityHint="Opens Weather" onPress={onPress}>
        <Notice
          icon="calendar-clear-outline"
          title="Forecast not available for this date"
          message={`Tap to see the weather for the next ${FORECAST_DAY_COUNT} days.`}
        />
      </Touchable>
    );
  }
  const summary = snapshot && summarizeDate(snapshot, { date, nowMs, timeZone, units });
  if (snapshot === null || summary === null) {
    return <MissingWeatherNotice location={location} />;
  }

  const { code, isDay, temperatureText, detailLines, hours } = summary;
  const { label } = describeWeatherCode(code);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Weather: ${[temperatureText, label, ...detailLines].join(", ")}`}
        onPress={onPress}
        style={styles.button}
      >
        <View style={styles.row}>
          <View style={styles.summary}>
            <WeatherIcon code={code} isDay={isDay} size={34} />
            <AppText variant="largeValue">{temperatureText}</AppText>
            <WrappingColumn minWidth={120}>
              <AppText variant="bodyStrong">{label}</AppText>
              {detailLines.map((line) => (
                <AppText key={line} variant="footnote" color="textSecondary">
                  {line}
                </AppText>
              ))}
            </WrappingColumn>
          </View>
          <Icon name="chevron-forward" size={18} />
        </View>
        <HourStrip hours={hours} timeFormat={timeFormat} />
      </Touchable>
      <WeatherFooter locations={locations} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0, gap: 0 },
  button: { gap: SPACING.md, paddingBottom: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
});
