import type { Page } from "playwright-core";

import { ANNECY, RIVER } from "../../dev/sampleData";
import { buildNumberedWaypointsXml, buildTrackXml, MIXED_GPX, wrapInGpx } from "../../dev/sampleGpx";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton, waitForText } from "../pageActions";

async function openTransferScreen(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Backup and import/);
}

async function chooseFile(page: Page, text: string, expectedText: string): Promise<void> {
  await openTransferScreen(page);
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, "Choose file")]);
  await fileChooser.setFiles({ name: "waypoints", mimeType: "application/octet-stream", buffer: Buffer.from(text) });
  await waitForText(page, expectedText);
}

function chooseRegionalList(page: Page): Promise<void> {
  return chooseFile(page, wrapInGpx(buildNumberedWaypointsXml(20_000)), "Review import");
}

export const cases: BrowserCase[] = [
  { name: "waypoints", locations: [RIVER, ANNECY], run: openTransferScreen },
  {
    name: "waypoints-error",
    locations: [RIVER],
    run: (page) => chooseFile(page, wrapInGpx(buildTrackXml(1)), "only tracks"),
  },
  {
    name: "waypoints-hemisphere",
    locations: [RIVER],
    run: (page) => chooseFile(page, "Name,Lat,Lon\nDuck blind,45.7123,122.8045", "East or west?"),
  },
  { name: "waypoints-preview", locations: [RIVER], run: (page) => chooseFile(page, MIXED_GPX, "Review import") },
  { name: "waypoints-preview-large", locations: [RIVER], run: chooseRegionalList },
  {
    name: "waypoints-preview-nearest",
    locations: [RIVER],
    async run(page) {
      await chooseRegionalList(page);
      await page.getByRole("radio", { name: "Nearest" }).click();
      await page.getByPlaceholder("Filter by name").fill("12");
      await pressButton(page, "Select first 999");
    },
  },
  {
    name: "waypoints-preview-invalid",
    locations: [RIVER],
    async run(page) {
      await chooseFile(page, MIXED_GPX, "Review import");
      await page.getByRole("tab", { name: "Invalid" }).click();
    },
  },
];
