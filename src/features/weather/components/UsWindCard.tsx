import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { listUsWindRows } from "@/features/weather/forecast/forecastRows";
import { formatUsPeriodName, formatUsWind } from "@/features/weather/forecast/formatUsWind";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { useNowMs, useToday } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";

const COLLAPSED_ROW_COUNT = 4;

type Props = { snapshot: WeatherSnapshot; timeZone: string };

/** Renders nothing if `snapshot` has no US wind for the present or the future. */
export function UsWindCard({ snapshot, timeZone }: Props): ReactElement | null {
  const rows = listUsWindRows(snapshot, useNowMs());
  const today = useToday(timeZone);
  const windUnit = useSetting("windUnit");
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  return (
    <Card title="Wind · US National Weather Service">
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map((row) => (
        <DetailRow
          key={row.time}
          label={formatUsPeriodName(row, today, timeZone)}
          value={formatUsWind(row, windUnit)}
        />
      ))}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          label={isExpanded ? "Show fewer days" : "Show more days"}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: -SPACING.sm },
});
