import { findBodyEvents } from "@/features/astronomy/findBodyEvents";
import { DAY_MS } from "@/utils/durations";

import type { SolunarEventKind, SolunarLocation } from "./SolunarDay";

/** Exceeds the 27.3 days between moonrises at a pole. */
const SEARCH_DAY_COUNT = 31;

/** Returns the timestamp of the first event of `kind` after `afterMs`, or `null` if there is none within 31 days. */
export function findNextEvent(location: SolunarLocation, kind: SolunarEventKind, afterMs: number): number | null {
  const body = kind.startsWith("moon") ? "moon" : "sun";
  for (let dayOffset = 0; dayOffset < SEARCH_DAY_COUNT; dayOffset += 1) {
    const startMs = afterMs + dayOffset * DAY_MS;
    const events = findBodyEvents(body, location, startMs, startMs + DAY_MS);
    const nextEvent = events.find((event) => event.kind === kind && event.timestampMs > afterMs);
    if (nextEvent !== undefined) return nextEvent.timestampMs;
  }
  return null;
}
