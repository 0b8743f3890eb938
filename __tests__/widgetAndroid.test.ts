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

/** Returns the names that the Expo module in `fileName` defines: its own, then those of its functions. */
function listDefinedNames(fileName) {
  const source = readText(SOURCE_DIRECTORY, "java/com/moonwake/widget", fileName);
  return [...source.matchAll(/\b(?:Name|Function|AsyncFunction)(?:<\w+>)?\("(\w+)"\)/g)].map(([, name]) => name);
}

async function listPublishedGetterCalls(location) {
  const { maxEntryCount, publishEntries } = createWidgetPublisher();
  await publishEntries(buildWidgetEntries(location, Date.parse(SAMPLE_NOW), { clockFormat: "12", maxEntryCount }));
  return new Set(listGetterCalls(JSON.parse(mockPublishEntries.mock.lastCall[0])));
}

test("publishes exactly the fields and types that the Kotlin requires", async () => {
  expect(await listPublishedGetterCalls(RIVER)).toEqual(new Set(KOTLIN_SOURCE.match(/\bget\w+\("\w+"\)/g)));
});

test("publishes every optional field that the Kotlin reads", async () => {
  const shootingHours = { minutesBeforeSunrise: 30, minutesAfterSunset: 20 };
  const expectedCalls = KOTLIN_SOURCE.replaceAll("optString(", "getString(").match(/\bget\w+\("\w+"\)/g);

  const calls = await listPublishedGetterCalls({ ...RIVER, shootingHours, needsTimeZoneRefresh: true });

  expect(calls).toEqual(new Set(expectedCalls));
});

test("calls the module and function that SolunarWidgetModule defines", async () => {
  await createWidgetPublisher().publishEntries([]);

  const [moduleName] = mockRequireNativeModule.mock.lastCall;

  expect(listDefinedNames("SolunarWidgetModule.kt")).toEqual([moduleName, "publishEntries"]);
});

test("ExactAlarmsModule defines the functions of the ExactAlarms service", () => {
  expect(listDefinedNames("ExactAlarmsModule.kt")).toEqual(["ExactAlarms", "hasPermission", "openPermissionSettings"]);
});

test("has colour resources equal to the theme's widget colours", () => {
  const matches = readText(SOURCE_DIRECTORY, "res/values/colors.xml").matchAll(/name="widget_(\w+)">(#\w+)</g);

  expect(Object.fromEntries([...matches].map(([, name, color]) => [name, color]))).toEqual(WIDGET_COLORS);
});
