import { type ReactElement, useRef, useState } from "react";
import type { ScrollView } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { createEntryDraft, type EntryFields, getEntryBounds, parseEntryDraft } from "@/features/log/editing/entryDraft";
import { listLocalDates } from "@/features/log/editing/timeDraft";
import { useCachedWeather } from "@/features/log/hooks/useCachedWeather";
import { useEntryActions } from "@/features/log/hooks/useEntryActions";
import { useFieldErrors } from "@/features/log/hooks/useFieldErrors";
import type { Entry, Trip, TripLocation } from "@/features/log/Trip";
import { formatTripTimes, formatZone } from "@/features/log/tripTexts";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { useNowMs } from "@/hooks/useClock";
import { formatDate } from "@/utils/formatDate";
import { getLocalDate } from "@/utils/timeZone";

import { CountField } from "./CountField";
import { EditorLayout } from "./EditorLayout";
import { NoteField } from "./NoteField";
import { SpeciesField } from "./SpeciesField";
import { TimeField } from "./TimeField";

type Props = {
  /** Null if the entry starts a trip at `location`. */
  trip: Trip | null;
  location: TripLocation;
  /** Null for a new entry. */
  entry: Entry | null;
  onFinish(): void;
};

export function EntryForm({ trip, location, entry, onFinish }: Props): ReactElement {
  const { timeZone } = location;
  const nowMs = useNowMs();
  const timeFormat = useTimeFormat(timeZone);
  const cachedWeather = useCachedWeather(location);
  const { addEntry, startTripWithEntry, replaceEntry, deleteEntry } = useEntryActions();
  const context = { trip, original: entry, cachedWeather, nowMs, timeFormat };
  const [initialDraft] = useState(() => createEntryDraft(context));
  const [draft, setDraft] = useState(initialDraft);
  const scrollViewRef = useRef<ScrollView>(null);

  const { timeMs, errorCodes, fields } = parseEntryDraft(draft, context);
  const { getErrorProps, showAllErrors } = useFieldErrors(errorCodes);
  const tripDates = trip === null ? [] : listLocalDates(getEntryBounds(context), timeZone);
  const tripText =
    trip === null ? "Saving starts a trip here" : `Trip: ${formatTripTimes(trip, timeFormat.clockFormat)}`;

  function saveEntry(validFields: EntryFields): Promise<unknown> {
    if (trip === null) return startTripWithEntry(location, validFields);
    return entry === null ? addEntry(trip.id, validFields) : replaceEntry(trip.id, { ...validFields, id: entry.id });
  }

  return (
    <EditorLayout
      overline={location.name}
      title={entry === null ? "New entry" : "Edit entry"}
      hasChanges={JSON.stringify(draft) !== JSON.stringify(initialDraft)}
      fields={fields}
      onSave={saveEntry}
      onInvalidSave={showAllErrors}
      onDelete={trip !== null && entry !== null ? () => deleteEntry(trip.id, entry) : undefined}
      onFinish={onFinish}
      scrollViewRef={scrollViewRef}
    >
      <Card>
        <SpeciesField
          value={draft.species}
          onChange={(species) => setDraft({ ...draft, species })}
          {...getErrorProps("species")}
        />
        <CountField
          text={draft.countText}
          onChange={(countText) => setDraft({ ...draft, countText })}
          {...getErrorProps("count")}
        />
      </Card>
      <Card>
        <TimeField
          label="Time"
          draft={draft.time}
          timeMs={timeMs}
          timeFormat={timeFormat}
          onChange={(time) => setDraft({ ...draft, time })}
          {...getErrorProps("time")}
        />
        {tripDates.length > 1 && (
          <SegmentedControl
            label="Date"
            options={tripDates.map((date) => ({
              value: date,
              label: formatDate(date, "monthDay"),
              spokenLabel: formatDate(date, "spoken"),
            }))}
            value={timeMs === null ? draft.time.date : getLocalDate(timeMs, timeZone)}
            onChange={(date) => setDraft({ ...draft, time: { ...draft.time, date } })}
          />
        )}
        <AppText variant="caption" color="textSecondary">
          {`${tripText} · ${formatZone(location, timeMs ?? trip?.startMs ?? nowMs)}`}
        </AppText>
      </Card>
      <NoteField
        value={draft.note}
        scrollViewRef={scrollViewRef}
        onChange={(note) => setDraft({ ...draft, note })}
        {...getErrorProps("note")}
      />
    </EditorLayout>
  );
}
