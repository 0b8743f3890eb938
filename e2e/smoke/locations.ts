import assert from "node:assert/strict";

import type { Page } from "playwright-core";

import { CURRENT_LOCATION_ID, CURRENT_LOCATION_NAME } from "@/features/locations/Location";
import { DOUBLE_TAP_TIMEOUT_MS } from "@/features/map/page/createSingleTapFilter";

import { createNumberedLocations } from "../../dev/createNumberedLocations";
import { ANNECY, RIVER, SAMPLE_NOW } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { restartApp } from "../createBrowserSession";
import { fillFields, getField, openEditorTab, waitForMap } from "../locationActions";
import { dragHorizontally, openTab, pressButton, waitForText } from "../pageActions";

/** The map opens on 30° N, 40° W at zoom 1, where the world is 512 px wide. */
const DEGREES_PER_PIXEL = 360 / 512;
/** The status bar and home indicator of a 390 x 844 phone. */
const PHONE_INSETS_HEIGHT = 47 + 34;
const PREVIEW_STRIP_HEIGHT = 24;

async function assertPinLongitude(
  page: Page,
  expectedMagnitudeDeg: number,
  hemisphere: "East" | "West",
): Promise<void> {
  await (await waitForMap(page)).locator(".pin").waitFor();
  const magnitudeDeg = Number(await getField(page, "Longitude").inputValue());
  assert.ok(
    Math.abs(magnitudeDeg - expectedMagnitudeDeg) <= 2 * DEGREES_PER_PIXEL,
    `Expected a longitude of ${expectedMagnitudeDeg}, received ${magnitudeDeg}`,
  );
  assert.ok(await page.getByRole("radio", { name: hemisphere }).isChecked(), `Expected ${hemisphere} to be checked`);
}

export const cases: BrowserCase[] = [
  {
    name: "a location entered on first launch shows times in its zone and persists across a restart",
    async run(page) {
      await waitForText(page, /^Use GPS$/);
      await pressButton(page, "Add place");
      await fillFields(page, { Name: "River", Latitude: "45.5", Longitude: "-122.6" });
      await pressButton(page, "Save");
      await page.getByLabel("Sunrise: 7:29 AM").waitFor();

      await restartApp(page, { network: "offline" });

      await waitForText(page, "River");
      await waitForText(page, "45.5000° N, 122.6000° W · PDT");
    },
  },
  {
    name: "a tap on the map page sets the pin and the fields",
    async run(page) {
      await openEditorTab(page, "Map");

      await (await waitForMap(page)).click();

      await assertPinLongitude(page, 40, "West");
    },
  },
  {
    name: "a double tap on the map page does not move the pin",
    async run(page) {
      await openEditorTab(page, "Map");
      const map = await waitForMap(page);
      await map.click();
      await assertPinLongitude(page, 40, "West");

      await map.dblclick({ position: { x: 60, y: 150 } });
      await page.waitForTimeout(2 * DOUBLE_TAP_TIMEOUT_MS);

      await assertPinLongitude(page, 40, "West");
    },
  },
  {
    name: "a tap on a wrapped copy of the world gives a longitude within 180 degrees",
    async run(page) {
      await openEditorTab(page, "Map");
      const map = await waitForMap(page);
      const mapWidthPx = await map.evaluate((element) => element.clientWidth);
      const quarterWorldPx = 90 / DEGREES_PER_PIXEL;

      // The drag centres 130° W, so the tap is at 220° W.
      await dragHorizontally(map, quarterWorldPx);
      await map.click({ position: { x: mapWidthPx / 2 - quarterWorldPx, y: 150 } });

      await assertPinLongitude(page, 140, "East");
      const pinLeftPx = await map.locator(".pin").evaluate((element) => element.getBoundingClientRect().left);
      assert.ok(
        pinLeftPx > 0 && pinLeftPx < mapWidthPx / 2,
        `Expected the pin on the tapped copy, received x ${pinLeftPx}`,
      );
    },
  },
  {
    name: "the map page reports missing tiles and still draws a typed pin",
    scenario: { network: "offline" },
    async run(page) {
      await openEditorTab(page, "Map");
      await waitForText(page, "Offline. Pins still work.");

      await fillFields(page, { Latitude: "45.5", Longitude: "-122.6" });

      await page.frameLocator("iframe").locator(".pin").waitFor();
    },
  },
  {
    name: "seven saved rows with a wind verdict fit a phone below the filter field and the current location",
    locations: [
      ...createNumberedLocations(8).map((location) => ({ ...location, preferredWinds: ["N" as const] })),
      { ...RIVER, id: CURRENT_LOCATION_ID, name: CURRENT_LOCATION_NAME, updatedAt: SAMPLE_NOW },
    ],
    async run(page) {
      await openTab(page, "Locations");
      for (let number = 1; number <= 7; number += 1) {
        await page.getByRole("button", { name: new RegExp(`^Waypoint ${number} .*(mph|Calm)`) }).waitFor();
      }

      const rowBottom = await page
        .getByRole("button", { name: /^Waypoint 7/ })
        .evaluate((row) => row.getBoundingClientRect().bottom);
      const tabBarTop = await page.getByLabel("Locations tab").evaluate((tab) => tab.getBoundingClientRect().top);

      const maxRowBottom = tabBarTop + PREVIEW_STRIP_HEIGHT - PHONE_INSETS_HEIGHT;
      assert.ok(rowBottom <= maxRowBottom, `Expected a row bottom of at most ${maxRowBottom}, received ${rowBottom}`);
    },
  },
  {
    name: "swiping a location deletes it after confirmation",
    locations: [RIVER, ANNECY],
    async run(page) {
      await openTab(page, "Locations");

      await dragHorizontally(page.getByRole("button", { name: /^Lac d’Annecy/ }), -140);
      await waitForText(page, "Delete “Lac d’Annecy”?");
      await pressButton(page, "Delete");

      await waitForText(page, "1 saved place");
    },
  },
];
