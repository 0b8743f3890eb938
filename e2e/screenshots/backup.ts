import type { Page } from "playwright-core";

import type { Backup } from "@/features/backup/Backup";
import { buildBackupText } from "@/features/backup/buildBackupText";

import { createNumberedLocations } from "../../dev/createNumberedLocations";
import { createSampleTrips, SAMPLE_TRIP_LOCATIONS } from "../../dev/createSampleTrips";
import { BACKUP_TIME_MS, createBackup, createCurrentLocation } from "../../dev/sampleBackup";
import { RIVER } from "../../dev/sampleData";
import { MIXED_GPX } from "../../dev/sampleGpx";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton, waitForText } from "../pageActions";

const TRIPS = createSampleTrips(31).map((trip, index) => (index === 0 ? { ...trip, endMs: null } : trip));
const BACKUP = createBackup({
  savedLocations: [RIVER, ...SAMPLE_TRIP_LOCATIONS],
  currentLocation: createCurrentLocation({ preferredWinds: ["SE"] }),
  chosenSettings: {
    settings: { windUnit: "kn", remindersEnabled: true, reminderLocationId: RIVER.id },
    changeTimesMs: {},
  },
  trips: TRIPS,
});

async function openFromSettings(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Backup and import/);
}

async function chooseFile(page: Page, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, "Restore a backup")]);
  await fileChooser.setFiles({ name: "backup", mimeType: "application/octet-stream", buffer: Buffer.from(text) });
}

async function previewBackup(page: Page, backup: Backup): Promise<void> {
  await openFromSettings(page);
  await chooseFile(page, await buildBackupText(backup));
  await waitForText(page, "Review backup");
}

export const cases: BrowserCase[] = [
  { name: "backup", locations: [RIVER], settings: { lastBackupTimeMs: BACKUP_TIME_MS }, run: openFromSettings },
  { name: "backup-new-installation", run: (page) => pressButton(page, "Import or restore") },
  {
    name: "backup-shared",
    locations: [RIVER],
    async run(page) {
      await openFromSettings(page);
      await pressButton(page, "Back up now");
      await waitForText(page, "Marked as backed up");
    },
  },
  {
    name: "backup-error",
    locations: [RIVER],
    async run(page) {
      await openFromSettings(page);
      await chooseFile(page, MIXED_GPX);
      await waitForText(page, "isn’t a Moonwake backup");
    },
  },
  {
    name: "backup-preview",
    locations: [RIVER],
    trips: TRIPS.slice(0, 6).map((trip) => (trip.endMs === null ? { ...trip, id: "local" } : trip)),
    run: (page) => previewBackup(page, BACKUP),
  },
  {
    name: "backup-preview-unchanged",
    locations: [RIVER],
    run: (page) => previewBackup(page, createBackup({ savedLocations: [RIVER] })),
  },
  {
    name: "backup-preview-limit",
    locations: [RIVER],
    run: (page) => previewBackup(page, createBackup({ savedLocations: createNumberedLocations(1000) })),
  },
  {
    name: "backup-restored-reminders",
    locations: [RIVER],
    async run(page) {
      await previewBackup(page, BACKUP);
      await pressButton(page, "Restore");
      await waitForText(page, "Notifications are off");
    },
  },
];
