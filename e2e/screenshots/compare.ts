import type { Page } from "playwright-core";

import type { Location } from "@/features/locations/Location";

import { createLocation, MIRANDA, RIVER, TROMSO } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { selectRiverMenuItem } from "../locationActions";
import { openTab, pressButton, scrollToText, waitForText } from "../pageActions";

const shootingHours = { minutesBeforeSunrise: 30, minutesAfterSunset: 20 };

function createStand(name: string, fields: Partial<Location>): Location {
  return createLocation({
    id: name.toLowerCase().replace(/ /g, "-"),
    name,
    lat: 44.38,
    lon: -91.75,
    timeZone: "America/Chicago",
    shootingHours,
    ...fields,
  });
}

const CREEK = createStand("Creek crossing", { preferredWinds: ["S", "SW"] });
const EAST_STAND = createStand("Oak ridge", { lat: 44.386, preferredWinds: ["E"] });
const STANDS = [
  CREEK,
  createStand("Bean field", { lat: 44.382, preferredWinds: ["W", "NW"] }),
  createStand("Pinch point", { lat: 44.384, preferredWinds: ["SW", "W"] }),
  EAST_STAND,
  createStand("Pool 5 landing", { lat: 44.18, shootingHours: undefined }),
];

async function openCompare(page: Page): Promise<void> {
  await openTab(page, "Locations");
  await page.getByRole("tab", { name: "Compare", exact: true }).click();
  await waitForText(page, /Afternoon|No places to compare/);
}

export const cases: BrowserCase[] = [
  { name: "compare", locations: STANDS, run: openCompare },
  {
    name: "compare-zones",
    locations: [MIRANDA, RIVER, CREEK],
    settings: { comparedLocationIds: [MIRANDA.id, RIVER.id, CREEK.id] },
    run: openCompare,
  },
  {
    name: "compare-empty",
    locations: [RIVER],
    async run(page) {
      await selectRiverMenuItem(page, "Delete");
      await pressButton(page, "Delete");
      await openCompare(page);
    },
  },
  { name: "compare-ruled-out", locations: [EAST_STAND], run: openCompare },
  { name: "compare-offline", locations: [CREEK, EAST_STAND], scenario: { network: "offline" }, run: openCompare },
  { name: "compare-error", locations: [CREEK], scenario: { weather: "serverError" }, run: openCompare },
  {
    name: "compare-polar",
    locations: [{ ...TROMSO, shootingHours }],
    scenario: { now: "2027-12-18T10:00:00Z" },
    run: openCompare,
  },
  {
    name: "compare-table",
    locations: STANDS,
    async run(page) {
      await openCompare(page);
      await page.getByRole("tab", { name: /October 20/ }).click();
      await scrollToText(page, "Afternoon");
    },
  },
  {
    name: "compare-opened-window",
    locations: STANDS,
    async run(page) {
      await openCompare(page);
      await page.getByRole("tab", { name: /October 17/ }).click();
      await pressButton(page, /^Afternoon at Bean field/);
      await waitForText(page, /^Best window/);
    },
  },
  {
    name: "compare-options",
    locations: [...STANDS, MIRANDA],
    async run(page) {
      await openCompare(page);
      await pressButton(page, "Compare options");
    },
  },
];
