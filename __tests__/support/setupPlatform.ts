import "react-native-gesture-handler/jestSetup";

import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

let consoleErrorSpy;

beforeEach(() => {
  jest.useFakeTimers();
  consoleErrorSpy = jest.spyOn(console, "error");
});

// React reports duplicate keys, invalid props and updates outside act() through console.error.
afterEach(() => {
  const messages = consoleErrorSpy.mock.calls.map(([message]) => String(message));
  consoleErrorSpy.mockRestore();
  expect(messages).toEqual([]);
});
