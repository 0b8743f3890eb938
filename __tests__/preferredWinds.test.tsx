import { fireEvent, screen } from "@testing-library/react-native";

import { AppRefreshControl } from "@/components/AppRefreshControl";
import { WIND_DIRECTIONS } from "@/features/locations/Location";
import { createNumberedLocations } from "@dev/createNumberedLocations";
import { ANNECY, RIVER } from "@dev/sampleData";
import { advanceTime, launchApp } from "@tests/support/launchApp";
import { readStoredLocations, selectMenuItem } from "@tests/support/locationActions";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";
import { countForecastRequests, launchWithWeather, openWeather } from "@tests/support/weatherActions";

function preferEveryWind(location) {
  return { ...location, preferredWinds: [...WIND_DIRECTIONS] };
}

async function launchOnLocations(locations) {
  const services = await launchApp({ locations });
  await openTab("Locations");
  services.weather.requests.length = 0;
  return services;
}

test("stores the selected directions", async () => {
  const services = await launchOnLocations([{ ...RIVER, preferredWinds: ["S", "W"] }]);
  await selectMenuItem("River", "Hours and wind");
  await pressControl("checkbox", "Wind from NE");
  await pressControl("checkbox", "Wind from S");

  await pressButton("Save");

  expect(await readStoredLocations(services)).toMatchObject([{ preferredWinds: ["NE", "W"] }]);
});

test("marks nothing without preferred winds", async () => {
  await launchApp({ locations: [RIVER] });

  expect(screen.queryByText(/Good wind/)).toBeNull();
});

test("marks each period that has a preferred wind", async () => {
  await launchApp({ locations: [preferEveryWind(RIVER)] });

  expect(screen.getAllByText("Good wind")).toHaveLength(4);
});

test("marks no period in calm weather", async () => {
  await launchWithWeather({ locations: [preferEveryWind(RIVER)], weather: { behavior: "calm" } });

  expect(screen.queryByText("Good wind")).toBeNull();
});

test("marks an hour card that has a preferred wind", async () => {
  await launchApp({ locations: [preferEveryWind(RIVER)] });

  await openWeather();

  expect(screen.getByRole("radio", { name: /^Now: .*Good wind/ })).toBeOnTheScreen();
});

describe("the Locations list", () => {
  test("shows Wind unknown without a cached snapshot", async () => {
    await launchOnLocations([RIVER, preferEveryWind(ANNECY)]);

    expect(screen.getByText("Wind unknown")).toBeOnTheScreen();
  });

  test("sends no request when it opens", async () => {
    const services = await launchOnLocations([RIVER, preferEveryWind(ANNECY)]);

    expect(countForecastRequests(services)).toBe(0);
  });

  test("shows the wind after a pull to refresh", async () => {
    await launchOnLocations([RIVER, preferEveryWind(ANNECY)]);

    fireEvent(screen.UNSAFE_getByType(AppRefreshControl), "refresh");
    await advanceTime();

    expect(screen.getByText(/^Good wind · /)).toBeOnTheScreen();
  });

  test("refreshes at most 20 locations", async () => {
    const services = await launchOnLocations([RIVER, ...createNumberedLocations(25).map(preferEveryWind)]);

    await pressButton("Refresh wind");

    expect(countForecastRequests(services)).toBe(20);
  });

  test("continues with the remaining locations on the next refresh", async () => {
    const services = await launchOnLocations([RIVER, ...createNumberedLocations(25).map(preferEveryWind)]);

    await pressButton("Refresh wind");
    await pressButton("Refresh wind");

    const forecastUrls = services.weather.requests.map(({ url }) => url).filter((url) => url.includes("open-meteo"));
    expect(new Set(forecastUrls).size).toBe(25);
  });

  test("stops a refresh at the first timeout", async () => {
    const services = await launchOnLocations([RIVER, ...createNumberedLocations(3).map(preferEveryWind)]);
    services.weather.behavior = "timeout";

    await pressButton("Refresh wind");
    await advanceTime(11_000);

    expect(countForecastRequests(services)).toBe(1);
    expect(screen.getByText(/^Couldn’t update the wind/)).toBeOnTheScreen();
  });
});
