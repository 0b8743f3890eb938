import { createFakeResponse } from "@dev/fakes/weather/createFakeWeather";

import { fetchJson } from "./fetchJson";

const REQUEST_URL = "https://api.weather.gov/points/45.5,-122.6";

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

function createSlowFetch(headerDelayMs, bodyDelayMs) {
  return jest.fn(() => resolveAfter(headerDelayMs, { status: 200, text: () => resolveAfter(bodyDelayMs, "[1]") }));
}

/** Returns the body or the error that the request has produced after 10 s. */
async function runRequest(fetch, signal = new AbortController().signal) {
  const outcome = fetchJson(fetch, REQUEST_URL, { signal }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());

test("accepts a response that completes just before the timeout", async () => {
  expect(await runRequest(createSlowFetch(5000, 4999))).toEqual([1]);
});

test.each([
  ["the headers", 60_000, 0],
  ["the headers and the body together", 6000, 6000],
])("times out if %s take more than 10 s", async (_description, headerDelayMs, bodyDelayMs) => {
  const error = await runRequest(createSlowFetch(headerDelayMs, bodyDelayMs));

  expect(error.message).toMatch(/timeout of 10000 ms/);
});

test("aborts the request at the timeout", async () => {
  const fetch = createSlowFetch(60_000, 0);

  await runRequest(fetch);

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test("sends no request if signal is already aborted", async () => {
  const fetch = createSlowFetch(0, 0);

  await runRequest(fetch, AbortSignal.abort());

  expect(fetch).not.toHaveBeenCalled();
});

test("omits the coordinates from the error message", async () => {
  const error = await runRequest(async () => createFakeResponse(403, "<html>Access denied</html>"));

  expect(error.message).toBe("api.weather.gov responded with status 403");
});
