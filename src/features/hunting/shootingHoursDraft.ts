import type { ShootingHours } from "@/features/locations/Location";

import { parseOffsetMinutes } from "./parseOffsetMinutes";

export type ShootingHoursDraft = { isEnabled: boolean; beforeSunriseText: string; afterSunsetText: string };

const DEFAULT_MINUTES_BEFORE_SUNRISE = 30;

export function createShootingHoursDraft(shootingHours: ShootingHours | undefined): ShootingHoursDraft {
  return {
    isEnabled: shootingHours !== undefined,
    beforeSunriseText: String(shootingHours?.minutesBeforeSunrise ?? DEFAULT_MINUTES_BEFORE_SUNRISE),
    // The narrower preset is the default, so that an unreviewed window never runs past sunset.
    afterSunsetText: String(shootingHours?.minutesAfterSunset ?? 0),
  };
}

export function parseShootingHoursDraft(
  draft: ShootingHoursDraft,
): { ok: true; shootingHours?: ShootingHours } | { ok: false } {
  if (!draft.isEnabled) return { ok: true };
  const minutesBeforeSunrise = parseOffsetMinutes(draft.beforeSunriseText);
  const minutesAfterSunset = parseOffsetMinutes(draft.afterSunsetText);
  if (minutesBeforeSunrise === null || minutesAfterSunset === null) return { ok: false };
  return { ok: true, shootingHours: { minutesBeforeSunrise, minutesAfterSunset } };
}
