import { getZoneAbbreviation } from "@/utils/timeZone";

import type { Location } from "./Location";

type ResolvedZone = Pick<Location, "timeZone" | "needsTimeZoneRefresh">;

/** Labels `zonedText` if the device's zone substitutes for the unknown zone of a location. */
export function appendDeviceZoneLabel(zonedText: string, { needsTimeZoneRefresh }: ResolvedZone): string {
  return needsTimeZoneRefresh ? `${zonedText} (phone’s time zone)` : zonedText;
}

/** Returns "PDT" or "CDT (phone’s time zone)". */
export function formatZoneLabel(location: ResolvedZone, timestampMs: number): string {
  return appendDeviceZoneLabel(getZoneAbbreviation(timestampMs, location.timeZone), location);
}
