import { type ReactElement, useState } from "react";

import { NoticeLayout } from "@/features/log/components/NoticeLayout";
import { TripForm } from "@/features/log/components/TripForm";
import { useActiveTripLocation } from "@/features/log/hooks/useActiveTripLocation";
import { useTrip, useTrips } from "@/features/log/hooks/useTrips";
import { MAX_TRIP_COUNT } from "@/features/log/Trip";
import { CalendarPicker } from "@/features/planning/components/CalendarPicker";

import type { StackScreenProps } from "./routes";

export function TripEditorScreen({ navigation, route }: StackScreenProps<"TripEditor">): ReactElement {
  const { tripId, isEnding = false } = route.params;
  const trip = useTrip(tripId);
  const activeLocation = useActiveTripLocation();
  const location = trip?.location ?? activeLocation;
  // Read once, because saving the last trip that fits must not replace the form.
  const [initialTripCount] = useState(useTrips()?.length ?? 0);

  if (location === null) return <NoticeLayout reason="locationRequired" />;
  if (trip === null && initialTripCount >= MAX_TRIP_COUNT) return <NoticeLayout reason="logFull" />;
  return (
    <TripForm
      trip={trip}
      initialLocation={location}
      isEnding={isEnding}
      Calendar={CalendarPicker}
      onSaved={(savedTripId) =>
        trip === null ? navigation.replace("Trip", { tripId: savedTripId }) : navigation.goBack()
      }
    />
  );
}
