import { createFakeGps } from "@dev/fakes/createFakeGps";

import { acquireGpsFix, isPoorFix } from "./acquireGpsFix";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startAcquisition(overrides = {}, shouldPrompt = true) {
  const gps = Object.assign(createFakeGps(), overrides);
  const statuses = [];
  const stopAcquisition = acquireGpsFix(gps, {
    shouldPrompt,
    onError: jest.fn(),
    onStatus: (status) => statuses.push(status),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { gps, statuses, stopAcquisition };
}

test("rounds a fix to 6 decimals", async () => {
  const { statuses } = await startAcquisition({ fix: { lat: 45.12345678, lon: -122.6, accuracyM: 5 } });

  expect(statuses.at(-1)).toEqual({ state: "fixed", fix: { lat: 45.123457, lon: -122.6, accuracyM: 5 } });
});

test("stops the receiver after an accurate fix", async () => {
  const { gps } = await startAcquisition();

  expect(gps.listeners.size).toBe(0);
});

test("reports only fixes that improve the accuracy", async () => {
  const { gps, statuses } = await startAcquisition({ behavior: "timeout" });

  for (const accuracyM of [null, 900, 1500, 60]) gps.emitFix({ lat: 1, lon: 2, accuracyM });

  expect(statuses.slice(1).map(({ fix }) => fix.accuracyM)).toEqual([null, 900, 60]);
});

test("keeps a poor fix at the timeout", async () => {
  const { gps, statuses } = await startAcquisition({ behavior: "poorFix" });

  jest.advanceTimersByTime(20_000);

  expect(statuses.at(-1).state).toBe("fixed");
  expect(gps.listeners.size).toBe(0);
});

test("times out 20 s after the permission prompt is answered", async () => {
  const requestPermission = () => new Promise((resolve) => setTimeout(resolve, 30_000, true));
  const { statuses } = await startAcquisition({ behavior: "timeout", requestPermission });

  await jest.advanceTimersByTimeAsync(49_999);
  expect(statuses.at(-1)).toEqual({ state: "searching" });

  await jest.advanceTimersByTimeAsync(1);
  expect(statuses.at(-1)).toEqual({ state: "failed", errorCode: "timeout" });
});

test.each(["permissionDenied", "servicesOff"])("reports %s", async (behavior) => {
  const { statuses } = await startAcquisition({ behavior });

  expect(statuses.at(-1)).toEqual({ state: "failed", errorCode: behavior });
});

test("reports unavailable when watchPosition rejects", async () => {
  const { statuses } = await startAcquisition({ watchPosition: () => Promise.reject(new Error("No provider")) });

  expect(statuses.at(-1)).toEqual({ state: "failed", errorCode: "unavailable" });
});

test("does not request the permission when shouldPrompt is false", async () => {
  const { gps } = await startAcquisition({ behavior: "permissionDenied" }, false);

  expect(gps.permissionRequestCount).toBe(0);
});

test("removes a subscription that resolves after the stop", async () => {
  const unsubscribe = jest.fn();
  const watchPosition = () => new Promise((resolve) => setTimeout(resolve, 100, unsubscribe));
  const { stopAcquisition } = await startAcquisition({ watchPosition });

  stopAcquisition();
  await jest.advanceTimersByTimeAsync(100);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test.each([
  [1000, false],
  [1001, true],
  [null, false],
])("isPoorFix for an accuracy of %s m is %s", (accuracyM, expected) => {
  expect(isPoorFix({ lat: 0, lon: 0, accuracyM })).toBe(expected);
});
