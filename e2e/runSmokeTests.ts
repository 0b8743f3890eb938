import { after, test } from "node:test";

import { createBrowserSession, VIEWPORTS } from "./createBrowserSession";
import { importCases } from "./importCases";

/** Runs the cases in e2e/smoke whose name matches the regular expression in the first argument, or all of them. */
async function runSmokeTests(): Promise<void> {
  const namePattern = new RegExp(process.argv[2] ?? "");
  const cases = (await importCases("smoke")).filter(({ name }) => namePattern.test(name));
  const session = await createBrowserSession();
  after(session.close);
  for (const { name, run, ...setup } of cases) test(name, () => session.runInApp(setup, VIEWPORTS.regular, run));
}

void runSmokeTests();
