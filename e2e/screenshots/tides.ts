import type { Page } from "playwright-core";

import type { Location } from "@/features/locations/Location";

import { ANNECY } from "../../dev/sampleData";
import { BLUFF, JUNEAU, PENSACOLA } from "../../dev/sampleTideLocations";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton, scrollToText, waitForText } from "../pageActions";

const withStages: Location = { ...JUNEAU, preferredTideStages: ["rising", "high"] };
const saintMarks: Location = { ...PENSACOLA, name: "St. Marks", lat: 30.1503, lon: -84.2106 };

async function openOptions(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Hours, wind and tides/);
}

async function openStationPicker(page: Page): Promise<void> {
  await openOptions(page);
  await pressButton(page, /^Tide station, /);
}

export const cases: BrowserCase[] = [
  { name: "tides-day", locations: [JUNEAU], run: (page) => waitForText(page, /^Tide · /) },
  { name: "tides-day-diurnal", locations: [PENSACOLA], run: (page) => scrollToText(page, "Noon") },
  {
    name: "tides-day-estimate",
    locations: [BLUFF],
    settings: { lengthUnit: "metric" },
    run: (page) => scrollToText(page, "Noon"),
  },
  {
    name: "tides-offer",
    locations: [{ ...JUNEAU, tideStationId: undefined }],
    run: (page) => scrollToText(page, "Show tides"),
  },
  { name: "tides-offer-moved", locations: [saintMarks], run: (page) => scrollToText(page, /^Switch tides to /) },
  {
    name: "tides-paused",
    locations: [{ ...PENSACOLA, lat: 33 }],
    run: (page) => scrollToText(page, "Tides are paused"),
  },
  { name: "tides-options", locations: [withStages], run: openOptions },
  { name: "tides-options-inland", locations: [ANNECY], run: openOptions },
  { name: "tides-picker", locations: [withStages], run: openStationPicker },
  { name: "tides-station", locations: [BLUFF], run: (page) => pressButton(page, /^Tide station: /) },
];
