import { getDeltaTMs } from "./timeScales";

test.each([
  [1900, -2.7],
  [1955, 31.1],
  [1975, 45.5],
  [2005, 64.7],
  [2024, 69.2],
])("delta T in %d is within 1 s of the observed %d s", (year, expectedSeconds) => {
  expect(Math.abs(getDeltaTMs(Date.UTC(year, 0, 1)) / 1000 - expectedSeconds)).toBeLessThan(1);
});

test("extrapolates delta T to 90 s in 2100", () => {
  expect(getDeltaTMs(Date.UTC(2100, 0, 1)) / 1000).toBeCloseTo(90, 0);
});
