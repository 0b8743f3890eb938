import { findLikelyMirror } from "./findLikelyMirror";

const BOTH_AXES = ["lat", "lon"];
const UNSIGNED_TEXAS = { lat: 32.81, lon: 95.55 };

function createEvidence(deviceTimeZone, knownPositions = []) {
  return { deviceTimeZone, knownPositions };
}

test.each([
  ["America/Chicago", 32.81, -95.55],
  ["America/New_York", 45.5, -122.6],
  ["America/New_York", 61.2, -149.9],
  ["America/Los_Angeles", 24.55, -81.8],
  ["America/Denver", 25.9, -97.5],
  ["US/Central", 44.5, -89.5],
  ["Europe/Dublin", 53.27, -9.05],
  ["Australia/Sydney", -31.95, 115.86],
  ["Africa/Johannesburg", -33.92, 18.42],
  ["America/Buenos_Aires", -41.13, -71.31],
])("on a device in %s, suggests %d, %d for its unsigned form", (timeZone, lat, lon) => {
  const position = { lat: Math.abs(lat), lon: Math.abs(lon) };

  expect(findLikelyMirror(position, BOTH_AXES, createEvidence(timeZone))).toEqual({ lat, lon });
});

test.each([
  ["America/Chicago", 48.85, 2.35],
  ["America/New_York", 69.65, 18.96],
  ["America/Los_Angeles", 35.68, 139.69],
  ["America/Chicago", 0, 0],
  ["Europe/London", 52.63, 1.3],
  ["Europe/Madrid", 41.39, 2.17],
  ["Asia/Shanghai", 32.81, 95.55],
  ["UTC", 32.81, 95.55],
])("on a device in %s, returns null for %d, %d", (timeZone, lat, lon) => {
  expect(findLikelyMirror({ lat, lon }, BOTH_AXES, createEvidence(timeZone))).toBeNull();
});

test("suggests the reflection that is near a known position", () => {
  const evidence = createEvidence("Europe/Paris", [{ lat: 30.3, lon: -97.7 }]);

  expect(findLikelyMirror(UNSIGNED_TEXAS, BOTH_AXES, evidence)).toEqual({ lat: 32.81, lon: -95.55 });
});

test("returns null for a position that is near a known position", () => {
  const evidence = createEvidence("America/Chicago", [{ lat: 33, lon: 97 }]);

  expect(findLikelyMirror(UNSIGNED_TEXAS, BOTH_AXES, evidence)).toBeNull();
});

test("never reflects a signed axis", () => {
  expect(findLikelyMirror(UNSIGNED_TEXAS, ["lat"], createEvidence("America/Chicago"))).toBeNull();
});
