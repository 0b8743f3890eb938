import type { Page } from "playwright-core";

import type { AppSetup } from "./createBrowserSession";

/** A smoke test, or the steps that lead to a screenshot. */
export type BrowserCase = AppSetup & { name: string; run(page: Page): Promise<void> };
