import { getPaperName } from "./paper";

test.each([
  ["US", "metric", "Letter"],
  ["CA", "metric", "Letter"],
  ["GB", "uk", "A4"],
  ["NZ", "us", "A4"],
  [null, "us", "Letter"],
  [null, null, "A4"],
])("region %s with measurementSystem %s uses %s", (regionCode, measurementSystem, expectedName) => {
  expect(getPaperName({ regionCode, measurementSystem })).toBe(expectedName);
});
