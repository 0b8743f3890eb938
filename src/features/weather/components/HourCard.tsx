import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { useUnits } from "@/features/settings/hooks/useUnits";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { describeWeatherCode } from "@/features/weather/forecast/describeWeatherCode";
import type { HourItem } from "@/features/weather/forecast/listHourItems";
import { WIND_VERDICT_LABELS } from "@/features/weather/forecast/preferredWinds";
import { formatCompactWind, formatWind } from "@/features/weather/forecast/wind";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { formatPercent, formatTemperature } from "@/utils/formatUnits";

import { PrecipitationChance } from "./PrecipitationChance";
import { WeatherIcon } from "./WeatherIcon";
import { WindVerdictBadge } from "./WindVerdictBadge";

type Props = {
  item: HourItem;
  timeLabel: string;
  isSelected: boolean;
  hasPreferredWind: boolean;
  onSelect(startMs: number): void;
};

export const HourCard = memo(function HourCard(props: Props): ReactElement {
  const { item, timeLabel, isSelected, hasPreferredWind, onSelect } = props;
  const { startMs, code, isDay, tempC, precipProb, periodKind } = item;
  const { colors } = useTheme();
  const { tempUnit, windUnit } = useUnits();
  const temperatureText = formatTemperature(tempC, tempUnit);
  const spokenParts = [
    temperatureText,
    describeWeatherCode(code).label,
    `wind ${formatWind(item, windUnit)}`,
    ...(hasPreferredWind ? [WIND_VERDICT_LABELS.good] : []),
    `precipitation ${formatPercent(precipProb)}`,
    ...(periodKind === null ? [] : [`${PERIOD_KIND_LABELS[periodKind]} period`]),
  ];
  const colorStyle = isSelected
    ? { backgroundColor: colors.selectedBackground, borderColor: colors.textHighlight }
    : {
        backgroundColor: colors.surface,
        borderColor: colors[periodKind === null ? "border" : PERIOD_COLORS[periodKind]],
      };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${timeLabel}: ${spokenParts.join(", ")}`}
      accessibilityHint="Shows this hour’s wind"
      onPress={() => onSelect(startMs)}
      style={[styles.card, colorStyle]}
    >
      <AppText variant="footnote" color={isSelected ? "textHighlight" : "textSecondary"}>
        {timeLabel}
      </AppText>
      <WeatherIcon code={code} isDay={isDay} size={22} />
      <AppText variant="value">{temperatureText}</AppText>
      {hasPreferredWind ? (
        <WindVerdictBadge verdict="good" text={formatCompactWind(item, windUnit)} />
      ) : (
        <AppText variant="footnote" color="textSecondary">
          {formatCompactWind(item, windUnit)}
        </AppText>
      )}
      <PrecipitationChance percent={precipProb} />
      {/* A no-break space reserves the line, so the list keeps its height as it renders more cards. */}
      <AppText variant="captionStrong" color={periodKind === null ? undefined : PERIOD_COLORS[periodKind]}>
        {periodKind === null ? "\u00A0" : PERIOD_KIND_LABELS[periodKind]}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    minWidth: 70,
    alignItems: "center",
    gap: 2,
    padding: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
