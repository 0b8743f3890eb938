import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import type { Location } from "@/features/locations/Location";
import { findLocationTideStation } from "@/features/tides/findLocationTideStation";
import { formatCount } from "@/utils/formatCount";
import { formatDistance, type LengthUnit } from "@/utils/formatUnits";

/** Returns true unless every location is known to be in `deviceTimeZone`. */
export function needsZoneLabels(locations: readonly Location[], deviceTimeZone: string): boolean {
  return locations.some(({ timeZone, needsTimeZoneRefresh }) => needsTimeZoneRefresh || timeZone !== deviceTimeZone);
}

/** Returns "14 mi away" or "Active place". */
export function formatRelativePosition(location: Location, activeLocation: Location, lengthUnit: LengthUnit): string {
  if (location.id === activeLocation.id) return "Active place";
  return `${formatDistance(getDistanceKm(activeLocation, location), lengthUnit)} away`;
}

/** Returns "Wants S, SW", "Wants rising or high tide", or null if `location` has no preference. */
export function formatPreferences(location: Location): string | null {
  const { preferredWinds = [], preferredTideStages = [] } = location;
  const texts: string[] = [...preferredWinds];
  if (preferredTideStages.length > 0 && findLocationTideStation(location) !== null) {
    texts.push(`${preferredTideStages.join(" or ")} tide`);
  }
  return texts.length === 0 ? null : `Wants ${texts.join(", ")}`;
}

/** Returns "Comparing 5 of 6 places", or "Comparing 6 places" if the counts are equal. */
export function formatComparedCount(comparedCount: number, totalCount: number): string {
  const totalText = formatCount(totalCount, "place");
  return comparedCount === totalCount ? `Comparing ${totalText}` : `Comparing ${comparedCount} of ${totalText}`;
}
