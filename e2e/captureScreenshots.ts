import path from "node:path";

import { settingsSchema } from "@/features/settings/Settings";

import type { BrowserCase } from "./BrowserCase";
import { type BrowserSession, createBrowserSession, VIEWPORTS } from "./createBrowserSession";
import { importCases } from "./importCases";

const OUTPUT_DIRECTORY = "screenshots";
const TRANSITION_DURATION_MS = 700;
const VARIANTS = settingsSchema.entries.theme.options.flatMap((theme) =>
  Object.entries(VIEWPORTS).map(([viewportName, viewport]) => ({ theme, viewportName, viewport })),
);

async function captureCase(session: BrowserSession, browserCase: BrowserCase, fileNamePattern: RegExp): Promise<void> {
  const { name, run, settings, ...setup } = browserCase;
  const captures = VARIANTS.map(async ({ theme, viewportName, viewport }) => {
    const fileName = `${name}.${theme}.${viewportName}.png`;
    if (!fileNamePattern.test(fileName)) return;
    console.log(fileName);
    await session.runInApp({ ...setup, settings: { ...settings, theme } }, viewport, async (page) => {
      await run(page);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    });
  });
  await Promise.all(captures);
}

/**
 * Captures each case in e2e/screenshots in every theme and viewport, as `<name>.<theme>.<viewport>.png`. A regular
 * expression in the first argument selects file names.
 */
async function captureScreenshots(): Promise<void> {
  const fileNamePattern = new RegExp(process.argv[2] ?? "");
  const cases = await importCases("screenshots");
  const session = await createBrowserSession();
  try {
    for (const browserCase of cases) await captureCase(session, browserCase, fileNamePattern);
  } finally {
    await session.close();
  }
}

void captureScreenshots();
