import {
  CIVIL_TWILIGHT_SIN_ALTITUDE,
  createAltitudeSampler,
  HORIZON_SIN_ALTITUDES,
  type AltitudeSample,
} from "./altitude";
import type { Body, Observer } from "./coordinates";
import { findCrossingMs } from "./findCrossingMs";
import { findCulminations } from "./findCulminations";

export const BODY_EVENT_KINDS = [
  "civilDawn",
  "sunrise",
  "sunTransit",
  "sunset",
  "civilDusk",
  "moonrise",
  "moonTransit",
  "moonset",
  "moonUnderfoot",
] as const;

export type BodyEventKind = (typeof BODY_EVENT_KINDS)[number];

/** `timestampMs` is a whole second. */
export type BodyEvent = { kind: BodyEventKind; timestampMs: number };

type EventDefinitions = {
  upperTransitKind: BodyEventKind;
  lowerTransitKind: BodyEventKind | null;
  thresholds: { sinAltitude: number; risingKind: BodyEventKind; settingKind: BodyEventKind }[];
};

const EVENT_DEFINITIONS: Record<Body, EventDefinitions> = {
  sun: {
    upperTransitKind: "sunTransit",
    lowerTransitKind: null,
    thresholds: [
      { sinAltitude: CIVIL_TWILIGHT_SIN_ALTITUDE, risingKind: "civilDawn", settingKind: "civilDusk" },
      { sinAltitude: HORIZON_SIN_ALTITUDES.sun, risingKind: "sunrise", settingKind: "sunset" },
    ],
  },
  moon: {
    upperTransitKind: "moonTransit",
    lowerTransitKind: "moonUnderfoot",
    thresholds: [{ sinAltitude: HORIZON_SIN_ALTITUDES.moon, risingKind: "moonrise", settingKind: "moonset" }],
  },
};

const RESOLUTION_MS = 1000;

/**
 * Returns the events of `body` from `startMs` up to but excluding `endMs`, in time order. No estimate depends on those
 * bounds, so adjacent intervals compute the same instant for an event and exactly one of them contains it.
 */
export function findBodyEvents(body: Body, observer: Observer, startMs: number, endMs: number): BodyEvent[] {
  const { upperTransitKind, lowerTransitKind, thresholds } = EVENT_DEFINITIONS[body];
  const sampleAltitude = createAltitudeSampler(body, observer);
  const events: BodyEvent[] = [];

  function addEvent(kind: BodyEventKind, exactMs: number): void {
    const timestampMs = Math.round(exactMs / RESOLUTION_MS) * RESOLUTION_MS;
    if (timestampMs >= startMs && timestampMs < endMs) events.push({ kind, timestampMs });
  }

  /** The altitude is monotonic between consecutive extrema, so it crosses each threshold at most once. */
  function addCrossings(startExtremum: AltitudeSample, endExtremum: AltitudeSample): void {
    for (const { sinAltitude, risingKind, settingKind } of thresholds) {
      const startsAbove = startExtremum.sinAltitude > sinAltitude;
      const endsAbove = endExtremum.sinAltitude > sinAltitude;
      if (startsAbove === endsAbove) continue;
      const crossingMs = findCrossingMs(sampleAltitude, sinAltitude, startExtremum, endExtremum);
      addEvent(endsAbove ? risingKind : settingKind, crossingMs);
    }
  }

  let previousExtremum: AltitudeSample | null = null;
  for (const culmination of findCulminations(body, observer, startMs - RESOLUTION_MS, endMs + RESOLUTION_MS)) {
    const transitKind = culmination.isUpper ? upperTransitKind : lowerTransitKind;
    if (transitKind !== null) addEvent(transitKind, culmination.transitMs);
    const extremum = sampleAltitude(culmination.extremumMs);
    if (previousExtremum !== null) addCrossings(previousExtremum, extremum);
    previousExtremum = extremum;
  }
  return events.sort(compareEventTimes);
}

export function compareEventTimes(first: BodyEvent, second: BodyEvent): number {
  return first.timestampMs - second.timestampMs;
}
