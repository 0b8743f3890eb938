import { useCallback, useEffect, useMemo, useRef, useState } from "react";

import { acquireGpsFix, type GpsStatus } from "@/features/locations/acquireGpsFix";
import type { GpsFix } from "@/services/Gps";
import { useServices } from "@/services/ServicesContext";
import type { Unsubscribe } from "@/utils/createStore";

import { useResumeEffect } from "./useResumeEffect";

export type GpsAcquisition = {
  /** Null before the first acquisition. */
  status: GpsStatus | null;
  /** Starts an acquisition that can prompt for the permission. */
  requestFix(): void;
  /** Starts an acquisition that never prompts. */
  refreshFix(): void;
};

/**
 * Runs one acquisition at a time, and stops it on unmount. A failed one is repeated on resume, because the user may
 * have changed the system settings. `onFix` must be memoized.
 */
export function useGpsAcquisition(onFix: (fix: GpsFix) => void): GpsAcquisition {
  const { gps, reportError } = useServices();
  const [status, setStatus] = useState<GpsStatus | null>(null);
  const stopRef = useRef<Unsubscribe>(null);

  const startAcquisition = useCallback(
    (shouldPrompt: boolean) => {
      stopRef.current?.();
      stopRef.current = acquireGpsFix(gps, {
        shouldPrompt,
        onError: reportError,
        onStatus(nextStatus) {
          setStatus(nextStatus);
          if (nextStatus.state === "fixed") onFix(nextStatus.fix);
        },
      });
    },
    [gps, onFix, reportError],
  );
  const requestFix = useCallback(() => startAcquisition(true), [startAcquisition]);
  const refreshFix = useCallback(() => startAcquisition(false), [startAcquisition]);

  useResumeEffect(() => {
    if (status?.state === "failed") refreshFix();
  });
  useEffect(() => () => stopRef.current?.(), []);

  return useMemo(() => ({ status, requestFix, refreshFix }), [status, requestFix, refreshFix]);
}
