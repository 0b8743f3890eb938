import { readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import type { BrowserCase } from "./BrowserCase";

/** Returns the concatenated `cases` exports of the modules in the `directoryName` subdirectory. */
export async function importCases(directoryName: string): Promise<BrowserCase[]> {
  const directory = path.join(__dirname, directoryName);
  const modules: { cases: BrowserCase[] }[] = await Promise.all(
    readdirSync(directory).map((fileName) => import(pathToFileURL(path.join(directory, fileName)).href)),
  );
  return modules.flatMap(({ cases }) => cases);
}
