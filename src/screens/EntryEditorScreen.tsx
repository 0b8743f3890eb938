import { type ReactElement, useState } from "react";

import { EntryForm } from "@/features/log/components/EntryForm";
import { NoticeLayout } from "@/features/log/components/NoticeLayout";
import { useActiveTripLocation } from "@/features/log/hooks/useActiveTripLocation";
import { useTrip } from "@/features/log/hooks/useTrips";
import { MAX_ENTRY_COUNT } from "@/features/log/Trip";

import type { StackScreenProps } from "./routes";

export function EntryEditorScreen({ navigation, route }: StackScreenProps<"EntryEditor">): ReactElement {
  const { tripId, entryId } = route.params;
  // Read once, because the form's own save or deletion must not replace the form while it closes.
  const [trip] = useState(useTrip(tripId));
  const activeLocation = useActiveTripLocation();
  const location = trip?.location ?? activeLocation;
  const entry = trip?.entries.find(({ id }) => id === entryId) ?? null;

  if (location === null) return <NoticeLayout reason="locationRequired" />;
  if (entry === null && trip !== null && trip.entries.length >= MAX_ENTRY_COUNT) {
    return <NoticeLayout reason="tripFull" />;
  }
  return <EntryForm trip={trip} location={location} entry={entry} onFinish={navigation.goBack} />;
}
