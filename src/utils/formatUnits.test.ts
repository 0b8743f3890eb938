import { formatPercent, formatPressure, formatTemperature, formatWindSpeed } from "./formatUnits";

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
