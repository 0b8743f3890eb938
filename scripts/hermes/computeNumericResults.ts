import { getHorizontalPosition } from "@/features/astronomy/getHorizontalPosition";
import { findPrincipalPhases } from "@/features/astronomy/moonPhases";
import { computeShootingWindow } from "@/features/hunting/shootingWindow";
import { compareRates } from "@/features/log/analysis/compareRates";
import { findBestDays } from "@/features/planning/findBestDays";
import { findBestWindows } from "@/features/planning/windows/findBestWindows";
import { computeSolunarDays } from "@/features/solunar/computeSolunarDays";
import { predictTideExtremes } from "@/features/tides/predictTideExtremes";
import { addDays, getUtcMidnightMs, MIN_DATE } from "@/utils/calendarDate";
import { DAY_MS } from "@/utils/durations";

import { buildSnapshot, buildTrips, MARSH } from "./numericInputs";
import { APIA, createLocation, FAIRBANKS, MIRANDA, RIVER, TROMSO } from "../../dev/sampleData";

const LOCATIONS = [RIVER, TROMSO, FAIRBANKS, APIA, MIRANDA, createLocation({ lat: -89.5, lon: 0, timeZone: "UTC" })];
/** From 1900 to 2099, through every season and moon phase. */
const DATES = Array.from({ length: 150 }, (_, index) => addDays(MIN_DATE, 1 + 489 * index));
const TIMES_MS = DATES.map(getUtcMidnightMs);
const YEAR_QUERY = { startDate: "2027-01-01", endDate: "2027-12-31", weekendsOnly: false, maxResultCount: 20 };
const SHOOTING_HOURS = { minutesBeforeSunrise: 30, minutesAfterSunset: 20 };
/** Semidiurnal, mixed, diurnal, subordinate and estimated stations. */
const STATION_IDS = ["noaa/9452210", "noaa/8771450", "noaa/8729840", "noaa/TEC4271", "ticon/bluff-072-nzl-uhslc_fd"];

/** Runs the app's numeric code on fixed inputs. Each result is keyed by the name of its function. */
export async function computeNumericResults(): Promise<Record<string, unknown>> {
  return {
    computeSolunarDay: LOCATIONS.map((location) => computeSolunarDays(location, DATES)),
    getHorizontalPosition: TIMES_MS.map((timeMs) => [
      getHorizontalPosition("sun", timeMs, RIVER),
      getHorizontalPosition("moon", timeMs, RIVER),
    ]),
    findPrincipalPhases: TIMES_MS.map((timeMs) => findPrincipalPhases(timeMs, timeMs + 30 * DAY_MS)),
    computeShootingWindow: DATES.map((date) => computeShootingWindow(TROMSO, date, SHOOTING_HOURS)),
    findBestDays: await Promise.all(LOCATIONS.map((location) => findBestDays(location, YEAR_QUERY))),
    predictTideExtremes: STATION_IDS.map((stationId) =>
      TIMES_MS.map((startMs) => predictTideExtremes(stationId, { startMs, endMs: startMs + 3 * DAY_MS })),
    ),
    findBestWindows: TIMES_MS.slice(90, 120).map((nowMs) =>
      [MARSH, TROMSO].map((location) =>
        findBestWindows(location, { snapshot: buildSnapshot(nowMs), nowMs, maxWindKph: 25 }),
      ),
    ),
    compareRates: [5, 40, 5000].map((tripCount) =>
      [1, 6, 20].map((maxInsideCount) => compareRates(buildTrips(tripCount, maxInsideCount))),
    ),
  };
}
