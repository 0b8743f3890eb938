import type { BodyEvent, BodyEventKind } from "@/features/astronomy/findBodyEvents";
import { MINUTE_MS } from "@/utils/durations";
import { areOverlapping, type TimeInterval } from "@/utils/timeInterval";

import type { Period } from "./SolunarDay";

/** A `Period` with timestamps in place of ISO strings. */
export type PeriodInterval = TimeInterval & Pick<Period, "kind" | "trigger"> & { peakMs: number };

export const HALF_DURATIONS_MS: Record<Period["kind"], number> = { major: 60 * MINUTE_MS, minor: 30 * MINUTE_MS };

const PERIOD_DEFINITIONS: Partial<Record<BodyEventKind, Pick<Period, "kind" | "trigger">>> = {
  moonTransit: { kind: "major", trigger: "transit" },
  moonUnderfoot: { kind: "major", trigger: "underfoot" },
  moonrise: { kind: "minor", trigger: "rise" },
  moonset: { kind: "minor", trigger: "set" },
};

/** Returns the periods centred on `moonEvents` that overlap `dateInterval`, unclipped. */
export function createPeriodIntervals(moonEvents: BodyEvent[], dateInterval: TimeInterval): PeriodInterval[] {
  const periods: PeriodInterval[] = [];
  for (const event of moonEvents) {
    const definition = PERIOD_DEFINITIONS[event.kind];
    if (definition === undefined) continue;
    const { kind, trigger } = definition;
    const peakMs = event.timestampMs;
    const halfDurationMs = HALF_DURATIONS_MS[kind];
    const period = { kind, trigger, peakMs, startMs: peakMs - halfDurationMs, endMs: peakMs + halfDurationMs };
    if (areOverlapping(period, dateInterval)) periods.push(period);
  }
  return periods;
}
