import type { TimeInterval } from "@/utils/timeInterval";

import type { LightLevel, SolunarDay, SolunarEventKind } from "./SolunarDay";

export type LightSpan = TimeInterval & { level: LightLevel };

const LEVELS_AFTER_EVENT: Partial<Record<SolunarEventKind, LightLevel>> = {
  civilDawn: "twilight",
  sunrise: "day",
  sunset: "twilight",
  civilDusk: "night",
};

/** Partitions `dateInterval` into consecutive spans of night, twilight and day. */
export function getLightSpans(day: SolunarDay, dateInterval: TimeInterval): LightSpan[] {
  const spans: LightSpan[] = [];
  let level = day.initialLightLevel;
  let startMs = dateInterval.startMs;
  for (const { kind, time } of day.events) {
    const nextLevel = LEVELS_AFTER_EVENT[kind];
    if (nextLevel === undefined) continue;
    const eventMs = Date.parse(time);
    spans.push({ level, startMs, endMs: eventMs });
    level = nextLevel;
    startMs = eventMs;
  }
  return [...spans, { level, startMs, endMs: dateInterval.endMs }];
}
