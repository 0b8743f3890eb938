import { formatWind, getUpwindBearingDeg } from "./wind";

test.each([
  [11.3, 315, "NW 7 mph"],
  [11.3, 360, "N 7 mph"],
  [11.3, null, "7 mph"],
  [2, 0, "N 1 mph"],
  [1.9, 315, "Calm"],
  [null, 315, "—"],
])("formats %p km/h from %p° as %s", (windKph, windDirDeg, expected) => {
  expect(formatWind({ windKph, windDirDeg }, "mph")).toBe(expected);
});

test.each([
  [2, 315],
  [1.9, null],
  [null, null],
])("a northwest wind of %p km/h has the upwind bearing %p", (windKph, expected) => {
  expect(getUpwindBearingDeg({ windKph, windDirDeg: 315 })).toBe(expected);
});
