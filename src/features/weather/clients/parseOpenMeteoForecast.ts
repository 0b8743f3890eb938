import * as v from "valibot";

import { measurementSchema, type WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { getUtcDate } from "@/utils/calendarDate";
import { SECOND_MS } from "@/utils/durations";

export type GlobalForecast = Pick<WeatherSnapshot, "timeZone" | "current" | "hourly" | "daily">;

const seriesSchema = v.array(measurementSchema);

const dateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => getUtcDate(Date.parse(date)) === date, "daily.time must hold calendar dates"),
);

/** The optional variables only add detail, so a forecast without them is still usable. */
const currentSchema = v.object({
  temperature_2m: measurementSchema,
  weather_code: measurementSchema,
  wind_speed_10m: measurementSchema,
  wind_direction_10m: measurementSchema,
  wind_gusts_10m: measurementSchema,
  pressure_msl: measurementSchema,
  is_day: v.optional(measurementSchema),
});

const hourlySchema = v.object({
  temperature_2m: seriesSchema,
  weather_code: seriesSchema,
  wind_speed_10m: seriesSchema,
  wind_direction_10m: seriesSchema,
  precipitation_probability: seriesSchema,
  pressure_msl: v.optional(seriesSchema),
  wind_gusts_10m: v.optional(seriesSchema),
  is_day: v.optional(seriesSchema),
});

const dailySchema = v.object({
  temperature_2m_min: seriesSchema,
  temperature_2m_max: seriesSchema,
  weather_code: seriesSchema,
  precipitation_probability_max: seriesSchema,
  wind_speed_10m_max: v.optional(seriesSchema),
  wind_direction_10m_dominant: v.optional(seriesSchema),
});

const bodySchema = v.object({
  timezone: v.string(),
  utc_offset_seconds: v.pipe(v.number(), v.integer()),
  current: currentSchema,
  hourly: v.object({ ...hourlySchema.entries, time: v.array(v.pipe(v.string(), v.isoDateTime())) }),
  daily: v.object({ ...dailySchema.entries, time: v.array(dateSchema) }),
});

/** The variable names to request for each block. */
export const FORECAST_VARIABLES = {
  current: Object.keys(currentSchema.entries),
  hourly: Object.keys(hourlySchema.entries),
  daily: Object.keys(dailySchema.entries),
};

function assertCompleteBlock(blockName: string, block: { time: string[] }): void {
  const rowCount = block.time.length;
  if (rowCount === 0) throw new RangeError(`${blockName}.time must not be empty`);
  for (const [name, series] of Object.entries(block)) {
    if (series.length !== rowCount) {
      throw new RangeError(`${blockName}.${name} must have ${rowCount} values, received ${series.length}`);
    }
  }
}

function parseFlag(value: number | null = null): boolean | null {
  return value === null ? null : value === 1;
}

/** Converts the body of a `/v1/forecast` response in metric units. Throws for an invalid body. */
export function parseOpenMeteoForecast(body: unknown): GlobalForecast {
  const { timezone, utc_offset_seconds, current, hourly, daily } = v.parse(bodySchema, body, { abortEarly: true });
  assertCompleteBlock("hourly", hourly);
  assertCompleteBlock("daily", daily);
  return {
    timeZone: timezone,
    current: {
      tempC: current.temperature_2m,
      code: current.weather_code,
      windKph: current.wind_speed_10m,
      windDirDeg: current.wind_direction_10m,
      gustKph: current.wind_gusts_10m,
      pressureHpa: current.pressure_msl,
      isDay: parseFlag(current.is_day),
    },
    hourly: hourly.time.map((wallTime, index) => ({
      // One offset applies to the whole response, even across a DST transition of `timezone`.
      time: new Date(Date.parse(`${wallTime}:00Z`) - utc_offset_seconds * SECOND_MS).toISOString(),
      tempC: hourly.temperature_2m[index] ?? null,
      code: hourly.weather_code[index] ?? null,
      windKph: hourly.wind_speed_10m[index] ?? null,
      windDirDeg: hourly.wind_direction_10m[index] ?? null,
      gustKph: hourly.wind_gusts_10m?.[index] ?? null,
      pressureHpa: hourly.pressure_msl?.[index] ?? null,
      precipProb: hourly.precipitation_probability[index] ?? null,
      isDay: parseFlag(hourly.is_day?.[index]),
    })),
    daily: daily.time.map((date, index) => ({
      date,
      minC: daily.temperature_2m_min[index] ?? null,
      maxC: daily.temperature_2m_max[index] ?? null,
      code: daily.weather_code[index] ?? null,
      precipProb: daily.precipitation_probability_max[index] ?? null,
      windKph: daily.wind_speed_10m_max?.[index] ?? null,
      windDirDeg: daily.wind_direction_10m_dominant?.[index] ?? null,
    })),
  };
}
