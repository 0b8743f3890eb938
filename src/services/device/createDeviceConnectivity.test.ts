import { addEventListener, configure, refresh } from "@react-native-community/netinfo";

import { createDeviceConnectivity } from "./createDeviceConnectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function setUpConnectivity() {
  const subscribeToResume = jest.fn();
  const connectivity = createDeviceConnectivity({ subscribeToResume }, jest.fn());
  return { connectivity, emitResume: subscribeToResume.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test("disables the reachability probe before it subscribes", () => {
  setUpConnectivity();

  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(addEventListener.mock.invocationCallOrder[0]);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("maps isConnected %s to %s", (isConnected, expected) => {
  const { connectivity } = setUpConnectivity();

  addEventListener.mock.calls[0][0]({ isConnected });

  expect(connectivity.getState()).toBe(expected);
});

test("a resume reads a connection that returned without an event", () => {
  const { connectivity, emitResume } = setUpConnectivity();
  const [emitState] = addEventListener.mock.lastCall;
  emitState({ isConnected: false });
  refresh.mockImplementation(async () => emitState({ isConnected: true }));

  emitResume();

  expect(connectivity.getState()).toBe(true);
});
