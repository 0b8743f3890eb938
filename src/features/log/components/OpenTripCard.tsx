import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { SectionLabel } from "@/components/SectionLabel";
import { Touchable } from "@/components/Touchable";
import { WrappingColumn } from "@/components/WrappingColumn";
import { formatOpenTripStatus } from "@/features/log/formatOpenTripStatus";
import { useSaveFailure } from "@/features/log/hooks/useSaveFailure";
import { useTripStore } from "@/features/log/hooks/useTrips";
import { getRecordedInterval, isOverdue, type Trip } from "@/features/log/Trip";
import { formatTripTimes, formatZone } from "@/features/log/tripTexts";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useNowMs } from "@/hooks/useClock";
import { useSnackbar } from "@/hooks/useSnackbar";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

import { BriefEntryRow } from "./BriefEntryRow";
import { QuickEntryButton } from "./QuickEntryButton";
import { TripStartPrompt } from "./TripStartPrompt";

/** Keeps the main button on the first screen of a small phone. */
const MAX_ENTRY_ROW_COUNT = 3;
const MIN_SUMMARY_WIDTH = 130;

export function OpenTripCard({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const store = useTripStore();
  const nowMs = useNowMs();
  const clockFormat = useSetting("clock");
  const { showMessage } = useSnackbar();
  const showSaveFailure = useSaveFailure();
  const { id: tripId, location, entries } = trip;
  const needsEnd = isOverdue(trip, nowMs);
  const statusText = needsEnd ? "Still open" : formatOpenTripStatus(trip, nowMs);

  function reopenTrip(): void {
    store.updateTrip(tripId, () => ({ endMs: null })).catch(showSaveFailure);
  }

  function endTrip(): void {
    store
      .updateTrip(tripId, (latestTrip) => ({ endMs: Math.max(nowMs, getRecordedInterval(latestTrip).endMs) }))
      .then(() => showMessage("Trip ended", { label: "Undo", onPress: reopenTrip }), showSaveFailure);
  }

  return (
    <Card isHighlighted>
      <View style={styles.header}>
        <WrappingColumn minWidth={MIN_SUMMARY_WIDTH}>
          <Touchable
            aria-label={`${statusText}, ${location.name}, show trip`}
            onPress={() => navigation.navigate("Trip", { tripId })}
            style={styles.summary}
          >
            <SectionLabel>{statusText}</SectionLabel>
            <AppText variant="headline" color="textHighlight">
              {location.name}&nbsp;
              <Icon name="chevron-forward" size={16} />
            </AppText>
            {entries.length > MAX_ENTRY_ROW_COUNT && (
              <AppText variant="caption" color="textSecondary">
                {`Latest ${MAX_ENTRY_ROW_COUNT} of ${entries.length} entries`}
              </AppText>
            )}
          </Touchable>
        </WrappingColumn>
        {!needsEnd && <Button variant="text" label="End trip" onPress={endTrip} style={styles.endButton} />}
      </View>
      {location.isDeviceTimeZone && (
        <AppText variant="caption" color="textSecondary">
          Times are in {formatZone(location, trip.startMs)}.
        </AppText>
      )}
      <View>
        {entries
          .slice(-MAX_ENTRY_ROW_COUNT)
          .reverse()
          .map((entry) => (
            <BriefEntryRow key={entry.id} trip={trip} entry={entry} />
          ))}
        {trip.isStartAssumed && !needsEnd && <TripStartPrompt trip={trip} />}
      </View>
      {needsEnd ? (
        <>
          <AppText variant="bodyStrong">When did this trip end?</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTripTimes(trip, clockFormat)}. It stays out of What works until it has an end.
          </AppText>
          <Button label="Set end time" onPress={() => navigation.navigate("TripEditor", { tripId, isEnding: true })} />
        </>
      ) : (
        <QuickEntryButton trip={trip} location={location} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  summary: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs },
  endButton: { marginRight: -SPACING.md },
});
