import type { Page } from "playwright-core";

import { ANNECY, RIVER } from "../../dev/sampleData";
import { buildNumberedWaypointsXml, buildTrackXml, buildWaypointXml, MIXED_GPX, wrapInGpx } from "../../dev/sampleGpx";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton, waitForText } from "../pageActions";

const LARGE_GPX = wrapInGpx(buildWaypointXml(RIVER.name, RIVER.lat, RIVER.lon) + buildNumberedWaypointsXml(999));

async function openTransferScreen(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await pressButton(page, /^Backup and import/);
}

async function chooseFile(page: Page, text: string, expectedText: string): Promise<void> {
  await openTransferScreen(page);
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, "Choose GPX file")]);
  await fileChooser.setFiles({ name: "waypoints.gpx", mimeType: "application/gpx+xml", buffer: Buffer.from(text) });
  await waitForText(page, expectedText);
}

export const cases: BrowserCase[] = [
  { name: "gpx", locations: [RIVER, ANNECY], run: openTransferScreen },
  {
    name: "gpx-error",
    locations: [RIVER],
    run: (page) => chooseFile(page, wrapInGpx(buildTrackXml(1)), "only tracks"),
  },
  { name: "gpx-preview", locations: [RIVER], run: (page) => chooseFile(page, MIXED_GPX, "Review import") },
  { name: "gpx-preview-large", locations: [RIVER], run: (page) => chooseFile(page, LARGE_GPX, "Review import") },
  {
    name: "gpx-preview-invalid",
    locations: [RIVER],
    async run(page) {
      await chooseFile(page, MIXED_GPX, "Review import");
      await page.getByRole("tab", { name: "Invalid" }).click();
    },
  },
];
