import { type ComponentType, type ReactElement, useRef, useState } from "react";
import { Keyboard, type ScrollView, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { RowCard } from "@/components/RowCard";
import { type Boundary, createEmptyTripDraft, createTripDraft, parseTripDraft } from "@/features/log/editing/tripDraft";
import { useFieldErrors } from "@/features/log/hooks/useFieldErrors";
import { useTripStore } from "@/features/log/hooks/useTrips";
import type { Trip, TripFields, TripLocation } from "@/features/log/Trip";
import { formatEntryRange, formatZone, joinDetails } from "@/features/log/tripTexts";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useNowMs } from "@/hooks/useClock";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { getInstantAtLocalHour } from "@/utils/timeZone";

import { EditorLayout } from "./EditorLayout";
import { NoteField } from "./NoteField";
import { TimeField } from "./TimeField";
import { TripLocationRow } from "./TripLocationRow";

/** Keeps the row that opened the calendar in view above it. */
const CALENDAR_SCROLL_MARGIN = 72;
const BOUNDARY_LABELS: Record<Boundary, string> = { start: "Start", end: "End" };

type Props = {
  /** Null for a new trip, which starts at `initialLocation`. */
  trip: Trip | null;
  initialLocation: TripLocation;
  isEnding: boolean;
  Calendar: ComponentType<{
    location: TripLocation;
    selectedDate: CalendarDate;
    onSelectDate(date: CalendarDate): void;
  }>;
  onSaved(tripId: string): void;
};

export function TripForm({ trip, initialLocation, isEnding, Calendar, onSaved }: Props): ReactElement {
  const store = useTripStore();
  const nowMs = useNowMs();
  const clockFormat = useSetting("clock");
  const [initialDraft] = useState(() =>
    trip === null ? createEmptyTripDraft(initialLocation, nowMs) : createTripDraft(trip, clockFormat),
  );
  const [draft, setDraft] = useState(initialDraft);
  const scrollViewRef = useRef<ScrollView>(null);
  const [calendarBoundary, setCalendarBoundary] = useState<Boundary | null>(null);
  const [savedTrip, setSavedTrip] = useState<Trip | null>(null);

  const { location } = draft;
  const timeFormat = { timeZone: location.timeZone, clockFormat };
  const isEndRequired = isEnding || trip === null || trip.endMs !== null;
  const { dates, timesMs, entries, errorCodes, fields } = parseTripDraft(draft, {
    original: trip,
    isEndRequired,
    nowMs,
    clockFormat,
  });
  const { getErrorProps, showAllErrors } = useFieldErrors(errorCodes);

  async function saveTrip(validFields: TripFields): Promise<void> {
    setSavedTrip(await (trip === null ? store.addTrip(validFields) : store.updateTrip(trip.id, () => validFields)));
  }

  function changeLocation(nextLocation: TripLocation): void {
    // Choosing the trip's own location again keeps its copy, in case that location has moved since.
    setDraft({ ...draft, location: nextLocation.id === trip?.location.id ? trip.location : nextLocation });
  }

  function renderBoundary(boundary: Boundary): ReactElement {
    const isCalendarOpen = calendarBoundary === boundary;
    return (
      <>
        <Card>
          <TimeField
            label={`${BOUNDARY_LABELS[boundary]} time`}
            draft={draft[boundary]}
            timeMs={timesMs[boundary]}
            timeFormat={timeFormat}
            placeholder={boundary === "end" && !isEndRequired ? "Still out" : undefined}
            onChange={(time) => setDraft({ ...draft, [boundary]: time })}
            {...getErrorProps(boundary)}
          />
          <ListRow
            icon="calendar-outline"
            label={formatDate(dates[boundary], "full")}
            aria-label={`${BOUNDARY_LABELS[boundary]} date: ${formatDate(dates[boundary], "spoken")}`}
            aria-expanded={isCalendarOpen}
            accessory={<Icon name={isCalendarOpen ? "chevron-up" : "chevron-down"} />}
            onPress={() => {
              Keyboard.dismiss();
              setCalendarBoundary(isCalendarOpen ? null : boundary);
            }}
          />
        </Card>
        {isCalendarOpen && (
          <View
            onLayout={({ nativeEvent }) =>
              scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - CALENDAR_SCROLL_MARGIN })
            }
          >
            <Calendar
              location={location}
              selectedDate={dates[boundary]}
              onSelectDate={(date) => {
                setDraft({ ...draft, [boundary]: { ...draft[boundary], date } });
                setCalendarBoundary(null);
              }}
            />
          </View>
        )}
      </>
    );
  }

  const durationText = fields === null || fields.endMs === null ? null : formatDuration(fields.endMs - fields.startMs);
  const zoneText = formatZone(location, timesMs.start ?? getInstantAtLocalHour(dates.start, 12, location.timeZone));
  const editTitle = isEnding ? "End trip" : "Edit trip";
  return (
    <EditorLayout
      overline="Log"
      title={trip === null ? "Past trip" : editTitle}
      hasChanges={JSON.stringify(draft) !== JSON.stringify(initialDraft)}
      fields={fields}
      onSave={saveTrip}
      scrollViewRef={scrollViewRef}
      onInvalidSave={showAllErrors}
      onFinish={() => savedTrip && onSaved(savedTrip.id)}
    >
      <RowCard>
        <TripLocationRow location={location} onChange={changeLocation} />
      </RowCard>
      {renderBoundary("start")}
      {renderBoundary("end")}
      <AppText variant="caption" color="textSecondary">
        {joinDetails([durationText, `Times are in ${zoneText}`, formatEntryRange(entries, timeFormat)])}
      </AppText>
      <NoteField
        value={draft.note}
        scrollViewRef={scrollViewRef}
        onChange={(note) => setDraft({ ...draft, note })}
        {...getErrorProps("note")}
      />
    </EditorLayout>
  );
}
