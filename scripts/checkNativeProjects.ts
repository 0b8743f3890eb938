// Generates the native projects in a temporary copy and checks what needs neither Xcode nor the Android SDK.
import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { runCommand } from "./commands";
import { runInTemporaryDirectory } from "./files";
import { checkAndroidProject } from "./native/checkAndroidProject";
import { checkIosProject } from "./native/checkIosProject";
import { checkWidgetSources } from "./native/checkWidgetSources";

const PREBUILD_INPUT_PATHS = ["app.json", "package.json", "assets", "modules", "plugins"];

async function checkNativeProjects(projectDirectory: string): Promise<void> {
  checkWidgetSources("modules/solunar-widget");
  console.log("Android widget: Kotlin syntax, XML syntax, resource references, receivers and modules are valid");

  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  runCommand("expo", ["prebuild", "--no-install"], projectDirectory);

  await checkAndroidProject(projectDirectory);
  console.log("Android project: autolinking, permissions, storage limit, backup rules and links are valid");
  checkIosProject(projectDirectory);
  console.log("iOS project: widget extension, entitlements, permissions, scenes, links and privacy manifest are valid");
}

void runInTemporaryDirectory(checkNativeProjects);
