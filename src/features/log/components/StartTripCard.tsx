import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useActiveTripLocation } from "@/features/log/hooks/useActiveTripLocation";
import { useSaveFailure } from "@/features/log/hooks/useSaveFailure";
import { useTrips, useTripStore } from "@/features/log/hooks/useTrips";
import { createOpenTrip, MAX_TRIP_COUNT, type TripLocation } from "@/features/log/Trip";
import { useNowMs } from "@/hooks/useClock";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";

import { QuickEntryButton } from "./QuickEntryButton";
import { UnavailableNotice } from "./UnavailableNotice";

/** The first card of the list while no trip is open. */
export function StartTripCard(): ReactElement {
  const navigation = useNavigation();
  const store = useTripStore();
  const tripCount = useTrips()?.length ?? 0;
  const location = useActiveTripLocation();
  const nowMs = useNowMs();
  const showSaveFailure = useSaveFailure();
  const { runAction: startTrip } = useExclusiveAction(async (tripLocation: TripLocation) => {
    await store.addTrip(createOpenTrip(tripLocation, nowMs)).catch(showSaveFailure);
  });

  if (tripCount >= MAX_TRIP_COUNT) return <UnavailableNotice reason="logFull" />;
  if (location === null) {
    return (
      <UnavailableNotice reason="locationRequired">
        <Button label="Add place" onPress={() => navigation.navigate("LocationEditor", {})} />
      </UnavailableNotice>
    );
  }
  return (
    <Card isHighlighted title="Heading out?">
      <AppText variant="headline" color="textHighlight">
        {location.name}
      </AppText>
      <Button variant="secondary" icon="play-outline" label="Start trip" onPress={() => startTrip(location)} />
      <QuickEntryButton trip={null} location={location} />
    </Card>
  );
}
