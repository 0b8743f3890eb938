import { MAP_PAGE_HTML } from "@/features/map/mapPageHtml.generated";
import { advanceTime, launchApp, resumeApp } from "@tests/support/launchApp";
import { addLocation } from "@tests/support/locationActions";
import { saveFields } from "@tests/support/logActions";
import { showMap } from "@tests/support/mapActions";
import { toggleReminders } from "@tests/support/reminderActions";
import { shareFormat } from "@tests/support/sharingActions";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";
import { chooseFile } from "@tests/support/waypointActions";
import { openWeather } from "@tests/support/weatherActions";

const TASK_DURATION_MS = 500;
/** Every id from the fake `createUuid` starts with this. */
const UUID_PREFIX = "00000000-0000";

async function visitWeatherAndTides() {
  await pressButton(/^Show tides/);
  await openWeather();
  await pressButton("Refresh weather");
  await pressButton("Back");
}

async function shareWeek(services) {
  await openTab("Week");
  await pressButton(/^Share /);
  await advanceTime(TASK_DURATION_MS);
  for (const formatLabel of ["PDF", "CSV", "Calendar"]) await shareFormat(services, formatLabel);
  await pressButton("Back");
}

async function logAndExportTrip() {
  await openTab("Log");
  await pressButton("Start trip");
  await pressButton("Catch or sighting");
  await saveFields({ Species: "Secret trout" });
  await pressButton("Export log");
  await pressButton("Export CSV");
}

async function importAndBackUp(services) {
  await openTab("Settings");
  await pressButton(/^Backup and import/);
  await pressButton("Back up now");
  await advanceTime(TASK_DURATION_MS);
  await chooseFile(services, "Name,Latitude,Longitude\nSecret reef,47.412345,-2.612345");
  await pressButton("Add 1 place");
}

/** Uses every feature, with a US location, a French one, an imported one and a GPS fix. */
async function runSession() {
  const services = await launchApp();
  await addLocation({ name: "Secret hole", lat: 45.512345, lon: -122.612345 });
  await visitWeatherAndTides();
  await toggleReminders();
  await pressButton("Back");
  await shareWeek(services);
  await logAndExportTrip();
  await addLocation({ name: "Secret marsh", lat: 47.312345, lon: -2.212345 });
  await importAndBackUp(services);
  await openTab("Locations");
  await pressControl("tab", "Compare");
  await showMap();
  await pressControl("tab", "List");
  await pressButton("Use GPS");
  await resumeApp(services, "2027-10-18T12:00:00Z");
  return services;
}

let weather;
let sharing;
let globalFetch;

beforeAll(async () => {
  jest.useFakeTimers();
  globalFetch = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("Unexpected call to the global fetch"));
  ({ weather, sharing } = await runSession());
});

test("requests go only to the two weather hosts, over HTTPS", () => {
  const origins = new Set(weather.requests.map(({ url }) => new URL(url).origin));

  expect(origins).toEqual(new Set(["https://api.open-meteo.com", "https://api.weather.gov"]));
});

test("no request bypasses the injected fetch", () => {
  expect(globalFetch).not.toHaveBeenCalled();
});

test("no request contains a name, a species or an id", () => {
  expect(JSON.stringify(weather.requests)).not.toMatch(new RegExp(`secret|${UUID_PREFIX}|noaa/`, "i"));
});

test("the PDF's HTML loads no resource", () => {
  expect(sharing.sharedPdfs[0].html).not.toMatch(/src=|<link|url\(|@import/);
});

test("the map page names no host but the tile server, the SVG namespace and Leaflet's credit link", () => {
  const origins = new Set(MAP_PAGE_HTML.match(/https?:\/\/[\w.-]+/g));

  expect(origins).toEqual(new Set(["https://tile.openstreetmap.org", "http://www.w3.org", "https://leafletjs.com"]));
});

test("no request contains a coordinate with more than 3 decimals", () => {
  expect(weather.requests.filter(({ url }) => /\.\d{4}/.test(url))).toEqual([]);
});

test("the only request headers are Accept and User-Agent", () => {
  const headerNames = weather.requests.flatMap(({ headers }) => Object.keys(headers));

  expect(new Set(headerNames)).toEqual(new Set(["Accept", "User-Agent"]));
});
