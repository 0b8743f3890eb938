import { RIVER } from "@dev/sampleData";

import { launchApp, restartApp, setConnected } from "./launchApp";
import { pressButton } from "./userActions";

/** Launches the app at `RIVER`, unless `options` has other locations, with `weather` assigned to the fake providers. */
export function launchWithWeather({ weather, isConnected = true, ...options } = {}) {
  return launchApp({
    locations: [RIVER],
    ...options,
    prepare(services) {
      Object.assign(services.weather, weather);
      services.connectivity.setState(isConnected);
    },
  });
}

export async function restartOffline(services, elapsedMs) {
  await setConnected(services, false);
  jest.setSystemTime(Date.now() + elapsedMs);
  await restartApp(services);
}

export function openWeather() {
  return pressButton(/^Weather:/);
}

export function countForecastRequests({ weather }) {
  return weather.requests.filter(({ url }) => url.startsWith("https://api.open-meteo.com/")).length;
}
