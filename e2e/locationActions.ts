import type { Locator, Page } from "playwright-core";

import { openTab, pressButton } from "./pageActions";

export async function openEditorTab(page: Page, tabName: "GPS" | "Manual" | "Map"): Promise<void> {
  await pressButton(page, "Add place");
  await page.getByRole("tab", { name: tabName }).click();
}

export async function openRiverMenu(page: Page): Promise<void> {
  await openTab(page, "Locations");
  await pressButton(page, "Options for River");
}

export async function selectRiverMenuItem(page: Page, name: string): Promise<void> {
  await openRiverMenu(page);
  await page.getByRole("menuitem", { name }).click();
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}

/** Returns the Leaflet container inside the map page once it shows a tile. */
export async function waitForMap(page: Page): Promise<Locator> {
  const map = page.frameLocator("iframe").locator("#map");
  await map.locator(".leaflet-tile-loaded").first().waitFor();
  return map;
}
