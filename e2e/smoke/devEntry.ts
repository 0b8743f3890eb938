import assert from "node:assert/strict";

import type { Page } from "playwright-core";

import type { BrowserCase } from "../BrowserCase";
import { pressButton, waitForText } from "../pageActions";

/** Takes the bundle options from the page, because a manifest request makes the Expo CLI contact its own host. */
async function fetchPhoneBundle(page: Page, platform: string): Promise<string> {
  const script = page.locator('script[src*=".bundle"]');
  const bundleUrl = new URL(await script.evaluate((element: HTMLScriptElement) => element.src));
  bundleUrl.searchParams.set("platform", platform);
  return (await fetch(bundleUrl.href)).text();
}

export const cases: BrowserCase[] = [
  {
    name: "the scenario menu restarts the app with the selected failure",
    async run(page) {
      await pressButton(page, "Open the scenario menu");
      await page.getByRole("radio", { name: "failingReads" }).click();
      await pressButton(page, "Restart with this scenario");
      await waitForText(page, "Couldn’t open your saved places");
    },
  },
  ...["ios", "android"].map((platform): BrowserCase => ({
    name: `the ${platform} development bundle contains the device services`,
    async run(page) {
      const bundle = await fetchPhoneBundle(page, platform);
      assert.ok(bundle.includes("function createDeviceServices("), "The bundle lacks createDeviceServices");
    },
  })),
];
