// Evaluates the published layout and timeline in the JavaScript runtime that the WidgetKit extension embeds.
import { createContext, runInContext } from "node:vm";

import { buildWidgetEntries } from "@/features/widget/buildWidgetEntries";
import { createWidgetPublisher } from "@/services/device/createWidgetPublisher.ios";
import { WIDGET_COLORS } from "@/theme/widgetColors";
import { RIVER, SAMPLE_NOW } from "@dev/sampleData";

import appConfig from "../app.json";
import { runCommand } from "../scripts/commands";
import { readText } from "../scripts/files";

const mockWidget = {};

jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("expo-widgets", () => ({
  createWidget(name, layout) {
    Object.assign(mockWidget, { name, layout });
    return { updateTimeline: (timeline) => Object.assign(mockWidget, { timeline }) };
  },
}));

const PACKAGE_DIRECTORY = "node_modules/expo-widgets";
const SUMMARY_TEXTS = ["River", "★★★", "☆☆", "MINOR STARTS IN", "9:40a–10:40a", "7:29a–6:21p"];

const STAND = { ...RIVER, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 20 } };

const runtime = createContext();

beforeAll(() => {
  runCommand(process.execPath, [`${PACKAGE_DIRECTORY}/scripts/build-bundle.mjs`]);
  runInContext(readText(PACKAGE_DIRECTORY, "bundle/build/ExpoWidgets.bundle"), runtime);
});

async function publishTimeline(location = RIVER, now = SAMPLE_NOW) {
  const { maxEntryCount, publishEntries } = createWidgetPublisher();
  await publishEntries(buildWidgetEntries(location, Date.parse(now), { clockFormat: "12", maxEntryCount }));
  return mockWidget.timeline;
}

function flattenTree(node) {
  const children = [node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(flattenTree)];
}

/** Returns the nodes of the rendered view tree in preorder. */
function renderNodes(props, environment = {}) {
  runtime.__expoWidgetLayout = runInContext(`(${mockWidget.layout})`, runtime);
  return flattenTree(
    runtime.__expoWidgetRender(props, { widgetFamily: "systemSmall", widgetContentMargins: {}, ...environment }),
  );
}

function listTexts(nodes) {
  return nodes.flatMap(({ props }) => props.text ?? []);
}

function findModifier(node, modifierType) {
  return node.props.modifiers.find(({ $type }) => $type === modifierType);
}

test("acceptance check 11: the small widget shows the location, activity index, next period and sun times", async () => {
  const [{ props }] = await publishTimeline();

  expect(listTexts(renderNodes(props))).toEqual(SUMMARY_TEXTS);
});

test("acceptance check 11: the timer counts down to the start of the next period", async () => {
  const [{ props }] = await publishTimeline();

  const timer = renderNodes(props).find((node) => node.props.timerInterval);

  expect(timer.props).toMatchObject({
    countsDown: true,
    timerInterval: { lower: Date.parse(SAMPLE_NOW), upper: Date.parse("2027-10-17T09:40:00-07:00") },
  });
});

test("acceptance check 11: the widget links to the Day view of its location", async () => {
  const [{ props }] = await publishTimeline();

  const [root] = renderNodes(props);

  expect(findModifier(root, "widgetURL").url).toBe("moonwake://day?locationId=river");
});

test("the medium widget adds the date's periods", async () => {
  const [{ props }] = await publishTimeline();

  expect(listTexts(renderNodes(props, { widgetFamily: "systemMedium" }))).toEqual([
    ...SUMMARY_TEXTS,
    "SUN, OCT 17",
    ...["Major", "1:15a–3:15a"],
    ...["Minor", "9:40a–10:40a"],
    ...["Major", "1:41p–3:41p"],
    ...["Minor", "6:36p–7:36p"],
  ]);
});

test("the medium widget ends with the shooting hours", async () => {
  const [{ props }] = await publishTimeline(STAND);

  expect(listTexts(renderNodes(props, { widgetFamily: "systemMedium" })).slice(-2)).toEqual([
    "Shooting",
    "7:00a–6:41p",
  ]);
});

test.each(["systemSmall", "systemMedium"])("%s labels times in the device's zone", async (widgetFamily) => {
  const [{ props }] = await publishTimeline({ ...RIVER, needsTimeZoneRefresh: true });

  expect(listTexts(renderNodes(props, { widgetFamily }))).toContain("Phone time");
});

test("publishes at most 80 entries", async () => {
  expect((await publishTimeline()).length).toBeLessThanOrEqual(80);
});

describe.each(["systemSmall", "systemMedium"])("on the last date, %s", (widgetFamily) => {
  test("lists each period once", async () => {
    const { props } = (await publishTimeline()).at(-2);
    const expectedTexts = props.entry.day.periods.map(({ timeText }) => timeText);

    const texts = listTexts(renderNodes(props, { widgetFamily }));

    expect(texts.filter((text) => expectedTexts.includes(text))).toEqual(expectedTexts);
  });

  test("has no timer", async () => {
    const { props } = (await publishTimeline()).at(-2);

    expect(renderNodes(props, { widgetFamily }).filter((node) => node.props.timerInterval)).toEqual([]);
  });
});

test("schedules the second entry for the start of the period", async () => {
  const timeline = await publishTimeline();

  expect(timeline[1].date).toEqual(new Date("2027-10-17T09:40:00-07:00"));
});

test("shows only the refresh message in the last entry", async () => {
  const timeline = await publishTimeline();

  expect(listTexts(renderNodes(timeline.at(-1).props))).toEqual(["MOONWAKE", "Open Moonwake to refresh"]);
});

test("renders the placeholder for empty props", async () => {
  await publishTimeline();

  expect(listTexts(renderNodes({}))).toEqual(["Add a place"]);
});

test("draws its own background on iOS 16", async () => {
  const [{ props }] = await publishTimeline();

  const [root] = renderNodes(props, { widgetContentMargins: undefined });

  expect(findModifier(root, "background").style.color).toBe(WIDGET_COLORS.background);
});

test.each([
  ["new moon", "2027-10-29", [false, false]],
  ["waxing crescent", "2027-11-02", [false, true, false]],
  ["full moon", "2027-10-15", [true, true]],
  ["waning gibbous", "2027-10-17", [true, false, true]],
  ["last quarter", "2027-10-22", [true, false]],
])("lights the left half, right half and terminator ellipse for a %s", async (_phaseName, date, expectedLitStates) => {
  const [{ props }] = await publishTimeline(RIVER, `${date}T19:00:00Z`);

  const litStates = renderNodes(props)
    .filter(({ type }) => type === "RectangleView" || type === "EllipseView")
    .map((shape) => findModifier(shape, "foregroundStyle").style.color === WIDGET_COLORS.primary);

  expect(litStates).toEqual(expectedLitStates);
});

test("renders every entry with view types that the extension supports", async () => {
  const timeline = await publishTimeline();
  const extensionSource = readText(PACKAGE_DIRECTORY, "ios/Widgets/DynamicView.swift");

  const nodes = timeline.flatMap(({ props }) =>
    renderNodes(props, { widgetFamily: "systemMedium", widgetRenderingMode: "accented" }),
  );

  expect(nodes.filter(({ type }) => !extensionSource.includes(`case "${type}":`))).toEqual([]);
});

test("publishes under the widget name in app.json", async () => {
  await publishTimeline();

  const [, pluginOptions] = appConfig.expo.plugins.find(([pluginName]) => pluginName === "expo-widgets");

  expect(pluginOptions.widgets).toMatchObject([{ name: mockWidget.name }]);
});

test("publishes neither null nor undefined, because UserDefaults rejects them", async () => {
  const timeline = await publishTimeline({ ...RIVER, lat: 80 }, "2027-12-01");

  expect(JSON.stringify(timeline, (_key, value) => value ?? null)).not.toContain("null");
});

test("publishes less than 256 KB for the longest name and texts", async () => {
  const location = { ...RIVER, lat: -61, lon: 12, id: "00000000-0000-4000-8000-000000000001", name: "湖".repeat(40) };

  const timeline = await publishTimeline(location, "2041-08-11T08:00:00.000Z");

  expect(Buffer.byteLength(JSON.stringify(timeline))).toBeLessThan(256_000);
});
