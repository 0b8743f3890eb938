import { screen } from "@testing-library/react-native";

import { createLocationCollection } from "@/features/locations/createLocationCollection";

import { advanceTime, launchApp } from "./launchApp";
import { enterText, openTab, pressButton, pressControl } from "./userActions";

const MENU_ANIMATION_MS = 500;

/** Launches the app with no locations and opens the Add place screen. */
export async function launchEditor(options) {
  const services = await launchApp(options);
  await pressButton("Add place");
  return services;
}

export async function enterFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await enterText(label, text);
}

export async function enterDms(axisLabel, [degrees, minutes, seconds, hemisphereLabel]) {
  await enterText(`${axisLabel} degrees`, degrees);
  await enterText(`${axisLabel} minutes`, minutes);
  await enterText(`${axisLabel} seconds`, seconds);
  await pressControl("radio", hemisphereLabel);
}

export async function selectMenuItem(locationName, title) {
  await pressButton(`Options for ${locationName}`);
  await pressControl("menuitem", title);
  await advanceTime(MENU_ANIMATION_MS);
}

export async function readStoredLocations(services) {
  return (await createLocationCollection(services.storage).readAllRecords()).records;
}

export function getDayHeader() {
  return screen.getByRole("button", { name: /change place$/ });
}

/** Saves a location through the manual form, starting from any tab. */
export async function addLocation({ name, lat, lon }) {
  if (screen.queryByLabelText("Add place") === null) await openTab("Locations");
  await pressButton("Add place");
  await enterFields({ Name: name, Latitude: String(lat), Longitude: String(lon) });
  await pressButton("Save");
}
