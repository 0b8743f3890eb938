import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { useSetting } from "@/features/settings/hooks/useSettings";
import type { ForecastHour } from "@/features/weather/forecast/forecastRows";
import { COMPACT_MAX_FONT_SCALE } from "@/theme/metrics";
import { formatHour, type TimeFormat } from "@/utils/formatTime";
import { formatTemperature } from "@/utils/formatUnits";

import { WeatherIcon } from "./WeatherIcon";

type Props = { hours: ForecastHour[]; timeFormat: TimeFormat };

/** The time, icon and temperature of a few hours, in equal columns. */
export function HourStrip({ hours, timeFormat }: Props): ReactElement {
  const tempUnit = useSetting("tempUnit");
  return (
    <View style={styles.strip}>
      {hours.map(({ startMs, code, isDay, tempC }) => (
        <View key={startMs} style={styles.column}>
          <AppText
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.time}
          >
            {formatHour(startMs, timeFormat)}
          </AppText>
          <WeatherIcon code={code} isDay={isDay} size={22} />
          <AppText variant="value" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatTemperature(tempC, tempUnit)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center", gap: 2 },
  time: { textAlign: "center" },
});
