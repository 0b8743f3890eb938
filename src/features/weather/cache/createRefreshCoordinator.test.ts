import { findLocation } from "@/features/locations/LocationsState";
import { REQUEST_TIMEOUT_MS } from "@/features/weather/clients/fetchJson";
import { DAY_MS, MINUTE_MS } from "@/utils/durations";
import { ANNECY, createLocation, RIVER } from "@dev/sampleData";
import { createWeatherStores, NOW_MS } from "@tests/support/weatherFixtures";

const NEW_LOCATION = createLocation({ id: "new", timeZone: "Europe/London", needsTimeZoneRefresh: true });

let stores;

/** Starts a refresh and runs it as far as it gets without a timer. */
async function startRefresh(locationId = RIVER.id, options) {
  void stores.coordinator.refreshWeather(locationId, options);
  await jest.advanceTimersByTimeAsync(0);
}

const getSnapshot = (locationId = RIVER.id) => stores.snapshotStore.getState().get(locationId);
const getLocation = (locationId) => findLocation(stores.locationStore.getState(), locationId);
const getStatus = () => stores.coordinator.getState().get(RIVER.id);
const countForecastRequests = () => stores.fetch.mock.calls.filter(([url]) => url.includes("open-meteo")).length;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  stores = await createWeatherStores([RIVER, { ...ANNECY, isUS: true }, NEW_LOCATION]);
});

test("stores the zone and isUS of a new location", async () => {
  await startRefresh(NEW_LOCATION.id);

  expect(getLocation(NEW_LOCATION.id)).toMatchObject({
    timeZone: "America/Los_Angeles",
    needsTimeZoneRefresh: false,
    isUS: true,
  });
});

test("clears isUS for a location outside the US", async () => {
  await startRefresh(ANNECY.id);

  expect(getLocation(ANNECY.id).isUS).toBe(false);
});

test("retries the zone although the snapshot is fresh", async () => {
  stores.storage.shouldFailWrite = () => true;
  await startRefresh(NEW_LOCATION.id);
  stores.storage.shouldFailWrite = () => false;

  await startRefresh(NEW_LOCATION.id);

  expect(getLocation(NEW_LOCATION.id).needsTimeZoneRefresh).toBe(false);
});

test.each([
  [30 * MINUTE_MS - 1, 1],
  [30 * MINUTE_MS, 2],
  [-DAY_MS, 2],
])("a second refresh after %i ms brings the request count to %i", async (elapsedMs, expectedCount) => {
  await startRefresh();
  jest.setSystemTime(NOW_MS + elapsedMs);

  await startRefresh();

  expect(countForecastRequests()).toBe(expectedCount);
});

test("a refresh joins the one in flight", async () => {
  stores.weather.behavior = "timeout";

  await Promise.all([startRefresh(), startRefresh(RIVER.id, { isForced: true })]);

  expect(countForecastRequests()).toBe(1);
});

test("at most 5 requests are in flight", async () => {
  const locations = Array.from({ length: 8 }, (_, index) => createLocation({ id: `location-${index}` }));
  stores = await createWeatherStores(locations);
  stores.weather.behavior = "timeout";

  for (const { id } of locations) await startRefresh(id);

  expect(stores.fetch.mock.calls.filter(([, { signal }]) => !signal.aborted)).toHaveLength(5);
});

test("resolves to false without a request while offline", async () => {
  stores.connectivity.setState(false);

  expect(await stores.coordinator.refreshWeather(RIVER.id)).toBe(false);
  expect(stores.fetch).not.toHaveBeenCalled();
});

test.each(["notFound", "rateLimited", "serverError", "networkError", "timeout", "truncated"])(
  "keeps the last snapshot after the failure %s",
  async (behavior) => {
    await startRefresh();
    const snapshot = getSnapshot();
    stores.weather.behavior = behavior;

    await startRefresh(RIVER.id, { isForced: true });
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(getStatus()).toBe("failed");
    expect(getSnapshot()).toBe(snapshot);
  },
);

test("publishes the snapshot although storage fails", async () => {
  stores.storage.failsReads = true;

  await startRefresh();

  expect(getSnapshot().source).toBe("us");
});

test("resolves with the global forecast while the US lookup is pending", async () => {
  stores.weather.usBehavior = "timeout";

  expect(await stores.coordinator.refreshWeather(RIVER.id)).toBe(true);
  expect(getSnapshot().source).toBe("global");
});

describe("when the US lookup of a second refresh does not respond", () => {
  beforeEach(async () => {
    await startRefresh();
    stores.weather.usBehavior = "timeout";
    await startRefresh(RIVER.id, { isForced: true });
  });

  test("keeps the previous US rows until the timeout", () => {
    expect(getSnapshot().usWind).toHaveLength(14);
  });

  test("has global wind only after the timeout", async () => {
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(getSnapshot().source).toBe("global");
    expect(getSnapshot().usWind).toBeUndefined();
  });

  test("leaves isUS unchanged", async () => {
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(getLocation(RIVER.id).isUS).toBe(true);
  });
});

test.each([
  ["moved", (locationStore) => locationStore.updateLocation(RIVER.id, { lat: ANNECY.lat, lon: ANNECY.lon })],
  ["deleted", (locationStore) => locationStore.deleteLocation(RIVER.id)],
])("discards a late response for a %s location", async (_description, changeLocation) => {
  stores.weather.latencyMs = 5000;
  await startRefresh();

  await changeLocation(stores.locationStore);
  stores.coordinator.cancelObsoleteRefreshes();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getSnapshot()).toBeUndefined();
});

test("a snapshot becomes stale at local midnight", async () => {
  jest.setSystemTime(new Date("2027-10-17T23:50:00-07:00"));
  await startRefresh();
  jest.setSystemTime(new Date("2027-10-18T00:05:00-07:00"));

  await startRefresh();

  expect(countForecastRequests()).toBe(2);
});
