import type { GpsFix } from "@/services/Gps";
import type { Services } from "@/services/Services";
import { createStore, type ReadableStore, type Unsubscribe } from "@/utils/createStore";

import { acquireGpsFix, type GpsStatus } from "./acquireGpsFix";

/** Runs one acquisition at a time. Its state is null before the first one. */
export type GpsAcquisition = ReadableStore<GpsStatus | null> & {
  /** Starts an acquisition that can prompt for the permission. */
  requestFix(): void;
  /** Starts an acquisition that never prompts. */
  refreshFix(): void;
  /** Stops the receiver and discards the status. */
  stopAcquisition(): void;
  subscribeToFixes(listener: (fix: GpsFix) => void): Unsubscribe;
};

export function createGpsAcquisition({ gps, reportError }: Pick<Services, "gps" | "reportError">): GpsAcquisition {
  const { getState, setState, subscribe } = createStore<GpsStatus | null>(null);
  let stopReceiver: Unsubscribe | undefined;

  function startAcquisition(shouldPrompt: boolean): void {
    stopReceiver?.();
    stopReceiver = acquireGpsFix(gps, { shouldPrompt, onStatus: setState, onError: reportError });
  }

  return {
    getState,
    subscribe,
    requestFix: () => startAcquisition(true),
    refreshFix: () => startAcquisition(false),
    stopAcquisition() {
      stopReceiver?.();
      setState(null);
    },
    subscribeToFixes: (listener) =>
      subscribe(() => {
        const status = getState();
        if (status?.state === "fixed") listener(status.fix);
      }),
  };
}
