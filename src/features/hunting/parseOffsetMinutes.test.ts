import { parseOffsetMinutes } from "./parseOffsetMinutes";

test.each([
  ["0", 0],
  [" 30 ", 30],
  ["３０", 30],
  ["120", 120],
])("reads %j as %d", (text, expected) => {
  expect(parseOffsetMinutes(text)).toBe(expected);
});

test.each(["", "121", "-5", "1.5", "1e2", "ten"])("returns null for %j", (text) => {
  expect(parseOffsetMinutes(text)).toBeNull();
});
