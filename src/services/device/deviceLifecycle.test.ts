import { AppState } from "react-native";

import { deviceLifecycle } from "./deviceLifecycle";

jest.mock("react-native", () => ({ AppState: { currentState: "active", addEventListener: jest.fn() } }));

test.each([
  [["background", "active"], 1],
  [["inactive", "background", "inactive", "active"], 1],
  [["inactive", "active"], 0],
])("the states %j call the resume listener %d times", (states, expectedCount) => {
  const listener = jest.fn();
  deviceLifecycle.subscribeToResume(listener);

  for (const state of states) AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test("passes the time spent in the background", () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  deviceLifecycle.subscribeToResume(listener);
  const emitState = AppState.addEventListener.mock.lastCall[1];

  jest.advanceTimersByTime(9000);
  emitState("background");
  jest.advanceTimersByTime(5000);
  emitState("active");

  expect(listener).toHaveBeenCalledWith(5000);
});
