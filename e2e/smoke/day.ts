import assert from "node:assert/strict";

import { RIVER } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { dragHorizontally, openTab, scrollToText, waitForText } from "../pageActions";

export const cases: BrowserCase[] = [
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
