import fc from "fast-check";

import { decodePhasor, encodePhasors } from "./phasorEncoding";

const phasorArbitrary = fc.record({
  magnitude: fc.integer({ min: 0, max: 120_000 }).map((stepCount) => stepCount / 10_000),
  angleDeg: fc.integer({ min: 0, max: 35_999 }).map((stepCount) => stepCount / 100),
});

test("decoding returns the encoded phasors", () => {
  fc.assert(
    fc.property(fc.array(phasorArbitrary), (phasors) => {
      const encodedPhasors = encodePhasors(phasors);

      expect(phasors.map((_, index) => decodePhasor(encodedPhasors, index))).toEqual(phasors);
    }),
    { seed: 85 },
  );
});

test.each([
  [-90, 270],
  [450, 90],
  [359.999, 0],
])("normalizes the angle %p to %p", (angleDeg, expectedAngleDeg) => {
  const encodedPhasors = encodePhasors([{ magnitude: 1, angleDeg }]);

  expect(decodePhasor(encodedPhasors, 0)).toEqual({ magnitude: 1, angleDeg: expectedAngleDeg });
});

test.each([-0.1, 12.1, NaN])("throws RangeError when magnitude is %p", (magnitude) => {
  expect(() => encodePhasors([{ magnitude, angleDeg: 0 }])).toThrow(RangeError);
});
