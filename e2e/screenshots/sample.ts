import type { Page } from "playwright-core";

import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton, waitForText } from "../pageActions";

// The sample scenario. The README's picture joins the first four cases.

const scenario = { data: "sample", now: "2027-11-05T11:24:00Z" } as const;

async function openView(page: Page, tabName: string, viewName: string): Promise<void> {
  await openTab(page, tabName);
  await page.getByRole("tab", { name: viewName, exact: true }).click();
}

async function openStandView(page: Page, tabName: string, viewName: string): Promise<void> {
  await openTab(page, "Locations");
  await pressButton(page, /^Creek crossing/);
  await openView(page, tabName, viewName);
  await waitForText(page, /wind/i);
}

export const cases: BrowserCase[] = [
  { name: "sample-day", scenario, run: (page) => waitForText(page, /^Tide · /) },
  { name: "sample-compare", scenario, run: (page) => openStandView(page, "Locations", "Compare") },
  { name: "sample-map", scenario, run: (page) => openStandView(page, "Locations", "Map") },
  { name: "sample-analysis", scenario, run: (page) => openView(page, "Log", "What works") },
  { name: "sample-list", scenario, run: (page) => openStandView(page, "Locations", "List") },
  { name: "sample-week", scenario, run: (page) => openStandView(page, "Week", "Week") },
  { name: "sample-trips", scenario, run: (page) => openTab(page, "Log") },
];
