import type { Page } from "playwright-core";

import { ANNECY, createLocation, MIRANDA, RIVER, TROMSO } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton } from "../pageActions";

const PONDS = Array.from({ length: 20 }, (_, index) =>
  createLocation({ id: `pond-${index}`, name: `Pond ${index + 1}` }),
);

async function openWidgetScreen(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Widget,/);
}

export const cases: BrowserCase[] = [
  { name: "widget", locations: [RIVER], run: openWidgetScreen },
  {
    name: "widget-empty",
    async run(page) {
      await pressButton(page, "Settings");
      await pressButton(page, /^Widget,/);
    },
  },
  {
    name: "widget-every-row",
    locations: [
      { ...MIRANDA, needsTimeZoneRefresh: true, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 } },
    ],
    scenario: { network: "offline", exactAlarms: "permissionDenied" },
    run: openWidgetScreen,
  },
  {
    name: "widget-missing-location",
    locations: [RIVER],
    settings: { widgetLocationId: ANNECY.id },
    run: openWidgetScreen,
  },
  {
    name: "widget-location-dialog",
    locations: [RIVER, ANNECY, MIRANDA, TROMSO, ...PONDS],
    async run(page) {
      await openWidgetScreen(page);
      await pressButton(page, /^Widget place/);
    },
  },
];
