import { useIsFocused } from "@react-navigation/native";

import type { Location } from "@/features/locations/Location";

import { useStaleWeatherRefresh } from "./useStaleWeatherRefresh";
import { useWeatherRefresh, type WeatherRefresh } from "./useWeatherRefresh";

/** Refreshes the stale forecasts and missing zones of `locations` while the screen has focus. */
export function useForecastRefresh(locations: readonly Location[]): WeatherRefresh {
  useStaleWeatherRefresh(useIsFocused() ? locations : []);
  return useWeatherRefresh(locations);
}
