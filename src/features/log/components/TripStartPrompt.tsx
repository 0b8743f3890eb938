import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ListRow";
import { useSaveFailure } from "@/features/log/hooks/useSaveFailure";
import { useTripStore } from "@/features/log/hooks/useTrips";
import type { Trip } from "@/features/log/Trip";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { MINUTE_MS } from "@/utils/durations";
import { formatDuration } from "@/utils/formatDuration";
import { formatTime } from "@/utils/formatTime";

import { ActionListDialog } from "./ActionListDialog";

const START_OFFSETS_MS = [0, 15, 30, 60, 120, 180].map((minutes) => minutes * MINUTE_MS);

/** Asks for the real start of a trip that an entry started. Once dismissed, it is a row that asks again. */
export function TripStartPrompt({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const store = useTripStore();
  const showSaveFailure = useSaveFailure();
  const timeFormat = useTimeFormat(trip.location.timeZone);
  const [isOpen, setIsOpen] = useState(true);

  function saveStart(startMs: number): void {
    setIsOpen(false);
    store.updateTrip(trip.id, () => ({ startMs, isStartAssumed: undefined })).catch(showSaveFailure);
  }

  function openEditor(): void {
    setIsOpen(false);
    navigation.navigate("TripEditor", { tripId: trip.id });
  }

  if (!isOpen || !isFocused) {
    return <ListRow icon="time-outline" label="Set when you started" onPress={() => setIsOpen(true)} />;
  }
  return (
    <ActionListDialog
      title="Out since when?"
      dismissLabel="Later"
      onDismiss={() => setIsOpen(false)}
      lastRow={<ListRow label="Another time" onPress={openEditor} />}
    >
      {START_OFFSETS_MS.map((offsetMs) => (
        <ListRow
          key={offsetMs}
          label={offsetMs === 0 ? "Just started" : `${formatDuration(offsetMs)} earlier`}
          value={formatTime(trip.startMs - offsetMs, timeFormat)}
          onPress={() => saveStart(trip.startMs - offsetMs)}
        />
      ))}
    </ActionListDialog>
  );
}
