import { formatDisplacement } from "./formatDisplacement";

const ORIGIN = { lat: 0, lon: 0 };

test("gives the direction from the origin to the position", () => {
  expect(formatDisplacement(ORIGIN, { lat: 0.01, lon: 0.01 }, "metric")).toBe("1.6 km NE");
});

test("omits the direction at the origin", () => {
  expect(formatDisplacement(ORIGIN, ORIGIN, "imperial")).toBe("0 ft");
});
