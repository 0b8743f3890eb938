import { formatDuration } from "@/utils/formatDuration";

import type { Trip } from "./Trip";

/** Returns "Out now · 1 h 48 min", or "Out now" in the first minute. */
export function formatOpenTripStatus({ startMs }: Trip, nowMs: number): string {
  return nowMs > startMs ? `Out now · ${formatDuration(nowMs - startMs)}` : "Out now";
}
