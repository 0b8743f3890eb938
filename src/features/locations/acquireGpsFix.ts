import { roundCoordinatesForStorage } from "@/features/coordinates/roundCoordinatesForStorage";
import type { Gps, GpsFix } from "@/services/Gps";
import type { Unsubscribe } from "@/utils/createStore";
import { SECOND_MS } from "@/utils/durations";

export type GpsErrorCode = "permissionDenied" | "servicesOff" | "timeout" | "unavailable";

export type GpsStatus =
  { state: "searching" } | { state: "fixed"; fix: GpsFix } | { state: "failed"; errorCode: GpsErrorCode };

type AcquireOptions = {
  /** Whether a missing permission is requested, which is right only in response to a tap. */
  shouldPrompt: boolean;
  onStatus(status: GpsStatus): void;
  /** Receives the cause of an `unavailable` status, and each error that the receiver reports while it searches. */
  onError(error: unknown): void;
};

export const GPS_TIMEOUT_MS = 20 * SECOND_MS;
const TARGET_ACCURACY_M = 25;
export const POOR_ACCURACY_M = 1000;

export function isPoorFix({ accuracyM }: GpsFix): boolean {
  return accuracyM !== null && accuracyM > POOR_ACCURACY_M;
}

/**
 * Reports the first fix and each more accurate one after it. The receiver stops at the target accuracy, at the timeout
 * or when the returned function is called. Time spent in the permission prompt does not count towards the timeout.
 */
export function acquireGpsFix(gps: Gps, { shouldPrompt, onStatus, onError }: AcquireOptions): Unsubscribe {
  let isStopped = false;
  let bestAccuracyM: number | undefined;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function stopReceiver(): void {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function reportFailure(errorCode: GpsErrorCode): void {
    if (isStopped) return;
    stopReceiver();
    onStatus({ state: "failed", errorCode });
  }

  function reportFix(fix: GpsFix): void {
    const accuracyM = fix.accuracyM ?? Infinity;
    if (isStopped || (bestAccuracyM !== undefined && accuracyM >= bestAccuracyM)) return;
    bestAccuracyM = accuracyM;
    if (accuracyM <= TARGET_ACCURACY_M) stopReceiver();
    onStatus({ state: "fixed", fix: { ...fix, ...roundCoordinatesForStorage(fix) } });
  }

  async function startReceiver(): Promise<void> {
    // iOS reports the permission as denied while location services are off, so they are checked first.
    if (!(await gps.hasServicesEnabled())) return reportFailure("servicesOff");
    if (isStopped) return;
    if (!(await (shouldPrompt ? gps.requestPermission() : gps.hasPermission())))
      return reportFailure("permissionDenied");
    if (isStopped) return;

    timeoutId = setTimeout(
      () => (bestAccuracyM === undefined ? reportFailure("timeout") : stopReceiver()),
      GPS_TIMEOUT_MS,
    );
    unsubscribe = await gps.watchPosition(reportFix, onError);
    if (isStopped) stopReceiver();
  }

  onStatus({ state: "searching" });
  startReceiver().catch((error: unknown) => {
    onError(error);
    reportFailure("unavailable");
  });
  return stopReceiver;
}
