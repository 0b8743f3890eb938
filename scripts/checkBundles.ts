// Exports the production entry for each platform and checks the bundle's modules and size.
import assert from "node:assert/strict";
import { statSync } from "node:fs";
import path from "node:path";

import { runCommand } from "./commands";
import { readText, runInTemporaryDirectory } from "./files";

const PLATFORMS = ["ios", "android"] as const;
const MAX_TOTAL_SIZE_MB = 9;
const BYTES_PER_MB = 1_000_000;

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|scripts|__tests__)\/|\.test\.tsx?$/;
const IOS_ONLY_SOURCE_PATTERN = /\/node_modules\/(expo-widgets|@expo\/ui)\//;

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }> };

function checkSources(platform: Platform, sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  assert(sources.includes("/src/App.tsx"), `The ${platform} source map must list /src/App.tsx`);

  const forbiddenSources = sources.filter(
    (source) =>
      DEVELOPMENT_SOURCE_PATTERN.test(source) || (platform === "android" && IOS_ONLY_SOURCE_PATTERN.test(source)),
  );
  assert(forbiddenSources.length === 0, `The ${platform} bundle must not contain ${forbiddenSources.join(", ")}`);
}

function checkSize(description: string, filePaths: string[]): void {
  const sizeMb = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0) / BYTES_PER_MB;
  const report = `${description}: ${sizeMb.toFixed(2)} MB (limit ${MAX_TOTAL_SIZE_MB} MB)`;
  assert(sizeMb <= MAX_TOTAL_SIZE_MB, report);
  console.log(report);
}

function checkBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  runCommand("expo", ["export", ...platformArguments, "--source-maps", "--output-dir", outputDirectory]);

  const { fileMetadata }: ExportMetadata = JSON.parse(readText(outputDirectory, "metadata.json"));
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    assert(bundle.endsWith(".hbc"), `The ${platform} bundle must be Hermes bytecode, received ${bundle}`);
    const bundlePath = path.join(outputDirectory, bundle);
    const assetPaths = new Set(assets.map((asset) => path.join(outputDirectory, asset.path)));
    checkSources(platform, `${bundlePath}.map`);
    checkSize(`${platform} bytecode and assets`, [bundlePath, ...assetPaths]);
  }
}

void runInTemporaryDirectory(checkBundles);
