import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildEventRows } from "@/features/solunar/buildEventRows";
import { RIVER } from "@dev/sampleData";
import { advanceTime, launchApp, resumeApp, setConnected } from "@tests/support/launchApp";
import { pressButton } from "@tests/support/userActions";

// The Day screen calls this function on every render, so any call means that the screen rendered.
jest.mock("@/features/solunar/buildEventRows", () => ({
  buildEventRows: jest.fn(jest.requireActual("@/features/solunar/buildEventRows").buildEventRows),
}));

const DP_PER_HOUR = 10;

function getTimeline() {
  return screen.getByLabelText(/^Timeline\./);
}

function getReadout(label) {
  return screen.getByRole("summary", { name: new RegExp(`^${label}`) });
}

async function scrubToHour(hour) {
  fireEvent(getTimeline(), "layout", { nativeEvent: { layout: { width: 24 * DP_PER_HOUR } } });
  await advanceTime();
  const x = hour * DP_PER_HOUR;
  act(() => fireGestureHandler(getByGestureTestId("timelineScrub"), [{ x }, { x }, { x }]));
}

test("gives the bearings of the sun and moon now", async () => {
  await launchApp({ locations: [RIVER] });

  expect(getReadout("Sun")).toHaveTextContent(/ESE · 14° up$/);
  expect(getReadout("Moon")).toHaveTextContent(/WNW · 9° up$/);
});

test("follows a drag along the timeline", async () => {
  await launchApp({ locations: [RIVER] });

  await scrubToHour(21);

  expect(screen.getByLabelText("Sky at: 9:00 PM")).toBeOnTheScreen();
  expect(getReadout("Sun")).toHaveTextContent(/WNW · \d+° below$/);
});

test("stays on the date when the drag leaves the timeline", async () => {
  await launchApp({ locations: [RIVER] });

  await scrubToHour(30);

  expect(screen.getByLabelText("Sky at: 11:55 PM")).toBeOnTheScreen();
});

test("shows the wind of the scrubbed time", async () => {
  await launchApp({ locations: [RIVER] });
  const currentWindText = within(getReadout("Wind")).getByText(/mph$/).props.children;

  await scrubToHour(16);

  expect(within(getReadout("Wind")).getByText(/mph$/)).not.toHaveTextContent(currentWindText);
});

test("gives the age of a stale wind forecast", async () => {
  const services = await launchApp({ locations: [RIVER] });
  await setConnected(services, false);

  await resumeApp(services, "2027-10-18T05:30:00-07:00");

  expect(getReadout("Wind")).toHaveTextContent(/Updated 20 h ago$/);
});

test("moves by 30 minutes for a screen reader's increment action", async () => {
  await launchApp({ locations: [RIVER] });

  fireEvent(getTimeline(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(screen.getByLabelText("Sky at: 9:30 AM")).toBeOnTheScreen();
});

test.each([
  ["30 minutes earlier", "Sky at: 8:30 PM"],
  ["30 minutes later", "Sky at: 9:30 PM"],
])("after a drag, %s shows %s", async (buttonName, expectedLabel) => {
  await launchApp({ locations: [RIVER] });
  await scrubToHour(21);

  await pressButton(buttonName);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ["Back to now", /ESE · 14° up$/],
  ["Next day", /SSE · 3\d° up$/],
])("after a drag, %s resets the cursor", async (buttonName, expectedPosition) => {
  await launchApp({ locations: [RIVER] });
  await scrubToHour(21);

  await pressButton(buttonName);

  expect(getReadout("Sun")).toHaveTextContent(expectedPosition);
});

test("gives sunrise and sunset beside the dial", async () => {
  await launchApp({ locations: [RIVER] });

  expect(screen.getByLabelText("rises 7:29 AM, sets 6:21 PM")).toHaveTextContent("↑ 7:29a ↓ 6:21p");
});

test.each([
  [["N"], /Good wind$/],
  [["S"], /Wrong wind$/],
  [[], /mph$/],
])("the preferred winds %j give the wind readout %p", async (preferredWinds, expectedText) => {
  await launchApp({ locations: [{ ...RIVER, preferredWinds }] });

  expect(getReadout("Wind")).toHaveTextContent(expectedText);
});

test("returns to now on resume", async () => {
  const services = await launchApp({ locations: [RIVER] });
  await scrubToHour(21);

  await resumeApp(services);

  expect(getReadout("Sun")).toHaveTextContent(/ESE · 14° up$/);
});

test.each([
  ["scrubbing", () => scrubToHour(21)],
  ["a countdown tick", () => advanceTime(60_000)],
])("%s does not re-render the Day screen", async (_name, runAction) => {
  await launchApp({ locations: [RIVER] });
  expect(buildEventRows).toHaveBeenCalled();
  buildEventRows.mockClear();

  await runAction();

  expect(buildEventRows).not.toHaveBeenCalled();
});
