import { buildMoonPhasePath } from "./buildMoonPhasePath";

// From the top of the disc, sweep flag 1 follows the right limb. From the bottom, it bulges to the left.
test.each([
  ["a northern waxing crescent", { illumination: 0.25, isWaxing: true, lat: 45 }, "1 0 10A5.00 10 0 0 0"],
  ["a northern waxing gibbous", { illumination: 0.75, isWaxing: true, lat: 45 }, "1 0 10A5.00 10 0 0 1"],
  ["a northern waning crescent", { illumination: 0.25, isWaxing: false, lat: 45 }, "0 0 10A5.00 10 0 0 1"],
  ["a southern waxing crescent", { illumination: 0.25, isWaxing: true, lat: -37 }, "0 0 10A5.00 10 0 0 1"],
])("lights the correct side of %s", (_name, appearance, expectedArcs) => {
  expect(buildMoonPhasePath(appearance, 10)).toBe(`M0 -10A10 10 0 0 ${expectedArcs} 0 -10Z`);
});
