import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Returns the paths of the files at any depth under `directory` whose name ends with `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), "utf8");
}

export async function runInTemporaryDirectory(task: (directory: string) => void | Promise<void>): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), "moonwake-"));
  try {
    await task(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
