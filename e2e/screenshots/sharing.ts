import type { Page } from "playwright-core";

import { MIRANDA, RIVER, TROMSO } from "../../dev/sampleData";
import { JUNEAU } from "../../dev/sampleTideLocations";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton, scrollToText, waitForText } from "../pageActions";

/** At `RIVER`, a major period crosses each end of this date. */
const THREE_MAJORS_NOW = "2027-10-14T16:00:00Z";
const TIDAL_BLIND = {
  ...JUNEAU,
  name: MIRANDA.name,
  shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 },
};

async function openViewShare(page: Page, viewLabel: string, formatLabel: string): Promise<void> {
  await openTab(page, "Week");
  await page.getByRole("tab", { name: viewLabel, exact: true }).click();
  await pressButton(page, /^Share /);
  await page.getByRole("tab", { name: formatLabel, exact: true }).click();
}

async function openCustomRange(page: Page): Promise<void> {
  await openViewShare(page, "Month", "PDF");
  await pressButton(page, /^Dates, /);
  await page.getByRole("radio", { name: /^Custom/ }).click();
}

async function openShareFormat(page: Page, formatLabel: string): Promise<void> {
  await pressButton(page, "Share this day");
  await page.getByRole("tab", { name: formatLabel, exact: true }).click();
}

export const cases: BrowserCase[] = [
  { name: "share-image", locations: [RIVER], run: (page) => openShareFormat(page, "Image") },
  { name: "share-text", locations: [RIVER], run: (page) => openShareFormat(page, "Text") },
  {
    name: "share-calendar",
    locations: [RIVER],
    scenario: { now: THREE_MAJORS_NOW },
    run: (page) => openShareFormat(page, "Calendar"),
  },
  {
    name: "share-long-name",
    locations: [{ ...RIVER, name: MIRANDA.name }],
    scenario: { now: THREE_MAJORS_NOW },
    async run(page) {
      await openShareFormat(page, "Image");
      await page.getByRole("switch", { name: "Include coordinates" }).click();
      await scrollToText(page, "Moonwake");
    },
  },
  {
    name: "share-polar",
    locations: [TROMSO],
    scenario: { now: "2026-07-24T10:00:00Z" },
    async run(page) {
      await openShareFormat(page, "Image");
      await scrollToText(page, "Times in CEST");
    },
  },
  {
    name: "share-image-tides",
    locations: [TIDAL_BLIND],
    async run(page) {
      await openShareFormat(page, "Image");
      await scrollToText(page, /^Times in /);
    },
  },
  { name: "share-month-pdf", locations: [TIDAL_BLIND], run: (page) => openViewShare(page, "Month", "PDF") },
  { name: "share-week-calendar", locations: [TIDAL_BLIND], run: (page) => openViewShare(page, "Week", "Calendar") },
  { name: "share-best-days", locations: [RIVER], run: (page) => openViewShare(page, "Best days", "CSV") },
  { name: "share-custom", locations: [{ ...RIVER, name: "84QVG92X+2X" }], run: openCustomRange },
  {
    name: "share-invalid-range",
    locations: [RIVER],
    async run(page) {
      await openCustomRange(page);
      await pressButton(page, /^First day, /);
      await pressButton(page, "Next month");
      await pressButton(page, /^Sunday, November 28/);
      await waitForText(page, "The last day comes before the first.");
    },
  },
  {
    name: "share-dates-dialog",
    locations: [RIVER],
    async run(page) {
      await openShareFormat(page, "Image");
      await pressButton(page, /^Dates, /);
    },
  },
  {
    name: "share-name-dialog",
    locations: [RIVER],
    async run(page) {
      await openShareFormat(page, "Image");
      await pressButton(page, /^Name, /);
    },
  },
];
