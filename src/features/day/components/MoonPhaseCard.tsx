import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { findLunation } from "@/features/astronomy/moonPhases";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import { formatIllumination, formatMoonAge } from "@/features/solunar/labels";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";
import { getDateInterval, getLocalDate } from "@/utils/timeZone";

/** Returns "New Oct 29" or "Full Nov 13" for the first new or full moon after `date`. */
function describeNextSyzygy(date: CalendarDate, timeZone: string): string {
  const { endMs } = getDateInterval(date, timeZone);
  const { fullMoonMs, nextNewMoonMs } = findLunation(endMs);
  const isFullMoonNext = fullMoonMs >= endMs;
  const syzygyDate = getLocalDate(isFullMoonNext ? fullMoonMs : nextNewMoonMs, timeZone);
  return `${isFullMoonNext ? "Full" : "New"} ${formatDate(syzygyDate, "monthDay")}`;
}

type Props = { location: SolunarLocation; day: SolunarDay };

export function MoonPhaseCard({ location, day }: Props): ReactElement {
  const details = [formatIllumination(day), formatMoonAge(day), describeNextSyzygy(day.date, location.timeZone)];
  return (
    <Card accessible style={styles.card}>
      <MoonIcon size={58} illumination={day.illumination} isWaxing={day.isWaxing} lat={location.lat} />
      <View style={styles.text}>
        <AppText variant="headline" color="textHighlight">
          {day.phaseName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join(" · ")}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
