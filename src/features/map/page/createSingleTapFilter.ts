/** Covers the double-tap timeouts of iOS and Android, plus the duration of the second touch. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;
const MAX_DOUBLE_TAP_DISTANCE_PX = 50;

type Tap = { containerPoint: { x: number; y: number } };
type SingleTapFilter<TapEvent> = { handleTap(tap: TapEvent): void; cancelTap(): void };

function getDistancePx({ containerPoint: from }: Tap, { containerPoint: to }: Tap): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Leaflet reports both taps of a double tap as clicks. This calls `onSingleTap` only for a tap that is part of none. */
export function createSingleTapFilter<TapEvent extends Tap>(
  onSingleTap: (tap: TapEvent) => void,
): SingleTapFilter<TapEvent> {
  let pendingTap: TapEvent | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancelTap(): void {
    clearTimeout(timeoutId);
    pendingTap = null;
  }

  function handleTap(tap: TapEvent): void {
    const isSecondTap = pendingTap !== null && getDistancePx(pendingTap, tap) <= MAX_DOUBLE_TAP_DISTANCE_PX;
    cancelTap();
    if (isSecondTap) return;
    pendingTap = tap;
    timeoutId = setTimeout(() => {
      pendingTap = null;
      onSingleTap(tap);
    }, DOUBLE_TAP_TIMEOUT_MS);
  }

  return { handleTap, cancelTap };
}
