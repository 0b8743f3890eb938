import { act, fireEvent, screen } from "@testing-library/react-native";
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

async function scrubToHour(hour) {
  fireEvent(getTimeline(), "layout", { nativeEvent: { layout: { width: 24 * DP_PER_HOUR } } });
  await advanceTime();
  const x = hour * DP_PER_HOUR;
  act(() => fireGestureHandler(getByGestureTestId("timelineScrub"), [{ x }, { x }, { x }]));
}

test("gives the bearings of the sun and moon now", async () => {
  await launchApp({ locations: [RIVER] });

  expect(screen.getByLabelText("Sun: ESE · 14° up")).toBeOnTheScreen();
  expect(screen.getByLabelText("Moon: WNW · 9° up")).toBeOnTheScreen();
});

test("follows a drag along the timeline", async () => {
  await launchApp({ locations: [RIVER] });

  await scrubToHour(21);

  expect(screen.getByLabelText("Sky at: 9:00 PM")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sun: WNW · \d+° below$/)).toBeOnTheScreen();
});

test("stays on the date when the drag leaves the timeline", async () => {
  await launchApp({ locations: [RIVER] });

  await scrubToHour(30);

  expect(screen.getByLabelText("Sky at: 11:55 PM")).toBeOnTheScreen();
});

test("shows the wind of the scrubbed time", async () => {
  await launchApp({ locations: [RIVER] });
  const currentWindLabel = screen.getByLabelText(/^Wind: /).props["aria-label"];

  await scrubToHour(16);

  expect(screen.getByLabelText(/^Wind: /)).not.toHaveAccessibleName(currentWindLabel);
});

test("gives the age of a stale wind forecast", async () => {
  const services = await launchApp({ locations: [RIVER] });
  await setConnected(services, false);

  await resumeApp(services, "2027-10-18T05:30:00-07:00");

  expect(screen.getByLabelText(/^Wind: /)).toHaveTextContent(/Updated 20 h ago$/);
});

test("moves by 30 minutes for a screen reader's increment action", async () => {
  await launchApp({ locations: [RIVER] });

  fireEvent(getTimeline(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(screen.getByLabelText("Sky at: 9:30 AM")).toBeOnTheScreen();
});

test.each([
  ["30 minutes earlier", "Sky at: 8:30 PM"],
  ["30 minutes later", "Sky at: 9:30 PM"],
  ["Back to now", "Now: 9:02 AM"],
  ["Next day", "Sky at: 12:00 PM"],
])("after a drag, %s shows %s", async (buttonName, expectedLabel) => {
  await launchApp({ locations: [RIVER] });
  await scrubToHour(21);

  await pressButton(buttonName);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("returns to now on resume", async () => {
  const services = await launchApp({ locations: [RIVER] });
  await scrubToHour(21);

  await resumeApp(services);

  expect(screen.getByLabelText("Now: 9:02 AM")).toBeOnTheScreen();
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
