import type { Page, ViewportSize } from "playwright-core";

import { startDevServer } from "./startDevServer";
import { createFakeStorage } from "../dev/fakes/createFakeStorage";
import { SAMPLE_NOW, seedStorage, type UserData } from "../dev/sampleData";
import type { Scenario } from "../dev/scenario/Scenario";
import { launchChromium } from "../scripts/launchChromium";

/** Covers the first, uncached build of the bundle. */
const NAVIGATION_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 60_000;

export const VIEWPORTS = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

export type AppSetup = UserData & { scenario?: Scenario };

export type BrowserSession = {
  /** Opens the app in a new profile and calls `run`. Rejects on a console error or a request to another host. */
  runInApp(setup: AppSetup, viewport: ViewportSize, run: (page: Page) => Promise<void>): Promise<void>;
  close(): Promise<void>;
};

function buildAppUrl(origin: string, scenario: Scenario = {}): string {
  return `${origin}/?${new URLSearchParams({ now: SAMPLE_NOW, ...scenario })}`;
}

/** Restarts the app on the same storage under another scenario. */
export async function restartApp(page: Page, scenario?: Scenario): Promise<void> {
  await page.goto(buildAppUrl(new URL(page.url()).origin, scenario));
}

export async function createBrowserSession(): Promise<BrowserSession> {
  const browser = await launchChromium();
  const server = await startDevServer();
  return {
    async runInApp({ scenario, ...userData }, viewport, run) {
      const storage = createFakeStorage();
      await seedStorage(storage, userData);
      const localStorage = [...storage.entries].map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        viewport,
        deviceScaleFactor: 2,
        locale: "en-US",
        timezoneId: "America/Chicago",
        permissions: ["clipboard-read", "clipboard-write"],
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      });
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);

      const errorMessages: string[] = [];
      context.on("weberror", (webError) => errorMessages.push(`Uncaught error: ${webError.error().stack}`));
      context.on("console", (message) => {
        if (message.type() === "error") errorMessages.push(`Console error: ${message.text()}`);
      });
      await context.route(
        (url) => url.origin !== server.url,
        (route) => {
          errorMessages.push(`Request to another host: ${route.request().url()}`);
          return route.abort();
        },
      );

      try {
        const page = await context.newPage();
        await page.goto(buildAppUrl(server.url, scenario));
        await run(page);
      } catch (error) {
        errorMessages.push(String(error));
      }
      await context.close();
      if (errorMessages.length > 0) throw new Error(errorMessages.join("\n"));
    },
    async close() {
      server.stop();
      await browser.close();
    },
  };
}
