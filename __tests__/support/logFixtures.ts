import moment from "moment-timezone";

import { copyLocation } from "@/features/log/copyLocation";
import { RIVER } from "@dev/sampleData";

// On the default date at RIVER: first light 06:58, sunrise 07:28, a minor 08:27-09:27, a major 12:49-14:49, 3 stars.
const DEFAULT_DATE = "2027-10-16";

/** Returns the instant of "06:30" on the default date, or of "2027-10-15 06:30". */
export function parseLocalTime(text, { timeZone } = RIVER) {
  return moment.tz(text.includes(" ") ? text : `${DEFAULT_DATE} ${text}`, timeZone).valueOf();
}

/** `start`, `end` and each entry's `time` are texts for `parseLocalTime`. A null `end` gives an open trip. */
export function createTrip({ location = RIVER, start = "06:30", end = "11:00", entries = [], ...fields } = {}) {
  return {
    id: "trip",
    location: copyLocation(location),
    startMs: parseLocalTime(start, location),
    endMs: end && parseLocalTime(end, location),
    note: "",
    entries: entries.map(({ time = start, ...entryFields }, index) => ({
      id: `entry-${index}`,
      timeMs: parseLocalTime(time, location),
      species: "Steelhead",
      count: 1,
      note: "",
      weather: null,
      ...entryFields,
    })),
    updatedAt: "2027-10-16T18:00:00.000Z",
    ...fields,
  };
}

export function createTrips(tripCount, fields) {
  const trip = createTrip(fields);
  return Array.from({ length: tripCount }, (_, index) => ({ ...trip, id: `trip-${index}` }));
}

export function createWeather(time) {
  return { timeMs: parseLocalTime(time), tempC: -20, code: 0, windKph: 16, windDirDeg: 315, pressureHpa: 1016 };
}
