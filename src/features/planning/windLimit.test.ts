import { formatWindSpeed } from "@/utils/formatUnits";

import { stepWindLimitKph } from "./windLimit";

test.each([
  ["kmh", 1, "45 km/h"],
  ["mph", 1, "30 mph"],
  ["mph", -1, "20 mph"],
  ["kn", 1, "25 kn"],
  ["kn", -1, "20 kn"],
])("a step from 40 km/h in %s with direction %d gives %s", (windUnit, direction, expectedText) => {
  expect(formatWindSpeed(stepWindLimitKph(40, direction, windUnit), windUnit)).toBe(expectedText);
});

test.each([
  [5, -1],
  [100, 1],
])("returns null for a step from %d km/h with direction %d", (limitKph, direction) => {
  expect(stepWindLimitKph(limitKph, direction, "kmh")).toBeNull();
});
