// Calendar apps match a repeated import by its UIDs, so their formats must not change between releases.

import { EPHEMERIDES } from "@/features/astronomy/ephemeris";
import { CURRENT_LOCATION_ID, type Location } from "@/features/locations/Location";
import type { Period } from "@/features/solunar/SolunarDay";
import type { TideExtremeKind } from "@/features/tides/TideExtreme";
import type { CalendarDate } from "@/utils/calendarDate";

/** The moon's typical local hour angle at each trigger. */
const NOMINAL_HOUR_ANGLES_TURNS: Record<Period["trigger"], number> = {
  rise: -0.25,
  transit: 0,
  set: 0.25,
  underfoot: 0.5,
};

/**
 * Returns the count of whole turns of the moon's local hour angle, which the ephemeris does not wrap. A rounded
 * timestamp or a date would change when a peak moves across a boundary; this value's boundaries lie between events.
 */
function getLunarDayIndex({ peak, trigger }: Period, lon: number): number {
  const { greenwichHourAngleRad } = EPHEMERIDES.moon(Date.parse(peak));
  const hourAngleTurns = greenwichHourAngleRad / (2 * Math.PI) + lon / 360;
  return Math.round(hourAngleTurns - NOMINAL_HOUR_ANGLES_TURNS[trigger]);
}

function buildUid(location: Location, eventKey: string): string {
  // `CURRENT_LOCATION_ID` is identical on every installation; `createdAt` separates the files of two senders.
  const locationKey =
    location.id === CURRENT_LOCATION_ID ? `${location.id}-${Date.parse(location.createdAt)}` : location.id;
  return `${eventKey}-${locationKey}@moonwake`;
}

export function buildPeriodUid(location: Location, period: Period): string {
  return buildUid(location, `${period.trigger}-${getLunarDayIndex(period, location.lon)}`);
}

export function buildShootingUid(location: Location, date: CalendarDate): string {
  return buildUid(location, `shooting-${date}`);
}

/** `index` counts the extremes of `kind` on `date`. */
export function buildTideUid(location: Location, date: CalendarDate, kind: TideExtremeKind, index: number): string {
  return buildUid(location, `${kind}-${date}-${index}`);
}
