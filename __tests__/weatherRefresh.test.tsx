import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { useActiveLocation, useLocationStore } from "@/features/locations/hooks/useLocations";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { ServicesContext } from "@/hooks/useServices";
import { StoresProvider } from "@/state/StoresProvider";
import { buildDayLink } from "@/utils/dayLink";
import { HOUR_MS, MINUTE_MS } from "@/utils/durations";
import { createFakeServices } from "@dev/fakes/createFakeServices";
import { ANNECY, RIVER, seedStorage } from "@dev/sampleData";
import { advanceTime, restartApp, resumeApp, setConnected } from "@tests/support/launchApp";
import { readStoredLocations } from "@tests/support/locationActions";
import { pressButton } from "@tests/support/userActions";
import { countForecastRequests, launchWithWeather, openWeather } from "@tests/support/weatherActions";
import { buildLocationNorthOfRiver } from "@tests/support/weatherFixtures";

const MARSH = { ...RIVER, id: "marsh", lat: 44.5, lon: -89.5, needsTimeZoneRefresh: true };

async function reconnect(services) {
  await setConnected(services, false);
  await setConnected(services, true);
}

describe.each([
  ["a restart", restartApp],
  ["a resume", resumeApp],
  ["a reconnect", reconnect],
  ["opening Weather", openWeather],
])("%s", (_description, triggerRefresh) => {
  test.each([
    [29, 1],
    [30, 2],
  ])("after %i min brings the request count to %i", async (elapsedMinutes, expectedCount) => {
    const services = await launchWithWeather();
    jest.setSystemTime(Date.now() + elapsedMinutes * MINUTE_MS);

    await triggerRefresh(services);

    expect(countForecastRequests(services)).toBe(expectedCount);
  });
});

test("pulling down refreshes a fresh snapshot", async () => {
  const services = await launchWithWeather();
  await openWeather();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await advanceTime();

  expect(countForecastRequests(services)).toBe(2);
});

test("a failed refresh renders a notice", async () => {
  const services = await launchWithWeather();
  await openWeather();
  services.weather.behavior = "serverError";

  await pressButton("Refresh weather");

  expect(screen.getByText("Showing the saved forecast")).toBeOnTheScreen();
});

test.each(["serverError", "nulls"])("the forecast remains after a refresh with the result %s", async (behavior) => {
  const services = await launchWithWeather();
  await openWeather();
  services.weather.behavior = behavior;

  await pressButton("Refresh weather");

  expect(screen.getByLabelText(/^Now: 56°/)).toBeOnTheScreen();
});

test("the US rows show their own age after a failed US lookup", async () => {
  const services = await launchWithWeather();
  await openWeather();
  services.weather.usBehavior = "serverError";

  await resumeApp(services, Date.now() + 2 * HOUR_MS);

  const ageTexts = screen.getAllByText(/^Updated/).map(({ props }) => props.children);
  expect(ageTexts).toEqual(["Updated just now", "Updated 2 h ago"]);
});

test.each([
  [0.6, "Updated just now"],
  [8, "Updated just now · from 5.0 mi away"],
])("offline, a location %p km from a snapshot shows it as %s", async (northKm, expectedLabel) => {
  const neighbor = buildLocationNorthOfRiver(northKm);
  const services = await launchWithWeather({ locations: [RIVER, neighbor] });
  await setConnected(services, false);

  act(() => services.links.emitUrl(buildDayLink({ locationId: neighbor.id })));
  await advanceTime();
  await openWeather();

  expect(screen.getAllByText(/^Updated/)[0]).toHaveTextContent(expectedLabel);
});

describe.each([
  ["widgetLocationId", MARSH.id],
  ["reminderLocationId", MARSH.id],
  ["comparedLocationIds", [MARSH.id]],
])("the missing zone of an inactive location in %s", (settingName, settingValue) => {
  const userData = { locations: [RIVER, MARSH], settings: { remindersEnabled: true, [settingName]: settingValue } };

  test("is fetched at launch", async () => {
    const services = await launchWithWeather(userData);

    expect((await readStoredLocations(services))[1].timeZone).toBe("America/Chicago");
  });

  test.each([
    ["resume", resumeApp],
    ["reconnect", reconnect],
  ])("is requested again on %s", async (_description, triggerRefresh) => {
    const services = await launchWithWeather({ ...userData, weather: { behavior: "serverError" } });
    services.weather.behavior = "normal";

    await triggerRefresh(services);

    expect((await readStoredLocations(services))[1].timeZone).toBe("America/Chicago");
  });
});

test("sends no request for the location of disabled reminders", async () => {
  const settings = { remindersEnabled: false, reminderLocationId: MARSH.id };

  const services = await launchWithWeather({ locations: [RIVER, MARSH], settings });

  expect(countForecastRequests(services)).toBe(1);
});

test("Weather labels hours in the device's zone while it shows the snapshot of a neighbor", async () => {
  const neighbor = buildLocationNorthOfRiver(0.6, { needsTimeZoneRefresh: true });
  const services = await launchWithWeather({ locations: [RIVER, neighbor] });
  await setConnected(services, false);

  act(() => services.links.emitUrl(buildDayLink({ locationId: neighbor.id })));
  await advanceTime();
  await openWeather();

  expect(screen.getByText(/\(phone’s time zone\) · Wind in mph$/)).toBeOnTheScreen();
});

test("changing the date sends no request, even for a stale snapshot", async () => {
  const services = await launchWithWeather();
  jest.setSystemTime(Date.now() + HOUR_MS);

  await pressButton("Next day");
  await pressButton("Previous day");

  expect(countForecastRequests(services)).toBe(1);
});

test("a failure starts no retry", async () => {
  const services = await launchWithWeather({ weather: { behavior: "serverError" } });

  await advanceTime(5 * MINUTE_MS);

  expect(countForecastRequests(services)).toBe(1);
});

test("a resume replaces a request that was pending when the app was suspended", async () => {
  const services = await launchWithWeather({ weather: { behavior: "timeout" } });
  services.weather.behavior = "normal";

  await resumeApp(services, Date.now() + HOUR_MS);

  expect(screen.getByText("Updated just now")).toBeOnTheScreen();
});

test("a location that was saved offline gets its zone on reconnect", async () => {
  const services = await launchWithWeather({
    locations: [{ ...ANNECY, needsTimeZoneRefresh: true }],
    isConnected: false,
  });
  expect(screen.getByText(/phone’s time zone/)).toBeOnTheScreen();

  await setConnected(services, true);

  expect(screen.getByText(/· CEST$/)).toBeOnTheScreen();
});

test("a late response for the previously active location does not appear under the active one", async () => {
  const services = await launchWithWeather({ locations: [RIVER, ANNECY], weather: { latencyMs: 2000 } });
  services.weather.behavior = "timeout";

  act(() => services.links.emitUrl(buildDayLink({ locationId: ANNECY.id })));
  await advanceTime(8000);

  expect(screen.getByText(ANNECY.name)).toBeOnTheScreen();
  expect(screen.getByText("Getting the weather…")).toBeOnTheScreen();
});

describe("moving the active location during its US lookup", () => {
  let services;
  let result;

  function moveLocation(lat) {
    return act(() => result.current.locationStore.updateLocation(ANNECY.id, { lat }));
  }

  beforeEach(async () => {
    services = createFakeServices({ getNowMs: () => Date.now() });
    services.weather.usBehavior = "timeout";
    await seedStorage(services.storage, { locations: [ANNECY] });
    ({ result } = renderHook(
      () => ({ locationStore: useLocationStore(), snapshot: useWeatherSnapshot(useActiveLocation()) }),
      {
        wrapper: ({ children }) => (
          <ServicesContext value={services}>
            <StoresProvider>{children}</StoresProvider>
          </ServicesContext>
        ),
      },
    ));
    await advanceTime();
  });

  test("by 11 m while offline keeps its snapshot", async () => {
    await setConnected(services, false);

    await moveLocation(45.8501);

    expect(result.current.snapshot.lat).toBe(45.85);
  });

  test("by 128 km while offline drops its snapshot", async () => {
    await setConnected(services, false);

    await moveLocation(47);

    expect(result.current.snapshot).toBeNull();
  });

  test("by 128 km fetches the weather for the new coordinates", async () => {
    await moveLocation(47);
    await advanceTime();

    expect(result.current.snapshot.lat).toBe(47);
  });
});
