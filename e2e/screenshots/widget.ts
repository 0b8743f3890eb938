import type { Page } from "playwright-core";

import { ANNECY, createLocation, MIRANDA, RIVER, TROMSO } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton } from "../pageActions";

const PONDS = Array.from({ length: 20 }, (_, index) =>
  createLocation({ id: `pond-${index}`, name: `Pond ${index + 1}` }),
);

async function openWidgetCard(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Widget,/);
}

export const cases: BrowserCase[] = [
  { name: "widget", locations: [RIVER], run: openWidgetCard },
  { name: "widget-long-name", locations: [MIRANDA], run: openWidgetCard },
  {
    name: "widget-location-dialog",
    locations: [RIVER, ANNECY, MIRANDA, TROMSO, ...PONDS],
    async run(page) {
      await openWidgetCard(page);
      await pressButton(page, /^Widget place/);
    },
  },
];
