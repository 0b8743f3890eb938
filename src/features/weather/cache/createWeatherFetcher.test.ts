import { REQUEST_TIMEOUT_MS } from "@/features/weather/clients/fetchJson";
import { HOUR_MS } from "@/utils/durations";
import { createFakeWeather } from "@dev/fakes/weather/createFakeWeather";
import { ANNECY, RIVER, SAMPLE_NOW } from "@dev/sampleData";
import { createWeatherStores, NOW_MS } from "@tests/support/weatherFixtures";

import { createSnapshotStore, findSnapshot } from "./createSnapshotStore";
import { createWeatherFetcher } from "./createWeatherFetcher";

const FAILURES = ["notFound", "rateLimited", "serverError", "networkError", "timeout", "truncated", "nulls"];

let stores;
let fetcher;

async function createFetcher(location) {
  stores = await createWeatherStores([location]);
  fetcher = createWeatherFetcher(stores, stores.locationStore, stores.snapshotStore);
}

const getLocation = () => stores.locationStore.getState().savedLocations[0];

function startFetch(signal = new AbortController().signal) {
  return fetcher.fetchWeather({ location: getLocation(), signal, priority: 0 });
}

async function completeFetch() {
  void startFetch();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
}

async function readStoredSnapshot() {
  const snapshotStore = createSnapshotStore(stores, stores.locationStore);
  await snapshotStore.loadSnapshots([RIVER]);
  return findSnapshot(snapshotStore.getState(), RIVER);
}

/** Routes the US forecast request, but not the point lookup, to `weather`. */
function routeUsForecast(weather) {
  stores.fetch.mockImplementation((url, options) =>
    (url.includes("/gridpoints/") ? weather : stores.weather).fetch(url, options),
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  await createFetcher(RIVER);
});

test("stores the zone of a new location", async () => {
  await createFetcher({ ...RIVER, timeZone: "Europe/London", needsTimeZoneRefresh: true });

  await completeFetch();

  expect(getLocation()).toMatchObject({ timeZone: "America/Los_Angeles", needsTimeZoneRefresh: false });
});

test.each([RIVER, ANNECY])("sets isUS of $name to $isUS", async (location) => {
  await createFetcher({ ...location, isUS: !location.isUS });

  await completeFetch();

  expect(getLocation().isUS).toBe(location.isUS);
});

test("leaves isUS unchanged after a timeout of the point lookup", async () => {
  stores.weather.usBehavior = "timeout";

  await completeFetch();

  expect(getLocation().isUS).toBe(true);
});

test("resolves while the US lookup is pending", async () => {
  stores.weather.usBehavior = "timeout";

  expect(await startFetch()).toBe(true);
});

test("publishes the snapshot although storage fails", async () => {
  Object.assign(stores.storage, { failsReads: true, shouldFailWrite: () => true });

  await completeFetch();

  expect(findSnapshot(stores.snapshotStore.getState(), RIVER).source).toBe("us");
});

describe("an hour after a successful fetch", () => {
  let firstSnapshot;

  beforeEach(async () => {
    await completeFetch();
    firstSnapshot = await readStoredSnapshot();
    jest.setSystemTime(NOW_MS + HOUR_MS);
  });

  async function expectNewForecastWithFirstUsRows() {
    expect(await readStoredSnapshot()).toMatchObject({
      source: "us",
      fetchedAt: new Date(NOW_MS + HOUR_MS).toISOString(),
      usWind: firstSnapshot.usWind,
      usWindFetchedAt: SAMPLE_NOW,
    });
  }

  test("a US response replaces the US rows", async () => {
    await completeFetch();

    expect((await readStoredSnapshot()).usWind[0].time).toBe("2027-10-17T17:00:00.000Z");
  });

  test.each(FAILURES)("the global failure %s keeps the snapshot", async (behavior) => {
    stores.weather.behavior = behavior;

    await completeFetch();

    expect(await readStoredSnapshot()).toEqual(firstSnapshot);
  });

  test.each(FAILURES)("the US forecast failure %s keeps the US rows and their fetch time", async (usBehavior) => {
    routeUsForecast(Object.assign(createFakeWeather(stores.clock.getNowMs), { usBehavior }));

    await completeFetch();

    await expectNewForecastWithFirstUsRows();
  });

  test("a US response whose periods have all ended keeps the US rows", async () => {
    routeUsForecast(createFakeWeather(() => Date.parse("2027-10-01")));

    await completeFetch();

    await expectNewForecastWithFirstUsRows();
  });

  test("a cancelled US lookup keeps the US rows", async () => {
    const controller = new AbortController();
    stores.weather.usBehavior = "timeout";
    await startFetch(controller.signal);

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    await expectNewForecastWithFirstUsRows();
  });

  test("a 404 from the point lookup removes the US rows", async () => {
    stores.weather.usBehavior = "notFound";

    await completeFetch();

    expect((await readStoredSnapshot()).usWind).toBeUndefined();
  });
});
