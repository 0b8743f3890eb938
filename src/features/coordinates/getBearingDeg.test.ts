import fc from "fast-check";

import { getBearingDeg } from "./getBearingDeg";

test.each([
  ["north", { lat: 45, lon: 6 }, { lat: 46, lon: 6 }, 0],
  ["south", { lat: 45, lon: 6 }, { lat: -46, lon: 6 }, 180],
  ["east across the antimeridian", { lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 }, 90],
  ["west across the antimeridian", { lat: 0, lon: -179.9 }, { lat: 0, lon: 179.9 }, 270],
  ["a great circle between equal latitudes", { lat: 45, lon: 0 }, { lat: 45, lon: 90 }, 54.74],
])("returns the bearing for %s", (_description, from, to, expectedDeg) => {
  expect(getBearingDeg(from, to)).toBeCloseTo(expectedDeg, 1);
});

test("returns the direction of a short displacement", () => {
  const stepDeg = 0.001;
  const property = fc.property(
    fc.integer({ min: -80, max: 80 }),
    fc.integer({ min: -179, max: 179 }),
    fc.integer({ min: 1, max: 359 }),
    (lat, lon, expectedDeg) => {
      const [latRad, bearingRad] = [lat, expectedDeg].map((angleDeg) => (angleDeg * Math.PI) / 180);
      const to = {
        lat: lat + stepDeg * Math.cos(bearingRad),
        lon: lon + (stepDeg * Math.sin(bearingRad)) / Math.cos(latRad),
      };

      expect(getBearingDeg({ lat, lon }, to)).toBeCloseTo(expectedDeg, 1);
    },
  );

  fc.assert(property, { seed: 1 });
});
