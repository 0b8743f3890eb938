import type { Locator, Page } from "playwright-core";

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function openTab(page: Page, tabName: string): Promise<void> {
  await page.getByLabel(`${tabName} tab`).click();
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Scrolls the first visible element that has `text` to the top of its scroll view. */
export async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  const locator = page.getByText(text).filter({ visible: true }).first();
  await locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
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
