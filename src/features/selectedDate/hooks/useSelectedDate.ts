import { createContext, useCallback } from "react";

import { type DateSelection, resolveDate } from "@/features/selectedDate/DateSelection";
import { useToday } from "@/hooks/useClock";
import { useFocusedStoreValue } from "@/hooks/useFocusedStoreValue";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { useResumeEffect } from "@/hooks/useResumeEffect";
import { addDays, type CalendarDate, clampDate } from "@/utils/calendarDate";
import type { Store } from "@/utils/createStore";
import { HOUR_MS } from "@/utils/durations";
import { isSkippedDate } from "@/utils/timeZone";

/** A resume after this long in the background shows today, so that an evening's plan is not taken for the morning's. */
const SELECTION_TTL_MS = 4 * HOUR_MS;

type SelectedDate = {
  date: CalendarDate;
  today: CalendarDate;
  /** Limits `date` to the supported range, and steps over a date that the zone skipped. */
  selectDate(date: CalendarDate): void;
};

export const SelectedDateContext = createContext<Store<DateSelection> | null>(null);

function useSelectedDateStore(): Store<DateSelection> {
  return useRequiredContext(SelectedDateContext, "SelectedDateContext");
}

/** Clears an expired selection on resume. */
export function useSelectedDateEffects(): void {
  const store = useSelectedDateStore();
  useResumeEffect((backgroundDurationMs) => {
    if (backgroundDurationMs >= SELECTION_TTL_MS) store.setState(null);
  });
}

/** Returns a function that selects a date, or today for null, without subscribing the caller to the selection. */
export function useSetSelectedDate(): (date: CalendarDate | null) => void {
  return useSelectedDateStore().setState;
}

export function useSelectedDate(timeZone: string): SelectedDate {
  const today = useToday(timeZone);
  const store = useSelectedDateStore();
  const date = useFocusedStoreValue(store, (selection) => resolveDate(selection, today, timeZone));
  const setSelectedDate = useSetSelectedDate();

  const selectDate = useCallback(
    (requestedDate: CalendarDate) => {
      const isBackward = requestedDate < resolveDate(store.getState(), today, timeZone);
      const skipsBackward = isBackward && isSkippedDate(requestedDate, timeZone);
      const nextDate = clampDate(skipsBackward ? addDays(requestedDate, -1) : requestedDate);
      setSelectedDate(nextDate === today ? null : nextDate);
    },
    [store, today, timeZone, setSelectedDate],
  );
  return { date, today, selectDate };
}
