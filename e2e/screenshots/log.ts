import type { Page } from "playwright-core";

import { copyLocation } from "@/features/log/copyLocation";
import type { Entry, Trip } from "@/features/log/Trip";
import { MINUTE_MS } from "@/utils/durations";

import { createSampleTrips, JETTY, SAMPLE_TRIP_LOCATIONS } from "../../dev/createSampleTrips";
import { MIRANDA } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton, scrollToText, waitForText } from "../pageActions";

/** 2:48 PM at `JETTY`, in a major. */
const NOW = "2027-10-17T19:48:00.000Z";

function createEntry(species: string, count: number, ageMinutes: number, note = ""): Entry {
  const timeMs = Date.parse(NOW) - ageMinutes * MINUTE_MS;
  const weather = { timeMs, tempC: 24, code: 1, windKph: 14, windDirDeg: 140, pressureHpa: 1017 };
  return { id: species, timeMs, species, count, note, weather };
}

const OPEN_TRIP: Trip = {
  id: "open",
  location: copyLocation(JETTY),
  startMs: Date.parse(NOW) - 108 * MINUTE_MS,
  endMs: null,
  note: "Green water at the end of the rocks.",
  entries: [createEntry("Speckled trout", 2, 40), createEntry("Redfish", 1, 8, "27 inches, on a gold spoon")],
  updatedAt: NOW,
};

const LONG_NAME_TRIP: Trip = {
  ...OPEN_TRIP,
  location: { ...copyLocation(MIRANDA), isDeviceTimeZone: true },
  entries: [createEntry("Eastern bar-tailed godwit, kuaka (adult)", 4200, 8)],
};

const season = { locations: SAMPLE_TRIP_LOCATIONS, trips: createSampleTrips(30), scenario: { now: NOW } };
const liveSeason = { ...season, trips: [OPEN_TRIP, ...season.trips] };

/** Returns the steps that open the Log tab and press each of `buttonNames`. */
function createSteps(...buttonNames: (string | RegExp)[]): BrowserCase["run"] {
  return async (page) => {
    await openTab(page, "Log");
    await waitForText(page, /^(\d+ trips?|No trips yet)/);
    for (const name of buttonNames) await pressButton(page, name);
  };
}

async function openAnalysis(page: Page): Promise<void> {
  await openTab(page, "Log");
  await page.getByRole("tab", { name: "What works" }).click();
  await waitForText(page, "Too early to tell");
}

export const cases: BrowserCase[] = [
  { name: "log-trips", ...liveSeason, run: createSteps() },
  { name: "log-empty", locations: [JETTY], run: createSteps() },
  {
    name: "log-long-names",
    ...season,
    trips: [LONG_NAME_TRIP, { ...LONG_NAME_TRIP, id: "ended", endMs: Date.parse(NOW) }],
    run: createSteps(),
  },
  { name: "log-overdue", ...liveSeason, scenario: { now: "2027-10-18T15:00:00.000Z" }, run: createSteps() },
  { name: "log-repeat", ...liveSeason, run: createSteps("Catch or sighting") },
  { name: "log-since-when", ...season, run: createSteps("Catch or sighting", "Log Redfish") },
  { name: "log-trip", ...liveSeason, run: createSteps(/show trip$/) },
  { name: "log-entry-editor", ...liveSeason, run: createSteps("Catch or sighting", /^Something else/) },
  { name: "log-export", ...season, run: createSteps("Export log") },
  {
    name: "log-write-error",
    ...season,
    scenario: { now: NOW, storage: "failingWrites" },
    run: createSteps("Start trip"),
  },
  { name: "log-trip-calendar", ...season, run: createSteps("Add a past trip", /^Start date/) },
  {
    name: "log-trip-editor",
    ...season,
    async run(page) {
      await createSteps("Add a past trip")(page);
      await page.getByRole("textbox", { name: "Start time" }).fill("630");
      await page.getByRole("textbox", { name: "End time" }).fill("5am");
      await pressButton(page, "Save");
    },
  },
  {
    name: "log-no-place",
    locations: [JETTY],
    async run(page) {
      await openTab(page, "Locations");
      await pressButton(page, `Options for ${JETTY.name}`);
      await page.getByRole("menuitem", { name: "Delete" }).click();
      await pressButton(page, "Delete");
      await openTab(page, "Log");
    },
  },
  { name: "log-analysis", ...liveSeason, run: openAnalysis },
  { name: "log-analysis-empty", locations: [JETTY], run: openAnalysis },
  {
    name: "log-analysis-groups",
    ...season,
    async run(page) {
      await openAnalysis(page);
      await scrollToText(page, "By stars");
    },
  },
];
