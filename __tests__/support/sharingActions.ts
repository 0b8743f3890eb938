import { screen, within } from "@testing-library/react-native";

import { RIVER } from "@dev/sampleData";

import { advanceTime, launchApp } from "./launchApp";
import { openTab, pressButton, pressControl, pressElement } from "./userActions";

const TASK_DURATION_MS = 500;

export function waitForTask() {
  return advanceTime(TASK_DURATION_MS);
}

export async function openDayShare(options) {
  const services = await launchApp({ locations: [RIVER], ...options });
  await pressButton("Share this day");
  return services;
}

/** `viewLabel` is a tab of the Week screen. */
export async function openViewShare(viewLabel, options) {
  const services = await launchApp({ locations: [RIVER], ...options });
  await openTab("Week");
  await pressElement(screen.getByLabelText(viewLabel));
  await pressButton(/^Share /);
  await waitForTask();
  return services;
}

export function getImagePreview() {
  return within(screen.getByLabelText("Image preview"));
}

/** Returns what the app passes to the share sheet for the tab `formatLabel`. A PDF's `text` is its HTML. */
export async function shareFormat({ files, sharing }, formatLabel) {
  await pressControl("tab", formatLabel);
  await pressButton(/^Share (text|PDF|CSV|[\d,]+ events?)$/);
  await waitForTask();
  if (formatLabel === "Text") return { text: sharing.sharedTexts.at(-1) };
  if (formatLabel !== "PDF") return files.sharedFiles.at(-1);
  const pdf = sharing.sharedPdfs.at(-1);
  return { ...pdf, text: pdf.html };
}
