import { CURRENT_LOCATION_ID } from "@/features/locations/Location";

import { createNumberedLocations } from "../../dev/createNumberedLocations";
import { ANNECY, createLocation, MIRANDA, RIVER } from "../../dev/sampleData";
import { LANDING, STANDS } from "../../dev/sampleStands";
import type { BrowserCase } from "../BrowserCase";
import { fillFields, openEditorTab, openRiverMenu, selectRiverMenuItem, waitForMap } from "../locationActions";
import { openTab, pressButton, waitForText } from "../pageActions";

const LAST_FIX = createLocation({
  id: CURRENT_LOCATION_ID,
  name: "Current location",
  updatedAt: "2027-10-17T13:00:00.000Z",
});
const LOCATIONS = [RIVER, ANNECY, MIRANDA, LAST_FIX];
const RIVER_FIELDS = { Latitude: "45.5", Longitude: "-122.6", Name: "River" };

export const cases: BrowserCase[] = [
  { name: "welcome", run: (page) => waitForText(page, "Add a place or use GPS") },
  { name: "welcome-denied", scenario: { gps: "permissionDenied" }, run: (page) => pressButton(page, "Use GPS") },
  {
    name: "welcome-storage-error",
    scenario: { storage: "failingReads" },
    run: (page) => waitForText(page, "Try again"),
  },
  { name: "locations", locations: LOCATIONS, run: (page) => openTab(page, "Locations") },
  { name: "locations-long", locations: createNumberedLocations(1000), run: (page) => openTab(page, "Locations") },
  {
    name: "locations-stands",
    locations: [...STANDS, LANDING, ...LOCATIONS],
    settings: { locationSortKey: "name" },
    run: (page) => openTab(page, "Locations"),
  },
  {
    name: "locations-sort",
    locations: LOCATIONS,
    async run(page) {
      await openTab(page, "Locations");
      await pressButton(page, "Sort places");
    },
  },
  {
    name: "locations-nearby-hours",
    locations: [{ ...RIVER, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 } }, ...STANDS, LANDING],
    async run(page) {
      await selectRiverMenuItem(page, "Hours, wind and tides");
      await pressButton(page, /^Apply to nearby places/);
    },
  },
  { name: "locations-menu", locations: LOCATIONS, scenario: { gps: "permissionDenied" }, run: openRiverMenu },
  { name: "locations-rename", locations: LOCATIONS, run: (page) => selectRiverMenuItem(page, "Rename") },
  { name: "locations-delete", locations: LOCATIONS, run: (page) => selectRiverMenuItem(page, "Delete") },
  {
    name: "locations-device-zone",
    locations: [RIVER, { ...ANNECY, needsTimeZoneRefresh: true }],
    scenario: { network: "offline" },
    run: (page) => openTab(page, "Locations"),
  },
  {
    name: "locations-forget",
    locations: LOCATIONS,
    async run(page) {
      await openTab(page, "Locations");
      await pressButton(page, "Options for Current location");
      await page.getByRole("menuitem", { name: "Turn off and forget" }).click();
    },
  },
  {
    name: "locations-empty",
    locations: [RIVER],
    async run(page) {
      await selectRiverMenuItem(page, "Delete");
      await pressButton(page, "Delete");
    },
  },
  {
    name: "editor-decimal",
    async run(page) {
      await openEditorTab(page, "Manual");
      await fillFields(page, RIVER_FIELDS);
    },
  },
  {
    name: "editor-dms",
    settings: { coordFormat: "dms" },
    async run(page) {
      await openEditorTab(page, "Manual");
      await fillFields(page, {
        "Latitude degrees": `40°26'46"N 79°58'56.25"W`,
        "Latitude minutes": "61",
        Name: "Duck blind",
      });
    },
  },
  {
    name: "editor-hemisphere",
    locations: [RIVER],
    async run(page) {
      await openTab(page, "Locations");
      await openEditorTab(page, "Manual");
      await fillFields(page, { Latitude: "44.6", Longitude: "121.3", Name: "Canyon" });
      await pressButton(page, "Save");
    },
  },
  {
    name: "editor-time-zone",
    async run(page) {
      await openEditorTab(page, "Manual");
      await pressButton(page, "Time zone, Automatic");
      await fillFields(page, { "Filter by name": "central" });
    },
  },
  {
    name: "editor-view-center",
    async run(page) {
      await openEditorTab(page, "Manual");
      await fillFields(page, { Name: "Oak", Latitude: "https://caltopo.com/map.html#ll=44.5123,-89.5456&z=15" });
    },
  },
  {
    name: "editor-save-error",
    scenario: { storage: "failingWrites" },
    async run(page) {
      await openEditorTab(page, "Manual");
      await fillFields(page, RIVER_FIELDS);
      await pressButton(page, "Save");
    },
  },
  { name: "editor-gps-searching", scenario: { gps: "timeout" }, run: (page) => openEditorTab(page, "GPS") },
  { name: "editor-gps-off", scenario: { gps: "servicesOff" }, run: (page) => openEditorTab(page, "GPS") },
  {
    name: "editor-gps-earlier-position",
    scenario: { gps: "timeout" },
    async run(page) {
      await openEditorTab(page, "Manual");
      await fillFields(page, RIVER_FIELDS);
      await page.getByRole("tab", { name: "GPS" }).click();
    },
  },
  { name: "editor-gps", scenario: { gps: "poorFix" }, run: (page) => openEditorTab(page, "GPS") },
  {
    name: "editor-map",
    async run(page) {
      await openEditorTab(page, "Manual");
      await fillFields(page, RIVER_FIELDS);
      await page.getByRole("tab", { name: "Map" }).click();
      await waitForMap(page);
    },
  },
  {
    name: "editor-map-offline",
    scenario: { network: "offline" },
    async run(page) {
      await openEditorTab(page, "Map");
      await waitForText(page, "Offline. Pins still work.");
    },
  },
];
