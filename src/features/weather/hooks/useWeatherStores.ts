import { createContext } from "react";

import type { WeatherStores } from "@/features/weather/cache/createWeatherStores";
import { useRequiredContext } from "@/hooks/useRequiredContext";

export const WeatherContext = createContext<WeatherStores | null>(null);

export function useWeatherStores(): WeatherStores {
  return useRequiredContext(WeatherContext, "WeatherContext");
}
