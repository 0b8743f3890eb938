import type { Location } from "@/features/locations/Location";
import { copyLocation } from "@/features/log/copyLocation";
import type { Entry, EntryWeather, Trip } from "@/features/log/Trip";
import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { getPeriodInterval, listPeriods } from "@/features/solunar/periods";
import { addDays, type CalendarDate } from "@/utils/calendarDate";
import { HOUR_MS, MINUTE_MS } from "@/utils/durations";
import { containsInstant, type TimeInterval } from "@/utils/timeInterval";
import { getInstantAtLocalHour } from "@/utils/timeZone";

import { createRandom, type Random } from "./createRandom";
import { createLocation } from "./sampleData";

const STEP_MS = 5 * MINUTE_MS;
const AVERAGE_ENTRIES_PER_HOUR = 0.55;
/** The sample has a real effect, so that a preview shows a verdict. */
const PERIOD_RATE_RATIO = 2.4;
const SPECIES = ["Redfish", "Redfish", "Speckled trout", "Speckled trout", "Flounder", "Sheepshead", "Black drum"];
const START_HOURS = [5.5, 6, 6.5, 6.75, 7, 9, 15, 16];
const DURATIONS_HOURS = [2.5, 3, 3.25, 3.75, 4, 4.5, 5];
const TRIP_NOTES = ["", "", "", "Muddy water after the front.", "Bait everywhere along the rocks."];
const ENTRY_NOTES = ["", "", "", "Live shrimp under a cork", "Released"];

const GALVESTON_FIELDS = { timeZone: "America/Chicago", isUS: true };

export const JETTY = createLocation({
  ...GALVESTON_FIELDS,
  id: "jetty",
  name: "Galveston jetty",
  lat: 29.33,
  lon: -94.72,
  tideStationId: "noaa/8771450",
});

export const SAMPLE_TRIP_LOCATIONS: Location[] = [
  JETTY,
  createLocation({ ...GALVESTON_FIELDS, id: "pass", name: "San Luis Pass", lat: 29.08, lon: -95.12 }),
  createLocation({ ...GALVESTON_FIELDS, id: "bay", name: "Christmas Bay", lat: 29.04, lon: -95.19 }),
];

function createWeather(timeMs: number, random: Random): EntryWeather {
  return {
    timeMs,
    tempC: random.pickItem([19, 22, 24, 27]),
    code: random.pickItem([0, 1, 2, 3]),
    windKph: random.pickItem([6, 11, 18, 24]),
    windDirDeg: random.pickItem([20, 110, 140, 180]),
    pressureHpa: random.pickItem([1011, 1015, 1019]),
  };
}

function createEntries({ startMs, endMs }: TimeInterval, periods: TimeInterval[], random: Random): Entry[] {
  const weather = createWeather(startMs, random);
  const entriesPerHour = 2 * AVERAGE_ENTRIES_PER_HOUR * random.getFraction();
  const entries: Entry[] = [];
  for (let timeMs = startMs + 2 * MINUTE_MS; timeMs < endMs; timeMs += STEP_MS) {
    const rateRatio = periods.some((period) => containsInstant(period, timeMs)) ? PERIOD_RATE_RATIO : 1;
    if (random.getFraction() >= (rateRatio * entriesPerHour * STEP_MS) / HOUR_MS) continue;
    entries.push({
      id: `entry-${timeMs}`,
      timeMs,
      species: random.pickItem(SPECIES),
      count: random.pickItem([1, 1, 1, 1, 2]),
      note: random.pickItem(ENTRY_NOTES),
      weather: { ...weather, timeMs },
    });
  }
  return entries;
}

function createTrip(date: CalendarDate, random: Random): Trip {
  const location = copyLocation(random.pickItem(SAMPLE_TRIP_LOCATIONS));
  const startMs = getInstantAtLocalHour(date, random.pickItem(START_HOURS), location.timeZone);
  const endMs = startMs + random.pickItem(DURATIONS_HOURS) * HOUR_MS;
  const periods = listPeriods(computeSolunarDay(location, date)).map(getPeriodInterval);
  const entries = createEntries({ startMs, endMs }, periods, random);
  const updatedAt = new Date(endMs).toISOString();
  return { id: `trip-${date}`, location, startMs, endMs, note: random.pickItem(TRIP_NOTES), entries, updatedAt };
}

/** Returns finished fishing trips at `SAMPLE_TRIP_LOCATIONS` on dates before `today`, newest first. */
export function createSampleTrips(tripCount: number, today: CalendarDate = "2027-10-17", seed = 1): Trip[] {
  const random = createRandom(seed);
  let date = today;
  return Array.from({ length: tripCount }, () => {
    date = addDays(date, -random.pickItem([1, 2, 6, 7]));
    return createTrip(date, random);
  });
}
