import { sortByDistance } from "@/features/coordinates/sortByDistance";
import type { Location, ShootingHours } from "@/features/locations/Location";

export const MAX_TARGET_DISTANCE_KM = 25;

function hasShootingHours({ shootingHours }: Location, expectedHours: ShootingHours): boolean {
  return (
    shootingHours?.minutesBeforeSunrise === expectedHours.minutesBeforeSunrise &&
    shootingHours.minutesAfterSunset === expectedHours.minutesAfterSunset
  );
}

/** Returns the other `locations` near `origin` that applying `shootingHours` would change, nearest first. */
export function listShootingHoursTargets(
  origin: Location,
  locations: readonly Location[],
  shootingHours: ShootingHours,
): Location[] {
  const candidates = locations.filter(
    (location) => location.id !== origin.id && !hasShootingHours(location, shootingHours),
  );
  return sortByDistance(candidates, origin, MAX_TARGET_DISTANCE_KM);
}
