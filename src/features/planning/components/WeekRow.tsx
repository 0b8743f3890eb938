import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import type { Location } from "@/features/locations/Location";
import {
  describeWeekRow,
  formatDateShootingHours,
  formatDateTides,
  formatForecast,
  formatSpokenSummary,
} from "@/features/planning/dayDescriptions";
import { useSetting, useTimeFormat } from "@/features/settings/hooks/useSettings";
import { useUnits } from "@/features/settings/hooks/useUnits";
import { ActivityIndexStars } from "@/features/solunar/components/ActivityIndexStars";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { PERIOD_KINDS, type SolunarDay } from "@/features/solunar/SolunarDay";
import { WeatherIcon } from "@/features/weather/components/WeatherIcon";
import { WindVerdictBadge } from "@/features/weather/components/WindVerdictBadge";
import { describeWeatherCode } from "@/features/weather/forecast/describeWeatherCode";
import type { DailyRow } from "@/features/weather/WeatherSnapshot";
import { SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import type { CalendarDate } from "@/utils/calendarDate";

import { DayCard } from "./DayCard";

type Props = {
  location: Location;
  day: SolunarDay;
  forecast: DailyRow | null;
  preferredWindText: string | null;
  isHighlighted: boolean;
  onSelectDate(date: CalendarDate): void;
};

export const WeekRow = memo(function WeekRow(props: Props): ReactElement {
  const { location, day, forecast, preferredWindText, isHighlighted, onSelectDate } = props;
  const units = useUnits();
  const lengthUnit = useSetting("lengthUnit");
  const timeFormat = useTimeFormat(location.timeZone);
  const { dateText, sunText, clockChangeText, periodTexts } = describeWeekRow(day, timeFormat);
  const tideTexts = formatDateTides(location, day.date, timeFormat, lengthUnit);
  const shootingText = formatDateShootingHours(location, day.date, timeFormat);
  const forecastText = forecast && formatForecast(forecast, units);
  const spokenTexts = [
    formatSpokenSummary(day),
    ...PERIOD_KINDS.map((kind) => `${PERIOD_KIND_LABELS[kind]}: ${periodTexts[kind].join(", ")}`),
    `Daylight: ${sunText}`,
    tideTexts && `Tide: ${tideTexts.join(", ")}`,
    shootingText && `Shooting hours: ${shootingText}`,
    forecast && describeWeatherCode(forecast.code).label,
    forecastText,
    preferredWindText,
    clockChangeText,
  ];
  return (
    <DayCard
      day={day}
      timeZone={location.timeZone}
      spokenLabel={spokenTexts.filter((text) => text !== null).join(". ")}
      isHighlighted={isHighlighted}
      onSelectDate={onSelectDate}
      heading={
        <>
          <MoonIcon size={20} illumination={day.illumination} isWaxing={day.isWaxing} lat={location.lat} />
          <AppText variant="value" style={styles.date}>
            {dateText}
          </AppText>
          <ActivityIndexStars activityIndex={day.index} starSize={15} />
        </>
      }
      accessory={
        <>
          <Icon name="sunny-outline" size={15} />
          <AppText variant="caption" color="textSecondary" style={styles.wrappingText}>
            {sunText}
          </AppText>
        </>
      }
    >
      <View>
        {PERIOD_KINDS.map((kind) => (
          <TimesLine
            key={kind}
            label={PERIOD_KIND_LABELS[kind]}
            color={PERIOD_COLORS[kind]}
            texts={periodTexts[kind]}
          />
        ))}
        {tideTexts !== null && <TimesLine label="Tide" color="tide" texts={tideTexts} />}
        {shootingText !== null && <TimesLine label="Shooting hours" color="textSecondary" texts={[shootingText]} />}
      </View>
      {clockChangeText !== null && (
        <AppText variant="captionStrong" color="textHighlight">
          {clockChangeText}
        </AppText>
      )}
      {forecast !== null && (
        <View style={styles.forecast}>
          <WeatherIcon code={forecast.code} size={18} />
          <AppText variant="caption" color="textSecondary" style={styles.wrappingText}>
            {forecastText}
          </AppText>
        </View>
      )}
      {preferredWindText !== null && <WindVerdictBadge verdict="good" text={preferredWindText} />}
    </DayCard>
  );
});

function TimesLine({ label, color, texts }: { label: string; color: ColorName; texts: string[] }): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant="captionStrong" color={color} style={styles.lineLabel}>
        {label}
      </AppText>
      <View style={styles.lineTimes}>
        {texts.map((text, textIndex) => (
          <AppText key={textIndex} variant="caption">
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  date: { minWidth: 62 },
  line: { flexDirection: "row", gap: SPACING.sm },
  lineLabel: { minWidth: 38, maxWidth: "48%" },
  lineTimes: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
  wrappingText: { flexShrink: 1 },
});
