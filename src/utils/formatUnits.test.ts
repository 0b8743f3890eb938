import {
  formatDistance,
  formatHeight,
  formatPercent,
  formatPressure,
  formatTemperature,
  formatWindSpeed,
} from "./formatUnits";

test.each([
  [10.6, "F", "51°"],
  [-40, "F", "−40°"],
  [0, "C", "0°"],
  [-0.4, "C", "0°"],
  [-3.6, "C", "−4°"],
  [null, "F", "—"],
])("formats %p °C in unit %s as %s", (tempC, unit, expected) => {
  expect(formatTemperature(tempC, unit)).toBe(expected);
});

test.each([
  [100, "mph", "62 mph"],
  [100, "kmh", "100 km/h"],
  [100, "kn", "54 kn"],
  [null, "mph", "—"],
])("formats %p km/h in unit %s as %s", (speedKph, unit, expected) => {
  expect(formatWindSpeed(speedKph, unit)).toBe(expected);
});

test.each([
  [1013.25, "inHg", "29.92 inHg"],
  [1013.25, "hPa", "1013 hPa"],
  [null, "hPa", "—"],
])("formats %p hPa in unit %s as %s", (pressureHpa, unit, expected) => {
  expect(formatPressure(pressureHpa, unit)).toBe(expected);
});

test("distinguishes a probability of zero from a missing one", () => {
  expect([0, null].map(formatPercent)).toEqual(["0%", "—"]);
});

test.each([
  [0.37, "imperial", "1.2 ft"],
  [-0.137, "metric", "−0.14 m"],
  [-0.001, "imperial", "0.0 ft"],
])("formatHeight formats %d m in %s units as %s", (heightM, unit, expected) => {
  expect(formatHeight(heightM, unit)).toBe(expected);
});

test.each([
  [0.008, "imperial", "26 ft"],
  [0.35, "imperial", "0.2 mi"],
  [22.5, "imperial", "14 mi"],
  [0.6, "metric", "600 m"],
  [0.9996, "metric", "1.0 km"],
  [11093, "metric", "11,093 km"],
  [9.97, "metric", "10 km"],
])("formatDistance formats %d km in %s units as %s", (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});
