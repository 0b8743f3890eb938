import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { SectionLabel } from "@/components/SectionLabel";
import { useOpenTrip, useTrips } from "@/features/log/hooks/useTrips";
import { getStartDate, type Trip } from "@/features/log/Trip";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

import { CardList } from "./CardList";
import { OpenTripCard } from "./OpenTripCard";
import { StartTripCard } from "./StartTripCard";
import { TripRow } from "./TripRow";

function formatMonth(trip: Trip): string {
  return formatDate(getStartDate(trip), "monthYear");
}

export function TripList({ loadStatus }: { loadStatus: ReactNode }): ReactElement {
  const trips = useTrips();
  const openTrip = useOpenTrip();
  const pastTrips = trips?.filter((trip) => trip !== openTrip) ?? [];

  function renderTrip(trip: Trip, index: number): ReactElement {
    const previousTrip = pastTrips[index - 1];
    const startsMonth = previousTrip === undefined || formatMonth(previousTrip) !== formatMonth(trip);
    return (
      <>
        {startsMonth && (
          <View style={styles.month}>
            <SectionLabel>{formatMonth(trip)}</SectionLabel>
          </View>
        )}
        <TripRow trip={trip} />
      </>
    );
  }

  const header = (
    <>
      {openTrip === null ? <StartTripCard /> : <OpenTripCard key={openTrip.id} trip={openTrip} />}
      {loadStatus}
      {trips?.length === 0 && (
        <Notice
          icon="book-outline"
          title="Find out what works for you"
          message="Log every trip, even the ones with nothing, and Moonwake compares how you do in and out of the periods. Your log stays on this phone."
        />
      )}
    </>
  );
  return <CardList header={header} items={pastTrips} renderItem={renderTrip} />;
}

const styles = StyleSheet.create({
  month: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
