import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { useSaveFailure } from "@/features/log/hooks/useSaveFailure";
import { useTripStore } from "@/features/log/hooks/useTrips";
import type { Trip } from "@/features/log/Trip";
import { formatEntryTitle } from "@/features/log/tripTexts";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { useSnackbar } from "@/hooks/useSnackbar";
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
  const { showMessage } = useSnackbar();
  // Undo deletes the trip, so it is offered only while the trip holds nothing else.
  const onlyEntry = trip.entries.length === 1 ? trip.entries[0] : undefined;
  const undoMessage = onlyEntry && `Logged ${formatEntryTitle(onlyEntry)} at ${trip.location.name}`;

  function undoEntry(): void {
    setIsOpen(false);
    store.deleteTrip(trip.id).catch(showSaveFailure);
  }

  function offerUndo(): void {
    if (undoMessage !== undefined) showMessage(undoMessage, { label: "Undo", onPress: undoEntry });
  }

  function saveStart(startMs: number): void {
    setIsOpen(false);
    store.updateTrip(trip.id, () => ({ startMs, isStartAssumed: undefined })).then(offerUndo, showSaveFailure);
  }

  function openEditor(): void {
    setIsOpen(false);
    navigation.navigate("TripEditor", { tripId: trip.id });
  }

  if (!isOpen || !isFocused) {
    return <ListRow icon="time-outline" label="Set when you started" onPress={() => setIsOpen(true)} />;
  }
  const actions = (
    <>
      {undoMessage !== undefined && <Button variant="text" label="Undo" onPress={undoEntry} />}
      <Button variant="text" label="Later" onPress={() => setIsOpen(false)} />
    </>
  );
  return (
    <ActionListDialog
      title="Out since when?"
      actions={actions}
      onDismiss={() => setIsOpen(false)}
      lastRow={<ListRow label="Another time" onPress={openEditor} />}
    >
      {undoMessage !== undefined && <AppText color="textSecondary">{undoMessage}</AppText>}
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
