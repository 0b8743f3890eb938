import { createStore, type ReadableStore, type Unsubscribe } from "@/utils/createStore";
import { floorToMinute, SECOND_MS } from "@/utils/durations";

import type { Services } from "./Services";

export type ClockState = { minuteStartMs: number; deviceTimeZone: string };

export type ClockStore = ReadableStore<ClockState> & {
  /** Publishes the time and the device's zone on each new minute and on resume. */
  startUpdates(): Unsubscribe;
};

export function createClockStore(services: Pick<Services, "clock" | "localization" | "lifecycle">): ClockStore {
  const { clock, localization, lifecycle } = services;
  const { getState, setState, subscribe } = createStore(readClockState());

  function readClockState(): ClockState {
    return { minuteStartMs: floorToMinute(clock.getNowMs()), deviceTimeZone: localization.getTimeZone() };
  }

  function startUpdates(): Unsubscribe {
    const timer = setInterval(() => {
      if (floorToMinute(clock.getNowMs()) !== getState().minuteStartMs) setState(readClockState());
    }, SECOND_MS);
    const unsubscribeFromResume = lifecycle.subscribeToResume(() => setState(readClockState()));
    return () => {
      clearInterval(timer);
      unsubscribeFromResume();
    };
  }

  return { getState, subscribe, startUpdates };
}
