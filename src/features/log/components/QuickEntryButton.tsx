import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useCachedWeather } from "@/features/log/hooks/useCachedWeather";
import { useEntryActions } from "@/features/log/hooks/useEntryActions";
import { useRecentSpecies } from "@/features/log/hooks/useRecentSpecies";
import { useSaveFailure } from "@/features/log/hooks/useSaveFailure";
import type { Trip, TripLocation } from "@/features/log/Trip";
import { useNowMs } from "@/hooks/useClock";

import { ActionListDialog } from "./ActionListDialog";

const MAX_SPECIES_ROW_COUNT = 20;

/** Without a `trip`, an entry starts one at `location`. */
type Props = { trip: Trip | null; location: TripLocation };

/** Logs one of a recent species in two taps, and opens the entry editor for anything else. */
export function QuickEntryButton({ trip, location }: Props): ReactElement {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const weather = useCachedWeather(location);
  const recentSpecies = useRecentSpecies();
  const { addEntry, startTripWithEntry } = useEntryActions();
  const showSaveFailure = useSaveFailure();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openEditor(): void {
    setIsDialogOpen(false);
    navigation.navigate("EntryEditor", { tripId: trip?.id });
  }

  function askForSpecies(): void {
    if (recentSpecies.length === 0) openEditor();
    else setIsDialogOpen(true);
  }

  function logSpecies(species: string): void {
    setIsDialogOpen(false);
    // The device's clock can have been set back since the trip started.
    const fields = { timeMs: Math.max(nowMs, trip?.startMs ?? nowMs), species, count: 1, note: "", weather };
    (trip === null ? startTripWithEntry(location, fields) : addEntry(trip.id, fields)).catch(showSaveFailure);
  }

  return (
    <>
      <Button icon="add" label="Catch or sighting" onPress={askForSpecies} />
      {isDialogOpen && (
        <ActionListDialog
          title="What was it?"
          actions={<Button variant="text" label="Cancel" onPress={() => setIsDialogOpen(false)} />}
          onDismiss={() => setIsDialogOpen(false)}
          lastRow={<ListRow label="Something else" description="Or add details" onPress={openEditor} />}
        >
          {recentSpecies.slice(0, MAX_SPECIES_ROW_COUNT).map((species) => (
            <ListRow
              key={species}
              label={species}
              aria-label={`Log ${species}`}
              accessory={<Icon name="add-circle" size={30} />}
              onPress={() => logSpecies(species)}
            />
          ))}
        </ActionListDialog>
      )}
    </>
  );
}
