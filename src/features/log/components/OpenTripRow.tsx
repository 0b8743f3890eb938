import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { RowCard } from "@/components/RowCard";
import { formatOpenTripStatus } from "@/features/log/formatOpenTripStatus";
import { useOpenTrip } from "@/features/log/hooks/useTrips";
import { isOverdue, type Trip } from "@/features/log/Trip";
import { useNowMs } from "@/hooks/useClock";

/** One row that opens the Log tab. It renders nothing without an open trip. */
export function OpenTripRow(): ReactElement | null {
  const trip = useOpenTrip();
  return trip && <TripStatusRow trip={trip} />;
}

function TripStatusRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  return (
    <RowCard>
      <ListRow
        icon="book-outline"
        label={isOverdue(trip, nowMs) ? "When did your trip end?" : formatOpenTripStatus(trip, nowMs)}
        description={trip.location.name}
        onPress={() => navigation.navigate("Tabs", { screen: "Log", params: { view: "trips" } }, { pop: true })}
      />
    </RowCard>
  );
}
