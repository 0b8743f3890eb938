import * as v from "valibot";

import type { UsWindRow } from "@/features/weather/WeatherSnapshot";

const pointSchema = v.object({ properties: v.object({ forecast: v.nullable(v.string()) }) });

const utcTimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((timestamp) => new Date(timestamp).toISOString()),
);

const periodSchema = v.object({
  startTime: utcTimestampSchema,
  endTime: utcTimestampSchema,
  windSpeed: v.nullish(v.string()),
  windDirection: v.nullish(v.string()),
});

const forecastSchema = v.object({ properties: v.object({ periods: v.array(periodSchema) }) });

/** Returns the half-day forecast link of a `/points` body, or null if the point has none. Throws for an invalid body. */
export function parseNwsForecastUrl(body: unknown): string | null {
  return v.parse(pointSchema, body).properties.forecast;
}

/** Returns one row for each period of a forecast body. Empty text becomes null. Throws for an invalid body. */
export function parseNwsWindRows(body: unknown): UsWindRow[] {
  return v.parse(forecastSchema, body).properties.periods.map((period) => ({
    time: period.startTime,
    endTime: period.endTime,
    speedText: period.windSpeed || null,
    dirText: period.windDirection || null,
  }));
}
