import type { Locator, Page } from "playwright-core";

import { pressButton } from "./pageActions";

export async function openEditorTab(page: Page, tabName: "GPS" | "Manual" | "Map"): Promise<void> {
  await pressButton(page, "Add place");
  await page.getByRole("tab", { name: tabName }).click();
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

/** Drags horizontally from the centre of `target`, and pauses before the release so that there is no inertia. */
export async function dragHorizontally(target: Locator, distancePx: number): Promise<void> {
  const page = target.page();
  const box = await target.boundingBox();
  if (box === null) throw new Error(`target must be visible, received ${target}`);
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distancePx, y, { steps: 8 });
  await page.waitForTimeout(200);
  await page.mouse.up();
}
