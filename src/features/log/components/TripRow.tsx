import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import { getStartDate, type Trip } from "@/features/log/Trip";
import { formatTripTimes, formatZone, joinDetails, summarizeEntries } from "@/features/log/tripTexts";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { ActivityIndexStars } from "@/features/solunar/components/ActivityIndexStars";
import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { formatCount } from "@/utils/formatCount";

import { SplitRow } from "./SplitRow";

/** Fits a date and a time range on one line. */
const MIN_TEXT_WIDTH = 195;

export const TripRow = memo(function TripRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { location } = trip;
  const zoneText = location.isDeviceTimeZone ? formatZone(location, trip.startMs) : null;
  const startText = trip.isStartAssumed ? "start not set" : null;
  const timesText = joinDetails([formatTripTimes(trip, useSetting("clock")), zoneText, startText]);
  const summary = summarizeEntries(trip.entries);
  const activityIndex = computeSolunarDay(location, getStartDate(trip)).index;
  return (
    <Touchable
      aria-label={[location.name, timesText, summary, formatCount(activityIndex, "star")].join(", ")}
      onPress={() => navigation.navigate("Trip", { tripId: trip.id })}
    >
      <Card>
        <SplitRow
          minTextWidth={MIN_TEXT_WIDTH}
          trailing={<ActivityIndexStars activityIndex={activityIndex} starSize={15} />}
        >
          <AppText variant="headline">{location.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {timesText}
          </AppText>
          <AppText color={trip.entries.length === 0 ? "textSecondary" : "textPrimary"}>{summary}</AppText>
        </SplitRow>
      </Card>
    </Touchable>
  );
});
