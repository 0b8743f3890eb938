import "react-native-gesture-handler/jestSetup";

import { setUpTests } from "react-native-reanimated";

setUpTests();

// Each export of react-native is a getter that calls require(), which Jest resolves again on every access.
jest.mock("react-native", () => {
  const exportsByName = {};
  return new Proxy(jest.requireActual("react-native"), {
    get: (actualExports, name) => (exportsByName[name] ??= actualExports[name]),
  });
});

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// If it finds Node's Buffer, which a phone lacks, the library assumes that Expo's UTF-8 TextDecoder is a complete one.
jest.mock("@exodus/bytes/encoding.js", () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const actualExports = jest.requireActual("@exodus/bytes/encoding.js");
  globalThis.Buffer = nodeBuffer;
  return actualExports;
});

let consoleErrorSpy;

beforeEach(() => {
  // React's development build captures a stack trace for each element, and Jest raises the limit to 100 frames.
  Error.stackTraceLimit = 4;
  jest.useFakeTimers();
  consoleErrorSpy = jest.spyOn(console, "error");
});

// React reports duplicate keys, invalid props and updates outside act() through console.error.
afterEach(() => {
  const messages = consoleErrorSpy.mock.calls.map(([message]) => String(message));
  consoleErrorSpy.mockRestore();
  expect(messages).toEqual([]);
});
