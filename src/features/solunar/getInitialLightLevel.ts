import {
  CIVIL_TWILIGHT_SIN_ALTITUDE,
  createAltitudeSampler,
  HORIZON_SIN_ALTITUDES,
} from "@/features/astronomy/altitude";
import type { Observer } from "@/features/astronomy/coordinates";
import type { BodyEvent } from "@/features/astronomy/findBodyEvents";

import type { LightLevel } from "./SolunarDay";

/**
 * Returns the light level that the first of a date's `sunEvents` ends, so the two agree even for an event at midnight.
 * On a date when the level never changes, returns the level at `noonMs`.
 */
export function getInitialLightLevel(sunEvents: BodyEvent[], observer: Observer, noonMs: number): LightLevel {
  for (const { kind } of sunEvents) {
    if (kind === "civilDawn") return "night";
    if (kind === "sunrise" || kind === "civilDusk") return "twilight";
    if (kind === "sunset") return "day";
  }
  const { sinAltitude } = createAltitudeSampler("sun", observer)(noonMs);
  if (sinAltitude > HORIZON_SIN_ALTITUDES.sun) return "day";
  return sinAltitude > CIVIL_TWILIGHT_SIN_ALTITUDE ? "twilight" : "night";
}
