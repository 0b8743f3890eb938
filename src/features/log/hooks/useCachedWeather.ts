import type { EntryWeather, TripLocation } from "@/features/log/Trip";
import { getConditionsAt } from "@/features/weather/forecast/getConditionsAt";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";

/** Returns what the cache holds for the current minute at `location`, or null. It sends no request. */
export function useCachedWeather(location: TripLocation): EntryWeather | null {
  const nowMs = useNowMs();
  const conditions = getConditionsAt(useWeatherSnapshot(location), nowMs, nowMs);
  if (conditions === null) return null;
  const { tempC, code, windKph, windDirDeg, pressureHpa } = conditions;
  return { timeMs: nowMs, tempC, code, windKph, windDirDeg, pressureHpa };
}
