import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations";
import { formatAge, formatDuration } from "./formatDuration";

test.each([
  [1, "1 min"],
  [38 * MINUTE_MS, "38 min"],
  [HOUR_MS - 1, "1 h"],
  [125 * MINUTE_MS, "2 h 5 min"],
])("formatDuration(%d) returns %s", (remainingMs, expected) => {
  expect(formatDuration(remainingMs)).toBe(expected);
});

test.each([
  [-MINUTE_MS, "just now"],
  [4 * MINUTE_MS, "4 min ago"],
  [DAY_MS - 1, "23 h ago"],
  [DAY_MS, "1 day ago"],
])("formatAge(%d) returns %s", (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});
