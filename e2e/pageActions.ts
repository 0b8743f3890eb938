import type { Page } from "playwright-core";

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
