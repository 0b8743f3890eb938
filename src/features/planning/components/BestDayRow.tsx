import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import { describeBestDay, formatSpokenSummary } from "@/features/planning/dayDescriptions";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import { StarRating } from "@/features/solunar/components/StarRating";
import { TimelineBar } from "@/features/solunar/components/TimelineBar";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { useTimeFormat } from "@/state/SettingsProvider";
import { SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";

type Props = { location: SolunarLocation; day: SolunarDay; rank: number; onSelectDate(date: CalendarDate): void };

export function BestDayRow({ location, day, rank, onSelectDate }: Props): ReactElement {
  const { dateText, recommendedPeriodText, reasonText } = describeBestDay(day, useTimeFormat(location.timeZone));
  return (
    <Touchable
      aria-label={`Number ${rank}: ${formatSpokenSummary(day)}. Top period: ${recommendedPeriodText}. ${reasonText}`}
      onPress={() => onSelectDate(day.date)}
    >
      <Card isHighlighted={rank === 1}>
        <View style={styles.heading}>
          <View style={styles.group}>
            <AppText variant="value" color="accent">
              {rank}
            </AppText>
            <AppText variant="value" style={styles.date}>
              {dateText}
            </AppText>
          </View>
          <View style={styles.group}>
            <StarRating activityIndex={day.index} starSize={14} />
            <MoonIcon size={20} illumination={day.illumination} isWaxing={day.isWaxing} lat={location.lat} />
          </View>
        </View>
        <TimelineBar day={day} timeZone={location.timeZone} height={13} />
        <View>
          <AppText variant="bodyStrong">
            <AppText color="textSecondary">Top period: </AppText>
            {recommendedPeriodText}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {reasonText}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: SPACING.xs },
  group: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: SPACING.sm },
  date: { flexShrink: 1 },
});
