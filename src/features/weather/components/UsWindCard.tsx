import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { listUsWindRows } from "@/features/weather/forecast/forecastRows";
import { formatUsPeriodName, formatUsWind } from "@/features/weather/forecast/formatUsWind";
import { formatSnapshotAge } from "@/features/weather/forecast/snapshotLabels";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { useNowMs, useToday } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";
import { getDateInterval } from "@/utils/timeZone";

const COLLAPSED_ROW_COUNT = 4;

type Props = { snapshot: WeatherSnapshot; date: CalendarDate; timeZone: string };

/** The US periods from `date` onwards that have not ended, with their own age. It renders nothing if there are none. */
export function UsWindCard({ snapshot, date, timeZone }: Props): ReactElement | null {
  const { usWindFetchedAt } = snapshot;
  const nowMs = useNowMs();
  const rows = listUsWindRows(snapshot, Math.max(nowMs, getDateInterval(date, timeZone).startMs));
  const today = useToday(timeZone);
  const windUnit = useSetting("windUnit");
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0 || usWindFetchedAt === undefined) return null;

  return (
    <Card title="Wind · US National Weather Service">
      <AppText variant="footnote" color="textSecondary">
        {formatSnapshotAge({ fetchedAt: usWindFetchedAt, timeZone }, nowMs)}
      </AppText>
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
