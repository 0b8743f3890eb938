import { formatShootingOffsets } from "@/features/hunting/formatShootingWindow";
import { appendDeviceZoneLabel } from "@/features/locations/formatZoneLabel";
import type { Location, ShootingHours } from "@/features/locations/Location";
import { findLocationTideStation } from "@/features/tides/findLocationTideStation";
import { SOURCE_CREDITS } from "@/features/tides/stationTexts";
import { formatStationName, TIDE_DISCLAIMER_TEXT } from "@/features/tides/tideLabels";
import { getStationAttribution } from "@/features/tides/tideStations";
import { MINUTE_MS } from "@/utils/durations";
import { getDateInterval, getWallTimeMs, getZoneAbbreviation } from "@/utils/timeZone";

import type { SeasonRow } from "./buildSeasonRows";

export const SHOOTING_DISCLAIMER_TEXT = "The start is rounded up and the end down. Local rules decide.";

/** Returns "PDT (UTC-7)", or "UTC+5:45" for a zone whose abbreviation is its offset. */
export function formatZoneWithOffset(timestampMs: number, timeZone: string): string {
  const abbreviation = getZoneAbbreviation(timestampMs, timeZone);
  if (abbreviation.startsWith("UTC")) return abbreviation;
  const offsetMinutes = Math.round((getWallTimeMs(timestampMs, timeZone) - timestampMs) / MINUTE_MS);
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const minutesText = minutes === 0 ? "" : `:${String(minutes).padStart(2, "0")}`;
  return `${abbreviation} (UTC${offsetMinutes < 0 ? "-" : "+"}${hours}${minutesText})`;
}

/** Returns the zones of `rows` in date order: "PDT", "PDT, then PST" or "CDT (phone’s time zone)". */
export function formatZones(location: Location, rows: SeasonRow[], formatZone = getZoneAbbreviation): string {
  const { timeZone } = location;
  const zonesText = rows
    .map(({ date }) => getDateInterval(date, timeZone))
    .sort((first, second) => first.startMs - second.startMs)
    .flatMap(({ startMs, endMs }) => [formatZone(startMs, timeZone), formatZone(endMs - 1, timeZone)])
    .filter((zoneText, index, zoneTexts) => zoneText !== zoneTexts[index - 1])
    .join(", then ");
  return appendDeviceZoneLabel(zonesText, location);
}

export function formatShootingRule(shootingHours: ShootingHours): string {
  return `Shooting hours run from ${formatShootingOffsets(shootingHours)}`;
}

export function getShootingNote({ shootingHours }: Location): string | null {
  if (shootingHours === undefined) return null;
  return `${formatShootingRule(shootingHours)}. ${SHOOTING_DISCLAIMER_TEXT}`;
}

export function getTideNote(location: Location): string | null {
  const station = findLocationTideStation(location);
  if (station === null) return null;
  const sourceName = SOURCE_CREDITS[station.source].name;
  return `Tide station: ${formatStationName(station)}. Heights above ${station.datum}. Data: ${sourceName}. ${TIDE_DISCLAIMER_TEXT}`;
}

/** Returns the licence's full credit, which every file with tides carries. */
export function getTideAttribution(location: Location): string | null {
  const station = findLocationTideStation(location);
  return station && getStationAttribution(station);
}
