import { screen } from "@testing-library/react-native";

import { buildOpenMeteoBody } from "@dev/fakes/weather/buildOpenMeteoBody";
import { getSampleConditions } from "@dev/fakes/weather/getSampleConditions";
import { RIVER } from "@dev/sampleData";

import { launchApp } from "./launchApp";
import { openTab, pressControl } from "./userActions";
import { createJsonResponse } from "./weatherFixtures";

const MILD_CONDITIONS = { code: 1, windKph: 14, windDirDeg: 225, precipProb: 10 };

/** Makes the global forecast a mild southwest wind, overridden by the result of `getOverrides(timestampMs)`. */
function setForecast(services, getOverrides) {
  services.fetch = async (urlText, options) => {
    const response = await services.weather.fetch(urlText, options);
    const url = new URL(urlText);
    if (url.host !== "api.open-meteo.com" || response.status !== 200) return response;
    const sampleConditions = (coordinates, timestampMs) => ({
      ...getSampleConditions(coordinates, timestampMs),
      ...MILD_CONDITIONS,
      ...getOverrides(timestampMs),
    });
    return createJsonResponse(
      200,
      buildOpenMeteoBody(url.searchParams, { nowMs: Date.now(), sampleConditions, nullValues: "none" }),
    );
  };
}

/** Launches the app with the device in the zone of `RIVER`. */
export function launchWithForecast({ getConditions = () => ({}), prepare, ...options } = {}) {
  return launchApp({
    locations: [RIVER],
    ...options,
    prepare(services) {
      services.localization.timeZone = RIVER.timeZone;
      setForecast(services, getConditions);
      prepare?.(services);
    },
  });
}

export async function showCompare() {
  await openTab("Locations");
  await pressControl("tab", "Compare");
}

export async function openCompare(options) {
  const services = await launchWithForecast(options);
  await showCompare();
  return services;
}

function getLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}

export function getBestLabel() {
  return getLabels(/^Best (in the next 7 days|time this week)/)[0];
}

export function getCellLabels() {
  return getLabels(/^(Morning|Afternoon) at /);
}

export function getComparedNames() {
  return getLabels(/^Morning at /).map((label) => /^Morning at (.*?): /.exec(label)[1]);
}
