import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { WrappingColumn } from "@/components/WrappingColumn";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { describeWeatherCode } from "@/features/weather/forecast/describeWeatherCode";
import type { Conditions } from "@/features/weather/forecast/getConditionsAt";
import { formatSnapshotAge } from "@/features/weather/forecast/snapshotLabels";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { SPACING } from "@/theme/metrics";
import { formatPercent, formatTemperature } from "@/utils/formatUnits";

import { WeatherIcon } from "./WeatherIcon";

type Props = { snapshot: WeatherSnapshot; conditions: Conditions };

export function CurrentConditionsCard({ snapshot, conditions }: Props): ReactElement {
  const { code, isDay, tempC, precipProb } = conditions;
  const tempUnit = useSetting("tempUnit");
  const nowMs = useNowMs();
  const isNarrow = useIsNarrowWindow();
  return (
    <Card isHighlighted accessible style={styles.card}>
      <WeatherIcon code={code} isDay={isDay} size={isNarrow ? 34 : 44} />
      <AppText variant={isNarrow ? "largeValue" : "display"}>{formatTemperature(tempC, tempUnit)}</AppText>
      <WrappingColumn minWidth={110}>
        <AppText variant="headline" color="textHighlight">
          {describeWeatherCode(code).label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Precipitation {formatPercent(precipProb)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatSnapshotAge(snapshot, nowMs)}
        </AppText>
      </WrappingColumn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md, rowGap: 0 },
});
