import lookUpTimeZone from "@photostructure/tz-lookup";

import { getUtcDate } from "@/utils/calendarDate";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/utils/durations";
import { getWallTimeMs } from "@/utils/timeZone";

import type { SampleConditions, SampleOptions } from "./getSampleConditions";

type VariableReaders<Sample> = Record<string, (sample: Sample) => number | undefined>;

const CURRENT_INTERVAL_MS = 15 * MINUTE_MS;

const INSTANT_READERS: VariableReaders<SampleConditions> = {
  temperature_2m: (sample) => sample.tempC,
  weather_code: (sample) => sample.code,
  wind_speed_10m: (sample) => sample.windKph,
  wind_direction_10m: (sample) => sample.windDirDeg,
  wind_gusts_10m: (sample) => sample.gustKph,
  pressure_msl: (sample) => sample.pressureHpa,
  precipitation_probability: (sample) => sample.precipProb,
  is_day: (sample) => Number(sample.isDay),
};

const DAILY_READERS: VariableReaders<SampleConditions[]> = {
  temperature_2m_min: (samples) => Math.min(...samples.map((sample) => sample.tempC)),
  temperature_2m_max: (samples) => Math.max(...samples.map((sample) => sample.tempC)),
  weather_code: (samples) => Math.max(...samples.map((sample) => sample.code)),
  precipitation_probability_max: (samples) => Math.max(...samples.map((sample) => sample.precipProb)),
  wind_speed_10m_max: (samples) => Math.max(...samples.map((sample) => sample.windKph)),
  wind_direction_10m_dominant: (samples) => samples[12]?.windDirDeg,
};

function createSequence(start: number, step: number, length: number): number[] {
  return Array.from({ length }, (_, index) => start + index * step);
}

function formatWallTime(wallTimeMs: number): string {
  return new Date(wallTimeMs).toISOString().slice(0, 16);
}

/** Builds the `/v1/forecast` response to `query`. Like the real API, it holds only the requested variables. */
export function buildOpenMeteoBody(query: URLSearchParams, options: SampleOptions): object {
  const { nowMs, sampleConditions, nullValues } = options;
  const coordinates = { lat: Number(query.get("latitude")), lon: Number(query.get("longitude")) };
  const timeZone = query.get("timezone") === "auto" ? lookUpTimeZone(coordinates.lat, coordinates.lon) : "GMT";
  // The offset at request time applies to every row, even after a DST transition.
  const utcOffsetMs = getWallTimeMs(nowMs, timeZone) - nowMs;

  const pastDayCount = Number(query.get("past_days") ?? 0);
  const dayCount = pastDayCount + Number(query.get("forecast_days") ?? 7);
  const firstWallTimeMs = (Math.floor((nowMs + utcOffsetMs) / DAY_MS) - pastDayCount) * DAY_MS;
  const currentWallTimeMs = Math.floor((nowMs + utcOffsetMs) / CURRENT_INTERVAL_MS) * CURRENT_INTERVAL_MS;
  const hourWallTimesMs = createSequence(firstWallTimeMs, HOUR_MS, dayCount * 24);
  const dayWallTimesMs = createSequence(firstWallTimeMs, DAY_MS, dayCount);

  function sampleWallTime(wallTimeMs: number): SampleConditions {
    return sampleConditions(coordinates, wallTimeMs - utcOffsetMs);
  }

  function readVariable<Sample>(readers: VariableReaders<Sample>, name: string, sample: Sample): number | null {
    const reader = readers[name];
    if (reader === undefined) throw new RangeError(`The fake Open-Meteo API has no variable named ${name}`);
    const isNull = nullValues === "all" || (nullValues === "wind" && name.startsWith("wind_"));
    return isNull ? null : (reader(sample) ?? null);
  }

  function buildBlock(blockName: string, time: unknown, getValue: (name: string) => unknown): object {
    const names = query.get(blockName)?.split(",") ?? [];
    return { time, ...Object.fromEntries(names.map((name) => [name, getValue(name)])) };
  }

  const hours = hourWallTimesMs.map(sampleWallTime);
  const days = dayWallTimesMs.map((_, dayIndex) => hours.slice(dayIndex * 24, (dayIndex + 1) * 24));

  return {
    latitude: coordinates.lat,
    longitude: coordinates.lon,
    utc_offset_seconds: utcOffsetMs / SECOND_MS,
    timezone: timeZone,
    current: buildBlock("current", formatWallTime(currentWallTimeMs), (name) =>
      readVariable(INSTANT_READERS, name, sampleWallTime(currentWallTimeMs)),
    ),
    hourly: buildBlock("hourly", hourWallTimesMs.map(formatWallTime), (name) =>
      hours.map((hour) => readVariable(INSTANT_READERS, name, hour)),
    ),
    daily: buildBlock("daily", dayWallTimesMs.map(getUtcDate), (name) =>
      days.map((day) => readVariable(DAILY_READERS, name, day)),
    ),
  };
}
