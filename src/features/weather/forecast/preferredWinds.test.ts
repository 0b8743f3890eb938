import { WIND_DIRECTIONS } from "@/features/locations/Location";
import { getCompassPoint } from "@/utils/compass";

import { getWindVerdict, isPreferredWind } from "./preferredWinds";

test.each([
  [10, 0, "good"],
  [10, 360, "good"],
  [10, 327, "good"],
  [10, 326, "wrong"],
  [10, 33, "good"],
  [10, 34, "wrong"],
  [1.9, 0, "calm"],
  [0, null, "calm"],
  [null, 0, "unknown"],
  [10, null, "unknown"],
])("with N preferred, %s km/h from %s degrees is %s", (windKph, windDirDeg, expected) => {
  expect(getWindVerdict({ preferredWinds: ["N"] }, { windKph, windDirDeg })).toBe(expected);
});

test("the verdict is unknown without a forecast", () => {
  expect(getWindVerdict({ preferredWinds: ["N"] }, null)).toBe("unknown");
});

test("the verdict is noPreference without preferred winds", () => {
  expect(getWindVerdict({}, { windKph: 10, windDirDeg: 0 })).toBe("noPreference");
});

test.each(WIND_DIRECTIONS)("with %s preferred, each of the 16 compass points has one verdict", (direction) => {
  const pairs = Array.from({ length: 1441 }, (_, index) => {
    const wind = { windKph: 10, windDirDeg: index / 4 };
    return `${getCompassPoint(wind.windDirDeg)} ${isPreferredWind({ preferredWinds: [direction] }, wind)}`;
  });

  expect(new Set(pairs).size).toBe(16);
});
