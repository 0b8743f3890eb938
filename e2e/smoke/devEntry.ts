import assert from "node:assert/strict";

import type { BrowserCase } from "../BrowserCase";
import { pressButton, waitForText } from "../pageActions";

/** Requests the bundle as Expo Go and development builds do. */
async function fetchPhoneBundle(serverUrl: string, platform: string): Promise<string> {
  const response = await fetch(serverUrl, { headers: { "expo-platform": platform, accept: "application/json" } });
  const manifest: { launchAsset: { url: string } } = await response.json();
  const { pathname, search } = new URL(manifest.launchAsset.url);
  return (await fetch(serverUrl + pathname + search)).text();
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
      const bundle = await fetchPhoneBundle(new URL(page.url()).origin, platform);
      assert.ok(bundle.includes("function createDeviceServices("), "The bundle lacks createDeviceServices");
    },
  })),
];
