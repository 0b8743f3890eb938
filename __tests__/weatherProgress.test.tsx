import { screen } from "@testing-library/react-native";

import { MINUTE_MS, SECOND_MS } from "@/utils/durations";
import { createNumberedLocations } from "@dev/createNumberedLocations";
import { advanceTime } from "@tests/support/launchApp";
import { openTab, pressButton } from "@tests/support/userActions";
import { countForecastRequests, launchWithWeather } from "@tests/support/weatherActions";

const LATENCY_MS = 4 * SECOND_MS;

function createWindLocations(count, fields) {
  return createNumberedLocations(count).map((location) => ({ ...location, preferredWinds: ["N"], ...fields }));
}

async function launchWithSlowRefresh(locations = createWindLocations(10)) {
  const services = await launchWithWeather({ locations, weather: { latencyMs: LATENCY_MS } });
  await openTab("Locations");
  return services;
}

const queryProgressBar = () => screen.queryByRole("progressbar", { name: "Updating weather…" });

test("renders no progress during the first second", async () => {
  await launchWithSlowRefresh();

  expect(queryProgressBar()).toBeNull();
});

test("renders no progress for a single location", async () => {
  await launchWithSlowRefresh(createWindLocations(1));

  await advanceTime(2 * SECOND_MS);

  expect(queryProgressBar()).toBeNull();
});

test("renders the completed fraction of the locations", async () => {
  await launchWithSlowRefresh();

  await advanceTime(LATENCY_MS);

  expect(queryProgressBar()).toHaveAccessibilityValue({ now: 50 });
});

test("removes the progress after the last response", async () => {
  await launchWithSlowRefresh();

  await advanceTime(3 * LATENCY_MS);

  expect(queryProgressBar()).toBeNull();
});

describe("Cancel", () => {
  let services;

  beforeEach(async () => {
    services = await launchWithSlowRefresh();
    await pressButton("Refresh wind");
    await advanceTime(SECOND_MS);
    await pressButton("Cancel");
  });

  test("removes the progress", () => {
    expect(queryProgressBar()).toBeNull();
  });

  test("sends no further request", async () => {
    await advanceTime(MINUTE_MS);

    expect(countForecastRequests(services)).toBe(5);
  });

  test("reports no failure", () => {
    expect(screen.queryByText(/Check your signal/)).toBeNull();
  });

  test("leaves a button on Day that loads the active location's weather", async () => {
    await openTab("Day");

    await pressButton("Update weather");
    await advanceTime(LATENCY_MS);

    expect(screen.getByLabelText(/^Weather: \d+°/)).toBeOnTheScreen();
  });
});

test("the arrival of one location's zone does not repeat the failed request of another", async () => {
  const services = await launchWithWeather({ locations: createWindLocations(3, { needsTimeZoneRefresh: true }) });
  const fetch = jest.spyOn(services.weather, "fetch").mockRejectedValueOnce(new TypeError("Network request failed"));

  await openTab("Locations");
  await advanceTime(SECOND_MS);

  expect(fetch.mock.calls.filter(([url]) => url.includes("open-meteo"))).toHaveLength(2);
});
