import { RAD_PER_DEG } from "@/features/astronomy/angles";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import { DAY_MS, HOUR_MS } from "@/utils/durations";

export type SampleConditions = {
  tempC: number;
  code: number;
  windKph: number;
  windDirDeg: number;
  gustKph: number;
  pressureHpa: number;
  precipProb: number;
  isDay: boolean;
};

export type SampleOptions = {
  nowMs: number;
  sampleConditions(coordinates: Coordinates, timestampMs: number): SampleConditions;
  nullValues: "none" | "wind" | "all";
};

const YEAR_MS = 365.2422 * DAY_MS;
const MARCH_EQUINOX_MS = Date.UTC(2000, 2, 20, 7, 35);
const PRESSURE_CYCLE_MS = 110 * HOUR_MS;

function getSineWave(timeMs: number, cycleMs: number): number {
  return Math.sin((2 * Math.PI * timeMs) / cycleMs);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns a WMO weather code. `cloudiness` runs from 0 (clear) to 1 (steady precipitation). */
function getWeatherCode(cloudiness: number, tempC: number): number {
  if (cloudiness < 0.2) return 0;
  if (cloudiness < 0.35) return 1;
  if (cloudiness < 0.55) return 2;
  if (cloudiness < 0.72) return 3;
  if (cloudiness < 0.88) return tempC > 0 ? 61 : 71;
  return tempC > 0 ? 63 : 73;
}

/** Returns deterministic weather: a seasonal and daily temperature cycle, and a low that passes every 110 hours. */
export function getSampleConditions({ lat, lon }: Coordinates, timestampMs: number): SampleConditions {
  const season = getSineWave(timestampMs - MARCH_EQUINOX_MS, YEAR_MS);
  const solarTimeMs = timestampMs + (lon / 360) * DAY_MS;
  const cycleTimeMs = timestampMs + (lat * 1.7 + lon * 0.9) * HOUR_MS;

  const pressureWave = getSineWave(cycleTimeMs, PRESSURE_CYCLE_MS);
  const cloudiness = 0.5 - 0.36 * pressureWave + 0.14 * getSineWave(cycleTimeMs, 9 * HOUR_MS);
  const afternoonWave = getSineWave(solarTimeMs - 9 * HOUR_MS, DAY_MS);
  const meanTempC =
    27 - 0.007 * lat ** 2 + 0.2 * lat * getSineWave(timestampMs - MARCH_EQUINOX_MS - 30 * DAY_MS, YEAR_MS);
  const tempC = meanTempC + (6 - 3 * cloudiness) * afternoonWave + 2 * pressureWave;
  const windKph = 14 - 7 * pressureWave + 3 * afternoonWave + 1.5 * getSineWave(cycleTimeMs, 7 * HOUR_MS);
  const windDirDeg = 270 + 80 * pressureWave + 25 * getSineWave(cycleTimeMs, 17 * HOUR_MS);
  const sunriseThreshold = -Math.tan(lat * RAD_PER_DEG) * Math.tan(23.44 * season * RAD_PER_DEG);

  return {
    tempC: roundToTenth(tempC),
    code: getWeatherCode(cloudiness, tempC),
    windKph: roundToTenth(windKph),
    windDirDeg: Math.round(windDirDeg) % 360,
    gustKph: roundToTenth(windKph * 1.8),
    pressureHpa: roundToTenth(1014 + 11 * pressureWave + 0.3 * getSineWave(solarTimeMs, 12 * HOUR_MS)),
    precipProb: Math.round(100 * cloudiness ** 3),
    isDay: getSineWave(solarTimeMs - 6 * HOUR_MS, DAY_MS) > sunriseThreshold,
  };
}

export function getCalmConditions(coordinates: Coordinates, timestampMs: number): SampleConditions {
  return { ...getSampleConditions(coordinates, timestampMs), windKph: 0.7, gustKph: 3.2 };
}
