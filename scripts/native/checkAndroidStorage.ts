import assert from "node:assert/strict";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { runCommand } from "../commands";
import { readText } from "../files";

/** 5,000 trips of 200 entries, at 250 bytes an entry. */
const FULL_LOG_BYTE_COUNT = 5000 * 200 * 250;
/** Allows for SQLite's partly filled pages, the locations and the caches. */
const DATABASE_OVERHEAD_FACTOR = 1.5;
const SIZE_PROPERTY_NAME = "AsyncStorage_db_size_in_MB";
const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function checkDatabaseLimit(projectDirectory: string): void {
  const libraryConfig = readText("node_modules/@react-native-async-storage/async-storage/android/config.gradle");
  assert(libraryConfig.includes(`'${SIZE_PROPERTY_NAME}'`), `AsyncStorage must read ${SIZE_PROPERTY_NAME}`);

  const propertiesText = readText(projectDirectory, "android", "gradle.properties");
  const limitMb = AndroidConfig.Properties.parsePropertiesFile(propertiesText)
    .filter((item) => item.type === "property")
    .find(({ key }) => key === SIZE_PROPERTY_NAME)?.value;
  assert(
    Number(limitMb) * 2 ** 20 >= FULL_LOG_BYTE_COUNT * DATABASE_OVERHEAD_FACTOR,
    `${SIZE_PROPERTY_NAME} must fit a full log, received ${limitMb}`,
  );
}

function listRuleDomains(rulesPath: string, elementPath: string): string[] {
  const attributesText = runCommand("xmllint", ["--xpath", `/data-extraction-rules/${elementPath}/@domain`, rulesPath]);
  return attributesText.match(/(?<=domain=")\w+/g) ?? [];
}

function checkBackupRules(projectDirectory: string, appManifest: AndroidConfig.Manifest.AndroidManifest): void {
  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
  assert.equal(attributes["android:allowBackup"], "false", "android:allowBackup must be false");
  assert.equal(attributes["android:dataExtractionRules"], "@xml/data_extraction_rules");

  const rulesPath = path.join(projectDirectory, "android/app/src/main/res/xml/data_extraction_rules.xml");
  assert.deepEqual(listRuleDomains(rulesPath, "cloud-backup/exclude"), BACKUP_DOMAINS);
  assert.deepEqual(listRuleDomains(rulesPath, "device-transfer/include"), ["database"]);
}

export function checkAndroidStorage(
  projectDirectory: string,
  appManifest: AndroidConfig.Manifest.AndroidManifest,
): void {
  checkDatabaseLimit(projectDirectory);
  checkBackupRules(projectDirectory, appManifest);
}
