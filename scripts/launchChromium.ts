import { existsSync } from "node:fs";
import path from "node:path";

import { type Browser, chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromiumPath(): string {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(`PATH contains none of ${EXECUTABLE_NAMES.join(", ")}, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath(), args: ["--disable-quic"] });
}
