import assert from "node:assert/strict";

import { JETTY } from "../../dev/createSampleTrips";
import { RIVER } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { dragHorizontally, openTab, scrollToText, waitForText } from "../pageActions";

/** The height of the preview's strip, less the status bar and the home indicator of a 390 x 844 phone. */
const PHONE_INSETS_PX = 24 - 47 - 34;

export const cases: BrowserCase[] = [
  {
    name: "the Day view shows every period without scrolling, with shooting hours and tides on",
    locations: [
      { ...JETTY, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 }, preferredWinds: ["S"] },
    ],
    async run(page) {
      await waitForText(page, /^Tide · /);
      await waitForText(page, /^(Good|Wrong) wind$/);
      const periodBox = await page
        .getByText(/^(Overhead|Underfoot) · /)
        .last()
        .boundingBox();
      const tabBox = await page.getByLabel("Day tab").boundingBox();
      assert.ok(periodBox !== null && tabBox !== null);
      const marginPx = tabBox.y + PHONE_INSETS_PX - (periodBox.y + periodBox.height);
      assert.ok(marginPx >= 0, `marginPx above the tab bar must not be negative, received ${marginPx}`);
    },
  },
  {
    name: "a drag across the Day view changes the date",
    locations: [RIVER],
    async run(page) {
      await dragHorizontally(page.getByRole("timer"), -150);
      await waitForText(page, "Mon, Oct 18, 2027");
    },
  },
  {
    name: "a drag along the timeline scrubs the compass without changing the date",
    locations: [RIVER],
    async run(page) {
      await dragHorizontally(page.getByRole("slider"), -150);
      await waitForText(page, "Back to now");
      await waitForText(page, "Sun, Oct 17, 2027");
    },
  },
  {
    name: "opening a date from the week shows the top of a scrolled Day view",
    locations: [RIVER],
    async run(page) {
      await scrollToText(page, "Why 3 stars");
      await openTab(page, "Week");
      await page.getByText("Mon 18").click();
      const box = await page.getByText("Top period").boundingBox();
      assert.ok(box !== null && box.y > 0, `The first card must be in the viewport, received y = ${box?.y}`);
    },
  },
];
