import { createTripCollection } from "@/features/log/tripStorage";
import { RIVER } from "@dev/sampleData";

import { launchApp } from "./launchApp";
import { enterFields } from "./locationActions";
import { openTab, pressButton } from "./userActions";

/** Launches the app on the Day tab with `trips` stored. */
export function launchWithTrips(trips, options) {
  return launchApp({ locations: [RIVER], trips, ...options });
}

export async function launchLog(trips = [], options) {
  const services = await launchWithTrips(trips, options);
  await openTab("Log");
  return services;
}

export async function saveFields(textByLabel) {
  await enterFields(textByLabel);
  await pressButton("Save");
}

export async function readStoredTrips({ storage }) {
  return (await createTripCollection(storage).readAllRecords()).records;
}
