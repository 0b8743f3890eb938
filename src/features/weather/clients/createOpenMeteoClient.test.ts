import { RIVER } from "@dev/sampleData";
import { createJsonResponse, createWeatherServices, NOW_MS } from "@tests/support/weatherFixtures";

import { createOpenMeteoClient } from "./createOpenMeteoClient";

let services;
let client;

function fetchForecast(coordinates = RIVER) {
  return client.fetchForecast(coordinates, new AbortController().signal);
}

function getLastQuery() {
  return Object.fromEntries(new URL(services.fetch.mock.lastCall[0]).searchParams);
}

function failNextRequest(status, reason, headers) {
  services.fetch.mockResolvedValueOnce(createJsonResponse(status, { error: true, reason }, headers));
}

function setResponseTimeZone(timezone) {
  services.fetch.mockImplementation(async (url, options) => {
    const response = await services.weather.fetch(url, options);
    return createJsonResponse(200, { ...JSON.parse(await response.text()), timezone });
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  services = createWeatherServices();
  client = createOpenMeteoClient(services);
});

test("requests one past day and seven forecast days, with hourly pressure and gusts and without past_hours", async () => {
  await fetchForecast();

  expect(getLastQuery()).toEqual({
    latitude: "45.5",
    longitude: "-122.6",
    current: expect.stringContaining("wind_gusts_10m,pressure_msl"),
    hourly: expect.stringContaining("precipitation_probability,pressure_msl,wind_gusts_10m,is_day"),
    daily: expect.stringContaining("wind_speed_10m_max,wind_direction_10m_dominant"),
    forecast_days: "7",
    past_days: "1",
    timezone: "auto",
  });
});

test("rounds coordinates to 3 decimals", async () => {
  await fetchForecast({ lat: 51.477928, lon: -0.0000004 });

  expect(getLastQuery()).toMatchObject({ latitude: "51.478", longitude: "0" });
});

test.each(["Etc/GMT+9", "Asia/Calcutta", "Europe/Kiev"])("accepts the zone %s", async (timeZone) => {
  setResponseTimeZone(timeZone);

  expect((await fetchForecast()).timeZone).toBe(timeZone);
});

test("omits a zone that the zone database lacks", async () => {
  setResponseTimeZone("Mars/Olympus");

  expect((await fetchForecast()).timeZone).toBeUndefined();
});

test("retries without the timezone parameter after an Invalid timezone error", async () => {
  failNextRequest(400, "Invalid timezone");

  expect((await fetchForecast()).hourly).toHaveLength(192);
  expect(getLastQuery()).not.toHaveProperty("timezone");
});

test("omits the GMT zone of a retried request", async () => {
  failNextRequest(400, "Invalid timezone");

  expect((await fetchForecast()).timeZone).toBeUndefined();
});

test.each([400, 429, 500, 503])("rejects status %i without a retry", async (status) => {
  failNextRequest(status, "Failure");

  await expect(fetchForecast()).rejects.toThrow(`status ${status}`);
  expect(services.fetch).toHaveBeenCalledTimes(1);
});

test("rejects truncated JSON that has status 200", async () => {
  services.weather.behavior = "truncated";

  await expect(fetchForecast()).rejects.toThrow(SyntaxError);
});

describe.each([
  ["60", 60_000],
  ["Sun, 17 Oct 2027 16:04:00 GMT", 120_000],
  ["999999999", 3_600_000],
])("after Retry-After: %s", (retryAfter, backoffMs) => {
  beforeEach(async () => {
    failNextRequest(429, "Request limit exceeded", { "Retry-After": retryAfter });
    await expect(fetchForecast()).rejects.toThrow("status 429");
  });

  test(`sends no request for ${backoffMs} ms`, async () => {
    jest.advanceTimersByTime(backoffMs - 1);

    await expect(fetchForecast()).rejects.toThrow("rate limited");
    expect(services.fetch).toHaveBeenCalledTimes(1);
  });

  test(`sends requests again after ${backoffMs} ms`, async () => {
    jest.advanceTimersByTime(backoffMs);

    expect((await fetchForecast()).timeZone).toBe(RIVER.timeZone);
  });
});
