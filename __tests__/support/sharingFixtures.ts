import { parse } from "csv-parse/sync";
import ICAL from "ical.js";

import { createSharedContent } from "@dev/createSharedContent";
import { RIVER } from "@dev/sampleData";
import { JUNEAU } from "@dev/sampleTideLocations";

export const SHOOTING_HOURS = { minutesBeforeSunrise: 30, minutesAfterSunset: 30 };
export const BLIND = { ...RIVER, shootingHours: SHOOTING_HOURS };
/** Has every optional column. */
export const TIDAL_BLIND = { ...JUNEAU, shootingHours: SHOOTING_HOURS };
export const LEAP_YEAR = { startDate: "2028-01-01", endDate: "2028-12-31" };
export const MARKUP_NAME = "=SUM(A1) <b>";

/** Returns the `SharedContent` of `range`, or of `date` alone. */
export async function createContent({ location = RIVER, date = "2027-10-17", range, ...fields } = {}) {
  return { ...(await createSharedContent(location, range ?? { startDate: date, endDate: date })), ...fields };
}

/** Parses with ical.js, which has no code in common with the library that writes the file. */
export function parseIcsEvents(icsText) {
  // Without `exceptions`, each event scans the whole calendar for its recurrence exceptions.
  const createEvent = (component) => new ICAL.Event(component, { exceptions: [] });
  return new ICAL.Component(ICAL.parse(icsText)).getAllSubcomponents("vevent").map(createEvent);
}

/** Parses with csv-parse, which has no code in common with the library that writes the file. */
export function parseCsvRecords(csvText) {
  return parse(csvText, { bom: true, columns: true });
}
