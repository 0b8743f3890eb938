import zoneMetadata from "moment-timezone/data/meta/latest.json";
import packedZones from "moment-timezone/data/packed/latest.json";

import type { Coordinates } from "@/features/coordinates/Coordinates";

/** The city that names an IANA zone. moment-timezone's coordinates for it can be up to 2 degrees off. */
export type ZoneCity = Coordinates & {
  timeZone: string;
  countryName: string;
  /** The part of the country that the zone covers, such as "Central (most areas)". Empty for the whole country. */
  region: string;
};

const COUNTRIES_BY_CODE: Record<string, { name: string }> = zoneMetadata.countries;

export const ZONE_CITIES: readonly ZoneCity[] = Object.values(zoneMetadata.zones).map((zone) => {
  const [countryCode = ""] = zone.countries;
  const countryName = COUNTRIES_BY_CODE[countryCode]?.name ?? countryCode;
  return { timeZone: zone.name, lat: zone.lat, lon: zone.long, countryName, region: zone.comments };
});

/** Accepts former names such as "Asia/Calcutta", which devices still report. Returns `null` for a zone such as "UTC". */
export function findZoneCity(timeZone: string): ZoneCity | null {
  const findByName = (name?: string): ZoneCity | undefined => ZONE_CITIES.find((city) => city.timeZone === name);
  // A link has the form "Asia/Kolkata|Asia/Calcutta".
  const linkedTimeZone = packedZones.links.find((link) => link.endsWith(`|${timeZone}`))?.split("|")[0];
  return findByName(timeZone) ?? findByName(linkedTimeZone) ?? null;
}
