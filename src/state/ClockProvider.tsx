import { createContext, type PropsWithChildren, type ReactElement, useEffect, useState } from "react";

import { useRequiredContext } from "@/components/useRequiredContext";
import type { Services } from "@/services/Services";
import { useServices } from "@/services/ServicesContext";
import type { CalendarDate } from "@/utils/calendarDate";
import { createStore, type ReadableStore } from "@/utils/createStore";
import { floorToMinute, SECOND_MS } from "@/utils/durations";
import { getLocalDate } from "@/utils/timeZone";

import { useResumeEffect } from "./useResumeEffect";
import { useStoreValue } from "./useStoreValue";

type ClockState = { minuteStartMs: number; deviceTimeZone: string };

const ClockContext = createContext<ReadableStore<ClockState> | null>(null);

function readClockState({ clock, localization }: Services): ClockState {
  return { minuteStartMs: floorToMinute(clock.getNowMs()), deviceTimeZone: localization.getTimeZone() };
}

/** Publishes each new minute, and the device's time zone on every resume. */
export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createStore(readClockState(services)));

  useEffect(() => {
    const timer = setInterval(() => {
      const minuteStartMs = floorToMinute(services.clock.getNowMs());
      if (minuteStartMs !== store.getState().minuteStartMs) store.setState({ ...store.getState(), minuteStartMs });
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [services, store]);
  useResumeEffect(() => store.setState(readClockState(services)));

  return <ClockContext value={store}>{children}</ClockContext>;
}

function useClockValue<Value>(select: (state: ClockState) => Value): Value {
  return useStoreValue(useRequiredContext(ClockContext, "ClockProvider"), select);
}

/** Returns the start of the current minute, so the caller re-renders once a minute. */
export function useNowMs(): number {
  return useClockValue(({ minuteStartMs }) => minuteStartMs);
}

/** Returns the current date in `timeZone`, so the caller re-renders once a day. */
export function useToday(timeZone: string): CalendarDate {
  return useClockValue(({ minuteStartMs }) => getLocalDate(minuteStartMs, timeZone));
}

export function useDeviceTimeZone(): string {
  return useClockValue(({ deviceTimeZone }) => deviceTimeZone);
}
