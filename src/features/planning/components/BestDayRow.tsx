import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Location } from "@/features/locations/Location";
import { describeBestDay, formatSpokenSummary } from "@/features/planning/dayDescriptions";
import type { RankedDay } from "@/features/planning/findBestDays";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { ActivityIndexStars } from "@/features/solunar/components/ActivityIndexStars";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import type { CalendarDate } from "@/utils/calendarDate";

import { DayCard } from "./DayCard";

type Props = RankedDay & { location: Location; onSelectDate(date: CalendarDate): void };

export function BestDayRow({ location, day, rank, isTied, onSelectDate }: Props): ReactElement {
  const { dateText, recommendedPeriodText, reasonText } = describeBestDay(
    location,
    day,
    useTimeFormat(location.timeZone),
  );
  return (
    <DayCard
      day={day}
      timeZone={location.timeZone}
      spokenLabel={`Number ${rank}${isTied ? ", tied" : ""}: ${formatSpokenSummary(day)}. Top period: ${recommendedPeriodText}. ${reasonText}`}
      isHighlighted={rank === 1}
      onSelectDate={onSelectDate}
      heading={
        <>
          <AppText variant="value" color="accent">
            {rank}
            {isTied && (
              <AppText variant="footnote" color="accent">
                {" tied"}
              </AppText>
            )}
          </AppText>
          <AppText variant="value" style={styles.date}>
            {dateText}
          </AppText>
        </>
      }
      accessory={
        <>
          <ActivityIndexStars activityIndex={day.index} starSize={14} />
          <MoonIcon size={20} illumination={day.illumination} isWaxing={day.isWaxing} lat={location.lat} />
        </>
      }
    >
      <View>
        <AppText variant="bodyStrong">
          <AppText color="textSecondary">Top period: </AppText>
          {recommendedPeriodText}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {reasonText}
        </AppText>
      </View>
    </DayCard>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
});
