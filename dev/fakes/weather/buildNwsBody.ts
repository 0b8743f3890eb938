import lookUpTimeZone from "@photostructure/tz-lookup";
import moment from "moment-timezone";

import type { Coordinates } from "@/features/coordinates/Coordinates";
import { getCompassPoint } from "@/utils/compass";

import type { SampleOptions } from "./getSampleConditions";

const GRID_CELLS_PER_DEG = 40;
const PERIOD_COUNT = 14;
const KPH_PER_MPH = 1.609344;

function buildPointBody({ lat, lon }: Coordinates): object | null {
  const timeZone = lookUpTimeZone(lat, lon);
  if (!moment.tz.zonesForCountry("US").includes(timeZone)) return null;
  const gridX = Math.round((lon + 180) * GRID_CELLS_PER_DEG);
  const gridY = Math.round((lat + 90) * GRID_CELLS_PER_DEG);
  const forecast = `https://api.weather.gov/gridpoints/DEV/${gridX},${gridY}/forecast`;
  return {
    type: "Feature",
    properties: { type: "land", gridId: "DEV", gridX, gridY, forecast, forecastHourly: `${forecast}/hourly`, timeZone },
  };
}

/** Periods end at 06:00 and 18:00 local time. */
function getPeriodEnd(start: moment.Moment): moment.Moment {
  if (start.hour() < 6) return start.clone().hour(6);
  return start.hour() < 18 ? start.clone().hour(18) : start.clone().add(1, "day").hour(6);
}

function getPeriodName(start: moment.Moment, now: moment.Moment): string {
  if (start.hour() < 6) return "Overnight";
  if (start.isSame(now, "day")) return start.hour() < 18 ? "Today" : "Tonight";
  return start.format(start.hour() < 18 ? "dddd" : "dddd [Night]");
}

function buildForecastBody(coordinates: Coordinates, { nowMs, sampleConditions, nullValues }: SampleOptions): object {
  const now = moment.tz(nowMs, lookUpTimeZone(coordinates.lat, coordinates.lon));
  const periods = [];
  let start = now.clone().startOf("hour");
  for (let number = 1; number <= PERIOD_COUNT; number++) {
    const end = getPeriodEnd(start);
    const startSample = sampleConditions(coordinates, start.valueOf());
    const endSample = sampleConditions(coordinates, end.valueOf());
    const minMph = Math.round(Math.min(startSample.windKph, endSample.windKph) / KPH_PER_MPH);
    const maxMph = Math.round(Math.max(startSample.windKph, endSample.windKph) / KPH_PER_MPH);
    const windSpeed = minMph === maxMph ? `${maxMph} mph` : `${minMph} to ${maxMph} mph`;
    const windDirection = maxMph === 0 ? "" : getCompassPoint(startSample.windDirDeg);
    periods.push({
      number,
      name: getPeriodName(start, now),
      startTime: start.format(),
      endTime: end.format(),
      isDaytime: end.hour() === 18,
      windSpeed: nullValues === "none" ? windSpeed : null,
      windDirection: nullValues === "none" ? windDirection : null,
    });
    start = end;
  }
  return { type: "Feature", properties: { units: "us", generatedAt: now.format(), periods } };
}

/** Builds the api.weather.gov response for `pathname`, or returns null where the real API responds with 404. */
export function buildNwsBody(pathname: string, options: SampleOptions): object | null {
  const pointMatch = /^\/points\/(-?[\d.]+),(-?[\d.]+)$/.exec(pathname);
  if (pointMatch !== null) return buildPointBody({ lat: Number(pointMatch[1]), lon: Number(pointMatch[2]) });

  const gridMatch = /^\/gridpoints\/DEV\/(\d+),(\d+)\/forecast$/.exec(pathname);
  if (gridMatch === null) return null;
  const lon = Number(gridMatch[1]) / GRID_CELLS_PER_DEG - 180;
  const lat = Number(gridMatch[2]) / GRID_CELLS_PER_DEG - 90;
  return buildForecastBody({ lat, lon }, options);
}
