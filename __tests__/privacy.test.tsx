import { launchApp, resumeApp } from "@tests/support/launchApp";
import { addLocation, readStoredLocations } from "@tests/support/locationActions";
import { openTab, pressButton } from "@tests/support/userActions";
import { openWeather } from "@tests/support/weatherActions";

/** Adds a US location, a French one and a GPS fix, and visits every tab and the Weather screen. */
async function runSession() {
  const services = await launchApp();
  await addLocation({ name: "Secret hole", lat: 45.512345, lon: -122.612345 });
  await openWeather();
  await pressButton("Refresh weather");
  await pressButton("Back");
  await addLocation({ name: "Secret marsh", lat: 47.312345, lon: -2.212345 });
  for (const tabName of ["Week", "Settings", "Locations"]) await openTab(tabName);
  await pressButton("Use GPS");
  await resumeApp(services, "2027-10-18T12:00:00Z");
  return services;
}

test("requests go only to the two weather hosts, over HTTPS", async () => {
  const { weather } = await runSession();

  const origins = new Set(weather.requests.map(({ url }) => new URL(url).origin));

  expect(origins).toEqual(new Set(["https://api.open-meteo.com", "https://api.weather.gov"]));
});

test("no request bypasses the injected fetch", async () => {
  const globalFetch = jest
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new Error("Unexpected call to the global fetch"));

  await runSession();

  expect(globalFetch).not.toHaveBeenCalled();
});

test("no request contains a location's name or id", async () => {
  const services = await runSession();
  const savedIds = (await readStoredLocations(services))
    .filter(({ source }) => source === "manual")
    .map(({ id }) => id);

  const requestText = JSON.stringify(services.weather.requests);

  expect(savedIds).toHaveLength(2);
  expect(requestText).not.toMatch(new RegExp(["secret", ...savedIds].join("|"), "i"));
});

test("no request contains a coordinate with more than 3 decimals", async () => {
  const { weather } = await runSession();

  expect(weather.requests.filter(({ url }) => /\.\d{4}/.test(url))).toEqual([]);
});

test("the only request headers are Accept and User-Agent", async () => {
  const { weather } = await runSession();

  const headerNames = weather.requests.flatMap(({ headers }) => Object.keys(headers));

  expect(new Set(headerNames)).toEqual(new Set(["Accept", "User-Agent"]));
});
