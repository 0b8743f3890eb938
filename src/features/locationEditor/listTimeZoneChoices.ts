import { findZoneCity, ZONE_CITIES, type ZoneCity } from "@/features/locations/zoneCities";

import { COMMON_TIME_ZONES } from "./commonTimeZones";

/** `value` is an IANA name, or `undefined` for the automatic zone. */
type TimeZoneChoice = { value: string | undefined; name: string; description?: string; keywords?: string };

const AUTOMATIC_CHOICE: TimeZoneChoice = {
  value: undefined,
  name: "Automatic",
  description: "From the coordinates, once you’re online",
};
const CITIES_BY_TIME_ZONE = new Map(ZONE_CITIES.map((city) => [city.timeZone, city]));

/** Returns "Chicago" for "America/Chicago". */
function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replace(/_/g, " ");
}

function describeCity({ timeZone, countryName, region }: ZoneCity): string {
  return [countryName, COMMON_TIME_ZONES[timeZone]?.title ?? region].filter((text) => text !== "").join(" · ");
}

export function getTimeZoneChoice(timeZone: string | undefined): TimeZoneChoice {
  if (timeZone === undefined) return AUTOMATIC_CHOICE;
  const city = CITIES_BY_TIME_ZONE.get(timeZone);
  if (city === undefined) return { value: timeZone, name: timeZone };
  // Every zone matches the generic words of a query such as "central standard time".
  const keywords = `${timeZone} ${describeCity(city)} ${COMMON_TIME_ZONES[timeZone]?.keywords ?? ""} standard daylight time`;
  return { value: timeZone, name: getCityName(timeZone), description: describeCity(city), keywords };
}

/** Returns Automatic, the chosen zone, the device's zone, the common zones, and then every other zone by city. */
export function listTimeZoneChoices(chosenTimeZone: string | undefined, deviceTimeZone: string): TimeZoneChoice[] {
  const allTimeZones = [...CITIES_BY_TIME_ZONE.keys()].sort((first, second) =>
    getCityName(first) < getCityName(second) ? -1 : 1,
  );
  const firstTimeZones = [undefined, chosenTimeZone, findZoneCity(deviceTimeZone)?.timeZone];
  return [...new Set([...firstTimeZones, ...Object.keys(COMMON_TIME_ZONES), "UTC", ...allTimeZones])].map(
    getTimeZoneChoice,
  );
}
