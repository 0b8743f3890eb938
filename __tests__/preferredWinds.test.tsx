import { fireEvent, screen } from "@testing-library/react-native";

import { AppRefreshControl } from "@/components/AppRefreshControl";
import { WIND_DIRECTIONS } from "@/features/locations/Location";
import { DAY_MS } from "@/utils/durations";
import { createNumberedLocations } from "@dev/createNumberedLocations";
import { ANNECY, RIVER } from "@dev/sampleData";
import { advanceTime, launchApp, resumeApp } from "@tests/support/launchApp";
import { readStoredLocations, selectMenuItem } from "@tests/support/locationActions";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";
import { countForecastRequests, launchWithWeather, openWeather, restartOffline } from "@tests/support/weatherActions";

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
  await selectMenuItem("River", "Hours, wind and tides");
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

  expect(screen.getAllByLabelText(/, Good wind$/)).toHaveLength(4);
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
  const OAK = { ...RIVER, id: "oak", name: "Oak", preferredWinds: ["N"] };
  const CREEK = { ...RIVER, id: "creek", name: "Creek", lat: 45.503, lon: -122.604, preferredWinds: ["NW"] };

  function createStands(count) {
    return createNumberedLocations(count).map(preferEveryWind);
  }

  test.each([OAK, CREEK])("has the same wind and verdict as Weather for $name", async (location) => {
    const locations = [OAK, CREEK];
    await launchApp({ now: "2027-10-18T07:50:00Z", locations, settings: { activeLocationId: location.id } });
    await openTab("Locations");
    const statusElement = screen.getAllByText(/^(Good|Wrong) wind · /)[locations.indexOf(location)];
    const [verdictText, windText] = statusElement.props.children.split(" · ");

    await openTab("Day");
    await openWeather();

    expect(screen.getByLabelText(new RegExp(`^Now: .*wind ${windText}`))).toBeOnTheScreen();
    expect(screen.getByText(verdictText)).toBeOnTheScreen();
  });

  test("renders Wind unknown offline without a cached snapshot", async () => {
    await launchWithWeather({ locations: [RIVER, preferEveryWind(ANNECY)], isConnected: false });

    await openTab("Locations");

    expect(screen.getByText("Wind unknown")).toBeOnTheScreen();
  });

  test("renders the age of a stale snapshot in the row", async () => {
    const services = await launchWithWeather({ locations: [OAK] });
    await restartOffline(services, DAY_MS);

    await openTab("Locations");

    expect(screen.getByRole("button", { name: "Oak" })).toHaveTextContent(/Updated 1 day ago/);
  });

  test("refreshes stale winds when it opens a week later", async () => {
    const services = await launchOnLocations([RIVER, preferEveryWind(ANNECY)]);
    await openTab("Day");
    await resumeApp(services, Date.now() + 7 * DAY_MS);

    await openTab("Locations");

    expect(screen.getByText(/^Good wind · /)).toBeOnTheScreen();
  });

  test("refreshes no wind while it lacks focus", async () => {
    const services = await launchOnLocations([RIVER, preferEveryWind(ANNECY)]);
    await openTab("Day");

    await resumeApp(services, Date.now() + DAY_MS);

    expect(countForecastRequests(services)).toBe(1);
  });

  test("sends no request for a location without preferred winds", async () => {
    const services = await launchApp({ locations: [RIVER, ANNECY] });

    await openTab("Locations");

    expect(countForecastRequests(services)).toBe(1);
  });

  test("sends one request for nearby locations on a pull to refresh", async () => {
    const services = await launchOnLocations([OAK, CREEK]);

    fireEvent(screen.UNSAFE_getByType(AppRefreshControl), "refresh");
    await advanceTime();

    expect(countForecastRequests(services)).toBe(1);
  });

  test("stores the snapshots of 100 distant locations and of the active one", async () => {
    const services = await launchOnLocations([ANNECY, ...createStands(100)]);

    await pressButton("Refresh wind");

    expect([...services.storage.entries.keys()].filter((key) => key.includes("weather/snapshot"))).toHaveLength(101);
  });

  test("keeps the active location's snapshot when repeated refreshes overflow the cache", async () => {
    const services = await launchWithWeather({
      locations: [ANNECY, ...createStands(190)],
      weather: { usBehavior: "serverError" },
    });
    await openTab("Locations");

    await pressButton("Refresh wind");
    await pressButton("Refresh wind");
    await restartOffline(services, 0);

    expect(screen.getByLabelText(/^Weather: \d+°/)).toBeOnTheScreen();
  });

  test("continues after the first 100 locations on the next refresh", async () => {
    const services = await launchWithWeather({ locations: createStands(105), weather: { behavior: "serverError" } });
    await openTab("Locations");

    await pressButton("Refresh wind");
    await pressButton("Refresh wind");

    expect(new Set(services.weather.requests.map(({ url }) => url)).size).toBe(105);
  });

  test("reports the count of updated locations if one request fails", async () => {
    const services = await launchOnLocations(createStands(8));
    jest.spyOn(services.weather, "fetch").mockRejectedValueOnce(new TypeError("Network request failed"));

    await pressButton("Refresh wind");

    expect(screen.getByText(/^Updated 7 of 8 places\./)).toBeOnTheScreen();
  });
});
