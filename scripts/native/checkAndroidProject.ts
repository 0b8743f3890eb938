import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { ALLOWED_ANDROID_PERMISSIONS } from "./allowedCapabilities";
import { checkAndroidStorage } from "./checkAndroidStorage";
import { runCommand } from "../commands";
import { readText } from "../files";

const WIDGET_MODULE_NAME = "solunar-widget";
const IOS_ONLY_MODULE_NAMES = ["expo-widgets", "@expo/ui"];

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Library = { name: string; sourceDirectory: string };
type ExpoModules = { modules: { packageName: string; projects: { sourceDir: string }[] }[] };
type ReactNativeModules = {
  dependencies: Record<string, { name: string; platforms: { android: { sourceDir: string } } }>;
};

function listAutolinkedLibraries(projectDirectory: string): Library[] {
  const runAutolinking = (subcommand: string): string =>
    runCommand("expo-modules-autolinking", [subcommand, "--platform", "android", "--json"], projectDirectory);
  const { modules }: ExpoModules = JSON.parse(runAutolinking("resolve"));
  const { dependencies }: ReactNativeModules = JSON.parse(runAutolinking("react-native-config"));
  return [
    ...modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => ({ name: packageName, sourceDirectory: sourceDir })),
    ),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      sourceDirectory: platforms.android.sourceDir,
    })),
  ];
}

function readLibraryManifests(libraries: Library[]): Promise<Manifest[]> {
  const manifestPaths = libraries.flatMap(({ sourceDirectory }) =>
    ["main", "release"].map((sourceSet) => path.join(sourceDirectory, "src", sourceSet, "AndroidManifest.xml")),
  );
  return Promise.all(manifestPaths.filter(existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Returns the permissions that any of `manifests` requests and none removes, as the manifest merger does. */
function mergePermissions(manifests: Manifest[]): Set<string> {
  const elements = manifests.flatMap(({ manifest }) => [
    ...(manifest["uses-permission"] ?? []),
    ...(manifest["uses-permission-sdk-23"] ?? []),
  ]);
  const permissions = new Set(elements.map(({ $: attributes }) => attributes["android:name"]));
  for (const { $: attributes } of elements) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
  }
  return permissions;
}

function checkFirebaseIsDisabled(projectDirectory: string, appManifestPath: string): void {
  const manifestText = readText(appManifestPath);
  assert.match(manifestText, /FirebaseInitProvider" tools:node="remove"/);
  assert.match(manifestText, /"firebase_messaging_auto_init_enabled" android:value="false"/);
  assert.match(manifestText, /c2dm\.permission\.RECEIVE" tools:node="remove"/);
  assert.doesNotMatch(readText(projectDirectory, "android", "app", "build.gradle"), /google-services/);
}

/** IntentModule.kt reads the initial URL from the activity's `intent`. */
async function checkIntentHandling(projectDirectory: string): Promise<void> {
  const { contents } = await AndroidConfig.Paths.getMainActivityAsync(projectDirectory);
  assert.equal(contents.match(/fun onNewIntent\(/g)?.length, 1, "MainActivity must override onNewIntent once");
  assert.match(contents, /fun onNewIntent\(.*\{\s+setIntent\(intent\)\s+super\.onNewIntent\(intent\)/);
  assert.match(contents, /savedInstanceState != null.*intent\.data = null/);
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const libraries = listAutolinkedLibraries(projectDirectory);
  const libraryNames = libraries.map(({ name }) => name);
  assert(libraryNames.includes(WIDGET_MODULE_NAME), `Android autolinking must include ${WIDGET_MODULE_NAME}`);
  for (const name of IOS_ONLY_MODULE_NAMES) {
    assert(!libraryNames.includes(name), `Android autolinking must exclude ${name}`);
  }

  const appManifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  const appManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(appManifestPath);
  const permissions = mergePermissions([appManifest, ...(await readLibraryManifests(libraries))]);
  assert.deepEqual([...permissions].sort(), [...ALLOWED_ANDROID_PERMISSIONS].sort());
  checkFirebaseIsDisabled(projectDirectory, appManifestPath);
  checkAndroidStorage(projectDirectory, appManifest);
  await checkIntentHandling(projectDirectory);
  assert(AndroidConfig.Scheme.hasScheme("moonwake", appManifest), "The main activity must handle the moonwake scheme");
}
