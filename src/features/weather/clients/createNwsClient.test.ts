import { ANNECY, RIVER } from "@dev/sampleData";
import { createJsonResponse, createWeatherServices } from "@tests/support/weatherFixtures";

import { createNwsClient } from "./createNwsClient";

const FORECAST_URL = "https://api.weather.gov/gridpoints/AER/143,236/forecast";
const PERIOD = {
  startTime: "2025-06-01T14:00:00-07:00",
  endTime: "2025-06-01T18:00:00-07:00",
  windSpeed: "5 to 10 mph",
  windDirection: "NW",
};

let services;
let client;

function fetchWind(coordinates = RIVER) {
  return client.fetchWind(coordinates, new AbortController().signal);
}

function enqueueResponse(status, properties) {
  services.fetch.mockResolvedValueOnce(createJsonResponse(status, { properties }));
}

function enqueueLookup({ point, period } = {}) {
  enqueueResponse(200, { type: "land", gridId: "AFC", forecast: FORECAST_URL, ...point });
  enqueueResponse(200, { periods: [{ ...PERIOD, ...period }] });
}

function listRequestUrls() {
  return services.fetch.mock.calls.map(([url]) => url);
}

beforeEach(() => {
  services = createWeatherServices();
  client = createNwsClient(services);
});

test("returns a row in UTC for each period", async () => {
  enqueueLookup();

  expect(await fetchWind()).toEqual({
    isUS: true,
    rows: [
      {
        time: "2025-06-01T21:00:00.000Z",
        endTime: "2025-06-02T01:00:00.000Z",
        speedText: "5 to 10 mph",
        dirText: "NW",
      },
    ],
  });
});

test("names the app in the User-Agent of both requests", async () => {
  await fetchWind();

  const userAgents = services.weather.requests.map(({ headers }) => headers["User-Agent"]);
  expect(userAgents).toEqual([services.userAgent, services.userAgent]);
});

test("rounds coordinates to 3 decimals", async () => {
  await fetchWind({ lat: 45.512345, lon: -122.599951 });

  expect(listRequestUrls()[0]).toBe("https://api.weather.gov/points/45.512,-122.6");
});

test("follows the current link after the grid cell of a point changes", async () => {
  await fetchWind();
  enqueueLookup();

  await fetchWind();

  expect(listRequestUrls().at(-1)).toBe(FORECAST_URL);
});

test("does not follow a link to another host", async () => {
  enqueueLookup({ point: { forecast: "https://api.weather.gov.invalid/forecast" } });

  expect(await fetchWind()).toEqual({ isUS: true, rows: [] });
  expect(listRequestUrls()).toHaveLength(1);
});

test("clears isUS when the point lookup responds with 404", async () => {
  expect(await fetchWind(ANNECY)).toEqual({ isUS: false, rows: [] });
});

test.each([403, 429, 500, 503])("omits isUS when the point lookup responds with %i", async (status) => {
  enqueueResponse(status);

  expect(await fetchWind()).toEqual({ rows: [] });
});

test("logs a failed lookup", async () => {
  services.weather.usBehavior = "truncated";

  await fetchWind();

  expect(services.reportError).toHaveBeenCalledWith(expect.any(SyntaxError));
});

test("sets isUS for a point whose forecast link is null", async () => {
  enqueueResponse(200, { forecast: null });

  expect(await fetchWind()).toEqual({ isUS: true, rows: [] });
});

test.each([404, 500])("sets isUS when the forecast link responds with %i", async (status) => {
  enqueueResponse(200, { forecast: FORECAST_URL });
  enqueueResponse(status);

  expect(await fetchWind()).toEqual({ isUS: true, rows: [] });
});

test("follows the link of a marine point", async () => {
  enqueueLookup({ point: { type: "marine" } });

  expect((await fetchWind()).rows).toHaveLength(1);
});

test("accepts a null speed and an empty direction", async () => {
  enqueueLookup({ period: { windSpeed: null, windDirection: "" } });

  expect((await fetchWind()).rows).toMatchObject([{ speedText: null, dirText: null }]);
});

test("returns no rows for a period with an invalid time", async () => {
  enqueueLookup({ period: { startTime: "this afternoon" } });

  expect((await fetchWind()).rows).toEqual([]);
});

describe.each([403, 429, 503])("after status %i with Retry-After: 60", (status) => {
  test.each([
    [59_999, 1],
    [60_000, 3],
  ])("a lookup %i ms later brings the request count to %i", async (elapsedMs, expectedCount) => {
    jest.useFakeTimers();
    services.fetch.mockResolvedValueOnce(createJsonResponse(status, {}, { "Retry-After": "60" }));
    await fetchWind();
    jest.advanceTimersByTime(elapsedMs);

    await fetchWind();

    expect(listRequestUrls()).toHaveLength(expectedCount);
  });
});
