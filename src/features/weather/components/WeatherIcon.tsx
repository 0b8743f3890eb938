import type { ReactElement } from "react";

import { Icon, type IconName } from "@/components/Icon";
import { describeWeatherCode, type WeatherCategory } from "@/features/weather/forecast/describeWeatherCode";

const DAY_ICONS: Record<WeatherCategory, IconName> = {
  clear: "sunny-outline",
  partlyCloudy: "partly-sunny-outline",
  cloudy: "cloud-outline",
  fog: "reorder-four-outline",
  rain: "rainy-outline",
  snow: "snow-outline",
  thunderstorm: "thunderstorm-outline",
  unknown: "thermometer-outline",
};

const NIGHT_ICONS: Record<WeatherCategory, IconName> = {
  ...DAY_ICONS,
  clear: "moon-outline",
  partlyCloudy: "cloudy-night-outline",
};

type Props = { code: number | null; isDay?: boolean | null; size?: number };

export function WeatherIcon({ code, isDay, size }: Props): ReactElement {
  const icons = isDay === false ? NIGHT_ICONS : DAY_ICONS;
  return <Icon name={icons[describeWeatherCode(code).category]} size={size} color="textHighlight" />;
}
