import { createContext } from "react";

import type { ClockState, ClockStore } from "@/services/createClockStore";
import type { CalendarDate } from "@/utils/calendarDate";
import { getLocalDate } from "@/utils/timeZone";

import { useFocusedStoreValue } from "./useFocusedStoreValue";
import { useRequiredContext } from "./useRequiredContext";
import { useStoreValue } from "./useStoreValue";

export const ClockContext = createContext<ClockStore | null>(null);

function useClockValue<Value>(select: (state: ClockState) => Value): Value {
  return useStoreValue(useRequiredContext(ClockContext, "ClockContext"), select);
}

/** Returns the start of the current minute, so the caller re-renders once a minute. */
export function useNowMs(): number {
  return useClockValue(({ minuteStartMs }) => minuteStartMs);
}

/** Like `useNowMs`, but a screen without focus is not re-rendered. */
export function useFocusedNowMs(): number {
  return useFocusedStoreValue(useRequiredContext(ClockContext, "ClockContext"), ({ minuteStartMs }) => minuteStartMs);
}

/** Returns the current date in `timeZone`, so the caller re-renders once a day. */
export function useToday(timeZone: string): CalendarDate {
  return useClockValue(({ minuteStartMs }) => getLocalDate(minuteStartMs, timeZone));
}

export function useDeviceTimeZone(): string {
  return useClockValue(({ deviceTimeZone }) => deviceTimeZone);
}
