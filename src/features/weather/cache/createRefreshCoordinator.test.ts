import { findLocation } from "@/features/locations/LocationsState";
import { DAY_MS, MINUTE_MS } from "@/utils/durations";
import { createNumberedLocations } from "@dev/createNumberedLocations";
import { ANNECY, RIVER } from "@dev/sampleData";
import { buildLocationNorthOfRiver, createWeatherStores, NOW_MS } from "@tests/support/weatherFixtures";

import { findSnapshot } from "./createSnapshotStore";

const WITHOUT_ZONE = { timeZone: "Europe/London", needsTimeZoneRefresh: true };

let stores;

/** Starts a refresh and runs it as far as it gets without a timer. */
async function startRefresh(locations = [RIVER], options) {
  void stores.coordinator.refreshWeather(listIds(locations), options);
  await jest.advanceTimersByTimeAsync(0);
}

const listIds = (locations) => locations.map(({ id }) => id);
const getSnapshot = (location = RIVER) => findSnapshot(stores.snapshotStore.getState(), location);
const getStatus = (location = RIVER) => stores.coordinator.getState().get(location.id);
const countForecastRequests = () => stores.fetch.mock.calls.filter(([url]) => url.includes("open-meteo")).length;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  stores = await createWeatherStores([RIVER]);
});

test.each([
  [30 * MINUTE_MS - 1, 1],
  [30 * MINUTE_MS, 2],
  [-3 * DAY_MS, 2],
])("a second refresh after %i ms brings the request count to %i", async (elapsedMs, expectedCount) => {
  await startRefresh();
  jest.setSystemTime(NOW_MS + elapsedMs);

  await startRefresh();

  expect(countForecastRequests()).toBe(expectedCount);
});

test("a snapshot becomes stale at local midnight", async () => {
  jest.setSystemTime(new Date("2027-10-17T23:50:00-07:00"));
  await startRefresh();
  jest.setSystemTime(new Date("2027-10-18T00:05:00-07:00"));

  await startRefresh();

  expect(countForecastRequests()).toBe(2);
});

test("sends no request while offline", async () => {
  stores.connectivity.setState(false);

  await startRefresh();

  expect(stores.fetch).not.toHaveBeenCalled();
});

test("retries the zone although the snapshot is fresh", async () => {
  stores = await createWeatherStores([{ ...RIVER, ...WITHOUT_ZONE }]);
  stores.storage.shouldFailWrite = () => true;
  await startRefresh();
  stores.storage.shouldFailWrite = () => false;

  await startRefresh();

  expect(findLocation(stores.locationStore.getState(), RIVER.id).timeZone).toBe(RIVER.timeZone);
});

describe.each([
  ["1.9 km away", buildLocationNorthOfRiver(1.9), 1],
  ["2.1 km away", buildLocationNorthOfRiver(2.1), 2],
  ["0.5 km away that needs its zone", buildLocationNorthOfRiver(0.5, WITHOUT_ZONE), 2],
])("a second location %s", (_description, neighbor, expectedCount) => {
  beforeEach(async () => {
    stores = await createWeatherStores([RIVER, neighbor]);
  });

  test(`brings the request count to ${expectedCount} after the first has been refreshed`, async () => {
    await startRefresh([RIVER]);

    await startRefresh([neighbor]);

    expect(countForecastRequests()).toBe(expectedCount);
  });

  test(`brings the request count to ${expectedCount} in one forced refresh`, async () => {
    await startRefresh([RIVER, neighbor], { isForced: true });

    expect(countForecastRequests()).toBe(expectedCount);
  });
});

test("a forced refresh joins a pending global request", async () => {
  stores.weather.behavior = "timeout";
  await startRefresh();

  await startRefresh([RIVER], { isForced: true });

  expect(countForecastRequests()).toBe(1);
});

test("a forced refresh sends a request while the US lookup is pending", async () => {
  stores.weather.usBehavior = "timeout";
  await startRefresh();

  await startRefresh([RIVER], { isForced: true });

  expect(countForecastRequests()).toBe(2);
});

describe("with 8 distant US locations and a latency of 4 s", () => {
  const locations = createNumberedLocations(16).slice(8);

  beforeEach(async () => {
    stores = await createWeatherStores(locations);
    stores.weather.latencyMs = 4000;
    await startRefresh(locations);
  });

  test("runs 5 requests at once", () => {
    expect(countForecastRequests()).toBe(5);
  });

  test("stores the US rows of every location", async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(locations.map((location) => getSnapshot(location))).toMatchObject(
      locations.map(({ lat }) => ({ lat, source: "us" })),
    );
  });

  test("cancelRefreshes starts no waiting request", async () => {
    stores.coordinator.cancelRefreshes();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(stores.fetch).toHaveBeenCalledTimes(5);
  });

  test("cancelRefreshes keeps the snapshots that have arrived", async () => {
    await jest.advanceTimersByTimeAsync(4000);

    stores.coordinator.cancelRefreshes();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(stores.snapshotStore.getState().entries).toHaveLength(5);
  });

  test("a refresh resolves to null after cancelRefreshes", async () => {
    const result = stores.coordinator.refreshWeather(listIds(locations));
    await jest.advanceTimersByTimeAsync(0);

    stores.coordinator.cancelRefreshes();

    expect(await result).toBeNull();
  });

  test("an aborted refresh does not change the status of its replacement", async () => {
    stores.coordinator.startUpdates();

    stores.lifecycle.emitResume(MINUTE_MS);
    await startRefresh(locations);

    expect(locations.map((location) => getStatus(location))).toEqual(Array(8).fill("refreshing"));
  });
});

test("the latest call moves a waiting request to the front of the queue", async () => {
  const locations = createNumberedLocations(20);
  stores = await createWeatherStores(locations);
  stores.weather.latencyMs = 1000;
  await startRefresh(locations);

  await startRefresh([locations[19]]);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getStatus(locations[19])).toBe("idle");
});

test("counts the locations that follow a failed request", async () => {
  const locations = createNumberedLocations(7);
  stores = await createWeatherStores(locations);
  stores.fetch.mockRejectedValueOnce(new TypeError("Network request failed"));

  expect(await stores.coordinator.refreshWeather(listIds(locations))).toBe(6);
});

test.each([
  ["moved", (locationStore) => locationStore.updateLocation(RIVER.id, { lat: ANNECY.lat, lon: ANNECY.lon })],
  ["deleted", (locationStore) => locationStore.deleteLocation(RIVER.id)],
])("stores no late response for a %s location", async (_description, changeLocation) => {
  stores.weather.latencyMs = 5000;
  await startRefresh();

  await changeLocation(stores.locationStore);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect([...stores.storage.entries.keys()].filter((key) => key.includes("snapshot"))).toEqual([]);
});
