import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useBlockTaps } from "@/components/TapShield";
import { useActivateLocation } from "@/features/locations/hooks/useActivateLocation";
import { useActiveTripLocation } from "@/features/log/hooks/useActiveTripLocation";
import { useSaveFailure } from "@/features/log/hooks/useSaveFailure";
import { useTrips, useTripStore } from "@/features/log/hooks/useTrips";
import { createOpenTrip, MAX_TRIP_COUNT, type TripLocation } from "@/features/log/Trip";
import { useNowMs } from "@/hooks/useClock";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";

import { QuickEntryButton } from "./QuickEntryButton";
import { TripLocationRow } from "./TripLocationRow";
import { UnavailableNotice } from "./UnavailableNotice";

/** The first card of the list while no trip is open. */
export function StartTripCard(): ReactElement {
  const navigation = useNavigation();
  const store = useTripStore();
  const tripCount = useTrips()?.length ?? 0;
  const location = useActiveTripLocation();
  const activateLocation = useActivateLocation();
  const nowMs = useNowMs();
  const blockTaps = useBlockTaps();
  const showSaveFailure = useSaveFailure();
  const { runAction: startTrip } = useExclusiveAction(async (tripLocation: TripLocation) => {
    // The buttons of the open trip replace this one.
    blockTaps();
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
      <TripLocationRow location={location} onChange={({ id }) => activateLocation(id)} />
      <Button variant="secondary" icon="play-outline" label="Start trip" onPress={() => startTrip(location)} />
      <QuickEntryButton trip={null} location={location} />
    </Card>
  );
}
