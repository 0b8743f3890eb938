import assert from "node:assert/strict";
import path from "node:path";

import { runCommand } from "../commands";
import { findFiles, readText } from "../files";

// Each pattern captures a resource's type and name.
const VALUE_DEFINITION_PATTERN = /<(color|string|style) name="(\w+)"/g;
const ID_DEFINITION_PATTERN = /@\+(id)\/(\w+)/g;
const XML_REFERENCE_PATTERN = /@(\w+)\/(\w+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<![\w.])R\.(\w+)\.(\w+)/g;

const RECEIVER_CLASS_PATTERN = /android:name="com\.moonwake\.widget\.(\w+)"/g;
const MODULE_CLASS_PATTERN = /^class (\w+) : Module\(\)/gm;
const MODULE_REGISTRATION_PATTERN = /"com\.moonwake\.widget\.(\w+)"/g;
const KOTLIN_CLASS_PATTERN = /^class (\w+)/gm;

/** Returns each match of `pattern` in the files, as its capture groups joined by a slash. */
function findMatches(filePaths: string[], pattern: RegExp): string[] {
  return filePaths.flatMap((filePath) =>
    [...readText(filePath).matchAll(pattern)].map((match) => match.slice(1).join("/")),
  );
}

function assertAllDefined(references: string[], definitions: string[]): void {
  const undefinedNames = references.filter((reference) => !definitions.includes(reference));
  assert(undefinedNames.length === 0, `The widget module references undefined names: ${undefinedNames.join(", ")}`);
}

export function checkWidgetSources(moduleDirectory: string): void {
  const sourceDirectory = path.join(moduleDirectory, "android/src/main");
  const kotlinPaths = findFiles(sourceDirectory, ".kt");
  const xmlPaths = findFiles(sourceDirectory, ".xml");
  runCommand("ktlint", kotlinPaths);
  runCommand("xmllint", ["--noout", ...xmlPaths]);

  const resourceReferences = [
    ...findMatches(xmlPaths, XML_REFERENCE_PATTERN),
    ...findMatches(kotlinPaths, KOTLIN_REFERENCE_PATTERN),
  ];
  const resourceDefinitions = [
    ...xmlPaths.map((xmlPath) => path.parse(xmlPath)).map(({ dir, name }) => `${path.basename(dir)}/${name}`),
    ...findMatches(xmlPaths, VALUE_DEFINITION_PATTERN),
    ...findMatches(xmlPaths, ID_DEFINITION_PATTERN),
  ];
  assertAllDefined(resourceReferences, resourceDefinitions);
  assertAllDefined(findMatches(xmlPaths, RECEIVER_CLASS_PATTERN), findMatches(kotlinPaths, KOTLIN_CLASS_PATTERN));

  const configPath = path.join(moduleDirectory, "expo-module.config.json");
  assert.deepEqual(
    findMatches([configPath], MODULE_REGISTRATION_PATTERN).sort(),
    findMatches(kotlinPaths, MODULE_CLASS_PATTERN).sort(),
  );
}
