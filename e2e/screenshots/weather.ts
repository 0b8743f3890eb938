import type { Page } from "playwright-core";

import type { Location } from "@/features/locations/Location";
import { DAY_MS, HOUR_MS } from "@/utils/durations";

import { ANNECY, MIRANDA, RIVER, SAMPLE_NOW, TROMSO } from "../../dev/sampleData";
import type { Scenario } from "../../dev/scenario/Scenario";
import type { BrowserCase } from "../BrowserCase";
import { type AppSetup, restartApp } from "../createBrowserSession";
import { openTab, pressButton, scrollToText, waitForText } from "../pageActions";

type Step = BrowserCase["run"];

const METRIC_SETTINGS = { tempUnit: "C", windUnit: "kmh", pressureUnit: "hPa", clock: "24" } as const;
const UNAVAILABLE_TEXT = "Weather unavailable offline";
const ATTRIBUTION_TEXT = "Weather data by Open-Meteo.com";
const STANDS: Location[] = [
  { ...RIVER, preferredWinds: ["NW"] },
  { ...RIVER, id: "oak", name: "Oak ridge", lat: 45.505, preferredWinds: ["S"] },
  { ...RIVER, id: "bean", name: "Bean field", lat: 45.6, preferredWinds: ["NW"] },
  { ...ANNECY, preferredWinds: ["N"] },
];

async function openWeather(page: Page): Promise<void> {
  await pressButton(page, /^Weather:/);
  await waitForText(page, /^Next \d+ hours/);
}

/** Returns a step that waits for a snapshot, and then restarts the app `elapsedMs` later under `scenario`. */
function restartAfter(elapsedMs: number, scenario: Scenario): Step {
  return async (page) => {
    await waitForText(page, "Updated just now");
    await restartApp(page, { ...scenario, now: new Date(Date.parse(SAMPLE_NOW) + elapsedMs).toISOString() });
  };
}

function centerText(text: string | RegExp): Step {
  return (page) => page.getByText(text).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

function createCase(name: string, setup: AppSetup, ...steps: Step[]): BrowserCase {
  return {
    name,
    locations: [RIVER],
    ...setup,
    async run(page) {
      for (const step of steps) await step(page);
    },
  };
}

export const cases: BrowserCase[] = [
  createCase("weather-card-today", {}, centerText(ATTRIBUTION_TEXT)),
  createCase("weather-card-tomorrow", {}, (page) => pressButton(page, "Next day"), centerText(ATTRIBUTION_TEXT)),
  createCase("weather-card-past", {}, (page) => pressButton(page, "Previous day"), centerText(/^Forecast not/)),
  createCase("weather-card-loading", { scenario: { weather: "timeout" } }, centerText(/^Getting the weather/)),
  createCase("weather-card-offline", { scenario: { network: "offline" } }, centerText(UNAVAILABLE_TEXT)),
  createCase("weather-card-error", { scenario: { weather: "serverError" } }, centerText(UNAVAILABLE_TEXT)),
  createCase("weather-card-stale", {}, restartAfter(3 * HOUR_MS, { network: "offline" }), centerText(ATTRIBUTION_TEXT)),
  createCase(
    "weather-card-expired",
    {},
    restartAfter(9 * DAY_MS, { network: "offline" }),
    centerText(UNAVAILABLE_TEXT),
  ),
  createCase("weather-card-nulls", { scenario: { weather: "nullWind" } }, centerText(ATTRIBUTION_TEXT)),
  createCase("weather-top", {}, openWeather),
  createCase("weather-middle", {}, openWeather, (page) => scrollToText(page, /^Pressure$/)),
  createCase("weather-bottom", {}, openWeather, centerText(/^Fetched/)),
  createCase("weather-hour", {}, openWeather, (page) => page.getByRole("radio", { name: /^Mon 3 AM/ }).click()),
  createCase(
    "weather-us-metric",
    { settings: METRIC_SETTINGS },
    openWeather,
    (page) => pressButton(page, "Show more days"),
    centerText("Wednesday night"),
  ),
  createCase("weather-date", { locations: [{ ...RIVER, preferredWinds: ["W"] }] }, openWeather, (page) =>
    pressButton(page, /^Saturday:/),
  ),
  createCase("weather-date-picker", {}, openWeather, (page) => pressButton(page, /pick a date/)),
  createCase(
    "weather-us-stale",
    {},
    restartAfter(3 * HOUR_MS, { usWeather: "serverError" }),
    openWeather,
    centerText("Updated 3 h ago"),
  ),
  createCase("weather-stands", { locations: STANDS }, restartAfter(3 * HOUR_MS, { network: "offline" }), (page) =>
    openTab(page, "Locations"),
  ),
  createCase(
    "weather-stands-progress",
    { locations: STANDS, scenario: { weather: "timeout" } },
    (page) => openTab(page, "Locations"),
    (page) => waitForText(page, "Updating weather…"),
  ),
  createCase("weather-france", { locations: [ANNECY], settings: METRIC_SETTINGS }, openWeather),
  createCase(
    "weather-winter",
    { locations: [TROMSO], settings: METRIC_SETTINGS, scenario: { now: "2027-01-20T12:00:00.000Z" } },
    openWeather,
  ),
  createCase("weather-long-name", { locations: [MIRANDA] }, openWeather),
  createCase("weather-calm", { scenario: { weather: "calm", usWeather: "calm" } }, openWeather),
  createCase("weather-nulls", { scenario: { weather: "nullWind", usWeather: "nullWind" } }, openWeather),
  createCase("weather-stale", {}, restartAfter(3 * HOUR_MS, { network: "offline" }), openWeather),
  createCase("weather-refresh-error", {}, restartAfter(DAY_MS, { weather: "serverError" }), openWeather, (page) =>
    pressButton(page, "Refresh weather"),
  ),
  createCase(
    "weather-offline",
    { scenario: { network: "offline" } },
    (page) => pressButton(page, "Previous day"),
    (page) => pressButton(page, /^Forecast not/),
  ),
];
