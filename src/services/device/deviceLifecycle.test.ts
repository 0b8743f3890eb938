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
