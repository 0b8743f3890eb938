import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";

import type { Page } from "playwright-core";

import type { Location } from "@/features/locations/Location";
import { buildPrintDocument } from "@/features/sharing/table/buildPrintDocument";

import { createSharedContent } from "../../dev/createSharedContent";
import { createLocation, FAIRBANKS, MIRANDA } from "../../dev/sampleData";
import { JUNEAU } from "../../dev/sampleTideLocations";
import type { BrowserCase } from "../BrowserCase";
import { openTab, pressButton } from "../pageActions";

const shootingHours = { minutesBeforeSunrise: 30, minutesAfterSunset: 30 };
/** 366 dates in 13 months. */
const LONGEST_RANGE = { startDate: "2027-09-15", endDate: "2028-09-14" };
const MARKUP_NAME = "=SUM(A1) <b>";

const LOCATIONS_BY_DESCRIPTION: Record<string, Location> = {
  "every column and a 40-character name": { ...JUNEAU, name: MIRANDA.name, shootingHours },
  "shooting hours past midnight and the widest name": { ...FAIRBANKS, name: "W".repeat(40), shootingHours },
  "up to 12 tide extremes a day": createLocation({
    lat: 42.27,
    lon: -71.07,
    timeZone: "America/New_York",
    tideStationId: "ticon/neponset_river_at_milton_village_ma-11055566-usa-usgs",
    shootingHours,
  }),
};

type Printout = { pageCount: number; overflowCount: number; name: string | null };

/** `overflowCount` is the number of pages whose content is wider than the paper. */
async function printHtml(appPage: Page, html: string): Promise<Printout> {
  const page = await appPage.context().newPage();
  await page.setContent(html);
  const pdfBytes = await page.pdf({ preferCSSPageSize: true });
  return {
    pageCount: pdfBytes.toString("latin1").match(/\/Type \/Page\b/g)?.length ?? 0,
    overflowCount: await page
      .locator("section")
      .evaluateAll((sections) => sections.filter((section) => section.scrollWidth > section.clientWidth).length),
    name: await page.locator("h1").first().textContent(),
  };
}

function createPageCountCase([description, location]: [string, Location]): BrowserCase {
  return {
    name: `a season table with ${description} prints one page for each month on Letter and A4`,
    async run(page) {
      const content = await createSharedContent(location, LONGEST_RANGE);
      for (const paperName of ["Letter", "A4"] as const) {
        const { pageCount, overflowCount } = await printHtml(page, buildPrintDocument(content, paperName).html);
        assert.deepEqual({ paperName, pageCount, overflowCount }, { paperName, pageCount: 13, overflowCount: 0 });
      }
    },
  };
}

export const cases: BrowserCase[] = [
  {
    name: "a season table shared from Month prints on one page, with markup in its name as text",
    locations: [{ ...JUNEAU, name: MARKUP_NAME, shootingHours }],
    async run(page) {
      await openTab(page, "Week");
      await page.getByRole("tab", { name: "Month", exact: true }).click();
      await pressButton(page, "Share this month");
      const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Share PDF")]);
      const printout = await printHtml(page, await readFile(await download.path(), "utf8"));
      assert.deepEqual(printout, { pageCount: 1, overflowCount: 0, name: MARKUP_NAME });
    },
  },
  ...Object.entries(LOCATIONS_BY_DESCRIPTION).map(createPageCountCase),
];
