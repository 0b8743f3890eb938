import type { EntryFields } from "@/features/log/editing/entryDraft";
import { getSpeciesKey } from "@/features/log/species";
import { sumBy } from "@/features/log/sumBy";
import { createOpenTrip, type Entry, type Trip, type TripLocation } from "@/features/log/Trip";
import { formatEntryTitle } from "@/features/log/tripTexts";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { formatInteger } from "@/utils/formatCount";

import { useSaveFailure } from "./useSaveFailure";
import { useTripStore } from "./useTrips";

/** Each action rejects if the store does. `addEntry` and `deleteEntry` offer Undo. */
type EntryActions = {
  addEntry(tripId: string, fields: EntryFields): Promise<void>;
  /** The trip starts at the entry's time until the user gives its real start. */
  startTripWithEntry(location: TripLocation, fields: EntryFields): Promise<void>;
  replaceEntry(tripId: string, entry: Entry): Promise<Trip>;
  deleteEntry(tripId: string, entry: Entry): Promise<void>;
};

function countSpecies({ entries }: Trip, species: string): number {
  const speciesKey = getSpeciesKey(species);
  return sumBy(entries, (entry) => (getSpeciesKey(entry.species) === speciesKey ? entry.count : 0));
}

export function useEntryActions(): EntryActions {
  const { createUuid, haptics } = useServices();
  const store = useTripStore();
  const { showMessage } = useSnackbar();
  const showSaveFailure = useSaveFailure();

  function showUndo(message: string, undoChange: () => Promise<unknown>): void {
    showMessage(message, { label: "Undo", onPress: () => void undoChange().catch(showSaveFailure) });
  }

  function replaceEntry(tripId: string, entry: Entry): Promise<Trip> {
    return store.updateTrip(tripId, ({ entries }) => ({
      entries: [...entries.filter(({ id }) => id !== entry.id), entry],
    }));
  }

  function removeEntry(tripId: string, entry: Entry): Promise<Trip> {
    return store.updateTrip(tripId, ({ entries }) => ({ entries: entries.filter(({ id }) => id !== entry.id) }));
  }

  return {
    async addEntry(tripId, fields) {
      const entry = { ...fields, id: createUuid() };
      const trip = await store.updateTrip(tripId, ({ entries }) => ({ entries: [...entries, entry] }));
      const totalText = formatInteger(countSpecies(trip, entry.species));
      haptics.playImpact();
      showUndo(`Logged ${formatEntryTitle(entry)} · ${totalText} this trip`, () => removeEntry(tripId, entry));
    },
    async startTripWithEntry(location, fields) {
      const entry = { ...fields, id: createUuid() };
      await store.addTrip({
        ...createOpenTrip(location, entry.timeMs),
        isStartAssumed: true,
        entries: [entry],
      });
      haptics.playImpact();
    },
    replaceEntry,
    async deleteEntry(tripId, entry) {
      await removeEntry(tripId, entry);
      showUndo(`Deleted ${formatEntryTitle(entry)}`, () => replaceEntry(tripId, entry));
    },
  };
}
