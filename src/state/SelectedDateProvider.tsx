import { useIsFocused } from "@react-navigation/native";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
  useSyncExternalStore,
} from "react";

import { useRequiredContext } from "@/components/useRequiredContext";
import { useServices } from "@/services/ServicesContext";
import { addDays, type CalendarDate, clampDate } from "@/utils/calendarDate";
import { createStore, type Store, type Unsubscribe } from "@/utils/createStore";
import { HOUR_MS } from "@/utils/durations";
import { isSkippedDate } from "@/utils/timeZone";

import { useToday } from "./ClockProvider";
import { useResumeEffect } from "./useResumeEffect";

/** A resume after this time shows today, so that an evening's planning date is not taken for the next morning. */
const SELECTION_TTL_MS = 4 * HOUR_MS;

/** Null follows today. */
type DateSelection = { date: CalendarDate; selectedAtMs: number } | null;

type SelectedDate = {
  date: CalendarDate;
  today: CalendarDate;
  /** Limits `date` to the supported range, and steps over a date that the zone skipped. */
  selectDate(date: CalendarDate): void;
};

const SelectedDateContext = createContext<Store<DateSelection> | null>(null);

export function SelectedDateProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createStore<DateSelection>(null));
  const { clock } = useServices();
  useResumeEffect(() => {
    const selection = store.getState();
    if (selection !== null && clock.getNowMs() - selection.selectedAtMs >= SELECTION_TTL_MS) store.setState(null);
  });
  return <SelectedDateContext value={store}>{children}</SelectedDateContext>;
}

function resolveDate(selection: DateSelection, today: CalendarDate, timeZone: string): CalendarDate {
  if (selection === null) return clampDate(today);
  return isSkippedDate(selection.date, timeZone) ? addDays(selection.date, 1) : selection.date;
}

/** Returns a function that selects a date, or today for null, without subscribing the caller to the selection. */
export function useSetSelectedDate(): (date: CalendarDate | null) => void {
  const { setState } = useRequiredContext(SelectedDateContext, "SelectedDateProvider");
  const { clock } = useServices();
  return useCallback(
    (date) => setState(date === null ? null : { date, selectedAtMs: clock.getNowMs() }),
    [setState, clock],
  );
}

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** A screen without focus is not re-rendered by a date change; it reads the date when it regains focus. */
export function useSelectedDate(timeZone: string): SelectedDate {
  const today = useToday(timeZone);
  const store = useRequiredContext(SelectedDateContext, "SelectedDateProvider");
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  const date = useSyncExternalStore(subscribe, () => resolveDate(store.getState(), today, timeZone));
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
