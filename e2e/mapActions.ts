import type { Locator, Page } from "playwright-core";

import { restartApp } from "./createBrowserSession";
import { openTab, pressButton } from "./pageActions";

const ZOOM_OUT_STEP_COUNT = 3;
/** Leaflet ignores a zoom during the animation of the previous one. */
const ZOOM_ANIMATION_MS = 600;

/** Returns the marker whose accessible name matches `name`. */
export function getMarker(page: Page, name: string | RegExp): Locator {
  return page.frameLocator("iframe").getByRole("button", { name });
}

/** Opens the Map view of Locations, and returns the Leaflet container once it has a marker. */
export async function openMapView(page: Page): Promise<Locator> {
  await openTab(page, "Locations");
  await page.getByRole("tab", { name: "Map" }).click();
  await getMarker(page, /./).first().waitFor();
  return page.frameLocator("iframe").locator("#map");
}

/** Caches the active location's forecast, and then opens the Map view without a network. */
export async function openMapOffline(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^Weather: \d/ }).waitFor();
  await restartApp(page, { network: "offline" });
  await openMapView(page);
}

export async function zoomOutToClusters(page: Page): Promise<void> {
  for (let stepIndex = 0; stepIndex < ZOOM_OUT_STEP_COUNT; stepIndex += 1) {
    await pressButton(page, "Zoom out");
    await page.waitForTimeout(ZOOM_ANIMATION_MS);
  }
  await getMarker(page, /^\d+ places$/)
    .first()
    .waitFor();
}
