import type { TripSplit } from "@/features/log/analysis/compareRates";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { HOUR_MS } from "@/utils/durations";

import { getSampleConditions } from "../../dev/fakes/weather/getSampleConditions";
import { createLocation } from "../../dev/sampleData";

/** Fewer than 7 dates, so that some windows have no forecast. */
const FORECAST_HOUR_COUNT = 6 * 24;
/** Indexed by the whole days since the fetch. The sample weather rarely rules out a half day. */
const CONDITION_OVERRIDES = [{}, { code: 95 }, {}, { windKph: 60 }];

/** It has every option that affects a best window. */
export const MARSH = createLocation({
  lat: 29.31,
  lon: -94.79,
  timeZone: "America/Chicago",
  shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 20 },
  preferredWinds: ["S", "SW", "W", "NW"],
  tideStationId: "noaa/8771450",
  preferredTideStages: ["rising", "high"],
});

export function buildSnapshot(fetchedAtMs: number): WeatherSnapshot {
  const { lat, lon, timeZone } = MARSH;
  const hourly = Array.from({ length: FORECAST_HOUR_COUNT }, (_, hourIndex) => {
    const hourMs = fetchedAtMs + hourIndex * HOUR_MS;
    const overrides = CONDITION_OVERRIDES[Math.floor(hourIndex / 24)];
    return { ...getSampleConditions(MARSH, hourMs), ...overrides, time: new Date(hourMs).toISOString() };
  });
  const current = getSampleConditions(MARSH, fetchedAtMs);
  const fetchedAt = new Date(fetchedAtMs).toISOString();
  return { lat, lon, timeZone, fetchedAt, source: "global", current, hourly, daily: [] };
}

/** The verdict goes from `lower` to `higher` as `maxInsideCount` grows. */
export function buildTrips(tripCount: number, maxInsideCount: number): TripSplit[] {
  return Array.from({ length: tripCount }, (_, index) => ({
    insideHours: (index % 7) / 3,
    outsideHours: 1 + (index % 5) / 3,
    insideCount: index % (maxInsideCount + 1),
    outsideCount: index % 11,
  }));
}
