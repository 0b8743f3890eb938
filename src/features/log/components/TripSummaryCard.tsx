import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { getEntryConditions } from "@/features/log/analysis/tripConditions";
import type { Trip } from "@/features/log/Trip";
import { formatTripTimes, formatZone, joinDetails } from "@/features/log/tripTexts";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { ActivityIndexStars } from "@/features/solunar/components/ActivityIndexStars";
import { findLocationTideStation } from "@/features/tides/findLocationTideStation";
import { formatStationName } from "@/features/tides/tideLabels";
import { formatDuration } from "@/utils/formatDuration";

import { SplitRow } from "./SplitRow";

export function TripSummaryCard({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const clockFormat = useSetting("clock");
  const coordFormat = useSetting("coordFormat");
  const { location, startMs, endMs, note } = trip;
  const { activityIndex, phaseName } = getEntryConditions(trip, startMs);
  const station = findLocationTideStation(location);
  return (
    <Card isHighlighted>
      <SplitRow trailing={<ActivityIndexStars activityIndex={activityIndex} />}>
        <AppText variant="headline" color="textHighlight">
          {location.name}
        </AppText>
      </SplitRow>
      <AppText variant="bodyStrong">{formatTripTimes(trip, clockFormat)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {joinDetails([
          endMs === null ? null : formatDuration(endMs - startMs),
          phaseName,
          formatZone(location, startMs),
        ])}
        {"\n"}
        {joinDetails([formatCoordinates(location, coordFormat), station && `Tides from ${formatStationName(station)}`])}
      </AppText>
      {note !== "" && <AppText selectable>{note}</AppText>}
      {trip.isStartAssumed && (
        <ListRow
          icon="time-outline"
          label="Set when you started"
          description="Until then, this trip starts at its first entry."
          onPress={() => navigation.navigate("TripEditor", { tripId: trip.id })}
        />
      )}
    </Card>
  );
}
