import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { WrappingColumn } from "@/components/WrappingColumn";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { describeWeatherCode } from "@/features/weather/forecast/describeWeatherCode";
import type { Conditions } from "@/features/weather/forecast/getConditionsAt";
import type { DailyRow } from "@/features/weather/WeatherSnapshot";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { SPACING } from "@/theme/metrics";
import { formatPercent, formatTemperature } from "@/utils/formatUnits";

import { WeatherIcon } from "./WeatherIcon";

type Props = { conditions: Conditions | DailyRow; snapshotLabel: string | null };

/** The conditions at an instant, or those of a date with its maximum and minimum temperatures. */
export function ConditionsCard({ conditions, snapshotLabel }: Props): ReactElement {
  const tempUnit = useSetting("tempUnit");
  const isNarrow = useIsNarrowWindow();
  const isDaily = "date" in conditions;
  return (
    <Card isHighlighted accessible style={styles.card}>
      <WeatherIcon code={conditions.code} isDay={isDaily || conditions.isDay} size={isNarrow ? 34 : 44} />
      <AppText variant={isNarrow ? "largeValue" : "display"}>
        {formatTemperature(isDaily ? conditions.maxC : conditions.tempC, tempUnit)}
      </AppText>
      <WrappingColumn minWidth={110}>
        <AppText variant="headline" color="textHighlight">
          {describeWeatherCode(conditions.code).label}
        </AppText>
        {isDaily && (
          <AppText variant="caption" color="textSecondary">
            Low {formatTemperature(conditions.minC, tempUnit)}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          Precipitation {formatPercent(conditions.precipProb)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {snapshotLabel}
        </AppText>
      </WrappingColumn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md, rowGap: 0 },
});
