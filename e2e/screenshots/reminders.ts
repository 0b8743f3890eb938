import type { Page } from "playwright-core";

import { ANNECY, MIRANDA, RIVER } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton } from "../pageActions";

async function openReminderCard(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Reminders/);
}

async function enableReminders(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Reminders/);
  await page.getByRole("switch", { name: "Reminders" }).click();
}

export const cases: BrowserCase[] = [
  { name: "reminders-off", locations: [RIVER], run: openReminderCard },
  { name: "reminders-on", locations: [MIRANDA], run: enableReminders },
  {
    name: "reminders-denied",
    locations: [RIVER],
    scenario: { notifications: "permissionDenied" },
    run: enableReminders,
  },
  { name: "reminders-error", locations: [RIVER], scenario: { notifications: "schedulingError" }, run: enableReminders },
  {
    name: "reminders-location-dialog",
    locations: [RIVER, ANNECY, MIRANDA],
    async run(page) {
      await enableReminders(page);
      await pressButton(page, /^Reminder place/);
    },
  },
];
