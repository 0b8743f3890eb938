import { createNumberedLocations } from "../../dev/createNumberedLocations";
import { MIRANDA, RIVER } from "../../dev/sampleData";
import { LANDING, STANDS } from "../../dev/sampleStands";
import type { BrowserCase } from "../BrowserCase";
import { selectRiverMenuItem, waitForMap } from "../locationActions";
import { getMarker, openMapOffline, openMapView, zoomOutToClusters } from "../mapActions";
import { dragHorizontally, pressButton, waitForText } from "../pageActions";

const locations = [...STANDS, LANDING];

export const cases: BrowserCase[] = [
  {
    name: "map",
    locations,
    async run(page) {
      await openMapView(page);
      await waitForMap(page);
      await dragHorizontally(page.getByRole("slider", { name: "Forecast hour" }), -40);
    },
  },
  { name: "map-offline", locations, run: openMapOffline },
  {
    name: "map-error",
    locations: [MIRANDA, { ...MIRANDA, id: "hide", name: "North hide", lat: -37.178, preferredWinds: ["N"] }],
    scenario: { weather: "serverError" },
    async run(page) {
      await openMapView(page);
    },
  },
  {
    name: "map-updating",
    locations,
    scenario: { weather: "timeout" },
    async run(page) {
      await openMapView(page);
      await waitForText(page, "Updating weather…");
    },
  },
  {
    name: "map-clusters",
    locations: createNumberedLocations(1000),
    settings: { activeLocationId: "waypoint-500" },
    async run(page) {
      await openMapView(page);
      await zoomOutToClusters(page);
    },
  },
  {
    name: "map-same-position",
    locations: [RIVER, { ...RIVER, id: "blind", name: "Ground blind" }],
    async run(page) {
      await openMapView(page);
      await getMarker(page, /^River/).click();
    },
  },
  {
    name: "map-add",
    locations,
    async run(page) {
      await openMapView(page);
      await pressButton(page, "Add place at map center");
      await page.locator("iframe").nth(1).contentFrame().locator(".leaflet-tile-loaded").first().waitFor();
    },
  },
  {
    name: "map-empty",
    locations: [RIVER],
    async run(page) {
      await selectRiverMenuItem(page, "Delete");
      await pressButton(page, "Delete");
      await page.getByRole("tab", { name: "Map" }).click();
      await waitForMap(page);
    },
  },
];
