import type { Page } from "playwright-core";

import { DEFAULT_BEST_DAYS_SEARCH } from "@/features/settings/BestDaysSearch";

import { createLocation, MIRANDA, RIVER, TROMSO } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton, scrollToText, waitForText } from "../pageActions";

const JETTY = createLocation({
  name: "Galveston jetty",
  lat: 29.31,
  lon: -94.79,
  timeZone: "America/Chicago",
  tideStationId: "noaa/8771450",
  preferredTideStages: ["rising"],
  preferredWinds: ["SW", "W"],
  shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 },
});

async function openSegment(page: Page, name: string): Promise<void> {
  await openTab(page, "Week");
  await page.getByRole("tab", { name, exact: true }).click();
}

async function openPicker(page: Page): Promise<void> {
  await openTab(page, "Week");
  await pressButton(page, /pick a date/);
}

export const cases: BrowserCase[] = [
  { name: "week", locations: [RIVER], run: (page) => openTab(page, "Week") },
  { name: "week-options", locations: [JETTY], run: (page) => openTab(page, "Week") },
  {
    name: "week-polar",
    locations: [TROMSO],
    async run(page) {
      await openPicker(page);
      await pressButton(page, /change month/);
      await page.getByRole("radio", { name: "December" }).click();
      await pressButton(page, /December 28/);
      await scrollToText(page, "Tue 28");
    },
  },
  { name: "month", locations: [RIVER], run: (page) => openSegment(page, "Month") },
  {
    name: "month-phases",
    locations: [MIRANDA],
    async run(page) {
      await openSegment(page, "Month");
      await scrollToText(page, "Moon phases");
    },
  },
  { name: "best-days", locations: [RIVER], run: (page) => openSegment(page, "Best days") },
  {
    name: "best-days-ties",
    locations: [RIVER],
    settings: {
      bestDaysSearch: {
        ...DEFAULT_BEST_DAYS_SEARCH,
        dayCount: "custom",
        customRange: { startDate: "2027-01-01", endDate: "2027-12-31" },
      },
    },
    async run(page) {
      await openSegment(page, "Best days");
      await waitForText(page, "tied");
    },
  },
  {
    name: "best-days-reversed",
    locations: [RIVER],
    async run(page) {
      await openSegment(page, "Best days");
      await page.getByRole("radio", { name: "Custom" }).click();
      await pressButton(page, /^Last day/);
      await pressButton(page, "Previous month");
      await pressButton(page, /^Friday, October 1,/);
    },
  },
  { name: "date-picker", locations: [RIVER], run: openPicker },
  {
    name: "date-picker-years",
    locations: [MIRANDA],
    async run(page) {
      await openPicker(page);
      await pressButton(page, /change year/);
    },
  },
];
