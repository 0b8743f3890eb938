import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { ServicesContext } from "@/hooks/useServices";
import { StoresProvider } from "@/state/StoresProvider";
import { buildDayLink } from "@/utils/dayLink";
import { HOUR_MS, MINUTE_MS } from "@/utils/durations";
import { createFakeServices } from "@dev/fakes/createFakeServices";
import { ANNECY, RIVER, seedStorage } from "@dev/sampleData";
import { advanceTime, restartApp, resumeApp, setConnected } from "@tests/support/launchApp";
import { pressButton } from "@tests/support/userActions";
import { countForecastRequests, launchWithWeather, openWeather } from "@tests/support/weatherActions";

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

test("a failed refresh keeps the forecast and renders a notice", async () => {
  const services = await launchWithWeather();
  await openWeather();
  services.weather.behavior = "serverError";

  await pressButton("Refresh weather");

  expect(screen.getByText("Showing the saved forecast")).toBeOnTheScreen();
  expect(screen.getByText("Next 48 hours")).toBeOnTheScreen();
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
  let result;

  beforeEach(async () => {
    const services = createFakeServices({ getNowMs: () => Date.now() });
    services.weather.usBehavior = "timeout";
    await seedStorage(services.storage, { locations: [RIVER] });
    ({ result } = renderHook(() => ({ locationStore: useLocationStore(), snapshot: useWeatherSnapshot(RIVER) }), {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <StoresProvider>{children}</StoresProvider>
        </ServicesContext>
      ),
    }));
    await advanceTime();
    services.weather.latencyMs = 1000;
    await act(() => result.current.locationStore.updateLocation(RIVER.id, { lat: 47 }));
  });

  test("drops its snapshot", () => {
    expect(result.current.snapshot).toBeNull();
  });

  test("fetches the weather for the new coordinates", async () => {
    await advanceTime(1000);

    expect(result.current.snapshot.lat).toBe(47);
  });
});
