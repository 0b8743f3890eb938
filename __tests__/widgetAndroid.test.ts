// No compiler connects the TypeScript and the Kotlin, so these tests compare the names that both sides use.
import { buildWidgetEntries } from "@/features/widget/buildWidgetEntries";
import { createWidgetPublisher } from "@/services/device/createWidgetPublisher";
import { WIDGET_COLORS } from "@/theme/widgetColors";
import { RIVER, SAMPLE_NOW } from "@dev/sampleData";

import { findFiles, readText } from "../scripts/files";

const mockPublishEntries = jest.fn();
const mockRequireNativeModule = jest.fn(() => ({ publishEntries: mockPublishEntries }));

jest.mock("expo", () => ({ requireNativeModule: (moduleName) => mockRequireNativeModule(moduleName) }));

const SOURCE_DIRECTORY = "modules/solunar-widget/android/src/main";
const KOTLIN_SOURCE = findFiles(SOURCE_DIRECTORY, ".kt")
  .map((filePath) => readText(filePath))
  .join("\n");

/** Returns the name of the org.json getter that reads `value`. */
function getGetterName(value) {
  if (typeof value === "string") return "getString";
  if (typeof value === "number") return value < 2 ** 31 ? "getInt" : "getLong";
  return Array.isArray(value) ? "getJSONArray" : "getJSONObject";
}

/** Returns the Kotlin calls, such as `getString("url")`, that read every field at any depth of `value`. */
function listGetterCalls(value) {
  if (typeof value !== "object") return [];
  if (Array.isArray(value)) return value.flatMap(listGetterCalls);
  return Object.entries(value).flatMap(([name, field]) => [
    `${getGetterName(field)}("${name}")`,
    ...listGetterCalls(field),
  ]);
}

test("publishes exactly the fields and types that the Kotlin reads", async () => {
  await createWidgetPublisher().publishEntries(
    buildWidgetEntries(RIVER, Date.parse(SAMPLE_NOW), { clockFormat: "12" }),
  );

  const [entriesJson] = mockPublishEntries.mock.lastCall;

  expect(new Set(KOTLIN_SOURCE.match(/\bget\w+\("\w+"\)/g))).toEqual(new Set(listGetterCalls(JSON.parse(entriesJson))));
});

test("calls the module and function that the Kotlin defines", async () => {
  await createWidgetPublisher().publishEntries([]);

  const [moduleName] = mockRequireNativeModule.mock.lastCall;

  expect(KOTLIN_SOURCE.match(/\b(Name|AsyncFunction)\("\w+"\)/g)).toEqual([
    `Name("${moduleName}")`,
    'AsyncFunction("publishEntries")',
  ]);
});

test("has colour resources equal to the theme's widget colours", () => {
  const matches = readText(SOURCE_DIRECTORY, "res/values/colors.xml").matchAll(/name="widget_(\w+)">(#\w+)</g);

  expect(Object.fromEntries([...matches].map(([, name, color]) => [name, color]))).toEqual(WIDGET_COLORS);
});
