import { readLocations } from "@/features/locations/locationStorage";

import { launchApp } from "./launchApp";
import { openTab, pressButton } from "./userActions";
import { RIVER } from "../../dev/sampleData";

export async function launchTransferScreen(locations = [RIVER]) {
  const services = await launchApp({ locations, prepare: (fakes) => (fakes.reportError = jest.fn()) });
  await openTab("Settings");
  await pressButton(/^Import and export places/);
  return services;
}

export async function chooseFile(services, text) {
  services.files.pickedFile = { byteCount: Buffer.byteLength(text), readText: async () => text };
  await pressButton("Choose GPX file");
}

export async function readStoredFields(services) {
  const { locations } = await readLocations(services.storage);
  return locations.map(({ id, createdAt, updatedAt, ...fields }) => fields);
}
