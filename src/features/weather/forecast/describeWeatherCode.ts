import { MISSING_VALUE_TEXT } from "@/utils/formatUnits";

export type WeatherCategory =
  "clear" | "partlyCloudy" | "cloudy" | "fog" | "rain" | "snow" | "thunderstorm" | "unknown";

type WeatherDescription = { label: string; category: WeatherCategory };

/** The WMO 4677 codes that Open-Meteo uses. */
const DESCRIPTIONS_BY_CODE: Record<number, WeatherDescription> = {
  0: { label: "Clear", category: "clear" },
  1: { label: "Mostly clear", category: "clear" },
  2: { label: "Partly cloudy", category: "partlyCloudy" },
  3: { label: "Overcast", category: "cloudy" },
  45: { label: "Fog", category: "fog" },
  48: { label: "Freezing fog", category: "fog" },
  51: { label: "Light drizzle", category: "rain" },
  53: { label: "Drizzle", category: "rain" },
  55: { label: "Heavy drizzle", category: "rain" },
  56: { label: "Light freezing drizzle", category: "rain" },
  57: { label: "Freezing drizzle", category: "rain" },
  61: { label: "Light rain", category: "rain" },
  63: { label: "Rain", category: "rain" },
  65: { label: "Heavy rain", category: "rain" },
  66: { label: "Light freezing rain", category: "rain" },
  67: { label: "Freezing rain", category: "rain" },
  71: { label: "Light snow", category: "snow" },
  73: { label: "Snow", category: "snow" },
  75: { label: "Heavy snow", category: "snow" },
  77: { label: "Snow grains", category: "snow" },
  80: { label: "Light showers", category: "rain" },
  81: { label: "Showers", category: "rain" },
  82: { label: "Heavy showers", category: "rain" },
  85: { label: "Snow showers", category: "snow" },
  86: { label: "Heavy snow showers", category: "snow" },
  95: { label: "Thunderstorm", category: "thunderstorm" },
  96: { label: "Thunderstorm with hail", category: "thunderstorm" },
  97: { label: "Heavy thunderstorm", category: "thunderstorm" },
  99: { label: "Thunderstorm with heavy hail", category: "thunderstorm" },
};

const UNKNOWN_DESCRIPTION: WeatherDescription = { label: MISSING_VALUE_TEXT, category: "unknown" };

export function describeWeatherCode(code: number | null): WeatherDescription {
  return code === null ? UNKNOWN_DESCRIPTION : (DESCRIPTIONS_BY_CODE[code] ?? UNKNOWN_DESCRIPTION);
}
