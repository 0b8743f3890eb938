import { createPickedFile } from "@dev/fakes/createFakeFiles";
import { RIVER, seedStorage } from "@dev/sampleData";

import { buildSampleText } from "./backupFixtures";
import { advanceTime, launchApp } from "./launchApp";
import { openTab, pressButton } from "./userActions";

/** A task yields between batches, and each yield takes 1 ms of fake time. */
const TASK_DURATION_MS = 50;

export function waitForTask() {
  return advanceTime(TASK_DURATION_MS);
}

export async function pressButtonAndWait(name) {
  await pressButton(name);
  await waitForTask();
}

export async function launchBackupScreen({ locations = [RIVER], settings, trips, storedEntries = {} } = {}) {
  const services = await launchApp({
    locations,
    settings,
    async prepare({ storage }) {
      await seedStorage(storage, { trips });
      await storage.multiSet(Object.entries(storedEntries));
    },
  });
  await openTab("Settings");
  await pressButton(/^Backup and import/);
  return services;
}

export function setPickedText(services, text, fileName = "moonwake-backup.json") {
  services.files.pickedFile = createPickedFile(fileName, Uint8Array.from(Buffer.from(text)));
}

export async function setPickedBackup(services, fields) {
  const pendingText = buildSampleText(fields);
  await waitForTask();
  setPickedText(services, await pendingText);
}

export async function previewBackup(services, fields) {
  await setPickedBackup(services, fields);
  await pressButtonAndWait("Restore a backup");
}

/** Returns the stored locations, trips and settings by key, without the caches. */
export function readUserRecords({ storage }) {
  const entries = [...storage.entries].filter(([key]) => /^moonwake\/(locations|trips|openTripId|settings)/.test(key));
  return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)]));
}
