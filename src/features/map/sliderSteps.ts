import { formatZoneLabel } from "@/features/locations/formatZoneLabel";
import type { Location } from "@/features/locations/Location";
import { FORECAST_DAY_COUNT } from "@/features/weather/clients/createOpenMeteoClient";
import { getConditionsAt } from "@/features/weather/forecast/getConditionsAt";
import { getWindVerdict } from "@/features/weather/forecast/preferredWinds";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { addDays, type CalendarDate } from "@/utils/calendarDate";
import { HOUR_MS } from "@/utils/durations";
import { formatRelativeDate } from "@/utils/formatDate";
import { formatHour, formatTime, type TimeFormat } from "@/utils/formatTime";
import { getDateInterval, getLocalDate, getZoneAbbreviation } from "@/utils/timeZone";

/** Consecutive steps that share `value`. Both indexes are inclusive. */
export type StepRun<Value> = { value: Value; firstIndex: number; lastIndex: number };

export type SliderScale = {
  /** Now, and then the start of each later hour of the forecast dates. */
  stepsMs: number[];
  dateRuns: StepRun<CalendarDate>[];
  goodWindRuns: StepRun<boolean>[];
};

function listStepsMs(nowMs: number, timeZone: string): number[] {
  const today = getLocalDate(nowMs, timeZone);
  const { startMs } = getDateInterval(today, timeZone);
  const { endMs } = getDateInterval(addDays(today, FORECAST_DAY_COUNT - 1), timeZone);
  const hourCount = Math.ceil((endMs - startMs) / HOUR_MS);
  const hoursMs = Array.from({ length: hourCount }, (_, index) => startMs + index * HOUR_MS);
  return [nowMs, ...hoursMs.filter((hourMs) => hourMs > nowMs)];
}

function groupIntoRuns<Value>(values: readonly Value[]): StepRun<Value>[] {
  const runs: StepRun<Value>[] = [];
  values.forEach((value, index) => {
    const lastRun = runs[runs.length - 1];
    if (lastRun !== undefined && lastRun.value === value) lastRun.lastIndex = index;
    else runs.push({ value, firstIndex: index, lastIndex: index });
  });
  return runs;
}

export function buildSliderScale(location: Location, snapshot: WeatherSnapshot | null, nowMs: number): SliderScale {
  const stepsMs = listStepsMs(nowMs, location.timeZone);
  const hasGoodWind = (stepMs: number): boolean =>
    getWindVerdict(location, getConditionsAt(snapshot, stepMs, nowMs)) === "good";
  return {
    stepsMs,
    dateRuns: groupIntoRuns(stepsMs.map((stepMs) => getLocalDate(stepMs, location.timeZone))),
    goodWindRuns: groupIntoRuns(stepsMs.map(hasGoodWind)).filter(({ value }) => value),
  };
}

/** Returns the index of the last step at or before `timestampMs`, or 0 if `timestampMs` is null or has passed. */
export function findStepIndex(stepsMs: readonly number[], timestampMs: number | null): number {
  if (timestampMs === null) return 0;
  const index = stepsMs.findLastIndex((stepMs) => stepMs <= timestampMs);
  return Math.max(index, 0);
}

/** Returns "Now, 9:02 AM", "Tomorrow, 7 AM" or "Tue, Oct 19, 7 AM". */
export function formatStep(stepMs: number, nowMs: number, timeFormat: TimeFormat): string {
  if (stepMs === nowMs) return `Now, ${formatTime(nowMs, timeFormat)}`;
  const { timeZone } = timeFormat;
  const dateText = formatRelativeDate(getLocalDate(stepMs, timeZone), getLocalDate(nowMs, timeZone));
  return `${dateText}, ${formatHour(stepMs, timeFormat)}`;
}

/** Returns the zone of a step, or null if it is the device's and no clock change lies between `nowMs` and `stepMs`. */
export function formatStepZone(
  location: Location,
  stepMs: number,
  nowMs: number,
  deviceTimeZone: string,
): string | null {
  const label = formatZoneLabel(location, stepMs);
  return location.timeZone === deviceTimeZone && label === getZoneAbbreviation(nowMs, deviceTimeZone) ? null : label;
}
