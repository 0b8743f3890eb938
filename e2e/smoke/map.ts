import assert from "node:assert/strict";

import type { Locator, Page } from "playwright-core";

import { createNumberedLocations } from "../../dev/createNumberedLocations";
import { createLocation } from "../../dev/sampleData";
import { CREEK, LANDING, OAK_RIDGE, STANDS } from "../../dev/sampleStands";
import type { BrowserCase } from "../BrowserCase";
import { getField, openEditorTab, waitForMap } from "../locationActions";
import { getMarker, openMapOffline, openMapView, zoomOutToClusters } from "../mapActions";
import { dragHorizontally, openTab, pressButton, waitForText } from "../pageActions";

const MARKUP_NAME = '<b>Oak</b> & "elm" </script>';
const MAX_MARKER_COUNT = 150;
const LATITUDE_TOLERANCE_DEG = 0.0001;
const WIND_LABEL_PATTERN = /^Creek crossing, .*scent goes/;

async function assertInView(marker: Locator): Promise<void> {
  const isInView = await marker.evaluate((element) => {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    return left >= 0 && top >= 0 && right <= window.innerWidth && bottom <= window.innerHeight;
  });
  assert.ok(isInView, `Expected ${marker} inside the view`);
}

async function assertEditorLatitude(page: Page, expectedDeg: number): Promise<void> {
  const latitudeDeg = Number(await getField(page, "Latitude").inputValue());
  assert.ok(
    Math.abs(latitudeDeg - expectedDeg) <= LATITUDE_TOLERANCE_DEG,
    `Expected a latitude of ${expectedDeg}, received ${latitudeDeg}`,
  );
}

export const cases: BrowserCase[] = [
  {
    name: "a tap on a map marker selects its location, and the card opens it",
    locations: STANDS,
    async run(page) {
      await openMapView(page);

      await getMarker(page, /^Oak ridge/).click();
      await pressButton(page, /^Oak ridge, /);

      await page.getByRole("button", { name: /^Oak ridge, .*change place$/ }).waitFor();
    },
  },
  {
    name: "a drag on the hour slider rotates the cone on the map",
    locations: [CREEK],
    async run(page) {
      const map = await openMapView(page);
      const initialTransform = await getMarker(page, WIND_LABEL_PATTERN).locator(".cone").getAttribute("transform");

      await dragHorizontally(page.getByRole("slider", { name: "Forecast hour" }), 60);

      await map.locator(`.cone:not([transform="${initialTransform}"])`).waitFor();
    },
  },
  {
    name: "the map draws a cone beneath its location's name",
    locations: STANDS,
    async run(page) {
      const map = await openMapView(page);

      const markerSvg = map.locator(".location svg").first();

      assert.equal(await markerSvg.evaluate((element) => getComputedStyle(element).zIndex), "auto");
    },
  },
  {
    name: "the map draws markers and cones without tiles",
    locations: STANDS,
    async run(page) {
      await openMapOffline(page);

      await waitForText(page, "Offline. Pins still work.");
      await getMarker(page, WIND_LABEL_PATTERN).locator(".cone").waitFor();
    },
  },
  {
    name: "a held touch on the map opens the editor there without a native contextmenu event",
    locations: [CREEK],
    async run(page) {
      await openMapView(page);

      await getMarker(page, /^Creek crossing/).evaluate((target) => {
        const { x, y, height } = target.getBoundingClientRect();
        const touch = new Touch({ identifier: 0, target, clientX: x, clientY: y + height / 2 });
        target.dispatchEvent(new TouchEvent("touchstart", { bubbles: true, touches: [touch] }));
      });

      await assertEditorLatitude(page, CREEK.lat);
    },
  },
  {
    name: "the map renders markup in a name as text",
    locations: [{ ...CREEK, name: MARKUP_NAME }],
    async run(page) {
      const map = await openMapView(page);

      assert.equal(await map.locator(".name").textContent(), MARKUP_NAME);
    },
  },
  {
    name: "each of two locations at one position can be selected on the map",
    locations: [CREEK, { ...CREEK, id: "blind", name: "Ground blind" }],
    async run(page) {
      await openMapView(page);

      await getMarker(page, /^Creek crossing and 1 more/).click();
      await page.getByRole("radio", { name: /^Ground blind/ }).click();

      await getMarker(page, /^Ground blind and 1 more/).waitFor();
    },
  },
  {
    name: "the map frames neighbours on both sides of the antimeridian",
    locations: [
      createLocation({ id: "west", name: "West reef", lat: -16.8, lon: 179.99, timeZone: "Pacific/Fiji" }),
      createLocation({ id: "east", name: "East reef", lat: -16.8, lon: -179.98, timeZone: "Pacific/Fiji" }),
    ],
    async run(page) {
      await openMapView(page);

      for (const name of [/^West reef/, /^East reef/]) {
        await assertInView(getMarker(page, name));
        // The click times out if the other marker covers this one.
        await getMarker(page, name).click({ trial: true });
      }
    },
  },
  {
    name: "the map clusters 1,000 locations",
    locations: createNumberedLocations(1000),
    async run(page) {
      await openMapView(page);

      await zoomOutToClusters(page);

      const markerCount = await getMarker(page, /./).count();
      assert.ok(
        markerCount <= MAX_MARKER_COUNT,
        `Expected at most ${MAX_MARKER_COUNT} markers, received ${markerCount}`,
      );
    },
  },
  {
    name: "a tap on a map cluster zooms in until it splits",
    locations: [LANDING, CREEK, OAK_RIDGE],
    async run(page) {
      await openMapView(page);

      await getMarker(page, "2 places").click();

      await assertInView(getMarker(page, /^Oak ridge/));
    },
  },
  {
    name: "a tap on a saved location in the editor's map sets the pin",
    locations: [CREEK],
    async run(page) {
      await openTab(page, "Locations");
      await openEditorTab(page, "Map");
      const map = await waitForMap(page);

      await map.getByRole("img", { name: CREEK.name }).click({ force: true });

      await map.locator(".pin").waitFor();
      await assertEditorLatitude(page, CREEK.lat);
    },
  },
];
