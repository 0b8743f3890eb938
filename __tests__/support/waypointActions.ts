import { createPickedFile } from "@dev/fakes/createFakeFiles";
import { RIVER } from "@dev/sampleData";

import { advanceTime, launchApp } from "./launchApp";
import { readStoredLocations } from "./locationActions";
import { openTab, pressButton } from "./userActions";

/** The parser yields between batches, and each yield takes 1 ms of fake time. */
const PARSE_DURATION_MS = 50;

export async function launchTransferScreen(locations = [RIVER]) {
  const services = await launchApp({ locations, prepare: (fakes) => (fakes.reportError = jest.fn()) });
  await openTab("Settings");
  await pressButton(/^Backup and import/);
  return services;
}

export async function chooseFile(services, text) {
  services.files.pickedFile = createPickedFile("waypoints.gpx", Uint8Array.from(Buffer.from(text)));
  await pressButton("Choose file");
  await advanceTime(PARSE_DURATION_MS);
}

export async function readStoredFields(services) {
  const locations = await readStoredLocations(services);
  return locations.map(({ id, createdAt, updatedAt, ...fields }) => fields);
}
