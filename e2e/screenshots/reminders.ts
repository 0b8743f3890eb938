import type { Page } from "playwright-core";

import { DEFAULT_REMINDER_OPTIONS, type ReminderOptions } from "@/features/settings/ReminderOptions";

import { ANNECY, createLocation, MIRANDA, RIVER } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { restartApp } from "../createBrowserSession";
import { openTab, pressButton, scrollToText, waitForText } from "../pageActions";

const MARSH = createLocation({
  name: "Galveston marsh",
  lat: 29.31,
  lon: -94.79,
  timeZone: "America/Chicago",
  tideStationId: "noaa/8771450",
  shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 },
});
const reminderOptions: ReminderOptions = {
  ...DEFAULT_REMINDER_OPTIONS,
  kinds: ["shootingStart", "shootingEnd", "highTide"],
};

async function openReminders(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Reminders/);
}

async function enableReminders(page: Page): Promise<void> {
  await openReminders(page);
  await page.getByRole("switch", { name: "Reminders" }).click();
}

export const cases: BrowserCase[] = [
  { name: "reminders-off", locations: [RIVER], run: openReminders },
  { name: "reminders-on", locations: [MIRANDA], run: enableReminders },
  {
    name: "reminders-every-kind",
    locations: [MARSH],
    settings: { reminderOptions },
    async run(page) {
      await enableReminders(page);
      await waitForText(page, /^Set through/);
      await scrollToText(page, "Remind me of");
    },
  },
  {
    name: "reminders-timing",
    locations: [MARSH],
    settings: { reminderOptions: { ...reminderOptions, minActivityIndex: 3 } },
    async run(page) {
      await enableReminders(page);
      await waitForText(page, /^Set through/);
      await scrollToText(page, "Daylight only");
    },
  },
  { name: "reminders-stopped-kinds", locations: [RIVER], settings: { reminderOptions }, run: enableReminders },
  {
    name: "reminders-denied",
    locations: [RIVER],
    scenario: { notifications: "permissionDenied" },
    run: enableReminders,
  },
  { name: "reminders-error", locations: [RIVER], scenario: { notifications: "schedulingError" }, run: enableReminders },
  {
    name: "reminders-alarm-dialog",
    locations: [RIVER],
    scenario: { exactAlarms: "permissionDenied" },
    run: enableReminders,
  },
  {
    name: "reminders-location-dialog",
    locations: [RIVER, ANNECY, MIRANDA],
    async run(page) {
      await enableReminders(page);
      await pressButton(page, /^Reminder place/);
    },
  },
  {
    name: "reminders-damaged-settings",
    locations: [RIVER],
    async run(page) {
      await page.evaluate(() => localStorage.setItem("moonwake/settings", "{"));
      await restartApp(page);
      await waitForText(page, "Couldn’t read some settings");
    },
  },
];
