import type { Page } from "playwright-core";

import { MIRANDA, RIVER, TROMSO } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { pressButton, scrollToText } from "../pageActions";

/** At `RIVER`, a major period crosses each end of this date. */
const THREE_MAJORS_NOW = "2027-10-14T16:00:00Z";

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
];
