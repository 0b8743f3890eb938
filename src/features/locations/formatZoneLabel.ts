import { getZoneAbbreviation } from "@/utils/timeZone";

import type { Location } from "./Location";

/** Returns "PDT", or "CDT (phone’s time zone)" while the zone of the resolved location is unknown. */
export function formatZoneLabel({ timeZone, needsTimeZoneRefresh }: Location, timestampMs: number): string {
  const abbreviation = getZoneAbbreviation(timestampMs, timeZone);
  return needsTimeZoneRefresh ? `${abbreviation} (phone’s time zone)` : abbreviation;
}
