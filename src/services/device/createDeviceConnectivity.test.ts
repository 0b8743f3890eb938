import { addEventListener, configure } from "@react-native-community/netinfo";

import { createDeviceConnectivity } from "./createDeviceConnectivity";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test("disables the reachability probe before it subscribes", () => {
  createDeviceConnectivity();

  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(addEventListener.mock.invocationCallOrder[0]);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("maps isConnected %s to %s", (isConnected, expected) => {
  const connectivity = createDeviceConnectivity();

  addEventListener.mock.calls[0][0]({ isConnected });

  expect(connectivity.getState()).toBe(expected);
});
